import type { CslItem } from '../cslItem';

const CLOSING_TAG = /<(?=\/(?:i|b|sc|sup|sub|span)>)/g;

/**
 * CSL processors read a few pairs of tags as formatting, and the format has no escape for them.
 * An invisible word joiner in the closing tag breaks the pair, so that it prints as typed.
 */
function keepAsText(key: string, value: unknown): unknown {
  const isProse = typeof value === 'string' && key !== 'URL' && key !== 'DOI';
  return isProse ? value.replace(CLOSING_TAG, '<\u2060') : value;
}

export function writeCslJson(items: readonly CslItem[]): string {
  return `${JSON.stringify(items, keepAsText, 2)}\n`;
}
