import { Platform } from 'react-native';

import { startInBrowser } from './app/startInBrowser';
import { startOnPhone } from './app/startOnPhone';

if (Platform.OS === 'web') void startInBrowser();
else startOnPhone();
