import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { phone } from './state';
import type { SqlValue } from '../../support/sql';

/** iOS ends a bound string at a NUL. Like iOS, Node binds every number as a real. */
const asOnIos = (value: SqlValue) =>
  typeof value === 'string' ? value.replace(/\0.*/s, '') : value;

export async function openDatabaseAsync(name: string) {
  const folder = join(phone.root, 'documents', 'SQLite');
  mkdirSync(folder, { recursive: true });
  // Node turns both of these on by default, and expo-sqlite does not.
  const database = new DatabaseSync(join(folder, name), {
    enableForeignKeyConstraints: false,
    defensive: false,
  });
  phone.openDatabases.push(database);
  return {
    async getAllAsync(sql: string, params: SqlValue[]) {
      phone.beforeStep('sql', sql);
      const rows = database.prepare(sql).all(...params.map(asOnIos));
      return Array.from(rows, (row) => ({ ...row }));
    },
    async closeAsync() {
      if (database.isOpen) database.close();
    },
  };
}
