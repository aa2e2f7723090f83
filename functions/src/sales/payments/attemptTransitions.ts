import {
  toPaidTransaction,
  type ChargeReference,
  type DeclineReason,
  type PaymentAttempt,
  type Transaction,
} from '@snaptill/domain';

import { hasFailed, type Observation } from '../terminals/terminalRequests';

// Pure changes to a sale and its attempts. Each returns `sale` itself if nothing changes.

export function isUnresolved({ status }: PaymentAttempt): boolean {
  return status === 'open' || status === 'reversing';
}

export function getAttempt(sale: Transaction, attemptId: string): PaymentAttempt {
  const attempt = sale.attempts.find(({ id }) => id === attemptId);
  if (!attempt) throw new RangeError(`sale ${sale.id} has no attempt with id ${attemptId}`);
  return attempt;
}

export function changeAttempt(
  sale: Transaction,
  attemptId: string,
  changes: Partial<PaymentAttempt>,
): Transaction {
  const attempts = sale.attempts.map((attempt) =>
    attempt.id === attemptId ? { ...attempt, ...changes } : attempt,
  );
  const hasUnresolvedAttempt = attempts.some(isUnresolved);
  const isNoticeObsolete = sale.notice === 'needs_manual_check' && !hasUnresolvedAttempt;
  return {
    ...sale,
    attempts,
    hasUnresolvedAttempt,
    notice: isNoticeObsolete ? undefined : sale.notice,
  };
}

export function canStartAttempt({ status, hasUnresolvedAttempt }: Transaction): boolean {
  return (status === 'draft' || status === 'declined') && !hasUnresolvedAttempt;
}

export function startAttempt(sale: Transaction, attempt: PaymentAttempt): Transaction {
  return {
    ...sale,
    status: 'awaiting_payment',
    terminalId: attempt.terminalId,
    attempts: [...sale.attempts, attempt],
    hasUnresolvedAttempt: true,
    declineReason: undefined,
  };
}

function declineSale(sale: Transaction, declineReason: DeclineReason): Transaction {
  return sale.status === 'cancelled' ? sale : { ...sale, status: 'declined', declineReason };
}

function paySale(
  sale: Transaction,
  attemptId: string,
  reference: ChargeReference | undefined,
  paidAt: number,
): Transaction {
  const approvedSale = changeAttempt(sale, attemptId, { status: 'approved', reference });
  return {
    ...toPaidTransaction(approvedSale, paidAt),
    paymentRef: reference?.id,
    declineReason: undefined,
    notice: sale.status === 'declined' ? 'paid_late' : approvedSale.notice,
  };
}

/** Leaves the charge for the seller to return on the terminal itself. */
export function abandonReversal(sale: Transaction, attemptId: string): Transaction {
  const changes = { status: 'not_reversed', reversalStartedAt: undefined } as const;
  return { ...changeAttempt(sale, attemptId, changes), notice: 'reversal_failed' };
}

function requireReversal(
  sale: Transaction,
  attemptId: string,
  reference: ChargeReference | undefined,
): Transaction {
  if (!reference) return abandonReversal(sale, attemptId);
  return changeAttempt(sale, attemptId, { status: 'reversing', reference });
}

function getDeclineReason({ outcome, isExpired }: Observation): DeclineReason {
  if (outcome.type === 'declined') return outcome.reason;
  return isExpired ? 'no_response' : 'cancelled_on_terminal';
}

/** Applies what is known about a payment request. An approval counts as paid at `paidAt`. */
export function applyPaymentObservation(
  sale: Transaction,
  attemptId: string,
  observation: Observation,
  paidAt: number,
): Transaction {
  const { status } = getAttempt(sale, attemptId);
  const { outcome, isExpired } = observation;
  const isCharged = outcome.type === 'approved' || outcome.type === 'partial';

  // Another attempt may have followed one that was closed as declined, so its charge is returned.
  if (status === 'declined' && isCharged)
    return requireReversal(sale, attemptId, outcome.reference);
  if (status !== 'open') return sale;

  if (outcome.type === 'approved' && sale.status !== 'cancelled') {
    return paySale(sale, attemptId, outcome.reference, paidAt);
  }
  if (isCharged) {
    return declineSale(requireReversal(sale, attemptId, outcome.reference), 'partial_approval');
  }
  if (hasFailed(observation)) {
    const closedSale = changeAttempt(sale, attemptId, { status: 'declined' });
    return declineSale(closedSale, getDeclineReason(observation));
  }
  return isExpired && sale.status === 'awaiting_payment' ? declineSale(sale, 'no_response') : sale;
}

export function completeReversal(sale: Transaction, attemptId: string): Transaction {
  const changes = { status: 'reversed', reversalStartedAt: undefined } as const;
  const reversedSale = changeAttempt(sale, attemptId, changes);
  if (sale.status === 'cancelled') return { ...reversedSale, notice: 'reversed_after_cancel' };
  return sale.notice === 'reversal_failed' ? { ...reversedSale, notice: undefined } : reversedSale;
}

/** Applies what is known about the latest reversal request of `observed`. */
export function applyReversalObservation(
  sale: Transaction,
  observed: PaymentAttempt,
  observation: Observation,
): Transaction {
  const attempt = getAttempt(sale, observed.id);
  if (attempt.status !== 'reversing') return sale;
  if (observation.outcome.type === 'approved') return completeReversal(sale, attempt.id);

  const isLatestRequest =
    attempt.reversalCount === observed.reversalCount && attempt.reversalStartedAt !== undefined;
  if (!isLatestRequest || !hasFailed(observation)) return sale;
  return {
    ...changeAttempt(sale, attempt.id, { reversalStartedAt: undefined }),
    // Every later check tries again; the seller is told of the first failure only.
    notice: attempt.reversalCount === 1 ? 'reversal_failed' : sale.notice,
  };
}
