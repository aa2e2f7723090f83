import { randomUUID } from 'node:crypto';

import type { Product } from '@snaptill/domain';

export function buildProduct(fields: Partial<Product> = {}): Product {
  return {
    id: randomUUID(),
    ownerId: 'seller',
    name: 'Oat Milk',
    priceMinor: 250,
    stock: 10,
    taxIds: [],
    createdAt: 1_000,
    updatedAt: 1_000,
    ...fields,
  };
}
