import {
  getAppliedTaxes,
  type PlannedRow,
  type PlannedUpdate,
  type ProductInput,
  type Tax,
} from '@snaptill/domain';

import type { Money } from '../../../hooks/useMoney';
import { t } from '../../../i18n';

function formatTaxes(taxIds: readonly string[], taxes: readonly Tax[]): string {
  const names = getAppliedTaxes(taxIds, taxes).map(({ name }) => name);
  return names.join(' + ') || t('csv.preview.noTax');
}

function formatField(
  product: ProductInput,
  field: keyof ProductInput,
  taxes: readonly Tax[],
  money: Money,
): string {
  if (field === 'priceMinor') return money.format(product.priceMinor);
  if (field === 'taxIds') return formatTaxes(product.taxIds, taxes);
  if (field === 'tracksStock') {
    return t(product.tracksStock === false ? 'csv.preview.off' : 'csv.preview.on');
  }
  return String(product[field] ?? t('csv.preview.unset'));
}

/** Returns one line for each changed field of an update, or one line about any other product. */
export function describePlannedRow(
  row: PlannedRow | PlannedUpdate,
  taxes: readonly Tax[],
  money: Money,
): string[] {
  const { input } = row;
  if (!('patch' in row)) {
    const stock =
      input.tracksStock === false
        ? t('csv.preview.untracked')
        : t('csv.preview.stock', { count: input.stock });
    return [[input.sku, stock, formatTaxes(input.taxIds, taxes)].filter(Boolean).join(' · ')];
  }

  return (Object.keys(row.patch) as (keyof ProductInput)[]).map((name) => {
    const field = t(`csv.preview.changedFields.${name}`);
    const from = formatField(row.original, name, taxes, money);
    const to = formatField(input, name, taxes, money);
    return name === 'description' || from === to
      ? t('csv.preview.changed', { field })
      : t('csv.preview.change', { field, from, to });
  });
}
