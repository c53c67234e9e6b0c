import { queryRow, queryRows, sql } from '../database/sql.js';

const SELECT_BRANCHES = sql`SELECT id, name, code, city FROM branches`;

export function findBranch(database, id) {
  return queryRow(database, sql`${SELECT_BRANCHES} WHERE id = ${id}`);
}

export function listBranches(database) {
  return queryRows(database, sql`${SELECT_BRANCHES} ORDER BY name, code`);
}
