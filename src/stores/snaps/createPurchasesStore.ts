import { purchaseReceiptSchema, type PurchaseReceipt } from '@snaptill/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { getErrorMessage, t } from '../../i18n';
import { getErrorCode, type ErrorCode } from '../../services/AppError';
import { createTaskQueue } from '../../services/sync/createTaskQueue';
import { RetryTimer } from '../../services/sync/RetryTimer';
import type { SyncSession } from '../sync/SyncSession';

const STORAGE_KEY = 'pendingPurchases';

/** Refusals that no retry can change. A receipt is kept after any other failure. */
const FINAL_ERROR_CODES: readonly ErrorCode[] = ['purchase_invalid', 'purchase_already_used'];

export interface PurchasesState {
  /** Paid for, and not yet credited by the server. */
  pendingReceipts: readonly PurchaseReceipt[];
  /** Online only. Runs the store's purchase flow and the first attempt to redeem its receipt. */
  buyPack(packId: string): Promise<void>;
  /** Also runs at launch, on reconnecting and with backoff. Outcomes are notices; never rejects. */
  redeemPendingReceipts(): Promise<void>;
}

export async function createPurchasesStore(
  session: SyncSession,
): Promise<StoreApi<PurchasesState>> {
  const { api, connection, notify, profile, sellerStorage } = session;
  const enqueue = createTaskQueue();
  const retryTimer = new RetryTimer(() => void redeemPendingReceipts());
  let isDisposed = false;

  const storedReceipts = await sellerStorage.read(STORAGE_KEY, z.array(purchaseReceiptSchema));
  const store = createStore<PurchasesState>(() => ({
    pendingReceipts: storedReceipts ?? [],
    buyPack,
    redeemPendingReceipts,
  }));

  async function setPendingReceipts(pendingReceipts: readonly PurchaseReceipt[]): Promise<void> {
    store.setState({ pendingReceipts });
    // A full device must not stop a paid receipt from being redeemed out of memory.
    await sellerStorage.write(STORAGE_KEY, pendingReceipts).catch(() => undefined);
  }

  async function redeemReceipt(receipt: PurchaseReceipt): Promise<void> {
    try {
      const { snapCount } = await api.call('redeemPurchase', receipt);
      const pack = t('snap.balance', { count: snapCount });
      notify({ tone: 'success', title: t('snap.buy.added', { pack }) });
    } catch (error) {
      if (!FINAL_ERROR_CODES.includes(getErrorCode(error))) return;
      notify({ tone: 'error', title: getErrorMessage(error) });
    }
    await setPendingReceipts(store.getState().pendingReceipts.filter((other) => other !== receipt));
  }

  function redeemPendingReceipts(): Promise<void> {
    return enqueue(async () => {
      const canRedeem = (): boolean => !isDisposed && connection.getState().isOnline;
      for (const receipt of store.getState().pendingReceipts) {
        if (canRedeem()) await redeemReceipt(receipt);
      }
      if (canRedeem() && store.getState().pendingReceipts.length > 0) retryTimer.schedule();
      else retryTimer.reset();
    });
  }

  async function buyPack(packId: string): Promise<void> {
    connection.getState().assertOnline();
    const { purchaseAccountToken } = profile.getState().profile;
    const receipt = await session.services.billing.purchaseSnaps(packId, purchaseAccountToken);
    if (!receipt) return;
    await setPendingReceipts([...store.getState().pendingReceipts, receipt]);
    await redeemPendingReceipts();
    // Without this, a seller whose balance has not changed might pay again.
    if (store.getState().pendingReceipts.includes(receipt)) {
      notify({ tone: 'info', title: t('snap.buy.pending'), detail: t('snap.buy.pendingDetail') });
    }
  }

  session.onDispose(
    connection.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) void redeemPendingReceipts();
    }),
  );
  session.onDispose(() => {
    isDisposed = true;
    retryTimer.reset();
  });
  void redeemPendingReceipts();
  return store;
}
