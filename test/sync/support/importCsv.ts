import { parseCatalogCsv, planImport, type ImportPlan } from '@snaptill/domain';
import type { StoreApi } from 'zustand';

import type { ProductImportState } from '../../../src/stores/csv/createProductImportStore';
import type { TestDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

export function planCsv(device: TestDevice, text: string): ImportPlan {
  const parsed = parseCatalogCsv(text, { currency: 'EUR', locale: 'en-GB' });
  return planImport(parsed, device.catalog.index, []);
}

/** Waits until the import is no longer running, and returns its progress. */
export async function waitForImport(store: StoreApi<ProductImportState>, timeoutMs?: number) {
  await waitUntil(() => store.getState().progress?.status !== 'running', { timeoutMs });
  return store.getState().progress!;
}
