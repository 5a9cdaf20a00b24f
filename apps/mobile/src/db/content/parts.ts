import type { Content, ContentSummary } from '../../domain/capture/content';
import type { Block } from '../../domain/extraction/blocks';
import type { PageLink } from '../../domain/extraction/page';
import { BlockFolder } from '../../domain/search/searchedText';
import type { Statement } from '../../support/sql';

/** A part's id is its slot's first id plus its number. */
export const firstPartId = (slot: number): number => slot * 65_536;

/** A part is full at about this many characters of text, and as many of links. */
const PART_LENGTH = 32_000;
/** What a block or link weighs beside its text. */
const ITEM_LENGTH = 40;

/** A part's folded text starts with this much of the text before it, so a match can span parts. */
export const OVERLAP = 256;

/** As much of a term as is sure to lie whole in one part. */
export const termStart = (term: string): string =>
  term.slice(0, OVERLAP).replace(/[\ud800-\udbff]$/, '');

/** A run of a capture's blocks and a run of its links. An ordinary page has one part. */
export type Part = Readonly<{
  number: number;
  firstBlock: number;
  blocks: readonly Block[];
  /** The end of the earlier parts' folded text. */
  overlap: string;
  foldedBlocks: readonly string[];
  firstLink: number;
  links: readonly PageLink[];
}>;

const LOW_SURROGATES = /[\udc00-\udfff]/g;

/** As SQLite counts. */
const codePointsIn = (text: string): number =>
  text.length - (text.match(LOW_SURROGATES)?.length ?? 0);

function takeRun<Item>(items: Iterator<Item>, lengthOf: (item: Item) => number): Item[] {
  const run: Item[] = [];
  for (let length = 0; length < PART_LENGTH;) {
    const next = items.next();
    if (next.done) break;
    run.push(next.value);
    length += ITEM_LENGTH + lengthOf(next.value);
  }
  return run;
}

export const foldedTextOf = (part: Part): string => part.overlap + part.foldedBlocks.join('');

export function* cutIntoParts(content: Pick<Content, 'blocks' | 'links'>): Generator<Part> {
  const [allBlocks, allLinks] = [
    content.blocks[Symbol.iterator](),
    content.links[Symbol.iterator](),
  ];
  const folder = new BlockFolder();
  let [firstBlock, firstLink, overlap] = [0, 0, ''];
  for (let number = 0; ; number++) {
    const foldedBlocks: string[] = [];
    const blocks = takeRun(allBlocks, (block) => {
      const folded = folder.fold(block);
      foldedBlocks.push(folded);
      return Math.max(folded.length, block.text.length);
    });
    const links = takeRun(allLinks, (link) => link.url.length + link.anchorText.length);
    if (number > 0 && blocks.length + links.length === 0) return;
    if (blocks.length === 0) overlap = '';
    const part = { number, firstBlock, blocks, overlap, foldedBlocks, firstLink, links };
    yield part;
    firstBlock += blocks.length;
    firstLink += links.length;
    overlap = foldedTextOf(part)
      .slice(-OVERLAP - 1)
      .replace(/^[\udc00-\udfff]/, '');
  }
}

/** What only part 0 has. */
type Head = Readonly<{ labels: string; summary: ContentSummary }>;

export function insertPart(slot: number, part: Part, head?: Head): Statement {
  let end = codePointsIn(part.overlap);
  const starts = part.foldedBlocks.map((folded) => {
    const start = end;
    end += codePointsIn(folded);
    return start;
  });
  return {
    // The line feed that ends `folded` shows that it has been read whole.
    sql: `INSERT INTO parts (id, first_block, block_count, article_block_count, first_link,
        link_count, article_start, labels, folded, starts, blocks, links, summary)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ? || char(10), ?, ?, ?, ?)`,
    params: [
      firstPartId(slot) + part.number,
      part.firstBlock,
      part.blocks.length,
      part.blocks.filter((block) => block.inArticle).length,
      part.firstLink,
      part.links.length,
      starts[part.blocks.findIndex((block) => block.inArticle)] ?? 0,
      head?.labels ?? '',
      foldedTextOf(part),
      JSON.stringify(starts),
      JSON.stringify(part.blocks),
      JSON.stringify(part.links),
      head ? JSON.stringify(head.summary) : null,
    ],
  };
}
