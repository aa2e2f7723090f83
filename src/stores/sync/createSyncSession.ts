import { AppError } from '../../services/AppError';
import { createSellerStorage } from '../../services/device/createSellerStorage';
import { LocalCatalog } from '../../services/sync/LocalCatalog';
import { createCashSalesStore } from './createCashSalesStore';
import { createCatalogStore } from './createCatalogStore';
import { createConnection } from './createConnection';
import { createProfileStore, loadProfileData } from './createProfileStore';
import { createTaxesStore, readStoredTaxes } from './createTaxesStore';
import { buildEntriesLostNotice } from './notices';
import type { SyncContext } from './SyncContext';
import type { SessionScope, SyncSession } from './SyncSession';

/**
 * Opens the seller's data from device storage, and syncs it until `scope` is disposed. Only a
 * device with no mirrored profile waits for the server. Rejects with an `AppError`.
 */
export async function createSyncSession(scope: SessionScope): Promise<SyncSession> {
  let isDisposed = false;
  scope.onDispose(() => {
    isDisposed = true;
  });

  const sellerStorage = createSellerStorage(scope.services.storage, scope.uid, () => isDisposed);
  const profileData = await loadProfileData(scope, sellerStorage);
  const storedTaxes = await readStoredTaxes(sellerStorage);
  const localCatalog = await LocalCatalog.load(sellerStorage);
  if (isDisposed) throw new AppError('unauthenticated', `the session of uid ${scope.uid} ended`);
  if (localCatalog.outbox.hasLostEntries) scope.notify(buildEntriesLostNotice());

  const { api, server, monitor, connection } = createConnection(scope, localCatalog);
  const context: SyncContext = { ...scope, api, server, sellerStorage, localCatalog, connection };
  return {
    ...scope,
    api,
    sellerStorage,
    connection,
    profile: createProfileStore(context, profileData, (value) => monitor.setContact(value)),
    taxes: createTaxesStore(context, storedTaxes),
    catalog: createCatalogStore(context),
    cashSales: createCashSalesStore(context),
  };
}
