import {
  refundSchema,
  remoteSettingsSchema,
  salesSummarySchema,
  snapLedgerEntrySchema,
  terminalSchema,
  transactionSchema,
} from '@snaptill/domain';

import { SELLER_COLLECTIONS } from '../../functions/src/account/deleteAccount';
import { getAdminFirestore } from '../support/emulator';
import fixture from './fixtures/v1/firestore.json';
import { buildCashSale, closeDevices, openDevice } from './support/devices';

const OAT_MILK_ID = 'c04f2f7f-dfe4-4325-be88-e7d59de23f2a';
/** These belong to no seller, so writing them would affect other tests. */
const GLOBAL_COLLECTIONS = ['settings', 'accountDeletions'];

const getCollectionName = (path) => path.split('/')[0];

async function openFixture() {
  const db = getAdminFirestore();
  const batch = db.batch();
  for (const [path, data] of Object.entries(fixture)) {
    if (GLOBAL_COLLECTIONS.includes(getCollectionName(path))) continue;
    batch.set(db.doc(path), { ...data, syncedAt: data.syncedAt && new Date(data.syncedAt) });
  }
  await batch.commit();
  return openDevice('fixture-seller');
}

afterEach(closeDevices);

describe('Firestore documents of format version 1', () => {
  it('cover every collection', () => {
    expect(new Set(Object.keys(fixture).map(getCollectionName))).toEqual(
      new Set([...SELLER_COLLECTIONS, ...GLOBAL_COLLECTIONS, 'purchases']),
    );
  });

  it.each([
    ['transactions', transactionSchema],
    ['refunds', refundSchema],
    ['salesSummaries', salesSummarySchema],
    ['terminals', terminalSchema],
    ['snapLedger', snapLedgerEntrySchema],
    ['settings', remoteSettingsSchema],
  ])("match the app's schema for %s", (collectionName, schema) => {
    const [, data] = Object.entries(fixture).find(
      ([path]) => getCollectionName(path) === collectionName,
    );

    expect(data).toMatchObject(schema.parse(data));
  });

  it('sync to a new device', async () => {
    const device = await openFixture();

    expect(device.listProducts()).toMatchObject([{ name: 'Jam' }, { name: 'Oat Milk', stock: 9 }]);
    expect(device.session.taxes.getState().taxes).toMatchObject([{ name: 'VAT' }]);
    expect(device.session.profile.getState().profile.businessName).toBe('Fixture shop');
  });

  it('keep a tax name reserved', async () => {
    const { session } = await openFixture();

    await expect(
      session.taxes
        .getState()
        .saveTax({ name: 'vat', ratePct: 5, isActive: true, isDefault: false }),
    ).rejects.toMatchObject({ code: 'duplicate_tax_name' });
  });

  it('accept an edit of a product with a SKU', async () => {
    const device = await openFixture();

    await device.editProduct(OAT_MILK_ID, { priceMinor: 300 });
    await device.waitUntilSynced();

    expect(device.getProduct(OAT_MILK_ID).priceMinor).toBe(300);
  });

  it('continue the receipt numbers', async () => {
    const device = await openFixture();

    const sale = await device.session.api.call(
      'recordCashSale',
      buildCashSale(device.getProduct(OAT_MILK_ID)),
    );

    expect(sale.receiptNumber).toBe(2);
  });

  it('keep the terminal assigned', async () => {
    const { session } = await openFixture();

    expect(await session.api.call('discoverTerminals', {})).toMatchObject({
      terminals: [{ id: 'fixture-terminal', label: 'Counter' }],
    });
  });

  it('answer a repeated scan with its stored result', async () => {
    const { session } = await openFixture();
    const photoBase64 = Buffer.from([0xff, 0xd8, 0xff, 0]).toString('base64');

    expect(
      await session.api.call('recognizeProduct', {
        requestId: 'fixture-scan',
        photoBase64,
        categories: [],
      }),
    ).toMatchObject({ name: 'Dotted Notebook A5' });
  });
});
