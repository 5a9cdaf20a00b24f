import type { SqlConnection } from '../domain/sql';
import { archiveSchema } from './migrations/001-archive';

/** Append only. A library's format version is the number of these that it has had. */
const MIGRATIONS: readonly (readonly string[])[] = [archiveSchema];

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

export async function migrateFrom(version: number, db: SqlConnection): Promise<void> {
  for (const setting of SETTINGS) await db.query(`PRAGMA ${setting}`);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await db.transact([...migration, `PRAGMA user_version = ${index + 1}`].map((sql) => ({ sql })));
  }
}
