import type { ListedCapture, Listing, ListPosition, Sort } from '../../domain/search/listing';
import { parseQuery } from '../../domain/search/query';
import type { SqlConnection } from '../../domain/sql';
import { CAPTURE_COLUMNS, INTEGER } from '../fragments';
import {
  allOf,
  type Condition,
  filterConditions,
  foundOrAnnotated,
  termConditions,
} from '../search/conditions';
import { commonTerms } from '../search/commonTerms';
import { withSnippets } from '../search/excerpts';
import { isShort, probe, probeRarest, type SeqRange, UNLIMITED } from '../search/probe';

/** The column that a sort goes by, if any, and the direction of `seq` within it. */
const ORDERS: Readonly<Record<Sort, Readonly<{ key?: string; ascending: boolean }>>> = {
  newest: { ascending: false },
  oldest: { ascending: true },
  title: { key: 'c.sort_title', ascending: true },
  domain: { key: 'c.domain', ascending: false },
};

const LAST_SEQ = 2 ** 38;

/** Filters that leave fewer captures than this are quicker to read than the index is to ask. */
const FEW_CAPTURES = 100;

function following(position: ListPosition | null, sort: Sort): Condition[] {
  if (!position) return [];
  const { key, ascending } = ORDERS[sort];
  const bySeq = `c.seq ${ascending ? '>' : '<'} ?`;
  if (!key) return [{ sql: bySeq, params: [position.seq] }];
  const params = [position.sortKey, position.sortKey, position.seq];
  return [{ sql: `${key} >= ? AND (${key} > ? OR ${bySeq})`, params }];
}

function rangeAfter(seq: number | undefined, ascending: boolean): SeqRange {
  return ascending
    ? { ascending, low: (seq ?? 0) + 1, high: LAST_SEQ }
    : { ascending, low: 0, high: (seq ?? LAST_SEQ) - 1 };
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

  /** The index lists the captures that hold the rarest term. Those are read for the others. */
  async find(
    listing: Listing,
    after: ListPosition | null,
    limit: number
  ): Promise<ListedCapture[]> {
    const { sort } = listing;
    const { key, ascending } = ORDERS[sort];
    const query = parseQuery(listing.search ?? '');
    const filters = filterConditions(listing, query);
    const wanted = [...filters, ...following(after, sort)];

    let range = rangeAfter(key ? undefined : after?.seq, ascending);
    // By title or domain any capture may come first, so the index must list them all.
    let batchSize = key ? UNLIMITED : limit;
    const indexed = await this.worthLookingUp(query.terms, filters, sort);
    let found = await probeRarest(this.db, indexed, range, batchSize);
    if (!found) {
      return this.select([...wanted, ...termConditions(query.terms)], sort, limit);
    }

    const settled = found.exact ? found.term : null;
    wanted.push(...termConditions(query.terms.filter((term) => term !== settled)));
    let hits: ListedCapture[] = [];
    while (found) {
      const { stoppedAt, seqs, term } = found;
      const [low, high] = ascending
        ? [range.low, stoppedAt ?? range.high]
        : [stoppedAt ?? range.low, range.high];
      // The "+" keeps SQLite to the listed captures, where it might have walked the whole range.
      const within = { sql: '+c.seq BETWEEN ? AND ?', params: [low, high] };
      const conditions = [foundOrAnnotated(seqs, term), within, ...wanted];
      hits = hits.concat(await this.select(conditions, sort, limit - hits.length));
      if (stoppedAt === null || hits.length === limit) break;
      range = rangeAfter(stoppedAt, ascending);
      batchSize *= 2;
      found = await probe(this.db, term, range, batchSize);
    }
    return hits;
  }

  /** The index can stop early only for a term of trigram length, and only in order of capture. */
  private async worthLookingUp(
    terms: readonly string[],
    filters: readonly Condition[],
    sort: Sort
  ): Promise<readonly string[]> {
    if (terms.length === 0 || (await this.leavesFew(filters))) return [];
    const common = await commonTerms(this.db, ORDERS[sort].key ? terms : terms.filter(isShort));
    return terms.filter((term) => !common.includes(term));
  }

  private async leavesFew(filters: readonly Condition[]): Promise<boolean> {
    if (filters.length === 0) return false;
    const { sql, params } = allOf(filters);
    const further = await this.db.query(
      `SELECT 1 FROM captures c WHERE ${sql} LIMIT 1 OFFSET ${FEW_CAPTURES}`,
      params
    );
    return further.length === 0;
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
      FROM captures c WHERE ${sql} ORDER BY ${order} LIMIT ${INTEGER}`,
      [...params, limit]
    );
  }
}
