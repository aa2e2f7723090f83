import { randomUUID } from 'node:crypto';

import { setUpSale } from './support/setUpSale';

const refundId = randomUUID();
const refundFields = { selections: [{ lineIndex: 0, qty: 1 }], restock: true, utcOffsetMinutes: 0 };
let owner;
let other;

beforeAll(async () => {
  [owner, other] = await Promise.all([setUpSale(), setUpSale()]);
  await Promise.all([owner.collect(), other.collect()]);
  await owner.shop.call('refundSale', { ...owner.order, ...refundFields, refundId });
});

it.each([
  ['collectPayment', { attemptId: randomUUID() }],
  ['cancelPayment', {}],
  ['checkPayment', {}],
  ['recordPaymentResult', { wasCharged: true }],
  ['acknowledgePaymentNotice', {}],
  ['recordCashSale', { tenderedMinor: 2400, paidAt: 0 }],
  ['refundSale', { ...refundFields, refundId: randomUUID() }],
])("%s refuses another seller's transactionId", async (name, fields) => {
  await expect(other.shop.call(name, { ...owner.order, ...fields })).rejects.toMatchObject({
    reason: 'not_found',
  });
});

it.each([
  ['refundSale', refundFields],
  ['checkRefund', {}],
  ['recordRefundResult', { wasRefunded: true }],
])("%s refuses another seller's refundId", async (name, fields) => {
  await expect(
    other.shop.call(name, { ...other.order, ...fields, refundId }),
  ).rejects.toMatchObject({ reason: 'not_found' });
});

it("reconciles only the given seller's attempts", async () => {
  const sale = await setUpSale({ payment: 'approve_late' });
  await sale.collectUntilTimeout();
  await sale.pressButton('approve');

  await other.shop.reconcile();

  expect(await sale.shop.listSales()).toMatchObject([{ status: 'declined' }]);
});
