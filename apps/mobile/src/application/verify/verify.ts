import { type CheckResult, isFaulty, type Verification } from '../../domain/capture/capture';
import { type Details, withCheck, withSealedFacts } from '../../domain/capture/details';
import { batches, mapInBatches } from '../../support/batches';
import type { Archive, Progress } from '../archive';
import { captureDeleted } from '../library/loadRecords';
import { checkFiles } from '../storage/checkFiles';
import { deriveContent, markUnread } from '../storage/deriveContent';
import { commitEdits, EDITED_AT_ONCE, publishEdits } from '../storage/editDetails';
import { loadStored } from '../storage/loadStored';
import { unreadable } from '../storage/pageFiles';
import { reconcile } from '../storage/reconcile';
import { explainingFullDisk } from '../storage/storageSpace';

type Outcome = CheckResult | 'unreadable';
export type Tally = Readonly<Record<Outcome, number>>;

/** `check` is null where a file could not be read, which is neither missing nor altered. */
type Checked = Readonly<{ details: Details; check: Verification | null }>;

const NONE: Tally = { intact: 0, altered: 0, missing: 0, unreadable: 0 };

const outcomeOf = ({ check }: Checked): Outcome => check?.result ?? 'unreadable';

/** The row takes the receipt's facts too, so a damaged one is mended. */
function withOutcome(row: Details, { details, check }: Checked): Details {
  const mended = withSealedFacts(row, details);
  return check ? withCheck(mended, check) : { ...mended, integrity: 'unreadable' };
}

/** Checks those of the captures that still exist, until it is cancelled, and records the outcomes. */
async function verifyBatch(
  archive: Archive,
  ids: readonly string[],
  signal?: AbortSignal
): Promise<Outcome[]> {
  const all = await archive.exclusively(async () => {
    const reached = await mapInBatches(await loadStored(archive, ids), async (stored) =>
      signal?.aborted ? [] : [{ details: stored.details, check: await checkFiles(stored) }]
    );
    const checked = reached.flat();
    const byId = new Map(checked.map((each) => [each.details.id, each]));
    await explainingFullDisk('record the result', () =>
      commitEdits(archive, [...byId.keys()], (row) => withOutcome(row, byId.get(row.id) as Checked))
    );
    return checked;
  });
  // The text of a page that has gone bad is kept in a file, and one that is well again is read anew.
  for (const each of all) {
    if (isFaulty(outcomeOf(each)) === isFaulty(each.details.integrity)) continue;
    await markUnread(archive, each.details.id);
    await deriveContent(archive, each.details.id).catch(() => undefined);
  }
  return all.map(outcomeOf);
}

/** Cancelled, it gives the counts so far, which have been recorded. */
export async function verifyCaptures(
  archive: Archive,
  ids: readonly string[],
  signal?: AbortSignal,
  onProgress?: (progress: Progress) => void
): Promise<Tally> {
  const tally = { ...NONE };
  try {
    for (const [batch, done] of batches(ids, EDITED_AT_ONCE)) {
      onProgress?.({ done, total: ids.length });
      if (signal?.aborted) break;
      for (const outcome of await verifyBatch(archive, batch, signal)) tally[outcome]++;
    }
  } finally {
    await publishEdits(archive);
  }
  return tally;
}

export async function verifyCapture(archive: Archive, id: string): Promise<CheckResult> {
  const [outcome] = await verifyBatch(archive, [id]);
  await publishEdits(archive);
  if (!outcome) throw captureDeleted();
  return outcome === 'unreadable' ? unreadable() : outcome;
}

/** First brings the databases into line with the files, so that no capture is passed over. */
export async function verifyAll(
  archive: Archive,
  signal: AbortSignal,
  onProgress: (progress: Progress) => void
): Promise<Tally> {
  await archive.exclusively(() =>
    explainingFullDisk('record the result', () => reconcile(archive))
  );
  const all = await archive.withStore(({ catalogue }) => catalogue.standings());
  const tally = await verifyCaptures(
    archive,
    all.map(({ id }) => id),
    signal,
    onProgress
  );
  void archive.catchUp();
  return tally;
}

/** How many captures are in each state, and since when all have been checked, if they have. */
export async function loadStates(
  archive: Archive
): Promise<Readonly<{ counts: Tally; checkedSince: number | null }>> {
  const rows = await archive.withStore(({ catalogue }) => catalogue.stateCounts());
  const counts = { ...NONE, ...Object.fromEntries(rows.map((row) => [row.integrity, row.count])) };
  const oldest = Math.min(...rows.map((row) => row.checkedSince));
  return { counts, checkedSince: rows.length > 0 && oldest > 0 ? oldest : null };
}
