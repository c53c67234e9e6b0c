import { join, queryRows, raw, sql } from '../../database/sql.js';

/**
 * Inserts `records`, or updates the rows with the same `keyColumn`. `table` and the keys of the
 * records, which are the same in each, are identifiers.
 * @param options.condition Limits the rows that may be updated.
 */
export async function upsertRecords(client, table, records, { keyColumn, condition = sql`true` }) {
  if (records.length === 0) return [];
  const names = Object.keys(records[0]);
  const columnList = raw(names.join(', '));
  const assignments = names
    .filter((name) => name !== keyColumn)
    .map((name) => raw(`${name} = excluded.${name}`));
  return queryRows(
    client,
    sql`INSERT INTO ${raw(table)} (${columnList})
        SELECT ${columnList}
        FROM jsonb_populate_recordset(NULL::${raw(table)}, ${JSON.stringify(records)})
        ON CONFLICT (${raw(keyColumn)}) DO UPDATE SET ${join(assignments)} WHERE ${condition}
        RETURNING id`,
  );
}

/** Returns the rows of `statement` as a Map by their `keyField`. */
export async function queryRowsByKey(database, keyField, statement) {
  const rows = await queryRows(database, statement);
  return new Map(rows.map((row) => [row[keyField], row]));
}

export function getBranchesByCode(database) {
  return queryRowsByKey(database, 'code', sql`SELECT id, code, name, city FROM branches`);
}
