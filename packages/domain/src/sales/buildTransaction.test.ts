import { transactionSchema } from '../schemas/transaction';
import { buildCashTransaction } from './buildTransaction';

const taxSnapshot = [{ taxId: 'vat', name: 'VAT', ratePct: 20 }];
const cashSale = {
  transactionId: 'sale',
  lines: [{ nameSnapshot: 'Tea', unitPriceMinor: 1200, qty: 2, taxSnapshot }],
  currency: 'EUR',
  utcOffsetMinutes: 0,
  tenderedMinor: 5000,
  paidAt: 0,
};
const seller = { ownerId: 'uid', businessName: 'Corner Shop' };

it('builds a valid paid sale from a cash sale', () => {
  expect(transactionSchema.parse(buildCashTransaction(cashSale, seller))).toMatchObject({
    status: 'paid',
    paymentMethod: 'cash',
    totalMinor: 2400,
    tenderedMinor: 5000,
    localDate: '1970-01-01',
  });
});

it('never implies negative change', () => {
  expect(buildCashTransaction({ ...cashSale, tenderedMinor: 1 }, seller).tenderedMinor).toBe(2400);
});
