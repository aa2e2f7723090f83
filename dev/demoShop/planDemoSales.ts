import {
  getAppliedTaxes,
  type PaymentMethod,
  type Product,
  type Tax,
  type TransactionLine,
} from '@snaptill/domain';
import { addHours, differenceInMinutes, startOfDay, subDays } from 'date-fns';

const OPENING_HOUR = 8;
const CLOSING_HOUR = 18;
const MINUTE_MS = 60_000;

/** Sales on each of the last fourteen days, oldest first. */
const DAILY_SALE_COUNTS = [4, 5, 3, 6, 5, 8, 7, 4, 6, 5, 7, 9, 8, 6];

/** The lines of the sales, as product index to quantity. The sales cycle through them. */
const BASKETS: Record<number, number>[] = [
  { 0: 2, 7: 2 },
  { 2: 1, 11: 1, 18: 1 },
  { 0: 1, 9: 1 },
  { 13: 2, 10: 2, 24: 3 },
  { 3: 1, 27: 1 },
  { 1: 2, 8: 1 },
  { 11: 1, 20: 1, 25: 2, 21: 1 },
  { 0: 1, 7: 1, 16: 1 },
  { 15: 1, 22: 2 },
  { 12: 2, 19: 1, 26: 4 },
  { 0: 3, 8: 2, 14: 1 },
  { 5: 1, 28: 1, 23: 1 },
  { 17: 2, 7: 1 },
];

export interface PlannedSale {
  time: number;
  paymentMethod: PaymentMethod;
  lines: TransactionLine[];
  /** Refunds one unit of the first line, or every line. */
  refund?: 'partial' | 'full';
}

type Catalog = { products: readonly Product[]; taxes: readonly Tax[] };

export function buildLine(product: Product, qty: number, taxes: readonly Tax[]): TransactionLine {
  return {
    productId: product.id,
    nameSnapshot: product.name,
    unitPriceMinor: product.priceMinor,
    qty,
    taxSnapshot: getAppliedTaxes(product.taxIds, taxes),
  };
}

function buildBasketLines({ products, taxes }: Catalog, saleIndex: number): TransactionLine[] {
  const basket = BASKETS[saleIndex % BASKETS.length] ?? {};
  return products.flatMap((product, index) => {
    const qty = basket[index];
    return qty ? [buildLine(product, qty, taxes)] : [];
  });
}

/** Spreads `saleCount` times over the day's opening hours. Today's times end at `now`. */
function listSaleTimes(day: Date, saleCount: number, now: number): number[] {
  const openingTime = addHours(day, OPENING_HOUR).getTime();
  const startTime = openingTime < now ? openingTime : day.getTime();
  const endTime = Math.min(addHours(day, CLOSING_HOUR).getTime(), now);
  const intervalMinutes = differenceInMinutes(endTime, startTime) / saleCount;
  return Array.from({ length: saleCount }, (_, index) => {
    const jitter = ((index * 7 + saleCount) % 10) / 12;
    return startTime + Math.floor((index + jitter) * intervalMinutes) * MINUTE_MS;
  });
}

/** Returns two weeks of sales up to `now`, oldest first. Two are refunded. */
export function planDemoSales(catalog: Catalog, now: number): PlannedSale[] {
  const times = DAILY_SALE_COUNTS.flatMap((saleCount, dayIndex) => {
    const day = startOfDay(subDays(now, DAILY_SALE_COUNTS.length - 1 - dayIndex));
    return listSaleTimes(day, saleCount, now);
  });
  const refundsByIndex: Record<number, PlannedSale['refund']> = {
    [times.length - 4]: 'partial',
    [times.length - 11]: 'full',
  };
  return times.map((time, saleIndex) => ({
    time,
    paymentMethod: saleIndex % 3 === 0 ? 'cash' : 'card',
    lines: buildBasketLines(catalog, saleIndex),
    refund: refundsByIndex[saleIndex],
  }));
}
