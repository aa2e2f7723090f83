import { buildCashTransaction } from './buildTransaction';
import { MAX_SUMMARY_PRODUCT_COUNT, mergeSummaries, paginateSummary } from './mergeSummaries';
import { computeRefund } from './refunds';
import { buildRefundSummary, buildSaleSummary } from './salesSummary';
import { summarizeSales } from './summarizeSales';

function buildSale({ productId = 'tea', qty = 1, taxId = 'vat', ...fields } = {}) {
  const taxSnapshot = [{ taxId, name: 'VAT', ratePct: 20 }];
  const lines = [{ productId, nameSnapshot: productId, unitPriceMinor: 1200, qty, taxSnapshot }];
  const cashSale = { transactionId: 'sale', lines, tenderedMinor: 0, utcOffsetMinutes: 0 };
  const sale = buildCashTransaction(
    { ...cashSale, currency: 'EUR', paidAt: 0 },
    { ownerId: 'uid' },
  );
  return { ...sale, ...fields };
}

const summarize = (sales) => summarizeSales(sales.map(buildSaleSummary));

it('returns no report without documents', () => {
  expect(summarizeSales([])).toEqual([]);
});

it('adds card and cash to the takings', () => {
  expect(summarize([buildSale(), buildSale({ qty: 2, paymentMethod: 'card' })])).toMatchObject([
    { takingsMinor: 3600, cashMinor: 1200, cardMinor: 2400, saleCount: 2, averageSaleMinor: 1800 },
  ]);
});

it('never adds currencies together', () => {
  expect(summarize([buildSale({ currency: 'JPY' }), buildSale(), buildSale()])).toMatchObject([
    { currency: 'EUR', takingsMinor: 2400 },
    { currency: 'JPY', takingsMinor: 1200 },
  ]);
});

it('adds taxes of the same name', () => {
  const [{ taxes }] = summarize([buildSale(), buildSale({ taxId: 'other' })]);

  expect(taxes).toEqual([{ name: 'VAT', collectedMinor: 400, refundedMinor: 0 }]);
});

it('lists the takings per day, oldest first', () => {
  const dates = ['2026-03-11', '2026-03-09', '2026-03-11'];

  expect(summarize(dates.map((localDate) => buildSale({ localDate })))[0].days).toEqual([
    { localDate: '2026-03-09', takingsMinor: 1200 },
    { localDate: '2026-03-11', takingsMinor: 2400 },
  ]);
});

it('ranks the best sellers by quantity', () => {
  const sales = [
    buildSale({ qty: 2 }),
    buildSale({ productId: 'jam', qty: 3 }),
    buildSale({ qty: 2 }),
  ];

  expect(summarize(sales)[0].bestSellers).toMatchObject([
    { productId: 'tea', qty: 4, amountMinor: 4800 },
    { productId: 'jam', qty: 3, amountMinor: 3600 },
  ]);
});

it('reports a refund beside the takings, and subtracts it from the best sellers', () => {
  const sale = buildSale();
  const refund = { ...sale, ...computeRefund(sale, [{ lineIndex: 0, qty: 1 }]) };

  expect(summarizeSales([buildSaleSummary(sale), buildRefundSummary(refund)])).toMatchObject([
    { takingsMinor: 1200, refundsMinor: 1200, taxes: [{ refundedMinor: 200 }], bestSellers: [] },
  ]);
});

it('gives the same report for a day that is divided into pages', () => {
  const summaries = Array.from({ length: 2 * MAX_SUMMARY_PRODUCT_COUNT + 1 }, (_, index) =>
    buildSaleSummary(buildSale({ productId: `product-${index}`, qty: index + 1 })),
  );

  const pages = paginateSummary(mergeSummaries(summaries[0], summaries));

  expect(pages.map(({ products }) => products.length)).toEqual([500, 500, 1]);
  expect(summarizeSales(pages)).toEqual(summarizeSales(summaries));
});
