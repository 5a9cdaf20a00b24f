import type { Audited } from '../../domain/capture/audit';
import { type CaptureRecord, toRecord } from '../../domain/capture/captureRecord';
import { batches } from '../../support/batches';
import type { Archive } from '../archive';
import { deletedDuringExport } from '../exports/exportFolders';
import { withContent } from '../storage/deriveContent';
import { loadStored } from '../storage/loadStored';

const RECORDS_AT_ONCE = 100;

export const captureDeleted = (): Error => new Error('This capture has been deleted.');

async function withCitation(archive: Archive, stored: Audited): Promise<CaptureRecord | null> {
  const { id } = stored.details;
  const wasUnread = archive.unread.has(id);
  const summary = await withContent(archive, id, ({ content }) => content.summary(id));
  // Reading a page can change its title and its caution.
  const [current] = wasUnread ? await loadStored(archive, [id]) : [stored];
  return summary && current ? toRecord(current, summary.citation) : null;
}

export async function loadRecord(archive: Archive, id: string): Promise<CaptureRecord> {
  const [stored] = await loadStored(archive, [id]);
  const record = stored && (await withCitation(archive, stored));
  if (!record) throw captureDeleted();
  return record;
}

/** Details and receipts in the order of `ids`, for an export. No page is read. */
export async function* eachStored(
  archive: Archive,
  ids: readonly string[]
): AsyncGenerator<Audited> {
  for (const [batch] of batches(ids, RECORDS_AT_ONCE)) {
    const stored = await loadStored(archive, batch);
    if (stored.length < batch.length) throw deletedDuringExport();
    yield* stored;
  }
}

export async function* eachRecord(
  archive: Archive,
  ids: readonly string[]
): AsyncGenerator<CaptureRecord> {
  for await (const stored of eachStored(archive, ids)) {
    const record = await withCitation(archive, stored);
    if (!record) throw deletedDuringExport();
    yield record;
  }
}
