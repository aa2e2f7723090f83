import type { StoreApi } from 'zustand';

import type { AppServices } from '../../services/AppServices';
import type { SellerStorage } from '../../services/device/SellerStorage';
import type { Api } from '../../services/firebase/Api';
import type {
  CashSalesState,
  CatalogState,
  ConnectionState,
  ProfileState,
  TaxesState,
} from './states';

export interface Notice {
  tone: 'success' | 'info' | 'warning' | 'error';
  title: string;
  detail?: string;
}

/** What every store of one signed-in seller is built from. */
export interface SessionScope {
  uid: string;
  services: AppServices;
  /** Shows a toast, for an outcome that no screen is waiting for. */
  notify(notice: Notice): void;
  /** Registers `cleanUp` to run when the session ends. */
  onDispose(cleanUp: () => void): void;
}

/** The seller's mirrored data and the means to reach the server. Feature stores build on it. */
export interface SyncSession extends SessionScope {
  api: Api;
  sellerStorage: SellerStorage;
  connection: StoreApi<ConnectionState>;
  profile: StoreApi<ProfileState>;
  taxes: StoreApi<TaxesState>;
  catalog: StoreApi<CatalogState>;
  cashSales: StoreApi<CashSalesState>;
}
