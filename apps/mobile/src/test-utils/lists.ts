import { setTimeout } from 'node:timers/promises';

import { openLists, startList } from '../application/lists/captureLists';
import { isRunning } from '../domain/lists/captureList';
import { verdictOf } from '../domain/lists/wording';
import { checkText } from '../validation/address';

export const paste = (archive, text, tag = null) =>
  startList(archive, checkText(text).entries, tag);
export const listOf = async (archive, id) => (await openLists(archive)).store.get(id);
export const verdicts = (list) => list.rows.map(({ outcome }) => verdictOf(outcome));

/** Gives the list once it meets a condition. */
export async function listWhen(archive, id, holds) {
  const { store } = await openLists(archive);
  while (!holds(store.get(id))) await setTimeout(5);
  return store.get(id);
}

/** Gives the list once it has stopped running, and is on disk as it stands. */
export async function ended(archive, id) {
  const list = await listWhen(archive, id, (each) => !isRunning(each));
  await (await openLists(archive)).store.saveIfPossible();
  return list;
}
