import { recordBackup } from './backupStatus';
import { type PartWork, writePart } from './writePart';
import { files } from '../../device/files';
import { pickFolder } from '../../device/pickFolder';
import { openRanges } from '../../device/ranges';
import type { Folder, NewFile } from '../../device/types';
import { backupName, estimateBackupBytes, splitIntoParts } from '../../domain/formats/backup';
import { ZIP_TYPE } from '../../domain/formats/zip/zipWriter';
import { isoTime } from '../../support/display';
import type { AppPath } from '../../support/files';
import { Cancelled, createPause } from '../../support/pacing';
import type { Archive, Controls, Progress } from '../archive';
import { discardExport, type Finding, prepareExport, shareExport } from '../exports/exportFolders';
import { explainingFullDisk, requireSpace } from '../storage/storageSpace';

export { canPickFolder } from '../../device/pickFolder';

export type BackupPlan = Readonly<{
  /** Whatever is captured or edited after this is newer than the backup. */
  madeAt: number;
  /** The ids of the captures in each file. */
  parts: readonly (readonly string[])[];
  captureCount: number;
  byteCount: number;
}>;

/** Each capture counts twice: as it is packed, and as it is read back. */
export type BackupProgress = Progress & Readonly<{ stage: 'packing' | 'checking' }>;

export type MadeBackup = Readonly<{
  fileNames: readonly string[];
  captureCount: number;
  findings: readonly Finding[];
}>;

export async function planBackup(archive: Archive): Promise<BackupPlan> {
  const madeAt = Date.now();
  const captures = await archive.withStore(({ catalogue }) => catalogue.sizes());
  return {
    madeAt,
    parts: splitIntoParts(captures).map((part) => part.map(({ id }) => id)),
    captureCount: captures.length,
    byteCount: estimateBackupBytes(captures),
  };
}

/** Leaves no file unless every part is whole, so that half a backup is never taken for one. */
async function writeParts(
  archive: Archive,
  { madeAt, parts, captureCount }: BackupPlan,
  folder: Folder,
  { signal, onProgress }: Controls<BackupProgress>
): Promise<MadeBackup> {
  const tags = (await archive.withStore((store) => store.tags.all())).map(({ name }) => name);
  const pause = createPause(signal);
  let done = 0;
  const onCapture: PartWork['onCapture'] = (stage) =>
    onProgress({ stage, done: ++done, total: 2 * captureCount });
  const [created, fileNames, findings]: [NewFile[], string[], Finding[]] = [[], [], []];
  try {
    for (const [index, ids] of parts.entries()) {
      const place = { part: index + 1, partCount: parts.length, captureCount: ids.length };
      const label = { madeAt: isoTime(madeAt), ...place, tags };
      const fileName = `${backupName(label)}.zip`;
      // A full disk has to be recognised before the partial files give their space back.
      await explainingFullDisk('make this backup', async () => {
        const file = await folder.createFile(fileName, ZIP_TYPE);
        created.push(file);
        findings.push(...(await writePart(archive, file, { ids, label, pause, onCapture })));
      });
      fileNames.push(fileName);
    }
  } catch (error) {
    await Promise.allSettled(created.map((file) => file.remove()));
    throw error;
  }
  return { fileNames, captureCount, findings };
}

/** Backs up to a folder that the user picks, with no second copy. Null if they pick none. */
export async function saveBackup(
  archive: Archive,
  controls: Controls<BackupProgress>
): Promise<MadeBackup | null> {
  const folder = await pickFolder();
  if (!folder) return null;
  const plan = await planBackup(archive);
  const made = await writeParts(archive, plan, folder, controls);
  await recordBackup(archive, plan.madeAt);
  return made;
}

const appFolder = (folder: AppPath): Folder => ({
  async createFile(name) {
    const path: AppPath = `${folder}/${name}`;
    const writer = await files.create(path);
    return { writer, openRanges: () => openRanges(path), remove: () => files.remove(path) };
  },
});

/**
 * Backs up to the cache, and opens the share sheet. The sheet does not tell whether it was only
 * dismissed, so `wasKept` has to. A backup that went nowhere is cancelled.
 */
export async function shareBackup(
  archive: Archive,
  controls: Controls<BackupProgress>,
  wasKept: () => Promise<boolean>
): Promise<MadeBackup> {
  const plan = await planBackup(archive);
  await requireSpace(plan.byteCount, 'make this backup');
  const prepared = await prepareExport(archive, plan.parts.flat(), async (folder) => {
    const made = await writeParts(archive, plan, appFolder(folder), controls);
    const paths = made.fileNames.map((name): AppPath => `${folder}/${name}`);
    return { ...made, files: paths.map((path) => ({ path, mimeType: ZIP_TYPE })) };
  });
  try {
    await shareExport(prepared);
    if (!(await wasKept())) throw new Cancelled();
  } catch (error) {
    await discardExport(archive, prepared);
    throw error;
  }
  await recordBackup(archive, plan.madeAt);
  return prepared;
}
