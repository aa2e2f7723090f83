import {
  buildProductDocument,
  buildTaxDocument,
  getSkuReservationId,
  type Product,
  type Tax,
} from '@snaptill/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

const PRODUCTS_PER_BATCH = 250;

/** Writes `products` as the app does: with a sync timestamp and a SKU reservation. */
export async function seedProducts(db: Firestore, products: readonly Product[]): Promise<void> {
  for (let startIndex = 0; startIndex < products.length; startIndex += PRODUCTS_PER_BATCH) {
    const batch = db.batch();
    for (const product of products.slice(startIndex, startIndex + PRODUCTS_PER_BATCH)) {
      const { id: productId, ownerId } = product;
      const document = buildProductDocument(product, 'seed', FieldValue.serverTimestamp());
      batch.set(db.doc(`products/${productId}`), document);
      const reservationId = getSkuReservationId(product);
      if (reservationId)
        batch.set(db.doc(`skuReservations/${reservationId}`), { ownerId, productId });
    }
    await batch.commit();
  }
}

/** Writes `taxes` as the app does: with a name reservation. */
export async function seedTaxes(db: Firestore, taxes: readonly Tax[]): Promise<void> {
  const batch = db.batch();
  for (const tax of taxes) {
    const document = buildTaxDocument(tax);
    batch.set(db.doc(`taxes/${tax.id}`), document);
    batch.set(db.doc(`taxNameReservations/${document.nameReservationId}`), {
      ownerId: tax.ownerId,
      taxId: tax.id,
    });
  }
  await batch.commit();
}
