import type { StoreApi } from 'zustand';

import { subscribeToTransaction } from '../../services/checkout/subscribeToTransaction';
import type { SyncSession } from '../sync/SyncSession';
import type { CartState } from './CartState';
import { createCancellationsStore, type CancellationsState } from './createCancellationsStore';
import { createCartStore } from './createCartStore';
import { createPaymentStore } from './createPaymentStore';
import { createRecentProductsStore, type RecentProductsState } from './createRecentProductsStore';
import type { PaymentState, SubscribeToTransaction } from './PaymentState';

export interface CheckoutStores {
  cart: StoreApi<CartState>;
  payment: StoreApi<PaymentState>;
  cancellations: StoreApi<CancellationsState>;
  recentProducts: StoreApi<RecentProductsState>;
}

export async function createCheckoutStores(
  session: SyncSession,
  subscribe: SubscribeToTransaction = (transactionId, listener) =>
    subscribeToTransaction(
      session.services.firebase.firestore,
      session.uid,
      transactionId,
      listener,
    ),
): Promise<CheckoutStores> {
  const [cancellations, recentProducts] = await Promise.all([
    createCancellationsStore(session),
    createRecentProductsStore(session),
  ]);
  const cart = await createCartStore(session, cancellations.getState().queueCancellation);

  // The app stopped between queueing a cancellation and storing the cart's new transaction.
  const { transactionId, lines, startTransaction } = cart.getState();
  if (cancellations.getState().transactionIds.includes(transactionId)) startTransaction(lines);

  const payment = await createPaymentStore(session, {
    cart,
    cancellations,
    subscribeToTransaction: subscribe,
    onSold: recentProducts.getState().recordSale,
  });
  return { cart, payment, cancellations, recentProducts };
}
