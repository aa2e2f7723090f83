import type { PurchaseReceipt } from '@snaptill/domain';

/** A paid, unrevoked purchase of the receipt's pack in this app. */
export interface VerifiedPurchase {
  quantity: number;
  /** The `purchaseAccountToken` that the buyer's app gave the store, if it gave one. */
  accountToken?: string;
}

export interface PurchaseVerifier {
  /** Resolves to undefined if the store denies the purchase. Rejects if a retry may succeed. */
  verifyPurchase(receipt: PurchaseReceipt): Promise<VerifiedPurchase | undefined>;
  /** Tells a store that requires it that the purchase was delivered. Idempotent. */
  consumePurchase?(receipt: PurchaseReceipt): Promise<void>;
}
