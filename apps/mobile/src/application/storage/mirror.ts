import { files } from '../../device/files';
import { detailsPath } from '../../records/paths';
import { mapInBatches } from '../../support/batches';
import type { Archive } from '../archive';
import { markers, records } from './pageFiles';

export const MIRRORED_AT_ONCE = 64;

/**
 * Writes some of the details that only the catalogue holds to their files, and says whether there
 * may be more. Its caller holds `exclusively`.
 */
export async function mirrorSome({ withStore }: Archive): Promise<boolean> {
  const entries = await withStore(({ catalogue }) => catalogue.unmirrored(MIRRORED_AT_ONCE));
  if (entries.length > 0) {
    await mapInBatches(entries, ({ details, revision }) => records.writeDetails(details, revision));
    const written = entries.map(({ details, revision }) => [details.id, revision] as const);
    await withStore(({ catalogue }) => catalogue.setMirrored(written));
    await mapInBatches(entries, ({ details, mirrored }) =>
      files.remove(detailsPath(details.id, mirrored))
    );
  }
  if (entries.length === MIRRORED_AT_ONCE) return true;
  await markers.markAllMirrored();
  return false;
}
