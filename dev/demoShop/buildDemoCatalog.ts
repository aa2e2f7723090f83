import type { Product, Tax, TaxInput } from '@snaptill/domain';

import { DEMO_PHOTO_PREFIX } from '../app/withDemoPictures';
import { DEMO_PRODUCTS, type DemoProduct, type DemoTax } from './demoProducts';

const DEMO_TAXES: Record<DemoTax, TaxInput> = {
  vat: { name: 'VAT', ratePct: 20, isActive: true, isDefault: true },
  sugar: { name: 'Sugar Tax', ratePct: 5, isActive: true, isDefault: false },
};

const CATEGORIES_WITH_BARCODES = ['Drinks', 'Pantry', 'Gifts'];

export interface DemoCatalog {
  taxes: Tax[];
  products: Product[];
}

function getSlug({ name }: DemoProduct): string {
  return name.toLowerCase().match(/\w+/g)?.join('-') ?? '';
}

export function getDemoPhotoPath(product: DemoProduct): string {
  return `${DEMO_PHOTO_PREFIX}${getSlug(product)}.jpg`;
}

/** Returns an EAN-13 with the prefix 20, which is reserved for use inside one shop. */
function buildBarcode(itemNumber: number): string {
  const digits = String(200_000_000_000 + itemNumber);
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** Every id starts with `uid`, so that replacing the uid turns one seller's sales into another's. */
export function buildDemoCatalog(uid: string, createdAt: number): DemoCatalog {
  const taxes = Object.entries(DEMO_TAXES).map(([key, tax], index) => ({
    ...tax,
    id: `${uid}-${key}`,
    ownerId: uid,
    createdAt: createdAt + index,
  }));
  const products = DEMO_PRODUCTS.map((product, index) => {
    const { name, category, priceMinor, stock } = product;
    const itemNumber = 101 + index;
    return {
      id: `${uid}-${getSlug(product)}`,
      ownerId: uid,
      createdAt,
      updatedAt: createdAt,
      name,
      category,
      priceMinor,
      sku: `${category.slice(0, 3).toUpperCase()}-${itemNumber}`,
      barcode: CATEGORIES_WITH_BARCODES.includes(category) ? buildBarcode(itemNumber) : undefined,
      photoPath: getDemoPhotoPath(product),
      stock: stock ?? 0,
      tracksStock: stock !== undefined,
      taxIds: product.taxes.map((key) => `${uid}-${key}`),
    };
  });
  return { taxes, products };
}
