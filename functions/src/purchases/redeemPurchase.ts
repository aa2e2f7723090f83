import { SNAP_PACKS, type Profile, type PurchaseReceipt } from '@snaptill/domain';
import * as logger from 'firebase-functions/logger';

import { ApiError } from '../shared/ApiError';
import { getProfileRef, requireProfile } from '../shared/profiles';
import { addLedgerEntry } from '../snaps/snapLedger';
import {
  consumePurchase,
  getPurchaseRef,
  type PurchaseDependencies,
  type PurchaseRecord,
} from './purchaseRecords';

function requireOwnPurchase(accountToken: string, profile: Profile): void {
  if (accountToken.toLowerCase() !== profile.purchaseAccountToken) {
    throw new ApiError('purchase_already_used', 'token belongs to another account');
  }
}

/** Asks the store about `receipt`, and returns the record to store for it. */
async function verifyReceipt(
  { getPurchaseVerifier }: PurchaseDependencies,
  profile: Profile,
  receipt: PurchaseReceipt,
): Promise<PurchaseRecord> {
  const pack = SNAP_PACKS.find(({ id }) => id === receipt.packId);
  if (!pack) throw new ApiError('purchase_invalid', `packId ${receipt.packId} is not a snap pack`);

  const verifier = getPurchaseVerifier(receipt.store);
  if (!verifier) {
    throw new ApiError('purchases_unconfigured', `store ${receipt.store} is not configured`);
  }
  const purchase = await verifier.verifyPurchase(receipt).catch((error: unknown) => {
    logger.warn(`Verification with store ${receipt.store} failed`, error);
    throw new ApiError('purchase_unverified', `store ${receipt.store} has not confirmed the token`);
  });
  if (!purchase) throw new ApiError('purchase_invalid', `store ${receipt.store} denied the token`);
  if (purchase.accountToken) requireOwnPurchase(purchase.accountToken, profile);

  return {
    accountToken: profile.purchaseAccountToken,
    snapCount: pack.snapCount * purchase.quantity,
    createdAt: Date.now(),
    ...(verifier.consumePurchase && { unconsumedReceipt: receipt }),
  };
}

/** Verifies and credits `receipt` unless it has a record. Returns the stored record. */
async function creditOnce(
  dependencies: PurchaseDependencies,
  profile: Profile,
  receipt: PurchaseReceipt,
): Promise<PurchaseRecord> {
  const { db } = dependencies;
  const purchaseRef = getPurchaseRef(db, receipt);
  const earlierPurchase = await purchaseRef.get();
  if (earlierPurchase.exists) return earlierPurchase.data() as PurchaseRecord;

  const record = await verifyReceipt(dependencies, profile, receipt);
  return db.runTransaction(async (transaction) => {
    const concurrentPurchase = await transaction.get(purchaseRef);
    if (concurrentPurchase.exists) return concurrentPurchase.data() as PurchaseRecord;

    transaction.create(purchaseRef, record);
    addLedgerEntry(db, transaction, {
      ownerId: profile.id,
      delta: record.snapCount,
      reason: 'purchase',
    });
    return record;
  });
}

/** Credits a store purchase once, to one account. A repeated call returns the same count. */
export async function redeemPurchase(
  dependencies: PurchaseDependencies,
  uid: string,
  receipt: PurchaseReceipt,
): Promise<{ snapCount: number }> {
  const profile = requireProfile(await getProfileRef(dependencies.db, uid).get());
  const record = await creditOnce(dependencies, profile, receipt);
  requireOwnPurchase(record.accountToken, profile);

  if (record.unconsumedReceipt) {
    await consumePurchase(dependencies, record.unconsumedReceipt).catch((error: unknown) =>
      logger.warn('Consuming a purchase failed; reconciliation will retry it', error),
    );
  }
  return { snapCount: record.snapCount };
}
