import {
  cashSaleSchema,
  idSchema,
  productInputSchema,
  productSchema,
  timestampSchema,
} from '@snaptill/domain';
import { z } from 'zod';

/** The fields that an edit replaces. Stock changes by a delta instead. */
export const editableFieldsSchema = productInputSchema.omit({ stock: true }).partial();

const editBaseSchema = z.object({
  id: idSchema,
  productId: idSchema,
  /** For the notice if the edit is not applied. */
  productName: z.string(),
  updatedAt: timestampSchema,
});

const createEditSchema = editBaseSchema.extend({
  kind: z.literal('create'),
  product: productSchema,
});

const updateEditSchema = editBaseSchema.extend({
  kind: z.literal('update'),
  changedFields: editableFieldsSchema,
  clearedFields: z.array(editableFieldsSchema.keyof()),
  stockDelta: z.int(),
});

const deleteEditSchema = editBaseSchema.extend({ kind: z.literal('delete') });

const saleEntrySchema = z.object({
  kind: z.literal('sale'),
  /** The sale's `transactionId`. */
  id: idSchema,
  sale: cashSaleSchema,
  /**
   * Set while the server may have the sale: the latest `syncedAt` of its products just before it
   * was first sent. A later version of one of them may already include the sale.
   */
  sentAfter: z.number().optional(),
});

export const outboxEntrySchema = z.discriminatedUnion('kind', [
  createEditSchema,
  updateEditSchema,
  deleteEditSchema,
  saleEntrySchema,
]);

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type SaleEntry = z.infer<typeof saleEntrySchema>;
export type UpdateEdit = z.infer<typeof updateEditSchema>;
export type ProductEdit = Exclude<OutboxEntry, SaleEntry>;

/** Returns the distinct ids of the products that `entry` changes. */
export function getAffectedProductIds(entry: OutboxEntry): string[] {
  if (entry.kind !== 'sale') return [entry.productId];
  return [...new Set(entry.sale.lines.flatMap((line) => line.productId ?? []))];
}
