import { files } from '../../device/files';
import { judge } from '../../domain/capture/audit';
import type { Capture } from '../../domain/capture/capture';
import { pagePath } from '../../records/paths';
import type { Archive } from '../archive';
import { loadRecord } from '../library/loadRecords';

/** A capture with the state that its files have now. Only the user's own checks are recorded. */
export async function loadWithCurrentState(archive: Archive, id: string): Promise<Capture> {
  const { capture, trustedReceipt } = await loadRecord(archive, id);
  const found = await files.digest(pagePath(id)).catch(() => undefined);
  if (found === undefined) return { ...capture, integrity: 'unreadable' };
  return { ...capture, integrity: judge({ details: capture, trustedReceipt }, found).result };
}
