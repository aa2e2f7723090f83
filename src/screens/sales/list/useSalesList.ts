import { useEffect, useMemo } from 'react';

import { useSessionStore } from '../../../hooks/useSession';
import { buildSalesList, type SalesListItem } from '../../../stores/sales/buildSalesList';

export function useSalesList(): SalesListItem[] {
  const start = useSessionStore('salesHistory', (state) => state.start);
  const serverSales = useSessionStore('salesHistory', (state) => state.sales);
  const hasMore = useSessionStore('salesHistory', (state) => state.hasMore);
  const salesById = useSessionStore('deviceSales', (state) => state.salesById);
  const unsyncedSales = useSessionStore('cashSales', (state) => state.unsyncedSales);
  useEffect(() => start(), [start]);

  return useMemo(
    () =>
      buildSalesList({
        serverSales,
        hasMore,
        deviceSales: [...salesById.values()],
        unsyncedIds: new Set(unsyncedSales.map((sale) => sale.transactionId)),
      }),
    [serverSales, hasMore, salesById, unsyncedSales],
  );
}
