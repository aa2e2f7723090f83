import {
  cashSaleSchema,
  declineReasonSchema,
  idSchema,
  orderSchema,
  type Order,
} from '@snaptill/domain';
import { z } from 'zod';

import { getUtcOffsetMinutes } from '../../services/device/getUtcOffsetMinutes';
import { cartLineSchema, isSameLine, toTransactionLine } from './cartLines';

export const DRAFT_KEY = 'checkout/draft';

/** `not_sent`: the server has no record of the request. */
const failureReasonSchema = z.enum([...declineReasonSchema.options, 'not_sent']);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const cardPaymentSchema = z.object({
  order: orderSchema,
  /** The latest attempt that this device requested. */
  attemptId: idSchema,
  /** Absent while the payment is live: the terminal may be asking for the card. */
  failureReason: failureReasonSchema.optional(),
});
export type CardPayment = z.infer<typeof cardPaymentSchema>;

/** The sale in progress. It is one stored value, so a kill cannot separate a cart from its payment. */
export const draftSchema = z.object({
  transactionId: idSchema,
  lines: z.array(cartLineSchema).readonly(),
  /** Stored before the terminal is asked, and kept until the sale is paid or cancelled. */
  cardPayment: cardPaymentSchema.optional(),
  /** Stored before the sale goes to the outbox, and kept until the cart is emptied. */
  cashSale: cashSaleSchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export function hasLiveCardPayment({ cardPayment }: Draft): boolean {
  return cardPayment !== undefined && cardPayment.failureReason === undefined;
}

/** The lines of a locked draft are being paid for, so nothing may change them. */
export function isLocked(draft: Draft): boolean {
  return hasLiveCardPayment(draft) || draft.cashSale !== undefined;
}

export function buildOrder(draft: Draft, currency: string, time: number): Order {
  return {
    transactionId: draft.transactionId,
    lines: draft.lines.map(toTransactionLine),
    currency,
    utcOffsetMinutes: getUtcOffsetMinutes(time),
  };
}

export function matchesOrder({ lines }: Draft, currency: string, order: Order): boolean {
  return (
    currency === order.currency &&
    lines.length === order.lines.length &&
    lines.every((line, index) => isSameLine(line, order.lines[index]))
  );
}
