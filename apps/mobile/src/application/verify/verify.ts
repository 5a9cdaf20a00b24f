import { files } from '../../device/files';
import { type Capture, type CheckResult, judgeHash } from '../../domain/capture/capture';
import { batches } from '../../support/batches';
import type { Archive } from '../archive';
import { storedPath, unreadable } from '../storage/pageFiles';
import { explainingFullDisk } from '../storage/storageSpace';

export type Tally = Readonly<Record<CheckResult | 'unreadable', number>>;
export type VerifyProgress = Readonly<{ done: number; total: number }>;

const FILES_AT_ONCE = 32;

/** Hashes the files of those captures that still exist, and records each one that could be read. */
function verifyBatch(
  { store, exclusively }: Archive,
  ids: readonly string[]
): Promise<PromiseSettledResult<{ result: CheckResult }>[]> {
  return exclusively(async () => {
    const outcomes = await Promise.allSettled(
      (await store.captures.storedFiles(ids)).map(async (file) => ({
        id: file.id,
        ...judgeHash(file.sha256, await files.digest(storedPath(file))),
      }))
    );
    const checks = outcomes.flatMap((o) => (o.status === 'fulfilled' ? [o.value] : []));
    await explainingFullDisk('record the result', () => store.captures.recordVerifications(checks));
    return outcomes;
  });
}

export async function verifyCapture(archive: Archive, id: string): Promise<CheckResult> {
  const [outcome] = await verifyBatch(archive, [id]);
  if (!outcome) throw new Error('This capture has been deleted.');
  return outcome.status === 'fulfilled' ? outcome.value.result : unreadable(outcome.reason);
}

/** Verifies every capture. Cancelled, it gives the counts so far, which have been recorded. */
export async function verifyAll(
  archive: Archive,
  signal: AbortSignal,
  onProgress: (progress: VerifyProgress) => void
): Promise<Tally> {
  const ids = await archive.store.captures.ids();
  const tally = { intact: 0, altered: 0, missing: 0, unreadable: 0 };
  for (const [batch, done] of batches(ids, FILES_AT_ONCE)) {
    onProgress({ done, total: ids.length });
    if (signal.aborted) break;
    for (const outcome of await verifyBatch(archive, batch)) {
      tally[outcome.status === 'fulfilled' ? outcome.value.result : 'unreadable']++;
    }
  }
  return tally;
}

async function hasLostItsFile(capture: Capture | null): Promise<boolean> {
  if (!capture || capture.integrity === 'missing') return false;
  return !(await files.exists(storedPath(capture)));
}

/** Loads a capture. An absent file makes it missing at once, without a verification. */
export async function openCapture(archive: Archive, id: string): Promise<Capture | null> {
  const { captures } = archive.store;
  const capture = await captures.get(id);
  if (!(await hasLostItsFile(capture))) return capture;
  // The file may only be on its way in or out, so look again once nothing is moving it.
  return archive.exclusively(async () => {
    const settled = await captures.get(id);
    if (!settled || !(await hasLostItsFile(settled))) return settled;
    // On a full disk the state cannot be stored, but it is still shown.
    await captures.markMissing(id).catch(() => undefined);
    return { ...settled, integrity: 'missing' as const };
  });
}
