import { DAY_MS, setUpSale } from './support/setUpSale';

async function setUpOverdueSale() {
  const sale = await setUpSale({ payment: 'silent' });
  await sale.collectUntilTimeout();
  sale.shop.advanceClock(DAY_MS);
  await sale.shop.reconcile();
  return sale;
}

const recordResult = ({ shop, transactionId }, wasCharged) =>
  shop.call('recordPaymentResult', { transactionId, wasCharged });

it('asks for a manual check when an attempt is unknown after a day', async () => {
  const { shop } = await setUpOverdueSale();

  expect(await shop.listSales()).toMatchObject([{ notice: 'needs_manual_check' }]);
});

it('pays the sale when the seller records a charge', async () => {
  const sale = await setUpOverdueSale();

  expect(await recordResult(sale, true)).toMatchObject({ status: 'paid', receiptNumber: 1 });
  expect(await sale.getStock()).toBe(8);
});

it('frees the sale when the seller records no charge', async () => {
  const sale = await recordResult(await setUpOverdueSale(), false);

  expect(sale).toMatchObject({ status: 'declined', hasUnresolvedAttempt: false });
  expect(sale.notice).toBeUndefined();
});

it('asks the seller to return a recorded charge on a cancelled sale', async () => {
  const sale = await setUpOverdueSale();
  await sale.cancel();

  expect(await recordResult(sale, true)).toMatchObject({
    status: 'cancelled',
    notice: 'reversal_failed',
    hasUnresolvedAttempt: false,
  });
});

it("prefers the terminal's answer to the seller's", async () => {
  const sale = await setUpSale({ payment: 'approve_late' });
  await sale.collectUntilTimeout();
  await sale.pressButton('approve');

  expect((await recordResult(sale, false)).status).toBe('paid');
});

it('is refused while the terminal reports the payment in progress', async () => {
  const sale = await setUpSale({ payment: 'approve_late' });
  await sale.collectUntilTimeout();

  await expect(recordResult(sale, false)).rejects.toMatchObject({ reason: 'payment_in_progress' });
});
