import type { Entry } from '../../db/catalogue/entries';
import type { Store } from '../../db/store';
import { type Details, stampUserEdit } from '../../domain/capture/details';
import type { Archive } from '../archive';
import { mirrorSome } from './mirror';
import { markers } from './pageFiles';
import { explainingFullDisk } from './storageSpace';

/** Gives the same object to change nothing. It may be called twice for one capture. */
export type Edit = (details: Details) => Details;

type Commit = (store: Store, entries: readonly Entry[]) => Promise<void>;

const put: Commit = async ({ catalogue }, entries) => {
  if (entries.length > 0) await catalogue.put(entries);
};

/** Commits edits to the catalogue alone, in one transaction. Its caller holds `exclusively`. */
export function commitEdits(
  archive: Archive,
  ids: readonly string[],
  edit: Edit,
  commit = put
): Promise<void> {
  return archive.withStore(async (store) => {
    const edited = (await store.catalogue.load(ids)).flatMap(({ details, revision, mirrored }) => {
      const next = edit(details);
      if (next === details) return [];
      return { details: stampUserEdit(details, next), revision: revision + 1, mirrored };
    });
    if (edited.length > 0) await markers.markUnmirrored();
    await commit(store, edited);
  });
}

/**
 * Tells the screens of committed edits, and mirrors them: a few at once, and more in the
 * background. What cannot be mirrored now stays in the catalogue until it can.
 */
export async function publishEdits(archive: Archive): Promise<void> {
  archive.onChange({ isEdit: true });
  const hasMore = await archive.exclusively(() => mirrorSome(archive)).catch(() => false);
  if (hasMore) void archive.catchUp();
}

/** The one way to change a capture. One that has been deleted is passed over. */
export async function editDetails(
  archive: Archive,
  ids: readonly string[],
  edit: Edit
): Promise<void> {
  await archive.exclusively(() =>
    explainingFullDisk('save this change', () => commitEdits(archive, ids, edit))
  );
  await publishEdits(archive);
}
