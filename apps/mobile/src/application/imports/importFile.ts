import { validTags } from './arrivals';
import { captureFolders } from './captureFolders';
import { emptyTally, type FileCheck, type Tally } from './checkFile';
import { openBag } from './openBag';
import { eachBatch, joinable, type Step } from './steps';
import type { Details } from '../../domain/capture/details';
import { mergeDetails } from '../../domain/imports/merge';
import { messageOf } from '../../support/errors';
import { Cancelled, createPause } from '../../support/pacing';
import { createQueue } from '../../support/queue';
import type { RangeReader } from '../../support/ranges';
import type { Archive, Controls } from '../archive';
import { beginRestore } from '../backups/backupStatus';
import { addCaptures, type Arrival } from '../storage/addCaptures';
import { editDetails } from '../storage/editDetails';
import { repairCapture } from '../storage/repairCapture';
import { isFullDisk, requireSpace } from '../storage/storageSpace';

export type ImportSummary = Readonly<{
  tally: Readonly<Tally>;
  /** Why it did not reach the end. Each capture is then whole or absent. */
  stopped: string | null;
}>;

/** A backup's checks pass for this device's own, so the history says when any came in. */
function join(local: Details, step: Step): Details {
  const merged = mergeDetails(local, joinable(step));
  if (!step.judged.details || merged.checks === local.checks) return merged;
  return { ...merged, events: [...merged.events, { at: Date.now(), kind: 'restored' }] };
}

/** Settings counts a capture as not backed up by the time of its last edit. */
const asJustEdited = (arrival: Arrival): Arrival => ({
  ...arrival,
  details: { ...arrival.details, updatedAt: Date.now() },
});

async function addNew(
  archive: Archive,
  steps: readonly Step[],
  needsBackup: boolean
): Promise<number> {
  const added = steps.filter(({ action }) => action === 'add').map(({ arrival }) => arrival);
  if (added.length > 0) await addCaptures(archive, needsBackup ? added.map(asJustEdited) : added);
  return added.length;
}

async function updateKnown(archive: Archive, steps: readonly Step[], tally: Tally): Promise<void> {
  const joined = new Map<string, Step>();
  for (const step of steps) {
    const { action, localId, arrival, judged } = step;
    if (localId === undefined || action === 'skip') continue;
    joined.set(localId, step);
    if (action !== 'repair') continue;
    const page = judged.check.result === 'intact' ? arrival.page : null;
    await repairCapture(archive, localId, { page, receipt: arrival.receipt });
    tally.repair++;
  }
  if (joined.size > 0) {
    await editDetails(archive, [...joined.keys()], (local) => {
      const step = joined.get(local.id);
      return step ? join(local, step) : local;
    });
  }
  for (const { action } of steps) if (action === 'join' || action === 'skip') tally[action]++;
}

async function whyStopped(error: unknown): Promise<string> {
  if (error instanceof Cancelled) return 'The import was cancelled.';
  return (await isFullDisk(error)) ? 'Not enough storage to import the rest.' : messageOf(error);
}

async function importAll(
  archive: Archive,
  zip: RangeReader,
  { signal, onProgress }: Controls
): Promise<ImportSummary> {
  const pause = createPause(signal);
  const tally = emptyTally();
  try {
    const bag = await openBag(zip, pause);
    const folders = captureFolders(bag);
    const { needsBackup } = await beginRestore(archive, bag.label);
    let done = 0;
    for await (const { steps, folderCount } of eachBatch(archive, bag, folders, pause)) {
      tally.add += await addNew(archive, steps, needsBackup);
      await updateKnown(archive, steps, tally);
      tally.unusable += folderCount - steps.length;
      onProgress({ done: (done += folderCount), total: folders.length });
    }
    await archive.withStore(({ tags }) => tags.create(validTags(bag.label?.tags ?? [])));
    archive.onChange();
    return { tally, stopped: null };
  } catch (error) {
    return { tally, stopped: await whyStopped(error) };
  } finally {
    void archive.catchUp();
  }
}

// A file can be shared to the app during an import. Two at once would each add the same capture.
const inTurn = createQueue();

/** Imports a file that has been checked. Running it again finishes one that was stopped. */
export async function importFile(
  archive: Archive,
  zip: RangeReader,
  { neededBytes }: Pick<FileCheck, 'neededBytes'>,
  controls: Controls
): Promise<ImportSummary> {
  await requireSpace(neededBytes, 'import this file');
  return inTurn(() => importAll(archive, zip, controls));
}
