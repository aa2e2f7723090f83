import type { Product } from '@snaptill/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { DbTransaction, WriteStep } from './runTransaction';

export interface StockChange {
  productId?: string;
  qtyDelta: number;
}

/** Skips a product that is missing, deleted, untracked or another seller's. */
export async function prepareStockUpdate(
  db: Firestore,
  dbTransaction: DbTransaction,
  ownerId: string,
  changes: readonly StockChange[],
): Promise<WriteStep> {
  const deltasById = new Map<string, number>();
  for (const { productId, qtyDelta } of changes) {
    if (productId) deltasById.set(productId, (deltasById.get(productId) ?? 0) + qtyDelta);
  }
  const refs = [...deltasById.keys()].map((productId) => db.collection('products').doc(productId));
  const snapshots = refs.length > 0 ? await dbTransaction.getAll(...refs) : [];

  return () => {
    for (const snapshot of snapshots) {
      const product = snapshot.data() as (Product & { isDeleted?: boolean }) | undefined;
      if (product?.ownerId !== ownerId || product.isDeleted || product.tracksStock === false) {
        continue;
      }
      // `updatedAt` orders the seller's edits, so a sale leaves it alone.
      dbTransaction.update(snapshot.ref, {
        stock: product.stock + (deltasById.get(snapshot.id) ?? 0),
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
  };
}
