import { buildProductDocument, getSkuReservationId } from '@snaptill/domain';
import {
  doc,
  runTransaction,
  serverTimestamp,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import { getErrorCode } from '../AppError';
import { applyEdit } from '../sync/applyEntries';
import type { ProductEdit } from '../sync/outboxEntry';
import { getLiveProduct, type ProductRecord } from '../sync/productRecord';
import { splitIntoBatches } from '../sync/splitIntoBatches';
import type { EditOutcome } from '../sync/SyncServer';
import { assertSignedIn } from './assertSignedIn';
import type { FirebaseClient } from './FirebaseClient';
import { parseProductRecord } from './productReads';
import { prepareReservation, prepareReservationMove, type DeferredWrite } from './reservations';
import { runFirestoreRequest } from './runFirestoreRequest';

/** The number of documents that the rules may access for one transaction. */
const MAX_RULE_ACCESS_COUNT = 20;
/** Attempts that the SDK makes. Later retries are the outbox's. */
const MAX_TRANSACTION_ATTEMPTS = 2;

interface PreparedEdit {
  outcome: EditOutcome;
  writes: DeferredWrite[];
}

/** The rules read one document to take a SKU and one to free a SKU. */
function getMaxRuleAccessCount(edit: ProductEdit): number {
  return edit.kind === 'update' && edit.changedFields.sku ? 2 : 1;
}

function explainUnappliedEdit(
  edit: ProductEdit,
  record: ProductRecord | undefined,
  lastEditId: string | undefined,
): EditOutcome {
  if (edit.kind === 'create' || lastEditId === edit.id) return { edit, record };
  const isLive = getLiveProduct(record?.value) !== undefined;
  if (edit.kind === 'delete' && !isLive) return { edit, record };
  const rejection = isLive ? 'superseded' : 'product_deleted';
  return { edit, record, rejection, winningEditId: lastEditId };
}

/** With `assumesNew`, a create reads nothing; the rules refuse it if its id or SKU is taken. */
async function prepareEdit(
  firestore: Firestore,
  transaction: Transaction,
  edit: ProductEdit,
  assumesNew: boolean,
): Promise<PreparedEdit> {
  const reference = doc(firestore, 'products', edit.productId);
  const skipsReads = assumesNew && edit.kind === 'create';
  const snapshot: DocumentSnapshot | undefined = skipsReads
    ? undefined
    : await transaction.get(reference);
  const record = snapshot && parseProductRecord(snapshot);
  const value = applyEdit(record?.value, edit);
  if (!value || value === record?.value) {
    return { outcome: explainUnappliedEdit(edit, record, snapshot?.get('lastEditId')), writes: [] };
  }

  const move = {
    collectionName: 'skuReservations',
    ownerId: value.ownerId,
    holderId: value.id,
    previousReservationId: snapshot?.get('skuReservationId') as string | undefined,
    nextReservationId: getSkuReservationId(value),
  } as const;
  const reservationWrites = skipsReads
    ? prepareReservation(firestore, move)
    : await prepareReservationMove(firestore, transaction, move);
  if (!reservationWrites)
    return { outcome: { edit, record, rejection: 'duplicate_sku' }, writes: [] };

  const document = buildProductDocument(value, edit.id, serverTimestamp());
  return {
    outcome: { edit, record: { value, syncedAt: record?.syncedAt ?? 0 } },
    writes: [...reservationWrites, () => transaction.set(reference, document)],
  };
}

/** Commits `edits` in one transaction. Resolves to undefined if the server refuses it. */
async function commitEdits(
  firestore: Firestore,
  edits: readonly ProductEdit[],
  assumesNew: boolean,
): Promise<EditOutcome[] | undefined> {
  async function writeEdits(transaction: Transaction): Promise<EditOutcome[]> {
    const preparedEdits = await Promise.all(
      edits.map((edit) => prepareEdit(firestore, transaction, edit, assumesNew)),
    );
    for (const write of preparedEdits.flatMap(({ writes }) => writes)) write(transaction);
    return preparedEdits.map(({ outcome }) => outcome);
  }

  try {
    return await runFirestoreRequest(() =>
      runTransaction(firestore, writeEdits, { maxAttempts: MAX_TRANSACTION_ATTEMPTS }),
    );
  } catch (error) {
    if (getErrorCode(error) === 'write_refused') return undefined;
    throw error;
  }
}

/**
 * The rules also refuse a transaction that lost a race, so a refused batch is read again, and then
 * split until the refused edit is alone.
 */
async function replayBatch(
  firestore: Firestore,
  edits: readonly ProductEdit[],
): Promise<EditOutcome[]> {
  const outcomes =
    (await commitEdits(firestore, edits, true)) ?? (await commitEdits(firestore, edits, false));
  if (outcomes) return outcomes;
  if (edits.length === 1) return [{ edit: edits[0]!, rejection: 'write_refused' }];
  return (await Promise.all(edits.map((edit) => replayBatch(firestore, [edit])))).flat();
}

export async function replayEdits(
  { auth, firestore }: FirebaseClient,
  uid: string,
  edits: readonly ProductEdit[],
): Promise<EditOutcome[]> {
  const batches = splitIntoBatches(edits, MAX_RULE_ACCESS_COUNT, getMaxRuleAccessCount);
  const outcomes = await Promise.all(batches.map((batch) => replayBatch(firestore, batch)));
  // A refusal that an expired sign-in caused must not discard the edit.
  assertSignedIn(auth, uid);
  return outcomes.flat();
}
