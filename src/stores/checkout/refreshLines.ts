import { getAppliedTaxes, getProduct } from '@snaptill/domain';

import type { CatalogState, TaxesState } from '../sync/states';
import { buildProductLine, isSameLine, type CartLine } from './cartLines';

interface RefreshedLines {
  /** An unchanged line keeps its identity. */
  lines: CartLine[];
  deletedLines: CartLine[];
}

/** Returns `lines` with the current names, prices and taxes, and without deleted products. */
export function refreshLines(
  lines: readonly CartLine[],
  { index, firstSync }: CatalogState,
  { taxes }: TaxesState,
): RefreshedLines {
  const result: RefreshedLines = { lines: [], deletedLines: [] };
  for (const line of lines) {
    const product = line.productId ? getProduct(index, line.productId) : undefined;
    // Until the first sync ends, a missing product may only be not yet downloaded.
    if (line.productId && !product && firstSync.status === 'ready') {
      result.deletedLines.push(line);
      continue;
    }
    const refreshedLine = product
      ? buildProductLine(product, line.qty, taxes)
      : { ...line, taxSnapshot: getAppliedTaxes(line.taxIds, taxes) };
    result.lines.push(isSameLine(line, refreshedLine) ? line : refreshedLine);
  }
  return result;
}
