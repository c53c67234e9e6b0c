import { ACCOUNT_TYPES, getDueSection, getPeriodRange } from '@swagat/rules';
import { createPage, isInPeriod, listInScope, matchesFields, sortAscending } from '../scope';
import {
  formatAccount,
  formatAccountRow,
  formatFollowUp,
  formatLead,
  formatSession,
} from '../views';

const listOpenFollowUps = (context) =>
  listInScope(context, 'followUps').filter(({ done }) => !done);

function listPendingItems(context) {
  const accountItems = listInScope(context, 'accounts')
    .filter(({ status }) => status !== 'active')
    .map((account) => ({
      id: account.id,
      kind: 'account',
      dueAt: account.submittedAt,
      account: formatAccountRow(context, account),
      followUp: null,
    }));
  const followUpItems = listOpenFollowUps(context).map((followUp) => ({
    id: followUp.id,
    kind: 'follow_up',
    dueAt: followUp.dueAt,
    account: null,
    followUp: formatFollowUp(context, followUp),
  }));
  return sortAscending([...accountItems, ...followUpItems], 'dueAt');
}

function countInSections({ store }, items, sections) {
  const todayRange = getPeriodRange('today', Date.now(), store.timeZone);
  return items.filter(({ dueAt }) => sections.includes(getDueSection(dueAt, todayRange))).length;
}

function listInPeriod(context, table, field) {
  const { period } = context.query;
  return listInScope(context, table).filter((record) => isInPeriod(context, record[field], period));
}

function listSoldProductIds(context) {
  return listInPeriod(context, 'accounts', 'activatedAt').flatMap(({ products }) => products);
}

function countFigures(context) {
  return {
    accountsCreated: listInPeriod(context, 'accounts', 'submittedAt').length,
    productsSold: listSoldProductIds(context).length,
    leadsConverted: listInPeriod(context, 'leads', 'convertedAt').length,
    leadsCreated: listInPeriod(context, 'leads', 'createdAt').length,
  };
}

function countBreakdowns(context) {
  const accounts = listInPeriod(context, 'accounts', 'submittedAt');
  const soldIds = listSoldProductIds(context);
  return {
    accountsByType: ACCOUNT_TYPES.map((accountType) => ({
      accountType,
      count: accounts.filter((account) => account.accountType === accountType).length,
    })),
    productsSoldByProduct: context.store.products
      .map(({ id, name }) => ({
        productId: id,
        name,
        count: soldIds.filter((soldId) => soldId === id).length,
      }))
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count),
  };
}

function countAgentFigures(context) {
  const { store, agent, query } = context;
  return store.agents
    .filter(({ branchId }) => branchId === agent.branchId)
    .map(({ id: agentId, name }) => {
      const agentContext = { ...context, query: { ...query, agentId } };
      const overdueCount = countInSections(context, listPendingItems(agentContext), ['overdue']);
      return { agentId, name, ...countFigures(agentContext), overdueCount };
    });
}

export const overviewRoutes = {
  'GET /pending-items'(context) {
    const items = listPendingItems(context);
    const matchingItems = items.filter((item) => matchesFields(item, context.query, ['kind']));
    const counts = {
      accounts: items.filter(({ account }) => account).length,
      followUps: items.filter(({ followUp }) => followUp).length,
      due: countInSections(context, items, ['overdue', 'today']),
    };
    const page = createPage(context, matchingItems);
    return { body: context.query.cursor ? page : { ...page, counts } };
  },

  'GET /dashboard'(requestContext) {
    const query = { period: 'today', scope: 'me', ...requestContext.query };
    const context = { ...requestContext, query };
    const { start, end } = getPeriodRange(query.period, Date.now(), context.store.timeZone);
    const figures = countFigures(context);
    return {
      body: {
        period: query.period,
        scope: query.scope,
        periodStart: start.toISOString(),
        periodEnd: end.toISOString(),
        ...figures,
        conversionRate: figures.leadsCreated ? figures.leadsConverted / figures.leadsCreated : null,
        accountsActivated: listInPeriod(context, 'accounts', 'activatedAt').length,
        hasRecords: ['leads', 'drafts', 'accounts'].some(
          (table) => listInScope(context, table).length > 0,
        ),
        ...countBreakdowns(context),
        agents: query.scope === 'branch' ? countAgentFigures(context) : [],
      },
    };
  },

  // Unlike the real snapshot, this one has no limits on old records.
  'GET /offline-snapshot'(context) {
    const formatAll = (records, format) => records.map((record) => format(context, record));
    return {
      body: {
        ...formatSession(context),
        products: context.store.products,
        leads: formatAll(listInScope(context, 'leads'), formatLead),
        drafts: formatAll(listInScope(context, 'drafts'), formatAccount),
        accounts: formatAll(listInScope(context, 'accounts'), formatAccount),
        followUps: formatAll(listOpenFollowUps(context), formatFollowUp),
        generatedAt: context.store.createTimestamp(),
      },
    };
  },
};
