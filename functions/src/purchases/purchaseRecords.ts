import type { PurchaseReceipt } from '@snaptill/domain';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { hashId } from '../shared/hashId';
import { runIndependently } from '../shared/runIndependently';
import type { PurchaseVerifier } from './PurchaseVerifier';

export interface PurchaseDependencies {
  db: Firestore;
  getPurchaseVerifier(store: PurchaseReceipt['store']): PurchaseVerifier | undefined;
}

/** A credited token. It holds no uid and outlives the account, so the token stays unusable. */
export interface PurchaseRecord {
  accountToken: string;
  snapCount: number;
  createdAt: number;
  /** Present until the store has been told of the delivery. */
  unconsumedReceipt?: PurchaseReceipt;
}

export function getPurchaseRef(
  db: Firestore,
  { store, token }: PurchaseReceipt,
): DocumentReference {
  return db.collection('purchases').doc(hashId(store, token));
}

export async function consumePurchase(
  { db, getPurchaseVerifier }: PurchaseDependencies,
  receipt: PurchaseReceipt,
): Promise<void> {
  const verifier = getPurchaseVerifier(receipt.store);
  if (!verifier) throw new Error(`store ${receipt.store} is not configured`);
  await verifier.consumePurchase?.(receipt);
  await getPurchaseRef(db, receipt).update({ unconsumedReceipt: FieldValue.delete() });
}

/** Retries failed consume calls: Google Play refunds a purchase left unconsumed for three days. */
export async function reconcilePurchases(dependencies: PurchaseDependencies): Promise<void> {
  // Ordering by a field selects the documents that have it.
  const { docs } = await dependencies.db
    .collection('purchases')
    .orderBy('unconsumedReceipt.store')
    .get();
  const receipts = docs.map((document) => document.get('unconsumedReceipt') as PurchaseReceipt);
  await runIndependently(receipts.map((receipt) => () => consumePurchase(dependencies, receipt)));
}
