import { ACCOUNT_TYPES } from '@swagat/rules';
import { getCurrentRange } from '../records/filters.js';
import { queryDashboardCounts } from './queries.js';

/** Sums the counts of `figure`, or only those with `key` if it is given. */
function sumCounts(counts, figure, key) {
  return counts
    .filter((row) => row.figure === figure && (key === undefined || row.key === key))
    .reduce((total, { count }) => total + count, 0);
}

function sumFigures(counts) {
  return {
    accountsCreated: sumCounts(counts, 'accountsCreated'),
    productsSold: sumCounts(counts, 'productsSold'),
    leadsConverted: sumCounts(counts, 'leadsConverted'),
    leadsCreated: sumCounts(counts, 'leadsCreated'),
  };
}

function listAccountsByType(counts) {
  return ACCOUNT_TYPES.map((accountType) => ({
    accountType,
    count: sumCounts(counts, 'accountsCreated', accountType),
  }));
}

function listProductsSold(counts, products) {
  return products
    .map(({ id, name }) => ({ productId: id, name, count: sumCounts(counts, 'productsSold', id) }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

function listAgentFigures(counts, agents) {
  return agents
    .map(({ id, name }) => {
      const agentCounts = counts.filter(({ agentId }) => agentId === id);
      const overdueCount = sumCounts(agentCounts, 'overdueCount');
      return { agentId: id, name, ...sumFigures(agentCounts), overdueCount };
    })
    .sort((first, second) => second.accountsCreated - first.accountsCreated);
}

export async function getDashboard(context, { caller, query: { period, scope } }) {
  const range = getCurrentRange(context, period);
  const todayRange = getCurrentRange(context, 'today');
  const { counts, products, agents, hasRecords } = await queryDashboardCounts(
    context.pool,
    caller,
    { scope, range, todayRange },
  );
  const figures = sumFigures(counts);
  return {
    period,
    scope,
    periodStart: range.start,
    periodEnd: range.end,
    ...figures,
    conversionRate: figures.leadsCreated > 0 ? figures.leadsConverted / figures.leadsCreated : null,
    accountsActivated: sumCounts(counts, 'accountsActivated'),
    hasRecords,
    accountsByType: listAccountsByType(counts),
    productsSoldByProduct: listProductsSold(counts, products),
    agents: listAgentFigures(counts, agents),
  };
}
