import {
  buildCashSale,
  closeDevices,
  getServerProduct,
  listServerDocuments,
  listServerProducts,
  openDeviceWithProduct,
  openTwoDevices,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

afterEach(closeDevices);

/** Leaves a create, two stock edits, a sale and a delete in the outbox. The stock ends at 14. */
async function fillOutbox(device, product) {
  device.setConnected(false);
  const added = await device.addProduct({ name: 'Tea', sku: 'TEA' });
  await device.editProduct(product.id, { stock: 15 });
  await device.cashSales.recordCashSale(buildCashSale(product, 2));
  await device.editProduct(product.id, { stock: 14 });
  await device.catalog.deleteProduct(added.id);
}

async function expectAppliedOnce(device, product) {
  expect(await listServerProducts(device.uid)).toMatchObject([{ id: product.id, stock: 14 }]);
  expect(device.listProducts()).toMatchObject([{ id: product.id, stock: 14 }]);
  expect(await listServerDocuments('transactions', device.uid)).toHaveLength(1);
}

it('applies each edit and sale once, with no notice, when the outbox is replayed twice', async () => {
  const { device, product } = await openDeviceWithProduct({ stock: 10 });
  await fillOutbox(device, product);
  const valuesBeforeReplay = new Map(device.storage.values);
  device.setConnected(true);
  await device.waitUntilSynced();

  await device.kill();
  device.storage.values = valuesBeforeReplay;
  await device.launch();
  await device.waitUntilSynced();

  await expectAppliedOnce(device, product);
  expect(device.notices).toEqual([]);
});

it.each([0, 1, 2, 3, 4, 6, 8, 10])(
  'loses and repeats nothing when killed after %d storage writes of a replay',
  async (writeCount) => {
    const { device, product } = await openDeviceWithProduct({ stock: 10 });
    await fillOutbox(device, product);
    device.storage.remainingWriteCount = writeCount;
    device.setConnected(true);
    await waitUntil(() => device.storage.remainingWriteCount < 0);

    await device.kill();
    device.storage.remainingWriteCount = Infinity;
    device.setConnected(false);
    await device.launch();
    expect(device.listProducts()).toMatchObject([{ id: product.id, stock: 14 }]);

    device.setConnected(true);
    await device.waitUntilSynced();
    await expectAppliedOnce(device, product);
  },
);

describe('a full store', () => {
  it('rejects an edit and shows the old value', async () => {
    const { device, product } = await openDeviceWithProduct();
    device.storage.remainingWriteCount = 0;

    await expect(device.editProduct(product.id, { priceMinor: 300 })).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(device.getProduct(product.id).priceMinor).toBe(250);
  });

  it('rejects a cash sale and leaves the stock', async () => {
    const { device, product } = await openDeviceWithProduct({ stock: 10 });
    device.storage.remainingWriteCount = 0;

    await expect(device.cashSales.recordCashSale(buildCashSale(product))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(device.getProduct(product.id).stock).toBe(10);
  });

  it('shows a remote change, tells the seller, and stores it once there is room', async () => {
    const { device, otherDevice, product } = await openTwoDevices();
    device.storage.remainingWriteCount = 0;

    await otherDevice.editProduct(product.id, { name: 'Soy Milk' });
    await waitUntil(() => device.getProduct(product.id).name === 'Soy Milk' && device.notices[0]);
    device.storage.remainingWriteCount = Infinity;
    await waitUntil(() => [...device.storage.values.values()].join().includes('Soy Milk'));

    expect(device.notices).toMatchObject([{ title: "Couldn't store your products on this phone" }]);
  });
});

it('stores nothing after the session has ended', async () => {
  const { device, product } = await openDeviceWithProduct();
  await device.kill();
  device.storage.writes = [];

  await expect(device.editProduct(product.id, { priceMinor: 300 })).rejects.toMatchObject({
    code: 'storage_failed',
  });
  expect(device.storage.writes).toEqual([]);
  expect(await getServerProduct(product.id)).toEqual(product);
});
