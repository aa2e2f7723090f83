import { buildCashTransaction, buildTransaction, toPaidTransaction } from '../sales';
import { addCompletedRefund, computeRefund } from '../sales/refunds';
import { buildReceipt, getReceiptSubject, renderReceiptHtml, renderReceiptText } from '.';

const PAID_AT = Date.UTC(2027, 0, 12, 1, 0);
const SELLER = { ownerId: 'seller', businessName: 'Corner Shop' };
const VAT = { taxId: 'vat', name: 'VAT', ratePct: 20 };
const TEA = { nameSnapshot: 'Tea', unitPriceMinor: 1200, qty: 2, taxSnapshot: [VAT] };
const BREAD = { nameSnapshot: 'Bread', unitPriceMinor: 500, qty: 1, taxSnapshot: [] };
const ORDER = { transactionId: 'sale', lines: [TEA, BREAD], currency: 'EUR', utcOffsetMinutes: 0 };

function buildSale(overrides = {}) {
  const sale = toPaidTransaction(buildTransaction(ORDER, SELLER, PAID_AT), PAID_AT);
  return { ...sale, receiptNumber: 12, paymentRef: 'REF-1', ...overrides };
}

function buildRefund(overrides = {}) {
  const amounts = computeRefund(buildSale(), [{ lineIndex: 0, qty: 1 }]);
  const fields = { id: 'refund', status: 'completed', createdAt: PAID_AT, utcOffsetMinutes: 0 };
  return { ...amounts, ...fields, ...overrides };
}

function getRowTexts(rows) {
  return rows.map(({ label, value }) => `${label} ${value}`);
}

describe('buildReceipt', () => {
  it('lists the subtotal and each tax with its rate', () => {
    const { taxRows } = buildReceipt(buildSale(), [], 'en-GB');

    expect(getRowTexts(taxRows)).toEqual(['Subtotal (excl. tax) €25.00', 'VAT 20% €4.00']);
  });

  it("formats amounts in the sale's own currency", () => {
    expect(buildReceipt(buildSale({ currency: 'JPY' }), [], 'en-US').totalRow.value).toBe('¥2,900');
  });

  it("shows the time on the seller's clock", () => {
    const { dateTime } = buildReceipt(buildSale({ utcOffsetMinutes: -360 }), [], 'en-GB');

    expect(dateTime).toBe('11 Jan 2027, 19:00');
  });

  it('has no number while a cash sale is unsynced', () => {
    const sale = buildCashTransaction({ ...ORDER, tenderedMinor: 2900, paidAt: PAID_AT }, SELLER);

    expect(buildReceipt(sale, [], 'en-GB').title).toBe('Receipt');
  });

  it('shows the cash tendered and the change', () => {
    const sale = buildCashTransaction({ ...ORDER, tenderedMinor: 5000, paidAt: PAID_AT }, SELLER);

    expect(getRowTexts(buildReceipt(sale, [], 'en-GB').paymentRows)).toEqual([
      'Payment Cash',
      'Cash received €50.00',
      'Change €21.00',
    ]);
  });

  it('does not label a declined sale as paid', () => {
    expect(buildReceipt(buildSale({ status: 'declined' }), [], 'en-GB').status).toBe('Declined');
  });

  it('shows the refunded sum and the remainder', () => {
    const sale = addCompletedRefund(buildSale(), buildRefund());

    expect(getRowTexts(buildReceipt(sale, [], 'en-GB').balanceRows)).toEqual([
      'Total refunded -€12.00',
      'Total after refunds €17.00',
    ]);
  });

  it('lists completed refunds only, oldest first', () => {
    const refunds = [
      buildRefund({ id: 'second', createdAt: PAID_AT + 1 }),
      buildRefund({ id: 'pending', status: 'pending' }),
      buildRefund({ id: 'failed', status: 'failed' }),
      buildRefund({ id: 'first' }),
    ];

    const receipt = buildReceipt(buildSale(), refunds, 'en-GB');

    expect(receipt.refunds.map(({ key }) => key)).toEqual(['first', 'second']);
  });

  it('shows a refund of zero without a minus sign', () => {
    const receipt = buildReceipt(buildSale(), [buildRefund({ totalMinor: 0 })], 'en-GB');

    expect(receipt.refunds[0].totalRow.value).toBe('€0.00');
  });
});

describe('renderReceiptText', () => {
  it('renders every section of a partly refunded sale', () => {
    const sale = addCompletedRefund(buildSale(), buildRefund());

    expect(renderReceiptText(buildReceipt(sale, [buildRefund()], 'en-GB'))).toBe(`Corner Shop
Receipt #12
12 Jan 2027, 1:00
Partly refunded

Tea (2 × €12.00): €24.00
Bread: €5.00

Subtotal (excl. tax): €25.00
VAT 20%: €4.00
Total: €29.00

Payment: Card
Reference: REF-1

Refund (12 Jan 2027, 1:00): -€12.00
1 × Tea: -€12.00
Includes VAT 20%: -€2.00

Total refunded: -€12.00
Total after refunds: €17.00

Thank you!
`);
  });

  it('keeps a name with a line break on one row', () => {
    const sale = buildSale({ lines: [{ ...BREAD, nameSnapshot: 'Rye\r\nBread' }] });

    expect(renderReceiptText(buildReceipt(sale, [], 'en-GB'))).toContain('\nRye Bread: €5.00\n');
  });
});

describe('renderReceiptHtml', () => {
  it("escapes the seller's text wherever it appears", () => {
    const name = '<b>Tea</b>';
    const refund = buildRefund({
      lines: [{ lineIndex: 0, qty: 1, nameSnapshot: name, amountMinor: 1 }],
    });
    const sale = buildSale({
      businessName: name,
      paymentRef: name,
      lines: [{ ...TEA, nameSnapshot: name }],
      taxLines: [{ taxId: 'vat', name, amountMinor: 400 }],
    });

    const html = renderReceiptHtml(buildReceipt(sale, [refund], 'en-GB'));

    expect(html).not.toContain(name);
    expect(html).toContain('&lt;b&gt;Tea&lt;/b&gt;');
  });
});

describe('getReceiptSubject', () => {
  it('omits an empty business name', () => {
    const receipt = buildReceipt(buildSale({ businessName: '' }), [], 'en-GB');

    expect(getReceiptSubject(receipt)).toBe('Receipt #12');
  });
});
