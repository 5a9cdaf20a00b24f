import { files } from '../../device/files';
import { messageOf } from '../../support/errors';
import type { Archive } from '../archive';
import { clearExports } from '../exports/exportFolders';
import { filePathFor, incomingPath, storedPath } from '../storage/pageFiles';
import { explainingFullDisk } from '../storage/storageSpace';

/** Removes the file, then the rows. Cut short at any point, it can be run again to finish. */
export function deleteCapture(archive: Archive, id: string): Promise<void> {
  const { captures } = archive.store;
  return archive.exclusively(() =>
    explainingFullDisk('finish deleting this capture', async () => {
      if (!(await captures.get(id))) return captures.emptyLog();
      await clearExports(archive, id);
      await files.remove(incomingPath(id));
      // The path comes from the id, so that a damaged row cannot point Delete at other pages.
      await files.remove(storedPath({ filePath: filePathFor(id) }));
      await captures.delete(id).catch(async (cause: unknown) => {
        await captures.markMissing(id).catch(() => undefined);
        const state = "This capture's file is removed, but its text and details are not.";
        throw new Error(`${state} ${messageOf(cause)}`, { cause });
      });
    })
  );
}
