import type { StoreApi } from 'zustand';

import type { SyncSession } from '../sync/SyncSession';
import { createPurchasesStore, type PurchasesState } from './createPurchasesStore';
import { createRecognizer, type Recognizer } from './createRecognizer';

export interface SnapStores {
  purchases: StoreApi<PurchasesState>;
  recognizer: Recognizer;
}

export async function createSnapStores(session: SyncSession): Promise<SnapStores> {
  return {
    purchases: await createPurchasesStore(session),
    recognizer: createRecognizer(session),
  };
}
