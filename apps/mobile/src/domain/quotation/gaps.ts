import type { Part } from './parts';
import type { Placement, Range } from './placement';
import { type Term, termsOf } from './terms';

/** In English, and the commonest in French, German, Spanish, Italian, Dutch, Russian and Chinese. */
const NEGATION =
  /^(not|no|never|none|nor|neither|nobody|nothing|nowhere|cannot|without|unless|except|\p{L}+n['’]t|ne|pas|jamais|nicht|kein\p{L}*|nie|nunca|non|não|niet|не|нет|不|没|未)$/iu;
const FIGURE = /^[^\p{L}]*\d[^\p{L}]*$/u;
/** All its other words agree, so it is nearer than any passage with a wrong word. */
const CLOSENESS_WHEN_MISUSED = 0.9999;

export const isNegation = (word: string): boolean => NEGATION.test(word);

const wordsOf = (terms: readonly Term[]): string[] =>
  terms.filter(({ isWord }) => isWord).map(({ text }) => text.toLowerCase());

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

/** Makes a difference of each ellipsis or bracket that is misused in an exact placement. */
export function withMisusesMarked(
  placement: Placement,
  typed: string,
  parts: readonly Part[],
  source: readonly Term[]
): Placement {
  const misuses = parts.slice(1).flatMap((part, index) => {
    const start = parts[index]?.terms.at(-1)?.end ?? 0;
    const gap = typed.slice(start, part.terms[0]?.start);
    const omission = omissionAfter(index, placement.spans, source);
    const omitted = wordsOf(omission ? source.slice(...omission) : []);
    const inTyped: Range = [start + gap.search(/\S|$/), start + gap.trimEnd().length];
    return isMisuse(omitted, wordsOf(termsOf(gap))) ? [{ omission, inTyped }] : [];
  });
  if (misuses.length === 0) return placement;
  return {
    isExact: false,
    spans: placement.spans,
    sourceDifferences: misuses.flatMap(({ omission }) => (omission ? [omission] : [])),
    typedDifferences: misuses.map(({ inTyped }) => inTyped),
    closeness: CLOSENESS_WHEN_MISUSED,
  };
}

/** The negations that gaps leave out or put in, unless they do both, as "[didn't]" does. */
export function negationsIn(omitted: readonly Term[], typed: string): string[] {
  const bracketed = termsOf(typed.match(/\[[^\]]*\]/g)?.join(' ') ?? '');
  const [left, put] = [wordsOf(omitted).filter(isNegation), wordsOf(bracketed).filter(isNegation)];
  return left.length === put.length ? [] : [...new Set([...left, ...put])];
}
