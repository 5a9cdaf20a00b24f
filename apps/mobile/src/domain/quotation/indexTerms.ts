import type { SoughtQuotation } from './findQuotation';
import { isUnspaced } from '../alignment/tokens';
import { fold } from '../search/fold';

/** Each term is a pass over every capture's filter. The longest are the rarest, and tell most. */
const MOST_TERMS = 12;

/** The source may have "10 000" for "10000", or the reverse. Four digits are seldom spaced. */
const eachGrouping = (term: string): string[] => [
  term,
  term.replace(/(?<=\b\d{1,3})\s(?=\d{3}\b)/g, ''),
  term.replace(/\d{5,}/g, (figure) => figure.replace(/\B(?=(?:\d{3})+$)/g, ' ')),
];

/**
 * What to ask the search index for: words, and pairs of words with no punctuation between them.
 * The quotation's source holds nearly all of them, even if a word was changed.
 */
export function indexTermsOf({ typed, forms }: SoughtQuotation): string[] {
  const terms = forms.at(-1)?.parts.flatMap((part) => {
    const words = part.terms.filter(({ isWord }) => isWord);
    return words.flatMap(({ text, end }, index) => {
      const next = words[index + 1];
      const gap = typed.slice(end, next?.start);
      const pair = next && gap.trim() === '' ? [text + (gap && ' ') + next.text] : [];
      return pair.length > 0 && isUnspaced(text) ? pair : [text, ...pair];
    });
  });
  const folded = [...new Set(terms?.flatMap((term) => eachGrouping(fold(term))))];
  return folded.sort((a, b) => b.length - a.length).slice(0, MOST_TERMS);
}
