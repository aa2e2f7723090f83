import { zodResolver } from '@hookform/resolvers/zod';
import { getCategories, getDefaultTaxIds, type Product, type ProductInput } from '@snaptill/domain';
import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import { useCatalogValue, useProduct } from '../../../hooks/useCatalog';
import { useMoney } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';
import type { ProductFormParams } from '../routes';
import {
  buildProductFormSchema,
  matchCategory,
  toFormValues,
  type ProductFormValues,
} from './productFormSchema';

/** The seller has at least the one that they photographed. */
const SNAPPED_PRODUCT_STOCK = 1;

export type ProductFormControl = Control<ProductFormValues, unknown, ProductInput>;

export interface ProductForm {
  form: UseFormReturn<ProductFormValues, unknown, ProductInput>;
  /** The edited product as it was when the form opened, so that only the seller's changes save. */
  original: Product | undefined;
}

function buildNewProduct(
  { snap, scannedBarcode }: ProductFormParams,
  categories: readonly string[],
): Partial<ProductInput> {
  if (!snap) return { barcode: scannedBarcode };
  const { photoPath, suggestion } = snap;
  const category = suggestion && matchCategory(suggestion.category, categories);
  return { ...suggestion, category, photoPath, stock: SNAPPED_PRODUCT_STOCK };
}

export function useProductForm(params: ProductFormParams): ProductForm {
  const money = useMoney();
  const categories = useCatalogValue(getCategories);
  const taxes = useSessionStore('taxes', (state) => state.taxes);
  const [original] = useState(useProduct(params.productId));
  const [defaultValues] = useState(() =>
    toFormValues(original ?? buildNewProduct(params, categories), money),
  );

  const defaultTaxIds = getDefaultTaxIds(taxes);
  const schema = buildProductFormSchema({ money, categories, defaultTaxIds, original });
  return { form: useForm({ defaultValues, resolver: zodResolver(schema) }), original };
}
