import { doc, type Firestore, type Transaction } from 'firebase/firestore';

const HOLDER_FIELDS = { skuReservations: 'productId', taxNameReservations: 'taxId' } as const;

/** A write that is prepared during a transaction's reads, and made after them. */
export type DeferredWrite = (transaction: Transaction) => void;

export interface ReservationMove {
  collectionName: keyof typeof HOLDER_FIELDS;
  ownerId: string;
  /** The id of the product or tax. */
  holderId: string;
  previousReservationId?: string;
  nextReservationId?: string;
}

export function prepareReservation(
  firestore: Firestore,
  { collectionName, ownerId, holderId, nextReservationId }: ReservationMove,
): DeferredWrite[] {
  if (!nextReservationId) return [];
  const reference = doc(firestore, collectionName, nextReservationId);
  const reservation = { ownerId, [HOLDER_FIELDS[collectionName]]: holderId };
  return [(transaction) => transaction.set(reference, reservation)];
}

/** Returns the writes that make `move`, or undefined if another holder has the next reservation. */
export async function prepareReservationMove(
  firestore: Firestore,
  transaction: Transaction,
  move: ReservationMove,
): Promise<DeferredWrite[] | undefined> {
  const { collectionName, holderId, previousReservationId, nextReservationId } = move;
  if (previousReservationId === nextReservationId) return [];

  const [previous, next] = await Promise.all(
    [previousReservationId, nextReservationId].map((reservationId) =>
      reservationId ? transaction.get(doc(firestore, collectionName, reservationId)) : undefined,
    ),
  );
  const holderField = HOLDER_FIELDS[collectionName];
  if (next?.exists() && next.get(holderField) !== holderId) return undefined;

  const writes = next?.exists() ? [] : prepareReservation(firestore, move);
  if (previous?.get(holderField) === holderId) writes.push(() => transaction.delete(previous.ref));
  return writes;
}
