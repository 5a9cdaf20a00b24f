import { fold } from './fold';
import { hostOf } from '../../support/urls';
import { oneLine } from '../../support/whitespace';

export type SearchQuery = Readonly<{
  /** Folded words and phrases, longest first. Each must occur in some field. */
  terms: readonly string[];
  domains: readonly string[];
  /** Tag names as they were typed. */
  tags: readonly string[];
}>;

/** An optional filter name, then a quoted phrase or a word. Phone keyboards curl the quotes. */
const TOKEN = /(?:(domain|tag):\s*)?(?:["“”„]([^"“”„]*)["“”]|(\S+)|$)/gi;

const foldTerm = (text: string): string => fold(oneLine(text)).trim();

function hostIn(typed: string): string {
  const address = /^https?:\/\//i.test(typed) ? typed : `https://${typed.replace(/^\*?\./, '')}`;
  return hostOf(address) || foldTerm(typed);
}

export function parseQuery(typed: string): SearchQuery {
  const terms = new Set<string>();
  const domains = new Set<string>();
  const tags = new Set<string>();
  for (const [, filter, phrase, word] of typed.matchAll(TOKEN)) {
    const value = (phrase ?? word ?? '').trim();
    const folded = foldTerm(value);
    if (!folded) continue;
    if (!filter) terms.add(folded);
    else if (filter.toLowerCase() === 'tag') tags.add(value);
    else domains.add(hostIn(value));
  }
  return {
    terms: [...terms].sort((a, b) => b.length - a.length),
    domains: [...domains],
    tags: [...tags],
  };
}
