import { agreeButForInitial, isWithinReach, partMatcher } from './exactPlacement';
import type { Part } from './parts';
import type { Placement, Range } from './placement';
import { bestChain, foldedKeys, costOfGap, type SharedRun } from './sharedRuns';
import { countWords, type Term } from './terms';
import type { Pause } from '../../support/pacing';
import { align } from '../alignment/align';
import type { Stretch } from '../alignment/stretch';

/** A passage with a smaller share of the quotation is another passage. */
const LEAST_CLOSENESS = 0.59;
/** A smaller share will do if so many terms in a row agree, as when two passages were spliced. */
const TELLING_RUN = { length: 8, closeness: 0.4 };
/** How many words may have been dropped near an end of a part. */
const SLACK = 3;
/** Of two passages with the same words, the one whose punctuation agrees too is nearer. */
const TIE_BREAK = 0.001;

/** In its stretches, the part is the earlier sequence and the source the later. */
type PlacedPart = Readonly<{ span: Range } & Record<'words' | 'spellings', readonly Stretch[]>>;

/** The terms of the source that a part should lie in, to judge by its runs. */
function windowFor({ terms }: Part, first: SharedRun, last: SharedRun, bounds: Range): Range {
  const head = first.typed;
  const tail = terms.length - last.typed - last.length;
  return [
    Math.max(bounds[0], first.source - (head && head + SLACK)),
    Math.min(bounds[1], last.source + last.length + (tail && tail + SLACK)),
  ];
}

/** The aligned terms that differ in an accent, or in a capital other than a sentence's first. */
function spellingDifferences(
  { terms }: Part,
  source: readonly Term[],
  differences: readonly Stretch[]
): Stretch[] {
  const found: Stretch[] = [];
  for (let a = 0, b = 0, next = 0; a < terms.length; a++, b++) {
    const difference = differences[next]?.earlierStart === a ? differences[next++] : undefined;
    if (difference) [a, b] = [difference.earlierEnd, difference.laterEnd];
    const [typed, own] = [terms[a], source[b]];
    if (!typed || !own || typed.key === own.key) continue;
    if ((a === 0 || own.opensSentence) && agreeButForInitial(typed.key, own.key)) continue;
    found.push({ earlierStart: a, earlierEnd: a + 1, laterStart: b, laterEnd: b + 1 });
  }
  return found;
}

/** True of "e-mail" against "email", and of "walk[ed]" against "walks". */
function isOnlyCutOtherwise(part: Part, source: readonly Term[], stretch: Stretch): boolean {
  const piece = {
    ...part,
    terms: part.terms.slice(stretch.earlierStart, stretch.earlierEnd),
    openEnd: part.openEnd && stretch.earlierEnd === part.terms.length,
  };
  return partMatcher(piece, source)(stretch.laterStart) === stretch.laterEnd;
}

async function alignPart(part: Part, window: readonly Term[], pause: Pause): Promise<PlacedPart> {
  const aligned = await align(foldedKeys(part.terms), foldedKeys(window), pause);
  let [start, end] = [0, window.length];
  // The window's slack is no difference, so at each end the source gives as many terms as differ.
  const trimmed = aligned.map((stretch) => {
    const typed = stretch.earlierEnd - stretch.earlierStart;
    if (stretch.earlierStart === 0) {
      start = Math.max(0, stretch.laterEnd - typed);
      return { ...stretch, laterStart: start };
    }
    if (stretch.earlierEnd < part.terms.length) return stretch;
    end = Math.min(end, stretch.laterStart + typed);
    return { ...stretch, laterEnd: end };
  });
  return {
    span: [start, end],
    words: trimmed.filter((stretch) => !isOnlyCutOtherwise(part, window, stretch)),
    spellings: spellingDifferences(part, window, aligned),
  };
}

const lettersIn = (terms: readonly Term[]): number =>
  terms.reduce((sum, { text }) => sum + text.length, 0);

/** The share of a quotation that agrees, or null if it is too small or only of small words. */
function closenessOf(
  all: readonly Term[],
  wrong: readonly Term[],
  gapCosts: number,
  chain: readonly SharedRun[]
): number | null {
  const closeness = 1 - (countWords(wrong) + gapCosts) / countWords(all);
  if (chain.some(({ length }) => length >= TELLING_RUN.length)) {
    return closeness >= TELLING_RUN.closeness ? closeness : null;
  }
  const lacksLongWords = wrong.length > 1 && lettersIn(wrong) > lettersIn(all) / 2;
  return closeness >= LEAST_CLOSENESS && !lacksLongWords ? closeness : null;
}

/** The passage that is most like a quotation, with the words that differ. Null if none is near. */
export async function placeNearest(
  parts: readonly Part[],
  source: readonly Term[],
  pause: Pause
): Promise<Placement | null> {
  const chain = bestChain(parts, source);
  const [spans, sourceDifferences, typedDifferences]: [Range[], Range[], Range[]] = [[], [], []];
  const wrong: Term[] = [];
  let gapCosts = 0;

  function markTyped(terms: readonly Term[]): void {
    const [first, last] = [terms[0], terms.at(-1)];
    if (first && last) typedDifferences.push([first.start, last.end]);
  }

  for (const [index, part] of parts.entries()) {
    const runs = chain.filter((run) => run.part === index);
    const [first, last] = [runs[0], runs.at(-1)];
    if (!first || !last) {
      markTyped(part.terms);
      wrong.push(...part.terms);
      continue;
    }
    const nextStart = chain.find((run) => run.part > index)?.source ?? source.length;
    const [from, to] = windowFor(part, first, last, [spans.at(-1)?.[1] ?? 0, nextStart]);
    const window = source.slice(from, to);
    const { span, words, spellings } = await alignPart(part, window, pause);
    const previousEnd = spans.at(-1)?.[1];
    if (previousEnd && !isWithinReach(source, previousEnd, from + span[0], part.reach)) {
      // The gap before this part stands for more than it may.
      typedDifferences.push([parts[index - 1]?.terms.at(-1)?.end ?? 0, part.terms[0]?.start ?? 0]);
    }
    spans.push([from + span[0], from + span[1]]);
    for (const { earlierStart, earlierEnd, laterStart, laterEnd } of [...words, ...spellings]) {
      markTyped(part.terms.slice(earlierStart, earlierEnd));
      if (laterEnd > laterStart) sourceDifferences.push([from + laterStart, from + laterEnd]);
    }
    for (const { earlierStart, earlierEnd, laterStart, laterEnd } of words) {
      const typed = part.terms.slice(earlierStart, earlierEnd);
      const dropped = countWords(window.slice(laterStart, laterEnd)) - countWords(typed);
      wrong.push(...typed);
      gapCosts += costOfGap(Math.max(0, dropped)) + TIE_BREAK;
    }
  }

  const all = parts.flatMap(({ terms }) => terms);
  const closeness = closenessOf(all, wrong, gapCosts, chain);
  if (closeness === null) return null;
  return { isExact: false, spans, sourceDifferences, typedDifferences, closeness };
}
