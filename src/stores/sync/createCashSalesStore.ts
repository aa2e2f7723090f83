import { cashSaleSchema, type CashSale } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand';

import { parseInput } from '../../services/sync/parseInput';
import type { CashSalesState } from './states';
import type { SyncContext } from './SyncContext';

export function createCashSalesStore({ localCatalog }: SyncContext): StoreApi<CashSalesState> {
  /** Includes the sales that have synced, so that a repeated call does not lower stock again. */
  const recordedIds = new Set<string>();

  function listUnsyncedSales(): CashSale[] {
    const sales: CashSale[] = [];
    for (const entry of localCatalog.outbox.getEntries()) {
      if (entry.kind !== 'sale') continue;
      sales.push(entry.sale);
      recordedIds.add(entry.id);
    }
    return sales;
  }

  const store = createStore<CashSalesState>(() => ({
    unsyncedSales: listUnsyncedSales(),
    recordCashSale: (input) =>
      localCatalog.append(() => {
        const sale = parseInput(cashSaleSchema, input);
        const id = sale.transactionId;
        return recordedIds.has(id) ? [] : [{ kind: 'sale', id, sale }];
      }),
  }));

  localCatalog.subscribe(({ hasOutboxChanged }) => {
    if (!hasOutboxChanged) return;
    const unsyncedSales = listUnsyncedSales();
    // One change either adds a sale or removes one.
    if (unsyncedSales.length !== store.getState().unsyncedSales.length) {
      store.setState({ unsyncedSales });
    }
  });
  return store;
}
