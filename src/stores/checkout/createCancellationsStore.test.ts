import {
  BREAD,
  buildSale,
  COFFEE,
  flushPromises,
  openDeclinedCheckout,
  openWaitingCheckout,
  rejectCall,
  resolveCall,
} from '../../../test/support/checkout/openCheckout';
import { AppError } from '../../services/AppError';
import { CANCEL_TIMEOUT_MS } from './createCardActions';

async function openWithQueuedCancel() {
  const { checkout, call } = await openWaitingCheckout();
  checkout.setOnline(false);
  await checkout.getPayment().cancel();
  return { checkout: await checkout.restart(), call };
}

describe('after a decline', () => {
  it('an edit cancels the transaction and starts another', async () => {
    const { checkout, call } = await openDeclinedCheckout('refused');
    const { transactionId } = call.request;

    checkout.getCart().addProduct(BREAD.id);

    expect(checkout.getCalls('cancelPayment')).toMatchObject([{ request: { transactionId } }]);
    expect(checkout.getCart().transactionId).not.toBe(transactionId);
  });

  it('a late approval leaves an edited cart alone', async () => {
    const { checkout, call } = await openDeclinedCheckout('timedOut');
    checkout.getCart().addProduct(BREAD.id);

    await resolveCall(checkout.getCalls('checkPayment')[0], buildSale('paidLate', call));

    expect(checkout.getCart().itemCount).toBe(2);
  });

  it('an order with an outdated price is cancelled on the next review', async () => {
    const { checkout } = await openDeclinedCheckout('refused');
    checkout.saveProduct({ ...COFFEE, priceMinor: 1500 });

    checkout.getPayment().cancelOutdatedOrder();

    expect(checkout.getCalls('cancelPayment')).toHaveLength(1);
  });

  it('an unchanged order is kept on the next review', async () => {
    const { checkout } = await openDeclinedCheckout('refused');
    const restarted = await checkout.restart();

    restarted.getPayment().cancelOutdatedOrder();

    expect(restarted.getPayment().phase).toBe('declined');
  });
});

describe('a queued cancellation', () => {
  it('survives a restart and leaves the queue once confirmed', async () => {
    const { checkout, call } = await openWithQueuedCancel();

    await resolveCall(checkout.getCalls('cancelPayment')[0], buildSale('cancelled', call));

    expect(checkout.getCancellations().transactionIds).toEqual([]);
  });

  it('is sent again after a failure', async () => {
    const { checkout } = await openWithQueuedCancel();

    await rejectCall(checkout.getCalls('cancelPayment')[0], new AppError('unknown', 'internal'));
    await jest.runOnlyPendingTimersAsync();

    expect(checkout.getCalls('cancelPayment')).toHaveLength(2);
  });

  it('leaves the queue when the server refuses it', async () => {
    const { checkout } = await openWithQueuedCancel();

    await rejectCall(checkout.getCalls('cancelPayment')[0], new AppError('invalid_request', 'no'));

    expect(checkout.getCancellations().transactionIds).toEqual([]);
  });

  it('reports a paid sale without waiting for the acknowledgement', async () => {
    const { checkout, call } = await openWithQueuedCancel();

    await resolveCall(checkout.getCalls('cancelPayment')[0], buildSale('paidLate', call));

    expect(checkout.getCancellations().paidOrders).toHaveLength(1);
  });

  it('remembers a paid sale across a restart until the seller is told', async () => {
    const { checkout, call } = await openWithQueuedCancel();
    await resolveCall(checkout.getCalls('cancelPayment')[0], buildSale('paid', call));

    const restarted = await checkout.restart();

    expect(restarted.getCancellations().paidOrders).toMatchObject([
      { transactionId: call.request.transactionId },
    ]);
  });

  it("acknowledges the server's notice of the same approval", async () => {
    const { checkout, call } = await openWithQueuedCancel();

    await resolveCall(checkout.getCalls('cancelPayment')[0], buildSale('paidLate', call));

    expect(checkout.getCalls('acknowledgePaymentNotice')).toHaveLength(1);
  });

  it('frees the cart after a kill that followed only the write of the queue', async () => {
    const { checkout } = await openWaitingCheckout();
    checkout.setOnline(false);
    checkout.storage.remainingWriteCount = 1;
    await checkout.getPayment().cancel();
    await flushPromises();

    const restarted = await checkout.restart();

    expect(restarted.getPayment().phase).toBe('idle');
    expect(restarted.getCancellations().pendingOrders).toHaveLength(1);
  });
});

describe('collecting while a cancellation is unconfirmed', () => {
  async function collectAfterQueuedCancel() {
    const { checkout, call } = await openWithQueuedCancel();
    await checkout.startCollect();
    return { checkout, call, cancelCall: checkout.getCalls('cancelPayment')[0] };
  }

  it('sends no payment if the cancelled sale was paid', async () => {
    const { checkout, call, cancelCall } = await collectAfterQueuedCancel();

    await resolveCall(cancelCall, buildSale('paid', call));

    expect(checkout.getCalls('collectPayment')).toEqual([]);
    expect(checkout.getPayment().phase).toBe('idle');
  });

  it('sends the payment once the cancellation is confirmed', async () => {
    const { checkout, call, cancelCall } = await collectAfterQueuedCancel();

    await resolveCall(cancelCall, buildSale('cancelled', call));

    expect(checkout.getCalls('collectPayment')).toHaveLength(1);
  });

  it('sends the payment if the cancellation times out', async () => {
    const { checkout } = await collectAfterQueuedCancel();

    await jest.advanceTimersByTimeAsync(CANCEL_TIMEOUT_MS);

    expect(checkout.getCalls('collectPayment')).toHaveLength(1);
  });

  it('does not repeat a cancellation that is in flight', async () => {
    const { checkout } = await collectAfterQueuedCancel();

    expect(checkout.getCalls('cancelPayment')).toHaveLength(1);
  });
});
