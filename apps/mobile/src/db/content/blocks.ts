/**
 * A page's text and links are stored in blocks. A block's id is its capture's `seq`, shifted left,
 * plus the block's number.
 *
 * Each block begins with a database page's worth of zeros. That puts its content in overflow pages,
 * which SQLite never copies and clears when it frees them, so a deleted block leaves nothing.
 */
const BLOCK_BITS = 14;

export const PARTS_PER_BLOCK = 16;
export const LINKS_PER_BLOCK = 1000;

/** A block's folded text ends with this many characters of the next, so a match can span them. */
export const OVERLAP = 128;

export const firstBlockId = (seq: string): string => `(${seq} << ${BLOCK_BITS})`;
export const blocksOf = (seq: string): string =>
  `BETWEEN ${firstBlockId(seq)} AND ${firstBlockId(seq)} + ${2 ** BLOCK_BITS - 1}`;

/** Counted as SQLite counts characters, in code points. */
export const leadingCharacters = (text: string, count: number): string[] =>
  [...text.slice(0, count * 2)].slice(0, count);

/** As much of a term as is sure to lie whole in one block. */
export const termStart = (term: string): string => leadingCharacters(term, OVERLAP).join('');
