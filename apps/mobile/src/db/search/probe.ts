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
const MAX_SHORT_TERM_OCCURRENCES = 25_000;

/** As SQLite's LIMIT takes it. */
export const UNLIMITED = -1;

export const isShort = (term: string): boolean =>
  leadingCharacters(term, TRIGRAM_LENGTH).length < TRIGRAM_LENGTH;

/** A short term begins the trigrams in one range. Null where it is too common to list that way. */
async function probeShortTerm(db: SqlConnection, term: string, cap: number): Promise<Probe | null> {
  const [row] = await db.query<{ occurrences: number; seqs: string }>(
    `SELECT count(*) AS occurrences, json_group_array(DISTINCT doc >> ${PART_BITS}) AS seqs
    FROM (SELECT doc FROM search_trigrams WHERE term >= ? AND term <= ?
      LIMIT ${cap})`,
    [term, `${term}\u{10ffff}\u{10ffff}`]
  );
  if (!row || row.occurrences === cap) return null;
  return { term, seqs: JSON.parse(row.seqs) as number[], stoppedAt: null, exact: true };
}

/** Asks the index for the first `limit` captures in a range that hold a term. */
export async function probe(
  db: SqlConnection,
  term: string,
  range: SeqRange,
  limit: number
): Promise<Probe | null> {
  if (isShort(term)) {
    return probeShortTerm(db, term, limit === UNLIMITED ? limit : MAX_SHORT_TERM_OCCURRENCES);
  }
  const start = leadingCharacters(term, OVERLAP).join('');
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
/** Reading this many captures costs less than another probe. */
const FEW_HITS = 100;

/** Probes the longest terms and keeps the one that rules out the most captures. */
export async function probeRarest(
  db: SqlConnection,
  terms: readonly string[],
  range: SeqRange,
  limit: number
): Promise<Probe | null> {
  function reach(found: Probe | null): number {
    if (!found) return -Infinity;
    if (found.stoppedAt === null) return Number.MAX_SAFE_INTEGER - found.seqs.length;
    return range.ascending ? found.stoppedAt : -found.stoppedAt;
  }
  let rarest: Probe | null = null;
  for (const term of terms.slice(0, MAX_TERMS_PROBED)) {
    const found = await probe(db, term, range, limit);
    if (found?.stoppedAt === null && found.seqs.length < FEW_HITS) return found;
    if (reach(found) > reach(rarest)) rarest = found;
  }
  return rarest;
}
