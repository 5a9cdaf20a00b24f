import { SEPARATOR, trimTitle } from './siteNames';
import { oneLine } from '../../../support/whitespace';
import type { Block } from '../../extraction/blocks';

export type Titles = Readonly<{
  /** What the page's metadata calls it, perhaps with the site's name. */
  headlines: readonly string[];
  isSite: (text: string) => boolean;
}>;

export type Heading = Readonly<{ text: string; at: number }>;

const LONGEST_HEADING = 300;
const MOST_COMPARED = 40;
/** How many blocks may stand between a heading and its article. */
const LEAD_BLOCKS = 12;

/** What counts for a heading, beside its likeness to a title, which is from 0 to 1. */
const POINTS = { firstRank: 0.35, leadsArticle: 0.3, needed: 0.6 };

/** The heading that best repeats one of the page's titles, or else an `<h1>` that leads the article. */
export function mainHeading(
  blocks: readonly Block[],
  articleStart: number,
  { headlines, isSite }: Titles
): Heading | undefined {
  const titles = [...new Set(headlines)].map((each) => trimTitle(each, isSite, () => false).title);
  const openings = titles.map((title) => title.split(SEPARATOR)[0] ?? '');
  const titleWords = [...new Set([...titles, ...openings])].map(wordsOf);
  // A heading that repeats only the end of a title is, as a rule, the site's name.
  const endings = new Set(
    headlines.flatMap((each) => each.toLowerCase().split(SEPARATOR).slice(2))
  );
  const allTitles = titles.join('\n').toLowerCase();

  let best: Heading | undefined;
  let bestScore = POINTS.needed;
  let compared = 0;
  for (const [at, { kind, level, hidden, text: written }] of blocks.entries()) {
    if (hidden || written.length > LONGEST_HEADING) continue;
    const isHeading = kind === 'heading';
    const isFirstRank = isHeading && level === 1;
    const leads = at <= articleStart + 2 && at >= articleStart - LEAD_BLOCKS;
    const mayBeIt = isHeading
      ? isFirstRank || leads || allTitles.includes(written.toLowerCase())
      : leads && kind === 'paragraph' && openings.includes(written);
    if (!mayBeIt) continue;
    if ((compared += 1) > MOST_COMPARED) break;

    const text = oneLine(written);
    if (isSite(text)) continue;
    const words = wordsOf(text);
    const likeness = Math.max(0, ...titleWords.map((title) => overlap(words, title)));
    const isEnding = endings.has(text.toLowerCase()) && !openings.includes(text);
    const score =
      likeness * (isHeading ? 1 : 0.5) +
      (isFirstRank && !isEnding ? POINTS.firstRank : 0) +
      (leads ? POINTS.leadsArticle : 0);
    if (score > bestScore && (isFirstRank || likeness >= 0.7))
      [best, bestScore] = [{ text, at }, score];
  }
  return best;
}

/** Chinese and Japanese have no spaces, so each character counts as a word. */
function wordsOf(text: string): ReadonlySet<string> {
  return new Set(
    text
      .toLowerCase()
      .match(/[\u3040-\u9fff]|[^\s!-/:-@[-`{-~«»\u2010-\u205e\u3000-\u9fff\uff01-\uff0f]+/g)
  );
}

/** From 0 for no word in common to 1 for the same words. */
function overlap(a: ReadonlySet<string>, b: ReadonlySet<string>): number {
  const shared = [...a].filter((word) => b.has(word)).length;
  return shared && (2 * shared) / (a.size + b.size);
}
