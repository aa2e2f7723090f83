import { multiplyByRatio } from '../tax/splitPrice';
import { mergeSummaries } from './mergeSummaries';
import type { ProductTotal, SalesSummary, TaxTotal } from './salesSummary';

const BEST_SELLER_COUNT = 10;

export interface DayTakings {
  localDate: string;
  takingsMinor: number;
}

export interface SalesReport {
  currency: string;
  /** The sum of the receipts, before refunds: `cardMinor + cashMinor`. */
  takingsMinor: number;
  saleCount: number;
  averageSaleMinor: number;
  cardMinor: number;
  cashMinor: number;
  refundCount: number;
  refundsMinor: number;
  /** One entry per tax name, largest first. */
  taxes: TaxTotal[];
  /** At most ten products, by quantity sold minus quantity refunded. */
  bestSellers: ProductTotal[];
  /** Oldest first. A date without sales or refunds is absent. */
  days: DayTakings[];
}

function getDayTakings(summaries: readonly SalesSummary[]): DayTakings[] {
  const takingsByDate = new Map<string, number>();
  for (const { localDate, cardMinor, cashMinor } of summaries) {
    takingsByDate.set(localDate, (takingsByDate.get(localDate) ?? 0) + cardMinor + cashMinor);
  }
  return [...takingsByDate].map(([localDate, takingsMinor]) => ({ localDate, takingsMinor }));
}

function buildReport(total: SalesSummary, days: DayTakings[]): SalesReport {
  const { currency, saleCount, cardMinor, cashMinor, refundCount, refundsMinor } = total;
  const takingsMinor = cardMinor + cashMinor;
  return {
    currency,
    takingsMinor,
    saleCount,
    averageSaleMinor: saleCount === 0 ? 0 : multiplyByRatio(takingsMinor, 1, saleCount),
    cardMinor,
    cashMinor,
    refundCount,
    refundsMinor,
    taxes: total.taxes.sort((first, second) => second.collectedMinor - first.collectedMinor),
    bestSellers: total.products
      .filter((product) => product.qty > 0)
      .sort((first, second) => second.qty - first.qty || second.amountMinor - first.amountMinor)
      .slice(0, BEST_SELLER_COUNT),
    days,
  };
}

/** Returns one report per currency in `documents`, the one with the most sales first. */
export function summarizeSales(documents: readonly SalesSummary[]): SalesReport[] {
  const oldestFirst = [...documents].sort(
    (first, second) => Date.parse(first.localDate) - Date.parse(second.localDate),
  );
  const keysByCurrency = new Map(oldestFirst.map((summary) => [summary.currency, summary]));
  return [...keysByCurrency.values()]
    .map((key) => {
      const summaries = oldestFirst.filter((summary) => summary.currency === key.currency);
      return buildReport(mergeSummaries(key, summaries), getDayTakings(summaries));
    })
    .sort((first, second) => second.saleCount - first.saleCount);
}
