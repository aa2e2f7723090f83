import { getProfileRef, requireProfile } from '../../functions/src/shared/profiles';
import { addLedgerEntry } from '../../functions/src/snaps/snapLedger';
import { getAdminFirestore } from './emulator';

/** Adds one ledger entry per snap, until the seller's balance is `snapsBalance`. */
export async function setSnapsBalance(uid: string, snapsBalance: number): Promise<void> {
  const db = getAdminFirestore();
  const difference = snapsBalance - requireProfile(await getProfileRef(db, uid).get()).snapsBalance;
  const delta = Math.sign(difference);
  const reason = delta > 0 ? 'refund' : 'scan';
  await db.runTransaction(async (transaction) => {
    for (let index = 0; index < Math.abs(difference); index++) {
      addLedgerEntry(db, transaction, { ownerId: uid, delta, reason });
    }
  });
}
