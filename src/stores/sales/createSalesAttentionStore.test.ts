import { buildSale, createSalesContext } from '../../../test/support/createSalesContext';
import { createSalesAttentionStore } from './createSalesAttentionStore';

const latePayment = { ...buildSale(), notice: 'paid_late' };

let context;
let store;

function sendFlaggedSales(sales) {
  context.getListener(context.queries.subscribeToFlaggedSales).onChange(sales);
}

beforeEach(() => {
  context = createSalesContext();
  store = createSalesAttentionStore(context);
});

it('does not acknowledge a notice before it is shown', () => {
  sendFlaggedSales([latePayment]);

  expect(context.api.call).not.toHaveBeenCalled();
});

it('does not repeat a shown notice that the server still has', () => {
  sendFlaggedSales([latePayment]);
  store.getState().markNoticeShown(latePayment);

  sendFlaggedSales([latePayment]);

  expect(store.getState().salesWithNewNotice).toEqual([]);
});

it('acknowledges a notice that was shown offline after reconnecting', () => {
  sendFlaggedSales([latePayment]);
  context.connection.setState({ isOnline: false });
  store.getState().markNoticeShown(latePayment);

  context.connection.setState({ isOnline: true });

  expect(context.api.call.mock.calls).toEqual([
    ['acknowledgePaymentNotice', { transactionId: latePayment.id }],
  ]);
});

it('keeps a notice that replaced the one in the open dialog', () => {
  const reversedSale = { ...latePayment, notice: 'reversed_after_cancel' };
  sendFlaggedSales([reversedSale]);

  store.getState().markNoticeShown({ ...latePayment, notice: 'reversal_failed' });

  expect(store.getState().salesWithNewNotice).toEqual([reversedSale]);
  expect(context.api.call).not.toHaveBeenCalled();
});

it('leaves a request for a manual check on the sale', () => {
  const sale = { ...latePayment, notice: 'needs_manual_check' };
  sendFlaggedSales([sale]);

  store.getState().markNoticeShown(sale);

  expect(context.api.call).not.toHaveBeenCalled();
});

it('restarts a failed query when the app resumes', () => {
  context.getListener(context.queries.subscribeToFlaggedSales).onError(new Error('refused'));

  context.enterForeground();

  expect(context.queries.subscribeToFlaggedSales).toHaveBeenCalledTimes(2);
});
