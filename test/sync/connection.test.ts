import {
  closeDevices,
  createDevice,
  getServerProduct,
  openDeviceWithProduct,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

afterEach(closeDevices);

it('stays online throughout a normal launch', async () => {
  const device = await createDevice().launch();
  const onlineStates = new Set([device.connection.isOnline]);
  device.session.connection.subscribe(({ isOnline }) => onlineStates.add(isOnline));

  await device.waitUntilSynced();

  expect([...onlineStates]).toEqual([true]);
});

it('goes offline when the server is unreachable on a live link, and recovers by itself', async () => {
  const { device, product } = await openDeviceWithProduct();

  device.firestoreProxy.setMode('refuse');
  await waitUntil(() => !device.connection.isOnline);
  await device.editProduct(product.id, { priceMinor: 300 });
  device.firestoreProxy.setMode('forward');
  await device.waitUntilSynced();

  expect(device.connection.isOnline).toBe(true);
  expect(await getServerProduct(product.id)).toMatchObject({ priceMinor: 300 });
});

it('opens from storage while the server sends nothing', async () => {
  const { device, product } = await openDeviceWithProduct();
  device.firestoreProxy.setMode('stall');
  device.functionsProxy.setMode('stall');

  await device.restart();

  expect(device.listProducts()).toEqual([product]);
  expect(device.catalog.firstSync.status).toBe('ready');
});

it('keeps the mirror when the SDK reports an empty cache', async () => {
  const { device, product } = await openDeviceWithProduct();
  device.firestoreProxy.setMode('refuse');

  await device.restart();
  await waitUntil(() => !device.connection.isOnline);

  expect(device.listProducts()).toEqual([product]);
});

it('refuses to flush a pending edit while offline', async () => {
  const { device, product } = await openDeviceWithProduct();
  device.setConnected(false);
  await device.editProduct(product.id, { priceMinor: 300 });

  await expect(device.connection.flushOutbox()).rejects.toMatchObject({ code: 'offline' });
});

it("rejects a call with the server's reason", async () => {
  const { device } = await openDeviceWithProduct();

  await expect(
    device.session.api.call('checkPayment', { transactionId: 'missing' }),
  ).rejects.toMatchObject({ name: 'AppError', code: 'not_found' });
});
