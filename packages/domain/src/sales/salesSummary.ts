import { z } from 'zod';

import { currencySchema, idSchema, localDateSchema } from '../schemas/primitives';
import type { Refund } from '../schemas/refund';
import type { Transaction } from '../schemas/transaction';

// Sums are z.number() rather than z.int(), so that an absurd day's total cannot block later sales.
const taxTotalSchema = z.object({
  name: z.string(),
  collectedMinor: z.number(),
  refundedMinor: z.number(),
});
export type TaxTotal = z.infer<typeof taxTotalSchema>;

/** Sold minus refunded, so both numbers can be negative. */
const productTotalSchema = z.object({
  productId: idSchema,
  name: z.string(),
  qty: z.number(),
  amountMinor: z.number(),
});
export type ProductTotal = z.infer<typeof productTotalSchema>;

/**
 * A document of `salesSummaries`: sums for one seller, local date and currency. Summaries are
 * additive, and a day with many distinct products has several.
 */
export const salesSummarySchema = z.object({
  ownerId: idSchema,
  localDate: localDateSchema,
  currency: currencySchema,
  saleCount: z.int(),
  cardMinor: z.number(),
  cashMinor: z.number(),
  refundCount: z.int(),
  refundsMinor: z.number(),
  taxes: z.array(taxTotalSchema),
  products: z.array(productTotalSchema),
});
export type SalesSummary = z.infer<typeof salesSummarySchema>;

export type SummaryKey = Pick<SalesSummary, 'ownerId' | 'localDate' | 'currency'>;

export function buildEmptySummary({ ownerId, localDate, currency }: SummaryKey): SalesSummary {
  return {
    ownerId,
    localDate,
    currency,
    saleCount: 0,
    cardMinor: 0,
    cashMinor: 0,
    refundCount: 0,
    refundsMinor: 0,
    taxes: [],
    products: [],
  };
}

/** Returns the summary of one paid sale. Pass it to `summarizeSales` to count an unsynced sale. */
export function buildSaleSummary(sale: Transaction): SalesSummary {
  const { localDate, paymentMethod, totalMinor } = sale;
  if (localDate === undefined) {
    throw new RangeError(`sale must be paid, got ${sale.id} with status ${sale.status}`);
  }
  return {
    ...buildEmptySummary({ ...sale, localDate }),
    saleCount: 1,
    cardMinor: paymentMethod === 'card' ? totalMinor : 0,
    cashMinor: paymentMethod === 'cash' ? totalMinor : 0,
    taxes: sale.taxLines.map(({ name, amountMinor }) => ({
      name,
      collectedMinor: amountMinor,
      refundedMinor: 0,
    })),
    products: sale.lines.flatMap(({ productId, nameSnapshot: name, qty, unitPriceMinor }) =>
      productId ? [{ productId, name, qty, amountMinor: unitPriceMinor * qty }] : [],
    ),
  };
}

/** Returns the summary of one completed refund, on the refund's own date. */
export function buildRefundSummary(refund: Refund): SalesSummary {
  return {
    ...buildEmptySummary(refund),
    refundCount: 1,
    refundsMinor: refund.totalMinor,
    taxes: refund.taxLines.map(({ name, amountMinor }) => ({
      name,
      collectedMinor: 0,
      refundedMinor: amountMinor,
    })),
    products: refund.lines.flatMap(({ productId, nameSnapshot: name, qty, amountMinor }) =>
      productId ? [{ productId, name, qty: -qty, amountMinor: -amountMinor }] : [],
    ),
  };
}
