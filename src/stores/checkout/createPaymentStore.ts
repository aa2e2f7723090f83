import type { TransactionLine } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand';

import type { SyncSession } from '../sync/SyncSession';
import type { CartState } from './CartState';
import { payCash, resumeCashSale } from './cashPayment';
import type { CancellationsState } from './createCancellationsStore';
import { createCardActions } from './createCardActions';
import { matchesOrder, type Draft } from './draft';
import type {
  PaymentContext,
  PaymentPhase,
  PaymentState,
  SubscribeToTransaction,
} from './PaymentState';

interface PaymentDependencies {
  cart: StoreApi<CartState>;
  cancellations: StoreApi<CancellationsState>;
  subscribeToTransaction: SubscribeToTransaction;
  onSold(lines: readonly TransactionLine[]): void;
}

function getInitialPhase({ cardPayment }: Draft): PaymentPhase {
  if (!cardPayment) return 'idle';
  return cardPayment.failureReason ? 'declined' : 'checking';
}

export async function createPaymentStore(
  session: SyncSession,
  { cart, cancellations, subscribeToTransaction, onSold }: PaymentDependencies,
): Promise<StoreApi<PaymentState>> {
  const store = createStore<PaymentState>((set, get) => ({
    phase: getInitialPhase(cart.getState()),
    collect: () => cardActions.collect(),
    cancel: () => cardActions.cancel(),
    payCash: (tenderedMinor) => payCash(context, tenderedMinor),
    cancelOutdatedOrder() {
      const draft = cart.getState();
      const { currency } = session.profile.getState().profile;
      const declinedOrder = get().phase === 'declined' ? draft.cardPayment?.order : undefined;
      if (declinedOrder && !matchesOrder(draft, currency, declinedOrder))
        draft.abandonCardPayment();
    },
    dismissResult() {
      if (get().phase === 'paid') set({ phase: 'idle', paidSale: undefined });
      set({ error: undefined });
    },
  }));

  const context: PaymentContext = {
    session,
    cart,
    cancellations,
    getStatus: store.getState,
    setStatus: store.setState,
    completeSale(paidSale) {
      store.setState({ phase: 'paid', paidSale, error: undefined });
      cart.getState().startTransaction([]);
      onSold(paidSale.order.lines);
    },
  };
  const cardActions = createCardActions(context, subscribeToTransaction);

  // The first line of the next sale ends the `paid` phase.
  cart.subscribe(({ lines }, previous) => {
    const isNextSale = previous.lines.length === 0 && lines.length > 0;
    if (isNextSale && store.getState().paidSale) store.getState().dismissResult();
  });

  await resumeCashSale(context);
  return store;
}
