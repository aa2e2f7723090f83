import type { Product } from '../schemas/product';
import { normalizeSearchText } from './normalize';
import type { CatalogEntry, CatalogIndex, Postings, WordIndex } from './types';

const APOSTROPHE_PATTERN = /['’]/g;
/** A run of characters other than white space, ASCII punctuation and general punctuation. */
const WORD_PATTERN = /[^\s!-/:-@[-`{-~\u2010-\u2027]+/g;

/** Splits normalized text into words. An apostrophe joins, so that `bens` finds "Ben's". */
export function splitWords(normalizedText: string): string[] {
  return normalizedText.replace(APOSTROPHE_PATTERN, '').match(WORD_PATTERN) ?? [];
}

function joinOtherFields({ sku, barcode, category, description }: Product): string {
  return `${sku ?? ''} ${barcode ?? ''} ${category ?? ''} ${description ?? ''}`;
}

export function hasSameWords(left: Product, right: Product): boolean {
  return left.name === right.name && joinOtherFields(left) === joinOtherFields(right);
}

/** A hyphenated word also counts without its hyphens, so that `tshirt` finds "T-Shirt". */
function getNameWords(normalizedName: string): string[] {
  const words = splitWords(normalizedName);
  if (!normalizedName.includes('-')) return words;
  return [...new Set([...words, ...splitWords(normalizedName.replaceAll('-', ''))])];
}

function getOtherWords(product: Product): string[] {
  return splitWords(normalizeSearchText(joinOtherFields(product)));
}

function addPosting(words: WordIndex, word: string, field: keyof Postings, ordinal: number): void {
  const postings = words.postingsByWord.get(word);
  if (postings) {
    postings[field].push(ordinal);
  } else {
    // Most words are codes with one posting; a literal allocates no spare capacity.
    words.postingsByWord.set(
      word,
      field === 'inName'
        ? { inName: [ordinal], inOtherFields: [] }
        : { inName: [], inOtherFields: [ordinal] },
    );
    words.vocabulary += `${word}\n`;
  }
}

function removePosting(ordinals: number[] | undefined, ordinal: number): void {
  ordinals?.splice(ordinals.lastIndexOf(ordinal), 1);
}

export function addWords(words: WordIndex, { product, sortKey, ordinal }: CatalogEntry): void {
  for (const word of getNameWords(sortKey)) addPosting(words, word, 'inName', ordinal);
  for (const word of getOtherWords(product)) addPosting(words, word, 'inOtherFields', ordinal);
}

/** Removes the postings that `addWords` added. The words stay in the vocabulary. */
export function removeWords(words: WordIndex, { product, sortKey, ordinal }: CatalogEntry): void {
  for (const word of getNameWords(sortKey)) {
    removePosting(words.postingsByWord.get(word)?.inName, ordinal);
  }
  for (const word of getOtherWords(product)) {
    removePosting(words.postingsByWord.get(word)?.inOtherFields, ordinal);
  }
}

export function getWordIndex(index: CatalogIndex): WordIndex {
  if (!index.words) {
    index.words = { postingsByWord: new Map(), vocabulary: '\n' };
    for (const entry of index.sortedEntries) addWords(index.words, entry);
  }
  return index.words;
}

/** Returns the indexed words that contain `term`. One ASCII character matches only as a prefix. */
export function findWords({ vocabulary }: WordIndex, term: string): string[] {
  const pattern = /^[a-z\d]$/.test(term) ? `\n${term}` : term;
  const matchingWords: string[] = [];
  let matchIndex = vocabulary.indexOf(pattern);
  while (matchIndex !== -1) {
    const startIndex = vocabulary.lastIndexOf('\n', matchIndex) + 1;
    const endIndex = vocabulary.indexOf('\n', startIndex);
    matchingWords.push(vocabulary.slice(startIndex, endIndex));
    matchIndex = vocabulary.indexOf(pattern, endIndex);
  }
  return matchingWords;
}
