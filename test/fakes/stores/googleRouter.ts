import { randomUUID, type KeyObject } from 'node:crypto';

import { Router, urlencoded } from 'express';
import { decodeJwt, jwtVerify } from 'jose';

import { FAKE_APP_ID, type FakePurchase } from './client';

const PURCHASE_STATES = { purchased: 0, refunded: 1, pending: 2 };
const PURCHASE_PATH = '/androidpublisher/v3/applications/:appId/purchases/products/:packId/tokens';

/** Serves the OAuth token endpoint at `/token`, and the purchases.products get and consume calls. */
export function createGoogleRouter(
  purchases: ReadonlyMap<string, FakePurchase>,
  clientPublicKey?: KeyObject,
): Router {
  const accessToken = randomUUID();

  async function isValidGrant(grantType: string, assertion: string): Promise<boolean> {
    try {
      if (clientPublicKey) await jwtVerify(assertion, clientPublicKey, { algorithms: ['RS256'] });
      return (
        grantType === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        decodeJwt(assertion).scope === 'https://www.googleapis.com/auth/androidpublisher'
      );
    } catch {
      return false;
    }
  }

  function findPurchase(params: Record<string, string>): FakePurchase | undefined {
    const purchase = purchases.get(params.token ?? '');
    const isMatch =
      purchase?.store === 'google' &&
      purchase.packId === params.packId &&
      (purchase.appId ?? FAKE_APP_ID) === params.appId;
    return isMatch ? purchase : undefined;
  }

  const router = Router();

  router.post('/token', urlencoded(), async (request, response) => {
    const grant = request.body as { grant_type: string; assertion: string };
    return (await isValidGrant(grant.grant_type, grant.assertion))
      ? response.json({ access_token: accessToken, expires_in: 3600, token_type: 'Bearer' })
      : response.status(400).json({ error: 'invalid_grant' });
  });

  router.use((request, response, next) =>
    request.headers.authorization === `Bearer ${accessToken}` ? next() : response.sendStatus(401),
  );

  router.get(`${PURCHASE_PATH}/:token`, (request, response) => {
    const purchase = findPurchase(request.params);
    if (!purchase) return response.status(400).json({ error: { message: 'Invalid Value' } });
    if (purchase.failingRequest === 'lookup') return response.sendStatus(503);
    return response.json({
      purchaseState: PURCHASE_STATES[purchase.state ?? 'purchased'],
      consumptionState: purchase.isConsumed ? 1 : 0,
      purchaseType: purchase.isSandbox ? 0 : undefined,
      quantity: purchase.quantity,
      obfuscatedExternalAccountId: purchase.accountToken,
    });
  });

  router.post(`${PURCHASE_PATH}/:token\\:consume`, (request, response) => {
    const purchase = findPurchase(request.params);
    if (!purchase || purchase.isConsumed) return response.sendStatus(400);
    if (purchase.failingRequest === 'consume') return response.sendStatus(503);
    purchase.isConsumed = true;
    return response.sendStatus(204);
  });

  return router;
}
