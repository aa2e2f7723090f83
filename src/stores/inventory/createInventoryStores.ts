import type { StoreApi } from 'zustand';

import type { SyncSession } from '../sync/SyncSession';
import { createChecklistStore, type ChecklistState } from './createChecklistStore';
import { createPhotoCleaner, type PhotoCleaner } from './createPhotoCleaner';

export interface InventoryStores {
  checklist: StoreApi<ChecklistState>;
  photoCleaner: PhotoCleaner;
}

export async function createInventoryStores(session: SyncSession): Promise<InventoryStores> {
  return {
    checklist: await createChecklistStore(session.sellerStorage),
    photoCleaner: createPhotoCleaner(session),
  };
}
