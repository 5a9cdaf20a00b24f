import type { SqlConnection } from '../../domain/sql';
import { partsOf } from './parts';

const SAMPLE_SIZE = 24;
const COMMON_IN_SAMPLE = 6;
/** No more of a capture than this is read for the sample, however long it is. */
const SAMPLED_PARTS = 16;

/**
 * The terms that a quarter of the library seems to hold, going by evenly spaced captures. Reading
 * finds a page of those sooner than the index can list them all. A wrong guess only costs time.
 */
export async function commonTerms(db: SqlConnection, terms: readonly string[]): Promise<string[]> {
  if (terms.length === 0) return [];
  const rows = await db.query<{ term: string }>(
    `WITH RECURSIVE steps (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM steps WHERE n < ${SAMPLE_SIZE}),
      sample AS MATERIALIZED (SELECT DISTINCT (SELECT min(seq) FROM captures
        WHERE seq >= (SELECT max(seq) FROM captures) * n / ${SAMPLE_SIZE}) AS seq FROM steps)
    SELECT value AS term FROM json_each(?) wanted WHERE ${COMMON_IN_SAMPLE} <= (
      SELECT count(*) FROM sample WHERE EXISTS (
        SELECT 1 FROM search_parts
        WHERE id ${partsOf('seq', SAMPLED_PARTS)} AND instr(folded, wanted.value)))`,
    [JSON.stringify(terms)]
  );
  return rows.map((row) => row.term);
}
