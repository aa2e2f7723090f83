import { getErrorCode } from '../../services/AppError';
import { applyTransaction, setAttemptOutcome } from './applyTransaction';
import { createPoller, type Poller } from './createPoller';
import { hasLiveCardPayment } from './draft';
import type { PaymentContext, SubscribeToTransaction } from './PaymentState';

async function checkPayment(context: PaymentContext): Promise<void> {
  const { session, cart } = context;
  const { transactionId, cardPayment } = cart.getState();
  const attemptId = cardPayment?.attemptId;
  try {
    applyTransaction(context, await session.api.call('checkPayment', { transactionId }), attemptId);
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
    const isSameAttempt = cart.getState().cardPayment?.attemptId === attemptId;
    if (isSameAttempt && !context.getStatus().transaction) setAttemptOutcome(context, 'not_sent');
  }
}

/**
 * Listens to the transaction of the cart's card payment. While its outcome is unknown and no call
 * awaits it, nothing on the server is asking the terminal, so the returned poller does.
 */
export function followCardPayment(
  context: PaymentContext,
  subscribeToTransaction: SubscribeToTransaction,
  isCallInFlight: () => boolean,
): Poller {
  const { session, cart, getStatus, setStatus } = context;
  let unsubscribe: (() => void) | undefined;

  function isCheckNeeded(): boolean {
    const isUnresolved = getStatus().transaction?.hasUnresolvedAttempt ?? false;
    return !isCallInFlight() && (hasLiveCardPayment(cart.getState()) || isUnresolved);
  }
  const poller = createPoller(session, isCheckNeeded, () => checkPayment(context));

  function startListening(): void {
    unsubscribe = subscribeToTransaction(cart.getState().transactionId, {
      onChange(transaction) {
        if (transaction) applyTransaction(context, transaction);
        poller.pollLater();
      },
      onError: poller.pollLater,
    });
  }

  cart.subscribe((state, previous) => {
    if (state.cardPayment && !previous.cardPayment) startListening();
    if (state.cardPayment || !previous.cardPayment) return;
    unsubscribe?.();
    setStatus({ phase: getStatus().paidSale ? 'paid' : 'idle', transaction: undefined });
  });
  session.onDispose(() => unsubscribe?.());

  if (cart.getState().cardPayment) startListening();
  poller.pollNow();
  return poller;
}
