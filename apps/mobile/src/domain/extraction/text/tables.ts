import { join, newOrigin, type Passage } from './passage';
import { readAsOneNumber } from './spacing';
import type { Region } from '../article/regions';
import { MAX_BLOCK_LENGTH } from '../blocks';
import type { Attributes, Element } from '../markup/elements';

type Cell = { column: number; isHeading: boolean; passages: Passage[]; length: number };
/** `length` is at least that of its line. */
type Row = { cells: Cell[]; length: number; isTooLong?: true };

const MAX_COLUMNS = 200;
/** Spans are ignored once they have made this many empty cells in a page. */
const MAX_SPANNED_CELLS = 1_000_000;
/** A cell with more than this holds a page's layout, unless the table has heading cells. */
const MAX_PLAIN_CELL_LENGTH = 500;
const MAX_PLAIN_CELL_BLOCKS = 5;
/** A lesser heading that is alone in its cell only labels a row or column. */
const LEAST_RANK_OF_LABEL = 3;
const LEAST_COLUMN_NAMES = 3;
const LAYOUT_ROLES = ['presentation', 'none'];

/**
 * Holds back the blocks in a table's cells until it is known what the table is. Those of a table
 * of data are joined into rows. Those of a table that only lays out a page pass on as they are.
 */
export class Tables {
  /** Of the table that may be data. Null outside it. */
  private region: Region | null = null;
  /** Tables inside one of its cells, whose text counts as that cell's. */
  private nested = 0;
  private hasHeadings = false;
  private isData = false;
  private inHead = false;
  private rows: Row[] = [];
  private length = 0;
  private row: Row | null = null;
  private cell: Cell | null = null;
  private column = 0;
  private rowNumber = 0;
  /** By column, the number of the first row that no cell above reaches. */
  private spannedTo: number[] = [];
  private spannedCells = 0;

  constructor(private readonly take: (passage: Passage) => void) {}

  get isIdle(): boolean {
    return this.region === null;
  }

  add(passage: Passage): void {
    const { cell, row } = this;
    if (!cell || !row || row.isTooLong) return this.take(passage);
    const { text } = passage.draft;
    cell.passages.push(passage);
    cell.length += text.length + 1;
    row.length += text.length + 1;
    const isKnown = this.hasHeadings || this.isData;
    if (!isKnown && holdsLayout(cell) && !namesColumns(this.rows[0])) this.giveUp();
    else if (row.length > MAX_BLOCK_LENGTH - MAX_COLUMNS) this.giveUpRow(row);
  }

  enter({ role, name }: Element, attributes: Attributes, region: Region): void {
    if (role === 'table') return this.enterTable(attributes, region);
    if (this.region === null || this.nested > 0) return;
    if (role === 'cell') return this.enterCell(name === 'th' || this.inHead, attributes);
    this.endRow();
    if (role === 'rows') [this.inHead, this.spannedTo] = [name === 'thead', []];
  }

  leave({ role }: Element): void {
    if (this.region === null) return;
    if (this.nested > 0) {
      if (role === 'table') this.nested--;
      return;
    }
    this.cell = null;
    if (role === 'cell') return;
    this.endRow();
    if (role === 'rows') this.inHead = false;
    if (role !== 'table') return;
    this.writeRows(this.rows.length > 1 || this.hasHeadings);
    this.region = null;
  }

  private enterTable({ role = '' }: Attributes, region: Region): void {
    if (this.cell && this.hasHeadings) return void this.nested++;
    this.giveUp();
    if (LAYOUT_ROLES.includes(role)) return;
    this.region = region;
    this.hasHeadings = this.isData = this.inHead = false;
    this.spannedTo = [];
  }

  private enterCell(isHeading: boolean, { colspan, rowspan }: Attributes): void {
    const row = (this.row ??= { cells: [], length: 0 });
    const spans = this.spannedCells < MAX_SPANNED_CELLS;
    while (spans && (this.spannedTo[this.column] ?? 0) > this.rowNumber) {
      this.column++;
      this.spannedCells++;
    }
    if (this.column >= MAX_COLUMNS) return this.giveUp();
    this.cell = { column: this.column, isHeading, passages: [], length: 0 };
    row.cells.push(this.cell);
    this.hasHeadings ||= isHeading;

    const width = spans && colspan ? Math.max(parseInt(colspan, 10) || 1, 1) : 1;
    const end = Math.min(this.column + width, MAX_COLUMNS);
    const height = spans && rowspan ? parseInt(rowspan, 10) : 1;
    for (let column = this.column; column < end && (height > 1 || height === 0); column++) {
      this.spannedTo[column] = this.rowNumber + (height || Infinity);
    }
    this.spannedCells += end - this.column - 1;
    this.column = end;
  }

  private endRow(): void {
    const { row } = this;
    if (!row) return;
    row.length += row.length && this.column;
    this.row = this.cell = null;
    this.column = 0;
    this.rowNumber++;
    if (row.length === 0) return;
    if (this.length + row.length > MAX_BLOCK_LENGTH) this.writeRows(true);
    this.rows.push(row);
    this.length += row.length;
  }

  /** No block can hold the row, so its cells stand as paragraphs between the others. */
  private giveUpRow(row: Row): void {
    this.writeRows(true);
    this.passOn([{ ...row, cells: row.cells.splice(0) }]);
    row.length = 0;
    row.isTooLong = true;
  }

  private giveUp(): void {
    const last = this.row ? [this.row] : [];
    this.writeRows(this.isData);
    this.passOn(last);
    this.region = this.row = this.cell = null;
    this.column = this.nested = 0;
  }

  private writeRows(mayBeData: boolean): void {
    const rows = this.rows.splice(0);
    this.length = 0;
    if (rows.length === 0) return;
    const isFirst = !this.isData;
    this.isData ||= mayBeData && hasTextInTwoColumns(rows);
    if (this.isData) this.take(tableOf(rows, isFirst, this.region));
    else this.passOn(rows);
  }

  private passOn(rows: readonly Row[]): void {
    for (const { cells } of rows) for (const { passages } of cells) passages.forEach(this.take);
  }
}

function holdsLayout({ length, passages }: Cell): boolean {
  if (length > MAX_PLAIN_CELL_LENGTH || passages.length > MAX_PLAIN_CELL_BLOCKS) return true;
  return passages.some(
    ({ draft: { kind, level = 1 } }) =>
      kind === 'preformatted' ||
      (kind === 'heading' && (passages.length > 1 || level < LEAST_RANK_OF_LABEL))
  );
}

/** Word processors write a table's heading row with ordinary cells. */
function namesColumns(row: Row | undefined): boolean {
  const isName = ({ passages }: Cell): boolean =>
    passages.length === 1 && passages[0]?.origin.linkLength === 0;
  return row !== undefined && row.cells.filter(isName).length >= LEAST_COLUMN_NAMES;
}

const hasData = ({ cells }: Row): boolean =>
  cells.some((cell) => cell.length > 0 && !cell.isHeading);

function hasTextInTwoColumns(rows: readonly Row[]): boolean {
  return rows.some(({ cells }) => cells.filter(({ length }) => length > 0).length > 1);
}

function tableOf(rows: readonly Row[], isFirst: boolean, region: Region | null): Passage {
  const table: Passage = { draft: { kind: 'table', text: '' }, origin: newOrigin(region) };
  rows.forEach(({ cells }, rowIndex) => {
    let separator = rowIndex > 0 ? '\n' : '';
    let reached = 0;
    for (const { column, passages } of cells) {
      let above = '';
      for (const passage of passages) {
        separator += '\t'.repeat(column - reached);
        reached = column;
        const { draft } = passage;
        draft.text = draft.text.replace(/(\d)\n(?=\d)/g, '$1;').replace(/[\t\n]/g, ' ');
        if (draft.hidden) table.draft.hidden = true;
        // With only a space between them, 100 above 200 would read as 100,200.
        if (above !== '') separator = readAsOneNumber(above, draft.text) ? ';' : ' ';
        join(table, separator, passage);
        [separator, above] = ['', draft.text];
      }
    }
  });
  const headerRows = isFirst ? rows.findIndex(hasData) : 0;
  if (headerRows > 0) table.draft.headerRows = headerRows;
  return table;
}
