import { z } from 'zod';

import { idSchema, priceSchema, timestampSchema } from './primitives';

export const INITIAL_SNAP_GRANT = 10;
export const DEFAULT_SCAN_AD_THRESHOLD = 3;

/** Pack ids are the product ids in both app stores. The server credits `snapCount`. */
export const SNAP_PACKS = [
  { id: 'snaps_25', snapCount: 25 },
  { id: 'snaps_100', snapCount: 100 },
  { id: 'snaps_500', snapCount: 500 },
] as const;
export type SnapPack = (typeof SNAP_PACKS)[number];

export const snapLedgerEntrySchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  delta: z.int(),
  reason: z.enum(['scan', 'refund', 'purchase', 'grant']),
  createdAt: timestampSchema,
});
export type SnapLedgerEntry = z.infer<typeof snapLedgerEntrySchema>;

export const remoteSettingsSchema = z.object({
  scanAdThreshold: z.int().nonnegative().catch(DEFAULT_SCAN_AD_THRESHOLD),
});

export const productSuggestionSchema = z.object({
  name: z.string(),
  description: z.string(),
  category: z.string(),
  priceMinor: priceSchema,
});
export type ProductSuggestion = z.infer<typeof productSuggestionSchema>;
