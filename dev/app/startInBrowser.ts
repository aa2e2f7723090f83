import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import {
  browserLocalPersistence,
  OAuthProvider,
  signInWithCredential,
  type Auth,
} from 'firebase/auth';
import { AccessibilityInfo, TextInput } from 'react-native';

import { createDevice } from '../../src/services/device/createDevice';
import { DEV_PROVIDER_ID } from '../accounts/devOidcConfig';
import { createBrowserCsvFiles } from '../standIns/csv/createBrowserCsvFiles';
import { createBrowserPdfSharer } from '../standIns/pdf/createBrowserPdfSharer';
import { createBrowserPhotoStore } from '../standIns/photos/createBrowserPhotoStore';
import { createBrowserStorage } from '../standIns/storage/createBrowserStorage';
import { createDevServices } from './createDevServices';
import { createPreviewRoot } from './createPreviewRoot';
import { findStack } from './findStack';

/** Shows the app at a phone's width, and hides the focus ring that a phone's text fields lack. */
const PREVIEW_STYLE = `
  input, textarea { outline: none; }
  @media (min-width: 600px) {
    body { background: #0f172a; max-width: 420px; margin: 0 auto; transform: translateZ(0); }
  }`;

/** The app and BottomSheetTextInput call these, and react-native-web has only their predecessors. */
function addMissingNativeApis(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
  });
}

/** Follows only changes: without a network `navigator.onLine` is false, yet loopback is reachable. */
function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  return () => controller.abort();
}

async function explainBrowserSettings(): Promise<void> {
  window.alert('On a phone this opens Settings. Here, allow the camera in the site settings.');
}

/** `?account=<uid>` skips the sign-in page. The Auth emulator accepts an unsigned JSON ID token. */
async function signInFromUrl(auth: Auth): Promise<void> {
  const uid = new URLSearchParams(location.search).get('account');
  if (!uid) return;
  history.replaceState(undefined, '', location.pathname);
  const idToken = JSON.stringify({ sub: uid });
  await signInWithCredential(auth, new OAuthProvider(DEV_PROVIDER_ID).credential({ idToken }));
}

export async function startInBrowser(): Promise<void> {
  // In the sign-in popup, this passes the redirect to the window that opened it.
  if (maybeCompleteAuthSession().type === 'success') return;

  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_STYLE}</style>`);
  addMissingNativeApis();

  const services = createDevServices(findStack(location.host), {
    persistence: browserLocalPersistence,
    storage: createBrowserStorage(),
    device: { ...createDevice(), subscribeToNetwork, openSettings: explainBrowserSettings },
    photos: await createBrowserPhotoStore(),
    csvFiles: createBrowserCsvFiles(),
    pdfSharer: createBrowserPdfSharer(),
  });
  const root = createPreviewRoot(services, new URLSearchParams(location.search).get('state'));
  await signInFromUrl(services.firebase.auth);
  registerRootComponent(() => root);
}
