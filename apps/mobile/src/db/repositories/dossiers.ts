import type { Capture, Verification } from '../../domain/capture/capture';
import type { StoredRecord } from '../../domain/capture/storedRecord';
import type { CitationFields } from '../../domain/citation/fields';
import type { SqlConnection } from '../../support/sql';
import { CAPTURE_COLUMNS, SEQ } from '../fragments';

type Row = Omit<Capture, 'tags'> &
  Readonly<
    Record<'receiptText' | 'fingerprint' | 'history' | 'prefilled' | 'notes' | 'tags', string> & {
      edited: string | null;
    }
  >;

function toDossier(row: Row): StoredRecord {
  const { receiptText, fingerprint, history, prefilled, edited, notes, tags, ...capture } = row;
  const prefilledCitation = JSON.parse(prefilled) as CitationFields;
  return {
    capture: { ...capture, fingerprint, tags: [] },
    receipt: { text: receiptText, fingerprint },
    history: JSON.parse(history) as Verification[],
    citation: edited ? (JSON.parse(edited) as CitationFields) : prefilledCitation,
    prefilledCitation,
    notes,
    tags: JSON.parse(tags) as string[],
  };
}

export class DossierRepository {
  constructor(private readonly db: SqlConnection) {}

  /** In the order of `ids`. A capture that no longer exists is left out. */
  async load(ids: readonly string[]): Promise<StoredRecord[]> {
    const rows = await this.db.query<Row>(
      `SELECT ${CAPTURE_COLUMNS}, prefilled, edited, coalesce(notes.text, '') AS notes,
        coalesce(receipts.text, '') AS receiptText, coalesce(fingerprint, '') AS fingerprint,
        (SELECT json_group_array(json_object('verifiedAt', verified_at, 'result', result,
          'foundSha256', found_sha256) ORDER BY v.id)
          FROM verifications v WHERE capture_seq = c.seq) AS history,
        (SELECT json_group_array(name ORDER BY folded, name)
          FROM capture_tags JOIN tags ON tags.id = tag_id WHERE capture_seq = c.seq) AS tags
      FROM json_each(?) wanted CROSS JOIN captures c ON c.id = wanted.value
        JOIN citations ON citations.capture_seq = c.seq
        LEFT JOIN receipts ON receipts.capture_seq = c.seq
        LEFT JOIN notes ON notes.capture_seq = c.seq
      ORDER BY wanted.key`,
      [JSON.stringify(ids)]
    );
    return rows.map(toDossier);
  }

  saveCitation(id: string, fields: CitationFields): Promise<void> {
    const sql = `UPDATE citations SET edited = ?2 WHERE capture_seq = ${SEQ}`;
    return this.db.transact([{ sql, params: [id, JSON.stringify(fields)] }]);
  }
}
