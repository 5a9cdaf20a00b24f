import * as v from 'valibot';

import type { CaptureList, OutcomeWith } from '../lists/captureList';

const FORMAT = 'page-capture-lists/1';

/** A saved row keeps only its capture's id, so that the list holds no copy of the capture's facts. */
export type StoredOutcome = OutcomeWith<{ captureId: string }>;

/** A key is part of a file's name. */
const id = v.pipe(v.string(), v.regex(/^[\w-]{21}$/));
const address = v.string();
const since = v.number();

const OUTCOME = v.variant('state', [
  v.object({ state: v.picklist(['queued', 'cancelled', 'interrupted']), address }),
  v.object({ state: v.literal('working'), address, since }),
  v.object({
    state: v.literal('waiting'),
    address,
    since,
    finalUrl: v.string(),
    question: v.string(),
  }),
  v.object({ state: v.literal('refused'), address, reason: v.string() }),
  v.object({
    state: v.picklist(['failed', 'declined']),
    address,
    since,
    reason: v.string(),
    finalUrl: v.optional(v.string()),
  }),
  v.object({ state: v.literal('saved'), captureId: id }),
  v.object({ state: v.literal('deleted') }),
]);
const ROW = v.object({ key: id, labels: v.array(v.string()), outcome: OUTCOME });
const LIST = v.object({ id, tag: v.nullable(v.string()), rows: v.array(ROW) });
const FILE = v.object({ format: v.literal(FORMAT), lists: v.array(LIST) });

export function writeLists(lists: readonly CaptureList[]): object {
  const stored = lists.map((list): CaptureList<StoredOutcome> => ({
    ...list,
    rows: list.rows.map(({ outcome, ...row }) => ({
      ...row,
      outcome:
        outcome.state === 'saved' ? { state: 'saved', captureId: outcome.capture.id } : outcome,
    })),
  }));
  return { format: FORMAT, lists: stored };
}

/** What is not a file of lists holds none. */
export function readLists(value: unknown): CaptureList<StoredOutcome>[] {
  const file = v.safeParse(FILE, value);
  return file.success ? file.output.lists : [];
}
