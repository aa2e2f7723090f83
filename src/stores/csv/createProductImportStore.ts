import type { ImportPlan, RowError } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand';

import { t } from '../../i18n';
import { AppError } from '../../services/AppError';
import type { Notice, SyncSession } from '../sync/SyncSession';
import { createImportJournal } from './createImportJournal';
import { buildImportJob, type ImportJob, type ImportPage } from './importJob';
import { runImportJob } from './runImportJob';

export interface ImportProgress extends ImportJob {
  /** `paused` waits for `resume` after `error`. `stopped` ended with steps left. */
  status: 'running' | 'paused' | 'finished' | 'stopped';
  error?: unknown;
  /** True from `stop` until the current page is saved. */
  isStopRequested?: boolean;
  createdCount: number;
  updatedCount: number;
  rejections: readonly RowError[];
}

export interface ProductImportState {
  /** The confirmed import, until it is dismissed. */
  progress?: ImportProgress;
  /** Resolves once the import is stored. It then runs by itself, and again after a restart. */
  start(fileName: string, plan: ImportPlan): Promise<void>;
  resume(): void;
  /** Ends the import after the current page. What is saved stays. */
  stop(): void;
  /** Forgets an import that has ended. */
  dismiss(): void;
  /** Suppresses the toast about the outcome, until the returned function is called. */
  watch(): () => void;
}

/** Returns how many of the `stepCount` steps have been saved or rejected. */
export function getDoneCount(progress: ImportProgress): number {
  const { createdCount, updatedCount, rejections, plannedRejectionCount } = progress;
  return createdCount + updatedCount + Math.max(rejections.length - plannedRejectionCount, 0);
}

function createProgress(job: ImportJob): ImportProgress {
  return {
    ...job,
    status: 'running',
    error: undefined,
    createdCount: 0,
    updatedCount: 0,
    rejections: [],
  };
}

function buildOutcomeNotice(progress: ImportProgress): Notice {
  const { status, createdCount, updatedCount, rejections } = progress;
  if (status !== 'finished') {
    const title = t(status === 'paused' ? 'csv.progress.paused' : 'csv.result.stopped');
    return { tone: 'warning', title, detail: t('csv.result.stoppedNotice') };
  }
  const title = t('csv.result.notice', { count: createdCount + updatedCount });
  if (rejections.length === 0) return { tone: 'success', title };
  const detail = t('csv.result.rejectedNotice', { count: rejections.length });
  return { tone: 'warning', title, detail };
}

export async function createProductImportStore(
  session: SyncSession,
): Promise<StoreApi<ProductImportState>> {
  const journal = createImportJournal(session.sellerStorage);
  let isDisposed = false;
  let watcherCount = 0;
  /** The removal of the previous import's pages, whose keys the next import reuses. */
  let removal: Promise<void> = Promise.resolve();

  function updateProgress(change: Partial<ImportProgress>): void {
    store.setState(({ progress }) => ({ progress: progress && { ...progress, ...change } }));
  }

  function addOutcome(page: ImportPage): void {
    const { createdCount, updatedCount, rejections } = store.getState().progress!;
    updateProgress({
      createdCount: createdCount + page.createdCount,
      updatedCount: updatedCount + page.updatedCount,
      rejections: page.rejections.length > 0 ? [...rejections, ...page.rejections] : rejections,
    });
  }

  function removeJob(job: ImportJob): void {
    // A job that could not be removed shows its result again after a restart.
    removal = journal.removeJob(job).catch(() => undefined);
  }

  function notifyOutcome(): void {
    if (watcherCount === 0) session.notify(buildOutcomeNotice(store.getState().progress!));
  }

  async function run(job: ImportJob, isResumed: boolean): Promise<void> {
    store.setState({ progress: createProgress(job) });
    try {
      const outcome = await runImportJob(session, journal, job, {
        isResumed,
        shouldStop: () => isDisposed || store.getState().progress?.isStopRequested === true,
        onPageDone: addOutcome,
      });
      if (isDisposed) return;
      if (outcome === 'stopped') removeJob(job);
      updateProgress({ status: outcome === 'stopped' ? 'stopped' : 'finished' });
      if (outcome !== 'finished_earlier') notifyOutcome();
    } catch (error) {
      if (isDisposed) return;
      updateProgress({ status: 'paused', error });
      notifyOutcome();
    }
  }

  const store = createStore<ProductImportState>((set, get) => ({
    async start(fileName, plan) {
      if (get().progress) throw new Error('start requires that the last import is dismissed');
      if (plan.excessProductCount > 0) {
        throw new AppError('product_limit_reached', `${plan.excessProductCount} products too many`);
      }
      const { job, pages } = buildImportJob(fileName, plan, () =>
        session.services.device.createId(),
      );
      await removal;
      try {
        await journal.writeJob(job, pages);
      } catch (error) {
        removeJob(job);
        throw error;
      }
      void run(job, false);
    },
    resume() {
      const { progress } = get();
      if (progress?.status === 'paused') void run(progress, true);
    },
    stop() {
      updateProgress({ isStopRequested: true });
      get().resume();
    },
    dismiss() {
      const { progress } = get();
      if (progress?.status !== 'finished' && progress?.status !== 'stopped') return;
      removeJob(progress);
      set({ progress: undefined });
    },
    watch() {
      watcherCount++;
      return () => void watcherCount--;
    },
  }));

  session.onDispose(() => {
    isDisposed = true;
  });
  const storedJob = await journal.readJob();
  if (storedJob) void run(storedJob, true);
  return store;
}
