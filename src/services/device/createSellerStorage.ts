import { AppError } from '../AppError';
import { createTaskQueue } from '../sync/createTaskQueue';
import type { KeyValueStorage } from './KeyValueStorage';
import type { SellerStorage } from './SellerStorage';

const FORMAT_VERSION = 1;
/** Android's AsyncStorage writes a larger value, and then cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function exceedsValueLimit(json: string): boolean {
  return (
    json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(json).length > MAX_VALUE_BYTES
  );
}

function parseJson(json: string | null): unknown {
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Once `isClosed` returns true, `write` and `remove` reject, also those already queued. */
export function createSellerStorage(
  storage: KeyValueStorage,
  uid: string,
  isClosed: () => boolean = () => false,
): SellerStorage {
  const keyPrefix = `snaptill/v${FORMAT_VERSION}/${uid}/`;
  const enqueue = createTaskQueue();

  async function access<Result>(operation: string, run: () => Promise<Result>): Promise<Result> {
    try {
      return await enqueue(run);
    } catch (cause) {
      throw new AppError('storage_failed', `storage operation failed: ${operation}`, { cause });
    }
  }

  function assertOpen(): void {
    if (isClosed()) throw new Error(`the storage of uid ${uid} is closed`);
  }

  async function listFullKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix + prefix));
  }

  return {
    async read(key, schema) {
      const json = await access(`read ${key}`, () => storage.getItem(keyPrefix + key));
      return schema.safeParse(parseJson(json)).data;
    },

    async readAll(prefix, schema) {
      const pairs = await access(`read ${prefix}*`, async () => {
        const fullKeys = await listFullKeys(prefix);
        return fullKeys.length > 0 ? storage.multiGet(fullKeys) : [];
      });
      return new Map(
        pairs.map(([fullKey, json]) => [
          fullKey.slice(keyPrefix.length),
          schema.safeParse(parseJson(json)).data,
        ]),
      );
    },

    write(key, value) {
      const json = JSON.stringify(value ?? null);
      return access(`write ${key}`, () => {
        assertOpen();
        if (exceedsValueLimit(json)) throw new RangeError(`value exceeds ${MAX_VALUE_BYTES} bytes`);
        return storage.setItem(keyPrefix + key, json);
      });
    },

    remove: (key) =>
      access(`remove ${key}`, () => {
        assertOpen();
        return storage.removeItem(keyPrefix + key);
      }),

    clear: () =>
      access('clear', async () => {
        const fullKeys = await listFullKeys('');
        if (fullKeys.length > 0) await storage.multiRemove(fullKeys);
      }),
  };
}
