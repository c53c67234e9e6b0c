// Visibility, filters and paging. `context` is `{ store, agent, params, query, body }`.
import { getPeriodRange } from '@swagat/rules';
import { ApiError } from './errors';

export function canRead(agent, { agentId, branchId }) {
  return agentId === agent.id || (agent.role === 'supervisor' && branchId === agent.branchId);
}

function requireReadable({ agent }, record) {
  if (!record || !canRead(agent, record)) throw new ApiError('not_found');
  return record;
}

/** Returns `record`, which is undefined when `id` is unknown, if the caller may write to it. */
export function requireOwned(context, record, id) {
  if (!record && context.store.deletedIds.has(id)) throw new ApiError('record_deleted');
  if (requireReadable(context, record).agentId !== context.agent.id) {
    throw new ApiError('forbidden');
  }
  return record;
}

export function findReadable(context, table, id = context.params.id) {
  return requireReadable(context, context.store.find(table, id));
}

export function findOwned(context, table, id = context.params.id) {
  return requireOwned(context, context.store.find(table, id), id);
}

export function requireUnusedId({ store, agent }, table, id) {
  if (store.deletedIds.has(id)) throw new ApiError('record_deleted');
  const record = store.find(table, id);
  if (!record) return;
  throw new ApiError(record.agentId === agent.id ? 'version_conflict' : 'id_unavailable');
}

/** Returns the records of `table` that the query's `scope` and `agentId` select. */
export function listInScope({ store, agent, query }, table) {
  if (query.scope !== 'branch') return store[table].filter(({ agentId }) => agentId === agent.id);
  if (agent.role !== 'supervisor') throw new ApiError('forbidden');
  return store[table].filter(
    (record) => record.branchId === agent.branchId && matchesFields(record, query, ['agentId']),
  );
}

/** True when `record` equals `query` in each of `fields` that `query` sets. */
export function matchesFields(record, query, fields) {
  return fields.every((field) => !query[field] || String(record[field]) === query[field]);
}

/** True when `timestamp` lies in the current `period`, or when no period is given. */
export function isInPeriod({ store }, timestamp, period) {
  if (!period) return true;
  const { start, end } = getPeriodRange(period, Date.now(), store.timeZone);
  return timestamp !== null && new Date(timestamp) >= start && new Date(timestamp) < end;
}

export function sortAscending(records, field) {
  const getSortKey = (record) => `${record[field]} ${record.id}`;
  return [...records].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

export function sortDescending(records, field) {
  return sortAscending(records, field).reverse();
}

/** Returns the page that the query's `limit` and `cursor` select. The cursor is an offset. */
export function createPage(context, records, format = (_context, record) => record) {
  const { cursor, limit = 25 } = context.query;
  const start = Number(cursor ?? 0);
  const end = start + Number(limit);
  return {
    items: records.slice(start, end).map((record) => format(context, record)),
    nextCursor: end < records.length ? String(end) : null,
    ...(!cursor && { totalCount: records.length }),
  };
}

export function createSinglePage(items) {
  return { items, nextCursor: null, totalCount: items.length };
}
