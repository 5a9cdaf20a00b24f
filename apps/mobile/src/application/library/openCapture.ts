import { files } from '../../device/files';
import type { Capture } from '../../domain/capture/capture';
import { pagePath } from '../../records/paths';
import type { Archive } from '../archive';
import { commitEdits, publishEdits } from '../storage/editDetails';

async function hasLostItsFile(capture: Capture | null): Promise<boolean> {
  if (!capture || capture.integrity === 'missing') return false;
  return !(await files.exists(pagePath(capture.id)));
}

/** Loads a capture. An absent file makes it missing at once, without a verification. */
export async function openCapture(archive: Archive, id: string): Promise<Capture | null> {
  const load = (): Promise<Capture | null> =>
    archive.withStore(({ catalogue }) => catalogue.get(id));
  const capture = await load();
  if (!(await hasLostItsFile(capture))) return capture;
  // The file may only be on its way out, so look again once nothing is moving it.
  return archive.exclusively(async () => {
    const settled = await load();
    if (!settled || !(await hasLostItsFile(settled))) return settled;
    await commitEdits(archive, [id], (details) => ({ ...details, integrity: 'missing' })).then(
      () => {
        archive.unread.add(id);
        void publishEdits(archive).then(archive.catchUp);
      },
      // On a full disk the state cannot be stored, but it is still shown.
      () => undefined
    );
    return { ...settled, integrity: 'missing' as const };
  });
}
