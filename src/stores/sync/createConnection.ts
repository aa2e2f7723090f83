import { createStore, type StoreApi } from 'zustand';

import { AppError } from '../../services/AppError';
import type { Api } from '../../services/firebase/Api';
import { createApi } from '../../services/firebase/createApi';
import { createSyncServer } from '../../services/firebase/createSyncServer';
import { ConnectionMonitor } from '../../services/sync/ConnectionMonitor';
import type { LocalCatalog } from '../../services/sync/LocalCatalog';
import { OutboxReplayer } from '../../services/sync/OutboxReplayer';
import type { SyncServer } from '../../services/sync/SyncServer';
import { buildRejectionNotice, buildSaleRefusedNotice } from './notices';
import type { ConnectionState } from './states';
import type { SessionScope } from './SyncSession';

export interface Connection {
  api: Api;
  server: SyncServer;
  monitor: ConnectionMonitor;
  connection: StoreApi<ConnectionState>;
}

/** Connects to the server, and replays the outbox of `catalog` whenever that is possible. */
export function createConnection(scope: SessionScope, catalog: LocalCatalog): Connection {
  const { device, firebase } = scope.services;
  const monitor: ConnectionMonitor = new ConnectionMonitor(
    () => server.reconnect(),
    (isOnline) => {
      if (isOnline === connection.getState().isOnline) return;
      connection.setState({ isOnline });
      if (isOnline) replayer.retryNow();
    },
  );
  const server = createSyncServer(firebase, scope.uid, () => monitor.handleRequestFailure());
  const api = createApi(firebase, scope.uid, () => monitor.handleRequestFailure());

  const replayer: OutboxReplayer = new OutboxReplayer({
    catalog,
    server,
    api,
    isOnline: () => connection.getState().isOnline,
    onEditsRejected: (outcomes) => scope.notify(buildRejectionNotice(outcomes)),
    onSaleRefused: () => scope.notify(buildSaleRefusedNotice()),
  });

  const connection = createStore<ConnectionState>((_set, get) => ({
    isOnline: true,
    pendingCount: catalog.outbox.getPendingCount(),
    assertOnline() {
      if (!get().isOnline) throw new AppError('offline', 'this action requires a connection');
    },
    flushOutbox: () => replayer.flush(),
    flushProducts: (productIds) => replayer.flushProducts(productIds),
  }));

  catalog.subscribe(({ hasOutboxChanged }) => {
    if (!hasOutboxChanged) return;
    connection.setState({ pendingCount: catalog.outbox.getPendingCount() });
    replayer.start();
  });

  scope.onDispose(() => {
    monitor.stop();
    replayer.stop();
  });
  scope.onDispose(device.subscribeToNetwork((isConnected) => monitor.setLink(isConnected)));
  scope.onDispose(
    device.subscribeToForeground(() => {
      monitor.reconnectIfOutOfContact();
      replayer.retryNow();
    }),
  );
  replayer.start();

  return { api, server, monitor, connection };
}
