import type { Totals } from '../../db/catalogue/catalogue';
import type { ListedLink } from '../../domain/capture/capture';
import { plainText } from '../../domain/extraction/blocks';
import type { ListedCapture, Listing, ListPosition } from '../../domain/search/listing';
import type { Archive } from '../archive';
import { withContent } from '../storage/deriveContent';

/** Some rows of a long list, and where the rows after them start. Null at the end. */
export type Page<Row, Cursor> = Readonly<{ rows: readonly Row[]; next: Cursor | null }>;

const CAPTURES_PER_PAGE = 50;

export async function listCaptures(
  archive: Archive,
  listing: Listing,
  after: ListPosition | null = null
): Promise<Page<ListedCapture, ListPosition>> {
  const rows = await archive.withStore(({ listings }) =>
    listings.page(listing, after, CAPTURES_PER_PAGE)
  );
  const last = rows[CAPTURES_PER_PAGE - 1];
  if (!last) return { rows, next: null };
  return { rows, next: { seq: last.seq, sortKey: last.sortKey, capturedAt: last.capturedAt } };
}

export async function readText(
  archive: Archive,
  id: string,
  _start = 0
): Promise<Page<string, number>> {
  const stored = await withContent(archive, id, ({ content }) => content.read(id));
  return { rows: [...plainText(stored?.blocks ?? [])], next: null };
}

export async function readLinks(
  archive: Archive,
  id: string,
  _start = 0
): Promise<Page<ListedLink, number>> {
  const stored = await withContent(archive, id, ({ content }) => content.read(id));
  const links = [...(stored?.links ?? [])];
  return {
    rows: links.map((link, position) => ({ ...link, position, timesCaptured: 0 })),
    next: null,
  };
}

export const loadTotals = (archive: Archive): Promise<Totals> =>
  archive.withStore(({ catalogue }) => catalogue.totals());
