import type { EndpointRequest, PaymentAttempt, Transaction } from '@snaptill/domain';

import { ApiError } from '../../shared/ApiError';
import { hasExpired, type SaleContext } from '../SaleContext';
import { loadSale } from '../storage/loadSale';
import { updateSale } from '../storage/updateSale';
import { applyManualResult } from '../terminals/terminalRequests';
import { abandonReversal, completeReversal, getAttempt, isUnresolved } from './attemptTransitions';
import { observeAttempt, settleAttempt } from './resolveSale';
import { queryReversal } from './reverseCharge';

/** Here `wasCharged` means that the charge still stands. Either answer ends the reversal. */
async function recordReversalResult(
  context: SaleContext,
  sale: Transaction,
  attempt: PaymentAttempt,
  wasCharged: boolean,
): Promise<Transaction> {
  return updateSale(context.db, await queryReversal(context, sale, attempt), (current) => {
    const { id, status, reversalStartedAt } = getAttempt(current, attempt.id);
    if (status !== 'reversing') return current;
    if (reversalStartedAt !== undefined && !hasExpired(context, reversalStartedAt)) {
      throw new ApiError('payment_in_progress', `the reversal of attempt ${id} may be running`);
    }
    return wasCharged ? abandonReversal(current, id) : completeReversal(current, id);
  });
}

export async function recordPaymentResult(
  context: SaleContext,
  uid: string,
  { transactionId, wasCharged }: EndpointRequest<'recordPaymentResult'>,
): Promise<Transaction> {
  const sale = await loadSale(context, uid, transactionId);
  const attempt = sale.attempts.find(isUnresolved);
  if (!attempt) return sale;
  if (attempt.status === 'reversing')
    return recordReversalResult(context, sale, attempt, wasCharged);

  const observation = await observeAttempt(context, sale, attempt);
  const result = applyManualResult(context, observation, attempt.startedAt, wasCharged);
  return settleAttempt(context, sale, attempt, result);
}
