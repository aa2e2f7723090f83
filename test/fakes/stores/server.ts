import type { KeyObject } from 'node:crypto';

import express from 'express';

import { startHttpServer, type FakeServer } from '../startHttpServer';
import { createAppleRouter } from './appleRouter';
import type { FakePurchase } from './client';
import { createGoogleRouter } from './googleRouter';

export interface FakeStoresOptions {
  port: number;
  /** A store that is given its client's public key also checks the signature of each JWT. */
  applePublicKey?: KeyObject;
  googlePublicKey?: KeyObject;
}

/** Starts the App Store Server API under `/apple` and the Play Developer API under `/google`. */
export function startFakeStores(options: FakeStoresOptions): Promise<FakeServer> {
  const purchases = new Map<string, FakePurchase>();
  const app = express();

  app.use('/apple', createAppleRouter(purchases, options.applePublicKey));
  app.use('/google', createGoogleRouter(purchases, options.googlePublicKey));

  app.post('/control/purchases', express.json(), (request, response) => {
    const purchase = request.body as FakePurchase;
    purchases.set(purchase.token, purchase);
    response.json(null);
  });
  app.get('/control/purchases/:token', (request, response) => {
    const purchase = purchases.get(request.params.token);
    return purchase ? response.json(purchase) : response.sendStatus(404);
  });

  return startHttpServer(app, options.port);
}
