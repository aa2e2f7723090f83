import type { StoreApi } from 'zustand';

import type { SyncSession } from '../sync/SyncSession';
import { createProductImportStore, type ProductImportState } from './createProductImportStore';

export interface CsvStores {
  productImport: StoreApi<ProductImportState>;
}

export async function createCsvStores(session: SyncSession): Promise<CsvStores> {
  return { productImport: await createProductImportStore(session) };
}
