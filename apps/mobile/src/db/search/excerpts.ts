import { collapseSpaces } from '../../domain/search/fold';
import type { ListedCapture } from '../../domain/search/listing';
import { buildSnippet } from '../../domain/search/snippet';
import type { SqlConnection } from '../../domain/sql';
import { firstPartId, lastPartId, leadingCharacters, OVERLAP } from './parts';

type Source = Readonly<{ text: string | null; at: number | null; annotation: string | null }>;

/** Gives each hit a snippet from the first field that holds the longest term. */
export async function withSnippets(
  db: SqlConnection,
  hits: readonly ListedCapture[],
  terms: readonly string[]
): Promise<ListedCapture[]> {
  const term = leadingCharacters(terms[0] ?? '', OVERLAP).join('');
  const sources = await db.query<Source>(
    `SELECT
      t.text || coalesce(
        (SELECT substr(text, 1, ${OVERLAP * 3}) FROM text_parts WHERE id = t.id + 1), '') AS text,
      (SELECT instr(folded, ?2) - 1 FROM search_parts WHERE id = t.id) AS at,
      coalesce(
        (SELECT text FROM notes WHERE capture_seq = hit.value AND instr(folded, ?2)),
        (SELECT 'Tag: ' || name FROM capture_tags JOIN tags ON tags.id = tag_id
          WHERE capture_seq = hit.value AND instr(folded, ?2))) AS annotation
    FROM json_each(?1) hit LEFT JOIN text_parts t ON t.id = (SELECT id FROM search_parts
      WHERE id > ${firstPartId('hit.value')} AND id <= ${lastPartId('hit.value')}
        AND instr(folded, ?2) ORDER BY id LIMIT 1)
    ORDER BY hit.key`,
    [JSON.stringify(hits.map((hit) => hit.seq)), term]
  );
  return hits.map((hit, index) => {
    const { text, at, annotation } = sources[index] ?? {};
    const labels = [hit.title, hit.domain].filter(Boolean).join(' · ');
    const source = text ?? collapseSpaces(annotation ?? labels);
    return { ...hit, snippet: buildSnippet(source, [term, ...terms], at ?? 0) };
  });
}
