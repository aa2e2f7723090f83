import type { Product } from '../schemas/product';
import { getSortedProducts } from './catalogIndex';
import { findProductByCode, getCodeIndex } from './codeIndex';
import { normalizeSearchText } from './normalize';
import type { CatalogIndex } from './types';
import { findWords, getWordIndex, splitWords } from './wordIndex';

/** What one query term adds to a product's score, by how and where it matches a word. */
const TERM_SCORES = {
  wholeWord: { inName: 12, inOtherFields: 6 },
  prefix: { inName: 8, inOtherFields: 6 },
  infix: { inName: 4, inOtherFields: 2 },
};
/** Added when the name starts with the query. Smaller than any difference between term scores. */
const LEADING_MATCH_SCORE = 1;

function raiseScores(scores: Uint16Array, ordinals: readonly number[], score: number): void {
  for (let index = 0; index < ordinals.length; index++) {
    const ordinal = ordinals[index]!;
    if (scores[ordinal]! < score) scores[ordinal] = score;
  }
}

/** Returns each entry's best score for `term`, by ordinal, or undefined if no word matches. */
function scoreTerm(index: CatalogIndex, term: string): Uint16Array | undefined {
  const words = getWordIndex(index);
  const matchingWords = findWords(words, term);
  if (matchingWords.length === 0) return undefined;

  const scores = new Uint16Array(index.nextOrdinal);
  for (const word of matchingWords) {
    const matchKind = word === term ? 'wholeWord' : word.startsWith(term) ? 'prefix' : 'infix';
    const { inName, inOtherFields } = words.postingsByWord.get(word)!;
    raiseScores(scores, inName, TERM_SCORES[matchKind].inName);
    raiseScores(scores, inOtherFields, TERM_SCORES[matchKind].inOtherFields);
  }
  return scores;
}

/** Returns the sum of the term scores by ordinal: zero for an entry that misses any of `terms`. */
function scoreTerms(index: CatalogIndex, terms: readonly string[]): Uint16Array | undefined {
  let totals: Uint16Array | undefined;
  for (const term of terms) {
    const scores = scoreTerm(index, term);
    if (!scores) return undefined;
    for (let ordinal = 0; totals && ordinal < index.nextOrdinal; ordinal++) {
      if (scores[ordinal])
        scores[ordinal] = totals[ordinal]! && totals[ordinal]! + scores[ordinal]!;
    }
    totals = scores;
  }
  return totals;
}

/** Returns the products with a score, highest first and by name within one score. */
function rankProducts(index: CatalogIndex, scores: Uint16Array, text: string): Product[] {
  const { sortedEntries } = index;
  const productsByScore: Product[][] = [];
  for (let entryIndex = 0; entryIndex < sortedEntries.length; entryIndex++) {
    const entry = sortedEntries[entryIndex]!;
    const score = scores[entry.ordinal];
    if (!score) continue;
    const bonus = entry.sortKey.startsWith(text) ? LEADING_MATCH_SCORE : 0;
    (productsByScore[score + bonus] ??= []).push(entry.product);
  }
  return ([] as Product[]).concat(...productsByScore.filter(Boolean).reverse());
}

function findByText(index: CatalogIndex, text: string): Product[] {
  const terms = splitWords(text);
  if (terms.length === 0) {
    // Punctuation is not indexed.
    return index.sortedEntries
      .filter((entry) => entry.sortKey.includes(text))
      .map((entry) => entry.product);
  }
  const scores = scoreTerms(index, terms);
  return scores ? rankProducts(index, scores, text) : [];
}

/**
 * Returns the products that contain every word of `query` in their name, SKU, barcode, category
 * or description, best match first; an exact code is the best. An empty query returns all
 * products by name. The returned array is never mutated.
 */
export function findProducts(index: CatalogIndex, query: string): readonly Product[] {
  const text = normalizeSearchText(query).trim();
  if (text === '') return getSortedProducts(index);

  const products = findByText(index, text);
  const codeMatch = findProductByCode(index, query);
  return codeMatch ? [codeMatch, ...products.filter((product) => product !== codeMatch)] : products;
}

/** Builds the parts of `index` that the first search or scan would otherwise wait for. */
export function prepareSearch(index: CatalogIndex): void {
  getWordIndex(index);
  getCodeIndex(index);
}
