import type { StoreApi } from 'zustand';

import type { SellerStorage } from '../../services/device/SellerStorage';
import type { Api } from '../../services/firebase/Api';
import type { LocalCatalog } from '../../services/sync/LocalCatalog';
import type { SyncServer, Unsubscribe } from '../../services/sync/SyncServer';
import type { ConnectionState } from './states';
import type { SessionScope } from './SyncSession';

/** What the stores of this directory are built from. */
export interface SyncContext extends SessionScope {
  api: Api;
  server: SyncServer;
  sellerStorage: SellerStorage;
  localCatalog: LocalCatalog;
  connection: StoreApi<ConnectionState>;
}

/** Keeps `subscribe` running while the app is online. Returns a function that restarts it. */
export function subscribeWhileOnline(
  { connection, onDispose }: SyncContext,
  subscribe: () => Unsubscribe,
  onOffline?: () => void,
): () => void {
  let unsubscribe: Unsubscribe | undefined;
  let isDisposed = false;

  function restart(): void {
    if (isDisposed) return;
    unsubscribe?.();
    unsubscribe = connection.getState().isOnline ? subscribe() : undefined;
    if (!unsubscribe) onOffline?.();
  }

  connection.subscribe((state, previous) => {
    if (state.isOnline !== previous.isOnline) restart();
  });
  onDispose(() => {
    isDisposed = true;
    unsubscribe?.();
  });
  restart();
  return restart;
}

/** Stores a copy of the server's data. After a failure, the next snapshot stores it again. */
export function cacheValue(
  sellerStorage: SellerStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return sellerStorage.write(key, value).catch(() => undefined);
}
