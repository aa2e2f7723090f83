import {
  formatPlainAmount,
  getDecimalSeparator,
  MAX_CATEGORY_LENGTH,
  MAX_CODE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_STOCK,
  normalizeName,
  parseDecimal,
  parsePrice,
  type Product,
  type ProductInput,
} from '@snaptill/domain';
import { z } from 'zod';

import type { Money } from '../../../hooks/useMoney';
import { t } from '../../../i18n';

/** The form's fields as the seller types them. */
export interface ProductFormValues {
  photoPath: string;
  name: string;
  price: string;
  stock: string;
  isStockUntracked: boolean;
  lowStockThreshold: string;
  sku: string;
  barcode: string;
  category: string;
  description: string;
  /** Null on a new product until the seller changes a tick: it then takes the default taxes. */
  taxIds: string[] | null;
}

export interface ProductFormContext {
  money: Pick<Money, 'currency' | 'locale' | 'getErrorMessage'>;
  categories: readonly string[];
  defaultTaxIds: string[];
  /** The product that is being edited. */
  original?: Product;
}

/** Returns the values that the form opens with for a product, or for the known part of a new one. */
export function toFormValues(
  product: Partial<ProductInput>,
  { currency, locale }: ProductFormContext['money'],
): ProductFormValues {
  const { priceMinor } = product;
  return {
    photoPath: product.photoPath ?? '',
    name: product.name ?? '',
    price: priceMinor === undefined ? '' : formatPlainAmount(priceMinor, currency, locale),
    stock: String(product.stock ?? ''),
    isStockUntracked: product.tracksStock === false,
    lowStockThreshold: String(product.lowStockThreshold ?? ''),
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    category: product.category ?? '',
    description: product.description ?? '',
    taxIds: product.taxIds ?? null,
  };
}

function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.tooLong', { count: maxLength }));
}

function buildOptionalTextSchema(maxLength: number): z.ZodType<string | undefined, string> {
  return buildTextSchema(maxLength).transform((text) => text || undefined);
}

function addIssue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** A blank count is undefined. `savedCount` is valid as it is: sales can take stock below zero. */
function buildCountSchema(
  locale: string,
  savedCount: number | undefined,
): z.ZodType<number | undefined, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;
    if (text === String(savedCount)) return savedCount;

    const parsed = parseDecimal(text, 0, getDecimalSeparator(locale));
    if (parsed.ok && parsed.scaledValue <= MAX_STOCK) return parsed.scaledValue;
    if (parsed.ok || parsed.reason === 'too_large') {
      return addIssue(context, t('inventory.form.countTooLarge', { maximum: MAX_STOCK }));
    }
    const key = parsed.reason === 'negative' ? 'negativeCount' : 'wholeNumber';
    return addIssue(context, t(`inventory.form.${key}`));
  });
}

function buildPriceSchema(money: ProductFormContext['money']): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const parsed = parsePrice(text, money.currency, money.locale);
    return parsed.ok ? parsed.amountMinor : addIssue(context, money.getErrorMessage(parsed.reason));
  });
}

/** Returns the spelling in `categories` for a category that differs from one only in case. */
export function matchCategory(category: string, categories: readonly string[]): string {
  if (categories.includes(category)) return category;
  return categories.find((other) => normalizeName(other) === normalizeName(category)) ?? category;
}

/** Validates the form's values, with a seller-facing message for each field, and converts them. */
export function buildProductFormSchema(
  context: ProductFormContext,
): z.ZodType<ProductInput, ProductFormValues> {
  const { money, categories, defaultTaxIds, original } = context;

  /** The stock fields are hidden while stock is untracked, so what they hold cannot count. */
  function restoreHiddenFields(values: ProductFormValues): ProductFormValues {
    if (!values.isStockUntracked) return values;
    const { stock, lowStockThreshold } = toFormValues(original ?? {}, money);
    return { ...values, stock, lowStockThreshold };
  }

  const fieldsSchema = z.object({
    photoPath: z.string().transform((photoPath) => photoPath || undefined),
    name: buildTextSchema(MAX_PRODUCT_NAME_LENGTH).min(1, t('inventory.form.nameRequired')),
    price: buildPriceSchema(money),
    stock: buildCountSchema(money.locale, original?.stock),
    isStockUntracked: z.boolean(),
    lowStockThreshold: buildCountSchema(money.locale, original?.lowStockThreshold),
    sku: buildOptionalTextSchema(MAX_CODE_LENGTH),
    barcode: buildOptionalTextSchema(MAX_CODE_LENGTH),
    category: buildOptionalTextSchema(MAX_CATEGORY_LENGTH),
    description: buildOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
    taxIds: z.array(z.string()).nullable(),
  });

  return z
    .transform(restoreHiddenFields)
    .pipe(fieldsSchema)
    .transform(({ price, stock, isStockUntracked, category, taxIds, ...otherFields }) => ({
      ...otherFields,
      priceMinor: price,
      stock: stock ?? 0,
      tracksStock: !isStockUntracked,
      category: category && matchCategory(category, categories),
      taxIds: taxIds ?? defaultTaxIds,
    }));
}
