import type { Order, Transaction } from '@snaptill/domain';
import type { StoreApi } from 'zustand';

import type { TransactionListener } from '../../services/checkout/subscribeToTransaction';
import type { SyncSession } from '../sync/SyncSession';
import type { CartState } from './CartState';
import type { CancellationsState } from './createCancellationsStore';

export type PaymentPhase =
  | 'idle'
  /** The queued edits of the order's products are being sent, before the request. */
  | 'syncing'
  | 'waiting'
  /** The outcome of the last request is unknown. */
  | 'checking'
  | 'cancelling'
  | 'declined'
  | 'paid';

export interface PaidSale {
  order: Order;
  /** Absent for cash, which reaches the server through the outbox. */
  cardTransaction?: Transaction;
}

export interface PaymentStatus {
  phase: PaymentPhase;
  /** The latest known server copy of the cart's card sale. */
  transaction?: Transaction;
  /** Set in the `paid` phase, when the cart is already empty. */
  paidSale?: PaidSale;
  /** Why the last `collect` asked nothing of the terminal. */
  error?: unknown;
}

export interface PaymentState extends PaymentStatus {
  /** Charges the card, or retries after a decline. Does nothing during a payment. Never rejects. */
  collect(): Promise<void>;
  /** Ends in `idle` with the cart kept, or in `paid` if the card was charged first. Never rejects. */
  cancel(): Promise<void>;
  /** Records a cash sale, offline too. Rejects with `storage_failed`, and then records nothing. */
  payCash(tenderedMinor: number): Promise<void>;
  /** Cancels a declined order whose prices, taxes or currency have changed since. */
  cancelOutdatedOrder(): void;
  /** Forgets `paidSale` and `error`. */
  dismissResult(): void;
}

/** What the parts of the payment store share. */
export interface PaymentContext {
  session: SyncSession;
  cart: StoreApi<CartState>;
  cancellations: StoreApi<CancellationsState>;
  getStatus(): PaymentStatus;
  setStatus(changes: Partial<PaymentStatus>): void;
  /** Enters the `paid` phase and empties the cart. */
  completeSale(sale: PaidSale): void;
}

export type SubscribeToTransaction = (
  transactionId: string,
  listener: TransactionListener,
) => () => void;

/** In these phases the card may be charged at any moment, so the seller stays on the payment. */
export function isLivePhase(phase: PaymentPhase): boolean {
  return phase !== 'idle' && phase !== 'declined' && phase !== 'paid';
}
