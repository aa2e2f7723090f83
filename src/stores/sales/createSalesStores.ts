import type { StoreApi } from 'zustand';

import { createSalesQueries, type SalesQueries } from '../../services/sales/createSalesQueries';
import type { SyncSession } from '../sync/SyncSession';
import { createDeviceSalesStore, type DeviceSalesState } from './createDeviceSalesStore';
import { createRefundsStore, type RefundsState } from './createRefundsStore';
import { createSalesAttentionStore, type SalesAttentionState } from './createSalesAttentionStore';
import { createSalesHistoryStore, type SalesHistoryState } from './createSalesHistoryStore';
import { createSalesSummaryStore, type SalesSummaryState } from './createSalesSummaryStore';

export interface SalesStores {
  salesQueries: SalesQueries;
  deviceSales: StoreApi<DeviceSalesState>;
  salesHistory: StoreApi<SalesHistoryState>;
  salesSummary: StoreApi<SalesSummaryState>;
  salesAttention: StoreApi<SalesAttentionState>;
  refunds: StoreApi<RefundsState>;
}

export async function createSalesStores(session: SyncSession): Promise<SalesStores> {
  const { device, firebase } = session.services;
  const queries = createSalesQueries(firebase.firestore, session.uid);
  const context = { ...session, device, queries };
  const deviceSales = createDeviceSalesStore(context);
  return {
    salesQueries: queries,
    deviceSales,
    salesHistory: createSalesHistoryStore(context),
    salesSummary: createSalesSummaryStore(context),
    salesAttention: createSalesAttentionStore(context),
    refunds: createRefundsStore(context, deviceSales.getState().addSettledRefund),
  };
}
