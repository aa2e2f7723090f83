import type { PaymentAttempt, Transaction } from '@snaptill/domain';

import type { PaymentRequest } from '../PaymentTerminal';
import { hasExpired, isOverdue, type SaleContext } from '../SaleContext';
import { updateSale } from '../storage/updateSale';
import { queryRequest, stopPayment, type Observation } from '../terminals/terminalRequests';
import { applyPaymentObservation, isUnresolved } from './attemptTransitions';
import { reverseCharge } from './reverseCharge';

export function buildPaymentRequest(sale: Transaction, attempt: PaymentAttempt): PaymentRequest {
  return {
    type: 'payment',
    terminalId: attempt.terminalId,
    requestKey: `${sale.id}/${attempt.id}`,
    transactionId: sale.id,
    amountMinor: sale.totalMinor,
    currency: sale.currency,
  };
}

/** Stores `observation`, and reverses a charge that does not pay the sale. */
export async function settleAttempt(
  context: SaleContext,
  sale: Transaction,
  attempt: PaymentAttempt,
  observation: Observation,
): Promise<Transaction> {
  // An approval that is discovered later still belongs to the day on which the card was charged.
  const paidAt = Math.min(context.getTime(), attempt.startedAt + context.paymentTimeoutMs);
  const settledSale = await updateSale(context.db, sale, (current) =>
    applyPaymentObservation(current, attempt.id, observation, paidAt),
  );
  return reverseCharge(context, settledSale, attempt.id);
}

/** Queries an open attempt, after aborting it if nobody waits for it any longer. */
export function observeAttempt(
  context: SaleContext,
  sale: Transaction,
  attempt: PaymentAttempt,
  { isCancelling = false } = {},
): Promise<Observation> {
  const request = buildPaymentRequest(sale, attempt);
  return isCancelling ||
    sale.status !== 'awaiting_payment' ||
    hasExpired(context, attempt.startedAt)
    ? stopPayment(context, request, attempt.startedAt)
    : queryRequest(context, request, attempt.startedAt);
}

function requestManualCheck(context: SaleContext, sale: Transaction): Transaction {
  const isCheckNeeded = sale.attempts.some(
    (attempt) => isUnresolved(attempt) && isOverdue(context, attempt.startedAt),
  );
  return isCheckNeeded && sale.notice !== 'needs_manual_check'
    ? { ...sale, notice: 'needs_manual_check' }
    : sale;
}

/** Brings every unresolved attempt of `sale` up to date with the terminal. */
export async function resolveSale(
  context: SaleContext,
  sale: Transaction,
  options: { isCancelling?: boolean } = {},
): Promise<Transaction> {
  let current = sale;
  for (const attempt of sale.attempts.filter(isUnresolved)) {
    if (attempt.status === 'open') {
      const observation = await observeAttempt(context, current, attempt, options);
      current = await settleAttempt(context, current, attempt, observation);
    } else {
      current = await reverseCharge(context, current, attempt.id);
    }
  }
  return requestManualCheck(context, current) === current
    ? current
    : updateSale(context.db, current, (stored) => requestManualCheck(context, stored));
}
