import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { SellerStorage } from '../../services/device/SellerStorage';

const STORAGE_KEY = 'isChecklistDismissed';

/** The set-up checklist that a new account sees under "No products yet". */
export interface ChecklistState {
  isDismissed: boolean;
  dismiss(): Promise<void>;
}

export async function createChecklistStore(
  sellerStorage: SellerStorage,
): Promise<StoreApi<ChecklistState>> {
  const isDismissed = (await sellerStorage.read(STORAGE_KEY, z.boolean())) ?? false;
  return createStore<ChecklistState>((set) => ({
    isDismissed,
    dismiss() {
      set({ isDismissed: true });
      return sellerStorage.write(STORAGE_KEY, true);
    },
  }));
}
