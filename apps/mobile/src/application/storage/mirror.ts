import type { Entry, Revisions } from '../../db/catalogue/entries';
import { files } from '../../device/files';
import { detailsPath } from '../../records/paths';
import { mapInBatches } from '../../support/batches';
import type { Archive } from '../archive';
import { withReceipt } from './loadStored';
import { markers, records } from './pageFiles';

export const MIRRORED_AT_ONCE = 64;

/** The older revisions that may have a file, since a mirror can fail after it has written one. */
export const outdatedRevisions = ({ revision, mirrored }: Revisions): number[] =>
  Array.from({ length: revision - mirrored }, (_, index) => mirrored + index);

/** Writes a row to its details file, but with the hashes and facts that the files already hold. */
export async function fileEntry(entry: Entry): Promise<void> {
  await records.writeDetails((await withReceipt(entry)).details, entry.revision);
}

/**
 * Writes some of the details that only the catalogue holds to their files, and says whether there
 * may be more. Its caller holds `exclusively`.
 */
export async function mirrorSome({ withStore }: Archive): Promise<boolean> {
  const entries = await withStore(({ catalogue }) => catalogue.unmirrored(MIRRORED_AT_ONCE));
  if (entries.length > 0) {
    await mapInBatches(entries, fileEntry);
    const written = entries.map(({ details, revision }) => [details.id, revision] as const);
    await withStore(({ catalogue }) => catalogue.setMirrored(written));
    const outdated = entries.flatMap((entry) =>
      outdatedRevisions(entry).map((revision) => detailsPath(entry.details.id, revision))
    );
    await mapInBatches(outdated, files.remove);
  }
  if (entries.length === MIRRORED_AT_ONCE) return true;
  await markers.markAllMirrored();
  return false;
}
