import { DamagedCatalogue } from './damage';
import { type Entry, type EntryRow, putEntries, type Revisions, toEntry } from './entries';
import { type CaptureRow, toCapture } from './rows';
import type { Capture, Integrity } from '../../domain/capture/capture';
import type { SqlConnection, Statement } from '../../support/sql';

export type Totals = Readonly<{ captureCount: number; byteCount: number }>;
export type Changes = Readonly<{ count: number; earliest: number | null }>;
export type Standing = Revisions & Pick<Capture, 'id' | 'integrity'>;
export type StateCount = Readonly<{
  integrity: Integrity;
  count: number;
  /** The oldest of these captures' latest checks. It is 0 if one of them has had none. */
  checkedSince: number;
}>;

export class Catalogue {
  constructor(private readonly db: SqlConnection) {}

  async get(id: string): Promise<Capture | null> {
    const [row] = await this.db.query<CaptureRow>('SELECT * FROM capture_rows WHERE id = ?', [id]);
    return row ? toCapture(row) : null;
  }

  /** In the order of `ids`. A capture that no longer exists is left out. */
  async load(ids: readonly string[]): Promise<Entry[]> {
    const rows = await this.db.query<EntryRow>(
      `SELECT listed.*, crc32, revision, mirrored, rest FROM json_each(?) wanted
        CROSS JOIN captures ON captures.id = wanted.value
        CROSS JOIN capture_rows listed ON listed.seq = captures.seq
      ORDER BY wanted.key`,
      [JSON.stringify(ids)]
    );
    return rows.map(toEntry);
  }

  put(entries: readonly Entry[]): Promise<void> {
    return this.commit(putEntries(entries));
  }

  /** Runs what `putEntries` or `putChecks` prepared. */
  commit(writes: readonly Statement[]): Promise<void> {
    return this.db.transact(writes);
  }

  /** Of every capture, the newest first. */
  standings(): Promise<Standing[]> {
    return this.db.query(
      'SELECT id, integrity, revision, mirrored FROM captures ORDER BY captured_at DESC, seq DESC'
    );
  }

  /** Entries whose details file is behind. A negative limit is no limit. */
  async unmirrored(limit: number): Promise<Entry[]> {
    const sql = 'SELECT id FROM captures WHERE mirrored != revision LIMIT ?';
    const rows = await this.db.query<{ id: string }>(sql, [limit]);
    return rows.length > 0 ? this.load(rows.map((row) => row.id)) : [];
  }

  setMirrored(revisions: readonly (readonly [id: string, mirrored: number])[]): Promise<void> {
    const sql = `UPDATE captures SET mirrored = value ->> 1
      FROM json_each(?) WHERE captures.id = value ->> 0`;
    return this.db.transact([{ sql, params: [JSON.stringify(revisions)] }]);
  }

  remove(ids: readonly string[]): Promise<void> {
    const sql = 'DELETE FROM captures WHERE id IN (SELECT value FROM json_each(?))';
    return this.db.transact([{ sql, params: [JSON.stringify(ids)] }]);
  }

  /** `secure_delete` misses the copy that a row can leave when SQLite moves it between pages. */
  async wipeRemoved(): Promise<void> {
    await this.db.query('VACUUM');
  }

  async check(): Promise<void> {
    const [row] = await this.db.query<{ quick_check: string }>('PRAGMA quick_check(1)');
    if (row?.quick_check !== 'ok') throw new DamagedCatalogue(row?.quick_check);
  }

  async totals(): Promise<Totals> {
    const [totals] = await this.db.query<Totals>(
      'SELECT count(*) AS captureCount, total(byte_count) AS byteCount FROM captures'
    );
    return totals ?? { captureCount: 0, byteCount: 0 };
  }

  /** Of every capture, the oldest first. */
  sizes(): Promise<Pick<Capture, 'id' | 'byteCount'>[]> {
    return this.db.query(
      'SELECT id, byte_count AS byteCount FROM captures ORDER BY captured_at, seq'
    );
  }

  async idsByFingerprint(): Promise<Map<string, string>> {
    const sql = 'SELECT id, fingerprint FROM captures';
    const rows = await this.db.query<Pick<Capture, 'id' | 'fingerprint'>>(sql);
    return new Map(rows.map(({ id, fingerprint }) => [fingerprint, id]));
  }

  /** How many captures were made or edited after a time, and when the first of them last was. */
  async changedSince(time: number): Promise<Changes> {
    const [changes] = await this.db.query<Changes>(
      'SELECT count(*) AS count, min(updated_at) AS earliest FROM captures WHERE updated_at > ?',
      [time]
    );
    return changes ?? { count: 0, earliest: null };
  }

  stateCounts(): Promise<StateCount[]> {
    return this.db.query(
      `SELECT integrity, count(*) AS count,
        min(coalesce(last_verified_at, 0)) AS checkedSince
      FROM captures GROUP BY integrity`
    );
  }
}
