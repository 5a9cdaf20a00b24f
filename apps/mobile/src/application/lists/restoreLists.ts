import { LISTS_STATE, ListStore } from './listStore';
import { capturesById, tagAndRead, withCapture } from './savedRows';
import { removeWaitingPagesExcept } from './waitingPages';
import type { Capture } from '../../domain/capture/capture';
import { readLists, type StoredOutcome } from '../../domain/formats/listFile';
import { type CaptureList, type Outcome, type Row, rowsIn } from '../../domain/lists/captureList';
import type { Archive } from '../archive';
import { listCaptures } from '../library/browse';
import { readState } from '../storage/stateFiles';

/** The capture that a row made, if the app was killed before the list could record it. */
async function madeBy(archive: Archive, outcome: StoredOutcome): Promise<Capture | undefined> {
  if (outcome.state !== 'working' && outcome.state !== 'waiting') return undefined;
  const { address, since, state } = outcome;
  const { rows } = await listCaptures(archive, { sort: 'newest', url: address });
  return rows.find(
    ({ requestedUrl, capturedAt }) =>
      requestedUrl === address && (state === 'waiting' ? capturedAt === since : capturedAt >= since)
  );
}

async function restore(archive: Archive, list: CaptureList<StoredOutcome>): Promise<CaptureList> {
  const ids = list.rows.flatMap(({ outcome }) =>
    outcome.state === 'saved' ? outcome.captureId : []
  );
  const captures = await capturesById(archive, ids);
  const rows: Row[] = [];
  for (const row of list.rows) {
    const { outcome } = row;
    const made = await madeBy(archive, outcome);
    if (made) rows.push(withCapture(row, await tagAndRead(archive, made.id, list.tag)));
    else if (outcome.state === 'saved')
      rows.push(withCapture(row, captures.get(outcome.captureId)));
    else rows.push({ ...row, outcome: halted(outcome) });
  }
  return { ...list, rows };
}

function halted(outcome: Outcome): Outcome {
  const wasUnderWay = outcome.state === 'queued' || outcome.state === 'working';
  return wasUnderWay ? { state: 'interrupted', address: outcome.address } : outcome;
}

/** Reads the lists of an earlier launch, and squares them with the library. Nothing is requested. */
export async function restoreLists(archive: Archive): Promise<ListStore> {
  const file = await readState(LISTS_STATE);
  const stored = readLists(file);
  // A capture that a kill left out of the catalogue has been put back once this has had its turn.
  if (stored.length > 0) await archive.exclusively(async () => undefined);
  const lists: CaptureList[] = [];
  for (const list of stored) lists.push(await restore(archive, list));
  const store = new ListStore(lists);
  // With no whole file, this clears away a first write that was cut short.
  if (lists.length > 0 || file === null) await store.saveIfPossible();
  await removeWaitingPagesExcept(
    lists.flatMap((list) => rowsIn(list, ['waiting'])).map(({ key }) => key)
  );
  return store;
}
