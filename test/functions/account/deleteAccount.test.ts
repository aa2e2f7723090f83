import { randomUUID } from 'node:crypto';

import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { getAdminServices } from '../../support/emulator';
import { createTestSeller } from '../../support/testSeller';
import { buildScanRequest, getProfile, listOwned, recordSale } from './support';

const { db, auth } = getAdminServices();

/** Searches every collection in the database, so that one missing from the server's list shows. */
async function listCollectionsWithData(seller) {
  const names = (await db.listCollections()).map(({ id }) => id);
  const documentLists = await Promise.all(names.map((name) => listOwned(name, seller)));
  return names.filter((_name, index) => documentLists[index].length > 0);
}

/** Creates documents through every kind of callable, and directly where the app writes them. */
async function createSellerWithData() {
  const seller = await createTestSeller();
  const transactionId = await recordSale(seller);
  const requestId = randomUUID();
  await Promise.all([
    seller.call('recognizeProduct', buildScanRequest()),
    seller.call('redeemPurchase', {
      store: 'apple',
      packId: 'snaps_25',
      token: `dev-${requestId}`,
    }),
    seller.call('emailReceipt', { requestId, transactionId, email: seller.email, locale: 'en' }),
    ...[
      'products',
      'skuReservations',
      'taxes',
      'taxNameReservations',
      'refunds',
      'terminals',
      'terminalAssignments',
    ].map((name) => db.collection(name).add({ ownerId: seller.uid })),
  ]);
  return seller;
}

it("removes the seller's documents from every collection", async () => {
  const seller = await createSellerWithData();

  await seller.call('deleteAccount', {});

  expect(await listCollectionsWithData(seller)).toEqual([]);
});

it('removes more documents than fit in one batch', async () => {
  const seller = await createTestSeller();
  const batch = db.batch();
  for (let index = 0; index < 501; index++) {
    batch.create(db.collection('products').doc(), { ownerId: seller.uid });
  }
  await batch.commit();

  await seller.call('deleteAccount', {});

  expect(await listOwned('products', seller)).toEqual([]);
});

it('removes the sign-in record', async () => {
  const seller = await createTestSeller();

  await seller.call('deleteAccount', {});

  await expect(auth.getUser(seller.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it("keeps another seller's documents", async () => {
  const [seller, otherSeller] = [await createTestSeller(), await createTestSeller()];
  await recordSale(otherSeller);

  await seller.call('deleteAccount', {});

  expect(await listOwned('transactions', otherSeller)).toHaveLength(1);
});

it('resumes after an interruption', async () => {
  const seller = await createTestSeller();
  await recordSale(seller);
  const failingAuth = { deleteUser: () => Promise.reject(new Error('unavailable')) };
  await expect(deleteAccount({ db, auth: failingAuth }, seller.uid)).rejects.toThrow('unavailable');

  await seller.call('deleteAccount', {});

  expect(await listCollectionsWithData(seller)).toEqual([]);
});

it('resumes when the sign-in record is gone already', async () => {
  const seller = await createTestSeller();
  await auth.deleteUser(seller.uid);

  await deleteAccount({ db, auth }, seller.uid);

  expect(await listCollectionsWithData(seller)).toEqual([]);
});

it('does not let a still valid ID token recreate the profile', async () => {
  const seller = await createTestSeller();
  await seller.call('deleteAccount', {});

  await expect(seller.call('createProfile', { currency: 'EUR' })).rejects.toMatchObject({
    reason: 'account_deleted',
  });
});

it.each([
  ['transactions', { hasUnresolvedAttempt: true }],
  ['refunds', { status: 'pending' }],
])('is refused while %s has a document with %j', async (collection, fields) => {
  const seller = await createTestSeller();
  const unresolvedRef = await db.collection(collection).add({ ownerId: seller.uid, ...fields });

  const outcome = await seller.call('deleteAccount', {}).catch((error) => error.reason);
  await unresolvedRef.delete();

  expect(outcome).toBe('payment_unresolved');
  expect(await getProfile(seller)).toBeDefined();
});
