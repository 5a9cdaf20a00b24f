import { CAPTURES, INCOMING, incomingPath, storedPath } from './pageFiles';
import { explainingFullDisk } from './storageSpace';
import { FORMAT_VERSION, migrateFrom, readFormatVersion } from '../../db/migrate';
import { createStore } from '../../db/store';
import { connectToDatabase } from '../../device/database';
import { files } from '../../device/files';
import { isId } from '../../device/hashing';
import { createQueue } from '../../support/queue';
import { explainingDamage, type OnMigrating, type SqlConnection } from '../../support/sql';
import type { Archive } from '../archive';
import { clearExports } from '../exports/exportFolders';

/** A capture cut off after its commit is finished. One cut off before it is removed. */
async function settle({ store }: Archive, id: string): Promise<void> {
  const capture = await store.captures.get(id);
  if (capture) await files.move(incomingPath(id), storedPath(capture));
  else await files.remove(incomingPath(id));
}

async function settleIncoming(archive: Archive): Promise<void> {
  const names = await files.list(INCOMING);
  const ids = names.flatMap((name) => /^.*(?=\.html$)/.exec(name) ?? []).filter(isId);
  await Promise.allSettled(ids.map((id) => settle(archive, id)));
}

async function connectAndMigrate(onMigrating: OnMigrating): Promise<SqlConnection> {
  const connection = explainingDamage(await connectToDatabase());
  const version = await readFormatVersion(connection);
  if (version > FORMAT_VERSION) {
    throw new Error('It was saved by a newer version of the app. Update the app to open it.');
  }
  if (version === 0 && (await files.list(CAPTURES)).length > 0) {
    throw new Error('Its pages are there, but its database is empty or absent.');
  }
  await migrateFrom(version, connection, onMigrating);
  return connection;
}

/** Opens the library. A database that cannot be used is reported, and nothing is touched. */
export async function openArchive(
  onChange: () => void = () => undefined,
  onMigrating: OnMigrating = () => undefined
): Promise<Archive> {
  // Even the first read writes, to set up the log's index.
  const connection = await explainingFullDisk('open the archive', () =>
    connectAndMigrate(onMigrating)
  );
  const store = createStore(connection, onChange);
  const archive: Archive = { store, exclusively: createQueue(), exports: new Map() };
  // Reading a row shows up a damaged schema before any file is moved on the database's word.
  await store.listings.find({ sort: 'newest' }, null, 1);
  // Tidying can fail on a full disk, when the user most needs to get in. The next launch retries.
  await Promise.allSettled([
    settleIncoming(archive),
    clearExports(archive),
    store.captures.emptyLog(),
  ]);
  return archive;
}
