import type { Part } from './parts';
import type { Term } from './terms';
import { fold } from '../search/fold';

/** Terms that a part shares with the source: their place in each, and how many they are. */
export type SharedRun = Readonly<{ part: number; typed: number; source: number; length: number }>;

/** In a part longer than this, a lone shared word is taken for chance. */
const SHORT_PART = 8;
const MOST_PLACES_PER_WORD = 32;
const MOST_RUNS = 200;

const BEYOND_ASCII = /[^\0-~]+/g;

/** With no case or accents, so that a passage that was typed without them is still recognised. */
export const foldedKeys = (terms: readonly Term[]): string[] =>
  terms.map(({ key }) => key.toLowerCase().replace(BEYOND_ASCII, fold));

/** What it costs, in shared words, that one text has `count` more words than the other somewhere. */
export const costOfGap = (count: number): number => Math.min(3, Math.abs(count) / 2);

function runsOfPart({ terms }: Part, part: number, source: readonly string[]): SharedRun[] {
  const keys = foldedKeys(terms);
  const places = new Map<string, number[]>();
  keys.forEach((key, at) => {
    const known = places.get(key) ?? [];
    if (terms[at]?.isWord && known.length < MOST_PLACES_PER_WORD) places.set(key, [...known, at]);
  });
  const runs: SharedRun[] = [];
  // Where the last run ended on each diagonal, so that no run is counted again from its middle.
  const reached = new Map<number, number>();
  source.forEach((key, at) => {
    for (const typed of places.get(key) ?? []) {
      if (at < (reached.get(at - typed) ?? 0)) continue;
      let length = 1;
      while (typed + length < keys.length && keys[typed + length] === source[at + length]) length++;
      reached.set(at - typed, at + length);
      if (length > 1 || keys.length <= SHORT_PART) runs.push({ part, typed, source: at, length });
    }
  });
  return runs;
}

/** What `run` adds to a chain that ends in `last`. */
function gain(last: SharedRun, run: SharedRun, parts: readonly Part[]): number {
  const sourceGap = run.source - last.source - last.length;
  if (run.part !== last.part) {
    const between = parts.slice(last.part, run.part + 1);
    const reach = between.reduce((sum, part) => sum + part.reach + part.terms.length, 0);
    const fits = run.part > last.part && sourceGap >= 0 && sourceGap <= reach;
    // Of two places that are as good, the nearer wins.
    return fits ? run.length - sourceGap / 1000 : -Infinity;
  }
  const typedGap = run.typed - last.typed - last.length;
  if (run.typed <= last.typed || run.source <= last.source) return -Infinity;
  return run.length + Math.min(0, typedGap, sourceGap) - costOfGap(sourceGap - typedGap);
}

/** The runs that, in order and close together, cover most of a quotation. */
export function bestChain(parts: readonly Part[], source: readonly Term[]): SharedRun[] {
  const keys = foldedKeys(source);
  const runs = parts
    .flatMap((part, index) => runsOfPart(part, index, keys))
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_RUNS)
    .sort((a, b) => a.source - b.source);

  type Link = Readonly<{ run: SharedRun; score: number; before?: Link }>;
  const links: Link[] = [];
  let best: Link | undefined;
  for (const run of runs) {
    let link: Link = { run, score: run.length };
    for (const before of links) {
      const score = before.score + gain(before.run, run, parts);
      if (score > link.score) link = { run, score, before };
    }
    links.push(link);
    if (!best || link.score > best.score) best = link;
  }
  const chain: SharedRun[] = [];
  for (let link = best; link; link = link.before) chain.unshift(link.run);
  return chain;
}
