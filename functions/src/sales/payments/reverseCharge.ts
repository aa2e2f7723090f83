import type { PaymentAttempt, Transaction } from '@snaptill/domain';

import type { ReversalRequest } from '../PaymentTerminal';
import type { SaleContext } from '../SaleContext';
import { updateSale } from '../storage/updateSale';
import { queryRequest, sendRequest } from '../terminals/terminalRequests';
import { applyReversalObservation, changeAttempt, getAttempt } from './attemptTransitions';

/** Keeps a reversal within the 90 s of the callables that may start one. */
const MAX_REVERSAL_WAIT_MS = 20_000;

function buildReversalRequest(sale: Transaction, attempt: PaymentAttempt): ReversalRequest {
  if (!attempt.reference) throw new Error(`attempt ${attempt.id} has no reference to reverse`);
  return {
    type: 'reversal',
    terminalId: attempt.terminalId,
    requestKey: `${sale.id}/${attempt.id}/reversal/${attempt.reversalCount}`,
    transactionId: sale.id,
    currency: sale.currency,
    reference: attempt.reference,
  };
}

function canStartReversal({ status, reversalStartedAt }: PaymentAttempt): boolean {
  return status === 'reversing' && reversalStartedAt === undefined;
}

/** Brings the attempt's latest reversal request up to date, if its outcome is unknown. */
export async function queryReversal(
  context: SaleContext,
  sale: Transaction,
  attempt: PaymentAttempt,
): Promise<Transaction> {
  if (attempt.reversalStartedAt === undefined) return sale;
  const request = buildReversalRequest(sale, attempt);
  const observation = await queryRequest(context, request, attempt.reversalStartedAt);
  return updateSale(context.db, sale, (current) =>
    applyReversalObservation(current, attempt, observation),
  );
}

async function sendReversal(
  context: SaleContext,
  sale: Transaction,
  attemptId: string,
): Promise<Transaction> {
  let startedAt: number | undefined;
  const storedSale = await updateSale(context.db, sale, (current) => {
    const attempt = getAttempt(current, attemptId);
    startedAt = canStartReversal(attempt) ? context.getTime() : undefined;
    if (startedAt === undefined) return current;
    const reversalCount = (attempt.reversalCount ?? 0) + 1;
    return changeAttempt(current, attemptId, { reversalCount, reversalStartedAt: startedAt });
  });
  if (startedAt === undefined) return storedSale;

  const attempt = getAttempt(storedSale, attemptId);
  const request = buildReversalRequest(storedSale, attempt);
  const observation = await sendRequest(context, request, startedAt, {
    maxWaitMs: MAX_REVERSAL_WAIT_MS,
  });
  return updateSale(context.db, storedSale, (current) =>
    applyReversalObservation(current, attempt, observation),
  );
}

/**
 * Returns the charge of an attempt that is `reversing`; does nothing for any other. It sends a new
 * reversal only if the previous one is known to have failed.
 */
export async function reverseCharge(
  context: SaleContext,
  sale: Transaction,
  attemptId: string,
): Promise<Transaction> {
  const queriedSale = await queryReversal(context, sale, getAttempt(sale, attemptId));
  return canStartReversal(getAttempt(queriedSale, attemptId)) && context.getTerminal()
    ? sendReversal(context, queriedSale, attemptId)
    : queriedSale;
}
