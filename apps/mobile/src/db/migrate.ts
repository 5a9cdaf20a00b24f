import type { OnMigrating, SqlConnection, Statement } from '../support/sql';
import { archiveSchema } from './migrations/001-archive';
import { moveIntoBlocks } from './migrations/002-blocks';

/**
 * Gives the statements that are committed with the new version. Whatever it commits before that, it
 * must be able to go on from, since the app can be closed at any moment.
 */
type Migration = (db: SqlConnection, onProgress: OnMigrating) => Promise<readonly Statement[]>;

/** Append only. A library's format version is the number of these that it has had. */
const MIGRATIONS: readonly Migration[] = [
  async () => archiveSchema.map((sql) => ({ sql })),
  moveIntoBlocks,
];

export const FORMAT_VERSION = MIGRATIONS.length;

const SETTINGS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
];

export async function readFormatVersion(db: SqlConnection): Promise<number> {
  const [row] = await db.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function migrateFrom(
  version: number,
  db: SqlConnection,
  onProgress: OnMigrating
): Promise<void> {
  for (const setting of SETTINGS) await db.query(`PRAGMA ${setting}`);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await db.transact([
      ...(await migration(db, onProgress)),
      { sql: `PRAGMA user_version = ${index + 1}` },
    ]);
  }
}
