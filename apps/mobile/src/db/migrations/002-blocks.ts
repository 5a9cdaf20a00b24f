import type { PageLink } from '../../domain/extraction/page';
import { createPause } from '../../support/pacing';
import type { OnMigrating, SqlConnection, Statement } from '../../support/sql';
import { insertContent } from '../content/insertContent';
import { renewCaptureTables } from '../renewTables';

type Unmoved = Readonly<{ seq: number; id: string; domain: string; title: string | null }>;

// The ids and the filler of both kinds of block are described in db/content/blocks.ts.
const SCHEMA_CHANGES = [
  'DROP TRIGGER index_part',
  'DROP TRIGGER unindex_part',
  'DROP TABLE search_trigrams',
  'DROP TABLE search_index',
  "ALTER TABLE captures ADD COLUMN folded_title TEXT NOT NULL DEFAULT ''",
  `CREATE TABLE text_blocks (
    id INTEGER PRIMARY KEY,
    overlap INTEGER NOT NULL,
    filler BLOB NOT NULL DEFAULT (zeroblob(4096)),
    folded TEXT NOT NULL,
    starts BLOB NOT NULL,
    parts BLOB NOT NULL
  )`,
  `CREATE TABLE link_blocks (
    id INTEGER PRIMARY KEY,
    filler BLOB NOT NULL DEFAULT (zeroblob(4096)),
    links BLOB NOT NULL
  )`,
  `CREATE VIRTUAL TABLE gram_index USING fts5 (
    tokens, content = '', detail = none, columnsize = 0, tokenize = ascii
  )`,
  "INSERT INTO gram_index (gram_index, rank) VALUES ('secure-delete', 1)",
];

const OLD_PARTS = 'BETWEEN ?1 << 14 AND (?1 << 14) + 16383';
const PAGES_CLEARED_AT_ONCE = 2048;

/** Clearing the pages of a dropped table keeps them all in memory on a phone, for a rollback. */
async function withoutClearing(db: SqlConnection, statements: readonly string[]): Promise<void> {
  await db.query('PRAGMA secure_delete = FAST');
  try {
    await db.transact(statements.map((sql) => ({ sql })));
  } finally {
    await db.query('PRAGMA secure_delete = ON');
  }
}

/** Overwrites the free pages, which hold the old index, by filling them with zeros. */
async function clearFreePages(db: SqlConnection): Promise<void> {
  const anyFree = 'FROM pragma_freelist_count WHERE freelist_count > 0';
  while ((await db.query(`SELECT 1 ${anyFree}`)).length > 0) {
    await db.transact([
      { sql: 'CREATE TABLE IF NOT EXISTS zeros (bytes BLOB)' },
      {
        sql: `INSERT INTO zeros
          SELECT zeroblob(4096 * min(freelist_count, ${PAGES_CLEARED_AT_ONCE})) ${anyFree}`,
      },
    ]);
  }
  await withoutClearing(db, ['DROP TABLE IF EXISTS zeros']);
}

async function moveContent(db: SqlConnection, { seq, id, domain, title }: Unmoved): Promise<void> {
  const params = [seq];
  const parts = await db.query<{ text: string }>(
    `SELECT text FROM text_parts WHERE id ${OLD_PARTS} ORDER BY id`,
    params
  );
  const links = await db.query<PageLink>(
    'SELECT url, anchor_text AS anchorText FROM links WHERE capture_seq = ?1 ORDER BY position',
    params
  );
  const content = { title, links, textParts: parts.map((part) => part.text) };
  async function* statements(): AsyncGenerator<Statement> {
    yield { sql: `DELETE FROM text_parts WHERE id ${OLD_PARTS}`, params };
    yield { sql: `DELETE FROM search_parts WHERE id ${OLD_PARTS}`, params };
    yield { sql: 'DELETE FROM links WHERE capture_seq = ?1', params };
    yield* insertContent(id, domain, content, createPause());
  }
  await db.transact(statements());
}

/**
 * Moves text and links into blocks, and replaces the trigram index with one of grams. Each capture
 * moves in its own transaction, so that little free space is needed and a later launch can go on.
 * It shares `insertContent` with new captures: a format that changes blocks must first copy it here.
 */
export async function moveIntoBlocks(
  db: SqlConnection,
  onProgress: OnMigrating
): Promise<Statement[]> {
  const unmoved = await db.query<Unmoved>(
    `SELECT seq, id, domain, title FROM captures
    WHERE EXISTS (SELECT 1 FROM search_parts WHERE id = seq << 14) ORDER BY seq`
  );
  onProgress(0, unmoved.length);
  const begun = await db.query("SELECT 1 FROM sqlite_schema WHERE name = 'text_blocks'");
  if (begun.length === 0) await withoutClearing(db, SCHEMA_CHANGES);
  await clearFreePages(db);
  for (const [index, capture] of unmoved.entries()) {
    await moveContent(db, capture);
    onProgress(index + 1, unmoved.length);
  }
  return [
    // Earlier deletions may have left copies of their rows.
    ...(await renewCaptureTables(db)),
    ...['text_parts', 'search_parts', 'links'].map((table) => ({ sql: `DROP TABLE ${table}` })),
  ];
}
