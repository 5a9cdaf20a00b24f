import { createQueue } from './queue';

export type SqlValue = string | number | null;
export type Statement = Readonly<{ sql: string; params?: readonly SqlValue[] }>;

/** A transaction. A long one is produced lazily, and is rolled back if producing it throws. */
export type Statements = Iterable<Statement> | AsyncIterable<Statement>;

export type SqlConnection = Readonly<{
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  transact(statements: Statements, signal?: AbortSignal): Promise<void>;
}>;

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
