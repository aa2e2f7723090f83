import { idSchema, productInputSchema, timestampSchema, type ImportPlan } from '@snaptill/domain';
import { z } from 'zod';

import { splitIntoBatches } from '../../services/sync/splitIntoBatches';

/** The largest product is about 7 kB of JSON, so a page stays under Android's 2 MB for a value. */
export const PAGE_SIZE = 250;

const stepSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('create'),
    rowNumber: z.int(),
    /** Chosen at confirmation, so that repeating the step creates nothing. */
    productId: idSchema,
    input: productInputSchema,
  }),
  z.object({
    kind: z.literal('update'),
    rowNumber: z.int(),
    productId: idSchema,
    name: z.string(),
    /** The product's `updatedAt` in the preview. A sale does not change it; an edit does. */
    baseUpdatedAt: timestampSchema,
    changedFields: productInputSchema.omit({ stock: true }).partial(),
    /** A difference, so that a sale between the preview and the step still counts. */
    stockDelta: z.int(),
  }),
]);
export type ImportStep = z.infer<typeof stepSchema>;

/** One storage value. Saving its steps replaces them with their outcome. */
export const importPageSchema = z.object({
  steps: z.array(stepSchema),
  createdCount: z.int(),
  updatedCount: z.int(),
  rejections: z.array(
    z.object({ rowNumber: z.int(), reason: z.string(), name: z.string().optional() }),
  ),
});
export type ImportPage = z.infer<typeof importPageSchema>;

export const importJobSchema = z.object({
  fileName: z.string(),
  pageCount: z.int(),
  stepCount: z.int(),
  unchangedCount: z.int(),
  /** Rows that the preview rejected. They have no step. */
  plannedRejectionCount: z.int(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const EMPTY_PAGE: ImportPage = {
  steps: [],
  createdCount: 0,
  updatedCount: 0,
  rejections: [],
};

function buildSteps({ created, updated }: ImportPlan, createId: () => string): ImportStep[] {
  // Updates come first: one may free a code that a new product takes.
  return [
    ...updated.map(({ rowNumber, input, original, patch }): ImportStep => {
      const { stock = original.stock, ...changedFields } = patch;
      return {
        kind: 'update',
        rowNumber,
        productId: original.id,
        name: input.name,
        baseUpdatedAt: original.updatedAt,
        changedFields,
        stockDelta: stock - original.stock,
      };
    }),
    ...created.map(({ rowNumber, input }): ImportStep => ({
      kind: 'create',
      rowNumber,
      productId: createId(),
      input,
    })),
  ];
}

export function buildImportJob(
  fileName: string,
  plan: ImportPlan,
  createId: () => string,
): { job: ImportJob; pages: ImportPage[] } {
  const allSteps = buildSteps(plan, createId);
  const pages = [
    ...splitIntoBatches(plan.rejected, PAGE_SIZE).map((rejections) => ({
      ...EMPTY_PAGE,
      rejections,
    })),
    ...splitIntoBatches(allSteps, PAGE_SIZE).map((steps) => ({ ...EMPTY_PAGE, steps })),
  ];
  const job = {
    fileName,
    pageCount: pages.length,
    stepCount: allSteps.length,
    unchangedCount: plan.unchanged.length,
    plannedRejectionCount: plan.rejected.length,
  };
  return { job, pages };
}
