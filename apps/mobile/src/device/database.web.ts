import { ask } from './previewCalls';
import type { SqlConnection } from '../support/sql';

export async function connectToDatabase(name: string): Promise<SqlConnection> {
  const connection = await ask<string>('openDatabase', { name });
  return {
    query: (sql, params) => ask('query', { connection }, JSON.stringify({ sql, params })),
    transact: (statements) => ask('transact', { connection }, JSON.stringify(statements)),
    close: () => ask('closeDatabase', { connection }),
  };
}
