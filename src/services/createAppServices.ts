import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppConfig } from '../config/readConfig';
import { createVastAdPlayer } from './ads/createVastAdPlayer';
import type { AppServices } from './AppServices';
import { createUnavailableBilling } from './billing/createUnavailableBilling';
import { createDevice } from './device/createDevice';
import { createCsvFiles } from './files/createCsvFiles';
import { createPdfSharer } from './files/createPdfSharer';
import { createFirebaseClient } from './firebase/FirebaseClient';
import { createPhotoStore } from './photos/createPhotoStore';
import { createDevicePersistence } from './signIn/createDevicePersistence';
import { createOidcSignInProvider } from './signIn/createOidcSignInProvider';

/** Builds the production services. Call it once: it initializes the default Firebase app. */
export function createAppServices(config: AppConfig): AppServices {
  return {
    firebase: createFirebaseClient({
      config: config.firebase,
      functionsRegion: config.functionsRegion,
      persistence: createDevicePersistence(),
    }),
    signInProvider: createOidcSignInProvider(config.oidc),
    storage: AsyncStorage,
    device: createDevice(),
    photos: createPhotoStore(),
    adPlayer: createVastAdPlayer(config.adTagUrl),
    billing: createUnavailableBilling(),
    csvFiles: createCsvFiles(),
    pdfSharer: createPdfSharer(),
  };
}
