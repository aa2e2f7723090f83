import { getAdminFirestore } from '../support/emulator';
import {
  buildCashSale,
  closeDevices,
  getServerProduct,
  listServerProducts,
  openDevice,
  openDeviceWithProduct,
  openTwoDevices,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

afterEach(closeDevices);

describe('an offline edit', () => {
  it('is shown and marked as pending', async () => {
    const { device, product } = await openDeviceWithProduct();
    device.setConnected(false);

    await device.editProduct(product.id, { priceMinor: 300 });

    expect(device.getProduct(product.id).priceMinor).toBe(300);
    expect([...device.catalog.pendingProductIds]).toEqual([product.id]);
    expect(device.connection.pendingCount).toBe(1);
  });

  it('reaches the server once the connection is back', async () => {
    const { device, product } = await openDeviceWithProduct();
    device.setConnected(false);
    await device.editProduct(product.id, { priceMinor: 300 });

    device.setConnected(true);
    await device.waitUntilSynced();

    expect(await getServerProduct(product.id)).toMatchObject({ priceMinor: 300 });
    expect(device.catalog.pendingProductIds.size).toBe(0);
  });

  it('survives a restart, with the creates and deletes around it', async () => {
    const { device, product } = await openDeviceWithProduct();
    device.setConnected(false);
    const added = await device.addProduct({ name: 'Tea' });
    const edited = await device.editProduct(added.id, { stock: 4 });
    await device.catalog.deleteProduct(product.id);

    await device.restart();
    expect(device.listProducts()).toEqual([edited]);

    device.setConnected(true);
    await device.waitUntilSynced();
    expect(await listServerProducts(device.uid)).toEqual([edited]);
  });
});

it('clears an optional field on the server', async () => {
  const { device, product } = await openDeviceWithProduct({ category: 'Dairy' });

  await device.editProduct(product.id, { category: undefined });
  await device.waitUntilSynced();

  expect(await getServerProduct(product.id)).not.toHaveProperty('category');
});

it('shows an edit and a deletion on the other device', async () => {
  const { device, otherDevice, product } = await openTwoDevices();

  const edited = await device.editProduct(product.id, { name: 'Soy Milk' });
  await waitUntil(() => otherDevice.getProduct(product.id).name === 'Soy Milk');
  expect(otherDevice.listProducts()).toEqual([edited]);

  await device.catalog.deleteProduct(product.id);
  await waitUntil(() => !otherDevice.getProduct(product.id));
  expect(otherDevice.listProducts()).toEqual([]);
});

it("keeps another device's sale when a price edit is saved", async () => {
  const { device, otherDevice, product } = await openTwoDevices({ stock: 2 });
  await otherDevice.cashSales.recordCashSale(buildCashSale(product));
  await waitUntil(() => device.getProduct(product.id).stock === 1);

  await device.catalog.saveProduct({ original: product, input: { ...product, priceMinor: 300 } });
  await device.waitUntilSynced();

  expect(await getServerProduct(product.id)).toMatchObject({ stock: 1, priceMinor: 300 });
});

describe('a conflict', () => {
  it('keeps the later edit and tells the seller whose edit lost', async () => {
    const { device, otherDevice, product } = await openTwoDevices();
    device.setConnected(false);
    await device.editProduct(product.id, { priceMinor: 300 });
    otherDevice.clockSkewMs = 1_000;
    await otherDevice.editProduct(product.id, { priceMinor: 400 });
    await otherDevice.waitUntilSynced();

    device.setConnected(true);
    await device.waitUntilSynced();

    expect(device.getProduct(product.id).priceMinor).toBe(400);
    expect(device.notices).toEqual([
      {
        tone: 'warning',
        title: "Your change to “Oat Milk” wasn't kept",
        detail: 'It was edited more recently on another device.',
      },
    ]);
  });

  it('keeps the fields of the earlier edit that the later one did not change', async () => {
    const { device, otherDevice, product } = await openTwoDevices();
    device.setConnected(false);
    await otherDevice.editProduct(product.id, { name: 'Soy Milk', priceMinor: 400 });
    await otherDevice.waitUntilSynced();
    device.clockSkewMs = 1_000;
    await device.editProduct(product.id, { priceMinor: 300 });

    device.setConnected(true);
    await device.waitUntilSynced();

    expect(await getServerProduct(product.id)).toMatchObject({ name: 'Soy Milk', priceMinor: 300 });
  });

  it('does not restore a product that another device deleted', async () => {
    const { device, otherDevice, product } = await openTwoDevices();
    device.setConnected(false);
    await otherDevice.catalog.deleteProduct(product.id);
    await otherDevice.waitUntilSynced();
    await device.editProduct(product.id, { priceMinor: 300 });

    device.setConnected(true);
    await device.waitUntilSynced();

    expect(device.listProducts()).toEqual([]);
    expect(device.notices).toMatchObject([{ detail: 'This product no longer exists.' }]);
  });
});

it('applies an edit from a device whose clock is a year behind', async () => {
  const { device, product } = await openDeviceWithProduct();
  device.clockSkewMs = -365 * 24 * 3_600_000;

  await device.editProduct(product.id, { priceMinor: 300 });
  await device.waitUntilSynced();

  expect(await getServerProduct(product.id)).toMatchObject({ priceMinor: 300 });
});

it('rolls back only the edit that the rules refuse, and shows a toast', async () => {
  const { device, product } = await openDeviceWithProduct();
  device.setConnected(false);
  await device.editProduct(product.id, { priceMinor: 300 });
  const added = await device.addProduct({ name: 'Tea' });
  await getAdminFirestore().doc(`products/${product.id}`).update({ ownerId: 'another-seller' });

  device.setConnected(true);
  await device.waitUntilSynced();

  expect(device.getProduct(product.id).priceMinor).toBe(250);
  expect(await getServerProduct(added.id)).toEqual(added);
  expect(device.notices).toMatchObject([
    { tone: 'error', detail: 'The server refused this change.' },
  ]);
});

it("shows none of one seller's data to the next on the same device", async () => {
  const { device } = await openDeviceWithProduct();
  device.setConnected(false);
  await device.addProduct({ name: 'Unsynced' });
  await device.kill();

  device.uid = (await openDevice()).uid;
  await device.launch();

  expect(device.listProducts()).toEqual([]);
  expect(device.connection.pendingCount).toBe(0);
});
