/**
 * Reads a library of format 1 or 2, which kept all but its pages in one database. Both formats are
 * released, so this file is frozen: it changes nothing, and calls no code that could change.
 */
import type { SqlConnection } from '../../support/sql';

export const LAST_EARLIER_FORMAT = 2;

export type EarlierCapture = Readonly<{
  seq: number;
  id: string;
  requestedUrl: string;
  finalUrl: string;
  capturedAt: number;
  httpStatus: number;
  contentType: string | null;
  byteCount: number;
  sha256: string;
  title: string | null;
  utcOffsetMinutes: number;
  textByteCount: number;
  integrity: 'unverified' | 'intact' | 'altered' | 'missing';
  createdAt: number;
  updatedAt: number;
  /** Both are empty where the receipt's row is lost. */
  receipt: string;
  fingerprint: string;
  notes: string;
  /** These four are JSON. */
  checks: string;
  tags: string;
  prefilled: string | null;
  edited: string | null;
}>;

export type EarlierText = Readonly<{
  text: string;
  links: readonly Readonly<{ url: string; anchorText: string }>[];
}>;

const CAPTURE = `SELECT seq, id, requested_url AS requestedUrl, final_url AS finalUrl,
    captured_at AS capturedAt, http_status AS httpStatus, content_type AS contentType,
    byte_count AS byteCount, sha256, title, utc_offset_minutes AS utcOffsetMinutes,
    text_byte_count AS textByteCount, integrity, created_at AS createdAt, updated_at AS updatedAt,
    coalesce(receipts.text, '') AS receipt, coalesce(fingerprint, '') AS fingerprint,
    coalesce(notes.text, '') AS notes, prefilled, edited,
    (SELECT json_group_array(json_object('verifiedAt', verified_at, 'result', result,
      'foundSha256', found_sha256) ORDER BY id)
      FROM verifications WHERE capture_seq = seq) AS checks,
    (SELECT json_group_array(name ORDER BY folded, name)
      FROM capture_tags JOIN tags ON tags.id = tag_id WHERE capture_seq = seq) AS tags
  FROM captures
    LEFT JOIN receipts ON receipts.capture_seq = seq
    LEFT JOIN notes ON notes.capture_seq = seq
    LEFT JOIN citations ON citations.capture_seq = seq
  WHERE id = ?`;

/** A library whose move from format 1 to 2 was cut short has both pairs of tables. */
const TEXT_TABLES = {
  text_parts: `SELECT text FROM text_parts
    WHERE id BETWEEN ?1 << 14 AND (?1 << 14) + 16383 ORDER BY id`,
  text_blocks: `SELECT value AS text FROM text_blocks, json_each(parts)
    WHERE text_blocks.id BETWEEN ?1 << 14 AND (?1 << 14) + 16383 ORDER BY text_blocks.id, key`,
};
const LINK_TABLES = {
  links:
    'SELECT url, anchor_text AS anchorText FROM links WHERE capture_seq = ?1 ORDER BY position',
  link_blocks: `SELECT value ->> 0 AS url, value ->> 1 AS anchorText
    FROM link_blocks, json_each(link_blocks.links)
    WHERE link_blocks.id BETWEEN ?1 << 14 AND (?1 << 14) + 16383 ORDER BY link_blocks.id, key`,
};

export class EarlierLibrary {
  constructor(private readonly db: SqlConnection) {}

  /** 0 for a database that was never set up. */
  async format(): Promise<number> {
    // With this SQLite reads what there is of a file that is cut short, where it would refuse all.
    await this.db.query('PRAGMA writable_schema = ON');
    const [row] = await this.db.query<{ user_version: number }>('PRAGMA user_version');
    return row?.user_version ?? 0;
  }

  async isEmpty(): Promise<boolean> {
    return (await this.db.query('SELECT 1 FROM sqlite_schema')).length === 0;
  }

  async ids(): Promise<string[]> {
    const rows = await this.db.query<{ id: string }>('SELECT id FROM captures ORDER BY seq');
    return rows.map((row) => row.id);
  }

  async capture(id: string): Promise<EarlierCapture | null> {
    const [row] = await this.db.query<EarlierCapture>(CAPTURE, [id]);
    return row ?? null;
  }

  async text(seq: number): Promise<EarlierText> {
    const parts = await this.fromEach<{ text: string }>(TEXT_TABLES, seq);
    const links = await this.fromEach<EarlierText['links'][number]>(LINK_TABLES, seq);
    return { text: parts.map((part) => part.text).join(''), links };
  }

  async tagNames(): Promise<string[]> {
    const rows = await this.db.query<{ name: string }>('SELECT name FROM tags');
    return rows.map((row) => row.name);
  }

  private async fromEach<Row>(queries: Record<string, string>, seq: number): Promise<Row[]> {
    let rows: Row[] = [];
    for (const [table, sql] of Object.entries(queries)) {
      const found = await this.db.query('SELECT 1 FROM sqlite_schema WHERE name = ?', [table]);
      if (found.length > 0) rows = rows.concat(await this.db.query<Row>(sql, [seq]));
    }
    return rows;
  }
}
