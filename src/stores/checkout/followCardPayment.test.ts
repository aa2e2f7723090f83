import {
  BREAD,
  buildSale,
  openDeclinedCheckout,
  openWaitingCheckout,
  rejectCall,
  resolveCall,
} from '../../../test/support/checkout/openCheckout';
import { AppError } from '../../services/AppError';

const NETWORK_ERROR = new AppError('offline', 'the connection closed');
const ONE_MINUTE_MS = 60_000;

describe('responses and snapshots out of order', () => {
  it('keeps the next cart when the approval is reported a second time', async () => {
    const { checkout, call } = await openWaitingCheckout();
    checkout.emitSnapshot(buildSale('paid', call));
    checkout.getCart().addProduct(BREAD.id);

    await resolveCall(call, buildSale('paid', call));

    expect(checkout.getCart().lines).toMatchObject([{ id: BREAD.id }]);
    expect(checkout.getPayment().phase).toBe('idle');
  });

  it('stays declined when an older snapshot arrives', async () => {
    const { checkout, call } = await openDeclinedCheckout('refused');

    checkout.emitSnapshot(buildSale('waiting', call));

    expect(checkout.getPayment().phase).toBe('declined');
  });

  it("keeps a retry live when the previous attempt's decline arrives", async () => {
    const { checkout, call } = await openDeclinedCheckout('refused');
    await checkout.startCollect();

    checkout.emitSnapshot(buildSale('refused', call));

    expect(checkout.getPayment().phase).toBe('waiting');
  });

  it('keeps a retry live when a check from before it returns', async () => {
    const { checkout, call } = await openDeclinedCheckout('timedOut');
    const [check] = checkout.getCalls('checkPayment');
    await checkout.startCollect();

    await resolveCall(check, buildSale('timedOut', call));

    expect(checkout.getPayment().phase).toBe('checking');
  });

  it('completes a declined sale on a late approval', async () => {
    const { checkout, call } = await openDeclinedCheckout('timedOut');

    checkout.emitSnapshot(buildSale('paidLate', call));

    expect(checkout.getPayment().phase).toBe('paid');
    expect(checkout.getCart().lines).toEqual([]);
  });
});

describe('a lost response', () => {
  it('is checked, not sent again', async () => {
    const { checkout, call } = await openWaitingCheckout();

    await rejectCall(call, NETWORK_ERROR);
    expect(checkout.getPayment().phase).toBe('checking');

    await resolveCall(checkout.getCalls('checkPayment')[0], buildSale('paid', call));
    expect(checkout.getPayment().phase).toBe('paid');
    expect(checkout.getCalls('collectPayment')).toHaveLength(1);
  });

  it('offers a retry if the server never received the request', async () => {
    const { checkout, call } = await openWaitingCheckout();
    await rejectCall(call, NETWORK_ERROR);

    await rejectCall(checkout.getCalls('checkPayment')[0], new AppError('not_found', 'no sale'));

    expect(checkout.getPayment().phase).toBe('declined');
    expect(checkout.getCart().cardPayment?.failureReason).toBe('not_sent');
  });

  it('is live again if the request reaches the server after that check', async () => {
    const { checkout, call } = await openWaitingCheckout();
    await rejectCall(call, NETWORK_ERROR);
    await rejectCall(checkout.getCalls('checkPayment')[0], new AppError('not_found', 'no sale'));

    checkout.emitSnapshot(buildSale('waiting', call));

    expect(checkout.getPayment().phase).toBe('waiting');
  });

  it('is checked on reconnecting', async () => {
    const { checkout, call } = await openWaitingCheckout();
    checkout.setOnline(false);
    await rejectCall(call, NETWORK_ERROR);
    expect(checkout.getCalls('checkPayment')).toHaveLength(0);

    checkout.setOnline(true);

    expect(checkout.getCalls('checkPayment')).toHaveLength(1);
  });
});

describe('polling', () => {
  it('repeats until the attempt is resolved', async () => {
    const { checkout, call } = await openDeclinedCheckout('timedOut');

    await resolveCall(checkout.getCalls('checkPayment')[0], buildSale('timedOut', call));
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
    await resolveCall(checkout.getCalls('checkPayment')[1], buildSale('refused', call));
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

    expect(checkout.getCalls('checkPayment')).toHaveLength(2);
  });

  it('does not run while the request is in flight', async () => {
    const { checkout, call } = await openWaitingCheckout();

    checkout.emitSnapshot(buildSale('waiting', call));
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

    expect(checkout.getCalls('checkPayment')).toEqual([]);
  });
});

describe('after a restart', () => {
  it('checks a payment that was live', async () => {
    const { checkout, call } = await openWaitingCheckout();

    const restarted = await checkout.restart();

    expect(restarted.getPayment().phase).toBe('checking');
    expect(restarted.getCalls('checkPayment')).toMatchObject([
      { request: { transactionId: call.request.transactionId } },
    ]);
  });

  it('shows a decline without the server', async () => {
    const { checkout } = await openDeclinedCheckout('refused');

    const restarted = await checkout.restart({ isOnline: false });

    expect(restarted.getPayment().phase).toBe('declined');
  });
});
