import type { SqlConnection, Statement } from '../support/sql';

type SchemaRow = Readonly<{ type: string; name: string; sql: string }>;

/**
 * When SQLite moves a row between pages it can leave a copy behind, which `secure_delete` never
 * clears. It does clear every page of a dropped table. So these statements copy `captures`, and
 * the tables that refer to it, into new tables and drop the old ones.
 */
export async function renewCaptureTables(db: SqlConnection): Promise<Statement[]> {
  const schema = await db.query<SchemaRow>(
    `SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL AND (tbl_name = 'captures'
      OR EXISTS (SELECT 1 FROM pragma_foreign_key_list(tbl_name) WHERE "table" = 'captures'))
    ORDER BY name != 'captures', name`
  );
  const tables = schema.filter(({ type }) => type === 'table');
  return [
    ...tables.map(({ name }) => `ALTER TABLE ${name} RENAME TO old_${name}`),
    ...tables.map(({ sql }) => sql),
    // A deleted capture's `seq` is never given out again.
    "UPDATE sqlite_sequence SET name = 'captures' WHERE name = 'old_captures'",
    ...tables.map(({ name }) => `INSERT INTO ${name} SELECT * FROM old_${name}`),
    ...tables.map(({ name }) => `DROP TABLE old_${name}`).reverse(),
    ...schema.filter(({ type }) => type !== 'table').map(({ sql }) => sql),
  ].map((sql) => ({ sql }));
}
