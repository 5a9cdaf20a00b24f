import type { Totals } from '../../db/repositories/captures';
import type { ListedLink } from '../../domain/capture/capture';
import type { ListedCapture, Listing, ListPosition } from '../../domain/search/listing';
import type { Archive } from '../archive';

/** Some rows of a long list, and where the rows after them start. Null at the end. */
export type Page<Row, Cursor> = Readonly<{ rows: readonly Row[]; next: Cursor | null }>;

const CAPTURES_PER_PAGE = 50;
const PARTS_PER_PAGE = 16;
const LINKS_PER_PAGE = 200;

function numberedPage<Row>(rows: Row[], start: number, size: number): Page<Row, number> {
  return { rows, next: rows.length === size ? start + size : null };
}

export async function listCaptures(
  { store }: Archive,
  listing: Listing,
  after: ListPosition | null = null
): Promise<Page<ListedCapture, ListPosition>> {
  const rows = await store.listings.page(listing, after, CAPTURES_PER_PAGE);
  const last = rows[CAPTURES_PER_PAGE - 1];
  if (!last) return { rows, next: null };
  return { rows, next: { seq: last.seq, sortKey: last.sortKey, capturedAt: last.capturedAt } };
}

export async function readText(
  { store }: Archive,
  id: string,
  start = 0
): Promise<Page<string, number>> {
  const parts = await store.content.textParts(id, start, PARTS_PER_PAGE);
  return numberedPage(parts, start, PARTS_PER_PAGE);
}

export async function readLinks(
  { store }: Archive,
  id: string,
  start = 0
): Promise<Page<ListedLink, number>> {
  return numberedPage(await store.content.links(id, start, LINKS_PER_PAGE), start, LINKS_PER_PAGE);
}

export const loadTotals = ({ store }: Archive): Promise<Totals> => store.captures.totals();
