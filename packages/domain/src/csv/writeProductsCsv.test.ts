import fc from 'fast-check';
import Papa from 'papaparse';

import { buildCatalogIndex, normalizeBarcode, normalizeName, normalizeSku } from '../catalog';
import { MAX_PRICE_MINOR, MAX_STOCK } from '../limits';
import { decodeCsvFile } from './decodeCsvFile';
import { parseCatalogCsv } from './parseCatalogCsv';
import { planImport } from './planImport';
import { writeProductsCsv } from './writeProductsCsv';

const TAXES = [
  { id: 'a', name: 'VAT', ratePct: 20, isActive: true, isDefault: true },
  { id: 'b', name: '"City"; (5%)', ratePct: 20, isActive: true, isDefault: false },
  { id: 'c', name: '=Old', ratePct: 9.975, isActive: false, isDefault: true },
];

const AWKWARD_TEXTS = [
  ...[',', ';', '\t', '"', "'", '=', '+', '-', '@', ' ', '|', '0', '1.000', '5.4E+12', '="7"'],
  ...[
    '<b>',
    '&amp;',
    'N/A',
    'Total',
    'Name',
    'Price',
    'Regular',
    'é',
    '🍵',
    '4006381333931',
    '.00',
  ],
];

function buildTexts(...extraUnits) {
  const unit = fc.oneof(
    fc.constantFrom(...AWKWARD_TEXTS, ...extraUnits),
    fc.string({ maxLength: 4 }),
  );
  return fc
    .array(unit, { minLength: 1, maxLength: 4 })
    .map((units) => units.join('').trim())
    .filter((text) => text !== '');
}

const inputs = fc
  .record(
    {
      name: buildTexts(),
      priceMinor: fc.oneof(fc.nat(MAX_PRICE_MINOR), fc.nat(9999)),
      stock: fc.integer({ min: -MAX_STOCK, max: MAX_STOCK }),
      tracksStock: fc.boolean(),
      taxIds: fc.subarray(['a', 'b', 'c']),
      sku: buildTexts(),
      barcode: buildTexts(),
      category: buildTexts(),
      description: buildTexts('\n'),
      lowStockThreshold: fc.nat(MAX_STOCK),
    },
    { requiredKeys: ['name', 'priceMinor', 'stock', 'tracksStock', 'taxIds'] },
  )
  .map((input) => ({ ...input, stock: input.tracksStock ? input.stock : 0 }));

function isUnique(values, normalize) {
  const keys = values.filter(Boolean).map(normalize);
  return new Set(keys).size === keys.length;
}

const catalogs = fc.array(inputs, { minLength: 1, maxLength: 8 }).filter(
  (products) =>
    isUnique(
      products.map(({ sku }) => sku),
      normalizeSku,
    ) &&
    isUnique(
      products.map(({ barcode }) => barcode),
      normalizeBarcode,
    ),
);

const moneyOptions = fc.record({
  currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-KW', 'hi-IN'),
});

function planExport(products, existingProducts, money) {
  const text = decodeCsvFile(Buffer.from(writeProductsCsv(products, TAXES, money)));
  const parsed = parseCatalogCsv(text, { ...money, taxes: TAXES });
  return planImport(parsed, buildCatalogIndex(existingProducts), TAXES);
}

function exportCells(fields, locale = 'en-US') {
  const product = { name: 'Tea', priceMinor: 250, stock: 3, taxIds: [], ...fields };
  const text = writeProductsCsv([product], [], { currency: 'EUR', locale });
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data[0];
}

it('imports back into the same shop with every product unchanged', () => {
  const check = (catalog, money) => {
    const namesake = { ...catalog[0], sku: undefined, barcode: undefined };
    const products = [...catalog, namesake, namesake].map((input, index) => ({
      ...input,
      id: `p${index}`,
    }));

    const { created, updated, rejected, unchanged } = planExport(products, products, money);

    expect([...created, ...updated, ...rejected]).toEqual([]);
    expect(unchanged).toHaveLength(products.length);
  };

  fc.assert(fc.property(catalogs, moneyOptions, check), { seed: 7, numRuns: 500 });
});

it('imports into an empty shop as the same products', () => {
  const check = (catalog, money) => {
    fc.pre(
      isUnique(
        catalog.map(({ name }) => name),
        normalizeName,
      ),
    );

    const { created } = planExport(catalog, [], money);

    expect(created.map(({ input }) => ({ ...input, taxIds: input.taxIds.sort() }))).toEqual(
      catalog,
    );
  };

  fc.assert(fc.property(catalogs, moneyOptions, check), { seed: 7, numRuns: 500 });
});

it.each(['=1+1', '+1', '-1+A1', '@SUM(A1)', '=A1\n&A2'])('keeps %j as text', (text) => {
  expect(exportCells({ name: text, sku: text, category: text, description: text })).toMatchObject({
    Name: `'${text}`,
    SKU: `'${text}`,
    Category: `'${text}`,
    Description: `'${text}`,
  });
});

it.each(['007', '4006381333931', '12E3', '3-4'])(
  'keeps the code %s from becoming a number',
  (code) => {
    expect(exportCells({ sku: code, barcode: code })).toMatchObject({
      SKU: `'${code}`,
      Barcode: `'${code}`,
    });
  },
);

it('writes a negative stock count as a number', () => {
  expect(exportCells({ stock: -4 }).Stock).toBe('-4');
});

it("writes the price with the locale's decimal separator", () => {
  expect(exportCells({}, 'de-DE').Price).toBe('2,50');
});
