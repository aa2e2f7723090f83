import type { StoreApi } from 'zustand';

import { createCheckoutStores, type CheckoutStores } from './checkout/createCheckoutStores';
import { createCsvStores, type CsvStores } from './csv/createCsvStores';
import { createInventoryStores, type InventoryStores } from './inventory/createInventoryStores';
import { reconcileOnResume } from './reconcileOnResume';
import { createSalesStores, type SalesStores } from './sales/createSalesStores';
import { createSnapStores, type SnapStores } from './snaps/createSnapStores';
import { createSyncSession } from './sync/createSyncSession';
import type { SessionScope, SyncSession } from './sync/SyncSession';
import { createTerminalsStore, type TerminalsState } from './terminals/createTerminalsStore';

export interface SellerSession
  extends SyncSession, CheckoutStores, CsvStores, InventoryStores, SalesStores, SnapStores {
  terminals: StoreApi<TerminalsState>;
}

/** Creates every store of one signed-in seller. Only a first sign-in on a device needs the server. */
export async function createSellerSession(scope: SessionScope): Promise<SellerSession> {
  const session = await createSyncSession(scope);
  const [checkout, csv, inventory, sales, snaps, terminals] = await Promise.all([
    createCheckoutStores(session),
    createCsvStores(session),
    createInventoryStores(session),
    createSalesStores(session),
    createSnapStores(session),
    createTerminalsStore(session),
  ]);
  reconcileOnResume(session);
  return { ...session, ...checkout, ...csv, ...inventory, ...sales, ...snaps, terminals };
}
