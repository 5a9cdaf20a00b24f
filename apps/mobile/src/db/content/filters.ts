import { SLOTS_PER_SHELF } from './directory';
import { damaged } from './schema';
import { FILTER_BITS } from '../../domain/search/textFilter';
import { joinBytes } from '../../support/bytes';
import type { SqlConnection, Statement } from '../../support/sql';

/**
 * A shelf has a 32-bit word for each bit of a filter, and each slot owns one bit of every word. So
 * one word tells of 32 captures at once. The words are stored 1,000 to a row, which is a page, and
 * a row's id is the shelf times 100 plus the row's number.
 */
const WORDS_PER_ROW = 1000;
const ROW_NUMBERS = [...Array(Math.ceil(FILTER_BITS / WORDS_PER_ROW)).keys()];
const WORD_COUNT = ROW_NUMBERS.length * WORDS_PER_ROW;

export const maskOf = (slot: number): number => 1 << (slot % SLOTS_PER_SHELF);

const wordsIn = (rows: readonly { words: Uint8Array }[]): Int32Array =>
  new Int32Array(joinBytes(rows.map(({ words }) => words)).buffer);

/** The filters of one shelf, read to be changed and written back. */
export class ShelfFilters {
  private constructor(
    private readonly shelf: number,
    private readonly words: Int32Array
  ) {}

  static async read(db: SqlConnection, shelf: number): Promise<ShelfFilters> {
    const rows = await db.query<{ words: Uint8Array }>(
      'SELECT words FROM filters WHERE id BETWEEN ?1 * 100 AND ?1 * 100 + 99 ORDER BY id',
      [shelf]
    );
    const words = rows.length > 0 ? wordsIn(rows) : new Int32Array(WORD_COUNT);
    if (words.length !== WORD_COUNT) throw damaged('part of a filter is missing');
    return new ShelfFilters(shelf, words);
  }

  /** The slot must be clear. */
  fill(slot: number, bits: Uint8Array): void {
    const [words, mask] = [this.words, maskOf(slot)];
    for (let bit = 0; bit < FILTER_BITS; bit++) if (bits[bit]) (words[bit] as number) |= mask;
  }

  clear(slots: readonly number[]): void {
    const { words } = this;
    const kept = slots.reduce((mask, slot) => mask & ~maskOf(slot), -1);
    for (let bit = 0; bit < FILTER_BITS; bit++) (words[bit] as number) &= kept;
  }

  save(): Statement {
    return {
      sql: `INSERT INTO filters (id, words)
        SELECT ?1 * 100 + value, substr(?2, value * 4000 + 1, 4000) FROM json_each(?3) WHERE TRUE
        ON CONFLICT DO UPDATE SET words = excluded.words`,
      params: [this.shelf, new Uint8Array(this.words.buffer), JSON.stringify(ROW_NUMBERS)],
    };
  }
}

export function removeFilters(shelf: number): Statement {
  return {
    sql: 'DELETE FROM filters WHERE id BETWEEN ?1 * 100 AND ?1 * 100 + 99',
    params: [shelf],
  };
}

/** For each bit in `?2`, its words on the shelves in `?1`. An empty shelf has no rows. */
const WORDS_OF_BITS = `SELECT (
    SELECT unhex(group_concat(
      hex(coalesce(substr(words, bit.value % 1000 * 4 + 1, 4), zeroblob(4))), ''))
    FROM json_each(?1) shelf LEFT JOIN filters ON filters.id = shelf.value * 100 + bit.value / 1000
  ) AS words FROM json_each(?2) bit`;

/** The slots whose filters have all of `bits`, as a word for each shelf. `shelves` are in order. */
export async function slotsWith(
  db: SqlConnection,
  shelves: readonly number[],
  bits: readonly number[]
): Promise<Int32Array> {
  const params = [JSON.stringify(shelves), JSON.stringify(bits)];
  const slots = new Int32Array((shelves.at(-1) ?? 0) + 1).fill(-1);
  wordsIn(await db.query(WORDS_OF_BITS, params)).forEach((word, index) => {
    (slots[shelves[index % shelves.length] as number] as number) &= word;
  });
  return slots;
}
