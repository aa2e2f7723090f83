import { randomBytes, randomUUID } from 'node:crypto';

import type { Profile, SnapLedgerEntry, TransactionLine } from '@snaptill/domain';

import { getAdminFirestore } from '../../support/emulator';
import type { TestSeller } from '../../support/testSeller';

export async function listOwned<Data>(collection: string, { uid }: TestSeller): Promise<Data[]> {
  const query = getAdminFirestore().collection(collection).where('ownerId', '==', uid);
  return (await query.get()).docs.map((document) => document.data() as Data);
}

export async function getProfile({ uid }: TestSeller): Promise<Profile> {
  return (await getAdminFirestore().doc(`profiles/${uid}`).get()).data() as Profile;
}

/** Returns the snaps balance, and throws if it differs from the ledger sum. */
export async function getAuditedBalance(seller: TestSeller): Promise<number> {
  const { snapsBalance } = await getProfile(seller);
  const entries = await listOwned<SnapLedgerEntry>('snapLedger', seller);
  const ledgerSum = entries.reduce((sum, { delta }) => sum + delta, 0);
  if (snapsBalance !== ledgerSum) {
    throw new Error(`snapsBalance is ${snapsBalance}, but the ledger sums to ${ledgerSum}`);
  }
  return snapsBalance;
}

/** Returns a request whose photo is unique, so that the fake recognizer can identify it. */
export function buildScanRequest(byteCount = 32): {
  requestId: string;
  photoBase64: string;
  categories: string[];
} {
  const jpeg = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount)]);
  return { requestId: randomUUID(), photoBase64: jpeg.toString('base64'), categories: [] };
}

/** Records a cash sale of one line at 12.00, and returns its id. */
export async function recordSale(
  seller: TestSeller,
  line: Partial<TransactionLine> = {},
): Promise<string> {
  const sale = await seller.call('recordCashSale', {
    transactionId: randomUUID(),
    lines: [{ nameSnapshot: 'Tea', unitPriceMinor: 1200, qty: 1, taxSnapshot: [], ...line }],
    currency: 'EUR',
    utcOffsetMinutes: 0,
    tenderedMinor: 2000,
    paidAt: Date.now(),
  });
  return sale.id;
}
