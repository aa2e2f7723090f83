// Usage: npm run stress -- [--seed 1] [--sales 1000]
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { getNetChargedMinor, startFakeTerminal } from '../fakes/terminal';
import { getCardMinor, sum, type Audit } from './auditShop';
import { runConcurrentSales, runDeletedProductSale, runFaultySales } from './stressRuns';

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  sales: z.coerce.number().int().positive().default(1000),
});

function formatCounts(labels: readonly string[]): string {
  return [...new Set(labels)]
    .sort()
    .map((label) => `${labels.filter((other) => other === label).length} ${label}`)
    .join(', ');
}

async function reportRun(title: string, run: () => Promise<Audit>): Promise<void> {
  const startTime = performance.now();
  const { sales, operations, violations } = await run();
  const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
  console.log(`${title} (${seconds} s)
  sales:      ${formatCounts(sales.map((sale) => `${sale.paymentMethod} ${sale.status}`))}
  notices:    ${formatCounts(sales.flatMap((sale) => sale.notice ?? [])) || 'none'}
  terminal:   ${formatCounts(operations.map(({ type, status }) => `${type} ${status}`))}
  net charges ${getNetChargedMinor(operations)}, paid by card ${sum(sales.map(getCardMinor))} (minor units, after refunds)
  violations: ${violations.join('\n    ') || 'none'}`);
  if (violations.length > 0) process.exitCode = 1;
}

async function runStressTest(): Promise<void> {
  const { seed, sales } = optionsSchema.parse(
    parseArgs({ options: { seed: { type: 'string' }, sales: { type: 'string' } } }).values,
  );
  const { url, close } = await startFakeTerminal({ port: 0 });
  try {
    await reportRun(`${sales} sales with faults, seed ${seed}`, () =>
      runFaultySales(url, seed, sales),
    );
    await reportRun('50 concurrent sales of one product', () => runConcurrentSales(url, 50));
    await reportRun('A sale of a product deleted meanwhile', () => runDeletedProductSale(url));
  } finally {
    await close();
  }
}

void runStressTest();
