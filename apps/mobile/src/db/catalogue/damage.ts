import { isDamage, type SqlConnection, type SqlValue } from '../../support/sql';

export class DamagedCatalogue extends Error {
  constructor(cause?: unknown) {
    super("The archive's catalogue is corrupt.", { cause });
  }
}

function name(error: unknown): never {
  throw isDamage(error) ? new DamagedCatalogue(error) : error;
}

/** Damage can lie anywhere in the file, so any call may be the first to meet it. */
export function namingDamage(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    query: <Row>(sql: string, params?: readonly SqlValue[]) =>
      connection.query<Row>(sql, params).catch(name),
    transact: (statements) => connection.transact(statements).catch(name),
  };
}
