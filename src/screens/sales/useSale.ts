import type { Refund, Transaction } from '@snaptill/domain';
import { useEffect, useState } from 'react';

import { useSession, useSessionStore } from '../../hooks/useSession';
import { selectLatestRefunds, selectLatestSale } from '../../stores/sales/selectLatestCopies';

interface ServerState {
  sale?: Transaction;
  isMissing?: boolean;
  refunds?: Refund[];
  error?: unknown;
}

export interface SaleDetails {
  /** Undefined while no copy of the sale is available. */
  sale: Transaction | undefined;
  /** The server has answered that it has no such sale. */
  isMissing: boolean;
  /** Of every status, in no particular order. */
  refunds: readonly Refund[];
  error: unknown;
  retryLoad(): void;
}

/** Follows one sale and its refunds, starting from the copy that this device already has. */
export function useSale(transactionId: string): SaleDetails {
  const { salesQueries } = useSession();
  const [server, setServer] = useState<ServerState>({});
  const [retryCount, setRetryCount] = useState(0);
  const deviceSale = useSessionStore('deviceSales', (state) => state.salesById.get(transactionId));
  const settledRefunds = useSessionStore('deviceSales', (state) => state.settledRefunds);
  const listedSale = useSessionStore('salesHistory', (state) =>
    state.sales.find(({ id }) => id === transactionId),
  );

  useEffect(() => {
    const update = (changes: ServerState): void => setServer((state) => ({ ...state, ...changes }));
    const onError = (error: unknown): void => update({ error });
    const unsubscribers = [
      salesQueries.subscribeToSale(transactionId, {
        onChange: (sale) => update({ sale, isMissing: !sale }),
        onError,
      }),
      salesQueries.subscribeToRefundsOfSale(transactionId, {
        onChange: (refunds) => update({ refunds }),
        onError,
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [salesQueries, transactionId, retryCount]);

  const serverSale = server.sale ?? listedSale;
  return {
    sale: serverSale ? selectLatestSale(serverSale, deviceSale) : deviceSale,
    isMissing: server.isMissing ?? false,
    refunds: selectLatestRefunds(
      server.refunds ?? [],
      settledRefunds.filter((refund) => refund.transactionId === transactionId),
    ),
    error: server.error,
    retryLoad() {
      setServer((state) => ({ ...state, error: undefined }));
      setRetryCount((count) => count + 1);
    },
  };
}
