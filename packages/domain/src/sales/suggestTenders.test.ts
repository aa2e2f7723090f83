import { CURRENCIES } from '../money/currencies';
import { suggestTenders } from './suggestTenders';

it.each([
  [1240, 'EUR', [1300, 1500, 2000, 5000]],
  [2000, 'USD', [5000, 10_000]],
  [320, 'GBP', [400, 500, 1000, 2000]],
  [1280, 'JPY', [1300, 1500, 2000, 5000]],
  [2755, 'KWD', [3000, 5000, 10_000, 20_000]],
  [3_750_000, 'IDR', [3_800_000, 4_000_000, 5_000_000, 10_000_000]],
  [0, 'EUR', []],
])('suggests for %i %s the amounts %j', (totalMinor, currency, expected) => {
  expect(suggestTenders(totalMinor, currency)).toEqual(expected);
});

it('has a suggestion in every currency', () => {
  expect(CURRENCIES.filter(({ code }) => suggestTenders(1234, code).length === 0)).toEqual([]);
});
