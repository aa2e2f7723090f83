import { randomUUID } from 'node:crypto';

import { MAX_LINE_COUNT, summarizeSales } from '@snaptill/domain';

import { buildLine, buildOrder } from './support/createShop';
import { DAY_MS, setUpSale } from './support/setUpSale';

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

it('equals the sum of the receipts', async () => {
  const { shop, payCash } = await setUpSale();
  for (const [index, priceMinor] of [199, 1349, 75, 999, 4250, 11].entries()) {
    const order = buildOrder([buildLine(await shop.addProduct({ priceMinor }), index + 1)]);
    if (index % 2 === 0) await payCash(order);
    else await shop.call('collectPayment', { ...order, attemptId: randomUUID() });
    shop.advanceClock(DAY_MS / 2);
  }

  const sales = await shop.listSales();
  const sumTotals = (receipts) => sum(receipts.map((sale) => sale.totalMinor));
  expect(summarizeSales(await shop.listSummaries())).toMatchObject([
    {
      saleCount: 6,
      takingsMinor: sumTotals(sales),
      cashMinor: sumTotals(sales.filter((sale) => sale.paymentMethod === 'cash')),
      taxes: [{ collectedMinor: sum(sales.map((sale) => sale.taxLines[0].amountMinor)) }],
    },
  ]);
});

it('counts a sale at 19:00 at UTC−6 on that local date', async () => {
  const { shop, payCash } = await setUpSale();

  await payCash({ paidAt: Date.parse('2026-03-08T19:00:00-06:00'), utcOffsetMinutes: -360 });

  expect(await shop.listSummaries()).toMatchObject([{ localDate: '2026-03-08' }]);
});

it('counts a refund on the date of the refund', async () => {
  const { shop, order, payCash } = await setUpSale();
  await payCash();
  shop.advanceClock(DAY_MS);

  const selections = [{ lineIndex: 0, qty: 1 }];
  await shop.call('refundSale', { ...order, refundId: randomUUID(), selections, restock: false });

  expect(await shop.listSummaries()).toMatchObject([
    { localDate: '2026-03-10', cashMinor: 2400, refundsMinor: 0 },
    { localDate: '2026-03-11', cashMinor: 0, refundsMinor: 1200 },
  ]);
});

it('does not count a declined sale', async () => {
  const { shop, collect } = await setUpSale({ payment: 'decline' });

  await collect();

  expect(await shop.listSummaries()).toEqual([]);
});

it('keeps each currency in its own document', async () => {
  const { shop, payCash } = await setUpSale();

  await payCash();
  await payCash({ transactionId: randomUUID(), currency: 'GBP' });

  expect(await shop.listSummaries()).toMatchObject([{ currency: 'EUR' }, { currency: 'GBP' }]);
});

it('adds a document per 500 distinct products, and none for a product sold again', async () => {
  const { shop, product, payCash } = await setUpSale();
  const buildLines = () =>
    Array.from({ length: MAX_LINE_COUNT }, () => buildLine({ ...product, id: randomUUID() }));
  const lastLine = buildLine(product);

  for (const lines of [buildLines(), buildLines(), [lastLine], [lastLine]]) {
    await payCash(buildOrder(lines));
  }

  const summaries = await shop.listSummaries();
  expect(summaries.map(({ products }) => products.length)).toEqual([500, 1]);
  expect(summaries[1].products[0].qty).toBe(2);
});
