import type { SqlConnection } from '../../domain/sql';
import { lookUp, type Stretch, WHOLE_LIBRARY } from './gramIndex';

const MAX_TERMS_ASKED = 8;
/** Reading this many captures costs about as much as asking the index. */
const FEW_CAPTURES = 25;
const GROWTH = 4;

async function annotatedWith(db: SqlConnection, term: string): Promise<number[]> {
  const [row] = await db.query<{ seqs: string }>(
    `SELECT json_group_array(capture_seq) AS seqs FROM (
      SELECT capture_seq FROM notes WHERE instr(folded, ?1) UNION ALL
      SELECT capture_seq FROM capture_tags
        WHERE tag_id IN (SELECT id FROM tags WHERE instr(folded, ?1)))`,
    [term]
  );
  return JSON.parse(row?.seqs ?? '[]') as number[];
}

/** The captures that have a term in a note or a tag, and may have the others anywhere. */
async function annotatedCandidates(db: SqlConnection, terms: readonly string[]): Promise<number[]> {
  const annotated = await Promise.all(
    terms.map(async (term) => ({ term, holders: await annotatedWith(db, term) }))
  );
  let seqs = annotated.flatMap(({ holders }) => holders);
  // The term that the fewest notes hold is likely to rule out the most pages.
  for (const { term, holders } of annotated.sort((a, b) => a.holders.length - b.holders.length)) {
    if (terms.length === 1 || seqs.length <= FEW_CAPTURES) break;
    const holding = new Set(holders.concat(await lookUp(db, [term], WHOLE_LIBRARY)));
    seqs = seqs.filter((seq) => holding.has(seq));
  }
  return seqs;
}

/**
 * The `seq` of every capture that may hold all the terms, in growing batches from the start of a
 * stretch. A batch is in no order of its own.
 */
export async function* candidateBatches(
  db: SqlConnection,
  allTerms: readonly string[],
  first: Stretch
): AsyncGenerator<number[]> {
  const terms = allTerms.slice(0, MAX_TERMS_ASKED);
  const annotated = await annotatedCandidates(db, terms);
  const isPast = (seq: number, mark: number): boolean =>
    first.ascending ? seq > mark : seq < mark;
  for (let stretch = first; ;) {
    const { after, limit } = stretch;
    const indexed = await lookUp(db, terms, stretch);
    const last = indexed.length === limit ? indexed[limit - 1] : undefined;
    const inBatch = (seq: number): boolean =>
      (after === undefined || isPast(seq, after)) && (last === undefined || !isPast(seq, last));
    yield indexed.concat(annotated.filter(inBatch));
    if (last === undefined) return;
    stretch = { ...stretch, after: last, limit: limit * GROWTH };
  }
}
