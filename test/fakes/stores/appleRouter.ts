import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { Router } from 'express';
import { decodeJwt, jwtVerify, SignJWT } from 'jose';

import { FAKE_APP_ID, type FakePurchase } from './client';

const TRANSACTION_NOT_FOUND = 4040010;

/** Serves Get Transaction Info under `/production` and `/sandbox`. */
export function createAppleRouter(
  purchases: ReadonlyMap<string, FakePurchase>,
  clientPublicKey?: KeyObject,
): Router {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function isAuthorized(authorization = ''): Promise<boolean> {
    const token = authorization.replace(/^Bearer /, '');
    try {
      if (clientPublicKey) await jwtVerify(token, clientPublicKey, { algorithms: ['ES256'] });
      const { aud, bid, iss, exp } = decodeJwt(token);
      return aud === 'appstoreconnect-v1' && bid === FAKE_APP_ID && !!iss && !!exp;
    } catch {
      return false;
    }
  }

  function signTransaction(purchase: FakePurchase): Promise<string> {
    return new SignJWT({
      transactionId: purchase.token,
      bundleId: purchase.appId ?? FAKE_APP_ID,
      productId: purchase.packId,
      type: 'Consumable',
      quantity: purchase.quantity ?? 1,
      environment: purchase.isSandbox ? 'Sandbox' : 'Production',
      appAccountToken: purchase.accountToken,
      revocationDate: purchase.state === 'refunded' ? Date.now() : undefined,
    })
      .setProtectedHeader({ alg: 'ES256' })
      .sign(privateKey);
  }

  return Router().get('/:environment/inApps/v1/transactions/:id', async (request, response) => {
    if (!(await isAuthorized(request.headers.authorization))) {
      return response.status(401).send('Unauthenticated');
    }
    const purchase = purchases.get(request.params.id);
    const environment = purchase?.isSandbox ? 'sandbox' : 'production';
    if (purchase?.store !== 'apple' || environment !== request.params.environment) {
      return response.status(404).json({ errorCode: TRANSACTION_NOT_FOUND });
    }
    if (purchase.failingRequest === 'lookup') return response.sendStatus(503);
    return response.json({ signedTransactionInfo: await signTransaction(purchase) });
  });
}
