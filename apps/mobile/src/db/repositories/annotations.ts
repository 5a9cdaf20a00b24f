import type { CountedTag, Tag } from '../../domain/capture/capture';
import { fold } from '../../domain/search/fold';
import type { SqlConnection, Statement } from '../../support/sql';
import { oneLine } from '../../support/whitespace';
import { SEQ } from '../fragments';

/** Going through upper case also makes "ß" equal "SS", and "ς" equal "σ". */
const caseless = (name: string): string =>
  name.toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

const touchCapture = (id: string): Statement => ({
  sql: 'UPDATE captures SET updated_at = ? WHERE id = ?',
  params: [Date.now(), id],
});

const touchTagged = (tagId: string): Statement => ({
  sql: `UPDATE captures SET updated_at = ?
    WHERE seq IN (SELECT capture_seq FROM capture_tags WHERE tag_id = ?)`,
  params: [Date.now(), tagId],
});

/** Notes and tags. Changing them changes only `updatedAt` on a capture. */
export class AnnotationRepository {
  constructor(private readonly db: SqlConnection) {}

  async notes(id: string): Promise<string> {
    const sql = `SELECT text FROM notes WHERE capture_seq = ${SEQ}`;
    const [row] = await this.db.query<{ text: string }>(sql, [id]);
    return row?.text ?? '';
  }

  saveNotes(id: string, text: string): Promise<void> {
    const save = {
      sql: `INSERT OR REPLACE INTO notes (capture_seq, text, folded)
        SELECT seq, ?2, ?3 FROM captures WHERE id = ?1`,
      params: [id, text, fold(oneLine(text))],
    };
    return this.db.transact([save, touchCapture(id)]);
  }

  tagsOf(id: string): Promise<Tag[]> {
    return this.db.query(
      `SELECT id, name FROM capture_tags JOIN tags ON id = tag_id
      WHERE capture_seq = ${SEQ} ORDER BY folded, name`,
      [id]
    );
  }

  allTags(): Promise<CountedTag[]> {
    return this.db.query(
      `SELECT id, name, (SELECT count(*) FROM capture_tags WHERE tag_id = id) AS captureCount
      FROM tags ORDER BY folded, name`
    );
  }

  async tagNamed(name: string): Promise<Tag | null> {
    const sql = 'SELECT id, name FROM tags WHERE caseless = ?';
    const [tag] = await this.db.query<Tag>(sql, [caseless(name)]);
    return tag ?? null;
  }

  /** Uses the tag of that name if there is one, and otherwise creates `tag`. */
  addTag(id: string, tag: Tag): Promise<void> {
    const key = caseless(tag.name);
    return this.db.transact([
      {
        sql: `INSERT INTO tags (id, name, caseless, folded, created_at)
          SELECT ?2, ?3, ?4, ?5, ?6 FROM captures WHERE id = ?1 ON CONFLICT (caseless) DO NOTHING`,
        params: [id, tag.id, tag.name, key, fold(tag.name), Date.now()],
      },
      {
        sql: `INSERT OR IGNORE INTO capture_tags (capture_seq, tag_id)
          SELECT seq, tags.id FROM captures, tags WHERE captures.id = ? AND caseless = ?`,
        params: [id, key],
      },
      touchCapture(id),
    ]);
  }

  removeTag(id: string, tagId: string): Promise<void> {
    const sql = `DELETE FROM capture_tags WHERE capture_seq = ${SEQ} AND tag_id = ?2`;
    return this.db.transact([{ sql, params: [id, tagId] }, touchCapture(id)]);
  }

  /** Another tag that already has the name is merged into this one. */
  renameTag(tagId: string, name: string): Promise<void> {
    const namesake = `SELECT id FROM tags
      WHERE caseless = ?2 AND id != ?1 AND EXISTS (SELECT 1 FROM tags WHERE id = ?1)`;
    const params = [tagId, caseless(name)];
    return this.db.transact([
      touchTagged(tagId),
      {
        sql: `UPDATE OR IGNORE capture_tags SET tag_id = ?1 WHERE tag_id IN (${namesake})`,
        params,
      },
      { sql: `DELETE FROM tags WHERE id IN (${namesake})`, params },
      {
        sql: 'UPDATE tags SET caseless = ?2, name = ?3, folded = ?4 WHERE id = ?1',
        params: [...params, name, fold(name)],
      },
    ]);
  }

  deleteTag(tagId: string): Promise<void> {
    const sql = 'DELETE FROM tags WHERE id = ?';
    return this.db.transact([touchTagged(tagId), { sql, params: [tagId] }]);
  }
}
