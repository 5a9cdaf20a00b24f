import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { Refusal } from './calls';
import type { SqlCalls } from '../../mobile/src/support/previewProtocol';
import { queuedConnection, type SqlConnection } from '../../mobile/src/support/sql';

/** All that lets SQL name another file. Values are bound, so no text of a page is ever tested. */
const REACHES_OUTSIDE = /attach|vacuum[^]*into|load_extension|store_directory/i;
const PLAIN_NAME = /^\w+\.db$/;

function connect(path: string): SqlConnection {
  // A phone's SQLite is not defensive either, which lets it read a file that is cut short.
  const database = new DatabaseSync(path, { timeout: 5000, defensive: false });
  return queuedConnection(
    async ({ sql, params = [] }) => {
      if (REACHES_OUTSIDE.test(sql)) throw new Refusal('That SQL could reach outside the archive.');
      return database.prepare(sql).all(...params);
    },
    async () => database.close()
  );
}

export function databasesIn(root: string): SqlCalls {
  const open = new Map<string, Readonly<{ name: string; connection: SqlConnection }>>();

  function connectionOf(key: string): SqlConnection {
    const found = open.get(key);
    if (!found) throw new Error('The database is closed.');
    return found.connection;
  }

  async function close(key: string): Promise<void> {
    const found = open.get(key);
    open.delete(key);
    await found?.connection.close();
  }

  return {
    async openDatabase(name) {
      if (!PLAIN_NAME.test(name)) throw new Refusal("That name is outside the archive's folder.");
      // A tab that was closed or reloaded leaves its connections behind.
      for (const [key, earlier] of open) if (earlier.name === name) await close(key);
      mkdirSync(join(root, 'SQLite'), { recursive: true });
      const key = randomUUID();
      open.set(key, { name, connection: connect(join(root, 'SQLite', name)) });
      return key;
    },
    closeDatabase: close,
    query: async (key, { sql, params }) => connectionOf(key).query(sql, params),
    transact: async (key, statements) => connectionOf(key).transact(statements),
  };
}
