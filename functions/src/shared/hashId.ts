import { createHash } from 'node:crypto';

/** Returns a document id that identifies `parts` without storing them. */
export function hashId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}
