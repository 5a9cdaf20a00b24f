import { fromHex, toHex } from '@exodus/bytes/hex.js';

import { SLOTS_PER_SHELF } from './directory';
import { addToFilter } from '../../domain/search/textFilter';
import type { SqlConnection, Statement } from '../../support/sql';

/**
 * A shelf has a 32-bit word for each bit of a filter, and each slot owns one bit of every word. So
 * one word tells of 32 captures at once. The words are stored as 64 rows of 1,000.
 */
const ROWS = 64;
const WORDS_PER_ROW = 1000;
const ROW_BYTES = WORDS_PER_ROW * 4;
const ROW_NUMBERS = JSON.stringify(Array.from({ length: ROWS }, (_, row) => row));

/** A filter of more text than this would have nearly every bit set, so it is given them all. */
const MOST_TEXT = 1_000_000;

export const maskOf = (slot: number): number => 1 << (slot % SLOTS_PER_SHELF);

/** The filters of one shelf, read to be changed and written back. */
export class ShelfFilters {
  private textLength = 0;

  private constructor(
    private readonly shelf: number,
    private readonly words: Int32Array
  ) {}

  static async read(db: SqlConnection, shelf: number): Promise<ShelfFilters> {
    const rows = await db.query<{ hex: string }>(
      'SELECT hex(words) AS hex FROM filters WHERE id BETWEEN ?1 AND ?1 + 63 ORDER BY id',
      [shelf * ROWS]
    );
    const bytes = new Uint8Array(ROWS * ROW_BYTES);
    rows.forEach(({ hex }, row) => bytes.set(fromHex(hex), row * ROW_BYTES));
    return new ShelfFilters(shelf, new Int32Array(bytes.buffer));
  }

  add(slot: number, folded: string): void {
    if (this.textLength > MOST_TEXT) return;
    this.textLength += folded.length;
    const mask = maskOf(slot);
    if (this.textLength <= MOST_TEXT) addToFilter(this.words, mask, folded);
    else this.words.set(this.words.map((word) => word | mask));
  }

  clear(slots: readonly number[]): void {
    const kept = slots.reduce((mask, slot) => mask & ~maskOf(slot), -1);
    this.words.set(this.words.map((word) => word & kept));
  }

  save(): Statement {
    return {
      sql: `INSERT INTO filters (id, words)
        SELECT ?1 + value, substr(unhex(?2), value * 4000 + 1, 4000) FROM json_each(?3) WHERE TRUE
        ON CONFLICT DO UPDATE SET words = excluded.words`,
      params: [this.shelf * ROWS, toHex(new Uint8Array(this.words.buffer)), ROW_NUMBERS],
    };
  }
}

export function removeFilters(shelf: number): Statement {
  return { sql: 'DELETE FROM filters WHERE id BETWEEN ?1 AND ?1 + 63', params: [shelf * ROWS] };
}

/** Clears, in a word for each shelf, the slots whose filter lacks any of `bits`. */
export async function keepSlotsWith(
  db: SqlConnection,
  slots: Int32Array,
  bits: readonly number[]
): Promise<void> {
  const shelves = [...slots.keys()].filter((shelf) => slots[shelf] !== 0);
  const rows = await db.query<{ hex: string }>(
    `SELECT (
      SELECT group_concat(hex(coalesce(substr(words, bit.value % 1000 * 4 + 1, 4), zeroblob(4))), '')
      FROM json_each(?1) shelf LEFT JOIN filters ON filters.id = shelf.value * 64 + bit.value / 1000
    ) AS hex FROM json_each(?2) bit`,
    [JSON.stringify(shelves), JSON.stringify(bits)]
  );
  for (const { hex } of rows) {
    const words = new Int32Array(Uint8Array.from(fromHex(hex ?? '')).buffer);
    shelves.forEach((shelf, index) => (slots[shelf] = (slots[shelf] ?? 0) & (words[index] ?? 0)));
  }
}
