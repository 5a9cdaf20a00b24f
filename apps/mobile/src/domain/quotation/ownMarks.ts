import { BRACKET, ELLIPSIS } from './parts';
import type { Range } from './placement';
import type { Excerpt } from './sourceText';
import { spellingOf, termsOf } from './terms';
import { isWord } from '../alignment/tokens';

const MARKS = new RegExp(`${BRACKET}|${ELLIPSIS}`, 'g');
/** An author's ellipsis may fall on the source's own, but is not there to save so few words. */
const FEW_WORDS = 2;

/** As in "5[0]", "5[bn]", "5 [000]" and "5.[5]", and then in "[1]5" and "[-]5". */
const AFTER_FIGURE = /^(?:\[(?!sic)[.,\s]?[\p{L}\p{N}][^\]\s]*\]|\s\[0\d\d\]|[.,](?=\[\d))/u;
const BEFORE_FIGURE = /\[[\p{N}.,−–-]+\]$/u;

const spelling = (mark: string): string => spellingOf(termsOf(mark));

/** Whether a gap joins a bracket to a figure where the source, in its own gap, has no such mark. */
export function addsToFigure(typed: string, [start, end]: Range, sourceGap: string): boolean {
  const gap = typed.slice(start, end);
  const after = /\p{N}/u.test(typed.charAt(start - 1)) ? AFTER_FIGURE.exec(gap) : null;
  const before = /\p{N}/u.test(typed.charAt(end)) ? BEFORE_FIGURE.exec(gap) : null;
  const own = sourceGap.trim();
  return !own.startsWith(after?.[0].trim() ?? '') || !own.endsWith(before?.[0] ?? '');
}

/** The words that a gap leaves out, if its brackets and ellipses are only copied from the source. */
export function droppedBesideOwnMarks(
  gap: string,
  { text, terms }: Excerpt,
  [from, to]: Range
): Range[] {
  const typed = (gap.match(MARKS) ?? []).map(spelling);
  const copied: Range[] = [];
  for (const { 0: mark, index } of text.slice(from, to).matchAll(MARKS)) {
    if (spelling(mark) !== typed[copied.length]) continue;
    copied.push([from + index, from + index + mark.length]);
  }
  if (typed.length === 0 || copied.length < typed.length) return [];
  const dropped = terms.flatMap((term, at): Range[] => {
    const holdsIt = (range: Range): boolean => term.start >= range[0] && term.start < range[1];
    return term.isWord && holdsIt([from, to]) && !copied.some(holdsIt) ? [[at, at + 1]] : [];
  });
  const mayOmit = typed.some((mark) => mark.includes('...'));
  return mayOmit && dropped.length > FEW_WORDS ? [] : dropped;
}

/** The same for a bracket that opens or closes a quotation, near the source's own. */
export function droppedAtEdge(
  gap: string,
  excerpt: Excerpt,
  [from, to]: Range,
  opens: boolean
): Range[] {
  const bracket = new RegExp(BRACKET).exec(gap)?.[0];
  const own = excerpt.text.slice(from, to);
  if (!bracket || !isWord(bracket) || !own.includes(bracket)) return [];
  const asFarAsBracket: Range = opens
    ? [from + own.lastIndexOf(bracket), to]
    : [from, from + own.indexOf(bracket) + bracket.length];
  const dropped = droppedBesideOwnMarks(gap, excerpt, asFarAsBracket);
  return dropped.length > FEW_WORDS ? [] : dropped;
}
