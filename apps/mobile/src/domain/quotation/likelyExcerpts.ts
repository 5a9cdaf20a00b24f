import type { Part } from './parts';
import { type Excerpt, outlineOf, type SourceText } from './sourceText';
import type { Term } from './terms';
import type { Pause } from '../../support/pacing';

const MOST_SEEDS = 48;
const MOST_HITS_PER_SEED = 2000;
const MOST_EXCERPTS = 3;
/** An excerpt with a smaller share of the seeds cannot be near enough. */
const LEAST_SHARE = 0.2;
/** A part this short may have no two words in a row left that agree. */
const FEW_WORDS = 4;
const LETTERS_PER_WORD = 8;
const MOST_OMITTED_WORDS = 2000;

export const outlineOfTerms = (terms: readonly Term[]): string =>
  outlineOf(terms.map(({ text }) => text).join(''));

/** About the most letters of a source that a quotation can cover. */
export function extentOf(parts: readonly Part[]): number {
  const omitted = parts.reduce((sum, { reach }) => sum + reach, 0);
  const own = outlineOfTerms(parts.flatMap(({ terms }) => terms)).length;
  return own + Math.min(omitted, MOST_OMITTED_WORDS) * LETTERS_PER_WORD;
}

/** At most `count` items, taken evenly from start to end. */
function spread<Item>(items: readonly Item[], count: number): Item[] {
  const step = Math.ceil(items.length / count);
  return items.filter((_, index) => index % step === 0);
}

/** Each two neighbouring words of a quotation, in outline. */
export function seedsOf(parts: readonly Part[]): string[] {
  const seeds = parts.flatMap(({ terms }) => {
    const words = terms.map(({ text }) => outlineOf(text)).filter(Boolean);
    const pairs = words.slice(1).map((word, index) => words[index] + word);
    return words.length <= FEW_WORDS ? [...words, ...pairs] : pairs;
  });
  return spread([...new Set(seeds)], MOST_SEEDS);
}

/** The few places in a page where most of the seeds occur within `extent` letters, best first. */
export async function likelyExcerpts(
  source: SourceText,
  seeds: readonly string[],
  extent: number,
  pause: Pause
): Promise<Excerpt[]> {
  // Window n covers two extents from the nth, so one of them holds the whole passage.
  const votes = new Map<number, number>();
  for (const seed of seeds) {
    const windows = new Set<number>();
    let at = source.outline.indexOf(seed);
    for (let hits = 0; at >= 0 && hits < MOST_HITS_PER_SEED; hits++) {
      const window = Math.floor(at / extent);
      windows.add(window).add(window - 1);
      at = source.outline.indexOf(seed, (window + 1) * extent);
    }
    for (const window of windows) votes.set(window, (votes.get(window) ?? 0) + 1);
    await pause();
  }

  const chosen: number[] = [];
  for (const [window, count] of [...votes].sort((a, b) => b[1] - a[1])) {
    if (count < seeds.length * LEAST_SHARE || chosen.length === MOST_EXCERPTS) break;
    if (chosen.every((other) => Math.abs(other - window) > 1)) chosen.push(window);
  }
  return chosen.map((window) => source.excerpt([(window - 1) * extent, (window + 3) * extent]));
}
