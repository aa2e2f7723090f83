import { randomUUID } from 'node:crypto';

import { productSchema, type CashSale, type Product, type ProductInput } from '@snaptill/domain';

import { getAdminFirestore } from '../../support/emulator';
import { TestDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

const openDevices: TestDevice[] = [];

/** Returns a device that `closeDevices` closes. Without `uid`, it belongs to a new seller. */
export function createDevice(uid?: string): TestDevice {
  const device = new TestDevice(uid);
  openDevices.push(device);
  return device;
}

export async function openDevice(uid?: string): Promise<TestDevice> {
  return (await createDevice(uid).launch()).waitUntilSynced();
}

export async function closeDevices(): Promise<void> {
  await Promise.all(openDevices.splice(0).map((device) => device.close()));
}

/** Opens a new seller's device with one synced product. */
export async function openDeviceWithProduct(fields: Partial<ProductInput> = {}) {
  const device = await openDevice();
  const product = await device.addProduct(fields);
  await device.waitUntilSynced();
  return { device, product };
}

/** Opens two devices of a new seller, which both show one synced product. */
export async function openTwoDevices(fields: Partial<ProductInput> = {}) {
  const { device, product } = await openDeviceWithProduct(fields);
  const otherDevice = await openDevice(device.uid);
  await waitUntil(() => otherDevice.getProduct(product.id));
  return { device, otherDevice, product };
}

export function buildCashSale(product: Product, qty = 1): CashSale {
  const { id: productId, name: nameSnapshot, priceMinor: unitPriceMinor } = product;
  return {
    transactionId: randomUUID(),
    lines: [{ productId, nameSnapshot, unitPriceMinor, qty, taxSnapshot: [] }],
    currency: 'EUR',
    utcOffsetMinutes: 0,
    tenderedMinor: unitPriceMinor * qty,
    paidAt: Date.now(),
  };
}

/** Returns undefined for a missing or deleted product. */
export async function getServerProduct(productId: string): Promise<Product | undefined> {
  const snapshot = await getAdminFirestore().doc(`products/${productId}`).get();
  return productSchema.safeParse(snapshot.data()).data;
}

export async function listServerDocuments(collectionName: string, uid: string) {
  const query = getAdminFirestore().collection(collectionName).where('ownerId', '==', uid);
  return (await query.get()).docs.map((document) => document.data());
}

export async function listServerProducts(uid: string): Promise<Product[]> {
  const documents = await listServerDocuments('products', uid);
  return documents.flatMap((document) => productSchema.safeParse(document).data ?? []);
}

export async function deleteServerProducts(uid: string): Promise<void> {
  const db = getAdminFirestore();
  const { docs } = await db.collection('products').where('ownerId', '==', uid).select().get();
  const batch = db.batch();
  for (const document of docs) batch.delete(document.ref);
  await batch.commit();
}
