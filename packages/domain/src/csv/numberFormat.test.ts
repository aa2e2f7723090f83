import fc from 'fast-check';

import { parsePrice } from '../money/parseAmount';
import { parseCatalogCsv } from './parseCatalogCsv';

function parse(text, locale, options = {}) {
  return parseCatalogCsv(text, { currency: 'EUR', locale, ...options });
}

describe.each(['en-US', 'de-DE'])('on a phone set to %s', (locale) => {
  it.each([
    ['a price with a decimal point', 'Name,Price,Stock\nTea,2.50,1.000', 1],
    ['a price with a decimal comma', 'Name;Price;Stock\nTea;2,50;1.000', 1000],
    ['a cost with a decimal point', 'Name;Price;Stock;Cost\nTea;2;1.000;0.80', 1],
    ['another count, before any price', 'Name;Price;Stock\nTea;2,50;1.000\nJam;3;0.000', 1],
    ['a count in the millions', 'Name,Price,Stock\nTea,2,1.000\nJam,3,2.000.000', 1000],
  ])('reads the stock 1.000 by %s', (_evidence, text, stock) => {
    expect(parse(text, locale).rows[0].stock).toBe(stock);
  });

  it.each([
    ['Name,Price\nSofa,1.000\nTea,0.500', 100],
    ['Name;Price\nSofa;1.000\nTea;2,50', 100000],
  ])('reads the price 1.000 by the other prices of %j', (text, priceMinor) => {
    expect(parse(text, locale).rows[0].priceMinor).toBe(priceMinor);
  });

  it('rejects 1,000 where the file uses both separators', () => {
    const { errors } = parse('Name;Price;Stock;Cost\nTea;2.50;1,000;0,80', locale);

    expect(errors[0].reason).toMatch(/“1,000” could have decimals or be in the thousands/);
  });

  it('rejects 1.500 as a fraction in a file with decimal points', () => {
    expect(parse('Name,Price,Stock\nTea,2.50,1.500', locale).errors[0].reason).toMatch(/fraction/);
  });

  it('follows the format that the seller chose', () => {
    const { rows } = parse('Name,Price,Stock\nTea,2.50,1.000', locale, { decimalSeparator: ',' });

    expect(rows).toMatchObject([{ priceMinor: 250, stock: 1000 }]);
  });
});

describe('a file with no other evidence', () => {
  it.each([
    ['Name,Price\nSofa,"1,234"', 'en-US', 'USD', 123400],
    ['Name;Price\nSofa;1.234', 'de-DE', 'EUR', 123400],
    ['Name\tPrice\nSofa\t¥1,200', 'ja-JP', 'JPY', 1200],
    ['Name,Price\nDates,2.755', 'en-US', 'OMR', 2755],
  ])('reads %j by the locale %s, which its delimiter allows', (text, locale, currency, price) => {
    expect(parse(text, locale, { currency }).rows[0].priceMinor).toBe(price);
  });

  it.each([
    ['Name,Price\nSofa,1.000', 'de-DE'],
    ['Name;Price\nSofa;1.000', 'en-US'],
    ['Name,Price,Stock\nTea,2,1.000', 'de-DE'],
    ['Name;Price;Stock\nTea;2;1,000', 'en-US'],
  ])('rejects %j, whose delimiter contradicts %s', (text, locale) => {
    expect(parse(text, locale).errors[0].reason).toMatch(/Choose the file's number format/);
  });
});

it('reads a plain price exactly as the product form does', () => {
  const prices = fc.stringMatching(/^\d{1,9}([.,]\d{1,2})?$/);
  const check = (text, currency) => {
    const expected = parsePrice(text, currency, 'en-US');

    const { rows } = parse(`Name;Price\nTea;${text}`, 'en-US', { currency });

    expect(rows[0]?.priceMinor).toBe(expected.ok ? expected.amountMinor : undefined);
  };

  fc.assert(fc.property(prices, fc.constantFrom('JPY', 'EUR', 'KWD'), check), {
    seed: 1,
    numRuns: 1000,
  });
});
