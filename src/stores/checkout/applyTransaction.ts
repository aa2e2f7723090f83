import type { Transaction } from '@snaptill/domain';

import type { FailureReason } from './draft';
import type { PaymentContext } from './PaymentState';

/** Orders the copies of one unfinished sale: responses and snapshots can overtake each other. */
function getProgress({ attempts, status, hasUnresolvedAttempt }: Transaction): number {
  const declinedStep = hasUnresolvedAttempt ? 1 : 2;
  return attempts.length * 3 + (status === 'declined' ? declinedStep : 0);
}

/** Records that the card payment is live (`failureReason` undefined) or has failed. */
export function setAttemptOutcome(
  { cart, getStatus, setStatus }: PaymentContext,
  failureReason: FailureReason | undefined,
): void {
  const { cardPayment, updateDraft } = cart.getState();
  if (!cardPayment || getStatus().phase === 'cancelling') return;
  if (cardPayment.failureReason !== failureReason) {
    updateDraft({ cardPayment: { ...cardPayment, failureReason } });
  }
  setStatus({ phase: failureReason ? 'declined' : 'waiting' });
}

/**
 * Applies the server's copy of a sale to the cart and the payment; another sale changes nothing.
 * `requestAttemptId` is the attempt that was current when the call that returned it was sent.
 */
export function applyTransaction(
  context: PaymentContext,
  received: Transaction,
  requestAttemptId?: string,
): void {
  const { cardPayment, lines, startTransaction } = context.cart.getState();
  if (cardPayment?.order.transactionId !== received.id) return;
  if (received.status === 'paid') {
    return context.completeSale({ order: cardPayment.order, cardTransaction: received });
  }
  if (received.status === 'cancelled') return startTransaction(lines);

  const known = context.getStatus().transaction;
  const transaction = known && getProgress(known) > getProgress(received) ? known : received;
  context.setStatus({ transaction });
  if (transaction.status === 'awaiting_payment') return setAttemptOutcome(context, undefined);

  // The previous attempt's decline says nothing of a retry that is still on its way to the server.
  const { attemptId } = cardPayment;
  if (requestAttemptId === attemptId || transaction.attempts.some(({ id }) => id === attemptId)) {
    setAttemptOutcome(context, transaction.declineReason ?? 'not_sent');
  }
}
