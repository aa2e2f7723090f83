import type { SellerStorage } from '../../services/device/SellerStorage';
import { importJobSchema, importPageSchema, type ImportJob, type ImportPage } from './importJob';

const JOB_KEY = 'import/job';

/** The confirmed import in device storage, from which it resumes after a restart. */
export interface ImportJournal {
  readJob(): Promise<ImportJob | undefined>;
  /** Resolves to undefined if the app was stopped before the page was stored. */
  readPage(pageIndex: number): Promise<ImportPage | undefined>;
  writeJob(job: ImportJob, pages: readonly ImportPage[]): Promise<void>;
  writePage(pageIndex: number, page: ImportPage): Promise<void>;
  removeJob(job: ImportJob): Promise<void>;
}

function getPageKey(pageIndex: number): string {
  return `import/page/${pageIndex}`;
}

export function createImportJournal(storage: SellerStorage): ImportJournal {
  const writePage: ImportJournal['writePage'] = (pageIndex, page) =>
    storage.write(getPageKey(pageIndex), page);

  return {
    readJob: () => storage.read(JOB_KEY, importJobSchema),
    readPage: (pageIndex) => storage.read(getPageKey(pageIndex), importPageSchema),
    writePage,

    // The job is written first and removed last, so that no page is ever left without it.
    async writeJob(job, pages) {
      await storage.write(JOB_KEY, job);
      for (const [pageIndex, page] of pages.entries()) await writePage(pageIndex, page);
    },

    async removeJob({ pageCount }) {
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        await storage.remove(getPageKey(pageIndex));
      }
      await storage.remove(JOB_KEY);
    },
  };
}
