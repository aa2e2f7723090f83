import {
  buildProductDocument,
  getSkuReservationId,
  type Product,
  type ProductTombstone,
} from '@snaptill/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildProduct } from '../../support/buildProduct';
import { OWNER_ID, type Writes } from './environment';

export function buildOwnedProduct(fields: Partial<Product> = {}): Product {
  return buildProduct({ ownerId: OWNER_ID, ...fields });
}

export function buildTombstone({ id, ownerId, updatedAt }: Product): ProductTombstone {
  return { id, ownerId, isDeleted: true, updatedAt: updatedAt + 1 };
}

/** The write that the app makes for `value`, with `overrides`. An undefined override omits a field. */
export function buildProductWrite(value: Product | ProductTombstone, overrides = {}): Writes {
  const document = { ...buildProductDocument(value, 'edit-1', serverTimestamp()), ...overrides };
  const fields = Object.entries(document).filter(([, fieldValue]) => fieldValue !== undefined);
  return { [`products/${value.id}`]: Object.fromEntries(fields) };
}

export function getReservationPath(product: Product): string {
  return `skuReservations/${getSkuReservationId(product)}`;
}

export function buildWritesWithReservation(product: Product): Writes {
  return {
    ...buildProductWrite(product),
    [getReservationPath(product)]: { ownerId: product.ownerId, productId: product.id },
  };
}
