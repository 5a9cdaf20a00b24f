import type { SqlConnection, Statement } from '../../support/sql';

/** The journal takes about twice what a transaction frees, and the disk may be all but full. */
const FIRST_BUDGET = 200_000;
const SHARE_OF_FREED = 1 / 4;
const LARGEST_BUDGET = 4_000_000;

export function markLeftovers(slots: readonly number[]): Statement {
  return {
    sql: 'INSERT OR IGNORE INTO leftovers SELECT value FROM json_each(?)',
    params: [JSON.stringify(slots)],
  };
}

export function unmarkLeftover(slot: number): Statement {
  return { sql: 'DELETE FROM leftovers WHERE slot = ?', params: [slot] };
}

function deleteParts(ids: readonly number[]): Statement {
  return {
    sql: 'DELETE FROM parts WHERE id IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(ids)],
  };
}

/** Removes the parts that belong to no capture, in steps that grow as they free space. */
export async function clearLeftovers(db: SqlConnection): Promise<void> {
  const parts = await db.query<{ id: number | null; bytes: number | null }>(
    `SELECT id, 4096 + octet_length(folded) + octet_length(blocks) + octet_length(links) AS bytes
    FROM leftovers LEFT JOIN parts ON id BETWEEN slot * 65536 AND slot * 65536 + 65535
    ORDER BY id DESC`
  );
  if (parts.length === 0) return;
  let [step, stepBytes, budget]: [number[], number, number] = [[], 0, FIRST_BUDGET];
  for (const { id, bytes } of parts) {
    if (id === null || bytes === null) continue;
    if (step.length > 0 && stepBytes + bytes > budget) {
      await db.transact([deleteParts(step)]);
      budget = Math.min(budget + stepBytes * SHARE_OF_FREED, LARGEST_BUDGET);
      [step, stepBytes] = [[], 0];
    }
    step.push(id);
    stepBytes += bytes;
  }
  await db.transact([deleteParts(step), { sql: 'DELETE FROM leftovers' }]);
}
