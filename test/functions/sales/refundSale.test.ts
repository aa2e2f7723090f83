import { randomUUID } from 'node:crypto';

import { assignTerminal, revokeTerminal } from '../../../functions/src/sales';
import { getAdminFirestore } from '../../support/emulator';
import { interruptAt, InterruptionError } from './support/interruptions';
import {
  PAYMENT_TIMEOUT_MS,
  setUpSale,
  SHORT_TIMEOUT,
  UNDELIVERED_AGE_MS,
} from './support/setUpSale';

async function setUpRefund(behavior?) {
  const sale = await setUpSale(behavior);
  const refund = ({ qty = 1, ...fields } = {}, overrides?) =>
    sale.shop.call(
      'refundSale',
      {
        transactionId: sale.transactionId,
        refundId: randomUUID(),
        selections: [{ lineIndex: 0, qty }],
        restock: false,
        utcOffsetMinutes: 0,
        ...fields,
      },
      overrides,
    );
  return { ...sale, refund, getSale: () => sale.shop.getSale(sale.transactionId) };
}

async function setUpCardRefund(reversal = 'approve') {
  const sale = await setUpRefund({ reversal });
  await sale.collect();
  return sale;
}

it('reverses the refunded part of a card sale', async () => {
  const { refund, getSale, getChargedMinor } = await setUpCardRefund();

  expect(await refund()).toMatchObject({ status: 'completed', totalMinor: 1200, receiptNumber: 1 });
  expect(await getSale()).toMatchObject({ status: 'paid', refundedMinor: 1200, refundedQtys: [1] });
  expect(await getChargedMinor()).toBe(1200);
});

it('records a cash refund without the terminal', async () => {
  const { refund, payCash } = await setUpRefund();
  await payCash();

  expect((await refund({}, { getTerminal: () => undefined })).status).toBe('completed');
});

it.each([
  [true, 9],
  [false, 8],
])('with restock: %s leaves a stock of %i', async (restock, stock) => {
  const { refund, getStock } = await setUpCardRefund();

  await refund({ restock });

  expect(await getStock()).toBe(stock);
});

it('refunds once for a repeated refundId', async () => {
  const { refund, getChargedMinor } = await setUpCardRefund();
  const refundId = randomUUID();

  await Promise.all([refund({ refundId }), refund({ refundId })]);
  await refund({ refundId });

  expect(await getChargedMinor()).toBe(1200);
});

it('returns a replayed refund after the terminal was revoked', async () => {
  const { shop, refund } = await setUpCardRefund();
  const { id: refundId } = await refund();
  await revokeTerminal(getAdminFirestore(), shop.terminalId);

  expect((await refund({ refundId })).status).toBe('completed');
});

it.each(['collect', 'payCash'])('lets one of two full refunds through after %s', async (pay) => {
  const sale = await setUpRefund();
  await sale[pay]();

  const results = await Promise.allSettled([sale.refund({ qty: 2 }), sale.refund({ qty: 2 })]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await sale.getSale()).refundedMinor).toBe(2400);
});

it('refuses more than is left', async () => {
  const { refund } = await setUpCardRefund();
  await refund();

  await expect(refund({ qty: 2 })).rejects.toMatchObject({ reason: 'refund_exceeds_sale' });
});

it('refuses a sale that is not paid', async () => {
  const { refund, cancel } = await setUpRefund();
  await cancel();

  await expect(refund()).rejects.toMatchObject({ reason: 'sale_not_paid' });
});

it('leaves the sale and the stock unchanged when the terminal refuses', async () => {
  const { refund, getSale, getStock } = await setUpCardRefund('decline');
  const saleBefore = await getSale();

  const result = await refund({ restock: true });

  expect(result).toMatchObject({ status: 'failed', failureReason: 'card_refused' });
  expect([await getSale(), await getStock()]).toEqual([saleBefore, 8]);
});

it.each(['drop_response', 'garbage'])('completes once after a reversal with %s', async (mode) => {
  const { refund, getChargedMinor } = await setUpCardRefund(mode);

  expect((await refund()).status).toBe('completed');
  expect(await getChargedMinor()).toBe(1200);
});

it('uses the paired terminal when the original one was revoked', async () => {
  const { shop, refund } = await setUpCardRefund();
  const terminalId = randomUUID();
  await revokeTerminal(getAdminFirestore(), shop.terminalId);
  await assignTerminal(getAdminFirestore(), { terminalId, ownerId: shop.uid, label: 'New' });
  await shop.call('pairTerminal', { terminalId });

  expect(await refund()).toMatchObject({ status: 'completed', terminalId });
});

describe('with an unknown outcome', () => {
  it('blocks another refund of the sale', async () => {
    const { refund } = await setUpCardRefund('silent');
    await refund({}, SHORT_TIMEOUT);

    await expect(refund()).rejects.toMatchObject({ reason: 'refund_pending' });
  });

  it('is completed by reconciliation after a late approval', async () => {
    const { shop, refund, pressButton, getSale } = await setUpCardRefund('approve_late');
    await refund({}, SHORT_TIMEOUT);
    await pressButton('approve');

    await shop.reconcile();

    expect((await getSale()).refundedMinor).toBe(1200);
  });

  it.each([
    [PAYMENT_TIMEOUT_MS, 'pending'],
    [UNDELIVERED_AGE_MS, 'failed'],
  ])('takes NotFound after %i ms as %s', async (elapsedMs, status) => {
    const { shop, refund } = await setUpCardRefund();
    const refundId = randomUUID();
    const interruptedRefund = refund({ refundId }, interruptAt('before_send', shop.adapter));
    await expect(interruptedRefund).rejects.toThrow(InterruptionError);
    shop.advanceClock(elapsedMs);

    expect((await shop.call('checkRefund', { refundId })).status).toBe(status);
  });

  it.each([
    [true, 'completed'],
    [false, 'failed'],
  ])('takes wasRefunded: %s from the seller as %s', async (wasRefunded, status) => {
    const { shop, refund } = await setUpCardRefund('silent');
    const { id: refundId } = await refund({}, SHORT_TIMEOUT);
    shop.advanceClock(PAYMENT_TIMEOUT_MS);

    expect((await shop.call('recordRefundResult', { refundId, wasRefunded })).status).toBe(status);
  });

  it('refuses a result from the seller before the request expires', async () => {
    const { shop, refund } = await setUpCardRefund('silent');
    const { id: refundId } = await refund({}, SHORT_TIMEOUT);

    await expect(
      shop.call('recordRefundResult', { refundId, wasRefunded: false }),
    ).rejects.toMatchObject({ reason: 'payment_in_progress' });
  });
});

it('lets the seller record the refund of a charge that has no reference', async () => {
  const { shop, transactionId, refund, collectUntilTimeout } = await setUpRefund({
    payment: 'silent',
  });
  await collectUntilTimeout();
  await shop.call('recordPaymentResult', { transactionId, wasCharged: true });
  const { id: refundId } = await refund();

  const result = await shop.call('recordRefundResult', { refundId, wasRefunded: true });

  expect(result.status).toBe('completed');
});
