import type { ListedCapture, Listing, ListPosition, Sort } from '../../domain/search/listing';
import { parseQuery } from '../../domain/search/query';
import type { SqlConnection } from '../../support/sql';
import { CAPTURE_COLUMNS } from '../fragments';
import { candidateBatches } from '../search/candidates';
import { allOf, type Condition, filterConditions, termConditions } from '../search/conditions';
import { withSnippets } from '../search/excerpts';
import { WHOLE_LIBRARY } from '../search/gramIndex';

/** The column that a sort goes by, if any, and the direction of `seq` within it. */
const ORDERS: Readonly<Record<Sort, Readonly<{ key?: string; ascending: boolean }>>> = {
  newest: { ascending: false },
  oldest: { ascending: true },
  title: { key: 'c.sort_title', ascending: true },
  domain: { key: 'c.domain', ascending: false },
};

/** A few candidates turn out not to match, so the first batch has some to spare. */
const CANDIDATES_PER_HIT = 1.25;

function following(position: ListPosition | null, sort: Sort): Condition[] {
  if (!position) return [];
  const { key, ascending } = ORDERS[sort];
  const bySeq = `c.seq ${ascending ? '>' : '<'} ?`;
  if (!key) return [{ sql: bySeq, params: [position.seq] }];
  const params = [position.sortKey, position.sortKey, position.seq];
  return [{ sql: `${key} >= ? AND (${key} > ? OR ${bySeq})`, params }];
}

export class ListingRepository {
  constructor(private readonly db: SqlConnection) {}

  async page(
    listing: Listing,
    after: ListPosition | null,
    limit: number
  ): Promise<ListedCapture[]> {
    const hits = await this.find(listing, after, limit);
    const { terms } = parseQuery(listing.search ?? '');
    return terms.length > 0 && hits.length > 0 ? withSnippets(this.db, hits, terms) : hits;
  }

  /** The index names the captures that may hold every term, and those are read in order. */
  async find(
    listing: Listing,
    after: ListPosition | null,
    limit: number
  ): Promise<ListedCapture[]> {
    const { sort } = listing;
    const { key, ascending } = ORDERS[sort];
    const query = parseQuery(listing.search ?? '');
    const wanted = [
      ...filterConditions(listing, query),
      ...following(after, sort),
      ...termConditions(query.terms),
    ];
    if (query.terms.length === 0) return this.select(wanted, sort, limit);

    // By title or domain any capture may come first, so the index must name them all. The "+" then
    // has SQLite walk that order, where it would read every candidate and sort them afterwards.
    const stretch = key
      ? WHOLE_LIBRARY
      : { ascending, after: after?.seq, limit: Math.ceil(limit * CANDIDATES_PER_HIT) };
    const sql = `${key ? '+' : ''}c.seq IN (SELECT value FROM json_each(?))`;
    let hits: ListedCapture[] = [];
    for await (const seqs of candidateBatches(this.db, query.terms, stretch)) {
      const conditions = [{ sql, params: [JSON.stringify(seqs)] }, ...wanted];
      hits = hits.concat(await this.select(conditions, sort, limit - hits.length));
      if (hits.length === limit) break;
    }
    return hits;
  }

  private select(
    conditions: readonly Condition[],
    sort: Sort,
    limit: number
  ): Promise<ListedCapture[]> {
    const { key, ascending } = ORDERS[sort];
    const order = `${key ? `${key}, ` : ''}c.seq ${ascending ? 'ASC' : 'DESC'}`;
    const { sql, params } = allOf(conditions);
    return this.db.query(
      `SELECT ${CAPTURE_COLUMNS}, c.seq, ${key ?? "''"} AS sortKey,
        (SELECT count(*) FROM captures WHERE request_url = c.request_url) AS sameUrlCount
      FROM captures c WHERE ${sql} ORDER BY ${order} LIMIT ?`,
      [...params, limit]
    );
  }
}
