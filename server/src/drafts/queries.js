import { matchScope } from '../auth/scope.js';
import { buildOrderBy, createTimeOrder, queryPage } from '../database/paging.js';
import { queryRow, queryRows, selectIsoTime, sql } from '../database/sql.js';
import { revealIdNumber } from '../encryption/id-numbers.js';
import { matchSearch } from '../records/filters.js';
import { deleteRecords } from '../records/queries.js';

const DRAFT_ORDER = createTimeOrder({
  table: 'drafts',
  column: 'updated_at',
  field: 'updatedAt',
  direction: 'DESC',
});

const DRAFT_COLUMNS = sql`
  id, agent_id AS "agentId", branch_id AS "branchId",
  (SELECT name FROM agents WHERE id = drafts.agent_id) AS "agentName",
  (SELECT name FROM branches WHERE id = drafts.branch_id) AS "branchName",
  lead_id AS "leadId", 'draft' AS status, current_step AS "currentStep",
  form_values AS "formValues", id_number_last4 AS "idNumberLast4",
  version,
  ${selectIsoTime('created_at')} AS "createdAt",
  ${selectIsoTime('updated_at')} AS "updatedAt"`;

function convertToDraft({ formValues, idNumberLast4, ...row }) {
  // Spreading these objects into a new one would add a third to the CPU time of a page.
  formValues.customer.idNumberLast4 = idNumberLast4;
  return Object.assign(row, formValues);
}

export async function queryDraftPage(database, caller, query) {
  const { search, accountType, productId, limit, cursor } = query;
  const pageJson = await queryPage(database, {
    select: sql`SELECT ${DRAFT_COLUMNS} FROM drafts`,
    table: 'drafts',
    conditions: [
      matchScope('drafts', caller, query),
      matchSearch('drafts', search),
      accountType && sql`form_values ->> 'accountType' = ${accountType}`,
      productId && sql`form_values -> 'products' ? ${productId}`,
    ],
    order: DRAFT_ORDER,
    limit,
    cursor,
  });
  const page = JSON.parse(pageJson.text);
  return { ...page, items: page.items.map(convertToDraft) };
}

/**
 * Returns each Draft in the caller's scope that matches `condition`, last saved first. The caller's
 * own drafts have `customer.idNumber`.
 */
export async function listDraftDetails(database, keyring, caller, condition) {
  const rows = await queryRows(
    database,
    sql`SELECT ${DRAFT_COLUMNS},
          CASE WHEN agent_id = ${caller.id} THEN id_number_encrypted END AS "idNumberEncrypted"
        FROM drafts WHERE ${matchScope('drafts', caller)} AND (${condition})
        ORDER BY ${buildOrderBy(DRAFT_ORDER)}`,
  );
  return rows.map((row) => revealIdNumber(keyring, convertToDraft(row)));
}

export async function findDraftDetail(database, keyring, caller, id) {
  const [draft] = await listDraftDetails(database, keyring, caller, sql`id = ${id}`);
  return draft;
}

/** Locks the lead of the caller's draft, and returns its row, or undefined if there is none. */
export function lockDraftLead(client, caller, draftId) {
  const isOwn = matchScope('drafts', caller, { scope: 'me' });
  return queryRow(
    client,
    sql`SELECT * FROM leads
        WHERE id = (SELECT lead_id FROM drafts WHERE id = ${draftId} AND ${isOwn}) FOR UPDATE`,
  );
}

/** Returns `{ type, id }` of the lead's draft or account, or undefined. */
export function findLeadLink(database, leadId) {
  return queryRow(
    database,
    sql`SELECT 'draft' AS type, id FROM drafts WHERE lead_id = ${leadId}
        UNION ALL SELECT 'account', id FROM accounts WHERE lead_id = ${leadId}`,
  );
}

/** Deletes the locked draft with its follow-ups, and returns the changes. */
export async function deleteDraftWithFollowUps(client, id, now) {
  return [
    ...(await deleteRecords(client, 'followUps', sql`draft_id = ${id}`, now)),
    ...(await deleteRecords(client, 'drafts', sql`id = ${id}`, now)),
  ];
}

/** Moves the draft's follow-ups to its account. The id lives on, so it gets no tombstone. */
export async function deleteSubmittedDraft(client, id) {
  await queryRows(
    client,
    sql`WITH moved_follow_ups AS (
          UPDATE follow_ups SET account_id = draft_id, draft_id = NULL WHERE draft_id = ${id}
        )
        DELETE FROM drafts WHERE id = ${id}`,
  );
}
