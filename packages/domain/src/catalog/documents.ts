import type { Product, ProductTombstone } from '../schemas/product';
import type { Tax } from '../schemas/tax';
import { normalizeName, normalizeSku } from './normalize';

export function isTombstone(value: Product | ProductTombstone): value is ProductTombstone {
  return 'isDeleted' in value;
}

/** Hexadecimal keeps `/` and other reserved characters out of the document id. */
function buildReservationId(ownerId: string, key: string): string {
  let hex = '';
  for (const byte of new TextEncoder().encode(key)) hex += byte.toString(16).padStart(2, '0');
  return `${ownerId}:${hex}`;
}

/** Returns the id of the document in `skuReservations` that `value` holds, if it has a SKU. */
export function getSkuReservationId(value?: Product | ProductTombstone): string | undefined {
  if (!value || isTombstone(value) || !value.sku) return undefined;
  return buildReservationId(value.ownerId, normalizeSku(value.sku));
}

/** Returns the id of the document in `taxNameReservations` that `tax` holds. */
export function getTaxNameReservationId(tax: Pick<Tax, 'ownerId' | 'name'>): string {
  return buildReservationId(tax.ownerId, normalizeName(tax.name));
}

/** Returns the document in `products` for `value`. `syncedAt` is the SDK's server timestamp. */
export function buildProductDocument(
  value: Product | ProductTombstone,
  lastEditId: string,
  syncedAt: unknown,
): Record<string, unknown> {
  const skuReservationId = getSkuReservationId(value);
  return { ...value, ...(skuReservationId && { skuReservationId }), lastEditId, syncedAt };
}

export function buildTaxDocument(tax: Tax): Tax & { nameReservationId: string } {
  return { ...tax, nameReservationId: getTaxNameReservationId(tax) };
}
