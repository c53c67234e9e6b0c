/**
 * Returns the rows of every table, including the job queue's, as one text by table name. `bytea`
 * values are in hexadecimal.
 */
export async function dumpTables(pool) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const textsByTable = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`SELECT entry::text FROM ${name} AS entry ORDER BY 1`);
    textsByTable[name] = rows.map(({ entry }) => entry).join('\n');
  }
  return textsByTable;
}
