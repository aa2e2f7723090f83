import {
  collection,
  query,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

export type SalesCollection = 'transactions' | 'refunds' | 'salesSummaries';

/** The rules allow a query only if it filters on the caller's `ownerId`. */
export function queryOwned(
  firestore: Firestore,
  uid: string,
  name: SalesCollection,
  ...constraints: QueryConstraint[]
): Query {
  return query(collection(firestore, name), where('ownerId', '==', uid), ...constraints);
}
