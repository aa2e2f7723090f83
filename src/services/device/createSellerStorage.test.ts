import { z } from 'zod';

import { MemoryStorage } from '../../../test/sync/support/MemoryStorage';
import { createSellerStorage } from './createSellerStorage';

let storage;
let sellerStorage;
beforeEach(() => {
  storage = new MemoryStorage();
  sellerStorage = createSellerStorage(storage, 'seller');
});

it('reads a value that does not match its schema as undefined', async () => {
  await sellerStorage.write('key', 1);

  expect(await sellerStorage.read('key', z.string())).toBeUndefined();
});

it('rejects a failed read instead of reporting a missing value', async () => {
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('database is locked'));

  await expect(sellerStorage.read('key', z.string())).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

it('applies writes in call order when the first is slow', async () => {
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(setImmediate);
    storage.values.set(key, value);
  });

  await Promise.all([sellerStorage.write('key', 'first'), sellerStorage.write('key', 'second')]);

  expect(await sellerStorage.read('key', z.string())).toBe('second');
});

it('refuses a value of more than 2 MB in UTF-8', async () => {
  await expect(sellerStorage.write('key', '茶'.repeat(700_000))).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

it("clears only its own seller's keys", async () => {
  await sellerStorage.write('key', 1);
  await createSellerStorage(storage, 'seller2').write('key', 2);

  await sellerStorage.clear();

  expect([...storage.values.keys()]).toEqual(['snaptill/v1/seller2/key']);
});
