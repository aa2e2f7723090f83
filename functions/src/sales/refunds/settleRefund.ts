import {
  addCompletedRefund,
  buildRefundSummary,
  type Refund,
  type Transaction,
} from '@snaptill/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { ReversalRequest } from '../PaymentTerminal';
import { getRefundRef, getSaleRef, requireOwned } from '../storage/ownedDocuments';
import { prepareStockUpdate } from '../storage/prepareStockUpdate';
import { prepareSummaryUpdate } from '../storage/prepareSummaryUpdate';
import { runTransaction, type DbTransaction } from '../storage/runTransaction';
import { hasFailed, type Observation } from '../terminals/terminalRequests';

/** Returns undefined if the sale's charge has no reference, as after `recordPaymentResult`. */
export function buildRefundRequest(sale: Transaction, refund: Refund): ReversalRequest | undefined {
  const reference = sale.attempts.find(({ status }) => status === 'approved')?.reference;
  if (!reference || !refund.terminalId) return undefined;
  return {
    type: 'reversal',
    terminalId: refund.terminalId,
    requestKey: `refund/${sale.id}/${refund.id}`,
    transactionId: sale.id,
    currency: refund.currency,
    amountMinor: refund.totalMinor,
    reference,
  };
}

/** Writes `refund` as completed, and updates the sale, the stock and the summary. */
export async function writeCompletedRefund(
  db: Firestore,
  dbTransaction: DbTransaction,
  sale: Transaction,
  refund: Refund,
): Promise<Refund> {
  const restockedLines = refund.restock ? refund.lines : [];
  const stockChanges = restockedLines.map(({ productId, qty }) => ({ productId, qtyDelta: qty }));
  const writeStock = await prepareStockUpdate(db, dbTransaction, refund.ownerId, stockChanges);
  const writeSummary = await prepareSummaryUpdate(db, dbTransaction, buildRefundSummary(refund));

  const completedRefund: Refund = { ...refund, status: 'completed' };
  dbTransaction.set(getRefundRef(db, refund.id), completedRefund);
  dbTransaction.set(getSaleRef(db, sale.id), {
    ...addCompletedRefund(sale, refund),
    pendingRefundId: undefined,
  });
  writeStock();
  writeSummary();
  return completedRefund;
}

/** Stores `observation` if the refund is still pending, and returns the stored refund. */
export function settleRefund(
  db: Firestore,
  { id, ownerId, transactionId }: Refund,
  observation: Observation,
): Promise<Refund> {
  const { outcome } = observation;
  const saleRef = getSaleRef(db, transactionId);
  const refundRef = getRefundRef(db, id);
  return runTransaction(db, async (dbTransaction) => {
    const sale = requireOwned(await dbTransaction.get(saleRef), ownerId);
    const refund = requireOwned(await dbTransaction.get(refundRef), ownerId);
    if (refund.status !== 'pending') return refund;
    if (outcome.type === 'approved') return writeCompletedRefund(db, dbTransaction, sale, refund);
    if (!hasFailed(observation)) return refund;

    const failureReason = outcome.type === 'declined' ? outcome.reason : 'no_response';
    const failedRefund: Refund = { ...refund, status: 'failed', failureReason };
    dbTransaction.set(refundRef, failedRefund);
    dbTransaction.set(saleRef, { ...sale, pendingRefundId: undefined });
    return failedRefund;
  });
}
