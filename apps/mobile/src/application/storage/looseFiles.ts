import { markers } from './pageFiles';
import { files } from '../../device/files';
import { nameIn, ownerOf, SET_ASIDE } from '../../records/paths';
import { pathsOf, scanFolders } from '../../records/scan';
import { mapInBatches } from '../../support/batches';
import type { AppPath } from '../../support/files';
import type { Archive } from '../archive';
import { clearExports, type PreparedExport, prepareExport } from '../exports/exportFolders';

/** A file that is not part of a capture, and that only the user removes. */
export type LooseFile = Readonly<{ path: AppPath; name: string; byteCount: number }>;

/** Whatever belongs to a page that has no receipt, and all that was set aside as damaged. */
export function listLooseFiles(archive: Archive): Promise<LooseFile[]> {
  return archive.exclusively(async () => {
    const unfinished = new Set(await markers.unfinishedIds());
    const found = [...(await scanFolders(files)).values()];
    const paths = [
      ...found.filter(({ id, hasReceipt }) => !hasReceipt && !unfinished.has(id)).flatMap(pathsOf),
      ...(await files.list(SET_ASIDE)).map((name): AppPath => `${SET_ASIDE}/${name}`),
    ];
    return mapInBatches(paths, async (path) => ({
      path,
      name: nameIn(path),
      byteCount: await files.size(path),
    }));
  });
}

/** A share sheet takes only files in the cache, so this is a copy. */
export function exportLooseFile(
  archive: Archive,
  { path, name }: LooseFile
): Promise<PreparedExport> {
  return prepareExport(archive, [ownerOf(name)], async (folder) => {
    const copy: AppPath = `${folder}/${name}`;
    await files.copy(path, copy);
    return { files: [{ path: copy, mimeType: 'application/octet-stream' }], findings: [] };
  });
}

export async function deleteLooseFile(archive: Archive, { path, name }: LooseFile): Promise<void> {
  await archive.exclusively(async () => {
    await clearExports(archive, [ownerOf(name)]);
    await files.remove(path);
  });
  archive.onChange();
}
