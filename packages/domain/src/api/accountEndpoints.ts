import { z } from 'zod';

import { currencySchema, idSchema } from '../schemas/primitives';
import { profileSchema } from '../schemas/profile';
import { productSuggestionSchema } from '../schemas/snaps';
import { emptySchema, type Endpoint } from './endpoint';

export const emailAddressSchema = z.string().trim().max(254).pipe(z.email());

export const purchaseReceiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  packId: z.string(),
  token: z.string().min(1).max(4096),
});
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;

export const accountEndpoints = {
  createProfile: {
    request: z.object({ currency: currencySchema }),
    response: profileSchema,
    timeoutSeconds: 30,
  },
  deleteAccount: { request: emptySchema, response: emptySchema, timeoutSeconds: 540 },
  deleteTax: { request: z.object({ taxId: idSchema }), response: emptySchema, timeoutSeconds: 30 },
  /** Resolves the caller's open payment attempts, pending refunds and unfinished scans. */
  reconcileAccount: { request: emptySchema, response: emptySchema, timeoutSeconds: 120 },
  recognizeProduct: {
    request: z.object({
      requestId: idSchema,
      photoBase64: z.string(),
      categories: z.array(z.string()),
    }),
    response: productSuggestionSchema,
    timeoutSeconds: 60,
  },
  redeemPurchase: {
    request: purchaseReceiptSchema,
    response: z.object({ snapCount: z.int() }),
    timeoutSeconds: 60,
  },
  emailReceipt: {
    request: z.object({
      requestId: idSchema,
      transactionId: idSchema,
      email: emailAddressSchema,
      locale: z.string(),
    }),
    response: emptySchema,
    timeoutSeconds: 60,
  },
} satisfies Record<string, Endpoint>;

export type AccountErrorReason =
  | 'profile_missing'
  | 'account_deleted'
  | 'tax_in_use'
  | 'payment_unresolved'
  | 'no_snaps'
  | 'photo_too_large'
  | 'photo_invalid'
  | 'recognition_unconfigured'
  | 'recognition_timeout'
  | 'recognition_overloaded'
  | 'recognition_failed'
  | 'recognition_no_product'
  | 'recognition_price_out_of_range'
  | 'recognition_in_progress'
  | 'purchases_unconfigured'
  | 'purchase_invalid'
  | 'purchase_already_used'
  | 'purchase_unverified'
  | 'email_unconfigured'
  | 'email_limit_reached'
  | 'email_in_progress'
  | 'email_failed';
