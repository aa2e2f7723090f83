import type { SnapPack } from '@snaptill/domain';
import { randomUUID } from 'expo-crypto';

import type { Billing } from '../../../src/services/billing/Billing';

const PACK_PRICES: Record<SnapPack['id'], string> = {
  snaps_25: '$1.99',
  snaps_100: '$5.99',
  snaps_500: '$19.99',
};

/** Returns a token at once. Only the functions' dev entry accepts its `dev-` prefix. */
export function createFakeBilling(): Billing {
  return {
    isAvailable: true,
    getPackPrices: async () => PACK_PRICES,
    purchaseSnaps: async (packId) => ({ store: 'apple', packId, token: `dev-${randomUUID()}` }),
  };
}
