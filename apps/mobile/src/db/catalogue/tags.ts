import { createTags } from './entries';
import type { CountedTag, Tag } from '../../domain/capture/capture';
import { caselessName } from '../../domain/capture/tags';
import { fold } from '../../domain/search/fold';
import type { SqlConnection, Statement } from '../../support/sql';

/** Which captures have a tag is among their details. This is the list of tags themselves. */
export class Tags {
  constructor(private readonly db: SqlConnection) {}

  all(): Promise<CountedTag[]> {
    return this.db.query(
      `SELECT id, name, (SELECT count(*) FROM capture_tags WHERE tag_seq = seq) AS captureCount
      FROM tags ORDER BY folded, name`
    );
  }

  async get(id: string): Promise<Tag | null> {
    const [tag] = await this.db.query<Tag>('SELECT id, name FROM tags WHERE id = ?', [id]);
    return tag ?? null;
  }

  async named(name: string): Promise<Tag | null> {
    const sql = 'SELECT id, name FROM tags WHERE caseless = ?';
    const [tag] = await this.db.query<Tag>(sql, [caselessName(name)]);
    return tag ?? null;
  }

  of(captureId: string): Promise<Tag[]> {
    return this.db.query(
      `SELECT tags.id, name FROM captures
        JOIN capture_tags ON capture_seq = captures.seq JOIN tags ON tags.seq = tag_seq
      WHERE captures.id = ? ORDER BY folded, name`,
      [captureId]
    );
  }

  async captureIds(tagId: string): Promise<string[]> {
    const rows = await this.db.query<{ id: string }>(
      `SELECT captures.id FROM tags
        JOIN capture_tags ON tag_seq = tags.seq JOIN captures ON captures.seq = capture_seq
      WHERE tags.id = ?`,
      [tagId]
    );
    return rows.map((row) => row.id);
  }

  create(names: readonly string[]): Promise<void> {
    return this.db.transact([createTags(names)]);
  }

  /**
   * Renames a tag, in one transaction with the writes to the entries that had it. If the name is
   * null or another tag's, this tag is removed.
   */
  replace(tagId: string, name: string | null, writes: readonly Statement[]): Promise<void> {
    const caseless = name && caselessName(name);
    return this.db.transact([
      {
        sql: 'UPDATE OR IGNORE tags SET name = ?, caseless = ?, folded = ? WHERE id = ?',
        params: [name, caseless, name && fold(name), tagId],
      },
      ...writes,
      { sql: 'DELETE FROM tags WHERE id = ? AND caseless IS NOT ?', params: [tagId, caseless] },
    ]);
  }
}
