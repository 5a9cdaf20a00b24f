import { files } from '../../device/files';
import type { AppPath } from '../../support/files';

export const DATABASES: AppPath = 'documents/SQLite';
export const CATALOGUE = 'catalogue.db';
export const CONTENT = 'content.db';

export const databasePath = (name: string): AppPath => `${DATABASES}/${name}`;

/** SQLite would apply a log that was left behind to the next database of that name. */
export const logPaths = (name: string): AppPath[] =>
  ['-journal', '-wal', '-shm'].map((ending) => databasePath(name + ending));

export async function removeDatabase(name: string): Promise<void> {
  for (const path of [databasePath(name), ...logPaths(name)]) await files.remove(path);
}
