import { orderSchema, type Order, type Transaction } from '@snaptill/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { getErrorMessage } from '../../i18n';
import { getErrorCode, type ErrorCode } from '../../services/AppError';
import type { SyncSession } from '../sync/SyncSession';
import { createPoller } from './createPoller';

const CANCELLATIONS_KEY = 'checkout/cancellations';

/** Sending the same request again cannot change these errors. */
const PERMANENT_ERROR_CODES: readonly ErrorCode[] = ['invalid_request', 'not_found'];

const queueSchema = z.object({
  /** Orders whose cancellation the server has not confirmed. */
  pendingOrders: z.array(orderSchema),
  /** Orders that the card had paid before the cancellation arrived. The seller is yet to be told. */
  paidOrders: z.array(orderSchema),
});
type Queue = z.infer<typeof queueSchema>;

export interface CancellationsState extends Queue {
  /** The ids of `pendingOrders` and `paidOrders`. */
  transactionIds: readonly string[];
  /** Stores `order` and cancels it as soon as the server is reachable. */
  queueCancellation(order: Order): void;
  /** Sends `pendingOrders` now, and resolves once every request has settled. Never rejects. */
  sendPendingOrders(): Promise<void>;
  dismissPaidOrder(transactionId: string): void;
}

function omitOrder(orders: readonly Order[], transactionId: string): Order[] {
  return orders.filter((order) => order.transactionId !== transactionId);
}

function getTransactionIds({ pendingOrders, paidOrders }: Queue): string[] {
  return [...pendingOrders, ...paidOrders].map((order) => order.transactionId);
}

export async function createCancellationsStore(
  session: SyncSession,
): Promise<StoreApi<CancellationsState>> {
  const { api, sellerStorage } = session;
  const storedQueue = await sellerStorage.read(CANCELLATIONS_KEY, queueSchema);
  const initialQueue = storedQueue ?? { pendingOrders: [], paidOrders: [] };
  const requestsById = new Map<string, Promise<void>>();

  const store = createStore<CancellationsState>((_set, get) => ({
    ...initialQueue,
    transactionIds: getTransactionIds(initialQueue),
    queueCancellation(order) {
      updateQueue({ pendingOrders: [...get().pendingOrders, order] });
      poller.pollNow();
    },
    sendPendingOrders,
    dismissPaidOrder(transactionId) {
      updateQueue({ paidOrders: omitOrder(get().paidOrders, transactionId) });
    },
  }));

  function updateQueue(changes: Partial<Queue>): void {
    const { pendingOrders, paidOrders } = { ...store.getState(), ...changes };
    const queue = { pendingOrders, paidOrders };
    store.setState({ ...queue, transactionIds: getTransactionIds(queue) });
    sellerStorage
      .write(CANCELLATIONS_KEY, queue)
      .catch((error) => session.notify({ tone: 'error', title: getErrorMessage(error) }));
  }

  /** Resolves to undefined if the server refuses. Its own notices then report a late approval. */
  async function requestCancellation(order: Order): Promise<Transaction | undefined> {
    try {
      return await api.call('cancelPayment', order);
    } catch (error) {
      if (PERMANENT_ERROR_CODES.includes(getErrorCode(error))) return undefined;
      throw error;
    }
  }

  async function sendCancellation(order: Order): Promise<void> {
    const { transactionId } = order;
    const sale = await requestCancellation(order);
    const { pendingOrders, paidOrders } = store.getState();
    updateQueue({
      pendingOrders: omitOrder(pendingOrders, transactionId),
      paidOrders: sale?.status === 'paid' ? [...paidOrders, order] : paidOrders,
    });
    // The entry in `paidOrders` replaces this notice. A failed call only shows the notice as well.
    if (sale?.notice === 'paid_late') {
      api.call('acknowledgePaymentNotice', { transactionId }).catch(() => undefined);
    }
  }

  async function sendPendingOrders(): Promise<void> {
    for (const order of store.getState().pendingOrders) {
      const { transactionId } = order;
      if (requestsById.has(transactionId)) continue;
      const request = sendCancellation(order).finally(() => requestsById.delete(transactionId));
      requestsById.set(transactionId, request);
    }
    await Promise.allSettled([...requestsById.values()]);
  }

  const poller = createPoller(
    session,
    () => store.getState().pendingOrders.length > 0,
    sendPendingOrders,
  );
  poller.pollNow();
  return store;
}
