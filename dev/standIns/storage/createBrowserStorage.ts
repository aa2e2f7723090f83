import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../../src/services/device/KeyValueStorage';

/** Uses IndexedDB. In a browser AsyncStorage uses localStorage, whose 5 MB a large catalog fills. */
export function createBrowserStorage(): KeyValueStorage {
  return {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys]);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries.map(([key, value]) => [key, value])),
    multiRemove: (removedKeys) => delMany([...removedKeys]),
    getAllKeys: () => keys<string>(),
  };
}
