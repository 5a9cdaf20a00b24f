import type { Capture } from '../../domain/capture/capture';
import type { Archive } from '../archive';
import { captureDeleted, loadRecord } from '../library/loadRecords';
import { checkFiles } from '../storage/checkFiles';
import { loadStored } from '../storage/loadStored';

/** A capture with the state that its files have now. Only the user's own checks are recorded. */
export async function loadWithCurrentState(archive: Archive, id: string): Promise<Capture> {
  const { capture } = await loadRecord(archive, id);
  const [stored] = await loadStored(archive, [id]);
  if (!stored) throw captureDeleted();
  return { ...capture, integrity: (await checkFiles(stored))?.result ?? 'unreadable' };
}
