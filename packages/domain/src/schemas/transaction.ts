import { z } from 'zod';

import { MAX_LINE_COUNT, MAX_LINE_QTY, MAX_PRODUCT_NAME_LENGTH, MAX_TAX_COUNT } from '../limits';
import {
  amountSchema,
  currencySchema,
  idSchema,
  localDateSchema,
  priceSchema,
  timestampSchema,
  utcOffsetSchema,
} from './primitives';
import { taxLineSchema, taxSnapshotSchema } from './tax';

export const transactionLineSchema = z.object({
  /** Absent on a custom amount, whose note is its `nameSnapshot`. */
  productId: idSchema.optional(),
  nameSnapshot: z.string().min(1).max(MAX_PRODUCT_NAME_LENGTH),
  unitPriceMinor: priceSchema,
  qty: z.int().min(1).max(MAX_LINE_QTY),
  taxSnapshot: z.array(taxSnapshotSchema).max(MAX_TAX_COUNT),
});
export type TransactionLine = z.infer<typeof transactionLineSchema>;

export const transactionLinesSchema = z.array(transactionLineSchema).min(1).max(MAX_LINE_COUNT);

export const transactionStatusSchema = z.enum([
  'draft',
  'awaiting_payment',
  'paid',
  'declined',
  'cancelled',
]);
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;

export const paymentMethodSchema = z.enum(['card', 'cash']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const declineReasonSchema = z.enum([
  'card_refused',
  'cancelled_on_terminal',
  'terminal_busy',
  'terminal_unavailable',
  'terminal_error',
  'partial_approval',
  /** Shown as "Terminal did not respond". */
  'no_response',
]);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

/** The terminal's identifier of a charge. A reversal needs both fields, exactly as received. */
export const chargeReferenceSchema = z.object({ id: z.string(), timestamp: z.string() });
export type ChargeReference = z.infer<typeof chargeReferenceSchema>;

export const paymentAttemptSchema = z.object({
  id: idSchema,
  terminalId: idSchema,
  /**
   * `open` and `reversing` are unresolved. `not_reversed` is a charge that does not pay the sale
   * and that the seller was asked to return on the terminal itself.
   */
  status: z.enum(['open', 'approved', 'declined', 'reversing', 'reversed', 'not_reversed']),
  startedAt: timestampSchema,
  reference: chargeReferenceSchema.optional(),
  /** Number of reversal requests started for this charge. */
  reversalCount: z.int().positive().optional(),
  /** Start of the latest reversal request, while its outcome is unknown. */
  reversalStartedAt: timestampSchema.optional(),
});
export type PaymentAttempt = z.infer<typeof paymentAttemptSchema>;

/** An outcome that arrived after the seller left the payment, kept until they acknowledge it. */
export const paymentNoticeSchema = z.enum([
  'paid_late',
  'reversed_after_cancel',
  'reversal_failed',
  'needs_manual_check',
]);

export const transactionSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  status: transactionStatusSchema,
  lines: transactionLinesSchema,
  subtotalNetMinor: amountSchema,
  taxLines: z.array(taxLineSchema),
  totalMinor: amountSchema,
  currency: currencySchema,
  paymentMethod: paymentMethodSchema,
  /** Ids of every tax on `lines`, for the `deleteTax` query. */
  taxIds: z.array(idSchema),
  /** The business name at the time of the sale. */
  businessName: z.string(),
  createdAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,

  paidAt: timestampSchema.optional(),
  /** The local date of `paidAt`. */
  localDate: localDateSchema.optional(),
  receiptNumber: z.int().positive().optional(),
  paymentRef: z.string().optional(),
  terminalId: idSchema.optional(),
  /** Cash handed over; the change is `tenderedMinor - totalMinor`. */
  tenderedMinor: amountSchema.optional(),

  attempts: z.array(paymentAttemptSchema),
  /** True while the terminal may hold a charge that this document does not account for. */
  hasUnresolvedAttempt: z.boolean(),
  declineReason: declineReasonSchema.optional(),
  notice: paymentNoticeSchema.optional(),

  /** Sum of the completed refunds. */
  refundedMinor: amountSchema,
  /** Per line index, the quantity in completed refunds. */
  refundedQtys: z.array(z.int().nonnegative()),
  /** The card refund whose outcome is not yet known. A sale has at most one. */
  pendingRefundId: idSchema.optional(),
});
export type Transaction = z.infer<typeof transactionSchema>;
