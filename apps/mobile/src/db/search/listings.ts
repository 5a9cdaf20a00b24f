import { inOrder, type Placed } from './inOrder';
import { allowedBy, narrow } from './restrictions';
import { TermSearch } from './termSearch';
import { snippetOfHit, type Writings } from '../../domain/search/hitSnippet';
import type { ListedCapture, Listing, ListPosition } from '../../domain/search/listing';
import { parseQuery } from '../../domain/search/query';
import type { SqlConnection } from '../../support/sql';
import { withoutFragment } from '../../support/urls';
import { type CaptureRow, toCapture } from '../catalogue/rows';
import type { ContentStore } from '../content/contentStore';

const LARGEST_FIRST_BATCH = 2000;

/** Lists and searches the library, across both databases. */
export class Listings {
  constructor(
    private readonly catalogue: SqlConnection,
    private readonly content: ContentStore
  ) {}

  /** Like `find`, with a snippet for each hit of a search. */
  async page(
    listing: Listing,
    after: ListPosition | null,
    limit: number
  ): Promise<ListedCapture[]> {
    const hits = await this.find(listing, after, limit);
    const { terms } = parseQuery(listing.search ?? '');
    if (terms.length === 0 || hits.length === 0) return hits;
    const ids = hits.map(({ id }) => id);
    const excerpts = await this.content.search.excerpts(ids, terms[0] ?? '');
    const writings = await this.writings(ids.filter((_, index) => excerpts[index] === null));
    return hits.map((hit, index) => ({
      ...hit,
      snippet: snippetOfHit(hit, excerpts[index] ?? null, writings.get(hit.id), terms),
    }));
  }

  async writings(ids: readonly string[]): Promise<Map<string, Writings>> {
    const rows = await this.catalogue.query<{ id: string; rest: string }>(
      'SELECT id, rest FROM captures WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(ids)]
    );
    return new Map(rows.map(({ id, rest }) => [id, JSON.parse(rest) as Writings]));
  }

  /** How many captures there are of each address, whether it was asked for or redirected to. */
  async timesCaptured(urls: readonly string[]): Promise<number[]> {
    const rows = await this.catalogue.query<{ count: number }>(
      `SELECT (SELECT count(*) FROM captures WHERE address = value OR redirected_to = value) AS count
      FROM json_each(?)`,
      [JSON.stringify(urls.map(withoutFragment))]
    );
    return rows.map(({ count }) => count);
  }

  async find(
    listing: Listing,
    after: ListPosition | null,
    limit: number
  ): Promise<ListedCapture[]> {
    const places = await this.places(listing, after, limit);
    const rows = await this.catalogue.query<CaptureRow & { sameUrlCount: number }>(
      `SELECT *, (SELECT count(*) FROM captures WHERE address = listed.address) AS sameUrlCount
      FROM capture_rows listed WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(places.map(({ id }) => id))]
    );
    const byId = new Map(rows.map((row) => [row.id, row]));
    return places.flatMap((place) => {
      const row = byId.get(place.id);
      return row ? { ...toCapture(row), ...place, sameUrlCount: row.sameUrlCount } : [];
    });
  }

  /** Every capture of a listing, in its order. */
  async ids(listing: Listing): Promise<string[]> {
    return (await this.places(listing, null, Number.MAX_SAFE_INTEGER)).map(({ id }) => id);
  }

  /** The filters name the captures that may hold every term, and those are read in order. */
  private async places(
    listing: Listing,
    after: ListPosition | null,
    limit: number
  ): Promise<Placed[]> {
    const query = parseQuery(listing.search ?? '');
    const allowed = await allowedBy(this.catalogue, listing, query);
    const search =
      query.terms.length > 0 && (await TermSearch.start(this.catalogue, this.content, query.terms));
    const among = search ? narrow(allowed, await search.candidates()) : allowed;
    const size = Math.min(limit, LARGEST_FIRST_BATCH);
    let found: Placed[] = [];
    for await (const batch of inOrder(this.catalogue, listing.sort, after, among, size)) {
      const [ids, room] = [batch.map(({ id }) => id), limit - found.length];
      const hits = new Set(search ? await search.confirm(ids, room) : ids.slice(0, room));
      found = found.concat(batch.filter(({ id }) => hits.has(id)));
      if (found.length === limit) break;
    }
    return found;
  }
}
