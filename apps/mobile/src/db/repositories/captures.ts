import type { Capture, Verification } from '../../domain/capture/capture';
import { createPause } from '../../support/pacing';
import type { SqlConnection } from '../../support/sql';
import { deleteContent } from '../content/deleteContent';
import { CAPTURE_COLUMNS } from '../fragments';
import { renewCaptureTables } from '../renewTables';
import { type NewCapture, newCaptureStatements } from './newCapture';

export type Totals = Readonly<{ captureCount: number; byteCount: number }>;
export type StoredFile = Pick<Capture, 'id' | 'filePath' | 'sha256'>;

const WANTED = 'SELECT value FROM json_each(?)';

export class CaptureRepository {
  constructor(private readonly db: SqlConnection) {}

  insert(capture: NewCapture, signal?: AbortSignal): Promise<void> {
    return this.db.transact(newCaptureStatements(capture, createPause(signal)), signal);
  }

  async get(id: string): Promise<Capture | null> {
    const sql = `SELECT ${CAPTURE_COLUMNS} FROM captures c WHERE id = ?`;
    const [capture] = await this.db.query<Capture>(sql, [id]);
    return capture ?? null;
  }

  async ids(): Promise<string[]> {
    const rows = await this.db.query<{ id: string }>('SELECT id FROM captures ORDER BY seq');
    return rows.map((row) => row.id);
  }

  storedFiles(ids: readonly string[]): Promise<StoredFile[]> {
    const sql = `SELECT id, file_path AS filePath, sha256 FROM captures WHERE id IN (${WANTED})`;
    return this.db.query(sql, [JSON.stringify(ids)]);
  }

  async totals(): Promise<Totals> {
    const [totals] = await this.db.query<Totals>(
      'SELECT count(*) AS captureCount, total(byte_count) AS byteCount FROM captures'
    );
    return totals ?? { captureCount: 0, byteCount: 0 };
  }

  /** Sets each capture's state and appends to its log. */
  recordVerifications(checks: readonly (Verification & { id: string })[]): Promise<void> {
    const params = [JSON.stringify(checks)];
    return this.db.transact([
      {
        sql: `UPDATE captures SET integrity = value ->> 'result', last_verified_at = value ->> 'verifiedAt'
          FROM json_each(?) WHERE captures.id = value ->> 'id'`,
        params,
      },
      {
        sql: `INSERT INTO verifications (capture_seq, verified_at, result, found_sha256)
          SELECT seq, value ->> 'verifiedAt', value ->> 'result', value ->> 'foundSha256'
          FROM json_each(?) CROSS JOIN captures ON captures.id = value ->> 'id'`,
        params,
      },
    ]);
  }

  markMissing(id: string): Promise<void> {
    const sql = "UPDATE captures SET integrity = 'missing' WHERE id = ?";
    return this.db.transact([{ sql, params: [id] }]);
  }

  async delete(id: string): Promise<void> {
    await this.db.transact([
      ...(await deleteContent(this.db, id)),
      { sql: 'DELETE FROM captures WHERE id = ?', params: [id] },
      ...(await renewCaptureTables(this.db)),
    ]);
    await this.emptyLog();
  }

  /** Deleted rows stay in the write-ahead log until it is emptied. */
  async emptyLog(): Promise<void> {
    await this.db.query('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}
