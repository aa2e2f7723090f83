import { z } from 'zod';

export const emptySchema = z.object({});

/** The contract of one callable function, shared by the server and the app. */
export interface Endpoint {
  request: z.ZodType;
  response: z.ZodType;
  /** The function's server timeout. The client waits slightly longer. */
  timeoutSeconds: number;
}
