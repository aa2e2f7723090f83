import { buildCashTransaction, buildSaleSummary, type SalesSummary } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SummarySnapshot } from '../../services/sales/subscribeToSummaries';
import type { LoadStatus } from '../sync/states';
import { createRestartableSubscription } from './createRestartableSubscription';
import { getPeriodStart, type Period } from './periods';
import type { SalesContext } from './SalesContext';
import { getToday, subscribeToToday } from './subscribeToToday';

export interface SalesSummaryState {
  status: LoadStatus;
  error?: unknown;
  today: string;
  period: Period;
  /** The server's summaries of the longest period, and one per cash sale that they lack. */
  summaries: readonly SalesSummary[];
  selectPeriod(period: Period): void;
  /** Starts following the summaries. Nothing is read until a screen calls this. */
  start(): void;
  retryLoad(): void;
}

export function createSalesSummaryStore(context: SalesContext): StoreApi<SalesSummaryState> {
  const { uid, device, cashSales, queries, onDispose } = context;
  let isStarted = false;
  let serverSummaries: SalesSummary[] = [];
  // The outbox cannot tell what is counted: a response can precede the snapshot, or be lost.
  const uncountedSummariesBySaleId = new Map<string, SalesSummary>();
  const knownSaleIds = new Set<string>();

  const store = createStore<SalesSummaryState>((set) => ({
    status: 'loading',
    today: getToday(device),
    period: 'today',
    summaries: [],
    selectPeriod: (period) => set({ period }),
    start,
    retryLoad() {
      set({ status: 'loading', error: undefined });
      resubscribe();
    },
  }));

  const resubscribe = createRestartableSubscription(context, () =>
    queries.subscribeToSummaries(
      {
        fromLocalDate: getPeriodStart('month', store.getState().today),
        cashSaleIds: [...uncountedSummariesBySaleId.keys()],
      },
      {
        onChange: applySnapshot,
        onError: (error) => store.setState({ status: 'failed', error }),
      },
    ),
  );

  function getAllSummaries(): SalesSummary[] {
    return [...serverSummaries, ...uncountedSummariesBySaleId.values()];
  }

  function applySnapshot({ summaries, countedSaleIds }: SummarySnapshot): void {
    serverSummaries = summaries;
    countedSaleIds.forEach((saleId) => uncountedSummariesBySaleId.delete(saleId));
    store.setState({ status: 'ready', error: undefined, summaries: getAllSummaries() });
  }

  /** Returns whether the outbox had a sale that was not known yet. */
  function addNewCashSales(): boolean {
    const newSales = cashSales
      .getState()
      .unsyncedSales.filter(({ transactionId }) => !knownSaleIds.has(transactionId));
    if (newSales.length === 0) return false;
    for (const cashSale of newSales) {
      const sale = buildCashTransaction(cashSale, { ownerId: uid, businessName: '' });
      knownSaleIds.add(sale.id);
      uncountedSummariesBySaleId.set(sale.id, buildSaleSummary(sale));
    }
    store.setState({ summaries: getAllSummaries() });
    return true;
  }

  function changeToday(today: string): void {
    if (today === store.getState().today) return;
    store.setState({ today });
    resubscribe();
  }

  function start(): void {
    if (isStarted) return;
    isStarted = true;
    store.setState({ today: getToday(device) });
    addNewCashSales();
    resubscribe();
    onDispose(subscribeToToday(device, changeToday));
    onDispose(
      cashSales.subscribe(() => {
        if (addNewCashSales()) resubscribe();
      }),
    );
  }

  return store;
}
