import { idSchema, type TransactionLine } from '@snaptill/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { SyncSession } from '../sync/SyncSession';

const RECENT_PRODUCTS_KEY = 'checkout/recentProducts';
export const RECENT_PRODUCT_COUNT = 10;

export interface RecentProductsState {
  /** The products last sold on this device, newest first. Some may have been deleted since. */
  productIds: readonly string[];
  recordSale(lines: readonly TransactionLine[]): void;
}

export async function createRecentProductsStore({
  sellerStorage,
}: SyncSession): Promise<StoreApi<RecentProductsState>> {
  const storedIds = await sellerStorage.read(RECENT_PRODUCTS_KEY, z.array(idSchema));

  return createStore<RecentProductsState>((set, get) => ({
    productIds: storedIds ?? [],
    recordSale(lines) {
      const soldIds = lines.flatMap((line) => line.productId ?? []);
      const productIds = [...new Set([...soldIds, ...get().productIds])].slice(
        0,
        RECENT_PRODUCT_COUNT,
      );
      set({ productIds });
      // A lost write only changes which tiles the next launch shows.
      sellerStorage.write(RECENT_PRODUCTS_KEY, productIds).catch(() => undefined);
    },
  }));
}
