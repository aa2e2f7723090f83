import {
  closeDevices,
  listServerDocuments,
  listServerProducts,
  openDevice,
  openDeviceWithProduct,
} from './support/devices';

afterEach(closeDevices);

it('accepts the SKU of a deleted product', async () => {
  const { device, product } = await openDeviceWithProduct({ sku: 'AB-1' });
  device.setConnected(false);
  await device.catalog.deleteProduct(product.id);
  const added = await device.addProduct({ sku: 'ab-1' });

  device.setConnected(true);
  await device.waitUntilSynced();

  expect(await listServerProducts(device.uid)).toEqual([added]);
});

it('frees the old SKU when a product takes another', async () => {
  const { device, product } = await openDeviceWithProduct({ sku: 'AB-1' });
  device.setConnected(false);
  await device.editProduct(product.id, { sku: 'AB-2' });
  await device.addProduct({ sku: 'AB-1' });

  device.setConnected(true);
  await device.waitUntilSynced();

  const products = await listServerProducts(device.uid);
  expect(products.map(({ sku }) => sku).sort()).toEqual(['AB-1', 'AB-2']);
});

it.each(['A/B 1', '__x__', 'ÉCLAIR-İ', '绿茶:1', '.'])('reserves the SKU %s', async (sku) => {
  const { device, product } = await openDeviceWithProduct({ sku });

  expect(await listServerDocuments('skuReservations', device.uid)).toEqual([
    { ownerId: device.uid, productId: product.id },
  ]);
});

it('gives a SKU to one of two racing devices and tells the other', async () => {
  const device = await openDevice();
  const devices = [device, await openDevice(device.uid)];
  devices.forEach((each) => each.setConnected(false));
  await devices[0].addProduct({ sku: 'ab-1 ' });
  await devices[1].addProduct({ sku: 'AB-1' });

  devices.forEach((each) => each.setConnected(true));
  await Promise.all(devices.map((each) => each.waitUntilSynced()));

  expect(await listServerProducts(device.uid)).toHaveLength(1);
  expect(devices.flatMap((each) => each.notices)).toMatchObject([
    { detail: 'Another product already has this SKU.' },
  ]);
});

it('gives a tax name to one of two racing devices', async () => {
  const device = await openDevice();
  const otherDevice = await openDevice(device.uid);
  const tax = { ratePct: 20, isActive: true, isDefault: false };

  const results = await Promise.allSettled([
    device.session.taxes.getState().saveTax({ ...tax, name: 'VAT' }),
    otherDevice.session.taxes.getState().saveTax({ ...tax, name: 'vat' }),
  ]);

  expect(await listServerDocuments('taxes', device.uid)).toHaveLength(1);
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['duplicate_tax_name']);
});
