import { newerLibrary } from '../../db/catalogue/openCatalogue';
import { EarlierLibrary, LAST_EARLIER_FORMAT } from '../../db/earlier/earlierLibrary';
import { connectToDatabase } from '../../device/database';
import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import {
  CAPTURES,
  FIRST_REVISION,
  ownerOf,
  pagePath,
  receiptPath,
  RECORDS,
} from '../../records/paths';
import { nothingOf, pathsOf } from '../../records/scan';
import { batches, mapInBatches } from '../../support/batches';
import { shortSize } from '../../support/display';
import type { AppPath } from '../../support/files';
import type { Archive } from '../archive';
import { writeFiles } from './addCaptures';
import { databasePath, logPaths, removeDatabase } from './databaseFiles';
import { toArrival } from './earlierCapture';
import { records } from './pageFiles';
import { syncWithFiles } from './reconcile';
import { isFullDisk, NotEnoughStorage } from './storageSpace';
import { MB } from '../../support/bytes';

/** Formats 1 and 2 kept everything but the pages here. */
const EARLIER = 'archive.db';
/** They wrote a page here, committed its rows, and then moved it into place. */
const INCOMING: AppPath = 'documents/incoming';

/** Two small files, each of which takes a whole block of the disk, and a row. */
const BYTES_PER_CAPTURE = 10 * 1024;
const CAPTURES_AT_ONCE = 32;

function lackOfSpace(missingBytes: number): Error {
  const amount = shortSize(Math.ceil(missingBytes / MB) * MB);
  return new NotEnoughStorage(
    `Not enough storage to update the archive. Free ${amount} more, then try again.`
  );
}

const removeRecord = (id: string): Promise<unknown> =>
  mapInBatches(
    pathsOf({ ...nothingOf(id), hasReceipt: true, hasKeptText: true, revisions: [FIRST_REVISION] }),
    files.remove
  );

/** Writes a capture's files, unless an earlier try has. False if its rows are damaged. */
async function moveOut(library: EarlierLibrary, id: string, written: string[]): Promise<boolean> {
  const incoming: AppPath = `${INCOMING}/${id}.html`;
  if ((await files.exists(incoming)) && !(await files.exists(pagePath(id)))) {
    await files.move(incoming, pagePath(id));
  }
  const arrival = await toArrival(library, id);
  if (!arrival) return false;
  const found = await files.digest(receiptPath(id));
  if (found === (await sha256(arrival.receipt))) return true;
  written.push(id);
  await files.remove(receiptPath(id));
  await writeFiles(arrival);
  return (await records.readDetails(id, FIRST_REVISION)) !== null;
}

/** Says whether the new library holds all that the old one did. */
async function copy(
  archive: Archive,
  library: EarlierLibrary,
  written: string[]
): Promise<boolean> {
  const listed = await library.ids();
  // Where the list is damaged, a page's own row may still be found.
  const ids = library.isDamaged ? (await files.list(CAPTURES)).map(ownerOf) : listed;
  let isWhole = true;
  for (const [batch, done] of batches(ids, CAPTURES_AT_ONCE)) {
    archive.onRepairing({ task: 'update', done, total: ids.length });
    const moved = await mapInBatches(batch, (id) => moveOut(library, id, written));
    isWhole &&= moved.every(Boolean);
  }
  const tagNames = await library.tagNames();
  return archive.withStore(async (store) => {
    await syncWithFiles(archive, store);
    await store.tags.create(tagNames);
    const readBack = new Set((await store.catalogue.standings()).map(({ id }) => id));
    return isWhole && !library.isDamaged && ids.every((id) => readBack.has(id));
  });
}

/** False if the old database is damaged, and so may hold something that could not be read. */
async function readEarlier(archive: Archive, written: string[]): Promise<boolean> {
  const connection = await connectToDatabase(EARLIER);
  const library = new EarlierLibrary(connection);
  try {
    if ((await library.format()) > LAST_EARLIER_FORMAT) throw newerLibrary();
    return await copy(archive, library, written);
  } finally {
    await connection.close();
  }
}

/**
 * Updates a library of format 1 or 2, if there is one. Its database is only read, and goes only once
 * all of it has been read back from the new files, so an update that is cut short can be run again.
 */
export async function updateEarlierLibrary(archive: Archive): Promise<void> {
  if (!(await files.exists(databasePath(EARLIER)))) return;
  const left = (await files.list(CAPTURES)).length - (await files.list(RECORDS)).length / 2;
  const neededBytes = Math.max(0, left) * BYTES_PER_CAPTURE + MB;
  const missingBytes = neededBytes - (await files.freeBytes());
  if (missingBytes > 0) throw lackOfSpace(missingBytes);

  const written: string[] = [];
  const isWhole = await readEarlier(archive, written).catch(async (error: unknown) => {
    if (!(await isFullDisk(error))) throw error;
    for (const id of written) await removeRecord(id);
    throw lackOfSpace(neededBytes);
  });
  if (isWhole) {
    await removeDatabase(EARLIER);
    await files.remove(INCOMING);
    return;
  }
  for (const path of [...logPaths(EARLIER), databasePath(EARLIER)]) {
    if (await files.exists(path)) await records.setAside(path);
  }
  const fault = 'The database of the earlier version is damaged, and is kept as a loose file.';
  archive.onRecovered({ captureCount: 0, faults: [fault], loosePageCount: 0 });
}
