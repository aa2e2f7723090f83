import { MAX_CSV_BYTES, MAX_PRODUCT_COUNT } from '../limits';

const MAX_QUOTED_LENGTH = 40;

function quote(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** What the seller reads about a refused file or row. Each names the cause, then the remedy. */
export const reasons = {
  fileTooLarge: `This file is larger than ${MAX_CSV_BYTES / 1024 / 1024} MB. Remove the columns you don't need, or split it into smaller files.`,
  workbook:
    'This is a spreadsheet workbook, not a CSV file. Open it in your spreadsheet app and save it as “CSV UTF-8”.',
  notUtf8:
    "This file isn't UTF-8 text, so letters like é can't be read. Open it in your spreadsheet app and save it as “CSV UTF-8”.",
  notATable:
    'This file has too many columns to be a product list. Export your products as CSV, one row for each.',
  noRows: 'This file has no product rows. Add a header row, then one row for each product.',
  tooManyRows: `This file has more than ${formatCount(MAX_PRODUCT_COUNT)} products, the most that a shop can hold. Remove some rows and try again.`,
  missingColumn: (field: string) =>
    `No ${field} column was found. Add a header called ${quote(field)}, or choose the column yourself.`,

  malformedQuotes:
    'A quotation mark (") in this row is not closed. Remove it, or save the file again from your spreadsheet app.',
  extraCells: (delimiter: string) =>
    `This row has more cells than the header. Put quotation marks around any value that contains ${delimiter === '\t' ? 'a tab' : quote(delimiter)}.`,
  archived: 'This item is archived. Make it active in the file to import it.',
  totalRow: 'This looks like a row of totals. If it is a product, add it by hand.',
  missingName: 'This row has no name. Enter one, or delete the row.',
  lostCharacters: (name: string) =>
    `Some letters of ${quote(name)} were lost when the file was saved. Type them again and save it as “CSV UTF-8”.`,
  tooLong: (label: string, maxLength: number) =>
    `The ${label} is longer than ${maxLength} characters. Shorten it.`,
  noFixedPrice: 'This product has no fixed price. Enter one in the file, or add it by hand.',
  notANumber: (label: string, text: string, example: string) =>
    `The ${label} ${quote(text)} is not a number. Write it like ${example}.`,
  negative: (label: string, text: string) =>
    `The ${label} ${quote(text)} is negative. Enter 0 or more.`,
  tooLarge: (label: string, text: string, maximum: string) =>
    `The ${label} ${quote(text)} is too large. Enter at most ${maximum}.`,
  tooManyDecimals: (text: string, currency: string, example: string) =>
    `The price ${quote(text)} has too many decimals for ${currency}. Write it like ${example}.`,
  otherCurrency: (text: string, currency: string) =>
    `The price ${quote(text)} is not in ${currency}. Convert it, or change your currency in Profile.`,
  otherColumnCurrency: (header: string, currency: string) =>
    `The column ${quote(header)} is not in ${currency}. Convert its prices and rename it “Price”, or change your currency in Profile.`,
  fractionalCount: (label: string, text: string) =>
    `The ${label} ${quote(text)} is a fraction. Round it to a whole number.`,
  ambiguousNumber: (label: string, text: string) =>
    `The ${label} ${quote(text)} could have decimals or be in the thousands. Choose the file's number format, or write it without the separator.`,
  scientificCode: (label: string, text: string) =>
    `A spreadsheet turned the ${label} into ${quote(text)} and its digits are lost. Format the column as Text, type the ${label} again and save.`,
  notYesOrNo: (header: string, text: string) =>
    `${quote(text)} under ${quote(header)} is neither yes nor no. Write Y or N.`,
  invalidTaxRate: (text: string) =>
    `The tax rate ${quote(text)} is not a percentage from 0 to 100. Write it like 20.`,

  repeatedCode: (label: string, code: string, rowNumber: number) =>
    `Row ${rowNumber} already has the ${label} ${quote(code)}. Give each product its own ${label}.`,
  repeatedProduct: (rowNumber: number) =>
    `Row ${rowNumber} is already this product. Delete one row, or give each its own SKU.`,
  barcodeInUse: (barcode: string, productName: string) =>
    `The barcode ${quote(barcode)} belongs to ${quote(productName)}. Correct the barcode or the SKU.`,
  ambiguousName: (name: string, productCount: number) =>
    `${productCount} of your products are called ${quote(name)}. Add the SKU or barcode of the one you mean.`,
  invalidProduct: (field: string) => `The ${field} is not valid. Correct it in the file.`,
};

/** A refusal of the whole file. `message` is one of `reasons`. */
export class CsvFileError extends Error {
  override name = 'CsvFileError';
}

/** The refusal of one row. Not an `Error`: a file can have 50,000, and a stack trace is slow. */
export class RowRefusal {
  constructor(readonly reason: string) {}
}
