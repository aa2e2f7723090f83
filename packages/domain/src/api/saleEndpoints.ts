import { z } from 'zod';

import { MAX_LINE_COUNT } from '../limits';
import {
  amountSchema,
  currencySchema,
  idSchema,
  timestampSchema,
  utcOffsetSchema,
} from '../schemas/primitives';
import { refundSchema, refundSelectionSchema } from '../schemas/refund';
import { discoveredTerminalSchema, terminalSchema } from '../schemas/terminal';
import { transactionLinesSchema, transactionSchema } from '../schemas/transaction';
import { emptySchema, type Endpoint } from './endpoint';

const terminalRequestSchema = z.object({ terminalId: idSchema });
const transactionRequestSchema = z.object({ transactionId: idSchema });
const refundRequestSchema = z.object({ refundId: idSchema });

/** The reviewed cart. The server recomputes every total from `lines`. */
export const orderSchema = transactionRequestSchema.extend({
  lines: transactionLinesSchema,
  currency: currencySchema,
  utcOffsetMinutes: utcOffsetSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const cashSaleSchema = orderSchema.extend({
  tenderedMinor: amountSchema,
  /** Device time at which the cash was taken. */
  paidAt: timestampSchema,
});
export type CashSale = z.infer<typeof cashSaleSchema>;

export const saleEndpoints = {
  /** Also refreshes the status on the paired terminal's document. */
  discoverTerminals: {
    request: emptySchema,
    response: z.object({ terminals: z.array(discoveredTerminalSchema) }),
    timeoutSeconds: 30,
  },
  /** Replaces the terminal that was paired before. */
  pairTerminal: { request: terminalRequestSchema, response: terminalSchema, timeoutSeconds: 30 },
  unpairTerminal: { request: terminalRequestSchema, response: emptySchema, timeoutSeconds: 30 },

  /** Charges the paired terminal. Retry sends the same `transactionId` with a new `attemptId`. */
  collectPayment: {
    request: orderSchema.extend({ attemptId: idSchema }),
    response: transactionSchema,
    timeoutSeconds: 240,
  },
  /**
   * Takes the whole order, so that a cancel that overtakes its `collectPayment` still stores a
   * cancelled sale, which that call then finds. Returns a paid sale if the card was charged first.
   */
  cancelPayment: { request: orderSchema, response: transactionSchema, timeoutSeconds: 90 },
  /** Queries the terminal for the sale's unresolved attempt. */
  checkPayment: {
    request: transactionRequestSchema,
    response: transactionSchema,
    timeoutSeconds: 90,
  },
  /** Records what the seller read in the terminal's own history. */
  recordPaymentResult: {
    request: transactionRequestSchema.extend({ wasCharged: z.boolean() }),
    response: transactionSchema,
    timeoutSeconds: 90,
  },
  acknowledgePaymentNotice: {
    request: transactionRequestSchema,
    response: emptySchema,
    timeoutSeconds: 30,
  },
  recordCashSale: { request: cashSaleSchema, response: transactionSchema, timeoutSeconds: 30 },

  refundSale: {
    request: transactionRequestSchema.extend({
      refundId: idSchema,
      selections: z.array(refundSelectionSchema).min(1).max(MAX_LINE_COUNT),
      restock: z.boolean(),
      utcOffsetMinutes: utcOffsetSchema,
    }),
    response: refundSchema,
    timeoutSeconds: 240,
  },
  /** Queries the terminal for a pending card refund. */
  checkRefund: { request: refundRequestSchema, response: refundSchema, timeoutSeconds: 90 },
  /** Records what the seller read in the terminal's own history. */
  recordRefundResult: {
    request: refundRequestSchema.extend({ wasRefunded: z.boolean() }),
    response: refundSchema,
    timeoutSeconds: 30,
  },
} satisfies Record<string, Endpoint>;

export type SaleErrorReason =
  | 'terminals_unconfigured'
  | 'terminal_not_paired'
  | 'terminal_not_assigned'
  | 'order_changed'
  | 'payment_in_progress'
  | 'sale_not_paid'
  | 'refund_exceeds_sale'
  | 'refund_pending';
