import { randomInt, randomUUID } from 'node:crypto';

import { currentStack } from '../../../dev/stack/currentStack';
import { redeemPurchase } from '../../../functions/src/purchases/redeemPurchase';
import { createStoresClient } from '../../fakes/stores/client';
import { getAdminFirestore } from '../../support/emulator';
import { createTestSeller } from '../../support/testSeller';
import { getAuditedBalance, getProfile } from './support';

const stores = createStoresClient(currentStack.urls.fakeStores);

let seller;

beforeEach(async () => {
  seller = await createTestSeller();
});

async function buyPack(overrides = {}) {
  const token = String(randomInt(2 ** 47));
  const purchase = { store: 'apple', packId: 'snaps_25', token, ...overrides };
  await stores.setPurchase(purchase);
  return { store: purchase.store, packId: purchase.packId, token };
}

function expectRefusal(caller, receipt, reason) {
  return expect(caller.call('redeemPurchase', receipt)).rejects.toMatchObject({ reason });
}

it.each(['apple', 'google'])('credits a pack bought from %s', async (store) => {
  const { purchaseAccountToken } = await getProfile(seller);
  const receipt = await buyPack({ store, accountToken: purchaseAccountToken });

  expect(await seller.call('redeemPurchase', receipt)).toEqual({ snapCount: 25 });
  expect(await getAuditedBalance(seller)).toBe(35);
});

it('multiplies the pack size by the quantity that the store reports', async () => {
  expect(await seller.call('redeemPurchase', await buyPack({ quantity: 3 }))).toEqual({
    snapCount: 75,
  });
});

it('credits a token once when it is redeemed concurrently', async () => {
  const receipt = await buyPack();

  await Promise.all([1, 2, 3].map(() => seller.call('redeemPurchase', receipt)));

  expect(await getAuditedBalance(seller)).toBe(35);
});

it('refuses a token that another account redeemed', async () => {
  const receipt = await buyPack();
  await (await createTestSeller()).call('redeemPurchase', receipt);

  await expectRefusal(seller, receipt, 'purchase_already_used');
  expect(await getAuditedBalance(seller)).toBe(10);
});

it('refuses a token that a deleted account redeemed', async () => {
  const receipt = await buyPack();
  const deletedSeller = await createTestSeller();
  await deletedSeller.call('redeemPurchase', receipt);
  await deletedSeller.call('deleteAccount', {});

  await expectRefusal(seller, receipt, 'purchase_already_used');
});

it('refuses a purchase that the store binds to another account', async () => {
  await expectRefusal(
    seller,
    await buyPack({ accountToken: randomUUID() }),
    'purchase_already_used',
  );
});

it('refuses a larger pack than the one bought', async () => {
  await expectRefusal(seller, { ...(await buyPack()), packId: 'snaps_500' }, 'purchase_invalid');
});

it('refuses a product that is not a snap pack', async () => {
  await expectRefusal(seller, await buyPack({ packId: 'snaps_9999' }), 'purchase_invalid');
});

it('credits a token whose first verification was interrupted', async () => {
  const receipt = await buyPack({ failingRequest: 'lookup' });
  await expectRefusal(seller, receipt, 'purchase_unverified');
  await stores.setPurchase(receipt);

  await seller.call('redeemPurchase', receipt);

  expect(await getAuditedBalance(seller)).toBe(35);
});

it('consumes a Google Play purchase', async () => {
  const receipt = await buyPack({ store: 'google' });

  await seller.call('redeemPurchase', receipt);

  expect((await stores.getPurchase(receipt.token)).isConsumed).toBe(true);
});

it('retries a failed consume call without crediting again', async () => {
  const receipt = await buyPack({ store: 'google', failingRequest: 'consume' });
  await seller.call('redeemPurchase', receipt);
  await stores.setPurchase(receipt);

  await seller.call('redeemPurchase', receipt);

  expect((await stores.getPurchase(receipt.token)).isConsumed).toBe(true);
  expect(await getAuditedBalance(seller)).toBe(35);
});

it('accepts a dev token through the dev entry', async () => {
  const receipt = { store: 'apple', packId: 'snaps_100', token: `dev-${randomUUID()}` };

  expect(await seller.call('redeemPurchase', receipt)).toEqual({ snapCount: 100 });
});

it('fails closed when the store is not configured', async () => {
  const dependencies = { db: getAdminFirestore(), getPurchaseVerifier: () => undefined };

  await expect(redeemPurchase(dependencies, seller.uid, await buyPack())).rejects.toMatchObject({
    reason: 'purchases_unconfigured',
  });
});
