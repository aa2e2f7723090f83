import { MAX_CSV_BYTES, MAX_DESCRIPTION_LENGTH, MAX_PRODUCT_COUNT } from '../limits';
import { assertCsvFile, decodeCsvFile } from './decodeCsvFile';
import { parseCatalogCsv } from './parseCatalogCsv';

function parse(text, options = {}) {
  return parseCatalogCsv(text, { currency: 'EUR', locale: 'en-IE', ...options });
}

/** Returns the rows without their row numbers, and fails on any error. */
function parseProducts(text, options = {}) {
  const { rows, errors } = parse(text, options);
  expect(errors).toEqual([]);
  return rows.map(({ rowNumber, ...product }) => product);
}

function buildRows(rowCount) {
  return `Name,Price\n${'Tea,2\n'.repeat(rowCount)}`;
}

describe('files as people save them', () => {
  const EXPECTED = [
    { name: 'Crème, salted', priceMinor: 340, sku: '007', stock: 12 },
    { name: 'Oak Table', priceMinor: 125000, sku: 'T-1', stock: -3 },
  ];
  const CLEAN = 'Name,Price,SKU,Stock\n"Crème, salted",3.40,007,12\nOak Table,1250,T-1,-3\n';
  const SEMICOLONS = 'Name;Price;SKU;Stock\nCrème, salted;3,40;007;12\nOak Table;1.250,00;T-1;-3';

  it.each([
    ['a clean file', CLEAN],
    ['semicolons and decimal commas', SEMICOLONS],
    ['tabs', SEMICOLONS.replaceAll(';', '\t')],
    ['a delimiter hint', `sep=;\n${SEMICOLONS}`],
    ['a byte order mark', `\ufeff${CLEAN}`],
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['CR', CLEAN.replaceAll('\n', '\r')],
    ['mixed line endings', CLEAN.replace('\n', '\r\n')],
    ['header case and spacing', CLEAN.replace('Name,Price,SKU', ' ITEM_NAME , price (EUR),s k u')],
    ['blank rows', `\n\n${CLEAN.replaceAll('\n', '\n,,,\n \n')}`],
    ['a title above the header', `Spring list, final\nName,Corner Shop\n\n${CLEAN}`],
    ['a title with commas above semicolons', `Tea, cake, and more\n${SEMICOLONS}`],
    ['a line break in a quoted name', CLEAN.replace(', salted', ',\nsalted')],
    ['currency symbols', CLEAN.replace('3.40', '€3.40').replace('1250', '"1,250.00 EUR"')],
    ['trailing delimiters', CLEAN.replace(/(\d)\n/g, '$1,\n')],
    [
      'a space after each comma',
      'Price, Name, SKU, Stock\n3.40, "Crème, salted", 007, 12\n1250, Oak Table, T-1, -3',
    ],
    ['a code behind an apostrophe', CLEAN.replace('007', "'007")],
    ['a code in a text formula', CLEAN.replace('007', '="007"')],
    ['counts with zero decimals', CLEAN.replace(',12\n', ',12.0\n').replace(',-3', ',(3)')],
  ])('reads %s', (_form, text) => {
    expect(parseProducts(text)).toEqual(EXPECTED);
  });

  it('keeps the line breaks of a description', () => {
    expect(parseProducts('Name,Price,Description\r\nTea,2,"Hot\r\nor iced"')[0].description).toBe(
      'Hot\nor iced',
    );
  });

  it('reads N/A as an empty code or count', () => {
    expect(parseProducts('Name,Price,SKU,Stock\nTea,2,N/A,-')).toEqual([
      { name: 'Tea', priceMinor: 200 },
    ]);
  });

  it('removes the number format from a barcode', () => {
    const products = parseProducts(
      'Name,Price,Barcode\nTea,2,4006381333931.00\nJam,3,"4,006,381,333,948"',
    );

    expect(products.map(({ barcode }) => barcode)).toEqual(['4006381333931', '4006381333948']);
  });

  it('cuts a description that is too long, and says so', () => {
    const [product] = parseProducts(`Name,Price,Description\nTea,2,${'a'.repeat(2000)}`);

    expect(product.description).toHaveLength(MAX_DESCRIPTION_LENGTH);
    expect(product.isDescriptionTruncated).toBe(true);
  });
});

describe('a problem row', () => {
  it.each([
    ['Jam,,,,', /no fixed price/],
    ['Jam,Variable,,,', /no fixed price/],
    [',3,,,', /no name/],
    ['Jam,about 3,,,', /“about 3” is not a number/],
    ['Jam,-3,,,', /negative/],
    ['Jam,3.456,,,', /too many decimals for EUR/],
    ['Jam,1000000,,,', /too large/],
    ['Jam,$3,,,', /not in EUR/],
    ['Jam,3,5.4E+12,,', /digits are lost.*Format the column as Text/],
    ['Jam,3,,2.5,', /“2.5” is a fraction.*whole number/],
    ['Jam,3,,10000000,', /too large/],
    ['Jam,3,,,maybe', /“maybe” under “Track stock”/],
    ['Jam, plum,3,,,Y', /more cells than the header/],
    ['Jam,3,50,,,', /more cells than the header/],
    ['"Jam,3,,,', /quotation mark/],
    ['"Best" Jam,3,,,', /quotation mark/],
    ['Pur\ufffde,3,,,', /letters .* were lost/],
    [`${'J'.repeat(121)},3,,,`, /longer than 120/],
  ])('%s is rejected, and its neighbours are not', (line, reason) => {
    const { rows, errors } = parse(
      `Name,Price,Barcode,Stock,Track stock\nTea,2.50,,,\n${line}\n"Nut, raw",4,,,\nOil,5,,,`,
    );

    expect(errors).toMatchObject([{ rowNumber: 3, reason: expect.stringMatching(reason) }]);
    expect(rows.map(({ rowNumber, name }) => [rowNumber, name])).toEqual([
      [2, 'Tea'],
      [4, 'Nut, raw'],
      [5, 'Oil'],
    ]);
  });

  it.each(['Price (USD)', 'price_GBP', 'Price ($)', 'Price £'])(
    'has a price under %j, which is another currency',
    (header) => {
      expect(parse(`Name,${header}\nTea,2`).errors).toMatchObject([
        { rowNumber: 2, reason: expect.stringMatching(/column .* is not in EUR/) },
      ]);
    },
  );

  it('has the row number that a spreadsheet shows', () => {
    const { errors } = parse('My shop\n\nName,Price,Description\nTea,2,"two\nlines"\n\nJam,,');

    expect(errors).toMatchObject([{ rowNumber: 6, name: 'Jam' }]);
  });

  it('includes a last row of totals', () => {
    expect(parse('Name,Price\nTea,2\nJam,3\nTotal,5').errors).toMatchObject([{ rowNumber: 4 }]);
  });
});

describe('a refused file', () => {
  it.each([
    ['is empty', '', /no product rows/],
    ['has only a header', 'Name,Price\n', /no product rows/],
    ['has no price column', 'Name,Cost\nTea,2', /No Price column/],
    ['has only prices without tax', 'Name,Price (excl. VAT)\nTea,2', /No Price column/],
    ['is a workbook', 'PK\x03\x04\x14', /workbook.*CSV UTF-8/],
    ['is UTF-16', 'N\0a\0m\0e\0', /isn't UTF-8/],
    ['is one line of JSON', JSON.stringify(Array(5000).fill(7)), /too many columns/],
    ['is too large', 'x'.repeat(MAX_CSV_BYTES + 1), /larger than 20 MB/],
    ['has too many products', buildRows(MAX_PRODUCT_COUNT + 1), /more than 50,000 products/],
  ])('%s', (_problem, text, reason) => {
    expect(parse(text)).toMatchObject({
      rows: [],
      errors: [{ rowNumber: 1, reason: expect.stringMatching(reason) }],
    });
  });

  it('is not one with exactly the product limit', () => {
    expect(parse(buildRows(MAX_PRODUCT_COUNT)).rows).toHaveLength(MAX_PRODUCT_COUNT);
  });

  it('has bytes that are not UTF-8', () => {
    expect(() => decodeCsvFile(Buffer.from('Café,2', 'latin1'))).toThrow(/save it as “CSV UTF-8”/);
  });

  it('has the extension of a workbook', () => {
    expect(() => assertCsvFile('Stock.XLSX', 100)).toThrow(/workbook/);
  });

  it('has more bytes than the limit', () => {
    expect(() => assertCsvFile('stock.csv', MAX_CSV_BYTES + 1)).toThrow(/larger than 20 MB/);
  });
});
