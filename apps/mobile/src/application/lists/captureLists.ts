/** What the user can do with a list of addresses. Lists run apart from any screen. */
import { ListRunner } from './listRunner';
import type { ListStore } from './listStore';
import { restoreLists } from './restoreLists';
import { capturesById, withCapture } from './savedRows';
import { removeWaitingPage } from './waitingPages';
import { newId } from '../../device/hashing';
import {
  addressOf,
  type Outcome,
  type RowState,
  rowsIn,
  savedCaptures,
  STOPPED,
} from '../../domain/lists/captureList';
import { withoutFragment } from '../../support/urls';
import { type Entry, httpsForm, MAX_ADDRESS_LENGTH } from '../../validation/address';
import type { Archive } from '../archive';
import { discardExport } from '../exports/exportFolders';
import { drawingOnReserve } from '../storage/reserve';

export type Lists = Readonly<{
  store: ListStore;
  runner: ListRunner;
  /** The folder of each CSV that this launch made, and the id of its list. */
  exports: Map<string, string>;
}>;

const opened = new WeakMap<Archive, Promise<Lists>>();

async function open(archive: Archive): Promise<Lists> {
  const store = await restoreLists(archive).catch((error: unknown) => {
    opened.delete(archive);
    throw error;
  });
  return { store, runner: new ListRunner(archive, store), exports: new Map() };
}

/** An archive's lists, which are read from disk once. */
export function openLists(archive: Archive): Promise<Lists> {
  const lists = opened.get(archive) ?? open(archive);
  opened.set(archive, lists);
  return lists;
}

function firstOutcome({ address, check }: Entry): Outcome {
  if (check.ok) return { state: 'queued', address: check.requestedUrl };
  // A list is kept and exported, so a password that was pasted into it is not.
  const kept = address.slice(0, MAX_ADDRESS_LENGTH * 2).replace(/^(\w+:\/\/)[^/?#]*@/, '$1…@');
  return { state: 'refused', address: kept, reason: check.message };
}

/** Starts capturing a list, and gives its id. If the list cannot be kept, nothing is requested. */
export async function startList(
  archive: Archive,
  entries: readonly Entry[],
  tag: string | null
): Promise<string> {
  const { store, runner } = await openLists(archive);
  const rows = entries.map((entry) => ({
    key: newId(),
    labels: entry.labels,
    outcome: firstOutcome(entry),
  }));
  const id = newId();
  store.setAll([...store.all(), { id, tag, rows }]);
  await store.save().catch(async (error: unknown) => {
    store.setAll(store.all().filter((list) => list.id !== id));
    await store.saveIfPossible();
    throw error;
  });
  runner.run();
  return id;
}

async function moveRows(
  archive: Archive,
  id: string,
  from: readonly RowState[],
  state: 'queued' | 'cancelled'
): Promise<Lists> {
  const lists = await openLists(archive);
  lists.store.changeRows(id, (row) =>
    from.includes(row.outcome.state)
      ? { ...row, outcome: { state, address: addressOf(row.outcome) } }
      : row
  );
  return lists;
}

export async function resumeList(archive: Archive, id: string): Promise<void> {
  (await moveRows(archive, id, STOPPED, 'queued')).runner.run();
}

export async function retryFailures(archive: Archive, id: string): Promise<void> {
  const { runner } = await moveRows(archive, id, ['failed'], 'queued');
  runner.retried.add(id);
  runner.run();
}

/** Stops the rest of a list. What was saved stays, and so does what waits for an answer. */
export async function cancelList(archive: Archive, id: string): Promise<void> {
  const { store, runner } = await moveRows(archive, id, ['queued'], 'cancelled');
  await runner.stop(id);
  await store.saveIfPossible();
}

/** Requests a refused row's HTTPS form, or joins the row to the one that already has that address. */
export async function tryHttps(archive: Archive, id: string, key: string): Promise<void> {
  const { store, runner } = await openLists(archive);
  const rows = store.get(id)?.rows ?? [];
  const refused = rows.find((row) => row.key === key);
  const address = refused && httpsForm(addressOf(refused.outcome));
  if (!address) return;
  const twin = rows.find(
    ({ outcome }) => withoutFragment(addressOf(outcome)) === withoutFragment(address)
  );
  store.changeRows(id, (row) => {
    if (row === twin) return { ...row, labels: [...new Set([...row.labels, ...refused.labels])] };
    if (row === refused) return twin ? [] : { ...row, outcome: { state: 'queued', address } };
    return row;
  });
  runner.run();
  await store.saveIfPossible();
}

export async function answerRow(
  archive: Archive,
  id: string,
  key: string,
  save: boolean
): Promise<void> {
  const { store, runner } = await openLists(archive);
  const list = store.get(id);
  if (list) await (save ? runner.saveAnyway(list, key) : runner.decline(id, key));
}

/** Erases a list, with its waiting responses and its CSV files. Its captures stay. */
export async function dismissList(archive: Archive, id: string): Promise<void> {
  await cancelList(archive, id);
  const { store, runner, exports } = await openLists(archive);
  await runner.answersSettled();
  const list = store.get(id);
  for (const { key } of list ? rowsIn(list, ['waiting']) : []) await removeWaitingPage(key);
  for (const [folderName, listId] of exports) {
    if (listId === id) await discardExport(archive, { folderName });
  }
  store.setAll(store.all().filter((each) => each.id !== id));
  await drawingOnReserve(() => store.save());
}

/** Brings saved rows up to date with their captures, and erases those whose captures are deleted. */
export async function refreshLists(archive: Archive): Promise<void> {
  const { store } = await openLists(archive);
  let anyDeleted = false;
  for (const list of store.all()) {
    const ids = new Set(savedCaptures(list).map(({ id }) => id));
    const captures = await capturesById(archive, [...ids]);
    anyDeleted ||= captures.size < ids.size;
    store.changeRows(list.id, (row) =>
      row.outcome.state === 'saved' && ids.has(row.outcome.capture.id)
        ? withCapture(row, captures.get(row.outcome.capture.id))
        : row
    );
  }
  if (anyDeleted) await drawingOnReserve(() => store.save());
}
