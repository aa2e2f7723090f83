import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '../../src/App';
import { createDevice } from '../../src/services/device/createDevice';
import { createCsvFiles } from '../../src/services/files/createCsvFiles';
import { createPdfSharer } from '../../src/services/files/createPdfSharer';
import { createPhotoStore } from '../../src/services/photos/createPhotoStore';
import { createDevicePersistence } from '../../src/services/signIn/createDevicePersistence';
import { createDevServices } from './createDevServices';
import { findStack } from './findStack';

export function startOnPhone(): void {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set; start this app with `npm run dev`');

  const services = createDevServices(findStack(hostUri), {
    persistence: createDevicePersistence(),
    storage: AsyncStorage,
    device: createDevice(),
    photos: createPhotoStore(),
    csvFiles: createCsvFiles(),
    pdfSharer: createPdfSharer(),
  });
  registerRootComponent(() => createElement(App, { services }));
}
