import type { Archive } from '../archive';
import { clearExports } from '../exports/exportFolders';
import { refreshLists } from '../lists/captureLists';
import { erase } from '../storage/erase';
import { keepReserve } from '../storage/reserve';
import { explainingFullDisk } from '../storage/storageSpace';

/** Removes all that the app holds of some captures. Cut short, it is finished at the next launch. */
export async function deleteCaptures(archive: Archive, ids: readonly string[]): Promise<void> {
  await Promise.allSettled(ids.map((id) => archive.reading.get(id)));
  await archive.exclusively(() =>
    explainingFullDisk('finish deleting', async () => {
      await clearExports(archive, ids);
      await erase(archive, ids);
      await keepReserve();
    })
  );
  await refreshLists(archive);
}
