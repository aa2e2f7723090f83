import {
  getAppliedTaxes,
  idSchema,
  transactionLineSchema,
  type Product,
  type Tax,
  type TransactionLine,
} from '@snaptill/domain';
import { z } from 'zod';

export const cartLineSchema = transactionLineSchema.extend({
  /** The product's id, or a generated one for a custom amount. */
  id: idSchema,
  /** Includes inactive taxes, which `taxSnapshot` omits. */
  taxIds: z.array(idSchema),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export function buildProductLine(product: Product, qty: number, taxes: readonly Tax[]): CartLine {
  return {
    id: product.id,
    productId: product.id,
    nameSnapshot: product.name,
    unitPriceMinor: product.priceMinor,
    qty,
    taxIds: product.taxIds,
    taxSnapshot: getAppliedTaxes(product.taxIds, taxes),
  };
}

export function findLine(lines: readonly CartLine[], lineId: string): CartLine | undefined {
  return lines.find((line) => line.id === lineId);
}

export function countItems(lines: readonly TransactionLine[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

export function toTransactionLine({ id, taxIds, ...line }: CartLine): TransactionLine {
  return line;
}

/** Returns whether the two lines would appear the same on a receipt. */
export function isSameLine(first: TransactionLine, second: TransactionLine | undefined): boolean {
  return (
    first.nameSnapshot === second?.nameSnapshot &&
    first.unitPriceMinor === second.unitPriceMinor &&
    first.qty === second.qty &&
    JSON.stringify(first.taxSnapshot) === JSON.stringify(second.taxSnapshot)
  );
}
