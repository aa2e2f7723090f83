import { createStore } from 'zustand';

import { MemoryStorage } from '../../../test/sync/support/MemoryStorage';
import { AppError } from '../../services/AppError';
import { createSellerStorage } from '../../services/device/createSellerStorage';
import { createPurchasesStore } from './createPurchasesStore';

const RECEIPT = { store: 'apple', packId: 'snaps_25', token: 'token-1' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openStore({ storage = new MemoryStorage(), errorCode } = {}) {
  const call = jest.fn().mockResolvedValue({ snapCount: 25 });
  if (errorCode) call.mockRejectedValueOnce(new AppError(errorCode, 'test'));
  const session = {
    api: { call },
    connection: createStore(() => ({ isOnline: true, assertOnline() {} })),
    profile: createStore(() => ({ profile: { purchaseAccountToken: 'account-1' } })),
    sellerStorage: createSellerStorage(storage, 'seller'),
    services: { billing: { purchaseSnaps: jest.fn().mockResolvedValue(RECEIPT) } },
    notify: jest.fn(),
    onDispose() {},
  };
  const store = await createPurchasesStore(session);
  await jest.advanceTimersByTimeAsync(0);
  return { ...session, store, call, buyPack: () => store.getState().buyPack('snaps_25') };
}

it('tells the seller how many snaps the server credited', async () => {
  const { buyPack, notify } = await openStore();

  await buyPack();

  expect(notify.mock.calls).toEqual([[{ tone: 'success', title: '25 snaps added' }]]);
});

it('redeems nothing when the seller cancels', async () => {
  const { buyPack, call, services } = await openStore();
  services.billing.purchaseSnaps.mockResolvedValue(undefined);

  await buyPack();

  expect(call).not.toHaveBeenCalled();
});

it.each(['offline', 'purchase_unverified', 'purchases_unconfigured', 'unknown'])(
  'keeps the receipt after the failure %s',
  async (errorCode) => {
    const { buyPack, store } = await openStore({ errorCode });

    await buyPack();

    expect(store.getState().pendingReceipts).toEqual([RECEIPT]);
  },
);

it('tells the seller that an unconfirmed purchase is kept', async () => {
  const { buyPack, notify } = await openStore({ errorCode: 'purchase_unverified' });

  await buyPack();

  expect(notify.mock.calls).toMatchObject([[{ title: 'Confirming your purchase' }]]);
});

it('drops a receipt that the store denies, and says so', async () => {
  const { buyPack, store, notify } = await openStore({ errorCode: 'purchase_invalid' });

  await buyPack();

  expect(store.getState().pendingReceipts).toEqual([]);
  expect(notify).toHaveBeenCalledWith(expect.objectContaining({ tone: 'error' }));
});

it('retries an interrupted verification by itself', async () => {
  const { buyPack, store } = await openStore({ errorCode: 'purchase_unverified' });
  await buyPack();

  await jest.runAllTimersAsync();

  expect(store.getState().pendingReceipts).toEqual([]);
});

it('retries when the connection returns', async () => {
  const { buyPack, store, connection } = await openStore({ errorCode: 'offline' });
  await buyPack();
  connection.setState({ isOnline: false });
  await jest.runAllTimersAsync();

  connection.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().pendingReceipts).toEqual([]);
});

it('redeems a stored receipt at the next launch', async () => {
  const storage = new MemoryStorage();
  await (await openStore({ storage, errorCode: 'offline' })).buyPack();

  const { call } = await openStore({ storage });

  expect(call.mock.calls).toEqual([['redeemPurchase', RECEIPT]]);
});

it('redeems a receipt that a full device cannot store', async () => {
  const storage = Object.assign(new MemoryStorage(), { remainingWriteCount: 0 });
  const { buyPack, call } = await openStore({ storage });

  await buyPack();

  expect(call.mock.calls).toEqual([['redeemPurchase', RECEIPT]]);
});
