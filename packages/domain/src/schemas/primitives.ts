import { z } from 'zod';

import { MAX_PRICE_MINOR } from '../limits';
import { isSupportedCurrency } from '../money/currencies';

/** A document id. The pattern excludes `/`, so an id cannot address another Firestore path. */
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** Minutes that the seller's clock is ahead of UTC: -360 for UTC−6. */
export const utcOffsetSchema = z.int().min(-720).max(840);

/** A calendar date in the seller's time zone, as YYYY-MM-DD. */
export const localDateSchema = z.iso.date();

export const amountSchema = z.int().nonnegative();

export const priceSchema = amountSchema.max(MAX_PRICE_MINOR);

export const currencySchema = z.string().refine(isSupportedCurrency, 'unsupported ISO 4217 code');
