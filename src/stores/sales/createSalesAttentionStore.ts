import type { Refund, Transaction } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '../../services/firebase/Api';
import { createRestartableSubscription } from './createRestartableSubscription';
import type { SalesContext } from './SalesContext';

export interface SalesAttentionState {
  /** Sales whose card may have been charged without their status showing it. */
  unresolvedSales: readonly Transaction[];
  pendingRefunds: readonly Refund[];
  /** Sales with a `notice` that the seller has not been shown. */
  salesWithNewNotice: readonly Transaction[];
  /** Set while a list is out of date because its query failed. */
  error?: unknown;
  retryLoad(): void;
  /** Records that the seller was shown `sale.notice`, and acknowledges it once online. */
  markNoticeShown(sale: Transaction): void;
  checkPayment(transactionId: string): Promise<Transaction>;
  recordPaymentResult(transactionId: string, wasCharged: boolean): Promise<Transaction>;
  checkRefund(refundId: string): Promise<Refund>;
  recordRefundResult(refundId: string, wasRefunded: boolean): Promise<Refund>;
}

/** `reversal_failed` has one meaning while the server retries and another once it has stopped. */
function getNoticeKey({ id, notice, hasUnresolvedAttempt }: Transaction): string {
  return `${id} ${notice} ${hasUnresolvedAttempt}`;
}

export function createSalesAttentionStore(context: SalesContext): StoreApi<SalesAttentionState> {
  const { api, connection, device, queries, onDispose } = context;
  const shownNoticeKeys = new Set<string>();
  let salesWithNotice: Transaction[] = [];

  const callOnline: Api['call'] = async (name, request) => {
    connection.getState().assertOnline();
    return api.call(name, request);
  };

  const store = createStore<SalesAttentionState>(() => ({
    unresolvedSales: [],
    pendingRefunds: [],
    salesWithNewNotice: [],
    retryLoad: () => load(),
    markNoticeShown(sale) {
      shownNoticeKeys.add(getNoticeKey(sale));
      updateNotices();
    },
    checkPayment: (transactionId) => callOnline('checkPayment', { transactionId }),
    recordPaymentResult: (transactionId, wasCharged) =>
      callOnline('recordPaymentResult', { transactionId, wasCharged }),
    checkRefund: (refundId) => callOnline('checkRefund', { refundId }),
    recordRefundResult: (refundId, wasRefunded) =>
      callOnline('recordRefundResult', { refundId, wasRefunded }),
  }));

  function isNoticeShown(sale: Transaction): boolean {
    return shownNoticeKeys.has(getNoticeKey(sale));
  }

  function updateNotices(): void {
    store.setState({ salesWithNewNotice: salesWithNotice.filter((sale) => !isNoticeShown(sale)) });
    for (const sale of salesWithNotice.filter(isNoticeShown)) {
      // The server removes this notice itself, when the attempt is resolved.
      if (sale.notice === 'needs_manual_check') continue;
      // After a failure the notice stays on the sale, and the next update tries again.
      callOnline('acknowledgePaymentNotice', { transactionId: sale.id }).catch(() => undefined);
    }
  }

  const load = createRestartableSubscription(context, () => {
    store.setState({ error: undefined });
    const onError = (error: unknown): void => store.setState({ error });
    const unsubscribers = [
      queries.subscribeToFlaggedSales({
        onChange(sales) {
          salesWithNotice = sales.filter((sale) => sale.notice);
          store.setState({ unresolvedSales: sales.filter((sale) => sale.hasUnresolvedAttempt) });
          updateNotices();
        },
        onError,
      }),
      queries.subscribeToPendingRefunds({
        onChange: (pendingRefunds) => store.setState({ pendingRefunds }),
        onError,
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  });

  load();
  onDispose(
    connection.subscribe((current, previous) => {
      if (current.isOnline && !previous.isOnline) updateNotices();
    }),
  );
  onDispose(
    device.subscribeToForeground(() => {
      if (store.getState().error) load();
    }),
  );
  return store;
}
