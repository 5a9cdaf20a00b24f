import { deletedDuringExport, type Finding } from './exportFolders';
import { sha256 } from '../../device/hashing';
import { type CaptureRecord, auditRecord } from '../../domain/capture/audit';
import { type Capture, displayTitle } from '../../domain/capture/capture';
import type { StoredRecord } from '../../domain/capture/storedRecord';
import type { Listing } from '../../domain/search/listing';
import { batches } from '../../support/batches';
import { utf8 } from '../../support/bytes';
import type { Archive } from '../archive';

/** One capture, or every capture that a listing matches. */
export type ExportScope = Readonly<{ id: string } | { listing: Listing }>;

const DOSSIERS_AT_ONCE = 100;

const audit = async (record: StoredRecord): Promise<CaptureRecord> =>
  auditRecord(record, await sha256(utf8(record.receipt.text)));

export async function loadRecord({ store }: Archive, id: string): Promise<CaptureRecord> {
  const [record] = await store.dossiers.load([id]);
  if (!record) throw new Error('This capture has been deleted.');
  return audit(record);
}

export async function* eachRecord(
  { store }: Archive,
  ids: readonly string[]
): AsyncGenerator<CaptureRecord> {
  for (const [batch] of batches(ids, DOSSIERS_AT_ONCE)) {
    const dossiers = await store.dossiers.load(batch);
    if (dossiers.length < batch.length) throw deletedDuringExport();
    yield* await Promise.all(dossiers.map(audit));
  }
}

export async function capturesIn(
  archive: Archive,
  scope: ExportScope,
  limit: number
): Promise<readonly Capture[]> {
  if ('id' in scope) return [(await loadRecord(archive, scope.id)).capture];
  const captures = await archive.store.listings.find(scope.listing, null, limit);
  if (captures.length === 0) throw new Error('No capture matches, so there is nothing to export.');
  return captures;
}

export function findingsFor(capture: Capture, faults: readonly string[]): Finding[] {
  return faults.length > 0 ? [{ id: capture.id, title: displayTitle(capture), faults }] : [];
}
