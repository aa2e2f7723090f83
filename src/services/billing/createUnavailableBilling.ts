import { AppError } from '../AppError';
import type { Billing } from './Billing';

/** The app ships without a store billing library. A binding replaces this in `createAppServices`. */
export function createUnavailableBilling(): Billing {
  return {
    isAvailable: false,
    getPackPrices: async () => ({}),
    async purchaseSnaps(packId) {
      throw new AppError('billing_unavailable', `no billing binding can sell packId ${packId}`);
    },
  };
}
