import { ELSEWHERE } from './hints';
import type { Line } from './outline';

/** A title often adds the names of a section and a site to the headline. */
const LEAST_SHARE_OF_TITLE = 0.3;
/** What counts for and against a headline, beside its share of the title. */
const SCORES = { firstRank: 0.6, otherRank: 0.4, elsewhere: -0.1 };
const SPACES_AND_PUNCTUATION = /[\s'"‘’“”„«»‚.,:;!?–—-]+/g;

const comparable = (text: string): string =>
  text.normalize().toLowerCase().replace(SPACES_AND_PUNCTUATION, '');

/** Says how much of a title a line repeats, from 0 to 1. */
export function titleMatcher(title: string): (line: Line) => number {
  const key = comparable(title);
  return ({ opening }) => {
    const lengths = opening.length / title.length;
    if (key === '' || Math.min(lengths, 1 / lengths) < LEAST_SHARE_OF_TITLE) return 0;
    const text = comparable(opening);
    if (key.includes(text)) return text.length / key.length;
    return text.includes(key) ? key.length / text.length : 0;
  };
}

/** The line that most looks like the article's headline: a high heading that repeats a title. */
export function findHeadline(lines: readonly Line[], titles: readonly string[]): Line | null {
  const matchers = titles.map(titleMatcher);
  const longest = Math.max(0, ...titles.map((title) => title.length));
  let [best, bestScore]: [Line | null, number] = [null, 0];
  for (const line of lines) {
    const { kind, rank, linkShare, region } = line;
    const isPlain = kind === 'paragraph' && linkShare === 0 && line.opening.length <= longest;
    if (kind !== 'heading' && !isPlain) continue;
    const share = Math.max(0, ...matchers.map((matcher) => matcher(line)));
    const isFirstRank = kind === 'heading' && rank === 1;
    if (share === 0 && (!isFirstRank || linkShare > 0)) continue;
    const score =
      share +
      (isFirstRank ? SCORES.firstRank : isPlain ? 0 : SCORES.otherRank) +
      (region.allHints & ELSEWHERE ? SCORES.elsewhere : 0);
    if (score > bestScore) [best, bestScore] = [line, score];
  }
  return best;
}
