import {
  COFFEE,
  flushPromises,
  openCheckout,
  openDeclinedCheckout,
  openWaitingCheckout,
} from '../../../test/support/checkout/openCheckout';
import { AppError } from '../../services/AppError';

async function openOfflineCart() {
  const checkout = await openCheckout({ isOnline: false });
  checkout.getCart().addProduct(COFFEE.id);
  await flushPromises();
  return checkout;
}

it('records the sale offline and empties the cart', async () => {
  const checkout = await openOfflineCart();
  const { transactionId } = checkout.getCart();

  await checkout.getPayment().payCash(2000);

  expect(checkout.recordedSales).toMatchObject([
    { transactionId, tenderedMinor: 2000, paidAt: Date.now() },
  ]);
  expect(checkout.getCart().lines).toEqual([]);
});

it('records one sale for a double tap', async () => {
  const { getPayment, recordedSales } = await openOfflineCart();

  await Promise.all([getPayment().payCash(1200), getPayment().payCash(1200)]);

  expect(recordedSales).toHaveLength(1);
});

it('rejects less than the total', async () => {
  const { getPayment } = await openOfflineCart();

  await expect(getPayment().payCash(1199)).rejects.toThrow('tenderedMinor must be at least 1200');
});

it('records nothing while a card payment is live', async () => {
  const { checkout } = await openWaitingCheckout();

  await checkout.getPayment().payCash(1200);

  expect(checkout.recordedSales).toEqual([]);
});

it('cancels a declined card sale and takes a new transaction id', async () => {
  const { checkout, call } = await openDeclinedCheckout('timedOut');
  const { transactionId } = call.request;

  await checkout.getPayment().payCash(1200);

  expect(checkout.getCalls('cancelPayment')).toMatchObject([{ request: { transactionId } }]);
  expect(checkout.recordedSales).toMatchObject([
    { transactionId: expect.not.stringMatching(String(transactionId)) },
  ]);
});

it('keeps the cart, and records nothing later, if the outbox refuses the sale', async () => {
  const checkout = await openOfflineCart();
  const error = new AppError('storage_failed', 'disk full');
  checkout.session.cashSales.setState({ recordCashSale: () => Promise.reject(error) });

  await expect(checkout.getPayment().payCash(1200)).rejects.toBe(error);
  const restarted = await checkout.restart();

  expect(restarted.recordedSales).toEqual([]);
  expect(restarted.getCart().itemCount).toBe(1);
});

describe('after a kill between recording the sale and emptying the cart', () => {
  async function restartAfterRecording() {
    const checkout = await openOfflineCart();
    checkout.storage.remainingWriteCount = 1;
    await checkout.getPayment().payCash(2000);
    return { checkout, restarted: await checkout.restart() };
  }

  it('replays the identical sale, which the outbox and the server ignore', async () => {
    const { checkout, restarted } = await restartAfterRecording();

    expect(restarted.recordedSales).toEqual(checkout.recordedSales);
  });

  it('empties the cart', async () => {
    const { restarted } = await restartAfterRecording();

    expect(restarted.getCart().lines).toEqual([]);
  });

  it("never reuses the sale's id if the replay fails", async () => {
    const { checkout } = await restartAfterRecording();
    const error = new AppError('storage_failed', 'disk full');

    const restarted = await checkout.restart({ recordCashSale: () => Promise.reject(error) });

    expect(restarted.getCart().transactionId).not.toBe(checkout.recordedSales[0].transactionId);
  });
});
