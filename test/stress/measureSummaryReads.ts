// Records 10,000 sales over 30 days, then compares the summary's reads and sums with the receipts.
import { getLocalDate, summarizeSales, type Product, type SalesSummary } from '@snaptill/domain';

import { startFakeTerminal } from '../fakes/terminal';
import {
  buildLine,
  buildOrder,
  createShop,
  type Shop,
} from '../functions/sales/support/createShop';
import { getAdminFirestore } from '../support/emulator';
import { sum } from './auditShop';

const SALE_COUNT = 10_000;
const PRODUCT_COUNT = 1_000;
const DAY_COUNT = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the totals of the receipts. */
async function recordSales(shop: Shop, saleCount: number): Promise<number[]> {
  const products = await Promise.all(
    Array.from({ length: PRODUCT_COUNT }, (_, index) =>
      shop.addProduct({ priceMinor: 99 + index }),
    ),
  );
  const totals: number[] = [];
  for (let index = 0; index < saleCount; index += 1) {
    const order = buildOrder([buildLine(products[(index * 7) % PRODUCT_COUNT] as Product)]);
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
