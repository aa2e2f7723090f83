import { computeOrderTotals } from './computeOrderTotals';

const buildLine = (unitPriceMinor, qty, ...rates) => ({
  productId: 'product',
  nameSnapshot: 'Product',
  unitPriceMinor,
  qty,
  taxSnapshot: rates.map((ratePct) => ({ taxId: `tax-${ratePct}`, name: 'Tax', ratePct })),
});

it.each([
  ['an empty cart', [], 0, 0, []],
  ['a quantity without multiplying the rounding', [buildLine(99, 100, 20)], 9900, 8250, [1650]],
  ['each tax separately', [buildLine(2890, 1, 22), buildLine(125, 1, 10)], 3015, 2483, [521, 11]],
  ['one tax across lines', [buildLine(1200, 2, 20), buildLine(600, 1, 20)], 3000, 2500, [500]],
  ['an untaxed line', [buildLine(1200, 2, 20), buildLine(500, 1)], 2900, 2500, [400]],
  [
    'the largest line',
    [buildLine(99999999, 9999, 8.875)],
    999899990001,
    918392642940,
    [81507347061],
  ],
])('totals %s', (_description, lines, totalMinor, subtotalNetMinor, taxAmounts) => {
  expect(computeOrderTotals(lines)).toMatchObject({
    totalMinor,
    subtotalNetMinor,
    taxLines: taxAmounts.map((amountMinor) => ({ amountMinor })),
  });
});

it.each([0, 10000, 1.5])('rejects the quantity %d', (qty) => {
  expect(() => computeOrderTotals([buildLine(100, qty)])).toThrow(`got ${qty}`);
});
