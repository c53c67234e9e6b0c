// `database` is a pool, or the client of a transaction. `statement` is a sql`...` template, whose
// interpolated values become parameters and whose interpolated templates are spliced in.
import sql, { empty, join, raw } from 'sql-template-tag';

export { empty, join, raw, sql };

const statementNamesByText = new Map();

function getStatementName(text) {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
  return statementNamesByText.get(text);
}

/**
 * Runs `statement` as a prepared statement, which each connection parses once and keeps.
 * Pass a list as one array parameter, so that the number of distinct texts stays bounded.
 */
export async function queryRows(database, { text, values }) {
  const { rows } = await database.query({ name: getStatementName(text), text, values });
  return rows;
}

/** Returns the first row, or undefined. */
export async function queryRow(database, statement) {
  const [row] = await queryRows(database, statement);
  return row;
}

/** Joins `conditions` with AND, skipping falsy ones, as in `status && sql`status = ${status}``. */
export function joinConditions(conditions) {
  return join(conditions.filter(Boolean), ' AND ');
}

/**
 * Selects the timestamp `expression` in the API's ISO form, which PostgreSQL's JSON does not use.
 * Text is also much cheaper to parse and serialize than a Date.
 */
export function selectIsoTime(expression) {
  return raw(`to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

/** Selects the rows of `select`, in order, as one JSON array. */
export function selectJsonArray(select) {
  return sql`(SELECT coalesce(json_agg(selected), '[]') FROM (${select}) AS selected)`;
}

/** `table` and the keys of `row` are identifiers: they must not come from a request. */
export function buildInsert(table, row) {
  const columnList = raw(Object.keys(row).join(', '));
  return sql`INSERT INTO ${raw(table)} (${columnList}) VALUES (${join(Object.values(row))})`;
}

/** Returns `a = $1, b = $2`. The keys of `columns` are identifiers, as in `buildInsert`. */
export function buildAssignments(columns) {
  return join(Object.entries(columns).map(([name, value]) => sql`${raw(name)} = ${value}`));
}

/**
 * Commits if `run(client)` resolves and rolls back if it rejects.
 * @param mode Transaction modes, such as 'ISOLATION LEVEL REPEATABLE READ READ ONLY'.
 */
export async function runTransaction(pool, run, mode = '') {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query(`BEGIN ${mode}`);
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    // With an error argument, the pool discards the connection.
    client.release(rollbackError);
  }
}
