import { productInputSchema } from '@snaptill/domain';

import { buildProductFormSchema, toFormValues } from './productFormSchema';

const money = { currency: 'EUR', locale: 'de-DE', getErrorMessage: (reason) => reason };
const TEA = { name: 'Tea', priceMinor: 250, stock: 4, taxIds: [] };

function parseForm(fields, context = {}) {
  const values = {
    ...toFormValues(context.original ?? { name: 'Tea', priceMinor: 250 }, money),
    ...fields,
  };
  const schema = buildProductFormSchema({ money, categories: [], defaultTaxIds: [], ...context });
  const { data, error } = schema.safeParse(values);
  const errors = Object.fromEntries(
    (error?.issues ?? []).map((issue) => [issue.path, issue.message]),
  );
  return { input: data, errors };
}

it('returns a product unchanged when nothing is edited', () => {
  const original = {
    ...TEA,
    sku: 'T-1',
    barcode: '711719814153',
    category: 'Drinks',
    description: 'Loose leaf',
    photoPath: 'tea.jpg',
    tracksStock: true,
    lowStockThreshold: 0,
    taxIds: ['vat'],
  };

  expect(parseForm({}, { original }).input).toEqual(original);
});

it('leaves blank optional fields absent, as the domain schema requires', () => {
  const { input } = parseForm({ sku: '  ', description: '\n' });

  expect(productInputSchema.parse(input)).toEqual({ ...TEA, stock: 0, tracksStock: true });
});

it('reports every invalid field at once', () => {
  const { errors } = parseForm({ name: ' ', price: '', stock: 'many' });

  expect(Object.keys(errors)).toEqual(['name', 'price', 'stock']);
});

it.each([
  ['name', 120],
  ['sku', 64],
  ['barcode', 64],
  ['category', 60],
  ['description', 1000],
])('limits %s to %i characters', (field, maxLength) => {
  expect(parseForm({ [field]: 'x'.repeat(maxLength) }).errors).toEqual({});
  expect(parseForm({ [field]: 'x'.repeat(maxLength + 1) }).errors).toEqual({
    [field]: `Use ${maxLength} characters or fewer.`,
  });
});

it.each([
  ['0', 0],
  ['58.99', 5899],
  ['999.999,99', 99_999_999],
])('reads the price %s', (price, priceMinor) => {
  expect(parseForm({ price }).input.priceMinor).toBe(priceMinor);
});

it('refuses a price above the limit', () => {
  expect(parseForm({ price: '1000000' }).errors).toEqual({ price: 'too_large' });
});

it.each([
  ['2,5', 'Enter a whole number.'],
  ['-1', 'Enter 0 or more.'],
  ['10000000', 'The most you can enter is 9,999,999.'],
])('refuses the stock %s', (stock, message) => {
  expect(parseForm({ stock }).errors).toEqual({ stock: message });
});

it('keeps a stock that sales took below zero', () => {
  expect(parseForm({ price: '3' }, { original: { ...TEA, stock: -2 } }).input.stock).toBe(-2);
});

it('ignores the hidden stock fields of an untracked product', () => {
  const fields = { isStockUntracked: true, stock: 'many', lowStockThreshold: '-1' };

  expect(parseForm(fields, { original: TEA }).input).toEqual({ ...TEA, tracksStock: false });
});

it('reuses the spelling of an existing category', () => {
  expect(parseForm({ category: ' drinks' }, { categories: ['Drinks'] }).input.category).toBe(
    'Drinks',
  );
});

it('gives a new product the default taxes', () => {
  expect(parseForm({}, { defaultTaxIds: ['vat'] }).input.taxIds).toEqual(['vat']);
});

it('does not give an existing product the default taxes', () => {
  expect(parseForm({}, { original: TEA, defaultTaxIds: ['vat'] }).input.taxIds).toEqual([]);
});
