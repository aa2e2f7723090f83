import { MAX_CODE_LENGTH } from '@snaptill/domain';

const RETAIL_BARCODE = /^\d{8,14}$/;
const WORD_WITH_DIGIT = /^\S*\d\S*$/;

/** Returns whether `query`, which is no product's code, was meant as a code and not as a name. */
export function looksLikeCode(query: string, hasResults: boolean): boolean {
  const text = query.trim();
  if (text.length > MAX_CODE_LENGTH) return false;
  return RETAIL_BARCODE.test(text) || (!hasResults && WORD_WITH_DIGIT.test(text));
}
