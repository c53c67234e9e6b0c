import { normalizeSearchText } from '@swagat/rules';
import { matchScope } from '../auth/scope.js';
import { buildOrderBy, createTimeOrder, queryPage } from '../database/paging.js';
import { buildInsert, queryRows, selectIsoTime, sql } from '../database/sql.js';
import { matchRange, matchSearch } from '../records/filters.js';
import { deleteRecords } from '../records/queries.js';

const LEAD_ORDER = createTimeOrder({
  table: 'leads',
  column: 'created_at',
  field: 'createdAt',
  direction: 'DESC',
});

const LEAD_COLUMNS = sql`
  leads.id, leads.agent_id AS "agentId", leads.branch_id AS "branchId",
  (SELECT name FROM agents WHERE id = leads.agent_id) AS "agentName",
  leads.full_name AS "fullName", leads.mobile, leads.email, leads.source, leads.priority,
  leads.status, leads.product_interest AS "productInterest", leads.notes,
  CASE WHEN leads.status = 'converted' THEN (SELECT id FROM accounts WHERE lead_id = leads.id) END
    AS "convertedAccountId",
  ${selectIsoTime('leads.converted_at')} AS "convertedAt",
  (SELECT ${selectIsoTime('min(due_at)')} FROM follow_ups
    WHERE lead_id = leads.id AND done_at IS NULL) AS "nextFollowUpAt",
  leads.version,
  ${selectIsoTime('leads.created_at')} AS "createdAt",
  ${selectIsoTime('leads.updated_at')} AS "updatedAt"`;

const STATUS_EVENTS_JSON = sql`
  SELECT coalesce(json_agg(json_build_object(
    'id', events.id, 'leadId', events.lead_id, 'from', from_status, 'to', to_status,
    'byAgentId', by_agent_id, 'byAgentName', (SELECT name FROM agents WHERE id = by_agent_id),
    'note', note,
    'at', ${selectIsoTime('events.created_at')}
  ) ORDER BY sequence_number DESC), '[]')
  FROM lead_status_events AS events WHERE events.lead_id = leads.id`;

export function convertToLeadColumns(values) {
  return {
    full_name: values.fullName,
    search_name: normalizeSearchText(values.fullName),
    mobile: values.mobile,
    email: values.email,
    source: values.source,
    priority: values.priority,
    product_interest: values.productInterest,
    notes: values.notes,
  };
}

export function convertToLeadValues(row) {
  const { mobile, email, source, priority, notes } = row;
  const renamedValues = { fullName: row.full_name, productInterest: row.product_interest };
  return { mobile, email, source, priority, notes, ...renamedValues };
}

export function queryLeadPage(database, caller, query) {
  const { search, priority, status, convertedRange, limit, cursor } = query;
  return queryPage(database, {
    select: sql`SELECT ${LEAD_COLUMNS} FROM leads`,
    table: 'leads',
    conditions: [
      matchScope('leads', caller, query),
      matchSearch('leads', search),
      priority && sql`leads.priority = ${priority}`,
      status && sql`leads.status = ${status}`,
      convertedRange && matchRange('leads.converted_at', convertedRange),
    ],
    isSelective: Boolean(search || status),
    order: LEAD_ORDER,
    limit,
    cursor,
  });
}

/** Returns each LeadDetail in the caller's scope that matches `condition`, newest first. */
export function listLeadDetails(database, caller, condition) {
  return queryRows(
    database,
    sql`SELECT ${LEAD_COLUMNS}, (SELECT id FROM drafts WHERE lead_id = leads.id) AS "draftId",
          (${STATUS_EVENTS_JSON}) AS "statusEvents"
        FROM leads WHERE ${matchScope('leads', caller)} AND (${condition})
        ORDER BY ${buildOrderBy(LEAD_ORDER)}`,
  );
}

export async function findLeadDetail(database, caller, id) {
  const [lead] = await listLeadDetails(database, caller, sql`leads.id = ${id}`);
  return lead;
}

export async function insertStatusEvent(client, { leadId, from, to, agentId, note = '', now }) {
  await queryRows(
    client,
    buildInsert('lead_status_events', {
      lead_id: leadId,
      from_status: from,
      to_status: to,
      by_agent_id: agentId,
      note,
      created_at: now,
    }),
  );
}

/** Deletes the locked lead with its events, draft and follow-ups, and returns the changes. */
export async function deleteLeadWithDependents(client, id, now) {
  const selectDraftId = sql`SELECT id FROM drafts WHERE lead_id = ${id}`;
  // The lock keeps a concurrent request from adding a follow-up to the draft.
  await queryRows(client, sql`${selectDraftId} FOR UPDATE`);
  const isDependent = sql`lead_id = ${id} OR draft_id = (${selectDraftId})`;
  return [
    ...(await deleteRecords(client, 'followUps', isDependent, now)),
    ...(await deleteRecords(client, 'drafts', sql`lead_id = ${id}`, now)),
    ...(await deleteRecords(client, 'leads', sql`id = ${id}`, now)),
  ];
}
