import { memoize } from '../money/memoize';

const getDateTimeFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZone: 'UTC',
    }),
);

/** Formats `time` on a clock that is `utcOffsetMinutes` ahead of UTC, in any device time zone. */
export function formatLocalDateTime(
  time: number,
  utcOffsetMinutes: number,
  locale: string,
): string {
  return getDateTimeFormat(locale).format(time + utcOffsetMinutes * 60_000);
}
