import { randomUUID } from 'node:crypto';

import { buildSaleSummary, computeRefund } from '@snaptill/domain';

import { fetchSalesForExport } from '../../src/services/sales/fetchSalesForExport';
import { subscribeToSummaries } from '../../src/services/sales/subscribeToSummaries';
import { buildSale } from '../support/createSalesContext';
import { getAdminFirestore } from '../support/emulator';
import { closeDevices, openDevice } from './support/devices';

const MARCH = { fromLocalDate: '2026-03-01', toLocalDate: '2026-03-31' };

let uid;
let firestore;

async function storeDocument(collectionName, document) {
  const { id = randomUUID() } = document;
  await getAdminFirestore()
    .doc(`${collectionName}/${id}`)
    .set({ ...document, ownerId: uid });
  return document;
}

function storeSale(isoTime) {
  const sale = buildSale({ paidAt: Date.parse(isoTime), utcOffsetMinutes: 0 });
  return storeDocument('transactions', { ...sale, receiptNumber: 1 });
}

function storeRefund(sale, status) {
  const amounts = computeRefund(sale, [{ lineIndex: 0, qty: 1 }]);
  const fields = { id: randomUUID(), transactionId: sale.id, status, restock: false };
  return storeDocument('refunds', { ...sale, ...amounts, ...fields });
}

const listIds = (documents) => documents.map(({ id }) => id);

beforeEach(async () => {
  const device = await openDevice();
  uid = device.uid;
  firestore = device.session.services.firebase.firestore;
});

afterEach(closeDevices);

it("exports the period's sales across pages, oldest first", async () => {
  const sales = await Promise.all(
    ['03-01T00:00', '03-15T09:00', '03-15T10:00', '03-15T11:00', '03-31T23:59'].map((time) =>
      storeSale(`2026-${time}Z`),
    ),
  );
  await Promise.all([storeSale('2026-02-28T23:59Z'), storeSale('2026-04-01T00:00Z')]);

  const { transactions } = await fetchSalesForExport(firestore, uid, MARCH, 2);

  expect(listIds(transactions)).toEqual(listIds(sales));
});

it('exports only completed refunds', async () => {
  const sale = await storeSale('2026-03-15T09:00Z');
  const [completedRefund] = await Promise.all(
    ['completed', 'pending', 'failed'].map((status) => storeRefund(sale, status)),
  );

  const { refunds } = await fetchSalesForExport(firestore, uid, MARCH);

  expect(listIds(refunds)).toEqual([completedRefund.id]);
});

it('finds the counted sale among more ids than one query can take', async () => {
  const sale = await storeSale('2026-03-15T09:00Z');
  await storeDocument('salesSummaries', buildSaleSummary(sale));
  const cashSaleIds = [...Array.from({ length: 30 }, () => randomUUID()), sale.id];

  const firstSnapshot = await new Promise((onChange, onError) => {
    subscribeToSummaries(firestore, uid, { ...MARCH, cashSaleIds }, { onChange, onError });
  });

  expect(firstSnapshot).toMatchObject({ summaries: [{ saleCount: 1 }], countedSaleIds: [sale.id] });
});
