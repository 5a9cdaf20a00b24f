import { openDatabaseAsync } from 'expo-sqlite';

import { queuedConnection, type SqlConnection } from '../support/sql';

export async function connectToDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('archive.db');
  return queuedConnection(({ sql, params = [] }) => database.getAllAsync(sql, [...params]));
}
