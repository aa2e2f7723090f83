import { formatLocalDateTime, memoize, type Transaction } from '@snaptill/domain';

import { getSaleTime } from '../../stores/sales/buildSalesList';

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  shortDate: { day: 'numeric', month: 'short' },
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  dateWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

// UTC, because callers pass a time that is already shifted to the seller's clock.
const getDateTimeFormat = memoize(
  (name: FormatName, locale: string) =>
    new Intl.DateTimeFormat(locale, { ...FORMAT_OPTIONS[name], timeZone: 'UTC' }),
);

export function formatLocalDate(
  localDate: string,
  name: Exclude<FormatName, 'time'>,
  locale: string,
): string {
  return getDateTimeFormat(name, locale).format(Date.parse(localDate));
}

/** On the seller's clock at the time of the sale. */
export function formatSaleTime(sale: Transaction, locale: string): string {
  return getDateTimeFormat('time', locale).format(
    getSaleTime(sale) + sale.utcOffsetMinutes * 60_000,
  );
}

export function formatSaleDateTime(sale: Transaction, locale: string): string {
  return formatLocalDateTime(getSaleTime(sale), sale.utcOffsetMinutes, locale);
}
