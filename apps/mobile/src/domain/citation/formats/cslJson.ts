import type { CslItem } from '../cslItem';
import { seasonNumbers } from '../dates';

const CLOSING_TAG = /<(?=\/(?:i|b|sc|sup|sub|span)>)/g;

/**
 * CSL processors read a few pairs of tags as formatting, and the format has no escape for them.
 * An invisible word joiner in the closing tag breaks the pair, so that it prints as typed.
 */
function keepAsText(text: string): string {
  return text.replace(CLOSING_TAG, '<\u2060');
}

function written(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || key === 'URL' || key === 'DOI') return value;
  if (key !== 'season') return keepAsText(value);
  // A pair of seasons has no number, so it stays in words.
  const [first, second] = seasonNumbers(value);
  return second ? value : first;
}

export function writeCslJson(items: readonly CslItem[]): string {
  return `${JSON.stringify(items, written, 2)}\n`;
}
