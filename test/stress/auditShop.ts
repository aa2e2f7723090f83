import { summarizeSales, type Product, type Transaction } from '@snaptill/domain';

import { getNetChargedMinor, type TerminalOperation } from '../fakes/terminal';
import type { Shop } from '../functions/sales/support/createShop';

export interface Audit {
  sales: Transaction[];
  operations: TerminalOperation[];
  /** One message per broken guarantee. */
  violations: string[];
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns what the terminal should hold for `sale`. */
export function getCardMinor(sale: Transaction): number {
  const isCharged = sale.status === 'paid' && sale.paymentMethod === 'card';
  return isCharged ? sale.totalMinor - sale.refundedMinor : 0;
}

function getSoldQty(sales: readonly Transaction[], productId: string): number {
  return sum(
    sales.flatMap(({ lines, refundedQtys }) =>
      lines.map((line, index) =>
        line.productId === productId ? line.qty - (refundedQtys[index] ?? 0) : 0,
      ),
    ),
  );
}

/** Compares the shop's documents with the terminal's own record. Every refund must restock. */
export async function auditShop(shop: Shop, products: readonly Product[]): Promise<Audit> {
  const sales = await shop.listSales();
  const operations = await shop.control.listOperations(shop.terminalId);
  const violations: string[] = [];
  const checkEqual = (subject: string, actual: number | undefined, expected: number) => {
    if (actual !== expected) violations.push(`${subject}: expected ${expected}, got ${actual}`);
  };

  for (const sale of sales) {
    const saleOperations = operations.filter(({ transactionId }) => transactionId === sale.id);
    checkEqual(`net charge of ${sale.id}`, getNetChargedMinor(saleOperations), getCardMinor(sale));
    const charges = saleOperations.filter(
      ({ type, status }) => type === 'payment' && status === 'approved',
    );
    if (charges.length > 1) violations.push(`${sale.id} was charged ${charges.length} times`);
    if (sale.hasUnresolvedAttempt || sale.pendingRefundId)
      violations.push(`${sale.id} is unresolved`);
  }
  checkEqual('net charges', getNetChargedMinor(operations), sum(sales.map(getCardMinor)));

  const paidSales = sales.filter(({ status }) => status === 'paid');
  for (const { id, stock } of products) {
    checkEqual(`stock of ${id}`, await shop.getStock(id), stock - getSoldQty(paidSales, id));
  }

  paidSales
    .map(({ receiptNumber }) => receiptNumber ?? 0)
    .sort((first, second) => first - second)
    .forEach((receiptNumber, index) => checkEqual('receipt number', receiptNumber, index + 1));

  const [report] = summarizeSales(await shop.listSummaries());
  const takingsMinor = sum(paidSales.map(({ totalMinor }) => totalMinor));
  checkEqual('summary takings', report?.takingsMinor ?? 0, takingsMinor);
  const refundsMinor = sum(paidSales.map(({ refundedMinor }) => refundedMinor));
  checkEqual('summary refunds', report?.refundsMinor ?? 0, refundsMinor);

  return { sales, operations, violations };
}
