import { randomUUID } from 'node:crypto';

import { buildCashTransaction, type CashSale, type Transaction } from '@snaptill/domain';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../src/services/AppError';
import { getUtcOffsetMinutes } from '../../src/services/device/getUtcOffsetMinutes';
import type { SalesContext } from '../../src/stores/sales/SalesContext';

export function buildCashSale(fields: Partial<CashSale> = {}): CashSale {
  const paidAt = fields.paidAt ?? Date.now();
  return {
    transactionId: randomUUID(),
    lines: [{ nameSnapshot: 'Coffee', unitPriceMinor: 500, qty: 2, taxSnapshot: [] }],
    currency: 'EUR',
    utcOffsetMinutes: getUtcOffsetMinutes(paidAt),
    tenderedMinor: 0,
    paidAt,
    ...fields,
  };
}

export function buildSale(fields: Partial<CashSale> = {}): Transaction {
  return buildCashTransaction(buildCashSale(fields), { ownerId: 'seller', businessName: '' });
}

/** Returns a context for the sales stores whose queries and calls a test answers itself. */
export function createSalesContext() {
  const cleanUps: (() => void)[] = [];
  const foregroundListeners = new Set<() => void>();
  const createQuery = () => jest.fn().mockImplementation(() => jest.fn());
  const connection = createStore(() => ({
    isOnline: true,
    flushOutbox: jest.fn(async () => undefined),
    assertOnline() {
      if (!connection.getState().isOnline) throw new AppError('offline', 'isOnline is false');
    },
  }));

  const context = {
    uid: 'seller',
    api: { call: jest.fn() },
    connection,
    profile: createStore(() => ({ profile: { businessName: 'Corner Shop' } })),
    cashSales: createStore(() => ({ unsyncedSales: [] as CashSale[] })),
    notify: jest.fn(),
    onDispose: (cleanUp: () => void) => void cleanUps.push(cleanUp),
    device: {
      locale: 'en-US',
      createId: randomUUID,
      getTime: () => Date.now(),
      subscribeToForeground(listener: () => void) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    queries: {
      subscribeToNewestSales: createQuery(),
      subscribeToFlaggedSales: createQuery(),
      subscribeToRefundsOfSale: createQuery(),
      subscribeToPendingRefunds: createQuery(),
      subscribeToSummaries: createQuery(),
    },
    /** Returns the listener of the latest subscription to a query. */
    getListener: (query: jest.Mock) => query.mock.lastCall.at(-1),
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    dispose: () => cleanUps.forEach((cleanUp) => cleanUp()),
  };
  return context as typeof context & SalesContext;
}
