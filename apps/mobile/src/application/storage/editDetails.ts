import { putChecks, putEntries } from '../../db/catalogue/entries';
import type { Store } from '../../db/store';
import { type Details, stampUserEdit } from '../../domain/capture/details';
import { batches } from '../../support/batches';
import { createPause } from '../../support/pacing';
import type { Statement } from '../../support/sql';
import type { Archive, Controls } from '../archive';
import { mirrorSome } from './mirror';
import { markers } from './pageFiles';
import { explainingFullDisk } from './storageSpace';

/** Gives the same object to change nothing. It may be called twice for one capture. */
export type Edit = (details: Details) => Details;

/** For an edit of many captures. Cancelling it changes none of them. */
export type EditControls = Partial<Controls>;

type Commit = (store: Store, writes: readonly Statement[]) => Promise<void>;

export const EDITED_AT_ONCE = 100;

const write: Commit = async ({ catalogue }, writes) => {
  if (writes.length > 0) await catalogue.commit(writes);
};

const differOnlyInChecks = (before: Details, after: Details): boolean =>
  (Object.keys(after) as (keyof Details)[]).every(
    (name) => before[name] === after[name] || name === 'checks' || name === 'integrity'
  );

/** Commits edits to the catalogue alone, in one transaction. Its caller holds `exclusively`. */
export function commitEdits(
  archive: Archive,
  ids: readonly string[],
  edit: Edit,
  { signal, onProgress }: EditControls = {},
  commit = write
): Promise<void> {
  return archive.withStore(async (store) => {
    const pause = createPause(signal);
    const writes: Statement[] = [];
    for (const [batch, start] of batches(ids, EDITED_AT_ONCE)) {
      await pause();
      const entries = await store.catalogue.load(batch);
      let onlyChecks = true;
      const edited = entries.flatMap(({ details, revision, mirrored }) => {
        const next = edit(details);
        if (next === details) return [];
        onlyChecks &&= differOnlyInChecks(details, next);
        return { details: stampUserEdit(details, next), revision: revision + 1, mirrored };
      });
      if (edited.length > 0)
        writes.push(...(onlyChecks ? [putChecks(edited)] : putEntries(edited)));
      onProgress?.({ done: start + batch.length, total: ids.length });
    }
    if (writes.length > 0) await markers.markUnmirrored();
    await commit(store, writes);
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
  edit: Edit,
  controls?: EditControls
): Promise<void> {
  await archive.exclusively(() =>
    explainingFullDisk('save this change', () => commitEdits(archive, ids, edit, controls))
  );
  await publishEdits(archive);
}
