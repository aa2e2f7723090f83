import {
  addCompletedRefund,
  buildCashTransaction,
  type Refund,
  type Transaction,
} from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CashSalesState } from '../sync/states';
import type { SalesContext } from './SalesContext';

export interface DeviceSalesState {
  /**
   * Sales paid or refunded on this device, shown until the server's copy arrives. A cash sale stays here
   * after it leaves the outbox, which can happen before any listener reports it.
   */
  salesById: ReadonlyMap<string, Transaction>;
  /** Refunds made on this device that have completed or failed. */
  settledRefunds: readonly Refund[];
  addSale(sale: Transaction): void;
  /** `sale` is the copy from before the refund. */
  addSettledRefund(sale: Transaction, refund: Refund): void;
}

export function createDeviceSalesStore(context: SalesContext): StoreApi<DeviceSalesState> {
  const { uid, profile, cashSales } = context;
  const store = createStore<DeviceSalesState>((set, get) => ({
    salesById: new Map(),
    settledRefunds: [],
    addSale: (sale) =>
      set(({ salesById }) => ({ salesById: new Map(salesById).set(sale.id, sale) })),
    addSettledRefund(sale, refund) {
      set(({ settledRefunds }) => ({ settledRefunds: [...settledRefunds, refund] }));
      if (refund.status !== 'completed') return;
      get().addSale(addCompletedRefund({ ...sale, receiptNumber: refund.receiptNumber }, refund));
    },
  }));

  function addCashSales({ unsyncedSales }: CashSalesState): void {
    const seller = { ownerId: uid, businessName: profile.getState().profile.businessName };
    for (const cashSale of unsyncedSales) {
      const { salesById, addSale } = store.getState();
      if (!salesById.has(cashSale.transactionId)) addSale(buildCashTransaction(cashSale, seller));
    }
  }

  addCashSales(cashSales.getState());
  context.onDispose(cashSales.subscribe(addCashSales));
  return store;
}
