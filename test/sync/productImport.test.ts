import { randomUUID } from 'node:crypto';

import { createProductImportStore } from '../../src/stores/csv/createProductImportStore';
import { PAGE_SIZE } from '../../src/stores/csv/importJob';
import {
  buildCashSale,
  closeDevices,
  getServerProduct,
  listServerProducts,
  openDevice,
  openDeviceWithProduct,
} from './support/devices';
import { planCsv, waitForImport } from './support/importCsv';

afterEach(closeDevices);

function buildCsv(rowCount) {
  const lines = Array.from({ length: rowCount }, (_item, index) => `Bead ${index},0.10,4`);
  return ['Name,Price,Stock', ...lines].join('\n');
}

async function startImport(device, plan) {
  const store = await createProductImportStore(device.session);
  await store.getState().start('stock.csv', plan);
  return store;
}

async function restartImport(device) {
  device.storage.remainingWriteCount = Infinity;
  await device.restart();
  return waitForImport(await createProductImportStore(device.session));
}

/** Lets the next page reach the outbox, and fails the write that records this. */
function failAfterNextSave(device) {
  const { saveProducts } = device.catalog;
  device.session.catalog.setState({
    async saveProducts(changes) {
      device.session.catalog.setState({ saveProducts });
      await saveProducts(changes);
      device.storage.remainingWriteCount = 0;
    },
  });
}

async function openOfflineDevice() {
  const device = await openDevice();
  device.setConnected(false);
  return device;
}

it('writes products with their SKUs through the rules', async () => {
  const device = await openDevice();

  await waitForImport(await startImport(device, planCsv(device, 'Name,Price,SKU\nTea,2,T-1')));

  expect(await listServerProducts(device.uid)).toMatchObject([
    { name: 'Tea', priceMinor: 200, sku: 'T-1', ownerId: device.uid },
  ]);
});

it('creates no duplicate when it resumes at a page that was already saved', async () => {
  const device = await openOfflineDevice();
  failAfterNextSave(device);
  await waitForImport(await startImport(device, planCsv(device, buildCsv(PAGE_SIZE + 10))));
  expect(device.listProducts()).toHaveLength(PAGE_SIZE);

  const progress = await restartImport(device);

  expect(progress).toMatchObject({ status: 'finished', createdCount: PAGE_SIZE + 10 });
  expect(device.listProducts()).toHaveLength(PAGE_SIZE + 10);
});

it('does not double a stock change when it resumes', async () => {
  const { device, product } = await openDeviceWithProduct({ name: 'Tea', stock: 10 });
  failAfterNextSave(device);
  await waitForImport(await startImport(device, planCsv(device, 'Name,Price,Stock\nTea,2.50,25')));

  await restartImport(device);
  await device.waitUntilSynced();

  expect(await getServerProduct(product.id)).toMatchObject({ stock: 25 });
});

it('pauses when storage fails, and finishes on resume', async () => {
  const device = await openOfflineDevice();
  failAfterNextSave(device);
  const store = await startImport(device, planCsv(device, buildCsv(3)));
  expect(await waitForImport(store)).toMatchObject({ status: 'paused' });

  device.storage.remainingWriteCount = Infinity;
  store.getState().resume();

  expect(await waitForImport(store)).toMatchObject({ status: 'finished', createdCount: 3 });
});

it('keeps a sale that was made after the preview', async () => {
  const { device, product } = await openDeviceWithProduct({ name: 'Tea', stock: 10 });
  device.setConnected(false);
  const plan = planCsv(device, 'Name,Price,Stock\nTea,2.50,25');
  await device.cashSales.recordCashSale(buildCashSale(product, 2));

  await waitForImport(await startImport(device, plan));

  expect(device.getProduct(product.id).stock).toBe(23);
});

it('rejects only the row whose SKU was taken after the preview', async () => {
  const device = await openOfflineDevice();
  const plan = planCsv(device, 'Name,Price,SKU\nTea,2,A\nJam,3,B\nOil,4,C');
  await device.addProduct({ sku: 'B' });

  const progress = await waitForImport(await startImport(device, plan));

  expect(progress).toMatchObject({
    createdCount: 2,
    rejections: [{ rowNumber: 3, name: 'Jam', reason: expect.stringMatching(/SKU/) }],
  });
});

it('keeps its rejections, and no second notice, across a restart', async () => {
  const device = await openOfflineDevice();
  await waitForImport(await startImport(device, planCsv(device, 'Name,Price\nTea,2\nJam,')));

  const progress = await restartImport(device);

  expect(progress).toMatchObject({ status: 'finished', rejections: [{ rowNumber: 3 }] });
  expect(device.notices).toMatchObject([{ title: '1 product imported' }]);
});

it('does not resume after it was stopped', async () => {
  const device = await openOfflineDevice();
  const store = await startImport(device, planCsv(device, buildCsv(PAGE_SIZE * 3)));

  store.getState().stop();
  const { status, createdCount } = await waitForImport(store);

  expect(status).toBe('stopped');
  expect(await restartImport(device)).toBeUndefined();
  expect(device.listProducts()).toHaveLength(createdCount);
});

it('stores a page of the largest products in under 2 MB', async () => {
  const device = await openOfflineDevice();
  const taxIds = Array.from({ length: 50 }, () => randomUUID());
  const created = Array.from({ length: PAGE_SIZE }, (_item, index) => {
    const code = `${index}`.padEnd(64, '茶');
    const texts = {
      name: '茶'.repeat(120),
      category: '茶'.repeat(60),
      description: '茶'.repeat(1000),
    };
    const input = { ...texts, sku: code, barcode: code, priceMinor: 1, stock: 1, taxIds };
    return { rowNumber: index + 2, input };
  });

  const store = await startImport(device, { ...planCsv(device, buildCsv(1)), created });

  expect(Buffer.byteLength([...device.storage.values.values()].join(''))).toBeGreaterThan(1e6);
  // Seller storage refuses a larger value, which would pause the import.
  expect(await waitForImport(store)).toMatchObject({ status: 'finished', createdCount: PAGE_SIZE });
});
