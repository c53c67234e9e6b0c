// Conditions that select the caller's own records for the snapshot.
import { OPEN_LEAD_STATUSES } from '@swagat/rules';
import { matchScope } from '../auth/scope.js';
import { sql } from '../database/sql.js';
import { IS_OPEN_FOLLOW_UP } from '../follow-ups/queries.js';
import { IS_PENDING_ACCOUNT } from '../pending-items/queries.js';

export const OPEN_LEAD_LIMIT = 500;
export const CLOSED_LEAD_LIMIT = 100;
export const ACTIVE_ACCOUNT_LIMIT = 100;

const OWN_SCOPE = { scope: 'me' };

export function matchSnapshotDrafts(caller) {
  return matchScope('drafts', caller, OWN_SCOPE);
}

export function matchSnapshotFollowUps(caller) {
  return sql`${matchScope('follow_ups', caller, OWN_SCOPE)} AND ${IS_OPEN_FOLLOW_UP}`;
}

/** @param referencedIds Accounts to include whatever their age. */
export function matchSnapshotAccounts(caller, referencedIds) {
  const selectOwn = sql`SELECT id FROM accounts WHERE ${matchScope('accounts', caller, OWN_SCOPE)}`;
  return sql`accounts.id = ANY (
    ${referencedIds}::uuid[]
    || ARRAY(${selectOwn} AND ${IS_PENDING_ACCOUNT})
    || ARRAY(
      ${selectOwn} AND NOT ${IS_PENDING_ACCOUNT}
      ORDER BY submitted_at DESC, id DESC LIMIT ${ACTIVE_ACCOUNT_LIMIT}
    )
  )`;
}

/** @param referencedIds Leads to include whatever their age. */
export function matchSnapshotLeads(caller, referencedIds) {
  const isOpen = sql`status = ANY (${OPEN_LEAD_STATUSES})`;
  const selectNewestIds = (condition, limit) => sql`
    SELECT id FROM leads WHERE ${matchScope('leads', caller, OWN_SCOPE)} AND ${condition}
    ORDER BY created_at DESC, id DESC LIMIT ${limit}`;
  return sql`leads.id = ANY (
    ${referencedIds}::uuid[]
    || ARRAY(${selectNewestIds(isOpen, OPEN_LEAD_LIMIT)})
    || ARRAY(${selectNewestIds(sql`NOT (${isOpen})`, CLOSED_LEAD_LIMIT)})
  )`;
}
