import type { ListedLink } from '../../domain/capture';
import type { SqlConnection } from '../../domain/sql';
import { SEQ } from '../fragments';
import { firstPartId, lastPartId } from '../search/parts';

/** The text and links that were extracted from a page, a page of rows at a time. */
export class ContentRepository {
  constructor(private readonly db: SqlConnection) {}

  async textParts(id: string, start: number, limit: number): Promise<string[]> {
    const rows = await this.db.query<{ text: string }>(
      `SELECT text FROM text_parts WHERE id > ${firstPartId(SEQ)} + ?2 AND id <= ${lastPartId(SEQ)}
      ORDER BY id LIMIT ?3`,
      [id, start, limit]
    );
    return rows.map((row) => row.text);
  }

  links(id: string, start: number, limit: number): Promise<ListedLink[]> {
    const address = "substr(url, 1, instr(url || '#', '#') - 1)";
    return this.db.query(
      `SELECT position, url, anchor_text AS anchorText,
        (SELECT count(*) FROM captures WHERE request_url = ${address} OR final_url = ${address})
          AS timesCaptured
      FROM links WHERE capture_seq = ${SEQ} AND position >= ?2 ORDER BY position LIMIT ?3`,
      [id, start, limit]
    );
  }
}
