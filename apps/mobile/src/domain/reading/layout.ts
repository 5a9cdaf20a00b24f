import { longestWordIn, widthOf } from './script';
import type { Block } from '../extraction/blocks';

/** A stretch of a block's text. */
export type Piece = Readonly<{ start: number; end: number; text: string }>;

export type Table = Readonly<{
  rows: readonly (readonly Piece[])[];
  /** In Latin letters, padding included. */
  columnWidths: readonly number[];
}>;

/** A cell that is wider than this wraps. */
const MAX_COLUMN_WIDTH = 26;
/** Sooner than wrap a column more tightly than this, a table scrolls sideways. */
const LEAST_WRAPPED_WIDTH = 11;
/** On each side of a cell, in letters. */
export const CELL_PADDING = 1;
/** Widths are estimates, so each cell has a letter to spare. */
const CELL_EXTRA = 2 * CELL_PADDING + 1;
/** A longer line is prose that a site put in `<pre>`, or minified code, and reads better wrapped. */
const MAX_CODE_WIDTH = 160;
/** The padding of a table's row, in lines. */
const ROW_PADDING = 0.8;

function split({ start, text }: Piece, separator: string): Piece[] {
  let next = start;
  return text.split(separator).map((part) => {
    const from = next;
    next += part.length + 1;
    return { start: from, end: from + part.length, text: part };
  });
}

/** What is drawn of a block. Where a long one was cut at a line break, the cut stands for it. */
export function shownPart(text: string): Piece {
  const start = text.startsWith('\n') ? 1 : 0;
  const end = Math.max(start, text.length - (text.endsWith('\n') ? 1 : 0));
  return { start, end, text: text.slice(start, end) };
}

export const codeWraps = (text: string): boolean =>
  text.split('\n').some((line) => line.length > MAX_CODE_WIDTH);

export const totalWidth = (widths: readonly number[]): number => widths.reduce((a, b) => a + b, 0);

function widestOfColumns(rows: Table['rows'], measure: (text: string) => number): number[] {
  const widths: number[] = [];
  for (const cells of rows) {
    cells.forEach(({ text }, column) => {
      const width = Math.min(measure(text), MAX_COLUMN_WIDTH) + CELL_EXTRA;
      widths[column] = Math.max(widths[column] ?? 0, width);
    });
  }
  return widths;
}

const wrappedWidthOf = (text: string): number =>
  Math.min(widthOf(text), Math.max(LEAST_WRAPPED_WIDTH, longestWordIn(text)));

/** Its columns fill a line if they can without breaking a word, and otherwise take what they need. */
export function tableOf(text: string, lineWidth: number): Table {
  const rows = split(shownPart(text), '\n').map((line) => split(line, '\t'));
  const [roomy, tight] = [widestOfColumns(rows, widthOf), widestOfColumns(rows, wrappedWidthOf)];
  const [most, least] = [totalWidth(roomy), totalWidth(tight)];
  if (least > lineWidth) return { rows, columnWidths: roomy };
  const fitted = (width: number, column: number): number =>
    most <= lineWidth
      ? (width * lineWidth) / most
      : width - ((width - (tight[column] ?? 0)) * (most - lineWidth)) / (most - least);
  return { rows, columnWidths: roomy.map(fitted) };
}

const linesOf = (text: string, width: number): number => Math.ceil(widthOf(text) / width) || 1;

function heightOfRow(text: string, columnWidths: readonly number[]): number {
  const cells = text.split('\t');
  const heights = cells.map((cell, at) => linesOf(cell, (columnWidths[at] ?? 0) - CELL_EXTRA));
  return Math.max(...heights) + ROW_PADDING;
}

/**
 * About how far down a block a character is drawn, from 0 to 1. It is an estimate because a phone
 * cannot measure a span inside a text.
 */
export function depthOf({ kind, text }: Block, offset: number, lineWidth: number): number {
  const width = kind === 'preformatted' && !codeWraps(text) ? Infinity : lineWidth;
  const table = kind === 'table' && tableOf(text, lineWidth);
  let above = 0;
  let total = 0;
  for (const line of split(shownPart(text), '\n')) {
    const height = table ? heightOfRow(line.text, table.columnWidths) : linesOf(line.text, width);
    total += height;
    if (offset >= line.end) above += height;
    else if (offset > line.start && !table)
      above += (height * widthOf(text.slice(line.start, offset))) / widthOf(line.text);
  }
  return above / total;
}
