import { buildSale } from '../../../test/support/createSalesContext';
import { selectLatestRefunds, selectLatestSale } from './selectLatestCopies';

const paidSale = buildSale();

it("prefers the device's paid sale to a server copy that still awaits payment", () => {
  expect(selectLatestSale({ ...paidSale, status: 'awaiting_payment' }, paidSale)).toBe(paidSale);
});

it("prefers the device's refunded sale to a server copy without that refund", () => {
  const refundedSale = { ...paidSale, refundedQtys: [1] };

  expect(selectLatestSale(paidSale, refundedSale)).toBe(refundedSale);
});

it("prefers the server's copy once it has caught up", () => {
  const numberedSale = { ...paidSale, receiptNumber: 1 };

  expect(selectLatestSale(numberedSale, paidSale)).toBe(numberedSale);
});

it('replaces a pending refund with its settled copy', () => {
  const completedRefund = { id: 'refund', status: 'completed' };

  expect(selectLatestRefunds([{ id: 'refund', status: 'pending' }], [completedRefund])).toEqual([
    completedRefund,
  ]);
});
