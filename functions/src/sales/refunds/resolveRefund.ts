import type { EndpointRequest, Refund } from '@snaptill/domain';

import type { SaleContext } from '../SaleContext';
import { loadSale } from '../storage/loadSale';
import { getRefundRef, requireOwned } from '../storage/ownedDocuments';
import { applyManualResult, queryRequest, type Observation } from '../terminals/terminalRequests';
import { buildRefundRequest, settleRefund } from './settleRefund';

async function observeRefund(context: SaleContext, refund: Refund): Promise<Observation> {
  const sale = await loadSale(context, refund.ownerId, refund.transactionId);
  const request = buildRefundRequest(sale, refund);
  return request
    ? queryRequest(context, request, refund.createdAt)
    : { outcome: { type: 'unknown' }, isExpired: true };
}

/** Brings a pending refund up to date with the terminal. */
export async function resolveRefund(context: SaleContext, refund: Refund): Promise<Refund> {
  if (refund.status !== 'pending') return refund;
  return settleRefund(context.db, refund, await observeRefund(context, refund));
}

export async function checkRefund(
  context: SaleContext,
  uid: string,
  { refundId }: EndpointRequest<'checkRefund'>,
): Promise<Refund> {
  return resolveRefund(context, requireOwned(await getRefundRef(context.db, refundId).get(), uid));
}

export async function recordRefundResult(
  context: SaleContext,
  uid: string,
  { refundId, wasRefunded }: EndpointRequest<'recordRefundResult'>,
): Promise<Refund> {
  const refund = requireOwned(await getRefundRef(context.db, refundId).get(), uid);
  if (refund.status !== 'pending') return refund;

  const observation = await observeRefund(context, refund);
  const result = applyManualResult(context, observation, refund.createdAt, wasRefunded);
  return settleRefund(context.db, refund, result);
}
