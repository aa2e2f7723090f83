import { decode } from 'html-entities';

const HIDDEN_ELEMENT = /<(script|style)\b[^]*?(<\/\1\s*>|$)|<!--[^]*?(-->|$)/gi;
const BLOCK_TAG = /<\/?(p|div|br|li|ul|ol|tr|h[1-6])\b[^<>]*>/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const ANY_TAG = /<\/?[a-z][^<>]*>/gi;

/** Returns the text that a browser would show for `html`, one line for each block. */
export function convertHtmlToText(html: string): string {
  if (!html.includes('<')) return decode(html).trim();
  const text = html
    .replace(HIDDEN_ELEMENT, '')
    .replace(/\s+/g, ' ')
    .replace(BLOCK_TAG, '\n')
    .replace(CELL_END_TAG, ' ')
    .replace(ANY_TAG, '');
  return decode(text)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
