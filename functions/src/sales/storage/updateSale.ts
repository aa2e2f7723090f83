import { buildSaleSummary, canTransition, type Transaction } from '@snaptill/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getProfileRef, requireProfile } from '../../shared/profiles';
import { RECEIPT_COUNTERS } from './collections';
import { findOwned, getSaleRef, requireOwned } from './ownedDocuments';
import { prepareStockUpdate } from './prepareStockUpdate';
import { prepareSummaryUpdate } from './prepareSummaryUpdate';
import { runTransaction, type DbTransaction } from './runTransaction';

/** Writes `sale` with the next receipt number, lowers the stock and adds it to the summary. */
async function writePaidSale(
  db: Firestore,
  dbTransaction: DbTransaction,
  sale: Transaction,
): Promise<Transaction> {
  const { ownerId, lines } = sale;
  const counterRef = db.collection(RECEIPT_COUNTERS).doc(ownerId);
  const stockChanges = lines.map(({ productId, qty }) => ({ productId, qtyDelta: -qty }));
  const counter = await dbTransaction.get(counterRef);
  const writeStock = await prepareStockUpdate(db, dbTransaction, ownerId, stockChanges);
  const writeSummary = await prepareSummaryUpdate(db, dbTransaction, buildSaleSummary(sale));

  const receiptNumber = Number(counter.get('lastReceiptNumber') ?? 0) + 1;
  const numberedSale = { ...sale, receiptNumber };
  dbTransaction.set(getSaleRef(db, sale.id), numberedSale);
  dbTransaction.set(counterRef, { ownerId, lastReceiptNumber: receiptNumber });
  writeStock();
  writeSummary();
  return numberedSale;
}

/**
 * Applies `change` to the stored sale, or to `initial` if none is stored, in one Firestore
 * transaction. This is the only place where a sale's status changes, for card and cash alike.
 * `change` may run several times; it returns its argument to write nothing.
 */
export function updateSale(
  db: Firestore,
  initial: Transaction,
  change: (sale: Transaction) => Transaction,
): Promise<Transaction> {
  const ref = getSaleRef(db, initial.id);
  return runTransaction(db, async (dbTransaction) => {
    const snapshot = await dbTransaction.get(ref);
    // Only a draft is unstored. Any other sale was deleted with its account, and must stay so.
    const readSale = initial.status === 'draft' ? findOwned : requireOwned;
    const current = readSale(snapshot, initial.ownerId) ?? initial;
    const next = change(current);
    if (next === current) return current;

    // A deleted account's ID token stays valid for an hour, but must start no sale or payment.
    if (!snapshot.exists || next.attempts.length > current.attempts.length) {
      requireProfile(await dbTransaction.get(getProfileRef(db, next.ownerId)));
    }
    if (next.status !== current.status) {
      if (!canTransition(current.status, next.status)) {
        throw new Error(`sale ${ref.id} cannot change from ${current.status} to ${next.status}`);
      }
      if (next.status === 'paid') return writePaidSale(db, dbTransaction, next);
    }
    dbTransaction.set(ref, next);
    return next;
  });
}
