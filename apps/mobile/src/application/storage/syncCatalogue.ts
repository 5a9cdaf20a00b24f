import type { Standing } from '../../db/catalogue/catalogue';
import type { Store } from '../../db/store';
import { files } from '../../device/files';
import { displayTitle } from '../../domain/capture/capture';
import { detailsPath } from '../../records/paths';
import type { Found } from '../../records/scan';
import { batches, mapInBatches } from '../../support/batches';
import { createPause } from '../../support/pacing';
import type { ArchiveListener, Recovery } from '../archive';
import { fileEntry } from './mirror';
import { markers } from './pageFiles';
import { readEntry } from './readEntry';

type Scan = ReadonlyMap<string, Found>;

const CAPTURES_PER_COMMIT = 200;

const standingsById = async ({ catalogue }: Store): Promise<Map<string, Standing>> =>
  new Map((await catalogue.standings()).map((row) => [row.id, row]));

/** A page with no receipt is not a capture. Its details stay beside it, as a loose file. */
async function dropWithoutReceipt(store: Store, scan: Scan, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  // A row with no file at all is one that a stale catalogue has brought back from a Delete.
  const entries = await store.catalogue.load(ids.filter((id) => scan.has(id)));
  await mapInBatches(entries, fileEntry);
  await store.catalogue.remove(ids);
  await store.catalogue.wipeRemoved();
  return entries.map(({ details }) => `The receipt of “${displayTitle(details)}” is gone.`);
}

/** Has a lost details file written again, and removes those that a kill left behind. */
async function tidyDetails(store: Store, scan: Scan, rows: Iterable<Standing>): Promise<void> {
  const lost: (readonly [string, number])[] = [];
  for (const { id, revision, mirrored } of rows) {
    const revisions = scan.get(id)?.revisions ?? [];
    if (mirrored > 0 && !revisions.includes(mirrored)) lost.push([id, 0]);
    for (const other of revisions) {
      if (other < revision && other !== mirrored) await files.remove(detailsPath(id, other));
    }
  }
  if (lost.length === 0) return;
  await markers.markUnmirrored();
  await store.catalogue.setMirrored(lost);
}

/** Brings the catalogue into line with the files, whether it is new, stale or sound. */
export async function syncCatalogue(
  store: Store,
  scan: Scan,
  { onRepairing }: Pick<ArchiveListener, 'onRepairing'>
): Promise<Recovery> {
  const unfinished = new Set(await markers.unfinishedIds());
  const finished = [...scan.values()].filter(({ id }) => !unfinished.has(id));
  const rows = await standingsById(store);
  const known = (id: string): number => rows.get(id)?.revision ?? 0;
  const ahead = finished.filter(
    ({ id, hasReceipt, revisions }) => hasReceipt && Math.max(1, ...revisions) > known(id)
  );

  const pause = createPause();
  const faults: string[] = [];
  let captureCount = 0;
  for (const [batch, done] of batches(ahead, CAPTURES_PER_COMMIT)) {
    onRepairing({ task: 'rebuild', done, total: ahead.length });
    const readings = await mapInBatches(batch, (found) =>
      pause().then(() => readEntry(found, known(found.id)))
    );
    const entries = readings.flatMap(({ entry }) => entry ?? []);
    await store.catalogue.put(entries);
    captureCount += entries.length;
    faults.push(...readings.flatMap((reading) => reading.faults));
  }

  const gone = [...rows.keys()].filter((id) => !scan.get(id)?.hasReceipt && !unfinished.has(id));
  const dropped = await dropWithoutReceipt(store, scan, gone);
  const standing = captureCount + gone.length > 0 ? await standingsById(store) : rows;
  await tidyDetails(store, scan, standing.values());
  return {
    captureCount,
    faults: faults.concat(dropped),
    loosePageCount: finished.filter(({ id, hasPage }) => hasPage && !standing.has(id)).length,
  };
}
