import { hasUnresolvedPayment } from '../../../functions/src/sales';
import { getAdminFirestore } from '../../support/emulator';
import { interruptAt, InterruptionError } from './support/interruptions';
import { DAY_MS, PAYMENT_TIMEOUT_MS, setUpSale, UNDELIVERED_AGE_MS } from './support/setUpSale';

describe('at the timeout', () => {
  it('aborts a payment that still waits for a card', async () => {
    const { collectUntilTimeout, listOperations } = await setUpSale({ payment: 'manual' });

    expect(await collectUntilTimeout()).toMatchObject({
      status: 'declined',
      declineReason: 'no_response',
      hasUnresolvedAttempt: false,
    });
    expect(await listOperations()).toMatchObject([{ status: 'aborted' }]);
  });

  it('leaves the attempt of a silent terminal unresolved', async () => {
    const { collectUntilTimeout } = await setUpSale({ payment: 'silent' });

    expect(await collectUntilTimeout()).toMatchObject({
      status: 'declined',
      declineReason: 'no_response',
      hasUnresolvedAttempt: true,
    });
  });
});

describe('after the timeout', () => {
  it('charges once for a Retry at 121 s and an approval at 125 s', async () => {
    const sale = await setUpSale({ payment: 'approve_late' });
    await sale.collectUntilTimeout();
    await sale.collect();
    sale.shop.advanceClock(4000);
    await sale.pressButton('approve');

    expect((await sale.collect()).status).toBe('paid');
    expect([await sale.getChargedMinor(), await sale.getStock()]).toEqual([2400, 8]);
  });

  it('sends no request on Retry while the outcome is unknown', async () => {
    const { collect, collectUntilTimeout, listOperations } = await setUpSale({ payment: 'silent' });
    await collectUntilTimeout();

    expect(await collect()).toMatchObject({ status: 'declined', hasUnresolvedAttempt: true });
    expect(await listOperations()).toHaveLength(1);
  });

  it('charges on Retry once the terminal reports that the attempt failed', async () => {
    const sale = await setUpSale({ payment: 'silent' });
    await sale.collectUntilTimeout();
    await sale.setBehavior({ payment: 'approve' });

    expect((await sale.collect()).status).toBe('paid');
    expect(await sale.getChargedMinor()).toBe(2400);
  });

  it('tells the seller that reconciliation found a late approval', async () => {
    const sale = await setUpSale({ payment: 'approve_late' });
    await sale.collectUntilTimeout();
    await sale.pressButton('approve');

    await sale.shop.reconcile();

    expect(await sale.shop.listSales()).toMatchObject([{ status: 'paid', notice: 'paid_late' }]);
  });

  it('dates a late approval on the day of its attempt', async () => {
    const sale = await setUpSale({ payment: 'approve_late' });
    await sale.collectUntilTimeout();
    await sale.pressButton('approve');
    sale.shop.advanceClock(3 * DAY_MS);

    expect((await sale.check()).localDate).toBe('2026-03-10');
  });

  it('lowers the stock once when two checks find the same approval', async () => {
    const sale = await setUpSale({ payment: 'approve_late' });
    await sale.collectUntilTimeout();
    await sale.pressButton('approve');

    await Promise.all([sale.check(), sale.check()]);

    expect(await sale.getStock()).toBe(8);
  });

  it('removes a notice that the seller acknowledges', async () => {
    const { shop, transactionId, ...sale } = await setUpSale({ payment: 'approve_late' });
    await sale.collectUntilTimeout();
    await sale.pressButton('approve');
    await sale.check();

    await shop.call('acknowledgePaymentNotice', { transactionId });

    expect(await shop.getSale(transactionId)).not.toHaveProperty('notice');
  });

  it('reports the unresolved attempt to account deletion until it is resolved', async () => {
    const { shop, ...sale } = await setUpSale({ payment: 'silent' });
    await sale.collectUntilTimeout();
    const wasUnresolved = await hasUnresolvedPayment(getAdminFirestore(), shop.uid);

    await sale.setBehavior({});
    await shop.reconcile();

    expect(wasUnresolved).toBe(true);
    expect(await hasUnresolvedPayment(getAdminFirestore(), shop.uid)).toBe(false);
  });
});

describe('when the function is interrupted', () => {
  async function interrupt(point) {
    const sale = await setUpSale();
    await expect(sale.collect(interruptAt(point, sale.shop.adapter))).rejects.toThrow(
      InterruptionError,
    );
    return sale;
  }

  it('finds the approval that it did not store', async () => {
    const { check } = await interrupt('after_send');

    expect((await check()).status).toBe('paid');
  });

  it('closes an unsent attempt once no gateway can still deliver it', async () => {
    const { shop, check } = await interrupt('before_send');
    shop.advanceClock(UNDELIVERED_AGE_MS);

    expect(await check()).toMatchObject({ status: 'declined', hasUnresolvedAttempt: false });
  });

  it('asks the seller when the terminal may have dropped its record', async () => {
    const { shop, check } = await interrupt('before_send');
    shop.advanceClock(DAY_MS);

    expect((await check()).notice).toBe('needs_manual_check');
  });
});

describe('when a status query answers NotFound', () => {
  it('starts no second attempt while the request may be in transit', async () => {
    const sale = await setUpSale({ payment: 'deliver_late' });
    const payment = sale.collect();
    await sale.waitUntilPending();

    await sale.check();
    await sale.collect();
    await sale.pressButton('approve');

    expect((await payment).status).toBe('paid');
    expect(await sale.listOperations()).toHaveLength(1);
  });

  it('sends no request on a Retry at 121 s, while the gateway may still deliver', async () => {
    const sale = await setUpSale({ payment: 'deliver_late' });
    await sale.collectUntilTimeout();

    expect(await sale.collect()).toMatchObject({ status: 'declined', hasUnresolvedAttempt: true });
    expect(await sale.listOperations()).toHaveLength(1);
  });

  it('reverses a closed attempt whose approval still arrives', async () => {
    const sale = await setUpSale({ payment: 'deliver_late' });
    const firstPayment = sale.collect();
    await sale.waitUntilPending();
    sale.shop.advanceClock(UNDELIVERED_AGE_MS);
    await sale.check();
    await sale.setBehavior({ payment: 'approve' });
    await sale.collect();

    await sale.pressButton('approve');

    expect((await firstPayment).attempts).toMatchObject([
      { status: 'reversed' },
      { status: 'approved' },
    ]);
    expect(await sale.getChargedMinor()).toBe(2400);
  });
});

it('sends no request that expired before it could be sent', async () => {
  const { shop, collect, listOperations } = await setUpSale();
  const stalledTerminal = {
    ...shop.adapter,
    async getStatus() {
      shop.advanceClock(PAYMENT_TIMEOUT_MS);
      return 'online';
    },
  };

  expect((await collect({ getTerminal: () => stalledTerminal })).status).toBe('declined');
  expect(await listOperations()).toEqual([]);
});
