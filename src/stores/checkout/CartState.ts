import type { OrderTotals } from '@snaptill/domain';

import type { CartLine } from './cartLines';
import type { Draft } from './draft';

export interface CustomAmount {
  priceMinor: number;
  note: string;
}

export interface Removal {
  /** Undefined when the whole cart was cleared. */
  lineName?: string;
  previousLines: readonly CartLine[];
}

/** What the seller does to the cart. A method that returns false has shown the reason in a toast. */
export interface CartEdits {
  addProduct(productId: string): boolean;
  addCustomAmount(customAmount: CustomAmount): boolean;
  /** A `qty` of 0 removes the line. */
  setQty(lineId: string, qty: number): boolean;
  clear(): void;
  undoRemoval(): void;
}

export interface CartState extends Draft, CartEdits {
  totals: OrderTotals;
  /** The sum of the quantities. */
  itemCount: number;
  /** The last edit, if it removed lines and can be undone. */
  removal?: Removal;
  dismissRemoval(): void;
  /** Applies `changes` at once and resolves when they are stored. Rejects with `storage_failed`. */
  saveDraft(changes: Partial<Draft>): Promise<void>;
  /** Like `saveDraft`, but a storage failure is shown in a toast. */
  updateDraft(changes: Partial<Draft>): void;
  /** Continues with `lines` under a new `transactionId`, without a payment. */
  startTransaction(lines: readonly CartLine[]): void;
  /** Queues the cancellation of the card payment, if there is one, and starts a new transaction. */
  abandonCardPayment(): void;
}
