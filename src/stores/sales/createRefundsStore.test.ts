import { buildSale, createSalesContext } from '../../../test/support/createSalesContext';
import { AppError } from '../../services/AppError';
import { createRefundsStore } from './createRefundsStore';
import { getRefundPhase } from './RefundFlow';

const sale = buildSale();
const LOST_RESPONSE = new AppError('offline', 'no response');

let context;
let store;
let unwatch;

const startRefund = () => store.getState().startRefund(sale, [{ lineIndex: 0, qty: 1 }], false);
const getPhase = () => getRefundPhase(store.getState().flows[sale.id]);
const listRefundIds = () => context.api.call.mock.calls.map(([, request]) => request.refundId);

function sendSnapshot(status) {
  const listener = context.getListener(context.queries.subscribeToRefundsOfSale);
  listener.onChange([{ id: listRefundIds().at(-1), status }]);
}

beforeEach(() => {
  context = createSalesContext();
  context.api.call.mockResolvedValue({ status: 'completed' });
  store = createRefundsStore(context, jest.fn());
  unwatch = store.getState().watchRefund(sale.id);
});

it('sends one request for a double tap', async () => {
  await Promise.all([startRefund(), startRefund()]);

  expect(context.api.call).toHaveBeenCalledTimes(1);
});

it('sends nothing while offline', async () => {
  context.connection.setState({ isOnline: false });

  await expect(startRefund()).rejects.toMatchObject({ code: 'offline' });
  expect(context.api.call).not.toHaveBeenCalled();
});

it('reuses the refundId after a lost response, also after leaving the screen', async () => {
  context.api.call.mockRejectedValueOnce(LOST_RESPONSE);
  await startRefund();
  unwatch();

  await store.getState().resendRefund(sale.id);

  const [refundId] = listRefundIds();
  expect(listRefundIds()).toEqual([refundId, refundId]);
});

it('uses a new refundId after the terminal refused', async () => {
  context.api.call.mockResolvedValueOnce({ status: 'failed' });
  await startRefund();
  store.getState().dismissRefund(sale.id);

  await startRefund();

  expect(new Set(listRefundIds()).size).toBe(2);
});

it('fails when the server refuses the request', async () => {
  context.api.call.mockRejectedValue(new AppError('refund_exceeds_sale', 'refused'));

  await startRefund();

  expect(getPhase()).toBe('failed');
});

it('keeps a completed outcome when an older pending response arrives', async () => {
  context.api.call.mockImplementation(async () => {
    sendSnapshot('completed');
    return { status: 'pending' };
  });

  await startRefund();

  expect(getPhase()).toBe('completed');
});

it('reports an outcome that arrives after the seller left', async () => {
  context.api.call.mockResolvedValue({ status: 'pending' });
  await startRefund();
  unwatch();

  sendSnapshot('failed');

  expect(context.notify.mock.calls).toEqual([
    [{ tone: 'error', title: 'The refund of €5.00 failed' }],
  ]);
});

it('syncs an unsynced cash sale before refunding it', async () => {
  context.cashSales.setState({ unsyncedSales: [{ transactionId: sale.id }] });
  context.api.call.mockImplementation(async () => {
    const isFlushed = context.connection.getState().flushOutbox.mock.calls.length > 0;
    return { status: isFlushed ? 'completed' : 'failed' };
  });

  await startRefund();

  expect(getPhase()).toBe('completed');
});

describe('discarding an interrupted refund', () => {
  beforeEach(async () => {
    context.api.call.mockRejectedValueOnce(LOST_RESPONSE);
    await startRefund();
  });

  it('removes one that the server never received', async () => {
    context.api.call.mockRejectedValue(new AppError('not_found', 'no refund'));

    await store.getState().discardRefund(sale.id);

    expect(store.getState().flows[sale.id]).toBeUndefined();
  });

  it('shows one that the server has completed', async () => {
    await store.getState().discardRefund(sale.id);

    expect(getPhase()).toBe('completed');
  });

  it('keeps it while the server is unreachable', async () => {
    context.api.call.mockRejectedValue(LOST_RESPONSE);

    await expect(store.getState().discardRefund(sale.id)).rejects.toBe(LOST_RESPONSE);
    expect(getPhase()).toBe('interrupted');
  });
});
