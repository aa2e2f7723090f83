import {
  buildTransaction,
  type Order,
  type Product,
  type Tax,
  type Transaction,
} from '@snaptill/domain';

import type { TransactionListener } from '../../../src/services/checkout/subscribeToTransaction';
import { createCheckoutStores } from '../../../src/stores/checkout/createCheckoutStores';
import { MemoryStorage } from '../../sync/support/MemoryStorage';
import { createFakeSession, type FakeSessionOptions, type PendingCall } from './createFakeSession';

const RECORD = { ownerId: 'seller', createdAt: 0, updatedAt: 0 };
export const VAT: Tax = {
  ...RECORD,
  id: 'vat',
  name: 'VAT',
  ratePct: 20,
  isActive: true,
  isDefault: true,
};
export const COFFEE: Product = {
  ...RECORD,
  id: 'coffee',
  name: 'Coffee',
  priceMinor: 1200,
  stock: 9,
  taxIds: ['vat'],
};
export const BREAD: Product = {
  ...RECORD,
  id: 'bread',
  name: 'Bread',
  priceMinor: 500,
  stock: 9,
  taxIds: [],
};

const SALE_STATES = {
  waiting: { status: 'awaiting_payment', hasUnresolvedAttempt: true },
  paid: { status: 'paid' },
  paidLate: { status: 'paid', notice: 'paid_late' },
  refused: { status: 'declined', declineReason: 'card_refused' },
  timedOut: { status: 'declined', declineReason: 'no_response', hasUnresolvedAttempt: true },
  cancelled: { status: 'cancelled' },
} satisfies Record<string, Partial<Transaction>>;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

/** Lets every pending promise continue. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns the server's copy of a sale whose attempts were requested by `collectCalls`. */
export function buildSale(
  state: keyof typeof SALE_STATES,
  ...collectCalls: PendingCall[]
): Transaction {
  const order = collectCalls[0]!.request as Order;
  return {
    ...buildTransaction(order, { ownerId: 'seller', businessName: '' }, 0),
    ...SALE_STATES[state],
    attempts: collectCalls.map(({ request }) => ({
      id: String(request.attemptId),
      terminalId: 'terminal',
      status: 'open',
      startedAt: 0,
    })),
  };
}

/** Creates the checkout stores on a fake session that has `COFFEE`, `BREAD` and `VAT`. */
export async function openCheckout(options: FakeSessionOptions = {}) {
  const fake = createFakeSession({ products: [COFFEE, BREAD], taxes: [VAT], ...options });
  const listenersById = new Map<string, TransactionListener>();
  const stores = await createCheckoutStores(fake.session, (transactionId, listener) => {
    listenersById.set(transactionId, listener);
    return () => listenersById.delete(transactionId);
  });

  return {
    ...fake,
    getCart: stores.cart.getState,
    getPayment: stores.payment.getState,
    getCancellations: stores.cancellations.getState,
    getRecentProductIds: () => stores.recentProducts.getState().productIds,
    setOnline: (isOnline: boolean) => fake.session.connection.setState({ isOnline }),
    emitSnapshot: (sale: Transaction) => listenersById.get(sale.id)?.onChange(sale),

    /** Presses Collect payment or Retry, and returns the call that it makes. */
    async startCollect() {
      void stores.payment.getState().collect();
      await flushPromises();
      return fake.getCalls('collectPayment').at(-1)!;
    },

    /** Kills the app after the writes that have been requested, and starts it again. */
    async restart(nextOptions: FakeSessionOptions = {}) {
      await flushPromises();
      fake.dispose();
      const storage = new MemoryStorage(new Map(fake.storage.values));
      return openCheckout({ ...options, ...nextOptions, storage });
    },
  };
}

export async function resolveCall(call: PendingCall | undefined, response: unknown) {
  call!.resolve(response);
  await flushPromises();
}

export async function rejectCall(call: PendingCall | undefined, error: unknown) {
  call!.reject(error);
  await flushPromises();
}

/** Returns a checkout with one `COFFEE` at Waiting for card. */
export async function openWaitingCheckout() {
  const checkout = await openCheckout();
  checkout.getCart().addProduct(COFFEE.id);
  return { checkout, call: await checkout.startCollect() };
}

export async function openDeclinedCheckout(state: 'refused' | 'timedOut') {
  const { checkout, call } = await openWaitingCheckout();
  await resolveCall(call, buildSale(state, call));
  return { checkout, call };
}
