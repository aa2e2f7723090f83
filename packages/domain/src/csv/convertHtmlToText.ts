import { decode } from 'html-entities';

const HIDDEN_ELEMENT = /<(script|style)\b[^]*?(<\/\1\s*>|$)|<!--[^]*?(-->|$)/gi;
const BLOCK_TAG = /<\/?(p|div|br|li|ul|ol|tr|h[1-6])\b[^<>]*>/gi;
/** Shown as a space: a line break in the source, and the end of a table cell. */
const SPACE_MARKUP = /\n|<\/t[dh]>/gi;
const SURPLUS_SPACE = /\s{2,}|[\t\u00a0]/g;
const ANY_TAG = /<\/?[a-z][^<>]*>/gi;

/** Returns the text that a browser would show for `html`, one line for each block. */
export function convertHtmlToText(html: string): string {
  if (!html.includes('<')) return decode(html).trim();
  const text = html
    .replace(HIDDEN_ELEMENT, '')
    .replace(SPACE_MARKUP, ' ')
    .replace(BLOCK_TAG, '\n')
    .replace(ANY_TAG, '');
  return (text.includes('&') ? decode(text) : text)
    .trim()
    .replace(SURPLUS_SPACE, (space) => (space.includes('\n') ? '\n' : ' '));
}
