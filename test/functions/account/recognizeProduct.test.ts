import { MAX_RECOGNITION_PHOTO_BYTES } from '@snaptill/domain';

import { currentStack } from '../../../dev/stack/currentStack';
import { createChatRecognizer } from '../../../functions/src/adapters/chatCompletions/createChatRecognizer';
import { recognizeProduct } from '../../../functions/src/snaps/recognizeProduct';
import {
  finishScan,
  getScanRef,
  reconcileScans,
  SCAN_EXPIRY_MS,
  startScan,
} from '../../../functions/src/snaps/scans';
import { addLedgerEntry } from '../../../functions/src/snaps/snapLedger';
import { createRecognizerClient } from '../../fakes/recognizer/client';
import { getAdminFirestore } from '../../support/emulator';
import { createTestSeller } from '../../support/testSeller';
import { buildScanRequest, getAuditedBalance, listOwned } from './support';

const SUGGESTION = { name: 'Honey', description: 'A jar.', category: 'Pantry', priceMinor: 850 };

const db = getAdminFirestore();
const recognizer = createRecognizerClient(currentStack.urls.fakeRecognizer);

let seller;
let request;

beforeEach(async () => {
  seller = await createTestSeller();
  request = buildScanRequest();
  await recognizer.setPhotoSuggestion(request.photoBase64, SUGGESTION);
});

/** Runs the handler in this process, with a recognizer timeout of `timeoutMs`. */
function recognizeDirectly(scanRequest, timeoutMs) {
  const baseUrl = `${currentStack.urls.fakeRecognizer}/v1`;
  const getRecognizer = () => createChatRecognizer({ baseUrl, model: 'fake', timeoutMs });
  return recognizeProduct({ db, getRecognizer }, seller.uid, scanRequest);
}

/** Leaves what a function leaves when it ends between the debit and the result. */
async function startInterruptedScan(ageMs) {
  const scanRef = getScanRef(db, seller.uid, request.requestId);
  await startScan(db, scanRef, seller.uid);
  await scanRef.update({ startedAt: Date.now() - ageMs });
  return scanRef;
}

it('returns the suggestion and debits one snap', async () => {
  expect(await seller.call('recognizeProduct', request)).toEqual(SUGGESTION);
  expect(await getAuditedBalance(seller)).toBe(9);
});

it("passes the seller's currency and categories to the recognizer", async () => {
  await seller.call('recognizeProduct', { ...request, categories: ['Drinks', 'Gifts'] });

  const [prompt] = await recognizer.listPrompts(request.photoBase64);
  expect(prompt).toContain('["Drinks","Gifts"]');
  expect(prompt).toContain('1 EUR is 100');
});

it('answers a repeated request from the stored result', async () => {
  await seller.call('recognizeProduct', request);

  expect(await seller.call('recognizeProduct', request)).toEqual(SUGGESTION);
  expect(await recognizer.listPrompts(request.photoBase64)).toHaveLength(1);
  expect(await getAuditedBalance(seller)).toBe(9);
});

it("does not share a request id's result with another seller", async () => {
  const otherSeller = await createTestSeller();
  await seller.call('recognizeProduct', request);

  await otherSeller.call('recognizeProduct', request);

  expect(await getAuditedBalance(otherSeller)).toBe(9);
});

it('allows 5 of 20 concurrent scans on a balance of 5', async () => {
  await db.runTransaction(async (transaction) =>
    addLedgerEntry(db, transaction, { ownerId: seller.uid, delta: -5, reason: 'scan' }),
  );

  const outcomes = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      recognizeDirectly({ ...request, requestId: `request-${index}` }).then(
        () => 'recognized',
        (error) => error.reason ?? error.message,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual([...Array(15).fill('no_snaps'), ...Array(5).fill('recognized')]);
  expect(await getAuditedBalance(seller)).toBe(0);
});

describe('a failed recognition', () => {
  it.each([
    ['fail', 'recognition_failed'],
    ['overloaded', 'recognition_overloaded'],
    ['invalid_json', 'recognition_failed'],
    ['no_product', 'recognition_no_product'],
    ['price_out_of_range', 'recognition_price_out_of_range'],
  ])('in mode %s reports %s and costs no snap', async (mode, reason) => {
    await recognizer.setPhotoMode(request.photoBase64, mode);

    await expect(seller.call('recognizeProduct', request)).rejects.toMatchObject({ reason });
    expect(await getAuditedBalance(seller)).toBe(10);
  });

  it('by timeout costs no snap', async () => {
    await recognizer.setPhotoMode(request.photoBase64, 'timeout');

    await expect(recognizeDirectly(request, 100)).rejects.toMatchObject({
      reason: 'recognition_timeout',
    });
    expect(await getAuditedBalance(seller)).toBe(10);
  });

  it('writes one scan row and one refund row, also when repeated', async () => {
    await recognizer.setPhotoMode(request.photoBase64, 'fail');

    await expect(seller.call('recognizeProduct', request)).rejects.toThrow();
    await expect(seller.call('recognizeProduct', request)).rejects.toThrow();

    const entries = await listOwned('snapLedger', seller);
    expect(entries.map(({ reason }) => reason).sort()).toEqual(['grant', 'refund', 'scan']);
  });
});

describe('a refusal before any debit', () => {
  it.each([
    ['photo_too_large', Buffer.alloc(MAX_RECOGNITION_PHOTO_BYTES + 1, 0xff).toString('base64')],
    ['photo_invalid', Buffer.from('%PDF-1.7').toString('base64')],
    ['photo_invalid', ''],
  ])('reports %s (case %#)', async (reason, photoBase64) => {
    const scan = seller.call('recognizeProduct', { ...request, photoBase64 });

    await expect(scan).rejects.toMatchObject({ reason });
    expect(await listOwned('snapLedger', seller)).toHaveLength(1);
  });

  it('reports an unconfigured recognizer', async () => {
    const scan = recognizeProduct({ db, getRecognizer: () => undefined }, seller.uid, request);

    await expect(scan).rejects.toMatchObject({ reason: 'recognition_unconfigured' });
    expect(await listOwned('snapLedger', seller)).toHaveLength(1);
  });
});

describe('a scan without a result', () => {
  it('is refunded by reconcileAccount once it has expired', async () => {
    await startInterruptedScan(SCAN_EXPIRY_MS + 1);

    await seller.call('reconcileAccount', {});

    expect(await getAuditedBalance(seller)).toBe(10);
  });

  it('is not refunded while its function may still run', async () => {
    await startInterruptedScan(0);

    await reconcileScans(db, seller.uid);

    expect(await getAuditedBalance(seller)).toBe(9);
  });

  it('reports a repeated request as in progress', async () => {
    await startInterruptedScan(0);

    await expect(seller.call('recognizeProduct', request)).rejects.toMatchObject({
      reason: 'recognition_in_progress',
    });
  });

  it('is refunded by a repeated request once it has expired', async () => {
    await startInterruptedScan(SCAN_EXPIRY_MS + 1);

    await expect(seller.call('recognizeProduct', request)).rejects.toMatchObject({
      reason: 'recognition_timeout',
    });
    expect(await getAuditedBalance(seller)).toBe(10);
  });

  it('is not refunded again by a late failure', async () => {
    const scanRef = await startInterruptedScan(SCAN_EXPIRY_MS + 1);
    await reconcileScans(db, seller.uid);

    await finishScan(db, scanRef, { ok: false, reason: 'recognition_failed' });

    expect(await getAuditedBalance(seller)).toBe(10);
  });
});
