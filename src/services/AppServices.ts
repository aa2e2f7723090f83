import type { AdPlayer } from './ads/AdPlayer';
import type { Billing } from './billing/Billing';
import type { Device } from './device/Device';
import type { KeyValueStorage } from './device/KeyValueStorage';
import type { CsvFiles } from './files/CsvFiles';
import type { PdfSharer } from './files/PdfSharer';
import type { FirebaseClient } from './firebase/FirebaseClient';
import type { PhotoStore } from './photos/PhotoStore';
import type { SignInProvider } from './signIn/SignInProvider';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface AppServices {
  firebase: FirebaseClient;
  signInProvider: SignInProvider;
  storage: KeyValueStorage;
  device: Device;
  photos: PhotoStore;
  adPlayer: AdPlayer;
  billing: Billing;
  csvFiles: CsvFiles;
  pdfSharer: PdfSharer;
}
