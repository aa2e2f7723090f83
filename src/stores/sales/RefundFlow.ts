import type { EndpointRequest, Refund, Transaction } from '@snaptill/domain';

import { getErrorCode } from '../../services/AppError';

/** A refund that the seller has confirmed, and what is known about it. */
export interface RefundFlow {
  /** As it was when the seller confirmed. */
  sale: Transaction;
  request: EndpointRequest<'refundSale'>;
  totalMinor: number;
  isSending: boolean;
  /** The server's document, once there is one. */
  refund?: Refund;
  /** Why the latest call failed. */
  error?: unknown;
}

/** `interrupted`: the call got no response, so the server may or may not have received it. */
export type RefundPhase = 'sending' | 'interrupted' | 'pending' | 'completed' | 'failed';

export function getRefundPhase({ isSending, refund, error }: RefundFlow): RefundPhase {
  if (refund && refund.status !== 'pending') return refund.status;
  if (isSending) return 'sending';
  if (refund) return 'pending';
  return ['offline', 'unknown'].includes(getErrorCode(error)) ? 'interrupted' : 'failed';
}

export function isRefundSettled(flow: RefundFlow): boolean {
  return ['completed', 'failed'].includes(getRefundPhase(flow));
}
