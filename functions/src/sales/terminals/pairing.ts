import type { DiscoveredTerminal, EndpointRequest, Terminal } from '@snaptill/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../../shared/ApiError';
import { requireTerminal, type SaleContext } from '../SaleContext';
import { TERMINALS } from '../storage/collections';
import { runTransaction } from '../storage/runTransaction';
import { findAssignment, listAssignments, type TerminalAssignment } from './assignments';

async function requireAssignment(
  db: Firestore,
  uid: string,
  terminalId: string,
): Promise<TerminalAssignment> {
  const assignment = await findAssignment(db, uid, terminalId);
  if (!assignment) {
    throw new ApiError('terminal_not_assigned', `terminal ${terminalId} is not assigned to ${uid}`);
  }
  return assignment;
}

async function findPairedTerminal(db: Firestore, uid: string): Promise<Terminal | undefined> {
  const { docs } = await db.collection(TERMINALS).where('ownerId', '==', uid).limit(1).get();
  return docs[0]?.data() as Terminal | undefined;
}

/** Returns the id of the seller's paired terminal, which must still be assigned to them. */
export async function requirePairedTerminalId(db: Firestore, uid: string): Promise<string> {
  const paired = await findPairedTerminal(db, uid);
  if (!paired) throw new ApiError('terminal_not_paired', `uid ${uid} has no paired terminal`);
  return (await requireAssignment(db, uid, paired.id)).terminalId;
}

async function refreshPairedStatus(
  db: Firestore,
  uid: string,
  terminals: readonly DiscoveredTerminal[],
): Promise<void> {
  const paired = await findPairedTerminal(db, uid);
  const status = terminals.find(({ id }) => id === paired?.id)?.status ?? 'offline';
  if (!paired || paired.status === status) return;

  const ref = db.collection(TERMINALS).doc(paired.id);
  await runTransaction(db, async (dbTransaction) => {
    const pairing = await dbTransaction.get(ref);
    if (pairing.get('ownerId') === uid) dbTransaction.update(ref, { status });
  });
}

export async function discoverTerminals(
  context: SaleContext,
  uid: string,
): Promise<{ terminals: DiscoveredTerminal[] }> {
  const terminal = requireTerminal(context);
  const assignments = await listAssignments(context.db, uid);
  const terminals = await Promise.all(
    assignments.map(async ({ terminalId, label }) => ({
      id: terminalId,
      label,
      status: await terminal.getStatus(terminalId),
    })),
  );
  await refreshPairedStatus(context.db, uid, terminals);
  return { terminals };
}

export async function pairTerminal(
  context: SaleContext,
  uid: string,
  { terminalId }: EndpointRequest<'pairTerminal'>,
): Promise<Terminal> {
  const terminal = requireTerminal(context);
  const { label } = await requireAssignment(context.db, uid, terminalId);
  const status = await terminal.getStatus(terminalId);
  const paired = { id: terminalId, ownerId: uid, label, status, pairedAt: context.getTime() };

  // Reading the pairing of every candidate serializes two calls that pair different terminals.
  const assignments = await listAssignments(context.db, uid);
  const previous = await findPairedTerminal(context.db, uid);
  const candidateIds = [
    ...assignments.map((other) => other.terminalId),
    previous?.id ?? terminalId,
  ];
  const pairings = context.db.collection(TERMINALS);
  await runTransaction(context.db, async (dbTransaction) => {
    const snapshots = await dbTransaction.getAll(...candidateIds.map((id) => pairings.doc(id)));
    snapshots
      .filter((snapshot) => snapshot.id !== terminalId && snapshot.get('ownerId') === uid)
      .forEach((snapshot) => dbTransaction.delete(snapshot.ref));
    dbTransaction.set(pairings.doc(terminalId), paired);
  });
  return paired;
}

/** Does nothing unless the caller has paired `terminalId`. */
export async function unpairTerminal(
  { db }: SaleContext,
  uid: string,
  { terminalId }: EndpointRequest<'unpairTerminal'>,
): Promise<Record<string, never>> {
  const ref = db.collection(TERMINALS).doc(terminalId);
  await runTransaction(db, async (dbTransaction) => {
    const pairing = await dbTransaction.get(ref);
    if (pairing.get('ownerId') === uid) dbTransaction.delete(ref);
  });
  return {};
}
