import { widthOf } from './script';
import type { Block } from '../extraction/blocks';

/** A stretch of a block's text. */
export type Piece = Readonly<{ start: number; end: number; text: string }>;

export type Table = Readonly<{
  rows: readonly (readonly Piece[])[];
  /** In Latin letters. */
  columnWidths: readonly number[];
}>;

/** A cell that is wider than this wraps. */
const MAX_COLUMN_WIDTH = 26;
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

export function tableOf(text: string): Table {
  const rows = split(shownPart(text), '\n').map((line) => split(line, '\t'));
  const columnWidths: number[] = [];
  for (const cells of rows) {
    cells.forEach((cell, column) => {
      const width = Math.min(widthOf(cell.text), MAX_COLUMN_WIDTH);
      columnWidths[column] = Math.max(columnWidths[column] ?? 1, width);
    });
  }
  return { rows, columnWidths };
}

function heightOf(line: Piece, kind: Block['kind'], lineWidth: number): number {
  const wrapped = (text: string, width: number): number => Math.ceil(widthOf(text) / width) || 1;
  if (kind !== 'table') return wrapped(line.text, lineWidth);
  const cells = line.text.split('\t');
  return Math.max(...cells.map((cell) => wrapped(cell, MAX_COLUMN_WIDTH))) + ROW_PADDING;
}

/**
 * About how far down a block a character is drawn, from 0 to 1. It is an estimate because a phone
 * cannot measure a span inside a text.
 */
export function depthOf({ kind, text }: Block, offset: number, lineWidth: number): number {
  const width = kind === 'preformatted' && !codeWraps(text) ? Infinity : lineWidth;
  let above = 0;
  let total = 0;
  for (const line of split(shownPart(text), '\n')) {
    const height = heightOf(line, kind, width);
    total += height;
    if (offset >= line.end) above += height;
    else if (offset > line.start && kind !== 'table')
      above += (height * widthOf(text.slice(line.start, offset))) / widthOf(line.text);
  }
  return above / total;
}
