import type { SnapLedgerEntry } from '@snaptill/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getProfileRef } from '../shared/profiles';

type SnapChange = Pick<SnapLedgerEntry, 'ownerId' | 'delta' | 'reason'>;

/** The only writer of `snapsBalance`: it moves with a ledger row, so it equals the ledger sum. */
export function addLedgerEntry(db: Firestore, transaction: Transaction, change: SnapChange): void {
  const entryRef = db.collection('snapLedger').doc();
  const entry: SnapLedgerEntry = { ...change, id: entryRef.id, createdAt: Date.now() };
  transaction.create(entryRef, entry);
  transaction.update(getProfileRef(db, change.ownerId), {
    snapsBalance: FieldValue.increment(change.delta),
  });
}
