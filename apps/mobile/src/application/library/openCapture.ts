import { files } from '../../device/files';
import { type Capture, isFaulty } from '../../domain/capture/capture';
import { pagePath } from '../../records/paths';
import type { Archive } from '../archive';
import { noticeFault } from '../storage/checkFiles';
import { publishEdits } from '../storage/editDetails';
import { loadStored } from '../storage/loadStored';

/** Whether the state is in doubt, as far as shows without hashing the page. */
async function isInDoubt(archive: Archive, { id, integrity }: Capture): Promise<boolean> {
  if (!(await files.exists(pagePath(id)))) return integrity !== 'missing';
  if (isFaulty(integrity)) return false;
  return (await loadStored(archive, [id])).some(({ discrepancies }) => discrepancies.length > 0);
}

/** Loads a capture. An absent page or a damaged receipt shows at once, without a verification. */
export async function openCapture(archive: Archive, id: string): Promise<Capture | null> {
  const load = (): Promise<Capture | null> =>
    archive.withStore(({ catalogue }) => catalogue.get(id));
  const capture = await load();
  if (!capture || !(await isInDoubt(archive, capture))) return capture;
  // The files may only be on their way out, so look again once nothing is moving them.
  const fault = await archive.exclusively(() => noticeFault(archive, id));
  const settled = await load();
  if (settled?.integrity === fault) {
    archive.unread.add(id);
    void publishEdits(archive).then(archive.catchUp);
  }
  return settled && { ...settled, integrity: fault ?? settled.integrity };
}
