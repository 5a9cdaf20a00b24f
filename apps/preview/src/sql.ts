import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { buffer, json } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { type Handler, Refusal } from './calls';
import { queuedConnection, type Statement } from '../../mobile/src/support/sql';

/** All that lets SQL name another file. Values are bound, so no text of a page is ever tested. */
const REACHES_OUTSIDE = /attach|vacuum|load_extension|store_directory/i;

async function* statementsIn(lines: Buffer): AsyncGenerator<Statement> {
  for (let start = 0, end; (end = lines.indexOf('\n', start)) >= 0; start = end + 1) {
    // Lets a cancelled call be noticed during a long transaction.
    await setImmediate();
    yield JSON.parse(lines.toString('utf8', start, end)) as Statement;
  }
}

export function sqlHandlers(root: string): Record<string, Handler> {
  let database: DatabaseSync | undefined;

  function open(): DatabaseSync {
    mkdirSync(join(root, 'SQLite'), { recursive: true });
    return new DatabaseSync(join(root, 'SQLite', 'archive.db'), { timeout: 5000 });
  }

  const connection = queuedConnection(async ({ sql, params = [] }) => {
    if (REACHES_OUTSIDE.test(sql)) throw new Refusal('That SQL could reach outside the archive.');
    database ??= open();
    return database.prepare(sql).all(...params);
  });

  return {
    async query({ request }) {
      const { sql, params } = (await json(request)) as Statement;
      return connection.query(sql, params);
    },
    transact: async ({ request, signal }) =>
      connection.transact(statementsIn(await buffer(request)), signal),
  };
}
