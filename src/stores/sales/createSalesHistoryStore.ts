import type { Transaction } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LoadStatus } from '../sync/states';
import { createRestartableSubscription } from './createRestartableSubscription';
import type { SalesContext } from './SalesContext';

export const FIRST_PAGE_SIZE = 30;

export interface SalesHistoryState {
  /** Of the latest request, which may be for a further page. */
  status: LoadStatus;
  error?: unknown;
  /** The server's newest sales, newest first. */
  sales: readonly Transaction[];
  hasMore: boolean;
  /** Starts following the sales. Nothing is read until a screen calls this. */
  start(): void;
  loadMore(): void;
  retryLoad(): void;
}

/**
 * One live query covers every loaded page, so a refund or a late cash sale shows wherever it
 * falls. Its limit doubles with each page, which keeps all reads below twice the last limit.
 */
export function createSalesHistoryStore(context: SalesContext): StoreApi<SalesHistoryState> {
  let isStarted = false;
  let saleCount = FIRST_PAGE_SIZE;

  const store = createStore<SalesHistoryState>((_set, get) => ({
    status: 'loading',
    sales: [],
    hasMore: false,
    start() {
      if (isStarted) return;
      isStarted = true;
      load();
    },
    loadMore() {
      if (get().status !== 'ready' || !get().hasMore) return;
      saleCount *= 2;
      load();
    },
    retryLoad: () => load(),
  }));

  const load = createRestartableSubscription(context, () => {
    store.setState({ status: 'loading', error: undefined });
    return context.queries.subscribeToNewestSales(saleCount, {
      onChange: (sales) =>
        store.setState({ status: 'ready', sales, hasMore: sales.length === saleCount }),
      onError: (error) => store.setState({ status: 'failed', error }),
    });
  });

  return store;
}
