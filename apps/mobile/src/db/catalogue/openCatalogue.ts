import { DamagedCatalogue } from './damage';
import { CATALOGUE_SCHEMA } from './schema';
import { FOLD_VERSION } from '../../domain/search/fold';
import type { SqlConnection } from '../../support/sql';

/** The format of the library as a whole. Versions 1 and 2 kept everything in one database. */
export const FORMAT_VERSION = 3;

// The journal is SQLite's default, since a write-ahead log needs free space even to be read.
const SETTINGS = [
  'PRAGMA synchronous = FULL',
  // Without it a commit does not reach the disk on iOS.
  'PRAGMA fullfsync = ON',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
];

export const newerLibrary = (): Error =>
  new Error('It was saved by a newer version of the app. Update the app to open it.');

/** Readies a connection to the catalogue, and says whether it had to make a new, empty one. */
export async function openCatalogue(db: SqlConnection): Promise<boolean> {
  const [found] = await db.query<{ format: number; folding: number }>(
    `SELECT user_version AS format, application_id AS folding
    FROM pragma_user_version, pragma_application_id`
  );
  const { format = 0, folding = 0 } = found ?? {};
  if (format > FORMAT_VERSION) throw newerLibrary();
  for (const setting of SETTINGS) await db.query(setting);
  if (format === FORMAT_VERSION && folding === FOLD_VERSION) return false;
  // One whose text was folded by other rules is rebuilt, as a damaged one is.
  if (format !== 0) throw new DamagedCatalogue();
  const versions = [
    `PRAGMA user_version = ${FORMAT_VERSION}`,
    `PRAGMA application_id = ${FOLD_VERSION}`,
  ];
  await db.transact([...CATALOGUE_SCHEMA, ...versions].map((sql) => ({ sql })));
  return true;
}
