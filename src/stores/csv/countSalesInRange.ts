import { getLocalDate, type CashSale } from '@snaptill/domain';

import type { LocalDateRange } from '../../services/sales/fetchSalesForExport';

export function countSalesInRange(sales: readonly CashSale[], range: LocalDateRange): number {
  return sales
    .map(({ paidAt, utcOffsetMinutes }) => getLocalDate(paidAt, utcOffsetMinutes))
    .filter((localDate) => localDate >= range.fromLocalDate && localDate <= range.toLocalDate)
    .length;
}
