export const BLOCK_KINDS = [
  'heading',
  'paragraph',
  'item',
  'quotation',
  'preformatted',
  'table',
] as const;

/** The most UTF-16 units in a block's text. A longer one goes on in the next block. */
export const MAX_BLOCK_LENGTH = 4096;

export const MARK_KINDS = ['footnote', 'deleted', 'inserted'] as const;

/** Deleted and inserted text opens with its label, and closes with "]". */
export const REVISION_LABELS = { deleted: '[deleted: ', inserted: '[inserted: ' } as const;

/** A range of a block's text. Search and the quotation check read past a footnote's mark. */
export type Mark = readonly [start: number, end: number, kind: (typeof MARK_KINDS)[number]];

/** A piece of a page's text, in reading order. */
export type Block = Readonly<{
  kind: (typeof BLOCK_KINDS)[number];
  /**
   * As it is shown and copied, so it keeps the page's meaning with no styling. A line break is a
   * line feed. A table has a line for each row, and a tab between cells.
   */
  text: string;
  /** Where no article stands out, this is true of all visible text. */
  inArticle: boolean;
  /** A browser would not have shown it. */
  hidden?: true;
  /** The rest of the block before it, whose text it follows with nothing between them. */
  continues?: true;
  /** A heading's rank, or a list item's depth, from 1. */
  level?: number;
  /** What stands before a list item, such as "•" or "3.". It is not part of the text. */
  marker?: string;
  /** How many of a table's first rows are headings. */
  headerRows?: number;
  marks?: readonly Mark[];
}>;

export const VIEWS = ['article', 'whole'] as const;
export type TextView = (typeof VIEWS)[number];

/** Blocks as plain text, a line or more each. */
export function* plainText(blocks: Iterable<Block>): Generator<string> {
  let separator = '';
  for (const { text, continues } of blocks) {
    yield continues ? text : separator + text;
    separator = '\n';
  }
}
