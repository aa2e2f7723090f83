import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { buildSettings } from './src/config/buildSettings';
import { readConfig } from './src/config/readConfig';
import { ConfigurationErrorScreen } from './src/screens/startup/ConfigurationErrorScreen';
import { createAppServices } from './src/services/createAppServices';

const result = readConfig(buildSettings);
const root = result.ok
  ? createElement(App, { services: createAppServices(result.config) })
  : createElement(ConfigurationErrorScreen, { problems: result.problems });

registerRootComponent(() => root);
