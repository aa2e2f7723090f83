import fc from 'fast-check';

import { MAX_LINE_QTY, MAX_PRICE_MINOR } from '../limits';
import { splitPrice } from './splitPrice';

const buildTaxes = (rates) =>
  rates.map((ratePct, index) => ({ taxId: `tax-${index}`, name: `Tax ${index}`, ratePct }));
const getShares = (split) => split.taxLines.map((taxLine) => taxLine.amountMinor);

it.each([
  [1200, [20], 1000, [200]],
  [126, [12], 113, [13]],
  [13995, [19], 11761, [2234]],
  [11000, [5, 5], 10000, [500, 500]],
  [1000, [9, 9], 847, [77, 76]],
  [1999, [5, 9.975], 1739, [87, 173]],
  [11, [5, 5, 5], 10, [0, 0, 1]],
  [500, [], 500, []],
  [0, [20], 0, [0]],
])('splits %i at rates %j into net %i and shares %j', (price, rates, netMinor, shares) => {
  const split = splitPrice(price, buildTaxes(rates));

  expect([split.netMinor, getShares(split)]).toEqual([netMinor, shares]);
});

it('gives the remainder to the lowest taxId on a tie, in any input order', () => {
  expect(getShares(splitPrice(1000, buildTaxes([9, 9]).reverse()))).toEqual([76, 77]);
});

it.each([-1, 1.5, NaN])('rejects the price %d', (price) => {
  expect(() => splitPrice(price, [])).toThrow(RangeError);
});

describe('for any price and rates', () => {
  const prices = fc.oneof(
    fc.nat(200),
    fc.nat({ max: MAX_PRICE_MINOR }).map((n) => n * MAX_LINE_QTY),
  );
  const taxes = fc
    .array(
      fc.nat(100_000).map((rate) => rate / 1000),
      { maxLength: 8 },
    )
    .map(buildTaxes);
  const assertProperty = (check) =>
    fc.assert(fc.property(prices, taxes, check), { seed: 1, numRuns: 3000 });

  it('returns a net and shares that sum to the price', () => {
    assertProperty((price, taxSnapshots) => {
      const split = splitPrice(price, taxSnapshots);
      expect(getShares(split).reduce((sum, share) => sum + share, split.netMinor)).toBe(price);
    });
  });

  it('returns no negative share', () => {
    assertProperty((price, taxSnapshots) => {
      expect(getShares(splitPrice(price, taxSnapshots)).filter((share) => share < 0)).toEqual([]);
    });
  });
});
