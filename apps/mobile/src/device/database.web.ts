import { ask, call } from './previewCalls';
import type { SqlConnection } from '../support/sql';

export async function connectToDatabase(): Promise<SqlConnection> {
  await call('takeOver');
  return {
    query: (sql, params) => ask('query', {}, JSON.stringify({ sql, params })),
    async transact(statements, signal) {
      // One statement a line. A Blob each keeps a long transaction out of the JavaScript heap.
      const lines: Blob[] = [];
      for await (const statement of statements) {
        lines.push(new Blob([JSON.stringify(statement), '\n']));
      }
      await call('transact', {}, new Blob(lines), signal);
    },
  };
}
