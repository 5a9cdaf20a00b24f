import { arrivalOf } from './arrivals';
import { type CaptureFolder, readFolders } from './captureFolders';
import { type Judged, judgeFolder } from './judgeFolder';
import type { Bag } from './openBag';
import { files } from '../../device/files';
import { isFaulty } from '../../domain/capture/capture';
import type { Details } from '../../domain/capture/details';
import { mergeDetails } from '../../domain/imports/merge';
import { pagePath, receiptPath } from '../../records/paths';
import { mapInBatches } from '../../support/batches';
import type { Pause } from '../../support/pacing';
import type { Archive } from '../archive';
import type { Arrival } from '../storage/addCaptures';

/** A capture that is here already is repaired, or gains notes and the like, or is left as it is. */
export type Action = 'add' | 'repair' | 'join' | 'skip';

export type Step = Readonly<{
  action: Action;
  arrival: Arrival;
  judged: Judged;
  /** The capture with the same fingerprint in this library. */
  localId?: string;
}>;

/** `folderCount` also counts those with no sound receipt, which have no step. */
export type StepBatch = Readonly<{ steps: readonly Step[]; folderCount: number }>;

type Incoming = Pick<Step, 'arrival' | 'judged'>;

const BATCH_CAPTURES = 64;
const BATCH_BYTES = 8 * 1024 * 1024;

/** What may be joined to a capture that is here. This device's check was of the file's copy. */
export function joinable({ arrival, judged }: Incoming): Details {
  const { details } = arrival;
  return { ...details, checks: details.checks.filter((check) => check !== judged.check) };
}

/** The files are hashed, since a stored state is only as new as the last check. */
async function actionOn(local: Details, incoming: Incoming): Promise<Action> {
  const [receipt, page] = await Promise.all(
    [receiptPath(local.id), pagePath(local.id)].map((path) => files.digest(path).catch(() => null))
  );
  const { check, receipt: sealed } = incoming.judged;
  const mendsPage =
    check.result === 'intact' && (page !== sealed.sha256 || isFaulty(local.integrity));
  if (mendsPage || receipt !== local.fingerprint) return 'repair';
  return mergeDetails(local, joinable(incoming)) === local ? 'skip' : 'join';
}

/**
 * Works out what an import does with each capture, a few at a time, and stores nothing. The check
 * and the import both go through here, so what is stored has just been checked.
 */
export async function* eachBatch(
  archive: Archive,
  bag: Bag,
  folders: readonly CaptureFolder[],
  pause: Pause
): AsyncGenerator<StepBatch> {
  const localIds = await archive.withStore(({ catalogue }) => catalogue.idsByFingerprint());
  const seen = new Set<string>();

  async function decide(batch: readonly Incoming[]): Promise<Step[]> {
    const ids = batch.flatMap(({ arrival }) => localIds.get(arrival.details.fingerprint) ?? []);
    const entries = await archive.withStore(({ catalogue }) => catalogue.load(ids));
    const locals = new Map(entries.map(({ details }) => [details.fingerprint, details]));
    return mapInBatches(batch, async (incoming): Promise<Step> => {
      const { fingerprint } = incoming.arrival.details;
      if (seen.has(fingerprint)) return { ...incoming, action: 'skip' };
      seen.add(fingerprint);
      const local = locals.get(fingerprint);
      if (!local) return { ...incoming, action: 'add' };
      return { ...incoming, action: await actionOn(local, incoming), localId: local.id };
    });
  }

  let [batch, folderCount, bytes]: [Incoming[], number, number] = [[], 0, 0];
  for await (const folder of readFolders(bag, folders)) {
    const judged = judgeFolder(bag, folder);
    if (judged) batch.push({ judged, arrival: await arrivalOf(judged, bag, pause) });
    folderCount++;
    for (const file of Object.values(folder.found)) bytes += file.bytes.length;
    await pause();
    if (folderCount < BATCH_CAPTURES && bytes < BATCH_BYTES) continue;
    yield { steps: await decide(batch), folderCount };
    [batch, folderCount, bytes] = [[], 0, 0];
  }
  if (folderCount > 0) yield { steps: await decide(batch), folderCount };
}
