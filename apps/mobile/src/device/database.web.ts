import { ask } from './previewCalls';
import type { SqlConnection, SqlValue } from '../support/sql';

export async function connectToDatabase(name: string): Promise<SqlConnection> {
  const connection = await ask('openDatabase', name);
  return {
    query: <Row>(sql: string, params?: readonly SqlValue[]) =>
      ask('query', connection, { sql, params }) as Promise<Row[]>,
    transact: (statements) => ask('transact', connection, statements),
    close: () => ask('closeDatabase', connection),
  };
}
