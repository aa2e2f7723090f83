import { randomUUID } from 'node:crypto';

import { getAdminFirestore } from '../../support/emulator';
import { buildLine, buildOrder } from './support/createShop';
import { setUpSale } from './support/setUpSale';

it('marks an approved sale paid, with the totals and the reference of the terminal', async () => {
  const { collect, listOperations } = await setUpSale();

  const sale = await collect();

  const [charge] = await listOperations();
  expect(sale).toMatchObject({
    status: 'paid',
    totalMinor: 2400,
    subtotalNetMinor: 2000,
    taxIds: ['vat'],
    receiptNumber: 1,
    paymentRef: charge.id,
    hasUnresolvedAttempt: false,
  });
  expect(charge.approvedMinor).toBe(2400);
});

it('stores the attempt before the terminal answers', async () => {
  const { shop, transactionId, collect, waitUntilPending, pressButton } = await setUpSale({
    payment: 'manual',
  });
  const payment = collect();
  await waitUntilPending();

  const sale = await shop.getSale(transactionId);

  await pressButton('approve');
  await payment;
  expect(sale).toMatchObject({ status: 'awaiting_payment', attempts: [{ status: 'open' }] });
});

it('keeps the business name at the time of the sale', async () => {
  const { shop, collect, check } = await setUpSale();
  await collect();

  await getAdminFirestore().doc(`profiles/${shop.uid}`).update({ businessName: 'Renamed' });

  expect((await check()).businessName).toBe('Corner Shop');
});

it.each(['collect', 'payCash'])('stores no sale of a deleted account on %s', async (pay) => {
  const sale = await setUpSale();
  await getAdminFirestore().doc(`profiles/${sale.shop.uid}`).delete();

  await expect(sale[pay]()).rejects.toMatchObject({ reason: 'profile_missing' });
  expect(await sale.shop.listSales()).toEqual([]);
});

it.each([
  ['decline', 'card_refused'],
  ['busy', 'terminal_busy'],
  ['offline', 'terminal_unavailable'],
])('declines with a plain reason when the terminal mode is %s', async (payment, declineReason) => {
  const { collect, getStock } = await setUpSale({ payment });

  const sale = await collect();

  expect(sale).toMatchObject({ status: 'declined', declineReason, hasUnresolvedAttempt: false });
  expect(await getStock()).toBe(10);
});

it('sends the payment again on Retry after a decline', async () => {
  const { collect, setBehavior, listOperations } = await setUpSale({ payment: 'decline' });
  await collect();
  await setBehavior({ payment: 'approve' });

  const sale = await collect();

  expect([sale.status, sale.declineReason]).toEqual(['paid', undefined]);
  expect((await listOperations()).map(({ status }) => status)).toEqual(['declined', 'approved']);
});

it('sends one request when Collect payment is pressed twice', async () => {
  const { collect, listOperations, getStock } = await setUpSale();

  await Promise.all([collect(), collect()]);

  expect(await listOperations()).toHaveLength(1);
  expect(await getStock()).toBe(8);
});

it('sends nothing for a repeated attemptId', async () => {
  const { shop, order, listOperations } = await setUpSale({ payment: 'decline' });
  const request = { ...order, attemptId: randomUUID() };
  await shop.call('collectPayment', request);

  await shop.call('collectPayment', request);

  expect(await listOperations()).toHaveLength(1);
});

it('does not charge a paid sale again', async () => {
  const { collect, getChargedMinor } = await setUpSale();
  await collect();

  expect(await collect()).toMatchObject({ status: 'paid', receiptNumber: 1 });
  expect(await getChargedMinor()).toBe(2400);
});

it.each(['drop_response', 'garbage'])('pays once after an approval with %s', async (payment) => {
  const { collect, getChargedMinor, getStock } = await setUpSale({ payment });

  expect((await collect()).status).toBe('paid');
  expect([await getChargedMinor(), await getStock()]).toEqual([2400, 8]);
});

it('reverses a partial approval and declines the sale', async () => {
  const { collect, getChargedMinor } = await setUpSale({ payment: 'partial' });

  expect(await collect()).toMatchObject({
    status: 'declined',
    declineReason: 'partial_approval',
    attempts: [{ status: 'reversed' }],
    hasUnresolvedAttempt: false,
  });
  expect(await getChargedMinor()).toBe(0);
});

it('completes a zero total without the terminal', async () => {
  const { shop } = await setUpSale();
  const order = buildOrder([buildLine(await shop.addProduct({ priceMinor: 0 }))]);

  const sale = await shop.call(
    'collectPayment',
    { ...order, attemptId: randomUUID() },
    { getTerminal: () => undefined },
  );

  expect(sale).toMatchObject({ status: 'paid', receiptNumber: 1, attempts: [] });
});

it('refuses a Retry whose lines differ from the stored ones', async () => {
  const { shop, order, product, collect } = await setUpSale({ payment: 'decline' });
  await collect();
  const request = { ...order, lines: [buildLine(product, 3)], attemptId: randomUUID() };

  await expect(shop.call('collectPayment', request)).rejects.toMatchObject({
    reason: 'order_changed',
  });
});

it('stores no sale when terminals are unconfigured', async () => {
  const { shop, collect } = await setUpSale();

  await expect(collect({ getTerminal: () => undefined })).rejects.toMatchObject({
    reason: 'terminals_unconfigured',
  });
  expect(await shop.listSales()).toEqual([]);
});
