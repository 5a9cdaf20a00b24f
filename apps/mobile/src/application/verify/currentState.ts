import type { Capture } from '../../domain/capture/capture';
import { captureOf } from '../../domain/capture/captureRecord';
import type { Archive } from '../archive';
import { captureDeleted } from '../library/loadRecords';
import { checkFiles } from '../storage/checkFiles';
import { ensureContent } from '../storage/deriveContent';
import { loadStored } from '../storage/loadStored';

/** A capture with the state that its files have now. Only the user's own checks are recorded. */
export async function loadWithCurrentState(archive: Archive, id: string): Promise<Capture> {
  // Reading a page may be what finds it to be a wall, or too large to compare.
  await ensureContent(archive, id);
  const [stored] = await loadStored(archive, [id]);
  if (!stored) throw captureDeleted();
  const integrity = (await checkFiles(stored))?.result ?? 'unreadable';
  return { ...captureOf(stored.details), integrity };
}
