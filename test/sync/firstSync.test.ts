import { randomUUID } from 'node:crypto';

import { findProducts } from '@snaptill/domain';

import { buildProduct } from '../support/buildProduct';
import { getAdminFirestore } from '../support/emulator';
import { seedProducts } from '../support/seedCatalog';
import { countReceivedDocuments, countRestartReads } from './support/countRestartReads';
import { closeDevices, createDevice, deleteServerProducts, openDevice } from './support/devices';
import { waitUntil } from './support/waitUntil';

/** More than one full page. */
const PRODUCT_COUNT = 600;
const uid = randomUUID();
const products = Array.from({ length: PRODUCT_COUNT }, (_item, index) =>
  buildProduct({ ownerId: uid, name: `Item ${index}` }),
);

beforeAll(() => seedProducts(getAdminFirestore(), products));
afterEach(closeDevices);
// Every document in the collection slows the emulator's queries for the other tests.
afterAll(() => deleteServerProducts(uid));

/** Returns the index in `products` of the product at the stored cursor, or -1. */
function getStoredCursorIndex({ storage }) {
  const manifest = JSON.parse(storage.values.get(storage.findKeys('manifest')[0]) ?? '{}');
  return products.findIndex(({ id }) => id === manifest.cursor?.productId);
}

it('downloads in pages and reports its progress', async () => {
  const device = await createDevice(uid).launch();
  const loadedCounts = new Set();
  device.session.catalog.subscribe(({ firstSync }) => loadedCounts.add(firstSync.loadedCount));

  await device.waitUntilSynced();

  expect([...loadedCounts].filter((count) => count > 0 && count < PRODUCT_COUNT)).not.toEqual([]);
  expect(device.catalog.firstSync.loadedCount).toBe(PRODUCT_COUNT);
});

it('finds the last product after an offline restart', async () => {
  const device = await openDevice(uid);
  device.setConnected(false);

  await device.restart();

  expect(findProducts(device.catalog.index, 'item 599')).toEqual([products.at(-1)]);
});

it('resumes from the stored page after a kill', async () => {
  const device = await createDevice(uid).launch();
  device.session.catalog.subscribe(({ firstSync }) => {
    if (firstSync.loadedCount >= 500) device.setConnected(false);
  });
  await waitUntil(() => getStoredCursorIndex(device) >= 0);

  await device.kill();
  device.firestoreProxy.startRecording();
  await device.launch();
  device.setConnected(true);
  await device.waitUntilSynced();

  expect(device.listProducts()).toHaveLength(PRODUCT_COUNT);
  expect(countReceivedDocuments(device)).toBeLessThan(PRODUCT_COUNT / 2);
});

it('reports a failure while offline, and finishes once the connection is back', async () => {
  const device = createDevice();
  device.setConnected(false);

  await device.launch();
  expect(device.catalog.firstSync.status).toBe('failed');

  device.setConnected(true);
  await device.waitUntilSynced();
  expect(device.catalog.firstSync.status).toBe('ready');
});

it('downloads a corrupt chunk again', async () => {
  const device = await openDevice(uid);
  await device.kill();
  device.storage.values.set(device.storage.findKeys('chunks')[0], '[{"value":{"id":');

  await device.launch();
  await device.waitUntilSynced();

  expect(device.listProducts()).toHaveLength(PRODUCT_COUNT);
});

it('reads at most 20 documents at a restart with nothing changed', async () => {
  const device = await openDevice();
  const ownProducts = products
    .slice(0, 50)
    .map(({ name }) => buildProduct({ name, ownerId: device.uid }));
  await device.kill();
  await seedProducts(getAdminFirestore(), ownProducts);

  const readCount = await countRestartReads(await openDevice(device.uid));

  expect(readCount).toBeGreaterThan(0);
  expect(readCount).toBeLessThanOrEqual(20);
});
