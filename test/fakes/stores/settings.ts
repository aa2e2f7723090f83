import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import type { AppleSettings } from '../../../functions/src/adapters/stores/createAppleVerifier';
import type { GoogleSettings } from '../../../functions/src/adapters/stores/createGoogleVerifier';
import { FAKE_APP_ID } from './client';

function toPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Returns the settings that point the App Store verifier at the fake stores at `url`. */
export function buildAppleSettings(
  url: string,
  privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey,
): AppleSettings {
  return {
    productionUrl: `${url}/apple/production`,
    sandboxUrl: `${url}/apple/sandbox`,
    bundleId: FAKE_APP_ID,
    issuerId: 'fake-issuer',
    keyId: 'fake-key',
    privateKey: toPem(privateKey),
    acceptsSandbox: false,
  };
}

/** Returns the settings that point the Google Play verifier at the fake stores at `url`. */
export function buildGoogleSettings(
  url: string,
  privateKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey,
): GoogleSettings {
  return {
    baseUrl: `${url}/google`,
    packageName: FAKE_APP_ID,
    serviceAccountJson: JSON.stringify({
      client_email: 'verifier@example.com',
      private_key: toPem(privateKey),
      token_uri: `${url}/google/token`,
    }),
    acceptsSandbox: false,
  };
}
