import { batches } from '../../domain/batches';
import { fold } from '../../domain/search/fold';
import type { Statement } from '../../domain/sql';
import { SEQ } from '../fragments';

/**
 * A page's text is stored in parts of a few thousand characters: as written in `text_parts`, and
 * folded in `search_parts`. A part's id is its capture's `seq`, shifted left, plus its number, so
 * the index lists matches in order of capture. Search part 0 holds the title and the domain.
 */
export const PART_BITS = 14;

/** A search part ends with this many characters of the next one, so that a match can span them. */
export const OVERLAP = 128;

/** Makes the last two characters begin a trigram. Folded text never holds a line break. */
const PADDING = '\n\n';

const PARTS_PER_STATEMENT = 16;

export const firstPartId = (seq: string): string => `(${seq} << ${PART_BITS})`;
export const lastPartId = (seq: string): string => `(${firstPartId(seq)} + ${2 ** PART_BITS - 1})`;
export const partsOf = (seq: string, count = 2 ** PART_BITS): string =>
  `BETWEEN ${firstPartId(seq)} AND ${firstPartId(seq)} + ${count - 1}`;

export const leadingCharacters = (text: string, count: number): string[] =>
  [...text.slice(0, count * 2)].slice(0, count);

function searchRow(folded: string, next = ''): [overlap: number, folded: string] {
  const overlap = leadingCharacters(next, OVERLAP);
  return [overlap.length + PADDING.length, folded + overlap.join('') + PADDING];
}

export function* insertParts(
  id: string,
  labels: readonly string[],
  parts: readonly string[]
): Generator<Statement> {
  const labelRow = searchRow(labels.map((label) => `${fold(label)}\n`).join(''));
  const runs = parts.length > 0 ? batches(parts, PARTS_PER_STATEMENT) : [[[], 0] as const];
  for (const [batch, start] of runs) {
    const folded = parts.slice(start, start + batch.length + 1).map(fold);
    const rows = batch.map((_, index) => searchRow(folded[index] ?? '', folded[index + 1]));
    yield {
      sql: `INSERT INTO text_parts (id, text)
        SELECT ${firstPartId(SEQ)} + ?2 + key, value FROM json_each(?3)`,
      params: [id, start + 1, JSON.stringify(batch)],
    };
    yield {
      sql: `INSERT INTO search_parts (id, overlap, folded)
        SELECT ${firstPartId(SEQ)} + ?2 + key, value ->> 0, value ->> 1 FROM json_each(?3)`,
      params:
        start === 0
          ? [id, 0, JSON.stringify([labelRow, ...rows])]
          : [id, start + 1, JSON.stringify(rows)],
    };
  }
  yield {
    sql: `UPDATE captures SET text_byte_count =
      (SELECT total(octet_length(text)) FROM text_parts WHERE id ${partsOf('seq')}) WHERE id = ?`,
    params: [id],
  };
}

export function deleteParts(id: string): Statement[] {
  return ['text_parts', 'search_parts'].map((table) => ({
    sql: `DELETE FROM ${table} WHERE id ${partsOf(SEQ)}`,
    params: [id],
  }));
}
