import fc from 'fast-check';

import { MAX_PRICE_MINOR } from '../limits';
import { CURRENCIES } from './currencies';
import { formatAmount, formatPlainAmount } from './formatAmount';
import { parseAmount, parsePrice } from './parseAmount';

const LOCALES = [
  ...['en-US', 'en-IN', 'en-ZA', 'de-DE', 'de-CH', 'de-AT', 'fr-FR', 'fr-CH', 'es-ES', 'es-MX'],
  ...['pt-BR', 'nl-NL', 'sv-SE', 'da-DK', 'pl-PL', 'tr-TR', 'ru-RU', 'ja-JP', 'zh-CN', 'ko-KR'],
  ...['ar-EG', 'ar-KW', 'ar-MA', 'fa-IR', 'he-IL', 'hi-IN', 'bn-BD', 'th-TH', 'id-ID', 'vi-VN'],
];

describe.each(['en-US', 'de-DE', 'fr-FR'])('in %s', (locale) => {
  it.each([
    ['1,23', 123],
    ['1.23', 123],
    ['58.99', 5899],
    ['1,000.40', 100040],
    ['1.000,40', 100040],
    ['1 000,40', 100040],
    ["1'000.40", 100040],
    ['1,00,000.40', 10000040],
    ['1.000.000', 100000000],
    ['€ 12', 1200],
    ['12 eur', 1200],
    ['.5', 50],
    ['5.', 500],
    ['١٢٫٥', 1250],
  ])('reads %j as %i', (text, amountMinor) => {
    expect(parseAmount(text, 'EUR', locale)).toEqual({ ok: true, amountMinor });
  });

  it.each([
    ['', 'empty'],
    ['€', 'empty'],
    ['-1', 'negative'],
    ['-€1', 'negative'],
    ['1e3', 'not_a_number'],
    ['12abc', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1,000,40', 'not_a_number'],
    ['12 5', 'not_a_number'],
    ['.', 'not_a_number'],
    ['0,123', 'too_many_decimals'],
    ['1.2345', 'too_many_decimals'],
    ['£5', 'other_currency'],
    ['9'.repeat(20), 'too_large'],
  ])('rejects %j as %s', (text, reason) => {
    expect(parseAmount(text, 'EUR', locale)).toEqual({ ok: false, reason });
  });
});

it.each([
  ['1,234', 'USD', 'en-US', 123400],
  ['1.234', 'EUR', 'de-DE', 123400],
  ['2000', 'JPY', 'ja-JP', 2000],
  ['2000.00', 'JPY', 'ja-JP', 2000],
  ['2.755', 'OMR', 'en-US', 2755],
  ['$5', 'CAD', 'en-US', 500],
  ['$.50', 'USD', 'en-US', 50],
  ['Rs.50', 'LKR', 'en-LK', 5000],
  ['Rs. 1,250.00', 'PKR', 'en-PK', 125000],
  ['S/.50', 'PEN', 'es-PE', 5000],
  ['Rp.15.000', 'IDR', 'id-ID', 1500000],
  ['50 kr.', 'SEK', 'sv-SE', 5000],
  ['1.200,- €', 'EUR', 'en-GB', 120000],
  ['12.–', 'CHF', 'de-CH', 1200],
])('reads %j in %s and %s as %i', (text, currency, locale, amountMinor) => {
  expect(parseAmount(text, currency, locale)).toEqual({ ok: true, amountMinor });
});

it.each(['1.234', '1.000'])('rejects %j in USD and en-US instead of rounding', (text) => {
  expect(parseAmount(text, 'USD', 'en-US')).toEqual({ ok: false, reason: 'too_many_decimals' });
});

it('rejects a price above the maximum', () => {
  expect(parsePrice('1000000', 'USD', 'en-US')).toEqual({ ok: false, reason: 'too_large' });
});

it('formats yen without decimals', () => {
  expect(formatAmount(2000, 'JPY', 'en-US')).toBe('¥2,000');
});

it.each([
  ['formatAmount', formatAmount],
  ['formatPlainAmount', formatPlainAmount],
])('parses the output of %s back to the amount, in every currency', (_name, format) => {
  const amounts = fc.oneof(fc.nat(999_999), fc.nat(MAX_PRICE_MINOR));
  for (const { code } of CURRENCIES) {
    for (const locale of LOCALES) {
      const property = fc.property(amounts, (amountMinor) => {
        const text = format(amountMinor, code, locale);
        expect([code, locale, text, parseAmount(text, code, locale)]).toEqual([
          code,
          locale,
          text,
          { ok: true, amountMinor },
        ]);
      });
      fc.assert(property, { seed: 1, numRuns: 8 });
    }
  }
});
