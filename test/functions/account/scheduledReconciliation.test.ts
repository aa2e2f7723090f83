import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import '../../../dev/stack/setUpEnvironment';
import * as devServices from '../../../dev/functions/devServices';
import { currentStack } from '../../../dev/stack/currentStack';
import { startDeletion } from '../../../functions/src/account/accountDeletions';
import { createProfile } from '../../../functions/src/account/createProfile';
import {
  deleteAccount,
  ID_TOKEN_EXPIRY_MS,
  reconcileDeletions,
} from '../../../functions/src/account/deleteAccount';
import { createFunctions } from '../../../functions/src/createFunctions';
import { redeemPurchase } from '../../../functions/src/purchases/redeemPurchase';
import { assignTerminal, createSaleContext, saleHandlers } from '../../../functions/src/sales';
import { getScanRef, SCAN_EXPIRY_MS, startScan } from '../../../functions/src/snaps/scans';
import { createStoresClient } from '../../fakes/stores/client';
import { createFakeTerminalClient } from '../../fakes/terminal';
import { buildOrder } from '../sales/support/createShop';
import { interruptAt, InterruptionError } from '../sales/support/interruptions';

// The schedule covers every seller, so it runs in a project that other tests do not use.
const app = initializeApp({ projectId: 'demo-schedule' }, 'schedule');
const db = getFirestore(app);
db.settings({ ignoreUndefinedProperties: true });
const dependencies = { db, auth: getAuth(app), ...devServices };
const stores = createStoresClient(currentStack.urls.fakeStores);

let uid;

beforeEach(async () => {
  ({ uid } = await dependencies.auth.createUser({}));
  await createProfile(db, { uid }, 'EUR');
});
afterAll(() => deleteApp(app));

/** The emulator does not fire schedules, so this calls the handler. */
function runSchedule() {
  return createFunctions(dependencies).reconcileAllAccounts.run({ scheduleTime: '' });
}

async function hasDocument(path) {
  return (await db.doc(path).get()).exists;
}

it('refunds an expired scan', async () => {
  const scanRef = getScanRef(db, uid, 'request');
  await startScan(db, scanRef, uid);
  await scanRef.update({ startedAt: Date.now() - SCAN_EXPIRY_MS - 1 });

  await runSchedule();

  expect((await db.doc(`profiles/${uid}`).get()).get('snapsBalance')).toBe(10);
});

describe('after a function ended with a terminal request in flight', () => {
  const LINE = { nameSnapshot: 'Tea', unitPriceMinor: 1200, qty: 1, taxSnapshot: [] };
  const context = createSaleContext(dependencies);
  let interruptedContext;
  let payment;

  beforeEach(async () => {
    const terminalId = `terminal-${uid}`;
    await assignTerminal(db, { terminalId, ownerId: uid, label: 'Counter' });
    await createFakeTerminalClient(currentStack.urls.fakeTerminal).setBehavior(terminalId, {
      payment: 'approve',
      reversal: 'approve',
    });
    await saleHandlers.pairTerminal(context, uid, { terminalId });
    const interruption = interruptAt('after_send', devServices.getTerminal());
    interruptedContext = createSaleContext({ ...dependencies, ...interruption });
    payment = { ...buildOrder([LINE]), attemptId: randomUUID() };
  });

  it('marks an approved sale as paid', async () => {
    await expect(saleHandlers.collectPayment(interruptedContext, uid, payment)).rejects.toThrow(
      InterruptionError,
    );

    await runSchedule();

    expect((await db.doc(`transactions/${payment.transactionId}`).get()).get('status')).toBe(
      'paid',
    );
  });

  it('completes an approved refund', async () => {
    await saleHandlers.collectPayment(context, uid, payment);
    const refund = {
      transactionId: payment.transactionId,
      refundId: randomUUID(),
      selections: [{ lineIndex: 0, qty: 1 }],
      restock: false,
      utcOffsetMinutes: 0,
    };
    await expect(saleHandlers.refundSale(interruptedContext, uid, refund)).rejects.toThrow(
      InterruptionError,
    );

    await runSchedule();

    expect((await db.doc(`refunds/${refund.refundId}`).get()).get('status')).toBe('completed');
  });
});

it('consumes a purchase whose consume call failed', async () => {
  const receipt = { store: 'google', packId: 'snaps_25', token: randomUUID() };
  await stores.setPurchase({ ...receipt, failingRequest: 'consume' });
  await redeemPurchase(dependencies, uid, receipt);
  await stores.setPurchase(receipt);

  await runSchedule();

  expect((await stores.getPurchase(receipt.token)).isConsumed).toBe(true);
});

it('finishes an interrupted deletion', async () => {
  const failingAuth = { deleteUser: () => Promise.reject(new Error('unavailable')) };
  await expect(deleteAccount({ db, auth: failingAuth }, uid)).rejects.toThrow('unavailable');

  await runSchedule();

  expect((await db.collection('snapLedger').where('ownerId', '==', uid).get()).size).toBe(0);
  await expect(dependencies.auth.getUser(uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('rolls back a deletion that raced with the start of a payment', async () => {
  const profile = (await db.doc(`profiles/${uid}`).get()).data();
  await startDeletion(db, uid);
  const saleRef = await db
    .collection('transactions')
    .add({ ownerId: uid, hasUnresolvedAttempt: true });

  const failure = await reconcileDeletions(dependencies).catch((error) => error);
  await saleRef.delete();

  expect(failure.errors).toMatchObject([{ reason: 'payment_unresolved' }]);
  expect((await db.doc(`profiles/${uid}`).get()).data()).toEqual(profile);
  expect(await hasDocument(`accountDeletions/${uid}`)).toBe(false);
});

it('keeps no profile data in the deletion marker', async () => {
  await deleteAccount(dependencies, uid);

  expect((await db.doc(`accountDeletions/${uid}`).get()).data()).toEqual({
    userDeletedAt: expect.any(Number),
  });
});

it('removes a product that another device wrote after the deletion', async () => {
  await deleteAccount(dependencies, uid);
  await runSchedule();
  const productRef = await db.collection('products').add({ ownerId: uid });

  await runSchedule();

  expect(await hasDocument(productRef.path)).toBe(false);
});

it('removes the deletion marker once every ID token has expired', async () => {
  await deleteAccount(dependencies, uid);
  await db.doc(`accountDeletions/${uid}`).set({ userDeletedAt: Date.now() - ID_TOKEN_EXPIRY_MS });

  await runSchedule();

  expect(await hasDocument(`accountDeletions/${uid}`)).toBe(false);
});
