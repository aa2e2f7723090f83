import { parseCatalogCsv, parseCatalogTable } from './parseCatalogCsv';
import { readCsvTable } from './readCsvTable';
import { recognizeColumns } from './recognizeColumns';

const MONEY = { currency: 'EUR', locale: 'en-IE' };
const VAT = { id: 'vat', name: 'VAT', ratePct: 20, isActive: true };

function parse(lines) {
  return parseCatalogCsv(lines.join('\n'), { ...MONEY, taxes: [VAT] });
}

describe('a Square export', () => {
  const { rows, errors } = parse([
    'Token,Item Name,Variation Name,SKU,Categories,Reporting Category,GTIN,Price,Archived,Enabled Old Town,Current Quantity Old Town,New Quantity Old Town,Stock Alert Count Old Town,Price Old Town,Tax - VAT (20%)',
    'B1,Plum Jam,Regular,JM-1,"Pantry, Gifts",Pantry,0012345678905,4.25,N,Y,9,,2,,N',
    'B2,Mocha,Regular,,Coffee,Coffee,,3.00,N,Y,,,,,Y',
    'B3,Mocha,Large,,Coffee,Coffee,,3.60,N,Y,,,,,Y',
    'B4,Oat Bar,Regular,,,,,1.50,N,Y,4,30,,1.80,Y',
    'B5,Hamper,Regular,,,,,Variable,N,Y,,,,,Y',
    'B6,Yule Log,Regular,,,,,9.00,Y,Y,,,,,Y',
  ]);

  it('reads an item with its store columns', () => {
    expect(rows[0]).toEqual({
      rowNumber: 2,
      name: 'Plum Jam',
      priceMinor: 425,
      sku: 'JM-1',
      barcode: '0012345678905',
      category: 'Pantry',
      stock: 9,
      lowStockThreshold: 2,
      taxAnswers: { vat: false },
    });
  });

  it('names Regular only beside another variation', () => {
    expect(rows.map(({ name }) => name)).toEqual([
      'Plum Jam',
      'Mocha (Regular)',
      'Mocha (Large)',
      'Oat Bar',
    ]);
  });

  it("prefers the store's price and the new quantity", () => {
    expect(rows[3]).toMatchObject({ priceMinor: 180, stock: 30 });
  });

  it('rejects a variable price and an archived item', () => {
    expect(errors).toMatchObject([
      { rowNumber: 6, reason: expect.stringMatching(/no fixed price/) },
      { rowNumber: 7, reason: expect.stringMatching(/archived/) },
    ]);
  });
});

describe.each([
  'Handle,Title,Body (HTML),Type,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Compare At Price,Variant Taxable,Image Src,Status',
  'URL handle,Title,Description,Type,Option1 value,Option2 value,SKU,Inventory tracker,Inventory quantity,Price,Compare-at price,Charge tax,Product image URL,Status',
])('a Shopify export (%#)', (header) => {
  const { rows, errors, skippedRowCount } = parse([
    header,
    'scarf,Wool Scarf,"<style>p{}</style><p>Soft &amp;\n<b>warm</b></p><ul><li>2 m &lt; 3 m</li></ul>",Knits,Red,Long,SC-R,shopify,3,28.00,35.00,true,,active',
    'scarf,,,,Grey,Short,SC-G,shopify,0,24,,true,,',
    'scarf,,,,,,,,,,,,https://example.com/scarf.jpg,',
    'map,Town Map,,Paper,Default Title,,MP-1,,0,6.5,,false,,active',
  ]);

  it("gives a continuation row its item's name, category and description", () => {
    expect(rows[1]).toMatchObject({
      name: 'Wool Scarf (Grey / Short)',
      category: 'Knits',
      description: rows[0].description,
      priceMinor: 2400,
      stock: 0,
    });
  });

  it('reads the description as plain text', () => {
    expect(rows[0].description).toBe('Soft & warm\n2 m < 3 m');
  });

  it('reads an untracked, untaxed product without variants', () => {
    expect(rows[2]).toEqual({
      rowNumber: 5,
      name: 'Town Map',
      priceMinor: 650,
      sku: 'MP-1',
      category: 'Paper',
      tracksStock: false,
      isTaxable: false,
    });
  });

  it('counts the image row as skipped', () => {
    expect({ errors, skippedRowCount }).toEqual({ errors: [], skippedRowCount: 1 });
  });
});

it('finds the item of a variant that sorting moved away from it', () => {
  const { rows } = parse([
    'Handle,Name,Variation,Price',
    'cap,,Red,9',
    'mug,Mug,,4',
    'cap,Cap,Blue,9',
  ]);

  expect(rows.map(({ name }) => name)).toEqual(['Cap (Red)', 'Mug', 'Cap (Blue)']);
});

it('reads a Loyverse export by its first store', () => {
  const { rows } = parse([
    'Handle,SKU,Name,Option 1 value,Cost,Track stock,Price [Pier],In stock [Pier],Low stock [Pier],Price [Park],In stock [Park],"Tax - ""VAT"" (20%)"',
    'kombucha,20001,Kombucha,Lime,0.90,Y,3.20,1.000,4.000,3.50,70.000,Y',
    'kombucha,20002,,Mint,0.90,Y,3.20,-7.000,,3.50,70.000,Y',
  ]);

  expect(rows).toMatchObject([
    { name: 'Kombucha (Lime)', priceMinor: 320, stock: 1, lowStockThreshold: 4 },
    { name: 'Kombucha (Mint)', stock: -7, taxAnswers: { vat: true } },
  ]);
});

it('reads a SumUp export, whose variants follow a row without a price', () => {
  const { rows, errors } = parse([
    'Item name,Variations,Price,Tax rate (%),Track inventory? (Yes/No),Quantity',
    'Soap,,4.00,20.00,Yes,15',
    'Cap,,,5.5,No,',
    ',Blue,12.00,,,',
  ]);

  expect(errors).toEqual([]);
  expect(rows).toMatchObject([
    { name: 'Soap', taxRatePct: 20, tracksStock: true, stock: 15 },
    { name: 'Cap (Blue)', priceMinor: 1200, taxRatePct: 5.5, tracksStock: false },
  ]);
});

it("keeps markup in a plain sheet's description", () => {
  expect(parse(['Name,Price,Description', 'Tea,2,<b>Hot</b>']).rows[0].description).toBe(
    '<b>Hot</b>',
  );
});

describe("the seller's own mapping", () => {
  const mapping = { fields: { name: 0, price: 1 }, taxes: {} };

  it('reads translated headers under a title', () => {
    const table = readCsvTable('Lista\nNombre;Precio [Plaza];REF\nTé;2,50;1\nPan;1,10;2');

    expect(parseCatalogTable(table, mapping, MONEY).rows).toMatchObject([
      { rowNumber: 3, name: 'Té', priceMinor: 250 },
      { rowNumber: 4, name: 'Pan' },
    ]);
  });

  it('loses no row of a file without a header', () => {
    const table = readCsvTable('Tea,2.50\nJam,3');

    expect(parseCatalogTable(table, mapping, MONEY).rows).toHaveLength(2);
  });
});

describe('a tax column', () => {
  const SALES_TAX = { ...VAT, id: 'sales', name: 'Sales Tax' };

  it.each([
    ['by name and rate', 'Tax - vat (20%)', [SALES_TAX, VAT], { vat: 0 }],
    ['by a rate that one tax has', 'Tax - TVA (20%)', [VAT], { vat: 0 }],
    ['with nothing if two taxes have its rate', 'Tax - TVA (20%)', [SALES_TAX, VAT], {}],
    ['with nothing if the rate differs', 'Tax - VAT (5%)', [VAT], {}],
  ])('is matched %s', (_rule, header, taxes, expected) => {
    expect(recognizeColumns([header], taxes).taxes).toEqual(expected);
  });
});
