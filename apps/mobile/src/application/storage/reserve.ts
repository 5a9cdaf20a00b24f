import { CATALOGUE, databasePath } from './databaseFiles';
import { isFullDisk } from './storageSpace';
import { files } from '../../device/files';
import { MB } from '../../support/bytes';
import { type AppPath, writeFile } from '../../support/files';

/** Space that is held back, since SQLite needs room for its journal even to delete. */
export const RESERVE: AppPath = 'documents/reserve';

/** Enough for a copy of the catalogue and a few blocks of text. */
async function wantedBytes(): Promise<number> {
  return (Math.ceil((await files.size(databasePath(CATALOGUE))) / MB) + 1) * MB;
}

/** Gives the reserve its size, or as much of that as there is room for. */
export async function keepReserve(): Promise<void> {
  const [wanted, held] = [await wantedBytes(), await files.size(RESERVE)];
  if (held === wanted) return;
  await files.remove(RESERVE);
  await writeFile(files, RESERVE, new Uint8Array(wanted)).catch(() => undefined);
}

/** Runs work that must succeed on a full disk. It has to be safe to run twice. */
export async function drawingOnReserve<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!(await isFullDisk(error))) throw error;
    await files.remove(RESERVE);
    return await work().finally(keepReserve);
  }
}
