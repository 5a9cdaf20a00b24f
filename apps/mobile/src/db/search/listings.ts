import { allowedBy } from './restrictions';
import { TermSearch } from './termSearch';
import { UnreadLabels } from './unreadLabels';
import { type Placed, Walk } from './walk';
import { snippetOutsidePage, type Writings } from '../../domain/search/hitSnippet';
import type { ListedCapture, Listing, ListPosition } from '../../domain/search/listing';
import { parseQuery } from '../../domain/search/query';
import { buildSnippet, type SnippetPiece } from '../../domain/search/snippet';
import type { SqlConnection } from '../../support/sql';
import { type CaptureRow, toCapture } from '../catalogue/rows';
import type { ContentStore } from '../content/contentStore';

/** Lists and searches the library, across both databases. */
export class Listings {
  private readonly unread: UnreadLabels;

  constructor(
    private readonly catalogue: SqlConnection,
    private readonly content: ContentStore
  ) {
    this.unread = new UnreadLabels(catalogue, content);
  }

  /** Like `find`, with a snippet for each hit of a search. */
  async page(
    listing: Listing,
    after: ListPosition | null,
    limit: number
  ): Promise<ListedCapture[]> {
    const hits = await this.find(listing, after, limit);
    const { terms, together } = parseQuery(listing.search ?? '');
    if (terms.length === 0) return hits;
    const snippets = new Map<string, SnippetPiece[] | null>();
    let rest = hits.map(({ id }) => id);
    for (const lead of new Set([together, ...terms.slice(0, 1)])) {
      if (rest.length === 0) break;
      for (const [id, excerpt] of await this.content.search.excerpts(rest, lead)) {
        snippets.set(id, buildSnippet(excerpt, lead, terms));
      }
      rest = rest.filter((id) => !snippets.get(id));
    }
    const writings = await this.writings(rest);
    return hits.map((hit) => ({
      ...hit,
      snippet: snippets.get(hit.id) ?? snippetOutsidePage(hit, writings.get(hit.id), terms),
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
  async timesCaptured(): Promise<Map<string, number>> {
    const [row] = await this.catalogue.query<{ counts: string }>(
      `SELECT json_group_array(json_array(address, count)) AS counts FROM (
        SELECT address, count(*) AS count FROM (
          SELECT address FROM captures
          UNION ALL SELECT redirected_to FROM captures WHERE redirected_to IS NOT NULL)
        GROUP BY address)`
    );
    return new Map(JSON.parse(row?.counts ?? '[]') as [string, number][]);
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
    return (await this.places(listing, null, Infinity)).map(({ id }) => id);
  }

  private async places(
    listing: Listing,
    after: ListPosition | null,
    limit: number
  ): Promise<Placed[]> {
    const { catalogue, content } = this;
    const query = parseQuery(listing.search ?? '');
    const allowed = await allowedBy(catalogue, listing, query);
    const walk = new Walk(catalogue, listing.sort, after);
    if (query.terms.length > 0) {
      const search = new TermSearch(catalogue, content, query.terms, await this.unread.load());
      return search.first(walk, allowed, limit);
    }
    let found: Placed[] = [];
    for (let size = limit; !walk.isOver && found.length < limit; size *= 2) {
      found = found.concat(await walk.next(allowed, size));
    }
    return found.slice(0, limit);
  }
}
