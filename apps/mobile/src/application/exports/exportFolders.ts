import { files } from '../../device/files';
import { isId, newId } from '../../device/hashing';
import { shareFiles } from '../../device/share';
import type { SharedFile } from '../../device/types';
import type { AppPath } from '../../support/files';
import type { Archive } from '../archive';
import { explainingFullDisk } from '../storage/storageSpace';

export const EXPORTS: AppPath = 'cache/exports';

/** What is wrong with one capture in an export. */
export type Finding = Readonly<{ id: string; title: string; faults: readonly string[] }>;

export type ExportContents = Readonly<{
  files: readonly SharedFile[];
  findings: readonly Finding[];
}>;

/** Files that are written and checked, and wait to be shared or discarded. */
export type PreparedExport = ExportContents & Readonly<{ folderName: string }>;

export const deletedDuringExport = (): Error =>
  new Error('A capture in this export was deleted. Export again.');

export async function discardExport(
  archive: Archive,
  { folderName }: Pick<PreparedExport, 'folderName'>
): Promise<void> {
  archive.exports.delete(folderName);
  await files.remove(`${EXPORTS}/${folderName}`);
}

/** Removes the exports of earlier launches, and any of this launch that holds one of these captures. */
export async function clearExports(
  archive: Archive,
  captureIds: readonly string[] = []
): Promise<void> {
  for (const [folderName, ids] of archive.exports) {
    if (captureIds.some((id) => ids.has(id))) archive.exports.delete(folderName);
  }
  for (const folderName of await files.list(EXPORTS)) {
    // The preview's folder is one that the user chose, and may hold things of their own.
    const isStale = isId(folderName) && !archive.exports.has(folderName);
    if (isStale) await discardExport(archive, { folderName });
  }
}

/** Gives `write` a new folder, and removes the folder unless the export is whole. */
export async function prepareExport<Contents extends ExportContents>(
  archive: Archive,
  ids: readonly string[],
  write: (folder: AppPath) => Promise<Contents>
): Promise<Contents & PreparedExport> {
  const folderName = newId();
  // Waits out any capture or delete that is between its file and its rows.
  await archive.exclusively(async () => archive.exports.set(folderName, new Set(ids)));
  try {
    const contents = await explainingFullDisk('make this export', () =>
      write(`${EXPORTS}/${folderName}`)
    );
    if (!archive.exports.has(folderName)) throw deletedDuringExport();
    return { ...contents, folderName };
  } catch (error) {
    const cause = archive.exports.has(folderName) ? error : deletedDuringExport();
    await discardExport(archive, { folderName });
    throw cause;
  }
}

export const shareExport = (prepared: PreparedExport): Promise<void> => shareFiles(prepared.files);
