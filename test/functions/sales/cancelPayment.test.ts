import { randomUUID } from 'node:crypto';

import { PAYMENT_TIMEOUT_MS, setUpSale, SHORT_TIMEOUT } from './support/setUpSale';

it('aborts the payment on the terminal', async () => {
  const sale = await setUpSale({ payment: 'manual' });
  const payment = sale.collect();
  await sale.waitUntilPending();

  expect(await sale.cancel()).toMatchObject({ status: 'cancelled', hasUnresolvedAttempt: false });
  await payment;
  expect(await sale.listOperations()).toMatchObject([{ status: 'aborted' }]);
});

it('returns the paid sale when the card was charged first', async () => {
  const sale = await setUpSale({ payment: 'approve_late' });
  await sale.collectUntilTimeout();
  await sale.pressButton('approve');

  expect((await sale.cancel()).status).toBe('paid');
});

it('stops a payment that it overtakes', async () => {
  const { cancel, collect, listOperations } = await setUpSale();
  await cancel();

  expect((await collect()).status).toBe('cancelled');
  expect(await listOperations()).toEqual([]);
});

it('stops a payment that is stored but not yet sent', async () => {
  const { shop, cancel, collect, listOperations } = await setUpSale();
  const slowTerminal = { ...shop.adapter, getStatus: () => cancel().then(() => 'online') };

  const sale = await collect({ getTerminal: () => slowTerminal });

  expect(sale).toMatchObject({ status: 'cancelled', hasUnresolvedAttempt: false });
  expect(await listOperations()).toEqual([]);
});

it('aborts a Retry that starts while it queries the earlier attempt', async () => {
  const { shop, order, ...sale } = await setUpSale({ payment: 'silent' });
  await sale.collectUntilTimeout();
  await sale.setBehavior({ payment: 'manual' });
  let retry;
  const racingTerminal = {
    ...shop.adapter,
    async queryOutcome(request) {
      if (!retry) {
        retry = sale.collect();
        await sale.waitUntilPending();
      }
      return shop.adapter.queryOutcome(request);
    },
  };

  const result = await shop.call('cancelPayment', order, { getTerminal: () => racingTerminal });

  expect(result).toMatchObject({ status: 'cancelled', hasUnresolvedAttempt: false });
  await retry;
});

it('goes through while the outcome is unknown', async () => {
  const { cancel, collectUntilTimeout } = await setUpSale({ payment: 'silent' });
  await collectUntilTimeout();

  expect(await cancel()).toMatchObject({ status: 'cancelled', hasUnresolvedAttempt: true });
});

it.each(['approve_late', 'deliver_late'])(
  'reverses sale A when its approval arrives after sale B is paid (%s)',
  async (payment) => {
    const { shop, order, ...saleA } = await setUpSale({ payment });
    const paymentA = saleA.collect();
    await saleA.waitUntilPending();
    await saleA.cancel();
    await saleA.setBehavior({ payment: 'approve' });
    const orderB = { ...order, transactionId: randomUUID(), attemptId: randomUUID() };
    const saleB = await shop.call('collectPayment', orderB);

    await saleA.pressButton('approve');

    expect(saleB.status).toBe('paid');
    expect(await paymentA).toMatchObject({ status: 'cancelled', notice: 'reversed_after_cancel' });
    expect([await saleA.getChargedMinor(), await saleA.getStock()]).toEqual([2400, 8]);
  },
);

describe('the reversal of a cancelled sale', () => {
  async function approveAfterCancel(reversal) {
    const sale = await setUpSale({ payment: 'approve_late', reversal });
    await sale.collectUntilTimeout();
    await sale.cancel();
    await sale.pressButton('approve');
    return sale;
  }
  const countReversals = (operations) =>
    operations.filter(({ type }) => type === 'reversal').length;

  it('is sent once by concurrent checks', async () => {
    const { check, listOperations } = await approveAfterCancel('approve');

    await Promise.all([check(), check()]);

    expect(countReversals(await listOperations())).toBe(1);
  });

  it('tells the seller when the terminal refuses it', async () => {
    const { check } = await approveAfterCancel('decline');

    expect(await check()).toMatchObject({ notice: 'reversal_failed', hasUnresolvedAttempt: true });
  });

  it('is sent again after a failure', async () => {
    const { check, setBehavior, getChargedMinor } = await approveAfterCancel('busy');
    await check();
    await setBehavior({ reversal: 'approve' });

    expect((await check()).notice).toBe('reversed_after_cancel');
    expect(await getChargedMinor()).toBe(0);
  });

  it('is not sent again while its outcome is unknown', async () => {
    const { shop, transactionId, check, listOperations } = await approveAfterCancel('silent');
    await shop.call('checkPayment', { transactionId }, SHORT_TIMEOUT);
    shop.advanceClock(PAYMENT_TIMEOUT_MS);

    expect((await check()).hasUnresolvedAttempt).toBe(true);
    expect(countReversals(await listOperations())).toBe(1);
  });

  it.each([
    [false, 'reversed'],
    [true, 'not_reversed'],
  ])('ends when the seller records wasCharged: %s', async (wasCharged, status) => {
    const { shop, transactionId, check } = await approveAfterCancel('decline');
    await check();

    const sale = await shop.call('recordPaymentResult', { transactionId, wasCharged });

    expect(sale).toMatchObject({ attempts: [{ status }], hasUnresolvedAttempt: false });
  });
});
