import { transactionSchema, type Transaction } from '@snaptill/domain';
import { collection, onSnapshot, query, where, type Firestore } from 'firebase/firestore';

export interface TransactionListener {
  /** `transaction` is undefined while the server has no such document. */
  onChange(transaction: Transaction | undefined): void;
  /** The server refused the query, or the document is malformed. */
  onError(error: unknown): void;
}

/** Follows the server's copy of one sale, which need not exist yet. Returns the unsubscriber. */
export function subscribeToTransaction(
  firestore: Firestore,
  ownerId: string,
  transactionId: string,
  listener: TransactionListener,
): () => void {
  // A query, because the rules deny a direct read of a document that does not exist.
  const transactionQuery = query(
    collection(firestore, 'transactions'),
    where('ownerId', '==', ownerId),
    where('id', '==', transactionId),
  );
  return onSnapshot(
    transactionQuery,
    { includeMetadataChanges: true },
    ({ docs: [document], metadata }) => {
      if (metadata.fromCache) return;
      const result = transactionSchema.optional().safeParse(document?.data());
      if (result.success) listener.onChange(result.data);
      else listener.onError(result.error);
    },
    listener.onError,
  );
}
