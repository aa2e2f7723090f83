import { buildTaxDocument, taxSchema, type Tax } from '@snaptill/domain';
import {
  collection,
  doc,
  onSnapshot,
  query,
  runTransaction,
  where,
  type Firestore,
} from 'firebase/firestore';

import { AppError } from '../AppError';
import type { Unsubscribe } from '../sync/SyncServer';
import { keepSubscribed } from './keepSubscribed';
import { prepareReservationMove } from './reservations';

export function subscribeToTaxes(
  firestore: Firestore,
  uid: string,
  onTaxes: (taxes: Tax[]) => void,
  onError: () => void,
): Unsubscribe {
  return keepSubscribed(
    ({ handleError }) =>
      onSnapshot(
        query(collection(firestore, 'taxes'), where('ownerId', '==', uid)),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          if (metadata.fromCache) return;
          onTaxes(docs.flatMap((document) => taxSchema.safeParse(document.data()).data ?? []));
        },
        handleError,
      ),
    onError,
  );
}

export function saveTax(firestore: Firestore, tax: Tax, isNew: boolean): Promise<void> {
  const reference = doc(firestore, 'taxes', tax.id);
  const document = buildTaxDocument(tax);
  return runTransaction(firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!isNew && !snapshot.exists()) throw new AppError('not_found', `tax ${tax.id} was deleted`);

    const reservationWrites = await prepareReservationMove(firestore, transaction, {
      collectionName: 'taxNameReservations',
      ownerId: tax.ownerId,
      holderId: tax.id,
      previousReservationId: snapshot.get('nameReservationId') as string | undefined,
      nextReservationId: document.nameReservationId,
    });
    if (!reservationWrites) throw new AppError('duplicate_tax_name', `name ${tax.name} is taken`);
    for (const write of reservationWrites) write(transaction);
    transaction.set(reference, document);
  });
}
