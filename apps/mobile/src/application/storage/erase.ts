import { files } from '../../device/files';
import { ownerOf, SET_ASIDE } from '../../records/paths';
import { type Found, nothingOf, pathsOf, scanFolders } from '../../records/scan';
import { mapInBatches } from '../../support/batches';
import type { Archive } from '../archive';
import { outdatedRevisions } from './mirror';
import { markers } from './pageFiles';
import { drawingOnReserve } from './reserve';

/** The rows know the names of the details files, which spares listing every capture's. */
async function filesOf(archive: Archive, ids: readonly string[]): Promise<Found[]> {
  const entries = await archive.withStore(({ catalogue }) => catalogue.load(ids));
  if (entries.length < ids.length) {
    const scan = await scanFolders(files);
    return ids.map((id) => scan.get(id) ?? nothingOf(id));
  }
  return entries.map((entry) => ({
    id: entry.details.id,
    hasPage: true,
    hasReceipt: true,
    hasKeptText: true,
    revisions: [...outdatedRevisions(entry), entry.revision],
  }));
}

async function removeSetAside(ids: ReadonlySet<string>): Promise<void> {
  for (const name of await files.list(SET_ASIDE)) {
    if (ids.has(ownerOf(name))) await files.remove(`${SET_ASIDE}/${name}`);
  }
}

async function removeAll(archive: Archive, ids: readonly string[]): Promise<void> {
  await mapInBatches(ids, (id) => markers.markUnfinished(id));
  await mapInBatches(await filesOf(archive, ids), async (found) => {
    for (const path of pathsOf(found)) await files.remove(path);
  });
  await removeSetAside(new Set(ids));
  await archive.withStore(({ catalogue }) => catalogue.remove(ids));
  for (const id of ids) archive.unread.delete(id);
  archive.onChange();
  await archive.withStore(({ content }) => content.remove(ids));
  await archive.withStore(({ catalogue }) => catalogue.wipeRemoved());
  await mapInBatches(ids, (id) => markers.markFinished(id));
}

/**
 * Removes all that there is of some captures, also on a full disk. If it is cut short, their marks
 * have the next launch finish it. Its caller holds `exclusively`.
 */
export const erase = (archive: Archive, ids: readonly string[]): Promise<void> =>
  drawingOnReserve(() => removeAll(archive, ids));
