import { queryRow, queryRows, sql } from '../database/sql.js';

export function listProducts(database) {
  return queryRows(
    database,
    sql`SELECT id, name, category, account_types AS "accountTypes" FROM products ORDER BY name, id`,
  );
}

export async function hasUnknownProduct(database, productIds) {
  if (productIds.length === 0) return false;
  const { isKnown } = await queryRow(
    database,
    sql`SELECT ARRAY(SELECT id FROM products) @> ${productIds}::text[] AS "isKnown"`,
  );
  return !isKnown;
}
