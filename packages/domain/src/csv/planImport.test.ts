import { buildCatalogIndex } from '../catalog';
import { MAX_PRODUCT_COUNT } from '../limits';
import { parseCatalogCsv } from './parseCatalogCsv';
import { countPlannedTaxes, planImport } from './planImport';

const VAT = { id: 'vat', name: 'VAT', ratePct: 20, isActive: true, isDefault: true };
const LEVY = { id: 'levy', name: 'Levy', ratePct: 5, isActive: true, isDefault: false };
const OLD = { id: 'old', name: 'Old', ratePct: 7, isActive: false, isDefault: true };
const TAXES = [VAT, LEVY, OLD];

function plan(text, productFields = []) {
  const products = productFields.map((fields, index) => ({
    id: `p${index}`,
    name: 'Tea',
    priceMinor: 200,
    stock: 5,
    taxIds: [],
    ...fields,
  }));
  const parsed = parseCatalogCsv(text, { currency: 'EUR', locale: 'en-IE', taxes: TAXES });
  return planImport(parsed, buildCatalogIndex(products), TAXES);
}

function getPatches({ updated }) {
  return Object.fromEntries(updated.map(({ original, patch }) => [original.id, patch]));
}

describe('matching', () => {
  it('prefers the SKU, in any letter case, to the name', () => {
    const result = plan('Name,Price,SKU\nTea,2,ab-1', [{}, { name: 'Chai', sku: 'AB-1' }]);

    expect(getPatches(result)).toEqual({ p1: { name: 'Tea' } });
  });

  it('prefers the barcode, with or without its leading zero, to the name', () => {
    const products = [{}, { name: 'Chai', barcode: '012345678905' }];

    const result = plan('Name,Price,Barcode\nTea,2,0012345678905', products);

    expect(getPatches(result)).toEqual({ p1: { name: 'Tea' } });
  });

  it('falls back to the name', () => {
    expect(getPatches(plan('Name,Price,SKU\nTea,2,T-1', [{}]))).toEqual({ p0: { sku: 'T-1' } });
  });

  it('ignores the kind and number of spaces in a name', () => {
    expect(plan('Name,Price\nGreen\u00a0 Tea,2', [{ name: 'Green Tea' }]).unchanged).toHaveLength(
      1,
    );
  });

  it('takes a product of the same name with another SKU for another product', () => {
    expect(plan('Name,Price,SKU\nTea,2,T-2', [{ sku: 'T-1' }]).created).toHaveLength(1);
  });

  it("does not let a name take the product of a later row's SKU", () => {
    const result = plan('Name,Price,SKU\nTea,3,\nChai,2,T-1', [{ sku: 'T-1' }]);

    expect(getPatches(result)).toEqual({ p0: { name: 'Chai' } });
  });

  it('pairs rows with namesakes by their values', () => {
    const result = plan('Name,Price\nTea,3.50\nTea,2', [{}, { priceMinor: 300 }]);

    expect(getPatches(result)).toEqual({ p1: { priceMinor: 350 } });
  });

  it('rejects a name that two products could be meant by', () => {
    const { rejected } = plan('Name,Price\nTea,9', [{}, { priceMinor: 300 }]);

    expect(rejected[0].reason).toMatch(/2 of your products are called “Tea”/);
  });

  it("rejects a row with one product's SKU and another's barcode", () => {
    const products = [{ sku: 'T-1' }, { name: 'Jam', barcode: '96385074' }];

    const { rejected } = plan('Name,Price,SKU,Barcode\nTea,2,T-1,96385074', products);

    expect(rejected[0].reason).toMatch(/belongs to “Jam”/);
  });
});

it.each([
  ['SKU', 'Name,Price,SKU\nTea,2,A1\nJam,3,a1'],
  ['barcode', 'Name,Price,Barcode\nTea,2,012345678905\nJam,3,0012345678905'],
  ['name and price', 'Name,Price\nTea,2\ntea,2'],
])('rejects the second row with the same %s', (_key, text) => {
  expect(plan(text)).toMatchObject({
    created: [{ rowNumber: 2 }],
    rejected: [{ rowNumber: 3, reason: expect.stringMatching(/^Row 2/) }],
  });
});

it("lists the parser's and the plan's rejections in file order", () => {
  const { rejected } = plan('Name,Price\nTea,2\nTea,2\nJam,');

  expect(rejected.map(({ rowNumber }) => rowNumber)).toEqual([3, 4]);
});

describe('an update', () => {
  const FULL = { sku: 'T-1', category: 'Drinks', photoPath: 'a.jpg', taxIds: ['levy'] };

  it.each([
    ['a column that the file lacks', 'Name,Price\nTea,3'],
    ['an empty cell', 'Name,Price,SKU,Category,Stock,Tax - Levy (5%)\nTea,3,,,,'],
  ])('leaves the field of %s alone', (_case, text) => {
    expect(plan(text, [FULL]).updated[0].input).toEqual({
      ...FULL,
      name: 'Tea',
      priceMinor: 300,
      stock: 5,
    });
  });

  it('starts tracking stock when the file has a count', () => {
    const result = plan('Name,Price,Stock\nTea,2,8', [{ tracksStock: false }]);

    expect(getPatches(result)).toEqual({ p0: { stock: 8, tracksStock: true } });
  });
});

it('does not track the stock of a new product without a count', () => {
  expect(plan('Name,Price\nTea,2').created[0].input.tracksStock).toBe(false);
});

it('counts the new products that exceed the limit', () => {
  const products = Array.from({ length: MAX_PRODUCT_COUNT - 1 }, () => ({}));

  expect(plan('Name,Price\nJam,2\nOil,2\nNut,2', products).excessProductCount).toBe(2);
});

describe('taxes', () => {
  it.each([
    ['Note', 'x', ['vat']],
    ['Taxable', 'true', ['vat']],
    ['Taxable', 'false', []],
    ['Tax - Levy (5%)', 'Y', ['levy']],
    ['Tax - VAT (20%)', '', ['vat']],
    ['Tax rate', '5%', ['levy']],
    ['Tax rate', '0', []],
    ['Tax rate', '7', []],
  ])('of a new product with %s %j are %j', (header, cell, taxIds) => {
    expect(plan(`Name,Price,${header}\nTea,2,${cell}`).created[0].input.taxIds).toEqual(taxIds);
  });

  it.each([
    ['Taxable', 'true', ['levy', 'old']],
    ['Taxable', 'false', ['old']],
    ['Tax - VAT (20%)', 'Y', ['levy', 'old', 'vat']],
    ['Tax - Levy (5%)', 'N', ['old']],
    ['Tax rate', '20', ['old', 'vat']],
    ['Tax rate', '13', ['levy', 'old']],
  ])('of a product with Levy and an inactive tax, and %s %j, become %j', (header, cell, taxIds) => {
    const { updated } = plan(`Name,Price,${header}\nTea,3,${cell}`, [{ taxIds: ['levy', 'old'] }]);

    expect([...updated[0].input.taxIds].sort()).toEqual(taxIds);
  });

  it('reports a rate that no active tax has', () => {
    expect(plan('Name,Price,Tax rate\nTea,2,7\nJam,3,20').unknownTaxRates).toEqual([7]);
  });

  it('are counted over the new and updated products', () => {
    const result = plan('Name,Price\nTea,3\nJam,3\nOil,4', [{}]);

    expect(countPlannedTaxes(result, TAXES)).toEqual({
      taxCounts: [{ tax: VAT, productCount: 2 }],
      untaxedCount: 1,
    });
  });
});
