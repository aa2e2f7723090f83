import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

/** A paired terminal. A seller has at most one. */
export const terminalSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  label: z.string(),
  status: z.enum(['online', 'offline']),
  pairedAt: timestampSchema,
});
export type Terminal = z.infer<typeof terminalSchema>;

/** A terminal that the operator assigned to the seller, with its live status. */
export const discoveredTerminalSchema = terminalSchema.pick({
  id: true,
  label: true,
  status: true,
});
export type DiscoveredTerminal = z.infer<typeof discoveredTerminalSchema>;
