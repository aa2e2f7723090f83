import type { Firestore } from 'firebase-admin/firestore';

import { TERMINAL_ASSIGNMENTS, TERMINALS } from '../storage/collections';

/** The operator's permission for one seller to use one terminal. Its document id is `terminalId`. */
export interface TerminalAssignment {
  terminalId: string;
  ownerId: string;
  label: string;
}

/** Assigns the terminal, and unpairs it from any other seller. */
export async function assignTerminal(db: Firestore, assignment: TerminalAssignment): Promise<void> {
  const { terminalId, ownerId, label } = assignment;
  const pairingRef = db.collection(TERMINALS).doc(terminalId);
  await db.runTransaction(async (dbTransaction) => {
    const pairing = await dbTransaction.get(pairingRef);
    if (pairing.get('ownerId') === ownerId) dbTransaction.update(pairingRef, { label });
    else dbTransaction.delete(pairingRef);
    dbTransaction.set(db.collection(TERMINAL_ASSIGNMENTS).doc(terminalId), assignment);
  });
}

/** Removes the terminal's assignment and its pairing. */
export async function revokeTerminal(db: Firestore, terminalId: string): Promise<void> {
  await db
    .batch()
    .delete(db.collection(TERMINAL_ASSIGNMENTS).doc(terminalId))
    .delete(db.collection(TERMINALS).doc(terminalId))
    .commit();
}

/** Returns the terminal's assignment if it belongs to `uid`. */
export async function findAssignment(
  db: Firestore,
  uid: string,
  terminalId: string,
): Promise<TerminalAssignment | undefined> {
  const snapshot = await db.collection(TERMINAL_ASSIGNMENTS).doc(terminalId).get();
  return snapshot.get('ownerId') === uid ? (snapshot.data() as TerminalAssignment) : undefined;
}

export async function listAssignments(db: Firestore, uid: string): Promise<TerminalAssignment[]> {
  const { docs } = await db.collection(TERMINAL_ASSIGNMENTS).where('ownerId', '==', uid).get();
  return docs.map((snapshot) => snapshot.data() as TerminalAssignment);
}
