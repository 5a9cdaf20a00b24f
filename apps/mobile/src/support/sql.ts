import { messageOf } from './errors';
import { createQueue } from './queue';

export type SqlValue = string | number | Uint8Array | null;
export type Statement = Readonly<{ sql: string; params?: readonly SqlValue[] }>;

export type SqlConnection = Readonly<{
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  transact(statements: readonly Statement[]): Promise<void>;
  close(): Promise<void>;
}>;

/** One connection behind a queue, so that no query ever runs inside another's transaction. */
export function queuedConnection(
  execute: (statement: Statement) => Promise<unknown[]>,
  close: () => Promise<void>
): SqlConnection {
  const queue = createQueue();
  return {
    query: <Row>(sql: string, params?: readonly SqlValue[]) =>
      queue(() => execute({ sql, params })) as Promise<Row[]>,
    transact: (statements) =>
      queue(async () => {
        await execute({ sql: 'BEGIN IMMEDIATE' });
        try {
          for (const statement of statements) await execute(statement);
          await execute({ sql: 'COMMIT' });
        } catch (error) {
          // After some errors, a full disk among them, SQLite has already rolled back.
          await execute({ sql: 'ROLLBACK' }).catch(() => undefined);
          throw error;
        }
      }),
    close: () => queue(close),
  };
}

/** SQLite's words for a file that it cannot make sense of, or a schema that is not the app's. */
const DAMAGE =
  /image is malformed|malformed database schema|malformed JSON|not a database|unsupported file format|corrupt|no such (table|column)|(table|index|view) \w+ already exists/i;

export const isDamage = (error: unknown): boolean => DAMAGE.test(messageOf(error));
