import { isNegation } from './gaps';
import type { Part } from './parts';
import type { Placement, Range } from './placement';
import { agreeButForGrouping, spellingOf, type Term } from './terms';

const withSmallInitial = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

/** Whether two spellings agree, where the first letter may be a capital in one only. */
export const agreeButForInitial = (a: string, b: string): boolean =>
  withSmallInitial(a) === withSmallInitial(b);

/** What an author puts between two lines, such as a list's items, to quote them as one. */
const isJoin = (sign: string, next: Term): boolean =>
  next.opensLine && '.,;:/¶'.includes(sign) && !next.key.startsWith(sign);

/** Says where a part ends if it starts at a term of the source, and -1 if it is not there. */
export function partMatcher(part: Part, source: readonly Term[]): (start: number) => number {
  const wanted = spellingOf(part.terms);
  return (start) => {
    let [at, matched] = [start, 0];
    for (; matched < wanted.length; at++) {
      const term = source[at];
      if (!term) return -1;
      if (matched > 0 && isJoin(wanted.charAt(matched), term)) matched++;
      const typed = wanted.slice(matched, matched + term.key.length);
      // "is[]" must not pass for "isn't".
      const isCut = part.openEnd && typed.length < term.key.length && !isNegation(term.text);
      const key = isCut ? term.key.slice(0, typed.length) : term.key;
      const mayChangeCase = matched === 0 || term.opensSentence;
      const agrees = typed === key || agreeButForGrouping(typed, key);
      if (!agrees && !(mayChangeCase && agreeButForInitial(typed, key))) return -1;
      matched += term.key.length;
    }
    return at;
  };
}

export function occurrencesOf(part: Part, source: readonly Term[]): Range[] {
  const endFrom = partMatcher(part, source);
  const found: Range[] = [];
  for (let start = 0; start < source.length; start++) {
    const end = endFrom(start);
    if (end >= 0) found.push([start, end]);
  }
  return found;
}

type Chain = Readonly<{ start: number; end: number; spans: readonly Range[] }>;

/** Finds the parts in order, each within reach of the one before, leaving out as little as it can. */
export function placeExactly(parts: readonly Part[], source: readonly Term[]): Placement | null {
  let chains: Chain[] | undefined;
  for (const part of parts) {
    const longer: Chain[] = [];
    let nearest = -1;
    for (const span of occurrencesOf(part, source)) {
      const [start, end] = span;
      while ((chains?.[nearest + 1]?.end ?? Infinity) <= start) nearest++;
      const before = chains?.[nearest];
      if (!chains) longer.push({ start, end, spans: [span] });
      else if (before && isWithinReach(source, before.end, start, part.reach)) {
        longer.push({ start: before.start, end, spans: [...before.spans, span] });
      }
    }
    if (longer.length === 0) return null;
    chains = longer;
  }
  const [shortest] = chains?.sort((a, b) => a.end - a.start - (b.end - b.start)) ?? [];
  if (!shortest) return null;
  return {
    isExact: true,
    spans: shortest.spans,
    sourceDifferences: [],
    typedDifferences: [],
    closeness: 1,
  };
}

/** The punctuation at the edges of two parts was trimmed, so it lies between them in the source. */
export function isWithinReach(
  source: readonly Term[],
  start: number,
  end: number,
  reach: number
): boolean {
  let words = 0;
  for (let at = start; at < end && words <= reach; at++) if (source[at]?.isWord) words++;
  return words <= reach;
}
