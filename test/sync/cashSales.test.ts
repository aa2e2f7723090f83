import { getAdminFirestore } from '../support/emulator';
import {
  buildCashSale,
  closeDevices,
  getServerProduct,
  listServerDocuments,
  openDevice,
  openDeviceWithProduct,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

afterEach(closeDevices);

/** Returns a list that receives each distinct stock count that `device` shows from now on. */
function recordShownStocks(device, productId) {
  const stocks = [device.getProduct(productId).stock];
  device.session.catalog.subscribe(() => {
    const { stock } = device.getProduct(productId);
    if (stock !== stocks.at(-1)) stocks.push(stock);
  });
  return stocks;
}

/** `recordCashSale` refuses a seller without a profile. Returns the function that restores it. */
async function makeServerRefuseSales(device) {
  const reference = getAdminFirestore().doc(`profiles/${device.uid}`);
  const profile = (await reference.get()).data();
  await reference.delete();
  return () => reference.set(profile);
}

it('lowers stock at once while offline, also after a restart', async () => {
  const { device, product } = await openDeviceWithProduct({ stock: 10 });
  const sale = buildCashSale(product, 3);
  device.setConnected(false);

  await device.cashSales.recordCashSale(sale);
  expect(device.getProduct(product.id).stock).toBe(7);

  await device.restart();
  expect(device.getProduct(product.id).stock).toBe(7);
  expect(device.cashSales.unsyncedSales).toEqual([sale]);
});

it('shows no other stock count while offline sales and edits sync', async () => {
  const device = await openDevice();
  device.setConnected(false);
  const product = await device.addProduct({ stock: 10 });
  await device.cashSales.recordCashSale(buildCashSale(product, 3));
  await device.editProduct(product.id, { priceMinor: 300 });
  await device.cashSales.recordCashSale(buildCashSale(product, 2));
  const shownStocks = recordShownStocks(device, product.id);

  device.setConnected(true);
  await device.waitUntilSynced();

  expect(shownStocks).toEqual([5]);
  expect(await getServerProduct(product.id)).toMatchObject({ stock: 5 });
});

it('records a sale once when it is submitted twice', async () => {
  const { device, product } = await openDeviceWithProduct({ stock: 10 });
  const sale = buildCashSale(product);
  device.setConnected(false);

  await Promise.all([device.cashSales.recordCashSale(sale), device.cashSales.recordCashSale(sale)]);

  expect(device.cashSales.unsyncedSales).toHaveLength(1);
  expect(device.getProduct(product.id).stock).toBe(9);
});

it('counts a sale once when its response is lost and the app restarts', async () => {
  const { device, product } = await openDeviceWithProduct({ stock: 10 });
  device.functionsProxy.setMode('drop_responses');
  await device.cashSales.recordCashSale(buildCashSale(product, 3));
  await waitUntil(async () => (await getServerProduct(product.id)).stock === 7);

  await device.restart();
  const shownStocks = recordShownStocks(device, product.id);
  device.functionsProxy.setMode('forward');
  await device.waitUntilSynced();

  expect(shownStocks).toEqual([7]);
  expect(await listServerDocuments('transactions', device.uid)).toHaveLength(1);
  expect(await getServerProduct(product.id)).toMatchObject({ stock: 7 });
});

it('sends a custom amount, which has no product', async () => {
  const { device, product } = await openDeviceWithProduct();

  await device.cashSales.recordCashSale(buildCashSale({ ...product, id: undefined }));
  await device.waitUntilSynced();

  expect(await listServerDocuments('transactions', device.uid)).toMatchObject([{ status: 'paid' }]);
});

it('sends product edits while the functions are unreachable', async () => {
  const { device, product } = await openDeviceWithProduct();
  device.functionsProxy.setMode('refuse');
  await device.cashSales.recordCashSale(buildCashSale(product));

  await device.editProduct(product.id, { priceMinor: 300 });
  await waitUntil(() => device.connection.pendingCount === 1);

  expect(await getServerProduct(product.id)).toMatchObject({ priceMinor: 300 });
});

describe('a sale that the server refuses', () => {
  it('is kept, and blocks neither a later edit nor a flush', async () => {
    const { device, product } = await openDeviceWithProduct({ stock: 10 });
    await makeServerRefuseSales(device);
    await device.cashSales.recordCashSale(buildCashSale(product));
    await device.editProduct(product.id, { priceMinor: 300 });

    await device.connection.flushOutbox();

    expect(await getServerProduct(product.id)).toMatchObject({ priceMinor: 300, stock: 10 });
    expect(device.getProduct(product.id).stock).toBe(9);
    expect(device.cashSales.unsyncedSales).toHaveLength(1);
  });

  it('is reported once, and sent again until the server accepts it', async () => {
    const { device, product } = await openDeviceWithProduct({ stock: 10 });
    const restoreServer = await makeServerRefuseSales(device);
    await device.cashSales.recordCashSale(buildCashSale(product));
    await device.connection.flushOutbox();
    device.enterForeground();
    await device.connection.flushOutbox();

    await restoreServer();
    await device.waitUntilSynced();

    expect(await getServerProduct(product.id)).toMatchObject({ stock: 9 });
    expect(device.notices).toMatchObject([{ title: "A cash sale hasn't synced yet" }]);
  });
});
