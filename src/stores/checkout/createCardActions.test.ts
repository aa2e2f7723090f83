import {
  BREAD,
  buildSale,
  COFFEE,
  flushPromises,
  openCheckout,
  openDeclinedCheckout,
  openWaitingCheckout,
  rejectCall,
  resolveCall,
} from '../../../test/support/checkout/openCheckout';
import { AppError } from '../../services/AppError';
import { CANCEL_TIMEOUT_MS } from './createCardActions';

async function openFullCart() {
  const checkout = await openCheckout();
  checkout.getCart().addProduct(COFFEE.id);
  return checkout;
}

/** Holds the outbox flush, and returns the function that ends it. */
function holdFlush({ session }: Awaited<ReturnType<typeof openCheckout>>) {
  let endFlush!: () => void;
  const flush = new Promise<void>((resolve) => (endFlush = resolve));
  session.connection.setState({ flushProducts: () => flush });
  return () => {
    endFlush();
    return flushPromises();
  };
}

describe('collect', () => {
  it('sends one request for a double tap', async () => {
    const checkout = await openFullCart();

    void checkout.getPayment().collect();
    await checkout.startCollect();

    expect(checkout.getCalls('collectPayment')).toHaveLength(1);
  });

  it('sends nothing until the edits of its products are flushed', async () => {
    const checkout = await openFullCart();
    const endFlush = holdFlush(checkout);

    await checkout.startCollect();
    expect(checkout.getCalls('collectPayment')).toHaveLength(0);

    await endFlush();
    expect(checkout.getCalls('collectPayment')).toHaveLength(1);
  });

  it('sends nothing if the order cannot be stored', async () => {
    const checkout = await openFullCart();
    await flushPromises();
    checkout.storage.remainingWriteCount = 0;

    await checkout.startCollect();

    expect(checkout.getCalls('collectPayment')).toEqual([]);
    expect(checkout.getPayment()).toMatchObject({
      phase: 'idle',
      error: { code: 'storage_failed' },
    });
  });

  it('is refused offline', async () => {
    const checkout = await openFullCart();
    checkout.setOnline(false);

    await checkout.startCollect();

    expect(checkout.getPayment()).toMatchObject({ phase: 'idle', error: { code: 'offline' } });
  });

  it("reports the server's refusal and frees the cart", async () => {
    const { checkout, call } = await openWaitingCheckout();

    await rejectCall(call, new AppError('terminal_not_paired', 'refused'));

    expect(checkout.getPayment()).toMatchObject({
      phase: 'idle',
      error: { code: 'terminal_not_paired' },
    });
    expect(checkout.getCart().addProduct(BREAD.id)).toBe(true);
  });

  it('locks the cart', async () => {
    const { checkout } = await openWaitingCheckout();

    expect(checkout.getCart().addProduct(BREAD.id)).toBe(false);
  });

  it('keeps the reviewed price while the payment is live', async () => {
    const { checkout } = await openWaitingCheckout();

    checkout.saveProduct({ ...COFFEE, priceMinor: 1 });

    expect(checkout.getCart().totals.totalMinor).toBe(COFFEE.priceMinor);
  });

  it('records the sold products as recent', async () => {
    const { checkout, call } = await openWaitingCheckout();

    await resolveCall(call, buildSale('paid', call));

    expect(checkout.getRecentProductIds()).toEqual([COFFEE.id]);
  });

  it('retries the same transaction with a new attempt', async () => {
    const { checkout, call } = await openDeclinedCheckout('refused');

    const retry = await checkout.startCollect();

    expect(retry.request.transactionId).toBe(call.request.transactionId);
    expect(retry.request.attemptId).not.toBe(call.request.attemptId);
  });

  it('shows that a retry checks an unresolved attempt', async () => {
    const { checkout } = await openDeclinedCheckout('timedOut');

    await checkout.startCollect();

    expect(checkout.getPayment().phase).toBe('checking');
  });
});

describe('cancel', () => {
  it('keeps the lines under a new transaction', async () => {
    const { checkout, call } = await openWaitingCheckout();

    void checkout.getPayment().cancel();
    await resolveCall(checkout.getCalls('cancelPayment')[0], buildSale('cancelled', call));

    expect(checkout.getPayment().phase).toBe('idle');
    expect(checkout.getCart().itemCount).toBe(1);
    expect(checkout.getCart().transactionId).not.toBe(call.request.transactionId);
  });

  it('completes the sale if the card was charged first', async () => {
    const { checkout, call } = await openWaitingCheckout();

    void checkout.getPayment().cancel();
    await resolveCall(checkout.getCalls('cancelPayment')[0], buildSale('paid', call));

    expect(checkout.getPayment().phase).toBe('paid');
  });

  it('does not show the decline that its own abort causes', async () => {
    const { checkout, call } = await openWaitingCheckout();

    void checkout.getPayment().cancel();
    await resolveCall(call, buildSale('refused', call));

    expect(checkout.getPayment().phase).toBe('cancelling');
  });

  it('stops a request that still waits for the outbox', async () => {
    const checkout = await openFullCart();
    const endFlush = holdFlush(checkout);
    await checkout.startCollect();

    void checkout.getPayment().cancel();
    await endFlush();

    expect(checkout.getCalls('collectPayment')).toEqual([]);
  });

  it('is queued when the server does not answer in time', async () => {
    const { checkout, call } = await openWaitingCheckout();

    void checkout.getPayment().cancel();
    await jest.advanceTimersByTimeAsync(CANCEL_TIMEOUT_MS);

    expect(checkout.getPayment().phase).toBe('idle');
    expect(checkout.getCancellations().transactionIds).toEqual([call.request.transactionId]);
  });

  it("leaves the next payment alone when the cancelled sale's call returns", async () => {
    const { checkout, call } = await openWaitingCheckout();
    void checkout.getPayment().cancel();
    await jest.advanceTimersByTimeAsync(CANCEL_TIMEOUT_MS);
    await checkout.startCollect();
    await jest.advanceTimersByTimeAsync(CANCEL_TIMEOUT_MS);

    await resolveCall(call, buildSale('paid', call));

    expect(checkout.getPayment().phase).toBe('waiting');
  });
});
