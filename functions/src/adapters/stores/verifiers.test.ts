import { generateKeyPairSync } from 'node:crypto';

import { createStoresClient, startFakeStores } from '../../../../test/fakes/stores';
import { buildAppleSettings, buildGoogleSettings } from '../../../../test/fakes/stores/settings';
import { createAppleVerifier } from './createAppleVerifier';
import { createGoogleVerifier } from './createGoogleVerifier';

const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

let server;

beforeAll(async () => {
  server = await startFakeStores({
    port: 0,
    applePublicKey: appleKeys.publicKey,
    googlePublicKey: googleKeys.publicKey,
  });
});
afterAll(() => server.close());

function createVerifier(store, overrides = {}) {
  return store === 'apple'
    ? createAppleVerifier({ ...buildAppleSettings(server.url, appleKeys.privateKey), ...overrides })
    : createGoogleVerifier({
        ...buildGoogleSettings(server.url, googleKeys.privateKey),
        ...overrides,
      });
}

async function buyPack(store, overrides = {}) {
  const receipt = { store, packId: 'snaps_25', token: '2000000123' };
  await createStoresClient(server.url).setPurchase({ ...receipt, ...overrides });
  return receipt;
}

describe.each(['apple', 'google'])('the %s verifier', (store) => {
  it('returns the quantity and the account token of a paid purchase', async () => {
    const receipt = await buyPack(store, { quantity: 2, accountToken: 'account' });

    expect(await createVerifier(store).verifyPurchase(receipt)).toEqual({
      quantity: 2,
      accountToken: 'account',
    });
  });

  it.each([
    ['a refunded purchase', { state: 'refunded' }],
    ["another app's purchase", { appId: 'com.example.other' }],
    ['a purchase of another pack', { packId: 'snaps_100' }],
    ['a sandbox purchase', { isSandbox: true }],
  ])('denies %s', async (_description, overrides) => {
    expect(
      await createVerifier(store).verifyPurchase(await buyPack(store, overrides)),
    ).toBeUndefined();
  });

  it.each(['dev-1234', '../2000000123'])('denies the token %s', async (token) => {
    const receipt = { ...(await buyPack(store)), token };

    expect(await createVerifier(store).verifyPurchase(receipt)).toBeUndefined();
  });

  it('accepts a sandbox purchase when acceptsSandbox is set', async () => {
    const verifier = createVerifier(store, { acceptsSandbox: true });

    expect(await verifier.verifyPurchase(await buyPack(store, { isSandbox: true }))).toEqual({
      quantity: 1,
    });
  });

  it('rejects while the store is unavailable', async () => {
    const receipt = await buyPack(store, { failingRequest: 'lookup' });

    await expect(createVerifier(store).verifyPurchase(receipt)).rejects.toThrow('HTTP 503');
  });

  it('rejects when the store refuses its signing key', async () => {
    const buildSettings = store === 'apple' ? buildAppleSettings : buildGoogleSettings;
    const verifier = createVerifier(store, buildSettings(server.url));

    await expect(verifier.verifyPurchase(await buyPack(store))).rejects.toThrow(/HTTP 40[01]/);
  });
});

it('rejects an App Store transaction that is not visible yet', async () => {
  const receipt = { store: 'apple', packId: 'snaps_25', token: '404' };

  await expect(createVerifier('apple').verifyPurchase(receipt)).rejects.toThrow('HTTP 404');
});

it('falls back to the App Store sandbox when production answers 401', async () => {
  // The Google routes answer 401 to an App Store token, as production does before a first release.
  const verifier = createVerifier('apple', {
    productionUrl: `${server.url}/google`,
    acceptsSandbox: true,
  });

  expect(await verifier.verifyPurchase(await buyPack('apple', { isSandbox: true }))).toEqual({
    quantity: 1,
  });
});

it('rejects a Google Play purchase that is pending', async () => {
  const receipt = await buyPack('google', { state: 'pending' });

  await expect(createVerifier('google').verifyPurchase(receipt)).rejects.toThrow('pending');
});

it('does not consume a Google Play purchase twice', async () => {
  const receipt = await buyPack('google', { isConsumed: true });

  await expect(createVerifier('google').consumePurchase(receipt)).resolves.toBeUndefined();
});
