import type { PurchaseReceipt } from '@snaptill/domain';

/** The app store's purchase flow. */
export interface Billing {
  isAvailable: boolean;
  /** Returns the store's formatted price by pack id. A pack without one is not on sale. */
  getPackPrices(): Promise<Partial<Record<string, string>>>;
  /**
   * Runs the purchase flow. Resolves to undefined if the seller cancels. A binding passes
   * `accountToken` to the store, so that only this account can redeem the receipt.
   */
  purchaseSnaps(packId: string, accountToken: string): Promise<PurchaseReceipt | undefined>;
}
