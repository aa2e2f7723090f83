import fc from 'fast-check';

import { buildProduct } from '../../../../test/support/buildProduct';
import {
  buildCatalogIndex,
  findProductByBarcode,
  findProducts,
  getCategories,
  getProductCount,
  getStockCounts,
  getStockLevel,
  removeProduct,
  upsertProduct,
} from '.';

it('answers like a rebuilt index after any upserts and removals', () => {
  const readIndex = (index) => ({
    results: ['', 'tea', 'ea', 'green t', 'drinks'].map((query) => findProducts(index, query)),
    productCount: getProductCount(index),
    categories: getCategories(index),
    stockCounts: getStockCounts(index),
    hasBarcode: findProductByBarcode(index, '42') !== undefined,
  });
  const changeArbitrary = fc.record({
    isRemoval: fc.boolean(),
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    name: fc.constantFrom('Tea', 'Green Tea', 'Tea Tea', 'Steak'),
    category: fc.constantFrom(undefined, 'Drinks', 'Tea'),
    barcode: fc.constantFrom(undefined, '42'),
    stock: fc.constantFrom(-1, 0, 3, 50),
  });

  fc.assert(
    fc.property(fc.array(changeArbitrary, { maxLength: 30, size: 'max' }), (changes) => {
      const index = buildCatalogIndex([]);
      const productsById = new Map();
      for (const { isRemoval, ...fields } of changes) {
        if (isRemoval) {
          productsById.delete(fields.id);
          removeProduct(index, fields.id);
        } else {
          productsById.set(fields.id, buildProduct(fields));
          upsertProduct(index, productsById.get(fields.id));
        }
        expect(readIndex(index)).toEqual(readIndex(buildCatalogIndex([...productsById.values()])));
      }
    }),
    { seed: 1 },
  );
});

it('never mutates a result that it has returned', () => {
  const product = buildProduct();
  const index = buildCatalogIndex([product]);
  const result = findProducts(index, '');

  upsertProduct(index, { ...product, stock: 0 });
  upsertProduct(index, buildProduct());

  expect(result).toEqual([product]);
});

it('keeps the identity of the categories while their set is unchanged', () => {
  const product = buildProduct({ category: 'Dairy' });
  const index = buildCatalogIndex([product]);
  const categories = getCategories(index);

  upsertProduct(index, { ...product, stock: 0 });

  expect(getCategories(index)).toBe(categories);
});

it('counts negative stock as out', () => {
  const index = buildCatalogIndex([-2, 0, 1, 99].map((stock) => buildProduct({ stock })));

  expect(getStockCounts(index)).toEqual({ lowCount: 1, outCount: 2 });
});

it.each([
  [{ stock: -1, tracksStock: false }, 'untracked'],
  [{ stock: -1 }, 'negative'],
  [{ stock: 0 }, 'out'],
  [{ stock: 5 }, 'low'],
  [{ stock: 6 }, 'in_stock'],
  [{ stock: 20, lowStockThreshold: 20 }, 'low'],
  [{ stock: 1, lowStockThreshold: 0 }, 'in_stock'],
])('gives %j the stock level %s', (product, expectedLevel) => {
  expect(getStockLevel(product)).toBe(expectedLevel);
});
