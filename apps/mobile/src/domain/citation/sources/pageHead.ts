import { mainHeading, type Titles } from './heading';
import type { Block } from '../../extraction/blocks';
import type { Clue, PageContent } from '../../extraction/page';

/** What stands around the start and the end of the article, where a page says who wrote it and when. */
export type PageHead = Readonly<{
  /** The page's main heading, or empty. */
  heading: string;
  /** Short visible lines, the nearest to the heading first. */
  lines: readonly string[];
  /** Clues near the heading, the nearest first. */
  clues: readonly Clue[];
  /** Short lines and clues just after the article. */
  closingLines: readonly string[];
  closingClues: readonly Clue[];
}>;

const MOST_BLOCKS = 1500;
const MOST_CHARACTERS = 500_000;
const MOST_CLUES = 40;
export const LONGEST_LINE = 200;
const BLOCKS_BEFORE = 4;
const BLOCKS_AFTER = 12;
const BESIDE_HEADING = 8;
const FARTHEST = 40;
const ABOUT_THE_AUTHOR = /author|autor|auteur|^(?:about|über|written by) /i;
const OF_SOMETHING_ELSE = /teaser|related|(?:current|today|event)s?[_-]*date|comment[_-]/i;

export function readHead(page: Pick<PageContent, 'blocks' | 'clues'>, titles: Titles): PageHead {
  const blocks: Block[] = [];
  let room = MOST_CHARACTERS;
  for (const block of page.blocks) {
    if (blocks.push(block) === MOST_BLOCKS || (room -= block.text.length) < 0) break;
  }
  const start = Math.max(
    blocks.findIndex((block) => block.inArticle),
    0
  );
  const end = blocks.map((block) => block.inArticle).lastIndexOf(true);
  const heading = mainHeading(blocks, start, titles);

  const anchor = heading?.at ?? start;
  const [firstProse = Infinity, , thirdProse = Infinity] = blocks
    .slice(anchor + 1, anchor + FARTHEST + 1)
    .flatMap(({ text }, step) => (text.length > LONGEST_LINE ? [anchor + 1 + step] : []));
  const reach = Math.min(Math.max(anchor + BLOCKS_AFTER, start + 2), anchor + FARTHEST, thirdProse);
  // What follows the heading is likelier to be its own than what comes before it.
  const distance = (at: number): number => (at < anchor ? (anchor - at) * 3 : at - anchor);
  const isNear = (at: number): boolean => at >= anchor - BLOCKS_BEFORE && at <= reach;
  // A heading after the article leads to comments or to other articles, unless it is the author's.
  const nextSection = blocks.findIndex(
    ({ kind, text }, at) => at > end && kind === 'heading' && !ABOUT_THE_AUTHOR.test(text)
  );
  const last = Math.min(end + BLOCKS_AFTER / 2, nextSection < 0 ? Infinity : nextSection);
  const isClosing = (at: number): boolean => at >= end - 1 && at <= last;
  const ownClues = (isWanted: (clue: Clue) => boolean): Clue[] =>
    page.clues.filter(
      (clue) => isWanted(clue) && !OF_SOMETHING_ELSE.test(clue.attributes.class ?? '')
    );
  // A layout's classes can make the whole head of an article look like a sidebar.
  const isOwnClue = ({ block, isAside }: Clue): boolean =>
    isNear(block) &&
    (!isAside ||
      (heading !== undefined && block <= firstProse + 1 && distance(block) <= BESIDE_HEADING));
  const linesAt = (from: number, to: number): string[] =>
    Array.from({ length: to - from + 1 }, (_, step) => from + step)
      .filter((at) => at !== heading?.at && !blocks[at]?.hidden)
      .sort((a, b) => distance(a) - distance(b))
      .flatMap((at) => blocks[at]?.text.split('\n', 4) ?? [])
      .filter((line) => line.length <= LONGEST_LINE);

  return {
    heading: heading?.text ?? '',
    lines: linesAt(anchor - BLOCKS_BEFORE, reach),
    clues: ownClues(isOwnClue)
      .sort((a, b) => distance(a.block) - distance(b.block))
      .slice(0, MOST_CLUES),
    closingLines: linesAt(end - 1, last),
    closingClues: ownClues(({ block }) => isClosing(block)).slice(0, MOST_CLUES),
  };
}
