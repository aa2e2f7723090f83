import type { Persistence } from 'firebase/auth';

import type { AppServices } from '../../src/services/AppServices';
import { createOidcSignInProvider } from '../../src/services/signIn/createOidcSignInProvider';
import { getDevOidcConfig } from '../accounts/devOidcConfig';
import type { Stack } from '../stack/addresses';
import { createFakeAdPlayer } from '../standIns/ads/createFakeAdPlayer';
import { createFakeBilling } from '../standIns/billing/createFakeBilling';
import { connectToEmulators } from './connectToEmulators';
import { withDemoPictures } from './withDemoPictures';

/** What differs between a phone and the browser preview. */
export interface HostServices extends Pick<
  AppServices,
  'storage' | 'device' | 'photos' | 'csvFiles' | 'pdfSharer'
> {
  persistence: Persistence;
}

export function createDevServices(stack: Stack, hostServices: HostServices): AppServices {
  const { persistence, photos, ...otherServices } = hostServices;
  return {
    ...otherServices,
    firebase: connectToEmulators(stack, persistence),
    signInProvider: createOidcSignInProvider(getDevOidcConfig(stack)),
    photos: withDemoPictures(photos, stack),
    adPlayer: createFakeAdPlayer(),
    billing: createFakeBilling(),
  };
}
