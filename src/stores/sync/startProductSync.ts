import type { StoreApi } from 'zustand';

import { Checkpointer } from '../../services/sync/Checkpointer';
import type { ProductPage } from '../../services/sync/SyncServer';
import { buildMirrorFailedNotice } from './notices';
import type { CatalogState } from './states';
import { subscribeWhileOnline, type SyncContext } from './SyncContext';
import { watchBulkUpload } from './watchBulkUpload';

/** Keeps the mirror current and stored, and reports the first sync. Returns a restart function. */
export function startProductSync(context: SyncContext, store: StoreApi<CatalogState>): () => void {
  const { localCatalog, server } = context;
  const { mirror } = localCatalog;

  const checkpointer = new Checkpointer(localCatalog, () =>
    context.notify(buildMirrorFailedNotice()),
  );
  context.onDispose(() => checkpointer.stop());
  localCatalog.subscribe(() => checkpointer.requestSave());

  let isCountRequested = false;

  function updateFirstSync(changes: Partial<CatalogState['firstSync']>): void {
    const { firstSync } = store.getState();
    if (firstSync.status !== 'ready') store.setState({ firstSync: { ...firstSync, ...changes } });
  }

  function requestTotalCount(): void {
    if (isCountRequested) return;
    isCountRequested = true;
    server.countProducts().then(
      (totalCount) => updateFirstSync({ totalCount }),
      () => (isCountRequested = false),
    );
  }

  function receivePage({ records, cursor, isLast }: ProductPage): void {
    const wasComplete = mirror.isComplete;
    mirror.advance(cursor, isLast);
    localCatalog.receive(records);
    if (wasComplete) return;

    updateFirstSync({ status: 'loading', loadedCount: mirror.getRecordCount() });
    if (isLast) void checkpointer.saveNow().then(() => updateFirstSync({ status: 'ready' }));
    else requestTotalCount();
  }

  function reportFailure(): void {
    updateFirstSync({ status: 'failed' });
  }

  let isPaused = false;
  const restart = subscribeWhileOnline(
    context,
    () => {
      if (isPaused) return () => undefined;
      updateFirstSync({ status: 'loading' });
      return server.subscribeToProducts(mirror.cursor, receivePage, reportFailure);
    },
    reportFailure,
  );

  // The listener would echo an import in small steps. Afterwards it catches up in full pages.
  const stopWatching = watchBulkUpload(store, (isUploading) => {
    isPaused = isUploading && mirror.isComplete;
    restart();
  });
  context.onDispose(stopWatching);
  return restart;
}
