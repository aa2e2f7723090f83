/**
 * The header names of each field, best first. Case, accents, spaces and punctuation are ignored.
 * `{store}` stands for the name of the first store in the file. The product export writes the
 * first name of a field.
 */
export const COLUMN_NAMES = {
  name: ['Name', 'Item name', 'Product name', 'Product title', 'Title', 'Product', 'Item'],
  price: [
    'Price',
    'Selling price',
    'Sell price',
    'Sales price',
    'Retail price',
    'Unit price',
    'Regular price',
    'Variant price',
    'Default price',
    'Price incl. tax',
    'Price incl. VAT',
    'Price {store}',
  ],
  sku: ['SKU', 'Variant SKU', 'SKU code', 'Item code', 'Product code', 'Stock code', 'Item number'],
  barcode: ['Barcode', 'Variant barcode', 'GTIN', 'EAN', 'EAN-13', 'UPC'],
  category: [
    'Category',
    'Reporting category',
    'Categories',
    'Product type',
    'Type',
    'Product category',
    'Department',
  ],
  description: ['Description', 'Body (HTML)', 'Product description', 'Item description'],
  stock: [
    'Stock',
    'Stock count',
    'Stock quantity',
    'Stock level',
    'In stock',
    'In stock {store}',
    'Quantity',
    'Qty',
    'On hand',
    'Quantity on hand',
    'Inventory',
    'Inventory quantity',
    'Variant inventory qty',
    'Current quantity {store}',
  ],
  tracksStock: ['Track stock', 'Track inventory', 'Inventory tracker', 'Variant inventory tracker'],
  lowStockThreshold: [
    'Low stock',
    'Low stock threshold',
    'Low stock alert',
    'Reorder level',
    'Low stock {store}',
    'Stock alert count {store}',
  ],
  /** Rows with the same handle are variants of one item, of which only the first has a name. */
  handle: ['Handle', 'URL handle'],
  option1: ['Option 1 value', 'Variation name', 'Variation', 'Variations', 'Variant name'],
  option2: ['Option 2 value'],
  option3: ['Option 3 value'],
  /** Where filled, replaces `price`. */
  storePrice: ['Price {store}'],
  /** Where filled, replaces `stock`. */
  newStock: ['New quantity {store}'],
  isTaxable: ['Taxable', 'Variant taxable', 'Charge tax'],
  taxRate: ['Tax rate', 'Tax %', 'VAT rate', 'VAT %'],
  status: ['Archived', 'Status'],
} as const;

export type CatalogField = keyof typeof COLUMN_NAMES;

export const CATALOG_FIELDS = Object.keys(COLUMN_NAMES) as CatalogField[];

export const REQUIRED_FIELDS: readonly CatalogField[] = ['name', 'price'];

/** Headers that contain the name of a store, as group 1. */
export const STORE_HEADER_PATTERNS = [/\[(.+)\]/, /^(?:current quantity|enabled)[\s_]+(.+)/i];

/** Notes in parentheses that leave a header's meaning alone, unlike "(excl. VAT)" or "(cents)". */
export const NEUTRAL_NOTE_PATTERN = /^(\W*|inc.*|gross|y(es)?\/no?|optional|required|units|pcs)$/i;

/** The currency that ends a price header such as "Price (USD)", "Price_USD" or "Price £". */
export const HEADER_CURRENCY_PATTERN = /(?:[\s_(]([A-Z]{3})|[\s_(]([$£€¥]))\)?\W*$/;

/** A yes/no column for one tax, such as `Tax - VAT (20%)`: its name and its rate. */
export const TAX_HEADER_PATTERN = /^tax[\s_:–-]+["“]?(.+?)["”]?[\s_]*[(（]([\d.,]+)\s*%[)）]$/i;

/** A `tracksStock` column with such a header holds a service's name, or nothing for "no". */
export const TRACKER_HEADER_PATTERN = /tracker/i;

/** A `status` column with such a header holds yes or no. */
export const ARCHIVED_HEADER_PATTERN = /archived/i;

export const YES_WORDS = ['y', 'yes', 'true', '1', 'x', 'ja', 'oui', 'si', 'sí', 'sì', 'sim'];
export const NO_WORDS = ['n', 'no', 'false', '0', 'nein', 'nee', 'non', 'não'];

/** The option of an item that has no variants. */
export const PLACEHOLDER_OPTION = 'default title';

/** The option that is left out of the name if the item has no other variant. */
export const SOLE_OPTION = 'regular';
