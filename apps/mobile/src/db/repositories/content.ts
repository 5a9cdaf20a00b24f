import type { ListedLink } from '../../domain/capture/capture';
import type { SqlConnection } from '../../support/sql';
import { firstBlockId, LINKS_PER_BLOCK, PARTS_PER_BLOCK } from '../content/blocks';
import { SEQ } from '../fragments';

/** The `position` and `value` of the items of capture `?1`, from `?2` on and at most `?3`. */
function itemsIn(table: string, column: string, perBlock: number): string {
  const first = firstBlockId(SEQ);
  return `SELECT (b.id - ${first}) * ${perBlock} + key AS position, value
    FROM ${table} b, json_each(b.${column})
    WHERE b.id BETWEEN ${first} + CAST(?2 / ${perBlock} AS INTEGER)
      AND ${first} + (?2 + ?3 - 1) / ${perBlock} AND position >= ?2 AND position < ?2 + ?3`;
}

/** The text and links that were extracted from a page, a page of rows at a time. */
export class ContentRepository {
  constructor(private readonly db: SqlConnection) {}

  async textParts(id: string, start: number, limit: number): Promise<string[]> {
    const rows = await this.db.query<{ value: string }>(
      `${itemsIn('text_blocks', 'parts', PARTS_PER_BLOCK)} ORDER BY position`,
      [id, start, limit]
    );
    return rows.map((row) => row.value);
  }

  links(id: string, start: number, limit: number): Promise<ListedLink[]> {
    const address = "substr(url, 1, instr(url || '#', '#') - 1)";
    return this.db.query(
      `WITH listed AS MATERIALIZED (SELECT position, value ->> 0 AS url, value ->> 1 AS anchorText
        FROM (${itemsIn('link_blocks', 'links', LINKS_PER_BLOCK)}))
      SELECT *,
        (SELECT count(*) FROM captures WHERE request_url = ${address} OR final_url = ${address})
          AS timesCaptured
      FROM listed ORDER BY position`,
      [id, start, limit]
    );
  }
}
