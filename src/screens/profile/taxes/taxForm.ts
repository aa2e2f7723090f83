import {
  formatRate,
  MAX_TAX_NAME_LENGTH,
  parseRate,
  taxInputSchema,
  type Tax,
  type TaxInput,
} from '@snaptill/domain';
import { z } from 'zod';

import { t } from '../../../i18n';

export interface TaxFormValues extends Omit<TaxInput, 'ratePct'> {
  ratePct: string;
}

export function getTaxFormValues(tax: Tax | undefined, locale: string): TaxFormValues {
  if (!tax) return { name: '', ratePct: '', isActive: true, isDefault: false };
  const { name, isActive, isDefault } = tax;
  return { name, isActive, isDefault, ratePct: formatRate(tax.ratePct, locale) };
}

const RATE_ERROR_KEYS = {
  empty: 'taxes.rateRequired',
  too_many_decimals: 'taxes.rateTooPrecise',
  negative: 'taxes.rateInvalid',
  not_a_number: 'taxes.rateInvalid',
  too_large: 'taxes.rateInvalid',
} as const;

export const taxFormSchema = taxInputSchema.extend({
  name: z
    .string()
    .trim()
    .min(1, t('taxes.nameRequired'))
    .max(MAX_TAX_NAME_LENGTH, t('common.tooLong', { count: MAX_TAX_NAME_LENGTH })),
  ratePct: z.string().transform((text, context) => {
    const parsed = parseRate(text);
    if (parsed.ok) return parsed.ratePct;
    context.addIssue(t(RATE_ERROR_KEYS[parsed.reason]));
    return z.NEVER;
  }),
});
