import { z } from 'zod';

import { MAX_LINE_QTY } from '../limits';
import {
  amountSchema,
  currencySchema,
  idSchema,
  localDateSchema,
  timestampSchema,
  utcOffsetSchema,
} from './primitives';
import { taxLineSchema } from './tax';
import { declineReasonSchema, paymentMethodSchema } from './transaction';

export const refundSelectionSchema = z.object({
  lineIndex: z.int().nonnegative(),
  qty: z.int().min(1).max(MAX_LINE_QTY),
});
export type RefundSelection = z.infer<typeof refundSelectionSchema>;

export const refundLineSchema = refundSelectionSchema.extend({
  productId: idSchema.optional(),
  nameSnapshot: z.string(),
  amountMinor: amountSchema,
});
export type RefundLine = z.infer<typeof refundLineSchema>;

export const refundSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  transactionId: idSchema,
  /** The refunded sale's receipt number. */
  receiptNumber: z.int().positive(),
  status: z.enum(['pending', 'completed', 'failed']),
  failureReason: declineReasonSchema.optional(),
  lines: z.array(refundLineSchema),
  subtotalNetMinor: amountSchema,
  taxLines: z.array(taxLineSchema),
  totalMinor: amountSchema,
  currency: currencySchema,
  paymentMethod: paymentMethodSchema,
  /** The terminal that was asked to reverse the charge. Absent if no request was needed or possible. */
  terminalId: idSchema.optional(),
  restock: z.boolean(),
  createdAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  localDate: localDateSchema,
});
export type Refund = z.infer<typeof refundSchema>;
