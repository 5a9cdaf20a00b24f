import type { ListPosition, Sort } from '../../domain/search/listing';
import type { SqlConnection } from '../../support/sql';

export type Placed = ListPosition & Readonly<{ id: string }>;

/** Up to this many captures are named to SQLite. More are met soon enough by walking the order. */
const MOST_NAMED = 800;
const GROWTH = 4;

/** At most `?4` captures after the position `?1, ?2, ?3`, and among the ids in `?5` if it is given. */
const AFTER: Readonly<Record<Sort, string>> = {
  newest: `SELECT id, seq, captured_at AS capturedAt, '' AS sortKey FROM captures
    WHERE (captured_at, seq) < (?2, ?3) AND (?5 IS NULL OR +seq IN named)
    ORDER BY captured_at DESC, seq DESC LIMIT ?4`,
  oldest: `SELECT id, seq, captured_at AS capturedAt, '' AS sortKey FROM captures
    WHERE (captured_at, seq) > (?2, ?3) AND (?5 IS NULL OR +seq IN named)
    ORDER BY captured_at, seq LIMIT ?4`,
  title: `SELECT id, seq, captured_at AS capturedAt, sort_title AS sortKey FROM captures
    WHERE (sort_title, seq) > (?1, ?3) AND (?5 IS NULL OR +seq IN named)
    ORDER BY sort_title, seq LIMIT ?4`,
  domain: `SELECT id, seq, captured_at AS capturedAt, sort_domain AS sortKey FROM captures
    WHERE sort_domain >= ?1 AND (sort_domain > ?1 OR (captured_at, seq) < (?2, ?3))
      AND (?5 IS NULL OR +seq IN named)
    ORDER BY sort_domain, captured_at DESC, seq DESC LIMIT ?4`,
};
const NAMED =
  'WITH named AS (SELECT seq FROM captures WHERE id IN (SELECT value FROM json_each(?5)))';

function startOf(sort: Sort): ListPosition {
  const capturedAt = sort === 'oldest' ? Number.MIN_SAFE_INTEGER : Number.MAX_SAFE_INTEGER;
  return { sortKey: '', capturedAt, seq: Number.MIN_SAFE_INTEGER };
}

/** The captures after a position, in growing batches. `among` is null for the whole library. */
export async function* inOrder(
  db: SqlConnection,
  sort: Sort,
  after: ListPosition | null,
  among: ReadonlySet<string> | null,
  firstSize: number
): AsyncGenerator<Placed[]> {
  if (among?.size === 0) return;
  const named = among && among.size <= MOST_NAMED ? JSON.stringify([...among]) : null;
  let from: ListPosition | undefined = after ?? startOf(sort);
  for (let size = firstSize; from; size *= GROWTH) {
    const params = [from.sortKey, from.capturedAt, from.seq, size, named];
    const batch: Placed[] = await db.query(`${NAMED} ${AFTER[sort]}`, params);
    yield among ? batch.filter(({ id }) => among.has(id)) : batch;
    from = batch[size - 1];
  }
}
