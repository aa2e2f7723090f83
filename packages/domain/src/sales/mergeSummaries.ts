import {
  buildEmptySummary,
  type ProductTotal,
  type SalesSummary,
  type SummaryKey,
  type TaxTotal,
} from './salesSummary';

/** Keeps a summary document below a third of Firestore's 1 MiB limit with the longest names. */
export const MAX_SUMMARY_PRODUCT_COUNT = 500;

function mergeTaxTotals(taxes: readonly TaxTotal[]): TaxTotal[] {
  const totalsByName = new Map<string, TaxTotal>();
  for (const { name, collectedMinor, refundedMinor } of taxes) {
    const total = totalsByName.get(name);
    totalsByName.set(name, {
      name,
      collectedMinor: collectedMinor + (total?.collectedMinor ?? 0),
      refundedMinor: refundedMinor + (total?.refundedMinor ?? 0),
    });
  }
  return [...totalsByName.values()];
}

/** Keeps the order of first appearance and the last name of each product. */
function mergeProductTotals(products: readonly ProductTotal[]): ProductTotal[] {
  const totalsById = new Map<string, ProductTotal>();
  for (const { productId, name, qty, amountMinor } of products) {
    const total = totalsById.get(productId);
    totalsById.set(productId, {
      productId,
      name,
      qty: qty + (total?.qty ?? 0),
      amountMinor: amountMinor + (total?.amountMinor ?? 0),
    });
  }
  return [...totalsById.values()];
}

/** Returns the sum of `summaries`, which share one currency, under `key`. */
export function mergeSummaries(key: SummaryKey, summaries: readonly SalesSummary[]): SalesSummary {
  const merged = buildEmptySummary(key);
  for (const summary of summaries) {
    merged.saleCount += summary.saleCount;
    merged.cardMinor += summary.cardMinor;
    merged.cashMinor += summary.cashMinor;
    merged.refundCount += summary.refundCount;
    merged.refundsMinor += summary.refundsMinor;
  }
  merged.taxes = mergeTaxTotals(summaries.flatMap((summary) => summary.taxes));
  merged.products = mergeProductTotals(summaries.flatMap((summary) => summary.products));
  return merged;
}

/** Divides `summary` into documents of bounded size. The first holds every sum but the products. */
export function paginateSummary(summary: SalesSummary): SalesSummary[] {
  const pageCount = Math.max(1, Math.ceil(summary.products.length / MAX_SUMMARY_PRODUCT_COUNT));
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    ...(pageIndex === 0 ? summary : buildEmptySummary(summary)),
    products: summary.products.slice(
      pageIndex * MAX_SUMMARY_PRODUCT_COUNT,
      (pageIndex + 1) * MAX_SUMMARY_PRODUCT_COUNT,
    ),
  }));
}
