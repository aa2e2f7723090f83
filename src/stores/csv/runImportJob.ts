import type { SyncSession } from '../sync/SyncSession';
import type { ImportJournal } from './createImportJournal';
import type { ImportJob, ImportPage } from './importJob';
import { saveImportPage } from './saveImportPage';
import { yieldToEventLoop } from './yieldToEventLoop';

interface RunOptions {
  /** True if an earlier run of the job was interrupted. */
  isResumed: boolean;
  shouldStop(): boolean;
  /** Receives the outcome of every page in order, also of those that an earlier run saved. */
  onPageDone(page: ImportPage): void;
}

/** Resolves when the catalogue is complete on this device. It is not while a chunk is refetched. */
function waitForCatalog({ catalog }: SyncSession): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfReady = (): void => {
      if (catalog.getState().firstSync.status !== 'ready') return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = catalog.subscribe(resolveIfReady);
    resolveIfReady();
  });
}

/** Saves the pages of `job` that still have steps. Rejects with `storage_failed`. */
export async function runImportJob(
  session: SyncSession,
  journal: ImportJournal,
  job: ImportJob,
  { isResumed, shouldStop, onPageDone }: RunOptions,
): Promise<'finished' | 'finished_earlier' | 'stopped'> {
  await waitForCatalog(session);
  let hasSavedPage = false;
  for (let pageIndex = 0; pageIndex < job.pageCount; pageIndex++) {
    const page = await journal.readPage(pageIndex);
    if (page?.steps.length === 0) {
      onPageDone(page);
      continue;
    }
    if (!page || shouldStop()) return 'stopped';

    // Only the first open page can have been saved without its outcome being stored.
    const isRepeat = isResumed && !hasSavedPage;
    const outcome = await saveImportPage(page, session.catalog.getState(), isRepeat);
    await journal.writePage(pageIndex, outcome);
    hasSavedPage = true;

    // Online, the outbox holds one page at a time, so that a cash sale does not queue behind the
    // whole import. Offline, the flush rejects, and the outbox keeps every page.
    const { flushOutbox } = session.connection.getState();
    await flushOutbox().catch(() => undefined);
    onPageDone(outcome);
    await yieldToEventLoop();
  }
  return hasSavedPage ? 'finished' : 'finished_earlier';
}
