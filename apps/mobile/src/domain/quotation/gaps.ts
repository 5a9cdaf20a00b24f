import { addsToFigure, droppedAtEdge, droppedBesideOwnMarks } from './ownMarks';
import type { Part } from './parts';
import type { Placement, Range } from './placement';
import type { Excerpt } from './sourceText';
import { type Term, termsOf } from './terms';

/** In English, and the commonest in French, German, Spanish, Italian, Dutch, Russian and Chinese. */
const NEGATION =
  /^(not|no|never|none|nor|neither|nobody|nothing|nowhere|cannot|without|unless|except|\p{L}+n['’]t|ne|pas|jamais|nicht|kein\p{L}*|nie|nunca|non|não|niet|не|нет|不|没|未)$/iu;
const FIGURE = /^[^\p{L}]*\d[^\p{L}]*$/u;
/** All its other words agree, so it is nearer than any passage with a wrong word. */
const CLOSENESS_WHEN_MISUSED = 0.9999;

export const isNegation = (word: string): boolean => NEGATION.test(word);

const wordsOf = (terms: readonly Term[]): string[] =>
  terms.filter(({ isWord }) => isWord).map(({ text }) => text.toLowerCase().replace(/\s/g, ''));

/** The terms between a span and the next, from their first word to their last. */
export function omissionAfter(
  index: number,
  spans: readonly Range[],
  terms: readonly Term[]
): Range | null {
  const [start, end] = [spans[index]?.[1] ?? 0, spans[index + 1]?.[0] ?? 0];
  const areWords = terms.slice(start, end).map(({ isWord }) => isWord);
  if (!areWords.includes(true)) return null;
  return [start + areWords.indexOf(true), start + areWords.lastIndexOf(true) + 1];
}

/** True if all that a gap does is to drop a "not" or a "did not", add one, or change a figure. */
function isMisuse(omitted: readonly string[], put: readonly string[]): boolean {
  if (omitted.length === 0) return put.length === 1 && put.some(isNegation);
  if (omitted.length > (put.length === 0 ? 2 : 1)) return false;
  if (omitted.some(isNegation)) return !put.some(isNegation);
  const areFigures = [...omitted, ...put].every((word) => FIGURE.test(word));
  return areFigures && put.length === 1 && put[0] !== omitted[0];
}

type Misuse = Readonly<Record<'omission' | 'inTyped', Range | null>>;

/** Makes a difference of each ellipsis or bracket that is misused in an exact placement. */
export function withMisusesMarked(
  placement: Placement,
  typed: string,
  parts: readonly Part[],
  excerpt: Excerpt
): Placement {
  const { spans } = placement;
  const { text, terms } = excerpt;
  // There is a gap before each part, and one after the last.
  const misuses = [...parts, undefined].flatMap((part, index): Misuse[] => {
    const start = parts[index - 1]?.terms.at(-1)?.end ?? 0;
    const end = part?.terms[0]?.start ?? typed.length;
    const gap = typed.slice(start, end);
    const inTyped: Range = [start + gap.search(/\S|$/), start + gap.trimEnd().length];
    const [from, to] = [spans[index - 1]?.[1] ?? 0, spans[index]?.[0] ?? terms.length];
    const inSource: Range = [terms[from - 1]?.end ?? 0, terms[to]?.start ?? text.length];
    if (addsToFigure(typed, [start, end], text.slice(...inSource))) {
      return [{ omission: null, inTyped }];
    }
    const isEdge = index === 0 || !part;
    const dropped = isEdge
      ? droppedAtEdge(gap, excerpt, inSource, index === 0)
      : droppedBesideOwnMarks(gap, excerpt, inSource);
    if (dropped.length > 0) return dropped.map((omission) => ({ omission, inTyped: null }));
    if (isEdge) return [];
    const omission = omissionAfter(index - 1, spans, terms);
    const omitted = wordsOf(omission ? terms.slice(...omission) : []);
    return isMisuse(omitted, wordsOf(termsOf(gap))) ? [{ omission, inTyped }] : [];
  });
  if (misuses.length === 0) return placement;
  return {
    isExact: false,
    spans: placement.spans,
    sourceDifferences: misuses.flatMap(({ omission }) => (omission ? [omission] : [])),
    typedDifferences: misuses.flatMap(({ inTyped }) => (inTyped ? [inTyped] : [])),
    closeness: CLOSENESS_WHEN_MISUSED,
  };
}

/** The negations that gaps leave out or put in, unless they do both, as "[didn't]" does. */
export function negationsIn(omitted: readonly Term[], typed: string): string[] {
  const bracketed = termsOf(typed.match(/\[[^\]]*\]/g)?.join(' ') ?? '');
  const [left, put] = [wordsOf(omitted).filter(isNegation), wordsOf(bracketed).filter(isNegation)];
  return left.length === put.length ? [] : [...new Set([...left, ...put])];
}
