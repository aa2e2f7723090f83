import {
  getLocalDate,
  summarizeSales,
  type DayTakings,
  type SalesReport,
  type SalesSummary,
} from '@snaptill/domain';

const DAY_MS = 24 * 60 * 60_000;

export const PERIODS = ['today', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

const PERIOD_DAY_COUNTS: Record<Period, number> = { today: 1, week: 7, month: 30 };

/** A single bar says nothing, so Today is charted beside the six days before it. */
const MIN_CHART_DAY_COUNT = 7;

export interface ChartDay extends DayTakings {
  isInPeriod: boolean;
}

export interface PeriodReport extends SalesReport {
  /** Consecutive days up to today, those without sales included. */
  chartDays: ChartDay[];
}

export interface ReportOptions {
  period: Period;
  today: string;
  /** The currency of the report for a period without sales. */
  defaultCurrency: string;
}

export function subtractDays(localDate: string, dayCount: number): string {
  return getLocalDate(Date.parse(localDate) - dayCount * DAY_MS, 0);
}

/** Returns the first date of `period`, which ends on `today`. */
export function getPeriodStart(period: Period, today: string): string {
  return subtractDays(today, PERIOD_DAY_COUNTS[period] - 1);
}

function buildEmptyReport(currency: string): SalesReport {
  return {
    currency,
    takingsMinor: 0,
    saleCount: 0,
    averageSaleMinor: 0,
    cardMinor: 0,
    cashMinor: 0,
    refundCount: 0,
    refundsMinor: 0,
    taxes: [],
    bestSellers: [],
    days: [],
  };
}

function summarizeLastDays(
  summaries: readonly SalesSummary[],
  today: string,
  dayCount: number,
): SalesReport[] {
  const start = subtractDays(today, dayCount - 1);
  return summarizeSales(
    summaries.filter(({ localDate }) => localDate >= start && localDate <= today),
  );
}

/** Returns one report per currency with sales or refunds in the period, and at least one. */
export function buildPeriodReports(
  summaries: readonly SalesSummary[],
  { period, today, defaultCurrency }: ReportOptions,
): PeriodReport[] {
  const dayCount = PERIOD_DAY_COUNTS[period];
  const chartDayCount = Math.max(dayCount, MIN_CHART_DAY_COUNT);
  const reports = summarizeLastDays(summaries, today, dayCount);
  const chartReports =
    chartDayCount === dayCount ? reports : summarizeLastDays(summaries, today, chartDayCount);

  return (reports.length > 0 ? reports : [buildEmptyReport(defaultCurrency)]).map((report) => {
    const days = chartReports.find(({ currency }) => currency === report.currency)?.days ?? [];
    const chartDays = Array.from({ length: chartDayCount }, (_, index) => {
      const daysAgo = chartDayCount - 1 - index;
      const localDate = subtractDays(today, daysAgo);
      const takingsMinor = days.find((day) => day.localDate === localDate)?.takingsMinor ?? 0;
      return { localDate, takingsMinor, isInPeriod: daysAgo < dayCount };
    });
    return { ...report, chartDays };
  });
}
