import type { SyncSession } from './sync/SyncSession';

/** Asks the server to resolve interrupted payments and scans at launch, on resume and on reconnect. */
export function reconcileOnResume({ api, connection, services, onDispose }: SyncSession): void {
  function reconcile(): void {
    if (!connection.getState().isOnline) return;
    // The scheduled function does the same work, so a failure here needs no retry.
    api.call('reconcileAccount', {}).catch(() => undefined);
  }

  reconcile();
  onDispose(services.device.subscribeToForeground(reconcile));
  onDispose(
    connection.subscribe((_state, previous) => {
      if (!previous.isOnline) reconcile();
    }),
  );
}
