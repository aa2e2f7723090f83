// Records 10,000 sales over 30 days, then compares the summary's reads and sums with the receipts.
import {
  getLocalDate,
  summarizeSales,
  type SalesSummary,
  type TransactionLine,
} from '@snaptill/domain';

import { startFakeTerminal } from '../fakes/terminal';
import { buildOrder, createShop, VAT, type Shop } from '../functions/sales/support/createShop';
import { getAdminFirestore } from '../support/emulator';
import { sum } from './auditShop';

const SALE_COUNT = 10_000;
const PRODUCT_COUNT = 1_000;
const DAY_COUNT = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** The summary is built from the lines alone, so their products need no documents. */
function buildSampleLine(productIndex: number): TransactionLine {
  return {
    productId: `product-${productIndex}`,
    nameSnapshot: `Product ${productIndex}`,
    unitPriceMinor: 99 + productIndex,
    qty: 1,
    taxSnapshot: [VAT],
  };
}

/** Returns the totals of the receipts. */
async function recordSales(shop: Shop, saleCount: number): Promise<number[]> {
  const totals: number[] = [];
  for (let index = 0; index < saleCount; index += 1) {
    const order = buildOrder([buildSampleLine(index % PRODUCT_COUNT)]);
    const paidAt = shop.getTime() - Math.floor((index * DAY_COUNT) / saleCount) * DAY_MS;
    const sale = await shop.call('recordCashSale', { ...order, tenderedMinor: 2000, paidAt });
    totals.push(sale.totalMinor);
  }
  return totals;
}

async function measureReads(terminalUrl: string, saleCount: number): Promise<void> {
  const shop = await createShop(terminalUrl);
  const takingsMinor = sum(await recordSales(shop, saleCount));

  const { docs } = await getAdminFirestore()
    .collection('salesSummaries')
    .where('ownerId', '==', shop.uid)
    .where('localDate', '>', getLocalDate(shop.getTime() - DAY_COUNT * DAY_MS, 0))
    .get();
  const summaries = docs.map((snapshot) => snapshot.data() as SalesSummary);
  const [report] = summarizeSales(summaries);

  const kilobytes = Math.round(JSON.stringify(summaries).length / 1000);
  console.log(
    `${saleCount} sales in ${DAY_COUNT} days: ${docs.length} reads, ${kilobytes} kB as JSON; ` +
      `summary ${report?.takingsMinor}, receipts ${takingsMinor}`,
  );
  if (report?.takingsMinor !== takingsMinor || docs.length !== DAY_COUNT) process.exitCode = 1;
}

async function runMeasurements(): Promise<void> {
  const { url, close } = await startFakeTerminal({ port: 0 });
  try {
    for (const saleCount of [100, SALE_COUNT]) await measureReads(url, saleCount);
  } finally {
    await close();
  }
}

void runMeasurements();
