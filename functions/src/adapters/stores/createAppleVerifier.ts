import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import type { PurchaseVerifier } from '../../purchases/PurchaseVerifier';
import { fetchFromStore, requireSuccess } from './fetchFromStore';

export interface AppleSettings {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The in-app purchase key, as PKCS #8 PEM. */
  privateKey: string;
  acceptsSandbox: boolean;
}

/** Production answers 404 for a sandbox purchase, and 401 until the app's first release. */
const SANDBOX_FALLBACK_STATUSES = [401, 404];

const responseSchema = z.object({ signedTransactionInfo: z.string() });
const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  quantity: z.int().positive().default(1),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

async function signRequestToken(settings: AppleSettings): Promise<string> {
  return new SignJWT({ bid: settings.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
    .setIssuer(settings.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.privateKey, 'ES256'));
}

async function fetchTransaction(settings: AppleSettings, transactionId: string): Promise<Response> {
  const path = `/inApps/v1/transactions/${transactionId}`;
  const request = { headers: { Authorization: `Bearer ${await signRequestToken(settings)}` } };
  const response = await fetchFromStore(settings.productionUrl + path, request);
  return SANDBOX_FALLBACK_STATUSES.includes(response.status)
    ? fetchFromStore(settings.sandboxUrl + path, request)
    : response;
}

/** Verifies a transaction id with the App Store Server API. */
export function createAppleVerifier(settings: AppleSettings): PurchaseVerifier {
  return {
    async verifyPurchase({ token, packId }) {
      if (!/^\d+$/.test(token)) return undefined;

      const response = await fetchTransaction(settings, token);
      if (response.status === 400) return undefined;
      // A 404 rejects, and so is retried: a new purchase can take a while to appear.
      const body = await requireSuccess(response, 'App Store transaction lookup').json();

      // The payload came from Apple over TLS, not from the client, so its signature is not checked.
      const payload = decodeJwt(responseSchema.parse(body).signedTransactionInfo);
      const transaction = transactionSchema.parse(payload);
      const isValid =
        transaction.transactionId === token &&
        transaction.bundleId === settings.bundleId &&
        transaction.productId === packId &&
        transaction.type === 'Consumable' &&
        transaction.revocationDate === undefined &&
        (transaction.environment === 'Production' || settings.acceptsSandbox);
      if (!isValid) return undefined;
      return { quantity: transaction.quantity, accountToken: transaction.appAccountToken };
    },
  };
}
