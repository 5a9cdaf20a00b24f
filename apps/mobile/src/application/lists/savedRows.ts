import type { Capture } from '../../domain/capture/capture';
import type { Row } from '../../domain/lists/captureList';
import { addTag } from '../annotations/annotate';
import type { Archive } from '../archive';

/** Those of the captures that still exist, by id. */
export async function capturesById(
  archive: Archive,
  ids: readonly string[]
): Promise<Map<string, Capture>> {
  const found = await archive.withStore(({ listings }) =>
    listings.find({ sort: 'oldest', ids }, null, ids.length)
  );
  return new Map(found.map((capture) => [capture.id, capture]));
}

/** A row keeps nothing of a deleted capture, and its labels may have named the page. */
export function withCapture(row: Row<unknown>, capture: Capture | undefined): Row {
  return capture
    ? { ...row, outcome: { state: 'saved', capture } }
    : { key: row.key, labels: [], outcome: { state: 'deleted' } };
}

/** A capture that cannot be tagged is still saved. The list's screen shows that it lacks the tag. */
export async function tagAndRead(
  archive: Archive,
  id: string,
  tag: string | null
): Promise<Capture | undefined> {
  if (tag !== null) await addTag(archive, [id], tag).catch(() => undefined);
  return (await capturesById(archive, [id])).get(id);
}
