import type { SqlConnection } from '../../domain/sql';
import { INTEGER } from '../fragments';
import { firstPartId, lastPartId, leadingCharacters, OVERLAP, PART_BITS } from './parts';

/** Captures from `low` to `high` by `seq`, both included, to be read from one end. */
export type SeqRange = Readonly<{ low: number; high: number; ascending: boolean }>;

export type Probe = Readonly<{
  term: string;
  /** Every capture whose page, title or domain holds the term, as far as the probe went. */
  seqs: readonly number[];
  /** The `seq` at which the probe filled and stopped, or null if it covered the whole range. */
  stoppedAt: number | null;
  /** False if only the start of a long term was looked up, so that `seqs` must be checked. */
  exact: boolean;
}>;

const TRIGRAM_LENGTH = 3;
const MAX_SHORT_TERM_OCCURRENCES = 10_000;

/** A short term begins the trigrams in one range. Null where it is too common to list that way. */
async function probeShortTerm(db: SqlConnection, term: string): Promise<Probe | null> {
  const [row] = await db.query<{ occurrences: number; seqs: string }>(
    `SELECT count(*) AS occurrences, json_group_array(DISTINCT doc >> ${PART_BITS}) AS seqs
    FROM (SELECT doc FROM search_trigrams WHERE term >= ? AND term <= ?
      LIMIT ${MAX_SHORT_TERM_OCCURRENCES})`,
    [term, `${term}\u{10ffff}\u{10ffff}`]
  );
  if (!row || row.occurrences === MAX_SHORT_TERM_OCCURRENCES) return null;
  return { term, seqs: JSON.parse(row.seqs) as number[], stoppedAt: null, exact: true };
}

/** Asks the index for the first `limit` captures in a range that hold a term. */
export async function probe(
  db: SqlConnection,
  term: string,
  range: SeqRange,
  limit: number
): Promise<Probe | null> {
  const characters = leadingCharacters(term, OVERLAP);
  if (characters.length < TRIGRAM_LENGTH) return probeShortTerm(db, term);
  const start = characters.join('');
  const rows = await db.query<{ seq: number }>(
    `SELECT DISTINCT rowid >> ${PART_BITS} AS seq FROM search_index
    WHERE search_index MATCH ? AND rowid BETWEEN ${firstPartId(INTEGER)} AND ${lastPartId(INTEGER)}
    ORDER BY rowid ${range.ascending ? 'ASC' : 'DESC'} LIMIT ${INTEGER}`,
    [`"${start.replace(/"/g, '""')}"`, range.low, range.high, limit]
  );
  const seqs = rows.map((row) => row.seq);
  return { term, seqs, stoppedAt: seqs[limit - 1] ?? null, exact: start === term };
}

const MAX_TERMS_PROBED = 4;

/** Probes the longest terms and keeps the one that rules out the most captures. */
export async function probeRarest(
  db: SqlConnection,
  terms: readonly string[],
  range: SeqRange,
  limit: number
): Promise<Probe | null> {
  const reach = (found: Probe | null): number =>
    found?.stoppedAt ? found.stoppedAt * (range.ascending ? 1 : -1) : -Infinity;
  let rarest: Probe | null = null;
  for (const term of terms.slice(0, MAX_TERMS_PROBED)) {
    const found = await probe(db, term, range, limit);
    if (found?.stoppedAt === null) return found;
    if (reach(found) > reach(rarest)) rarest = found;
  }
  return rarest;
}
