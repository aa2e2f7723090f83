import fixture from './fixtures/v1/device.json';
import { closeDevices, createDevice } from './support/devices';
import { waitForImport } from './support/importCsv';
import { launchAllStores } from './support/launchAllStores';

afterEach(closeDevices);

/** Opens the fixture offline, so that everything shown comes from it. */
async function openFixture() {
  const device = createDevice('fixture-seller');
  device.storage.values = new Map(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  device.setConnected(false);
  device.firestoreProxy.setMode('stall');
  device.functionsProxy.setMode('refuse');
  return { device, session: await launchAllStores(device) };
}

describe('device data of format version 1', () => {
  it('opens the products with the outbox applied', async () => {
    const { device, session } = await openFixture();
    await waitForImport(session.productImport);

    expect(device.catalog.firstSync.status).toBe('ready');
    expect(device.listProducts()).toMatchObject([
      { name: 'Honey', priceMinor: 450 },
      { name: 'Oat Milk', sku: 'OAT-1', priceMinor: 300, stock: 12 },
      { name: 'Tea', stock: 4 },
    ]);
  });

  it('opens the unsynced cash sale', async () => {
    const { device } = await openFixture();

    expect(device.cashSales.unsyncedSales).toMatchObject([{ transactionId: 'fixture-cash-sale' }]);
  });

  it('resumes the import', async () => {
    const { session } = await openFixture();

    expect(await waitForImport(session.productImport)).toMatchObject({
      status: 'finished',
      createdCount: 1,
      rejections: [{ rowNumber: 3 }],
    });
  });

  it.each([
    [
      'profile',
      { profile: { businessName: 'Fixture shop', snapsBalance: 34 }, scanAdThreshold: 4 },
    ],
    ['taxes', { status: 'ready', taxes: [{ name: 'VAT', ratePct: 20 }] }],
    ['terminals', { pairedTerminal: { label: 'Counter' } }],
    ['cart', { lines: [{ nameSnapshot: 'Oat Milk' }, { nameSnapshot: 'Gift wrap' }] }],
    ['cancellations', { transactionIds: ['fixture-cancelled-sale'] }],
    ['recentProducts', { productIds: ['c04f2f7f-dfe4-4325-be88-e7d59de23f2a'] }],
    ['checklist', { isDismissed: true }],
    ['purchases', { pendingReceipts: [{ token: 'fixture-token' }] }],
  ])('opens the %s store', async (storeName, expectedState) => {
    const { session } = await openFixture();

    expect(session[storeName].getState()).toMatchObject(expectedState);
  });
});
