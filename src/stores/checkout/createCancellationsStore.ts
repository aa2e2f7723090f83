import type { Order } from '@snaptill/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { getErrorMessage } from '../../i18n';
import type { SyncSession } from '../sync/SyncSession';
import { createPoller } from './createPoller';
import { orderSchema } from './draft';

const CANCELLATIONS_KEY = 'checkout/cancellations';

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

  const store = createStore<CancellationsState>((_set, get) => ({
    ...initialQueue,
    transactionIds: getTransactionIds(initialQueue),
    queueCancellation(order) {
      updateQueue({ pendingOrders: [...get().pendingOrders, order] });
      poller.pollNow();
    },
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

  async function sendCancellation(order: Order): Promise<void> {
    const { transactionId } = order;
    const { status, notice } = await api.call('cancelPayment', order);
    const isPaid = status === 'paid';
    // The entry in `paidOrders` replaces the server's notice of the same approval.
    if (isPaid && notice === 'paid_late') {
      await api.call('acknowledgePaymentNotice', { transactionId });
    }
    const { pendingOrders, paidOrders } = store.getState();
    updateQueue({
      pendingOrders: omitOrder(pendingOrders, transactionId),
      paidOrders: isPaid ? [...paidOrders, order] : paidOrders,
    });
  }

  const poller = createPoller(
    session,
    () => store.getState().pendingOrders.length > 0,
    async () => {
      await Promise.allSettled(store.getState().pendingOrders.map(sendCancellation));
    },
  );
  poller.pollNow();
  return store;
}
