import {
  MAX_CATEGORY_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  normalizeName,
  priceSchema,
} from '@snaptill/domain';
import { z } from 'zod';

import { truncateText } from '../../shared/truncateText';
import type { RecognitionResult } from '../../snaps/ProductRecognizer';

const choiceSchema = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string(), refusal: z.literal('').nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

const replySchema = z.discriminatedUnion('isProduct', [
  z.object({ isProduct: z.literal(false) }),
  z.object({
    isProduct: z.literal(true),
    name: z.string().trim().min(1),
    description: z.string(),
    category: z.string(),
    priceMinor: z.number(),
  }),
]);

/** Keeps the seller's own spelling of a category that they already use. */
function matchCategory(category: string, existingCategories: string[]): string {
  const normalizedCategory = normalizeName(category);
  return (
    existingCategories.find((existing) => normalizeName(existing) === normalizedCategory) ??
    truncateText(category, MAX_CATEGORY_LENGTH)
  );
}

/** Throws if `body` is not a finished completion whose content matches the requested schema. */
export function parseCompletion(body: unknown, existingCategories: string[]): RecognitionResult {
  const [{ message }] = completionSchema.parse(body).choices;
  const reply = replySchema.parse(JSON.parse(message.content));

  if (!reply.isProduct) return { ok: false, reason: 'recognition_no_product' };
  if (!priceSchema.safeParse(reply.priceMinor).success) {
    return { ok: false, reason: 'recognition_price_out_of_range' };
  }
  const suggestion = {
    name: truncateText(reply.name, MAX_PRODUCT_NAME_LENGTH),
    description: truncateText(reply.description, MAX_DESCRIPTION_LENGTH),
    category: matchCategory(reply.category, existingCategories),
    priceMinor: reply.priceMinor,
  };
  return { ok: true, suggestion };
}
