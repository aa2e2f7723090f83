import { z } from 'zod';

import {
  MAX_CATEGORY_LENGTH,
  MAX_CODE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_STOCK,
  MAX_TAX_COUNT,
} from '../limits';
import { idSchema, priceSchema, timestampSchema } from './primitives';

const buildTextSchema = (maxLength: number): z.ZodString => z.string().trim().min(1).max(maxLength);

/** The product fields that a seller enters. An unset optional field is absent, never empty. */
export const productInputSchema = z.object({
  name: buildTextSchema(MAX_PRODUCT_NAME_LENGTH),
  sku: buildTextSchema(MAX_CODE_LENGTH).optional(),
  barcode: buildTextSchema(MAX_CODE_LENGTH).optional(),
  category: buildTextSchema(MAX_CATEGORY_LENGTH).optional(),
  description: buildTextSchema(MAX_DESCRIPTION_LENGTH).optional(),
  /** File name relative to the device's photo directory. */
  photoPath: z
    .string()
    .regex(/^[\w-]{1,128}\.jpg$/)
    .optional(),
  priceMinor: priceSchema,
  stock: z.int(),
  /** Absent means true. */
  tracksStock: z.boolean().optional(),
  lowStockThreshold: z.int().min(0).max(MAX_STOCK).optional(),
  taxIds: z.array(idSchema).max(MAX_TAX_COUNT),
});
export type ProductInput = z.infer<typeof productInputSchema>;

export const productSchema = productInputSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;

/** What remains of a deleted product, so that other devices learn of the deletion. */
export const productTombstoneSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  isDeleted: z.literal(true),
  updatedAt: timestampSchema,
});
export type ProductTombstone = z.infer<typeof productTombstoneSchema>;
