import { captureFolders } from './captureFolders';
import { hashFiles, openBag } from './openBag';
import { type Action, eachBatch, type Step } from './steps';
import type { Capture } from '../../domain/capture/capture';
import { reportedCautions } from '../../domain/capture/cautions';
import { clockWarning } from '../../domain/capture/receiptFacts';
import type { BackupLabel } from '../../domain/formats/backup';
import type { BagKind } from '../../domain/formats/bag';
import { OWN_FILES } from '../../domain/formats/bagLayout';
import { createPause } from '../../support/pacing';
import type { RangeReader } from '../../support/ranges';
import type { Archive, Controls } from '../archive';

export type CheckedCapture = Pick<
  Capture,
  'title' | 'requestedUrl' | 'finalUrl' | 'capturedAt' | 'sha256' | 'fingerprint' | 'integrity'
> &
  Readonly<{ cautions: readonly string[]; action: Action }>;

/** `unusable` captures have no sound receipt, and are never imported. */
export type Tally = Record<Action | 'unusable', number>;

export type FileCheck = Readonly<{
  kind: BagKind;
  label: BackupLabel | null;
  /** A sentence for each file that is at fault. With none, the file is intact. */
  faults: readonly string[];
  captures: readonly CheckedCapture[];
  /** What an import would do. */
  tally: Readonly<Tally>;
  neededBytes: number;
}>;

/** A stored receipt and details, each in a block of its own, and a row in the catalogue. */
const RECORD_BYTES = 12 * 1024;

export const emptyTally = (): Tally => ({ add: 0, repair: 0, join: 0, skip: 0, unusable: 0 });

function listed({ arrival, judged, action }: Step): CheckedCapture {
  const { title, requestedUrl, finalUrl, capturedAt, sha256, fingerprint, integrity } =
    arrival.details;
  const clock = clockWarning(judged.receipt);
  const cautions = [...reportedCautions(arrival.details), ...(clock ? [clock] : [])];
  const facts = { requestedUrl, finalUrl, capturedAt, sha256, fingerprint };
  return { ...facts, title, integrity, cautions, action };
}

/** Checks a backup or an evidence package, and stores nothing. Throws if it cannot be read safely. */
export async function checkFile(
  archive: Archive,
  zip: RangeReader,
  { signal, onProgress }: Controls
): Promise<FileCheck> {
  const pause = createPause(signal);
  const bag = await openBag(zip, pause);
  const folders = captureFolders(bag);
  const captures: CheckedCapture[] = [];
  const tally = emptyTally();
  let [done, neededBytes] = [0, 0];
  for await (const { steps, folderCount } of eachBatch(archive, bag, folders, pause)) {
    for (const step of steps) {
      captures.push(listed(step));
      tally[step.action]++;
      const isWritten = step.action === 'add' || step.action === 'repair';
      if (isWritten) neededBytes += (step.arrival.page?.length ?? 0) + RECORD_BYTES;
    }
    tally.unusable += folderCount - steps.length;
    onProgress({ done: (done += folderCount), total: folders.length });
  }
  await hashFiles(bag, OWN_FILES[bag.kind]);
  const { kind, label } = bag;
  return { kind, label, faults: bag.faults.list(), captures, tally, neededBytes };
}
