import { selectBranchAgents } from '../agents/queries.js';
import { matchScope } from '../auth/scope.js';
import { empty, join, queryRow, raw, selectJsonArray, sql } from '../database/sql.js';
import { selectPendingItems } from '../pending-items/queries.js';
import { matchRange } from '../records/filters.js';

/**
 * Reads everything that the dashboard shows in one statement, so that its figures agree.
 * @returns `{ counts, products, agents, hasRecords }`. Each count is `{ figure, agentId, key,
 *   count }`, where `key` is an account type for accountsCreated and a product id for productsSold.
 */
export function queryDashboardCounts(database, caller, { scope, range, todayRange }) {
  const isBranchScope = scope === 'branch';
  const matchOwner = (table) => matchScope(table, caller, { scope });
  const matchPeriod = (table, column) => sql`${matchOwner(table)} AND ${matchRange(column, range)}`;

  const overdueCounts = sql`
    UNION ALL
    SELECT 'overdueCount', agent_id, NULL, count(*)
    FROM (${selectPendingItems(caller, { scope })}) AS items
    WHERE due_at < ${todayRange.start} GROUP BY agent_id`;

  // A former agent of the branch is listed while they have figures, so that the rows add up.
  const selectAgents = sql`
    ${selectBranchAgents(caller.branchId)}
    UNION SELECT id, name FROM agents WHERE id = ANY (ARRAY(SELECT DISTINCT "agentId" FROM counts))
    ORDER BY name, id`;

  const existenceTests = ['leads', 'drafts', 'accounts'].map(
    (table) => sql`EXISTS (SELECT FROM ${raw(table)} WHERE ${matchOwner(table)})`,
  );

  return queryRow(
    database,
    sql`WITH activated AS (
          SELECT agent_id, products FROM accounts WHERE ${matchPeriod('accounts', 'activated_at')}
        ), counts (figure, "agentId", key, count) AS (
          SELECT 'accountsCreated', agent_id, account_type, count(*) FROM accounts
          WHERE ${matchPeriod('accounts', 'submitted_at')} GROUP BY agent_id, account_type
          UNION ALL
          SELECT 'accountsActivated', agent_id, NULL, count(*) FROM activated GROUP BY agent_id
          UNION ALL
          SELECT 'productsSold', agent_id, product_id, count(*)
          FROM activated, unnest(products) AS product_id GROUP BY agent_id, product_id
          UNION ALL
          SELECT 'leadsCreated', agent_id, NULL, count(*) FROM leads
          WHERE ${matchPeriod('leads', 'created_at')} GROUP BY agent_id
          UNION ALL
          SELECT 'leadsConverted', agent_id, NULL, count(*) FROM leads
          WHERE ${matchPeriod('leads', 'converted_at')} GROUP BY agent_id
          ${isBranchScope ? overdueCounts : empty}
        )
        SELECT ${selectJsonArray(sql`TABLE counts`)} AS counts,
          ${selectJsonArray(sql`SELECT id, name FROM products ORDER BY name, id`)} AS products,
          ${isBranchScope ? selectJsonArray(selectAgents) : sql`'[]'::json`} AS agents,
          ${join(existenceTests, ' OR ')} AS "hasRecords"`,
  );
}
