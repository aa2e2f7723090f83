import type { PurchaseDependencies } from './purchases/purchaseRecords';
import type { ReceiptDependencies } from './receipts/emailReceipt';
import type { SaleDependencies } from './sales';
import type { AdminServices } from './shared/initializeAdmin';
import type { SnapDependencies } from './snaps/recognizeProduct';

/**
 * Outside services are getters, because a secret is readable only during an invocation.
 * Each returns undefined when its service is not configured.
 */
export type FunctionDependencies = AdminServices &
  SaleDependencies &
  SnapDependencies &
  PurchaseDependencies &
  ReceiptDependencies;
