import { getProductCount } from '../catalog/catalogIndex';
import type { CatalogIndex } from '../catalog/types';
import { MAX_PRODUCT_COUNT } from '../limits';
import { productInputSchema, type Product, type ProductInput } from '../schemas/product';
import type { Tax } from '../schemas/tax';
import { buildProductInput, buildProductPatch, isEmptyPatch, type ProductPatch } from './applyRow';
import type { RowError } from './CatalogRow';
import { matchRows } from './matchRows';
import type { ParsedCatalog } from './parseCatalogCsv';
import { reasons } from './reasons';
import { findTaxIdsForRate } from './resolveTaxIds';

export interface PlannedRow {
  rowNumber: number;
  /** The product as it will be after the import. */
  input: ProductInput;
}

export interface PlannedUpdate extends PlannedRow {
  original: Product;
  patch: ProductPatch;
}

/** What confirming an import would do. Each list is in file order. */
export interface ImportPlan {
  created: PlannedRow[];
  updated: PlannedUpdate[];
  unchanged: PlannedRow[];
  rejected: RowError[];
  skippedRowCount: number;
  truncatedDescriptionCount: number;
  /** Rates in the file that none of the seller's active taxes has. */
  unknownTaxRates: number[];
  /** How many new products would not fit under `MAX_PRODUCT_COUNT`. Above 0, do not import. */
  excessProductCount: number;
}

/** Compares a parsed file with the seller's catalogue. Changes nothing. */
export function planImport(
  { rows, errors, skippedRowCount }: ParsedCatalog,
  index: CatalogIndex,
  taxes: readonly Tax[],
): ImportPlan {
  const created: PlannedRow[] = [];
  const updated: PlannedUpdate[] = [];
  const unchanged: PlannedRow[] = [];
  const rejected = [...errors];

  for (const { row, product, refusal } of matchRows(rows, index, taxes)) {
    const { rowNumber, name } = row;
    if (refusal !== undefined) {
      rejected.push({ rowNumber, name, reason: refusal });
      continue;
    }
    const patch = product ? buildProductPatch(row, product, taxes) : {};
    if (product && isEmptyPatch(patch)) {
      unchanged.push({ rowNumber, input: product });
      continue;
    }
    const { data: input, error } = productInputSchema.safeParse(
      product ? { ...product, ...patch } : buildProductInput(row, taxes),
    );
    if (error) {
      const reason = reasons.invalidProduct(String(error.issues[0]?.path[0]));
      rejected.push({ rowNumber, name, reason });
    } else if (product) {
      updated.push({ rowNumber, input, original: product, patch });
    } else {
      created.push({ rowNumber, input });
    }
  }

  const rates = new Set(rows.map((row) => row.taxRatePct).filter((rate) => rate !== undefined));
  return {
    created,
    updated,
    unchanged,
    rejected: rejected.sort((first, second) => first.rowNumber - second.rowNumber),
    skippedRowCount,
    truncatedDescriptionCount: rows.filter((row) => row.isDescriptionTruncated).length,
    unknownTaxRates: [...rates].filter((ratePct) => !findTaxIdsForRate(ratePct, taxes)),
    excessProductCount: Math.max(getProductCount(index) + created.length - MAX_PRODUCT_COUNT, 0),
  };
}

/** Counts the new and updated products of `plan` that each active tax, and no tax, applies to. */
export function countPlannedTaxes(
  plan: ImportPlan,
  taxes: readonly Tax[],
): { taxCounts: { tax: Tax; productCount: number }[]; untaxedCount: number } {
  const taxIdLists = [...plan.created, ...plan.updated].map(({ input }) => input.taxIds);
  const activeTaxes = taxes.filter((tax) => tax.isActive);
  return {
    taxCounts: activeTaxes
      .map((tax) => ({
        tax,
        productCount: taxIdLists.filter((ids) => ids.includes(tax.id)).length,
      }))
      .filter(({ productCount }) => productCount > 0),
    untaxedCount: taxIdLists.filter((ids) => !activeTaxes.some(({ id }) => ids.includes(id)))
      .length,
  };
}
