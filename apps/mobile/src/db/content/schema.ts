import type { SqlConnection } from '../../support/sql';

/** The store is made again from the pages, so another schema takes a new version and no migration. */
const VERSION = 1;

/**
 * Each capture has a numbered slot, and 32 slots make a shelf.
 *
 * SQLite leaves stray copies of the rows that it moves between pages, but only of their first page
 * of bytes. So whatever comes from a page stands after a page of filler, in overflow pages, which
 * are cleared when they are freed. A row of `filters` fills a page, so it is overwritten whole.
 */
const SCHEMA = [
  // `entries` lists the id and version of the capture in each slot, or null.
  `CREATE TABLE shelves (
    shelf INTEGER PRIMARY KEY,
    filler BLOB DEFAULT (zeroblob(4096)),
    entries TEXT NOT NULL
  )`,
  'CREATE TABLE filters (id INTEGER PRIMARY KEY, words BLOB NOT NULL)',
  // `id` is the slot times 65,536 plus the part's number. Part 0 has the labels and the summary.
  // `starts` says where each block is in `folded`, and `article_start` where the article is.
  `CREATE TABLE parts (
    id INTEGER PRIMARY KEY,
    first_block INTEGER NOT NULL,
    block_count INTEGER NOT NULL,
    article_block_count INTEGER NOT NULL,
    first_link INTEGER NOT NULL,
    link_count INTEGER NOT NULL,
    article_start INTEGER NOT NULL,
    filler BLOB DEFAULT (zeroblob(4096)),
    labels TEXT NOT NULL,
    folded TEXT NOT NULL,
    starts TEXT NOT NULL,
    blocks TEXT NOT NULL,
    links TEXT NOT NULL,
    summary TEXT
  )`,
  // Slots whose parts belong to no capture, since they are half written or half removed.
  'CREATE TABLE leftovers (slot INTEGER PRIMARY KEY)',
  'CREATE TABLE places (slot INTEGER PRIMARY KEY, place TEXT NOT NULL)',
  `PRAGMA user_version = ${VERSION}`,
];

/** In SQLite's own words, so that it is taken for damage like any other. */
export const damaged = (what: string): Error => new Error(`The content store is corrupt: ${what}.`);

/** SQLite cannot tell that the last page of a row has been overwritten, but its JSON shows it. */
export function parseStored<Value>(json: string): Value {
  try {
    return JSON.parse(json) as Value;
  } catch {
    throw damaged('a row cannot be read');
  }
}

/** It keeps SQLite's rollback journal, since a write-ahead log cannot be opened on a full disk. */
export async function prepareSchema(db: SqlConnection): Promise<void> {
  await db.query('PRAGMA secure_delete = ON');
  await db.query('PRAGMA fullfsync = ON');
  const [row] = await db.query<{ user_version: number }>('PRAGMA user_version');
  if (row?.user_version === VERSION) return;
  if (row?.user_version !== 0) throw damaged('it has another schema');
  await db.query('PRAGMA auto_vacuum = FULL');
  await db.transact(SCHEMA.map((sql) => ({ sql })));
}

/** Search reads thousands of scattered pages, and this halves its time. Nothing else gains by it. */
export async function mapIntoMemory(db: SqlConnection): Promise<void> {
  await db.query('PRAGMA mmap_size = 2000000000');
}
