import { z } from 'zod';
import { createValidationError } from '../errors.js';
import { JsonText } from '../json-text.js';
import { join, joinConditions, queryRow, raw, sql } from './sql.js';

// PostgreSQL refuses the year 0 and a long fraction of a second.
const timestampKeySchema = z.iso
  .datetime({ precision: 3 })
  .refine((text) => !text.startsWith('0000'));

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

function decodeCursor(cursor, keySchema) {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw createValidationError({ cursor: 'invalid' });
  }
}

export function buildOrderBy({ columns, direction }) {
  return raw(columns.map((column) => `${column} ${direction}`).join(', '));
}

function matchRowsAfterCursor({ columns, direction, keySchema }, cursor) {
  const operator = direction === 'DESC' ? '<' : '>';
  const key = join(decodeCursor(cursor, keySchema));
  return sql`(${raw(columns.join(', '))}) ${raw(operator)} (${key})`;
}

/** Selects up to `limit` + 1 rows; the extra one shows that a next page exists. */
export function selectRowsAfterCursor(options) {
  const { select, table, conditions, isSelective, order, limit, cursor } = options;
  const where = joinConditions([...conditions, cursor && matchRowsAfterCursor(order, cursor)]);
  const orderBy = sql`ORDER BY ${buildOrderBy(order)}`;
  const pageClauses = sql`WHERE ${where} ${orderBy} LIMIT ${limit + 1}`;
  if (!isSelective) return sql`${select} ${pageClauses}`;

  // Selecting only ids allows an index-only scan, which reads no table row that does not match.
  const pageIds = sql`ARRAY(SELECT id FROM ${raw(table)} ${pageClauses})`;
  return sql`${select} WHERE ${raw(table)}.id = ANY (${pageIds}) ${orderBy}`;
}

/**
 * Returns the first `limit` of the sorted `selectRows` as the JsonText of `{ items, nextCursor }`.
 * @param options.summary An optional SQL expression, which may use `row_count`: a JSON object of
 *   further members.
 */
export async function queryPageJson(database, { selectRows, summary, limit, getKey }) {
  const page = await queryRow(
    database,
    sql`SELECT ${summary ?? sql`NULL`} AS summary,
          coalesce(array_to_json(rows[1:${limit}]), '[]')::text AS "itemsJson",
          CASE WHEN row_count > ${limit} THEN rows[${limit}] END AS "lastItem"
        FROM (
          SELECT array_agg(to_json(page)) AS rows, count(*) AS row_count FROM (${selectRows}) AS page
        ) AS fetched`,
  );
  const nextCursor = page.lastItem && encodeCursor(getKey(page.lastItem));
  // Parsing the items only to serialize them again would add a fifth to a request's CPU time.
  const otherMembersJson = JSON.stringify({ nextCursor, ...page.summary }).slice(1, -1);
  return new JsonText(`{"items":${page.itemsJson},${otherMembersJson}}`);
}

/**
 * Returns one keyset page of a table as JsonText, with `totalCount` when there is no `cursor`.
 * @param options.select A `SELECT ... FROM table [JOIN ...]` template.
 * @param options.conditions Templates that refer only to `table`. Falsy ones are skipped.
 * @param options.isSelective True when `conditions` may reject most rows in scope, and the page's
 *   index includes their columns.
 * @param options.order `{ columns, direction, keySchema, getKey }`, as from `createTimeOrder`.
 */
export function queryPage(database, options) {
  const { table, conditions, order, limit, cursor } = options;
  const summary = sql`json_build_object('totalCount',
    CASE WHEN row_count > ${limit}
      THEN (SELECT count(*) FROM ${raw(table)} WHERE ${joinConditions(conditions)})
      ELSE row_count END)`;
  return queryPageJson(database, {
    selectRows: selectRowsAfterCursor(options),
    summary: cursor ? undefined : summary,
    limit,
    getKey: order.getKey,
  });
}

/** Wraps a complete list in the shape of a page. */
export function createSinglePage(items) {
  return { items, nextCursor: null, totalCount: items.length };
}
