import { randomUUID } from 'node:crypto';

import {
  buildCatalogIndex,
  removeProduct,
  upsertProduct,
  type CashSale,
  type Product,
  type Tax,
} from '@snaptill/domain';
import { createStore } from 'zustand';

import { AppError } from '../../../src/services/AppError';
import { createSellerStorage } from '../../../src/services/device/createSellerStorage';
import type { Notice, SyncSession } from '../../../src/stores/sync/SyncSession';
import { MemoryStorage } from '../../sync/support/MemoryStorage';

export interface PendingCall {
  name: string;
  request: Record<string, unknown>;
  resolve(response: unknown): void;
  reject(error: unknown): void;
}

export interface FakeSessionOptions {
  products?: Product[];
  taxes?: Tax[];
  storage?: MemoryStorage;
  isOnline?: boolean;
  /** Replaces the default, which appends to `recordedSales`. */
  recordCashSale?(sale: CashSale): Promise<void>;
}

/** A session in memory. Each call to the server stays pending until the test settles it. */
export function createFakeSession(options: FakeSessionOptions = {}) {
  const { products = [], storage = new MemoryStorage(), isOnline = true } = options;
  const calls: PendingCall[] = [];
  const notices: Notice[] = [];
  const cleanUps: (() => void)[] = [];
  const recordedSales: CashSale[] = [];

  const connection = createStore(() => ({
    isOnline,
    pendingCount: 0,
    assertOnline() {
      if (!connection.getState().isOnline) throw new AppError('offline', 'isOnline is false');
    },
    flushProducts: async () => {},
  }));
  const catalog = createStore(() => ({
    index: buildCatalogIndex(products),
    revision: 0,
    firstSync: { status: 'ready' },
  }));
  const taxes = createStore(() => ({ status: 'ready', taxes: options.taxes ?? [] }));
  const cashSales = createStore(() => ({
    recordCashSale:
      options.recordCashSale ?? (async (sale: CashSale) => void recordedSales.push(sale)),
  }));
  const increaseRevision = () => catalog.setState(({ revision }) => ({ revision: revision + 1 }));

  const session = {
    uid: 'seller',
    services: { device: { createId: randomUUID, getTime: () => Date.now() } },
    sellerStorage: createSellerStorage(storage, 'seller'),
    api: {
      call: (name: string, request: PendingCall['request']) =>
        new Promise((resolve, reject) => calls.push({ name, request, resolve, reject })),
    },
    profile: createStore(() => ({ profile: { currency: 'USD' } })),
    connection,
    catalog,
    taxes,
    cashSales,
    notify: (notice: Notice) => notices.push(notice),
    onDispose: (cleanUp: () => void) => cleanUps.push(cleanUp),
  } as unknown as SyncSession;

  return {
    session,
    storage,
    notices,
    recordedSales,
    getCalls: (name: string) => calls.filter((call) => call.name === name),
    saveProduct(product: Product) {
      upsertProduct(catalog.getState().index, product);
      increaseRevision();
    },
    deleteProduct(productId: string) {
      removeProduct(catalog.getState().index, productId);
      increaseRevision();
    },
    dispose: () => cleanUps.forEach((cleanUp) => cleanUp()),
  };
}
