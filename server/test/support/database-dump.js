/** Returns the rows of every table of `schemas`, as one text by table name. `bytea` is in hex. */
export async function dumpTables(pool, schemas = ['public']) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname = ANY ($1)`,
    [schemas],
  );
  const textsByTable = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`SELECT entry::text FROM ${name} AS entry ORDER BY 1`);
    textsByTable[name] = rows.map(({ entry }) => entry).join('\n');
  }
  return textsByTable;
}
