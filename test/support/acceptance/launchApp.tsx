import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, OAuthProvider, signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';

import { connectToEmulators } from '../../../dev/app/connectToEmulators';
import { currentStack } from '../../../dev/stack/currentStack';
import { createFakeBilling } from '../../../dev/standIns/billing/createFakeBilling';
import { App } from '../../../src/App';
import type { AppServices } from '../../../src/services/AppServices';
import { createMemoryPhotoStore } from '../../fakes/createMemoryPhotoStore';
import { getAdminAuth } from '../emulator';
import { fakeCamera } from '../native/mocks/expoCamera';
import { onMaximumBackoff } from '../onMaximumBackoff';
import { createTestDevice, type TestDevice } from './createTestDevice';

type DeviceServices = Omit<AppServices, 'firebase' | 'device'> & { device: TestDevice };

let stopRunningApp: (() => Promise<void>) | undefined;

// Listeners and timers update the app at any time, as on a phone, not only inside act().
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

afterEach(async () => {
  await stopRunningApp?.();
  await AsyncStorage.clear();
  fakeCamera.reset();
});

/** Returns a credential that the Auth emulator accepts for the OIDC subject `sub`. */
export function buildCredential(sub: string = randomUUID()) {
  const idToken = JSON.stringify({ sub, name: 'Test Seller', email: `${sub}@example.com` });
  return new OAuthProvider('oidc.test').credential({ idToken });
}

async function startApp(deviceServices: DeviceServices, uid: string | undefined) {
  const firebase = connectToEmulators(currentStack, inMemoryPersistence, randomUUID());
  if (uid) await signInWithCustomToken(firebase.auth, await getAdminAuth().createCustomToken(uid));
  if (!deviceServices.device.isConnected) await disableNetwork(firebase.firestore);
  onMaximumBackoff(async () => {
    await disableNetwork(firebase.firestore);
    if (deviceServices.device.isConnected) await enableNetwork(firebase.firestore);
  });

  const { unmount } = render(<App services={{ ...deviceServices, firebase }} />);
  stopRunningApp = async () => {
    stopRunningApp = undefined;
    unmount();
    await terminate(firebase.firestore);
    await deleteApp(firebase.auth.app);
  };
  return firebase;
}

/**
 * Renders the whole app against the emulators. With `shop` it is signed in, and resolves once the
 * tabs show. It is stopped, and its storage cleared, after the test.
 */
export async function launchApp(shop?: { uid: string }, overrides: Partial<DeviceServices> = {}) {
  const services: DeviceServices = {
    storage: AsyncStorage,
    device: createTestDevice(),
    signInProvider: { requestCredential: async () => buildCredential() },
    photos: createMemoryPhotoStore(),
    adPlayer: { show: jest.fn(async () => undefined), Overlay: () => null },
    billing: createFakeBilling(),
    csvFiles: { pickFile: jest.fn(), shareFile: jest.fn(async () => undefined) },
    pdfSharer: { sharePdf: jest.fn(async () => undefined) },
    ...overrides,
  };
  let firebase = await startApp(services, shop?.uid);
  if (shop) await screen.findByRole('tab', { name: 'Inventory', includeHiddenElements: true });

  return {
    services,
    getUid: () => firebase.auth.currentUser?.uid,

    async setOnline(isOnline: boolean) {
      await (isOnline ? enableNetwork : disableNetwork)(firebase.firestore);
      act(() => services.device.setConnected(isOnline));
    },

    /** Kills the app and starts it again. Only device storage and the sign-in session survive. */
    async restart(whileStopped?: () => Promise<unknown>) {
      const uid = firebase.auth.currentUser?.uid;
      await stopRunningApp?.();
      await whileStopped?.();
      firebase = await startApp(services, uid);
    },
  };
}
