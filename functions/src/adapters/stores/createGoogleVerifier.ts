import type { PurchaseReceipt } from '@snaptill/domain';
import { z } from 'zod';

import type { PurchaseVerifier } from '../../purchases/PurchaseVerifier';
import { fetchFromStore, requireSuccess } from './fetchFromStore';
import { fetchGoogleAccessToken } from './fetchGoogleAccessToken';

export interface GoogleSettings {
  baseUrl: string;
  packageName: string;
  /** The content of a service account's key file. */
  serviceAccountJson: string;
  acceptsSandbox: boolean;
}

const PURCHASE_STATE = { purchased: 0, pending: 2 };
const TEST_PURCHASE_TYPE = 0;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** The token becomes a URL path segment, so it may not be `..` or contain a separator. */
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const purchaseSchema = z.object({
  purchaseState: z.int(),
  consumptionState: z.int().default(0),
  purchaseType: z.int().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});
type PlayPurchase = z.infer<typeof purchaseSchema>;

interface PurchaseResource {
  url: string;
  headers: Record<string, string>;
}

async function getPurchaseResource(
  { baseUrl, packageName, serviceAccountJson }: GoogleSettings,
  { packId, token }: PurchaseReceipt,
): Promise<PurchaseResource> {
  const applicationUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}`;
  return {
    url: `${applicationUrl}/purchases/products/${packId}/tokens/${token}`,
    headers: { Authorization: `Bearer ${await fetchGoogleAccessToken(serviceAccountJson)}` },
  };
}

async function fetchPurchase({
  url,
  headers,
}: PurchaseResource): Promise<PlayPurchase | undefined> {
  const response = await fetchFromStore(url, { headers });
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return undefined;
  return purchaseSchema.parse(await requireSuccess(response, 'Play purchase lookup').json());
}

/** Verifies and consumes a purchase token with the Google Play Developer API. */
export function createGoogleVerifier(settings: GoogleSettings): PurchaseVerifier {
  return {
    async verifyPurchase(receipt) {
      if (!TOKEN_PATTERN.test(receipt.token)) return undefined;

      const purchase = await fetchPurchase(await getPurchaseResource(settings, receipt));
      if (!purchase) return undefined;
      if (purchase.purchaseState === PURCHASE_STATE.pending) {
        throw new Error('purchaseState is pending: the buyer has not paid yet');
      }
      const isValid =
        purchase.purchaseState === PURCHASE_STATE.purchased &&
        (purchase.productId ?? receipt.packId) === receipt.packId &&
        (purchase.purchaseType !== TEST_PURCHASE_TYPE || settings.acceptsSandbox);
      if (!isValid) return undefined;
      return { quantity: purchase.quantity, accountToken: purchase.obfuscatedExternalAccountId };
    },

    async consumePurchase(receipt) {
      const resource = await getPurchaseResource(settings, receipt);
      const purchase = await fetchPurchase(resource);
      if (purchase?.purchaseState !== PURCHASE_STATE.purchased || purchase.consumptionState) return;

      const request = { method: 'POST', headers: resource.headers };
      requireSuccess(await fetchFromStore(`${resource.url}:consume`, request), 'Play consume call');
    },
  };
}
