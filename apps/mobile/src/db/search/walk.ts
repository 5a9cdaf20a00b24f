import type { ListPosition, Sort } from '../../domain/search/listing';
import type { SqlConnection } from '../../support/sql';

export type Placed = ListPosition & Readonly<{ id: string }>;

export type IdSet = Pick<ReadonlySet<string>, 'has' | 'size'> & Iterable<string>;

const LONGEST_STRETCH = 2000;

const NAMED = 'SELECT seq FROM captures WHERE id IN (SELECT value FROM json_each(?5))';

/** At most `?4` captures after the position `?1, ?2, ?3`, and among the ids in `?5` if it is given. */
const AFTER: Readonly<Record<Sort, string>> = {
  newest: `SELECT id, seq, captured_at AS capturedAt, '' AS sortKey FROM captures
    WHERE (captured_at, seq) < (?2, ?3) AND (?5 IS NULL OR +seq IN (${NAMED}))
    ORDER BY captured_at DESC, seq DESC LIMIT ?4`,
  oldest: `SELECT id, seq, captured_at AS capturedAt, '' AS sortKey FROM captures
    WHERE (captured_at, seq) > (?2, ?3) AND (?5 IS NULL OR +seq IN (${NAMED}))
    ORDER BY captured_at, seq LIMIT ?4`,
  title: `SELECT id, seq, captured_at AS capturedAt, sort_title AS sortKey FROM captures
    WHERE (sort_title, seq) > (?1, ?3) AND (?5 IS NULL OR +seq IN (${NAMED}))
    ORDER BY sort_title, seq LIMIT ?4`,
  domain: `SELECT id, seq, captured_at AS capturedAt, sort_domain AS sortKey FROM captures
    WHERE sort_domain >= ?1 AND (sort_domain > ?1 OR (captured_at, seq) < (?2, ?3))
      AND (?5 IS NULL OR +seq IN (${NAMED}))
    ORDER BY sort_domain, captured_at DESC, seq DESC LIMIT ?4`,
};

function startOf(sort: Sort): ListPosition {
  const capturedAt = sort === 'oldest' ? Number.MIN_SAFE_INTEGER : Number.MAX_SAFE_INTEGER;
  return { sortKey: '', capturedAt, seq: Number.MIN_SAFE_INTEGER };
}

/** Goes through the library in the order of a sort, a stretch at a time. */
export class Walk {
  private from: ListPosition | undefined;

  constructor(
    private readonly db: SqlConnection,
    private readonly sort: Sort,
    after: ListPosition | null
  ) {
    this.from = after ?? startOf(sort);
  }

  get isOver(): boolean {
    return !this.from;
  }

  /** About `count` more captures, or fewer, of those in `among`. Null is the whole library. */
  async next(among: IdSet | null, count: number): Promise<Placed[]> {
    const { from } = this;
    this.from = undefined;
    if (!from || among?.size === 0) return [];
    const total = among ? await countCaptures(this.db) : 0;
    const toWalk = among ? count * Math.max(1, total / among.size) : count;
    // Whichever is less: the captures to name to SQLite, or the rows to walk to meet enough of them.
    const named = among && among.size < toWalk ? JSON.stringify([...among]) : null;
    const size = Math.ceil(
      named ? Math.min(count, among?.size ?? 0) + 1 : Math.min(toWalk, LONGEST_STRETCH)
    );
    const params = [from.sortKey, from.capturedAt, from.seq, size, named];
    const stretch = await this.db.query<Placed>(AFTER[this.sort], params);
    this.from = stretch[size - 1];
    return among ? stretch.filter(({ id }) => among.has(id)) : stretch;
  }
}

export async function countCaptures(db: SqlConnection): Promise<number> {
  const [row] = await db.query<{ count: number }>('SELECT count(*) AS count FROM captures');
  return row?.count ?? 0;
}
