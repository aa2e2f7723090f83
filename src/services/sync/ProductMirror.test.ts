import { buildProduct } from '../../../test/support/buildProduct';
import { MemoryStorage } from '../../../test/sync/support/MemoryStorage';
import { createSellerStorage } from '../device/createSellerStorage';
import { ProductMirror } from './ProductMirror';

const products = Array.from({ length: 1_000 }, (_item, index) => buildProduct({ id: `p${index}` }));
const [product] = products;
const cursor = { syncedAt: 10, productId: product.id };
const tombstone = { id: product.id, ownerId: 'seller', isDeleted: true, updatedAt: 2_000 };

let storage;
let mirror;
const loadMirror = () => ProductMirror.load(createSellerStorage(storage, 'seller'));

beforeEach(async () => {
  storage = new MemoryStorage();
  mirror = await loadMirror();
  mirror.merge(products.map((value) => ({ value, syncedAt: 10 })));
  mirror.advance(cursor, true);
  await mirror.save();
  storage.writes = [];
});

it('loads what it saved', async () => {
  const loadedMirror = await loadMirror();

  expect(loadedMirror.listProducts()).toEqual(mirror.listProducts());
  expect(loadedMirror).toMatchObject({ cursor, isComplete: true });
});

it('rewrites one small chunk for one change', async () => {
  mirror.merge([{ value: { ...product, stock: 0 }, syncedAt: 11 }]);
  await mirror.save();

  expect(storage.writes).toHaveLength(1);
  expect(JSON.parse(storage.writes[0].value).length).toBeLessThanOrEqual(products.length * 0.02);
});

it('ignores a version that arrives after a newer one', () => {
  mirror.merge([{ value: tombstone, syncedAt: 12 }]);

  mirror.merge([{ value: product, syncedAt: 11 }]);

  expect(mirror.getRecord(product.id).value).toBe(tombstone);
});

it('does not store the cursor past a chunk that it failed to store', async () => {
  mirror.merge(products.slice(0, 2).map((value) => ({ value, syncedAt: 11 })));
  mirror.advance({ ...cursor, syncedAt: 11 }, true);
  storage.remainingWriteCount = 1;

  await expect(mirror.save()).rejects.toMatchObject({ code: 'storage_failed' });

  expect((await loadMirror()).cursor).toEqual(cursor);
});

it.each([
  ['is missing', undefined],
  ['is not JSON', '[{'],
  [
    'holds an invalid product',
    JSON.stringify([{ value: { ...product, stock: '1' }, syncedAt: 10 }]),
  ],
])('keeps the other chunks and drops the cursor if a chunk %s', async (_description, json) => {
  const [key] = storage.findKeys('chunks');
  const lostCount = JSON.parse(storage.values.get(key)).length;
  if (json) storage.values.set(key, json);
  else storage.values.delete(key);

  const loadedMirror = await loadMirror();

  expect(loadedMirror.listProducts()).toHaveLength(products.length - lostCount);
  expect(loadedMirror).toMatchObject({ cursor: undefined, isComplete: false });
});

it('does not take a partly refilled chunk as complete', async () => {
  const [key] = storage.findKeys('chunks');
  const [firstRecord] = JSON.parse(storage.values.get(key));
  storage.values.delete(key);
  const damagedMirror = await loadMirror();

  damagedMirror.merge([firstRecord]);
  await damagedMirror.save();

  expect((await loadMirror()).isComplete).toBe(false);
});
