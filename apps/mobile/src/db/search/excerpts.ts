import { noteHolding, tagsHolding } from './conditions';
import type { ListedCapture } from '../../domain/search/listing';
import { buildSnippet } from '../../domain/search/snippet';
import type { SqlConnection } from '../../support/sql';
import { oneLine } from '../../support/whitespace';
import { blocksOf, OVERLAP, termStart } from '../content/blocks';

type Source = Readonly<{ text: string | null; at: number | null; annotation: string | null }>;

/** A match this near the end of its part needs as much of the next one. */
const RUN_ON = OVERLAP * 3;

/** The block and offset of a hit's first match. "LIMIT -1" has SQLite run `instr` only once. */
const FIRST_MATCH = `SELECT json_array(id, at) FROM (
  SELECT id, instr(folded, ?2) - 1 AS at FROM text_blocks WHERE id ${blocksOf('hit.value')}
  ORDER BY id LIMIT -1) WHERE at >= 0 LIMIT 1`;

const NEXT_PART = `coalesce(b.parts ->> (part.key + 1),
  (SELECT parts ->> 0 FROM text_blocks WHERE id = b.id + 1), '')`;

/** For each `seq` in `?1`, the part of its text and the note or tag that hold the term `?2`. */
const SOURCES = `WITH matches AS MATERIALIZED (
    SELECT key AS place, value AS seq, (${FIRST_MATCH}) AS found FROM json_each(?1) hit)
  SELECT
    (b.parts ->> part.key) || iif(b.starts ->> (part.key + 1) > (found ->> 1) + ${RUN_ON},
      '', substr(${NEXT_PART}, 1, ${RUN_ON})) AS text,
    (found ->> 1) - part.value AS at,
    coalesce(
      (SELECT text ${noteHolding('seq', '?2')}),
      (SELECT 'Tag: ' || name ${tagsHolding('seq', '?2')})) AS annotation
  FROM matches LEFT JOIN text_blocks b ON b.id = found ->> 0
    LEFT JOIN json_each(b.starts) part ON part.value <= found ->> 1
      AND coalesce(b.starts ->> (part.key + 1) > found ->> 1, TRUE)
  ORDER BY place`;

/** Gives each hit a snippet from the first field that holds the longest term. */
export async function withSnippets(
  db: SqlConnection,
  hits: readonly ListedCapture[],
  terms: readonly string[]
): Promise<ListedCapture[]> {
  const term = termStart(terms[0] ?? '');
  const sources = await db.query<Source>(SOURCES, [
    JSON.stringify(hits.map((hit) => hit.seq)),
    term,
  ]);
  return hits.map((hit, index) => {
    const { text, annotation } = sources[index] ?? {};
    const labels = [hit.title, hit.domain].filter(Boolean).join(' · ');
    const source = text ?? oneLine(annotation ?? labels);
    return { ...hit, snippet: buildSnippet(source, [term, ...terms]) ?? undefined };
  });
}
