/**
 * Reads a library of format 1 or 2, which kept all but its pages in one database. Both formats are
 * released, so this file is frozen: it changes nothing, and knows nothing of today's format.
 */
import { isDamage, type SqlConnection, type SqlValue } from '../../support/sql';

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
}>;

/** What the other tables hold of a capture. Each is null where there is none, or it is damaged. */
export type EarlierParts = Readonly<Record<keyof typeof PARTS, string | null>>;

export type EarlierText = Readonly<{
  text: string;
  links: readonly Readonly<{ url: string; anchorText: string }>[];
}>;

const CAPTURE = `SELECT seq, id, requested_url AS requestedUrl, final_url AS finalUrl,
    captured_at AS capturedAt, http_status AS httpStatus, content_type AS contentType,
    byte_count AS byteCount, sha256, title, utc_offset_minutes AS utcOffsetMinutes,
    text_byte_count AS textByteCount, integrity, created_at AS createdAt, updated_at AS updatedAt
  FROM captures WHERE id = ?`;

/** The last four are JSON. */
const PARTS = {
  receipt: 'SELECT text FROM receipts WHERE capture_seq = ?1',
  fingerprint: 'SELECT fingerprint FROM receipts WHERE capture_seq = ?1',
  notes: 'SELECT text FROM notes WHERE capture_seq = ?1',
  prefilled: 'SELECT json(prefilled) FROM citations WHERE capture_seq = ?1',
  edited: 'SELECT json(edited) FROM citations WHERE capture_seq = ?1',
  checks: `SELECT json_group_array(json_object('verifiedAt', verified_at, 'result', result,
    'foundSha256', found_sha256) ORDER BY id) FROM verifications WHERE capture_seq = ?1`,
  tags: `SELECT json_group_array(name ORDER BY folded, name)
    FROM capture_tags JOIN tags ON id = tag_id WHERE capture_seq = ?1`,
};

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

/** Damage costs only what lies in it. `isDamaged` says afterwards whether any was met. */
export class EarlierLibrary {
  isDamaged = false;

  constructor(private readonly db: SqlConnection) {}

  /** 0 for a database that was never set up. */
  async format(): Promise<number> {
    // With this SQLite reads what there is of a file that is cut short, where it would refuse all.
    await this.read('PRAGMA writable_schema = ON');
    const [row] = await this.read<{ user_version: number }>('PRAGMA user_version');
    return row?.user_version ?? 0;
  }

  async ids(): Promise<string[]> {
    if (!(await this.hasTable('captures'))) return [];
    const rows = await this.read<{ id: string }>('SELECT id FROM captures ORDER BY seq');
    return rows.map((row) => row.id);
  }

  async capture(id: string): Promise<EarlierCapture | null> {
    const [row] = await this.read<EarlierCapture>(CAPTURE, id);
    return row ?? null;
  }

  async parts(seq: number): Promise<EarlierParts> {
    const columns = Object.entries(PARTS).map(([name, sql]) => `(${sql}) AS ${name}`);
    const [whole] = await this.read<EarlierParts>(`SELECT ${columns.join()}`, seq);
    if (whole) return whole;
    const parts = Object.fromEntries(Object.keys(PARTS).map((name) => [name, null]));
    for (const column of columns)
      Object.assign(parts, ...(await this.read(`SELECT ${column}`, seq)));
    return parts as EarlierParts;
  }

  async text(seq: number): Promise<EarlierText> {
    const parts = await this.fromEach<{ text: string }>(TEXT_TABLES, seq);
    const links = await this.fromEach<EarlierText['links'][number]>(LINK_TABLES, seq);
    return { text: parts.map((part) => part.text).join(''), links };
  }

  async tagNames(): Promise<string[]> {
    if (!(await this.hasTable('tags'))) return [];
    return (await this.read<{ name: string }>('SELECT name FROM tags')).map((row) => row.name);
  }

  private async fromEach<Row>(queries: Record<string, string>, seq: number): Promise<Row[]> {
    let rows: Row[] = [];
    for (const [table, sql] of Object.entries(queries)) {
      if (await this.hasTable(table)) rows = rows.concat(await this.read<Row>(sql, seq));
    }
    return rows;
  }

  private async hasTable(name: string): Promise<boolean> {
    return (await this.read('SELECT 1 FROM sqlite_schema WHERE name = ?', name)).length > 0;
  }

  private read<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.db.query<Row>(sql, params).catch((error: unknown) => {
      if (!isDamage(error)) throw error;
      this.isDamaged = true;
      return [];
    });
  }
}
