import { getLocalDate, type Transaction } from '@snaptill/domain';

import { selectLatestSale } from './selectLatestCopies';

export interface DayItem {
  type: 'day';
  key: string;
  localDate: string;
}

export interface SaleItem {
  type: 'sale';
  key: string;
  sale: Transaction;
  isUnsynced: boolean;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type SalesListItem = DayItem | SaleItem;

export interface SalesListSources {
  /** Newest first. */
  serverSales: readonly Transaction[];
  /** Whether the server has sales older than `serverSales`. */
  hasMore: boolean;
  deviceSales: readonly Transaction[];
  unsyncedIds: ReadonlySet<string>;
}

/** Returns the time that the sale's receipt shows. */
export function getSaleTime(sale: Transaction): number {
  return sale.paidAt ?? sale.createdAt;
}

function mergeSales(sources: SalesListSources): Transaction[] {
  const { serverSales, hasMore, deviceSales, unsyncedIds } = sources;
  const serverIds = new Set(serverSales.map((sale) => sale.id));
  const oldestLoadedAt = hasMore ? (serverSales[serverSales.length - 1]?.createdAt ?? 0) : 0;
  // A synced sale that is older than the loaded pages appears with its own page.
  const missingSales = deviceSales.filter(
    ({ id, createdAt }) =>
      !serverIds.has(id) && (unsyncedIds.has(id) || createdAt > oldestLoadedAt),
  );
  const deviceSalesById = new Map(deviceSales.map((sale) => [sale.id, sale]));
  const latestSales = serverSales.map((sale) =>
    selectLatestSale(sale, deviceSalesById.get(sale.id)),
  );
  return [...latestSales, ...missingSales].sort(
    (first, second) => getSaleTime(second) - getSaleTime(first),
  );
}

/** Returns each sale once, newest first, under a header for its local date. */
export function buildSalesList(sources: SalesListSources): SalesListItem[] {
  const salesByDate = new Map<string, Transaction[]>();
  for (const sale of mergeSales(sources)) {
    const localDate = getLocalDate(getSaleTime(sale), sale.utcOffsetMinutes);
    const daySales = salesByDate.get(localDate) ?? [];
    daySales.push(sale);
    salesByDate.set(localDate, daySales);
  }

  return [...salesByDate].flatMap(([localDate, sales]): SalesListItem[] => [
    { type: 'day', key: localDate, localDate },
    ...sales.map((sale, index): SaleItem => ({
      type: 'sale',
      key: sale.id,
      sale,
      isUnsynced: sale.receiptNumber === undefined && sources.unsyncedIds.has(sale.id),
      isFirstOfDay: index === 0,
      isLastOfDay: index === sales.length - 1,
    })),
  ]);
}
