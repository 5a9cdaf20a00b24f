import { openDatabaseAsync } from 'expo-sqlite';

import { queuedConnection, type SqlConnection } from '../support/sql';

/** Opens a database in `documents/SQLite`, or makes an empty one. */
export async function connectToDatabase(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  return queuedConnection(
    ({ sql, params = [] }) => database.getAllAsync(sql, [...params]),
    () => database.closeAsync()
  );
}
