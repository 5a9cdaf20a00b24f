import type { SqlConnection, Statement } from '../../domain/sql';

const MIN_TEXT_BYTES = 256 * 1024;

/** Erasing a byte of text from the index in place costs about as much as rewriting this many. */
const ERASING_COST = 100;

/** Whether a capture is so much of the index that rewriting the rest is the quicker way out. */
export async function isQuickerToRewrite(db: SqlConnection, id: string): Promise<boolean> {
  const rows = await db.query(
    `SELECT 1 FROM captures WHERE id = ? AND text_byte_count > ${MIN_TEXT_BYTES}
      AND text_byte_count * ${ERASING_COST} > (SELECT total(text_byte_count) FROM captures)`,
    [id]
  );
  return rows.length > 0;
}

const eraseInPlace = (setting: 0 | 1): Statement => ({
  sql: `INSERT INTO search_index (search_index, rank) VALUES ('secure-delete', ${setting})`,
});

/** The deletions only mark entries. Merging the index, in the same transaction, drops them. */
export const rewritingIndex = (deletions: readonly Statement[]): Statement[] => [
  eraseInPlace(0),
  ...deletions,
  { sql: "INSERT INTO search_index (search_index) VALUES ('optimize')" },
  eraseInPlace(1),
];
