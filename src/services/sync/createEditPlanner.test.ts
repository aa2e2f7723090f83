import { randomUUID } from 'node:crypto';

import { buildCatalogIndex, MAX_PRODUCT_COUNT } from '@snaptill/domain';

import { buildProduct } from '../../../test/support/buildProduct';
import { createEditPlanner } from './createEditPlanner';

const input = { name: 'Tea', priceMinor: 100, stock: 1, taxIds: [] };

function createPlanner(products = [], time = 5_000) {
  const device = { createId: randomUUID, getTime: () => time };
  return createEditPlanner(buildCatalogIndex(products), 'seller', device);
}

function expectErrorCode(run, code) {
  expect(run).toThrow(expect.objectContaining({ code }));
}

it('carries only the changed fields, and stock as a delta', () => {
  const original = buildProduct({ stock: 10, category: 'Dairy' });
  const planner = createPlanner([original]);

  planner.planSave({
    original,
    input: { ...original, priceMinor: 300, stock: 7, category: undefined },
  });

  expect(planner.edits).toMatchObject([{ clearedFields: ['category'], stockDelta: -3 }]);
  expect(planner.edits[0].changedFields).toEqual({ priceMinor: 300 });
});

it('adds no edit for an equivalent input', () => {
  const original = buildProduct({ taxIds: ['a', 'b'] });
  const planner = createPlanner([original]);

  planner.planSave({ original, input: { ...original, taxIds: ['b', 'a'], tracksStock: true } });

  expect(planner.edits).toEqual([]);
});

it('dates an edit after its copy when the clock is behind', () => {
  const original = buildProduct({ updatedAt: 9_000 });

  const product = createPlanner([original], 5_000).planSave({ original, input });

  expect(product.updatedAt).toBe(9_001);
});

it('refuses a SKU that differs only in letter case and spacing', () => {
  const planner = createPlanner([buildProduct({ sku: 'ab-1 ' })]);

  expectErrorCode(() => planner.planSave({ input: { ...input, sku: 'AB-1' } }), 'duplicate_sku');
});

it('refuses another form of the same barcode', () => {
  const planner = createPlanner([buildProduct({ barcode: '711719814153' })]);

  expectErrorCode(
    () => planner.planSave({ input: { ...input, barcode: '0711719814153' } }),
    'duplicate_barcode',
  );
});

it('refuses a SKU that an earlier change of the same save took', () => {
  const planner = createPlanner();
  planner.planSave({ input: { ...input, sku: 'A' } });

  expectErrorCode(() => planner.planSave({ input: { ...input, sku: 'A' } }), 'duplicate_sku');
});

it('accepts a SKU that an earlier change of the same save freed', () => {
  const original = buildProduct({ sku: 'A' });
  const planner = createPlanner([original]);
  planner.planSave({ original, input: { ...original, sku: 'B' } });

  expect(planner.planSave({ input: { ...input, sku: 'A' } }).sku).toBe('A');
});

it('accepts an edit of a product that already shares its barcode', () => {
  const products = [buildProduct({ barcode: '42' }), buildProduct({ barcode: '42' })];
  const planner = createPlanner(products);

  for (const original of products) planner.planSave({ original, input: { ...original, stock: 0 } });

  expect(planner.edits).toHaveLength(2);
});

it('does not create a product whose id exists', () => {
  const product = buildProduct();
  const planner = createPlanner([product]);

  planner.planSave({ input, productId: product.id });

  expect(planner.edits).toEqual([]);
});

it('refuses an edit of a deleted product', () => {
  expectErrorCode(
    () => createPlanner().planSave({ original: buildProduct(), input }),
    'product_deleted',
  );
});

it('refuses an invalid input', () => {
  expectErrorCode(
    () => createPlanner().planSave({ input: { ...input, priceMinor: -1 } }),
    'invalid_request',
  );
});

it('refuses the first product past the limit', () => {
  const planner = createPlanner(
    Array.from({ length: MAX_PRODUCT_COUNT - 1 }, () => buildProduct()),
  );
  planner.planSave({ input });

  expectErrorCode(() => planner.planSave({ input }), 'product_limit_reached');
});
