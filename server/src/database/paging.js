import { z } from 'zod';
import { createValidationError } from '../errors.js';
import { join, joinConditions, queryRow, queryRows, raw, sql } from './sql.js';

// PostgreSQL has no year 0.
const timestampKeySchema = z.iso.datetime().refine((text) => !text.startsWith('0000'));

/** Returns the sort order by a timestamp column and then by id. `field` is its name in a row. */
export function createTimeOrder({ table, column, field, direction }) {
  return {
    columns: [`${table}.${column}`, `${table}.id`],
    direction,
    keySchema: z.tuple([timestampKeySchema, z.guid()]),
    getKey: (row) => [row[field], row.id],
  };
}

export function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor(cursor, keySchema) {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw createValidationError({ cursor: 'invalid' });
  }
}

export function buildOrderBy({ columns, direction }) {
  return raw(columns.map((column) => `${column} ${direction}`).join(', '));
}

export function matchRowsAfterCursor({ columns, direction, keySchema }, cursor) {
  const operator = direction === 'DESC' ? '<' : '>';
  const key = join(decodeCursor(cursor, keySchema));
  return sql`(${raw(columns.join(', '))}) ${raw(operator)} (${key})`;
}

async function countRows(database, table, conditions) {
  const { rowCount } = await queryRow(
    database,
    sql`SELECT count(*)::int AS "rowCount" FROM ${raw(table)} WHERE ${joinConditions(conditions)}`,
  );
  return rowCount;
}

/** Returns up to `limit` + 1 rows; the extra one shows that a next page exists. */
export function queryRowsAfterCursor(database, options) {
  const { select, table, conditions, isSearch, order, limit, cursor } = options;
  const where = joinConditions([...conditions, cursor && matchRowsAfterCursor(order, cursor)]);
  const orderBy = sql`ORDER BY ${buildOrderBy(order)}`;
  const pageClauses = sql`WHERE ${where} ${orderBy} LIMIT ${limit + 1}`;
  if (!isSearch) return queryRows(database, sql`${select} ${pageClauses}`);

  // Selecting only ids allows an index-only scan, which reads no table row that does not match.
  const pageIds = sql`ARRAY(SELECT id FROM ${raw(table)} ${pageClauses})`;
  return queryRows(database, sql`${select} WHERE ${raw(table)}.id = ANY (${pageIds}) ${orderBy}`);
}

/** Returns `{ items, nextCursor }` for the first `limit` of the sorted `rows`. */
export function createPage(rows, limit, getKey) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(getKey(items.at(-1))) : null };
}

/**
 * Returns one keyset page, `{ items, nextCursor }`, with `totalCount` when there is no `cursor`.
 * @param options.select A `SELECT ... FROM table [JOIN ...]` template.
 * @param options.conditions Templates that refer only to `table`. Falsy ones are skipped.
 * @param options.isSearch True when `conditions` may reject most rows in scope, and the page's index
 *   includes their columns.
 * @param options.order `{ columns, direction, keySchema, getKey }`, as from `createTimeOrder`.
 */
export async function queryPage(database, options) {
  const { table, conditions, order, limit, cursor } = options;
  const rows = await queryRowsAfterCursor(database, options);
  const { items, nextCursor } = createPage(rows, limit, order.getKey);
  if (cursor) return { items, nextCursor };

  const totalCount = nextCursor ? await countRows(database, table, conditions) : items.length;
  return { items, nextCursor, totalCount };
}

/** Wraps a complete list in the shape of a page. */
export function createSinglePage(items) {
  return { items, nextCursor: null, totalCount: items.length };
}
