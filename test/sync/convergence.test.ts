import { isDeepStrictEqual } from 'node:util';

import { buildCatalogIndex, findProducts } from '@snaptill/domain';
import fc from 'fast-check';

import {
  buildCashSale,
  closeDevices,
  listServerDocuments,
  listServerProducts,
  openDevice,
} from './support/devices';
import { waitUntil } from './support/waitUntil';

// To explore further: SYNC_SEEDS=4,5,6 npm run test:sync
const SEEDS = (process.env.SYNC_SEEDS ?? '1,2,3').split(',').map(Number);
const STEP_COUNT = 60;
const INITIAL_STOCK = 100;

afterEach(closeDevices);

/** Edits never touch stock, so the model of a product's stock is its sales, whichever edit wins. */
const ACTIONS = {
  create: ({ device, amount }) =>
    device.addProduct({ stock: INITIAL_STOCK, name: `New ${amount}` }),
  editPrice: ({ device, product, amount }) =>
    device.editProduct(product.id, { priceMinor: amount }),
  editSku: ({ device, product, amount }) =>
    device.editProduct(product.id, { sku: `SKU-${amount % 4}` }).catch((error) => {
      if (error.code !== 'duplicate_sku') throw error;
    }),
  delete: ({ device, product }) =>
    device.listProducts().length > 2 && device.catalog.deleteProduct(product.id),
  async sell({ device, product, amount, sales }) {
    const sale = buildCashSale(product, 1 + (amount % 3));
    await device.cashSales.recordCashSale(sale);
    sales.push(sale);
  },
  disconnect: ({ device }) => device.setConnected(false),
  connect({ device }) {
    device.functionsProxy.setMode('forward');
    device.setConnected(true);
    device.enterForeground();
  },
  flush: ({ device }) => flushIfOnline(device),
  restart: ({ device }) => device.restart(),
  loseSaleResponses: ({ device }) => device.functionsProxy.setMode('drop_responses'),
  /** The server applies the outbox, and the app is killed before it stores any acknowledgement. */
  async loseAcknowledgements({ device }) {
    const values = new Map(device.storage.values);
    device.storage.writes = [];
    device.setConnected(true);
    await flushIfOnline(device);
    await device.kill();
    // The app waits for these writes before it sends a sale, so no kill can lose them.
    for (const { key, value } of device.storage.writes)
      if (key.includes('outbox')) values.set(key, value);
    device.storage.values = values;
    await device.launch();
  },
  skewClock({ device, amount }) {
    device.clockSkewMs = (amount - 500) * 60_000;
  },
};

function flushIfOnline(device) {
  return device.connection.flushOutbox().catch((error) => {
    if (error.code !== 'offline') throw error;
  });
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'sell', 'sell', 'editPrice', 'editPrice'),
  deviceIndex: fc.nat(1),
  amount: fc.nat(1_000),
});

function getExpectedStock(productId, sales) {
  const lines = sales.flatMap((sale) => sale.lines).filter((line) => line.productId === productId);
  return lines.reduce((stock, line) => stock - line.qty, INITIAL_STOCK);
}

it.each(SEEDS)('converges on the server and counts each sale once (seed %d)', async (seed) => {
  const firstDevice = await openDevice();
  for (const name of ['Tea', 'Jam', 'Soap'])
    await firstDevice.addProduct({ name, stock: INITIAL_STOCK });
  await firstDevice.waitUntilSynced();
  const devices = [firstDevice, await openDevice(firstDevice.uid)];
  const sales = [];

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    const device = devices[step.deviceIndex];
    const products = device.listProducts();
    const product = products[step.amount % products.length];
    await ACTIONS[product ? step.action : 'create']({
      device,
      product,
      amount: step.amount,
      sales,
    });

    for (const { id, stock } of device.listProducts()) {
      expect(stock).toBeGreaterThanOrEqual(getExpectedStock(id, sales));
    }
  }
  for (const device of devices) ACTIONS.connect({ device });
  for (const device of devices) await device.waitUntilSynced();

  const serverProducts = findProducts(
    buildCatalogIndex(await listServerProducts(firstDevice.uid)),
    '',
  );
  for (const device of devices) {
    const hasConverged = () =>
      isDeepStrictEqual(toJson(device.listProducts()), toJson(serverProducts));
    // On a timeout, the assertion below shows the difference.
    await waitUntil(hasConverged, { timeoutMs: 15_000 }).catch(() => undefined);
    expect(device.listProducts()).toEqual(serverProducts);
  }
  for (const { id, stock } of serverProducts) expect(stock).toBe(getExpectedStock(id, sales));
  expect(await listServerDocuments('transactions', firstDevice.uid)).toHaveLength(sales.length);
  const skus = serverProducts.flatMap(({ sku }) => sku ?? []);
  expect(new Set(skus).size).toBe(skus.length);
  expect(await listServerDocuments('skuReservations', firstDevice.uid)).toHaveLength(skus.length);
});

function toJson(value) {
  return JSON.parse(JSON.stringify(value));
}
