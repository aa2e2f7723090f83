import type { Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';

/** Deletes a tax that no sale references, and frees its name. A missing tax counts as deleted. */
export function deleteTax(db: Firestore, uid: string, taxId: string): Promise<void> {
  const taxRef = db.collection('taxes').doc(taxId);
  const referencingSales = db
    .collection('transactions')
    .where('ownerId', '==', uid)
    .where('taxIds', 'array-contains', taxId)
    .limit(1);
  const nameReservations = db
    .collection('taxNameReservations')
    .where('ownerId', '==', uid)
    .where('taxId', '==', taxId);

  return db.runTransaction(async (transaction) => {
    const tax = await transaction.get(taxRef);
    if (!tax.exists) return;
    if (tax.get('ownerId') !== uid) throw new ApiError('not_found', `no tax has id ${taxId}`);
    if (!(await transaction.get(referencingSales)).empty) {
      throw new ApiError('tax_in_use', `a sale references tax ${taxId}`);
    }

    const reservations = await transaction.get(nameReservations);
    reservations.forEach((reservation) => transaction.delete(reservation.ref));
    transaction.delete(taxRef);
  });
}
