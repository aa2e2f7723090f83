import type { Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';

async function isReferencedBySale(db: Firestore, uid: string, taxId: string): Promise<boolean> {
  const sales = await db
    .collection('transactions')
    .where('ownerId', '==', uid)
    .where('taxIds', 'array-contains', taxId)
    .limit(1)
    .get();
  return !sales.empty;
}

/** Deletes a tax that no sale references, and frees its name. A missing tax counts as deleted. */
export async function deleteTax(db: Firestore, uid: string, taxId: string): Promise<void> {
  // A sale that arrives after this check, as an offline one can, has its own copy of the tax.
  const isInUse = await isReferencedBySale(db, uid, taxId);

  const taxRef = db.collection('taxes').doc(taxId);
  await db.runTransaction(async (transaction) => {
    const tax = await transaction.get(taxRef);
    if (!tax.exists) return;
    if (tax.get('ownerId') !== uid) throw new ApiError('not_found', `no tax has id ${taxId}`);
    if (isInUse) throw new ApiError('tax_in_use', `a sale references tax ${taxId}`);

    const reservationId = tax.get('nameReservationId') as string;
    transaction.delete(db.collection('taxNameReservations').doc(reservationId));
    transaction.delete(taxRef);
  });
}
