import { z } from 'zod';

import { MAX_PROFILE_NAME_LENGTH } from '../limits';
import { currencySchema, idSchema, timestampSchema } from './primitives';

/** The profile fields that the owner may write. */
export const profileInputSchema = z.object({
  name: z.string().trim().max(MAX_PROFILE_NAME_LENGTH),
  businessName: z.string().trim().max(MAX_PROFILE_NAME_LENGTH),
  currency: currencySchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = profileInputSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  email: z.string(),
  snapsBalance: z.int().nonnegative(),
  /** UUID that binds an app store purchase to this account. */
  purchaseAccountToken: z.string(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
