import type { Firestore, Transaction as DbTransaction } from 'firebase-admin/firestore';

export type { DbTransaction };

/** Performs the writes of a step whose reads are done. Firestore requires all reads first. */
export type WriteStep = () => void;

/** A seller's sales contend for the receipt counter and the summary, so the default 5 is too few. */
const MAX_ATTEMPTS = 15;

export function runTransaction<Result>(
  db: Firestore,
  update: (dbTransaction: DbTransaction) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(update, { maxAttempts: MAX_ATTEMPTS });
}
