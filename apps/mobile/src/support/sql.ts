import { messageOf } from './errors';
import { createQueue } from './queue';

export type SqlValue = string | number | null;
export type Statement = Readonly<{ sql: string; params?: readonly SqlValue[] }>;

/** A transaction. A long one is produced lazily, and is rolled back if producing it throws. */
type Statements = Iterable<Statement> | AsyncIterable<Statement>;

export type SqlConnection = Readonly<{
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  transact(statements: Statements, signal?: AbortSignal): Promise<void>;
}>;

/** Hears how many of a library's captures a migration has dealt with. */
export type OnMigrating = (done: number, total: number) => void;

/** One connection behind a queue, so that no query ever runs inside another's transaction. */
export function queuedConnection(
  execute: (statement: Statement) => Promise<unknown[]>
): SqlConnection {
  const queue = createQueue();
  return {
    query: <Row>(sql: string, params?: readonly SqlValue[]) =>
      queue(() => execute({ sql, params })) as Promise<Row[]>,
    transact: (statements, signal) =>
      queue(async () => {
        await execute({ sql: 'BEGIN IMMEDIATE' });
        try {
          for await (const statement of statements) {
            await execute(statement);
            if (signal?.aborted) throw new Error('The transaction was cancelled.');
          }
          await execute({ sql: 'COMMIT' });
        } catch (error) {
          // After some errors, a full disk among them, SQLite has already rolled back.
          await execute({ sql: 'ROLLBACK' }).catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** SQLite's words for a file that it cannot make sense of, or a schema that is not the app's. */
const DAMAGE =
  /image is malformed|malformed database schema|malformed JSON|not a database|unsupported file format|corrupt|vtable constructor failed|invalid fts5 file format|no such table|table \w+ already exists/i;

function explainDamage(error: unknown): never {
  if (!DAMAGE.test(messageOf(error))) throw error;
  throw new Error(
    "The archive's database is damaged. The saved pages are separate files, which this does not affect.",
    { cause: error }
  );
}

/** Damage can lie anywhere in the file, so any call may be the first to meet it. */
export function explainingDamage(connection: SqlConnection): SqlConnection {
  return {
    query: <Row>(sql: string, params?: readonly SqlValue[]) =>
      connection.query<Row>(sql, params).catch(explainDamage),
    transact: (statements, signal) => connection.transact(statements, signal).catch(explainDamage),
  };
}
