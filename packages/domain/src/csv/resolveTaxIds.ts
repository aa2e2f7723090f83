import type { Tax } from '../schemas/tax';
import { getAppliedTaxes, getDefaultTaxIds } from '../tax/productTaxes';
import type { CatalogRow } from './CatalogRow';

function hasTotalRate(taxIds: readonly string[], taxes: readonly Tax[], ratePct: number): boolean {
  const totalPct = getAppliedTaxes(taxIds, taxes).reduce((sum, tax) => sum + tax.ratePct, 0);
  return Math.round(totalPct * 1000) === Math.round(ratePct * 1000);
}

/** Returns the ids of active taxes that add up to `ratePct`: the defaults, none, or a single tax. */
export function findTaxIdsForRate(ratePct: number, taxes: readonly Tax[]): string[] | undefined {
  return [getDefaultTaxIds(taxes), [], ...taxes.map((tax) => [tax.id])].find((taxIds) =>
    hasTotalRate(taxIds, taxes, ratePct),
  );
}

/**
 * Returns the tax ids that a product gets from `row`. `currentIds` is undefined for a new product.
 * As in the product form, an inactive tax stays on a product unless it has its own column.
 */
export function resolveTaxIds(
  { taxAnswers, taxRatePct, isTaxable }: CatalogRow,
  currentIds: string[] | undefined,
  taxes: readonly Tax[],
): string[] {
  const defaultIds = getDefaultTaxIds(taxes);
  const activeIds = getAppliedTaxes(currentIds ?? [], taxes).map(({ taxId }) => taxId);
  const inactiveIds = (currentIds ?? []).filter((taxId) => !activeIds.includes(taxId));

  if (isTaxable === false) return inactiveIds;
  if (taxAnswers) {
    const answeredIds = Object.keys(taxAnswers);
    const startIds = currentIds ?? defaultIds.filter((taxId) => answeredIds.includes(taxId));
    return [...new Set([...startIds, ...answeredIds])].filter(
      (taxId) => taxAnswers[taxId] ?? startIds.includes(taxId),
    );
  }
  if (taxRatePct !== undefined) {
    if (currentIds && hasTotalRate(currentIds, taxes, taxRatePct)) return currentIds;
    return [...inactiveIds, ...(findTaxIdsForRate(taxRatePct, taxes) ?? activeIds)];
  }
  if (isTaxable && activeIds.length === 0) return [...inactiveIds, ...defaultIds];
  return currentIds ?? defaultIds;
}
