import type { Totals } from '../../db/catalogue/catalogue';
import type { ListedCapture, Listing, ListPosition } from '../../domain/search/listing';
import type { Archive } from '../archive';

/** Some rows of a long list, and where the rows after them start. Null at the end. */
export type Page<Row, Cursor> = Readonly<{ rows: readonly Row[]; next: Cursor | null }>;

const CAPTURES_PER_PAGE = 50;
/** Four screens of them. Each has to be read to be confirmed, and again for its snippet. */
const HITS_PER_PAGE = 20;
/** Six bits of each filter among 10,000 captures, and more among fewer. */
const EFFORT_PER_TERM = 1800;

export async function listCaptures(
  archive: Archive,
  listing: Listing,
  after: ListPosition | null = null
): Promise<Page<ListedCapture, ListPosition>> {
  const size = listing.search ? HITS_PER_PAGE : CAPTURES_PER_PAGE;
  const rows = await archive.withStore(({ listings }) => listings.page(listing, after, size));
  const last = rows[size - 1];
  if (!last) return { rows, next: null };
  return { rows, next: { seq: last.seq, sortKey: last.sortKey, capturedAt: last.capturedAt } };
}

/** Every capture of a listing, in its order. */
export const listIds = (archive: Archive, listing: Listing): Promise<string[]> =>
  archive.withStore(({ listings }) => listings.ids(listing));

/**
 * For each capture, how many of these folded terms its text may hold. The filters alone answer, so
 * a count can be too high but never too low. A capture whose text is still unread is left out.
 */
export function candidatesFor(
  archive: Archive,
  terms: readonly string[]
): Promise<Map<string, number>> {
  return archive.withStore(async ({ content }) => {
    const counts = new Map<string, number>();
    for (const term of terms) {
      const candidates = await content.candidates([term], async () => []);
      await candidates.narrow(EFFORT_PER_TERM);
      for (const id of candidates) counts.set(id, (counts.get(id) ?? 0) + 1);
    }
    return counts;
  });
}

export const loadTotals = (archive: Archive): Promise<Totals> =>
  archive.withStore(({ catalogue }) => catalogue.totals());
