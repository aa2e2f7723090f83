import { MAX_CONCURRENT_EDIT_COUNT } from '../../src/services/sync/takeIndependentEdits';
import { buildProduct } from '../support/buildProduct';
import { getAdminFirestore } from '../support/emulator';
import { seedProducts } from '../support/seedCatalog';
import {
  closeDevices,
  deleteServerProducts,
  getServerProduct,
  listServerDocuments,
  listServerProducts,
  openDevice,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

afterEach(closeDevices);

function buildChanges(count) {
  return Array.from({ length: count }, (_item, index) => ({
    input: { name: `Item ${index}`, sku: `SKU-${index}`, priceMinor: 100, stock: 1, taxIds: [] },
  }));
}

it('uploads every product but the one whose SKU another device took', async () => {
  const device = await openDevice();
  device.setConnected(false);
  await device.catalog.saveProducts(buildChanges(45));
  await seedProducts(getAdminFirestore(), [buildProduct({ ownerId: device.uid, sku: 'sku-7' })]);

  device.setConnected(true);
  await device.connection.flushOutbox();

  expect(await listServerProducts(device.uid)).toHaveLength(45);
  expect(device.notices).toMatchObject([{ title: "“Item 7” wasn't added" }]);
});

it('changes the SKUs of more products than one transaction may check', async () => {
  const device = await openDevice();
  await device.catalog.saveProducts(buildChanges(25));

  await device.catalog.saveProducts(
    device
      .listProducts()
      .map((original) => ({ original, input: { ...original, sku: `NEW-${original.sku}` } })),
  );
  await device.connection.flushOutbox();

  const products = await listServerProducts(device.uid);
  expect(products.filter(({ sku }) => sku.startsWith('NEW-'))).toHaveLength(25);
  expect(await listServerDocuments('skuReservations', device.uid)).toHaveLength(25);
});

it('receives a change that another device made during the upload', async () => {
  const device = await openDevice();
  const otherProduct = buildProduct({ ownerId: device.uid });

  await device.catalog.saveProducts(buildChanges(25));
  await seedProducts(getAdminFirestore(), [otherProduct]);
  await waitUntil(() => device.getProduct(otherProduct.id));

  expect(device.listProducts()).toHaveLength(26);
});

it('sends a flushed product ahead of the rest of an offline import', async () => {
  const device = await openDevice();
  device.setConnected(false);
  await device.catalog.saveProducts(buildChanges(2 * MAX_CONCURRENT_EDIT_COUNT));
  const product = await device.addProduct();

  device.setConnected(true);
  await device.connection.flushProducts([product.id]);
  const { pendingCount } = device.connection;
  device.setConnected(false);

  expect(await getServerProduct(product.id)).toEqual(product);
  expect(pendingCount).toBeGreaterThanOrEqual(MAX_CONCURRENT_EDIT_COUNT);
  await deleteServerProducts(device.uid);
});

it('rejects the flush of an edited product while offline', async () => {
  const device = await openDevice();
  device.setConnected(false);
  const product = await device.addProduct();

  await expect(device.connection.flushProducts([product.id])).rejects.toMatchObject({
    code: 'offline',
  });
});
