import type { z } from 'zod';

/** JSON values in device storage, under keys that belong to one seller and one format version. */
export interface SellerStorage {
  /** Resolves to undefined if `key` is missing or its value does not match `schema`. */
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  /** Reads every key that starts with `prefix`. A value that does not match is undefined. */
  readAll<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Map<string, Value | undefined>>;
  /** Writes apply in call order. Rejects with `storage_failed`, as it does after the session ends. */
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Removes everything that is stored for the seller. Call it after the session has ended. */
  clear(): Promise<void>;
}
