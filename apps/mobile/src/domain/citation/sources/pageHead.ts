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
const MOST_CLUES = 40;
export const LONGEST_LINE = 200;
const BLOCKS_BEFORE = 4;
const BLOCKS_AFTER = 12;
const BESIDE_HEADING = 8;
const FARTHEST = 40;

export function readHead(page: Pick<PageContent, 'blocks' | 'clues'>, titles: Titles): PageHead {
  const blocks: Block[] = [];
  for (const block of page.blocks) if (blocks.push(block) === MOST_BLOCKS) break;
  const start = Math.max(
    blocks.findIndex((block) => block.inArticle),
    0
  );
  const end = blocks.map((block) => block.inArticle).lastIndexOf(true);
  const heading = mainHeading(blocks, start, titles);

  const anchor = heading?.at ?? start;
  const [firstProse = Infinity, , thirdProse = Infinity] = blocks.flatMap(({ text }, at) =>
    at > anchor && text.length > LONGEST_LINE ? [at] : []
  );
  const reach = Math.min(Math.max(anchor + BLOCKS_AFTER, start + 2), anchor + FARTHEST, thirdProse);
  // What follows the heading is likelier to be its own than what comes before it.
  const distance = (at: number): number => (at < anchor ? (anchor - at) * 3 : at - anchor);
  const isNear = (at: number): boolean => at >= anchor - BLOCKS_BEFORE && at <= reach;
  const isClosing = (at: number): boolean => at >= end - 1 && at <= end + BLOCKS_AFTER / 2;
  // A layout's classes can make the whole head of an article look like a sidebar.
  const isOwnClue = ({ block, isAside }: Clue): boolean =>
    isNear(block) &&
    (!isAside ||
      (heading !== undefined && block <= firstProse + 1 && distance(block) <= BESIDE_HEADING));
  const linesAt = (isWanted: (at: number) => boolean): string[] =>
    blocks
      .map((_, at) => at)
      .filter((at) => isWanted(at) && at !== heading?.at && !blocks[at]?.hidden)
      .sort((a, b) => distance(a) - distance(b))
      .flatMap((at) => blocks[at]?.text.split('\n', 4) ?? [])
      .filter((line) => line.length <= LONGEST_LINE);

  return {
    heading: heading?.text ?? '',
    lines: linesAt(isNear),
    clues: page.clues
      .filter(isOwnClue)
      .sort((a, b) => distance(a.block) - distance(b.block))
      .slice(0, MOST_CLUES),
    closingLines: linesAt(isClosing),
    closingClues: page.clues.filter(({ block }) => isClosing(block)).slice(0, MOST_CLUES),
  };
}
