import { endpoints } from '@snaptill/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';
import { hashId } from '../shared/hashId';
import { getProfileRef, requireProfile } from '../shared/profiles';
import { runIndependently } from '../shared/runIndependently';
import type { RecognitionResult } from './ProductRecognizer';
import { addLedgerEntry } from './snapLedger';

/** After this long, the function that debited a pending scan has timed out. */
export const SCAN_EXPIRY_MS = (endpoints.recognizeProduct.timeoutSeconds + 15) * 1000;

/** One recognition request. Its snap is debited when it is created. */
export interface Scan {
  ownerId: string;
  startedAt: number;
  isPending: boolean;
  result?: RecognitionResult;
}

export type ScanStart = { isNew: true; currency: string } | { isNew: false; scan: Scan };

export function getScanRef(db: Firestore, uid: string, requestId: string): DocumentReference {
  return db.collection('scans').doc(hashId(uid, requestId));
}

export function isScanExpired(scan: Scan): boolean {
  return scan.isPending && Date.now() - scan.startedAt > SCAN_EXPIRY_MS;
}

/** Debits one snap and records a pending scan, unless `scanRef` exists already. */
export function startScan(
  db: Firestore,
  scanRef: DocumentReference,
  uid: string,
): Promise<ScanStart> {
  return db.runTransaction(async (transaction): Promise<ScanStart> => {
    const existingScan = await transaction.get(scanRef);
    if (existingScan.exists) return { isNew: false, scan: existingScan.data() as Scan };

    const profile = requireProfile(await transaction.get(getProfileRef(db, uid)));
    if (profile.snapsBalance < 1) throw new ApiError('no_snaps', 'snapsBalance is 0');

    const scan: Scan = { ownerId: uid, startedAt: Date.now(), isPending: true };
    transaction.create(scanRef, scan);
    addLedgerEntry(db, transaction, { ownerId: uid, delta: -1, reason: 'scan' });
    return { isNew: true, currency: profile.currency };
  });
}

/** Stores `result` and refunds a failure. The first stored result is final, and is returned. */
export function finishScan(
  db: Firestore,
  scanRef: DocumentReference,
  result: RecognitionResult,
): Promise<RecognitionResult> {
  return db.runTransaction(async (transaction) => {
    const scan = (await transaction.get(scanRef)).data() as Scan | undefined;
    if (!scan) throw new ApiError('account_deleted', `scan ${scanRef.id} was deleted`);
    if (scan.result) return scan.result;

    transaction.update(scanRef, { isPending: false, result });
    if (!result.ok) {
      addLedgerEntry(db, transaction, { ownerId: scan.ownerId, delta: 1, reason: 'refund' });
    }
    return result;
  });
}

export function expireScan(db: Firestore, scanRef: DocumentReference): Promise<RecognitionResult> {
  return finishScan(db, scanRef, { ok: false, reason: 'recognition_timeout' });
}

/** Refunds the scans whose function ended between debit and result: those of `uid`, or all. */
export async function reconcileScans(db: Firestore, uid?: string): Promise<void> {
  const pendingScans = db.collection('scans').where('isPending', '==', true);
  const { docs } = await (uid ? pendingScans.where('ownerId', '==', uid) : pendingScans).get();
  const expiredScans = docs.filter((document) => isScanExpired(document.data() as Scan));
  await runIndependently(expiredScans.map((document) => () => expireScan(db, document.ref)));
}
