import { getProfileRef, requireProfile } from '../../functions/src/shared/profiles';
import { addLedgerEntry } from '../../functions/src/snaps/snapLedger';
import { getAdminFirestore } from './emulator';

/** Adds one ledger entry per snap, until the seller's balance is `snapsBalance`. */
export async function setSnapsBalance(uid: string, snapsBalance: number): Promise<void> {
  const db = getAdminFirestore();
  await db.runTransaction(async (transaction) => {
    const profile = requireProfile(await transaction.get(getProfileRef(db, uid)));
    const difference = snapsBalance - profile.snapsBalance;
    const delta = Math.sign(difference);
    const reason = delta > 0 ? 'refund' : 'scan';
    for (let index = 0; index < Math.abs(difference); index++) {
      addLedgerEntry(db, transaction, { ownerId: uid, delta, reason });
    }
  });
}
