import Papa from 'papaparse';

import { buildCashTransaction, computeRefund } from '../sales';
import { writeSalesCsv } from './writeSalesCsv';

const VAT = { taxId: 'vat', name: 'VAT', ratePct: 20 };
const LEVY = { taxId: 'levy', name: 'Levy', ratePct: 10 };
const SALE_TIME = Date.UTC(2026, 2, 1, 1, 30);

function buildSale(lineFields = {}, saleFields = {}) {
  const line = { nameSnapshot: 'Tea', unitPriceMinor: 1200, qty: 2, taxSnapshot: [VAT] };
  const cashSale = {
    transactionId: 'sale-1',
    lines: [{ ...line, ...lineFields }],
    currency: 'EUR',
    utcOffsetMinutes: -360,
    tenderedMinor: 0,
    paidAt: SALE_TIME,
    ...saleFields,
  };
  return {
    ...buildCashTransaction(cashSale, { ownerId: 'o', businessName: '' }),
    receiptNumber: 8,
  };
}

function buildRefund(sale, fields = {}) {
  const amounts = computeRefund(sale, [{ lineIndex: 0, qty: 1 }]);
  const refund = { status: 'completed', transactionId: sale.id, createdAt: SALE_TIME + 60_000 };
  return { ...sale, ...amounts, ...refund, ...fields };
}

function exportRows(sales, refunds = [], locale = 'en-US') {
  const text = writeSalesCsv(sales, refunds, locale);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

it("writes a sale on the seller's clock", () => {
  expect(exportRows([buildSale()])).toEqual([
    {
      Date: '2026-02-28',
      Time: '19:30:00',
      Type: 'Sale',
      Receipt: '8',
      'Payment method': 'Cash',
      Currency: 'EUR',
      Net: '20.00',
      'Tax - VAT': '4.00',
      'Total tax': '4.00',
      Total: '24.00',
      Items: '2 × Tea',
      'Payment reference': '',
      'Sale ID': 'sale-1',
    },
  ]);
});

it('writes a refund with negative amounts, in order of time', () => {
  const sale = buildSale();
  const laterSale = buildSale({}, { paidAt: SALE_TIME + 120_000 });

  expect(exportRows([laterSale, sale], [buildRefund(sale)])).toMatchObject([
    { Type: 'Sale' },
    { Type: 'Refund', Receipt: '8', Net: '-10.00', 'Tax - VAT': '-2.00', Total: '-12.00' },
    { Type: 'Sale' },
  ]);
});

it('has a column for each tax', () => {
  const sales = [buildSale(), buildSale({ unitPriceMinor: 1100, taxSnapshot: [LEVY] })];

  expect(exportRows(sales)).toMatchObject([
    { 'Tax - VAT': '4.00', 'Tax - Levy': '0.00' },
    { 'Tax - VAT': '0.00', 'Tax - Levy': '2.00' },
  ]);
});

it('leaves out unpaid sales and refunds that are not completed', () => {
  const sale = buildSale();

  const rows = exportRows(
    [{ ...sale, status: 'declined' }],
    [buildRefund(sale, { status: 'pending' })],
  );

  expect(rows).toEqual([]);
});

it("writes each sale in its own currency, with the locale's separator", () => {
  const rows = exportRows([buildSale(), buildSale({}, { currency: 'JPY' })], [], 'de-DE');

  expect(rows.map(({ Total }) => Total)).toEqual(['24,00', '2400']);
});

it('starts no cell with a formula', () => {
  const sale = { ...buildSale({ nameSnapshot: '=1+1' }), paymentRef: '@ref' };

  expect(exportRows([sale])).toMatchObject([{ Items: '2 × =1+1', 'Payment reference': "'@ref" }]);
});
