import type { Tax, TaxSnapshot } from '../schemas/tax';

/** Returns snapshots of the taxes that apply now: those in `taxIds` that are active. */
export function getAppliedTaxes(taxIds: readonly string[], taxes: readonly Tax[]): TaxSnapshot[] {
  return taxes
    .filter((tax) => tax.isActive && taxIds.includes(tax.id))
    .map(({ id, name, ratePct }) => ({ taxId: id, name, ratePct }));
}

/** Returns the active taxes that are not in `taxIds`. */
export function getExemptTaxes(taxIds: readonly string[], taxes: readonly Tax[]): Tax[] {
  return taxes.filter((tax) => tax.isActive && !taxIds.includes(tax.id));
}

/** Returns the ids of the taxes that a new product or a custom amount starts with. */
export function getDefaultTaxIds(taxes: readonly Tax[]): string[] {
  return taxes.filter((tax) => tax.isActive && tax.isDefault).map((tax) => tax.id);
}
