import { z } from 'zod';

import { MAX_TAX_NAME_LENGTH } from '../limits';
import { amountSchema, idSchema, timestampSchema } from './primitives';

const taxNameSchema = z.string().trim().min(1).max(MAX_TAX_NAME_LENGTH);

const ratePctSchema = z
  .number()
  .min(0)
  .max(100)
  .refine((ratePct) => Math.round(ratePct * 1000) / 1000 === ratePct, 'more than 3 decimals');

export const taxInputSchema = z.object({
  name: taxNameSchema,
  ratePct: ratePctSchema,
  isActive: z.boolean(),
  isDefault: z.boolean(),
});
export type TaxInput = z.infer<typeof taxInputSchema>;

export const taxSchema = taxInputSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  createdAt: timestampSchema,
});
export type Tax = z.infer<typeof taxSchema>;

export const taxSnapshotSchema = z.object({
  taxId: idSchema,
  name: taxNameSchema,
  ratePct: ratePctSchema,
});
export type TaxSnapshot = z.infer<typeof taxSnapshotSchema>;

export const taxLineSchema = z.object({
  taxId: idSchema,
  name: taxNameSchema,
  amountMinor: amountSchema,
});
export type TaxLine = z.infer<typeof taxLineSchema>;
