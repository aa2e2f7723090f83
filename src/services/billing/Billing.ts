import type { PurchaseReceipt } from '@snaptill/domain';

export interface Billing {
  isAvailable: boolean;
  /** Runs the store's purchase flow. Resolves to undefined if the seller cancels. */
  purchaseSnaps(packId: string): Promise<PurchaseReceipt | undefined>;
}
