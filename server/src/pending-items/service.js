import { getCurrentRange } from '../records/filters.js';
import { queryPendingPage } from './queries.js';

export function listPendingItems(context, { caller, query }) {
  return queryPendingPage(context.pool, caller, query, getCurrentRange(context, 'today'));
}
