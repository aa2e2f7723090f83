import { z } from 'zod';

import { AppError } from '../AppError';

/** Parses `input`, or throws `invalid_request`, so that nothing invalid is stored or sent. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: Value): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new AppError('invalid_request', z.prettifyError(result.error));
  return result.data;
}
