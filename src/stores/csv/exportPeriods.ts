import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

import type { LocalDateRange } from '../../services/sales/fetchSalesForExport';

export const EXPORT_PERIODS = [
  'today',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** Returns the YYYY-MM-DD date of `time` in the device's time zone. */
export function getDeviceDate(time: number | Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the calendar dates of `period` as seen at `time`. A current period ends today. */
export function getPeriodRange(period: ExportPeriod, time: number): LocalDateRange {
  const getCurrent = (getStart: (date: Date) => Date): [Date, Date] => [
    getStart(new Date(time)),
    new Date(time),
  ];
  const getPrevious = (getStart: (date: Date) => Date): [Date, Date] => {
    const lastDay = subDays(getStart(new Date(time)), 1);
    return [getStart(lastDay), lastDay];
  };
  const [firstDay, lastDay] = {
    today: getCurrent((date) => date),
    thisMonth: getCurrent(startOfMonth),
    lastMonth: getPrevious(startOfMonth),
    thisQuarter: getCurrent(startOfQuarter),
    lastQuarter: getPrevious(startOfQuarter),
    thisYear: getCurrent(startOfYear),
    lastYear: getPrevious(startOfYear),
  }[period];
  return { fromLocalDate: getDeviceDate(firstDay), toLocalDate: getDeviceDate(lastDay) };
}
