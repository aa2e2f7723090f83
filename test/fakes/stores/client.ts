import { sendControlRequest } from '../sendControlRequest';

/** The iOS bundle id and Android package name that the fake stores know. */
export const FAKE_APP_ID = 'com.example.snaptill';

export interface FakePurchase {
  store: 'apple' | 'google';
  /** Apple: the transaction id, in digits. Google: the purchase token. */
  token: string;
  packId: string;
  /** The buyer's `purchaseAccountToken`. */
  accountToken?: string;
  appId?: string;
  quantity?: number;
  state?: 'purchased' | 'pending' | 'refunded';
  isSandbox?: boolean;
  isConsumed?: boolean;
  /** The request that fails with HTTP 503. */
  failingRequest?: 'lookup' | 'consume';
}

export interface StoresClient {
  /** Adds the purchase, or replaces the one with the same `token`. */
  setPurchase(purchase: FakePurchase): Promise<void>;
  getPurchase(token: string): Promise<FakePurchase>;
}

export function createStoresClient(url: string): StoresClient {
  const purchasesUrl = `${url}/control/purchases`;
  return {
    setPurchase: (purchase) => sendControlRequest(purchasesUrl, purchase),
    getPurchase: (token) => sendControlRequest(`${purchasesUrl}/${encodeURIComponent(token)}`),
  };
}
