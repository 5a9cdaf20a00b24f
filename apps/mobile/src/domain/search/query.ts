import { fold } from './fold';
import { hostOf } from '../../support/urls';

export type SearchQuery = Readonly<{
  /** Folded words and phrases, longest first. Each must occur in some field. */
  terms: readonly string[];
  /** All the terms as one phrase, in the order typed. A page that has it is shown there. */
  together: string;
  /** Each term, and that phrase, as it was typed. */
  typed: ReadonlyMap<string, string>;
  domains: readonly string[];
  /** Tag names as they were typed. */
  tags: readonly string[];
}>;

/** Phone keyboards curl the quotes, or make them guillemets. */
const QUOTES = /["“”„«»]/g;
/** An optional filter name, then the quote that opens a phrase, or a word. */
const TOKEN = /(?:(domain|tag):\s*)?(?:(["“”„«»])|(\S+)|$)/gi;

export const foldTerm = (text: string): string => fold(text).trim();

/**
 * Where the phrase that starts at `start` is closed. It may hold quotations and stray quotes of its
 * own, and it runs to the end of the text until its closing quote is typed.
 */
function endOfPhrase(text: string, start: number): number {
  const opens = (at: number): boolean =>
    (at === start || /[\s([:—]/.test(text.charAt(at - 1))) && /\S/.test(text.charAt(at + 1));
  let [depth, end] = [1, -1];
  for (const { index } of text.slice(start).matchAll(QUOTES)) {
    const at = start + index;
    if (depth === 0 && /[\s:]/.test(text.charAt(at - 1))) return end;
    if (opens(at)) depth++;
    else [depth, end] = [Math.max(0, depth - 1), at];
  }
  return depth === 0 || end === text.length - 1 ? end : text.length;
}

function* tokensOf(text: string): Generator<readonly [filter: string | undefined, value: string]> {
  const token = new RegExp(TOKEN);
  for (let found; token.lastIndex < text.length && (found = token.exec(text));) {
    const [, filter, quote, word = ''] = found;
    const start = token.lastIndex;
    if (quote) token.lastIndex = endOfPhrase(text, start) + 1;
    yield [filter?.toLowerCase(), quote ? text.slice(start, token.lastIndex - 1).trim() : word];
  }
}

function hostIn(typed: string): string {
  const address = /^https?:\/\//i.test(typed) ? typed : `https://${typed.replace(/^\*?\./, '')}`;
  return hostOf(address) || foldTerm(typed);
}

export function parseQuery(text: string): SearchQuery {
  const words: [term: string, typed: string][] = [];
  const domains = new Set<string>();
  const tags = new Set<string>();
  for (const [filter, value] of tokensOf(text.trim())) {
    const term = foldTerm(value);
    if (!term) continue;
    if (filter === 'tag') tags.add(value);
    else if (filter === 'domain') domains.add(hostIn(value));
    else words.push([term, value]);
  }
  const typed = new Map(words);
  const terms = [...typed.keys()].sort((a, b) => b.length - a.length);
  const together = words.map(([term]) => term).join(' ');
  typed.set(together, words.map(([, value]) => value).join(' '));
  return { terms, together, typed, domains: [...domains], tags: [...tags] };
}
