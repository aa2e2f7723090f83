import type { Refund, Transaction } from '@snaptill/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { resolveSale } from './payments/resolveSale';
import { resolveRefund } from './refunds/resolveRefund';
import { createSaleContext, type SaleDependencies } from './SaleContext';
import { REFUNDS, TRANSACTIONS } from './storage/collections';

const WORKER_COUNT = 25;

function queryUnresolved(db: Firestore, ownerId?: string): [sales: Query, refunds: Query] {
  const filterByOwner = (query: Query) => (ownerId ? query.where('ownerId', '==', ownerId) : query);
  return [
    filterByOwner(db.collection(TRANSACTIONS).where('hasUnresolvedAttempt', '==', true)),
    filterByOwner(db.collection(REFUNDS).where('status', '==', 'pending')),
  ];
}

/** Returns true if a charge or a refund of the seller has an unknown outcome. */
export async function hasUnresolvedPayment(db: Firestore, uid: string): Promise<boolean> {
  const results = await Promise.all(queryUnresolved(db, uid).map((query) => query.limit(1).get()));
  return results.some((result) => !result.empty);
}

/** Queries the terminal for each unresolved attempt and pending refund of `ownerId`, or of all. */
export async function reconcileSales(
  dependencies: SaleDependencies,
  ownerId?: string,
): Promise<void> {
  const context = createSaleContext(dependencies);
  const [salesQuery, refundsQuery] = queryUnresolved(context.db, ownerId);
  const [sales, refunds] = await Promise.all([salesQuery.get(), refundsQuery.get()]);
  const queue = [...sales.docs, ...refunds.docs];

  async function runWorker(): Promise<void> {
    for (let snapshot = queue.shift(); snapshot; snapshot = queue.shift()) {
      try {
        if (snapshot.ref.parent.id === REFUNDS)
          await resolveRefund(context, snapshot.data() as Refund);
        else await resolveSale(context, snapshot.data() as Transaction);
      } catch (error) {
        logger.error(`reconciliation of ${snapshot.ref.path} failed`, error);
      }
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
}
