import { collapseSpaces } from '../../domain/search/fold';
import type { ListedCapture } from '../../domain/search/listing';
import { buildSnippet } from '../../domain/search/snippet';
import type { SqlConnection } from '../../domain/sql';
import { firstPartId, lastPartId, leadingCharacters, OVERLAP } from './parts';

/** Gives each hit a snippet from the first field that holds the longest term. */
export async function withSnippets(
  db: SqlConnection,
  hits: readonly ListedCapture[],
  terms: readonly string[]
): Promise<ListedCapture[]> {
  const term = leadingCharacters(terms[0] ?? '', OVERLAP).join('');
  const sources = await db.query<{ text: string | null; annotation: string | null }>(
    `SELECT
      (SELECT t.text || coalesce(
          (SELECT substr(text, 1, ${OVERLAP * 3}) FROM text_parts WHERE id = s.id + 1), '')
        FROM search_parts s JOIN text_parts t USING (id)
        WHERE s.id > ${firstPartId('hit.value')} AND s.id <= ${lastPartId('hit.value')}
          AND instr(s.folded, ?2) ORDER BY s.id LIMIT 1) AS text,
      coalesce(
        (SELECT text FROM notes WHERE capture_seq = hit.value AND instr(folded, ?2)),
        (SELECT 'Tag: ' || name FROM capture_tags JOIN tags ON tags.id = tag_id
          WHERE capture_seq = hit.value AND instr(folded, ?2))) AS annotation
    FROM json_each(?1) hit ORDER BY hit.key`,
    [JSON.stringify(hits.map((hit) => hit.seq)), term]
  );
  return hits.map((hit, index) => {
    const { text, annotation } = sources[index] ?? {};
    const labels = [hit.title, hit.domain].filter(Boolean).join(' · ');
    const source = text ?? collapseSpaces(annotation ?? labels);
    return { ...hit, snippet: buildSnippet(source, [term, ...terms]) };
  });
}
