import fc from 'fast-check';

import { MAX_PRICE_MINOR } from '../limits';
import { mergeTaxLines } from '../tax/computeOrderTotals';
import { buildTransaction, toPaidTransaction } from './buildTransaction';
import { addCompletedRefund, computeRefund, getRefundableQtys, getRefundStatus } from './refunds';

const buildLine = (unitPriceMinor, qty, rates = [20]) => ({
  nameSnapshot: 'Tea',
  unitPriceMinor,
  qty,
  taxSnapshot: rates.map((ratePct, index) => ({ taxId: `tax-${index}`, name: 'Tax', ratePct })),
});
const buildDraft = (lines) =>
  buildTransaction({ transactionId: 'sale', lines, currency: 'EUR', utcOffsetMinutes: 0 }, {}, 0);
const buildSale = (lines) => toPaidTransaction(buildDraft(lines), 0);
const refundQty = (sale, qty) =>
  addCompletedRefund(sale, computeRefund(sale, [{ lineIndex: 0, qty }]));

it('refunds only the selected line', () => {
  const sale = buildSale([buildLine(500, 1, []), buildLine(1200, 2)]);

  expect(computeRefund(sale, [{ lineIndex: 1, qty: 1 }])).toEqual({
    lines: [{ lineIndex: 1, qty: 1, nameSnapshot: 'Tea', amountMinor: 1200 }],
    totalMinor: 1200,
    subtotalNetMinor: 1000,
    taxLines: [{ taxId: 'tax-0', name: 'Tax', amountMinor: 200 }],
  });
});

it.each([
  ['more than was sold', [{ lineIndex: 0, qty: 3 }]],
  ['a line that does not exist', [{ lineIndex: 1, qty: 1 }]],
  ['a negative quantity', [{ lineIndex: 0, qty: -1 }]],
  ['a line twice', Array(2).fill({ lineIndex: 0, qty: 2 })],
])('rejects %s', (_description, selections) => {
  expect(() => computeRefund(buildSale([buildLine(1200, 2)]), selections)).toThrow(RangeError);
});

it('has nothing to refund on an unpaid sale', () => {
  expect(getRefundableQtys(buildDraft([buildLine(1200, 2)]))).toEqual([0]);
});

it.each([1200, 0])('reports the refund status of a sale at the price %i', (price) => {
  const sale = buildSale([buildLine(price, 2)]);

  expect([sale, refundQty(sale, 1), refundQty(sale, 2)].map(getRefundStatus)).toEqual([
    'none',
    'partial',
    'full',
  ]);
});

describe('for any sale refunded in any parts', () => {
  const rates = fc.array(
    fc.nat(100_000).map((rate) => rate / 1000),
    { maxLength: 6 },
  );
  const lines = fc
    .tuple(fc.oneof(fc.nat(12), fc.nat(MAX_PRICE_MINOR)), fc.integer({ min: 1, max: 30 }), rates)
    .map((parameters) => buildLine(...parameters));
  const sales = fc.array(lines, { minLength: 1, maxLength: 4 }).map(buildSale);
  const partSizes = fc.infiniteStream(fc.nat(4));

  function refundInParts(paidSale, sizes) {
    const refunds = [];
    for (let sale = paidSale; getRefundStatus(sale) !== 'full';) {
      const selections = getRefundableQtys(sale)
        .map((qty, lineIndex) => ({ lineIndex, qty: Math.min(qty, sizes.next().value) }))
        .filter(({ qty }) => qty > 0);
      refunds.push(computeRefund(sale, selections));
      sale = addCompletedRefund(sale, refunds.at(-1));
    }
    return refunds;
  }

  const assertProperty = (check) =>
    fc.assert(
      fc.property(sales, partSizes, (sale, sizes) => check(sale, refundInParts(sale, sizes))),
      { seed: 1, numRuns: 500, unbiased: true },
    );

  it('returns exactly the total and the net', () => {
    assertProperty((sale, refunds) => {
      const sumField = (field) => refunds.reduce((sum, refund) => sum + refund[field], 0);
      expect(sumField('totalMinor')).toBe(sale.totalMinor);
      expect(sumField('subtotalNetMinor')).toBe(sale.subtotalNetMinor);
    });
  });

  it('returns exactly each tax', () => {
    assertProperty((sale, refunds) => {
      expect(mergeTaxLines(refunds.flatMap((refund) => refund.taxLines))).toEqual(sale.taxLines);
    });
  });

  it('has no negative net or tax in any part', () => {
    assertProperty((_sale, refunds) => {
      const amounts = refunds.flatMap(({ subtotalNetMinor, taxLines }) => [
        subtotalNetMinor,
        ...taxLines.map((taxLine) => taxLine.amountMinor),
      ]);
      expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
    });
  });
});
