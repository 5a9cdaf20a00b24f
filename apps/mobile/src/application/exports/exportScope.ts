import type { Finding } from './exportFolders';
import { type Capture, readableTitle } from '../../domain/capture/capture';
import type { Listing } from '../../domain/search/listing';
import type { Archive } from '../archive';
import { loadRecord } from '../library/loadRecords';

/** One capture, or every capture that a listing matches. */
export type ExportScope = Readonly<{ id: string } | { listing: Listing }>;

export async function capturesIn(
  archive: Archive,
  scope: ExportScope,
  limit: number
): Promise<readonly Capture[]> {
  if ('id' in scope) return [(await loadRecord(archive, scope.id)).capture];
  const captures = await archive.withStore(({ listings }) =>
    listings.find(scope.listing, null, limit)
  );
  if (captures.length === 0) throw new Error('No capture matches, so there is nothing to export.');
  return captures;
}

export function findingsFor(capture: Capture, faults: readonly string[]): Finding[] {
  return faults.length > 0 ? [{ id: capture.id, title: readableTitle(capture), faults }] : [];
}
