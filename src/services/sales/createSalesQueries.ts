import {
  paymentNoticeSchema,
  refundSchema,
  transactionSchema,
  type Refund,
  type Transaction,
} from '@snaptill/domain';
import {
  and,
  collection,
  limit,
  or,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';

import { subscribeToTransaction } from '../checkout/subscribeToTransaction';
import { queryOwned } from './queryOwned';
import { subscribeToDocuments, type Listener, type Unsubscribe } from './subscribeToDocuments';
import {
  subscribeToSummaries,
  type SummaryRequest,
  type SummarySnapshot,
} from './subscribeToSummaries';

/** Live queries on one seller's sales. Each reports only what the server has confirmed. */
export interface SalesQueries {
  subscribeToNewestSales(saleCount: number, listener: Listener<Transaction[]>): Unsubscribe;
  subscribeToSale(transactionId: string, listener: Listener<Transaction | undefined>): Unsubscribe;
  /** Sales with an unresolved attempt or a notice. */
  subscribeToFlaggedSales(listener: Listener<Transaction[]>): Unsubscribe;
  subscribeToRefundsOfSale(transactionId: string, listener: Listener<Refund[]>): Unsubscribe;
  subscribeToPendingRefunds(listener: Listener<Refund[]>): Unsubscribe;
  subscribeToSummaries(request: SummaryRequest, listener: Listener<SummarySnapshot>): Unsubscribe;
}

export function createSalesQueries(firestore: Firestore, uid: string): SalesQueries {
  return {
    subscribeToNewestSales(saleCount, listener) {
      const newest = [orderBy('createdAt', 'desc'), limit(saleCount)];
      const source = queryOwned(firestore, uid, 'transactions', ...newest);
      return subscribeToDocuments(source, transactionSchema, listener);
    },
    subscribeToSale(transactionId, listener) {
      return subscribeToTransaction(firestore, uid, transactionId, listener);
    },
    subscribeToFlaggedSales(listener) {
      const isFlagged = or(
        where('hasUnresolvedAttempt', '==', true),
        where('notice', 'in', paymentNoticeSchema.options),
      );
      const filter = and(where('ownerId', '==', uid), isFlagged);
      const source = query(collection(firestore, 'transactions'), filter);
      return subscribeToDocuments(source, transactionSchema, listener);
    },
    subscribeToRefundsOfSale(transactionId, listener) {
      const filter = where('transactionId', '==', transactionId);
      const source = queryOwned(firestore, uid, 'refunds', filter);
      return subscribeToDocuments(source, refundSchema, listener);
    },
    subscribeToPendingRefunds(listener) {
      const source = queryOwned(firestore, uid, 'refunds', where('status', '==', 'pending'));
      return subscribeToDocuments(source, refundSchema, listener);
    },
    subscribeToSummaries(request, listener) {
      return subscribeToSummaries(firestore, uid, request, listener);
    },
  };
}
