import { buildEmptySummary } from '@snaptill/domain';

import { buildPeriodReports } from './periods';

function buildReports(period, localDates) {
  const summaries = localDates.map((localDate) => ({
    ...buildEmptySummary({ ownerId: 'seller', localDate, currency: 'EUR' }),
    saleCount: 1,
    cashMinor: 100,
  }));
  return buildPeriodReports(summaries, { period, today: '2026-03-03', defaultCurrency: 'USD' });
}

it.each([
  ['today', '2026-03-03', '2026-03-02'],
  ['week', '2026-02-25', '2026-02-24'],
  ['month', '2026-02-02', '2026-02-01'],
])('starts %s on %s and excludes %s', (period, firstDate, previousDate) => {
  const [report] = buildReports(period, [firstDate, previousDate]);

  expect(report.days).toEqual([{ localDate: firstDate, takingsMinor: 100 }]);
});

it('charts today beside the six days before it, those without sales included', () => {
  const [report] = buildReports('today', ['2026-02-25', '2026-03-03']);

  expect(report.chartDays.map((day) => day.takingsMinor)).toEqual([100, 0, 0, 0, 0, 0, 100]);
});

it("reports zero in the seller's currency for a period without sales", () => {
  expect(buildReports('today', ['2026-03-01'])).toEqual([
    expect.objectContaining({ currency: 'USD', takingsMinor: 0 }),
  ]);
});
