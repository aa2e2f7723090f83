import { buildCashTransaction, type Transaction } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CashSalesState } from '../sync/states';
import type { SalesContext } from './SalesContext';

export interface DeviceSalesState {
  /**
   * Sales completed on this device, shown until the server's copy arrives. A cash sale stays here
   * after it leaves the outbox, which can happen before any listener reports it.
   */
  salesById: ReadonlyMap<string, Transaction>;
  addSale(sale: Transaction): void;
}

export function createDeviceSalesStore(context: SalesContext): StoreApi<DeviceSalesState> {
  const { uid, profile, cashSales } = context;
  const store = createStore<DeviceSalesState>((set) => ({
    salesById: new Map(),
    addSale: (sale) =>
      set(({ salesById }) => ({ salesById: new Map(salesById).set(sale.id, sale) })),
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
