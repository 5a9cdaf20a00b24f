import { holds } from './conditions';
import { lookUp, type Stretch, WHOLE_LIBRARY } from './gramIndex';
import type { SqlConnection } from '../../support/sql';
import { termStart } from '../content/blocks';

const MAX_TERMS_ASKED = 8;
/** Reading this many captures costs about as much as asking the index. */
const FEW_CAPTURES = 30;
const GROWTH = 4;

/** The captures that have a term in a note or a tag. */
type Annotated = Readonly<{ term: string; holders: readonly number[] }>;

async function annotatedWith(db: SqlConnection, term: string): Promise<Annotated> {
  const [row] = await db.query<{ seqs: string }>(
    `SELECT json_group_array(capture_seq) AS seqs FROM (
      SELECT capture_seq FROM notes WHERE ${holds('folded', '?1')} UNION ALL
      SELECT capture_seq FROM capture_tags
        WHERE tag_id IN (SELECT id FROM tags WHERE instr(folded, ?1)))`,
    [termStart(term)]
  );
  return { term, holders: JSON.parse(row?.seqs ?? '[]') as number[] };
}

/** Of the captures that have one term in a note or a tag, those that may have the others anywhere. */
async function annotatedCandidates(
  db: SqlConnection,
  annotated: readonly Annotated[],
  isWanted: (seq: number) => boolean
): Promise<number[]> {
  let seqs = annotated.flatMap(({ holders }) => holders.filter(isWanted));
  // The term that the fewest notes hold is likely to rule out the most pages.
  const rarestFirst = [...annotated].sort((a, b) => a.holders.length - b.holders.length);
  for (const { term, holders } of rarestFirst) {
    if (annotated.length === 1 || seqs.length <= FEW_CAPTURES) break;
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
  const annotated = await Promise.all(terms.map((term) => annotatedWith(db, term)));
  const isPast = (seq: number, mark: number): boolean =>
    first.ascending ? seq > mark : seq < mark;
  for (let stretch = first; ;) {
    const { after, limit } = stretch;
    const indexed = await lookUp(db, terms, stretch);
    const last = indexed.length === limit ? indexed[limit - 1] : undefined;
    const inBatch = (seq: number): boolean =>
      (after === undefined || isPast(seq, after)) && (last === undefined || !isPast(seq, last));
    yield indexed.concat(await annotatedCandidates(db, annotated, inBatch));
    if (last === undefined) return;
    stretch = { ...stretch, after: last, limit: limit * GROWTH };
  }
}
