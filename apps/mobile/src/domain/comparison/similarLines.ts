import type { Pause } from '../../support/pacing';
import type { Pair } from '../alignment/stretch';
import { isWord, tokenise } from '../alignment/tokens';

/** A word that is in more lines than this says nothing about which of them belong together. */
const MOST_LINES_PER_WORD = 8;

type Words = ReadonlySet<string>;

async function wordsOf(lines: readonly string[], pause: Pause): Promise<Words[]> {
  const sets: Words[] = [];
  for (const line of lines) {
    const words = new Set<string>();
    for (const { text } of await tokenise(line.toLowerCase(), pause)) {
      if (text.length > 1 || isWord(text)) words.add(text);
    }
    sets.push(words);
    await pause();
  }
  return sets;
}

/** From 0 with no word in common, to 1 with all. */
function similarity(a: Words, b: Words): number {
  if (a.size > b.size) return similarity(b, a);
  let shared = 0;
  for (const word of a) if (b.has(word)) shared++;
  return shared && shared / Math.sqrt(a.size * b.size);
}

/** The line that holds most of the rare ones among these words. */
function likeliest(words: Words, linesByWord: ReadonlyMap<string, number[]>): number | undefined {
  const votes = new Map<number, number>();
  let [best, most]: [number | undefined, number] = [undefined, 0];
  for (const word of words) {
    const lines = linesByWord.get(word);
    if (!lines || lines.length > MOST_LINES_PER_WORD) continue;
    for (const line of lines) {
      const count = (votes.get(line) ?? 0) + 1;
      votes.set(line, count);
      if (count > most) [best, most] = [line, count];
    }
  }
  return best;
}

/**
 * Pairs lines with their edited versions, the most alike first, and gives the pairs in the earlier
 * order. Each line is tried against two others only, so that the time stays linear.
 */
export async function pairSimilar(
  earlier: readonly string[],
  later: readonly string[],
  leastSimilarity: number,
  pause: Pause
): Promise<Pair[]> {
  if (earlier.length === 0 || later.length === 0) return [];
  const [earlierWords, laterWords] = [await wordsOf(earlier, pause), await wordsOf(later, pause)];
  const linesByWord = new Map<string, number[]>();
  for (const [line, words] of earlierWords.entries()) {
    for (const word of words) {
      const lines = linesByWord.get(word);
      if (lines) lines.push(line);
      else linesByWord.set(word, [line]);
    }
    await pause();
  }

  const candidates: { pair: Pair; score: number }[] = [];
  for (const [b, words] of laterWords.entries()) {
    // Rows of a table may have no rare word, but tend to keep their places.
    for (const a of new Set([b, likeliest(words, linesByWord) ?? b])) {
      const score = similarity(earlierWords[a] ?? new Set(), words);
      if (score >= leastSimilarity) candidates.push({ pair: [a, b], score });
    }
    await pause();
  }

  const partners = new Map<number, number>();
  const taken = new Set<number>();
  for (const { pair } of candidates.sort((x, y) => y.score - x.score)) {
    if (partners.has(pair[0]) || taken.has(pair[1])) continue;
    partners.set(...pair);
    taken.add(pair[1]);
  }
  return [...partners].sort((x, y) => x[0] - y[0]);
}
