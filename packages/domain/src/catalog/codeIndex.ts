import type { Product } from '../schemas/product';
import { normalizeBarcode, normalizeSku } from './normalize';
import type { CatalogIndex, CodeIndex } from './types';

function addToGroup(groups: Map<string, Product[]>, code: string, product: Product): void {
  const group = groups.get(code);
  if (group) group.push(product);
  else groups.set(code, [product]);
}

function removeFromGroup(groups: Map<string, Product[]>, code: string, product: Product): void {
  const remainingProducts = groups.get(code)?.filter(({ id }) => id !== product.id) ?? [];
  if (remainingProducts.length > 0) groups.set(code, remainingProducts);
  else groups.delete(code);
}

export function addCodes(codes: CodeIndex, product: Product): void {
  const { sku, barcode } = product;
  if (sku) addToGroup(codes.productsBySku, normalizeSku(sku), product);
  if (barcode) addToGroup(codes.productsByBarcode, normalizeBarcode(barcode), product);
}

export function removeCodes(codes: CodeIndex, product: Product): void {
  const { sku, barcode } = product;
  if (sku) removeFromGroup(codes.productsBySku, normalizeSku(sku), product);
  if (barcode) removeFromGroup(codes.productsByBarcode, normalizeBarcode(barcode), product);
}

export function getCodeIndex(index: CatalogIndex): CodeIndex {
  if (!index.codes) {
    index.codes = { productsBySku: new Map(), productsByBarcode: new Map() };
    for (const { product } of index.sortedEntries) addCodes(index.codes, product);
  }
  return index.codes;
}

export function findProductBySku(index: CatalogIndex, sku: string): Product | undefined {
  return getCodeIndex(index).productsBySku.get(normalizeSku(sku))?.[0];
}

export function findProductByBarcode(index: CatalogIndex, barcode: string): Product | undefined {
  return getCodeIndex(index).productsByBarcode.get(normalizeBarcode(barcode))?.[0];
}

/** Finds the product for a scanned or typed `code`: by barcode, then by SKU. */
export function findProductByCode(index: CatalogIndex, code: string): Product | undefined {
  return findProductByBarcode(index, code) ?? findProductBySku(index, code);
}
