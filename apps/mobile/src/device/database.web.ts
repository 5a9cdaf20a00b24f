import { ask } from './previewCalls';
import { fromPortable, toPortable } from '../support/portableSql';
import type { SqlConnection } from '../support/sql';

export async function connectToDatabase(name: string): Promise<SqlConnection> {
  const connection = await ask<string>('openDatabase', { name });
  return {
    query: async (sql, params) =>
      fromPortable(await ask<string>('query', { connection }, toPortable({ sql, params }))),
    transact: (statements) => ask('transact', { connection }, toPortable(statements)),
    close: () => ask('closeDatabase', { connection }),
  };
}
