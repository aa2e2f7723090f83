import { getPeriodRange } from './exportPeriods';

it.each([
  ['today', '2028-03-31', '2028-03-31'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisQuarter', '2028-01-01', '2028-03-31'],
  ['lastQuarter', '2027-10-01', '2027-12-31'],
  ['thisYear', '2028-01-01', '2028-03-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('late on 31 March 2028, %s runs from %s to %s', (period, fromLocalDate, toLocalDate) => {
  const time = new Date(2028, 2, 31, 23, 30).getTime();

  expect(getPeriodRange(period, time)).toEqual({ fromLocalDate, toLocalDate });
});
