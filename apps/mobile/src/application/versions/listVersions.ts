import type { ListedCapture, ListPosition } from '../../domain/search/listing';
import type { Archive } from '../archive';
import { listCaptures, type Page } from '../library/browse';

/** Every capture of any of these addresses, the newest first. */
export async function listVersions(
  archive: Archive,
  urls: readonly string[]
): Promise<ListedCapture[]> {
  const byId = new Map<string, ListedCapture>();
  for (const url of new Set(urls)) {
    let after: ListPosition | null = null;
    do {
      const page: Page<ListedCapture, ListPosition> = await listCaptures(
        archive,
        { sort: 'newest', url },
        after
      );
      for (const capture of page.rows) byId.set(capture.id, capture);
      after = page.next;
    } while (after);
  }
  return [...byId.values()].sort((a, b) => b.capturedAt - a.capturedAt || b.seq - a.seq);
}
