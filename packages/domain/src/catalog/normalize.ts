const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const GTIN_LENGTH = 14;

/** Lower-case letters that Unicode does not decompose into a base letter and a diacritic. */
const LETTER_EXPANSIONS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const EXPANDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_EXPANSIONS).join('')}]`, 'g');

/** Returns `text` in lower case without diacritics: the form in which it is searched and sorted. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .toLowerCase()
    .replace(EXPANDED_LETTER_PATTERN, (letter) => LETTER_EXPANSIONS[letter] ?? letter);
}

/** Returns the form in which two names are compared for equality. Diacritics are significant. */
export function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Returns the form in which a SKU is unique. */
export function normalizeSku(sku: string): string {
  return sku.trim().toLowerCase();
}

/** Returns a GTIN-8, -12, -13 or -14 as 14 digits, and any other code trimmed. */
export function normalizeBarcode(barcode: string): string {
  const code = barcode.trim();
  return GTIN_PATTERN.test(code) ? code.padStart(GTIN_LENGTH, '0') : code;
}
