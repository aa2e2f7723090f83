import { looksLikeCode } from './looksLikeCode';

it.each([
  ['a retail barcode that is part of another code', '40063813', true, true],
  ['an unknown SKU', 'AB-12', false, true],
  ['the start of a known SKU', 'AB-1', true, false],
  ['a misspelt name', 'cofee', false, false],
  ['several words', 'cola 330', false, false],
  ['text longer than any code', '1'.repeat(65), false, false],
])('classifies %s', (_description, query, hasResults, expected) => {
  expect(looksLikeCode(query, hasResults)).toBe(expected);
});
