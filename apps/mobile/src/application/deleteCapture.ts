import { files } from '../device/files';
import type { Archive } from './archive';
import { clearExports } from './exports/exportFolders';
import { incomingPath, storedPath } from './pageFiles';
import { explainingFullDisk } from './storageSpace';

/** Removes the file, then the rows. Cut short between them, it shows as missing and can be redone. */
export function deleteCapture(archive: Archive, id: string): Promise<void> {
  return archive.exclusively(async () => {
    const capture = await archive.store.captures.get(id);
    if (!capture) return;
    await clearExports(archive, id);
    await files.remove(incomingPath(id));
    await files.remove(storedPath(capture));
    await explainingFullDisk('finish deleting this capture', () =>
      archive.store.captures.delete(id)
    );
  });
}
