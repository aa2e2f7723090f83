import { buildProduct } from '../../../../test/support/buildProduct';
import { buildCatalogIndex, findProductByCode, findProducts } from '.';

function findNames(items, query) {
  const products = items.map((item) =>
    buildProduct(typeof item === 'string' ? { name: item } : item),
  );
  return findProducts(buildCatalogIndex(products), query).map((product) => product.name);
}

describe('findProducts', () => {
  it.each([
    ['cafe', 'Café'],
    ['CAFÉ', 'Cafe'],
    ['cafe', 'Cafe\u0301'],
    ['oeuf', 'Œuf'],
    ['strasse', 'Straße'],
    ['milk oat', 'Oat Milk'],
    ['berry', 'Strawberry Jam'],
    ['bens', 'Ben’s Rice'],
    ['t shirt', 'T-Shirt'],
    ['tshirt', 'T-Shirt'],
    ['чай', 'Чай'],
    ['茶', '绿茶'],
    ['+', '=1+1'],
    ['(large', 'Mug (large)'],
  ])('finds by %s the product %s', (query, name) => {
    expect(findNames([name, 'Zzz'], query)).toEqual([name]);
  });

  it.each(['sku', 'barcode', 'category', 'description'])('searches the %s', (field) => {
    expect(findNames([{ name: 'Tea', [field]: 'XK-4471' }, 'Jam'], '447')).toEqual(['Tea']);
  });

  it('returns every product by name for a blank query', () => {
    expect(findNames(['fig', 'Éclair', 'Apple'], ' ')).toEqual(['Apple', 'Éclair', 'fig']);
  });

  it('requires every word of the query', () => {
    expect(findNames(['Oat Milk', 'Oat Bar', 'Soy Milk'], 'oat milk')).toEqual(['Oat Milk']);
  });

  it('matches one letter only at the start of a word', () => {
    expect(findNames(['Vitamin C', 'Vitamin D with zinc'], 'vitamin c')).toEqual(['Vitamin C']);
  });

  it('ranks a whole word, then a prefix, then another field, then an infix', () => {
    const items = ['Steak', { name: 'Assam', category: 'Tea' }, 'Teapot', 'Green Tea', 'Tea'];

    expect(findNames(items, 'tea')).toEqual(['Tea', 'Green Tea', 'Teapot', 'Assam', 'Steak']);
  });

  it('ranks an exact code first', () => {
    expect(findNames(['100 Stickers', { name: 'Tea', sku: '100' }], '100')).toEqual([
      'Tea',
      '100 Stickers',
    ]);
  });

  it('finds the last of 3,000 products', () => {
    const names = Array.from({ length: 3_000 }, (_item, index) => `Item ${index}`);

    expect(findNames(names, 'item 2999')).toEqual(['Item 2999']);
  });
});

describe('findProductByCode', () => {
  const findByCode = (fields, code) =>
    findProductByCode(buildCatalogIndex([buildProduct(fields)]), code);

  it.each(['0711719814153', '00711719814153', ' 711719814153\n'])(
    'matches a UPC-A barcode scanned as %j',
    (code) => expect(findByCode({ barcode: '711719814153' }, code)).toBeDefined(),
  );

  it.each([
    ['123', '0123'],
    ['abc', 'ABC'],
  ])('does not match the barcode %s with %s', (barcode, code) => {
    expect(findByCode({ barcode }, code)).toBeUndefined();
  });

  it('matches a SKU in any letter case', () => {
    expect(findByCode({ sku: 'ab-1' }, 'AB-1 ')).toBeDefined();
  });

  it('does not match an empty code with a product that has none', () => {
    expect(findByCode({}, '')).toBeUndefined();
  });

  it("prefers a barcode to another product's SKU", () => {
    const products = [buildProduct({ sku: '42' }), buildProduct({ barcode: '42' })];

    expect(findProductByCode(buildCatalogIndex(products), '42')).toBe(products[1]);
  });
});
