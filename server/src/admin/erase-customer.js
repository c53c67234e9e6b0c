import { normalizeSearchText, parseMobile } from '@swagat/rules';
import { queryRows, sql } from '../database/sql.js';
import { deleteDraftWithFollowUps } from '../drafts/queries.js';
import { deleteLeadWithDependents } from '../leads/queries.js';
import { OperatorError } from '../operator-error.js';
import { updateRecord } from '../records/queries.js';
import { countOwnedChanges } from './agents/service.js';
import { executeOperatorWrite } from './operator-write.js';

/** Returns `{ resource, id, leadId, fullName }` of each lead, draft and account with `mobile`. */
async function listRecordsWithMobile(client, mobile) {
  const records = await queryRows(
    client,
    sql`SELECT 'leads' AS resource, id, id AS "leadId", full_name AS "fullName", mobile
        FROM leads WHERE mobile = ${mobile}
        UNION ALL SELECT 'drafts', id, lead_id, form_values #>> '{customer,fullName}', mobile
        FROM drafts WHERE mobile LIKE ${`%${mobile}`}
        UNION ALL SELECT 'accounts', id, lead_id, full_name, mobile
        FROM accounts WHERE mobile = ${mobile}`,
  );
  // A draft holds the mobile as typed, which may have a prefix.
  return records.filter((record) => parseMobile(record.mobile).value === mobile);
}

/** Families share phones, so a mobile that has several names does not identify one customer. */
function selectCustomerRecords(records, names) {
  const foundNames = [...new Set(records.map(({ fullName }) => fullName))];
  const quotedNames = foundNames.map((name) => JSON.stringify(name));
  const foundKeys = new Set(foundNames.map(normalizeSearchText));
  if (!names) {
    if (foundKeys.size <= 1) return records;
    const summary = "This mobile has several names. Pass each of the customer's with --name:";
    throw new OperatorError(summary, quotedNames);
  }
  const keys = names.map(normalizeSearchText);
  const unknownName = names.find((name, index) => !foundKeys.has(keys[index]));
  if (unknownName !== undefined && records.length > 0) {
    throw new OperatorError(`This mobile has no record named "${unknownName}", only:`, quotedNames);
  }
  return records.filter(({ fullName }) => keys.includes(normalizeSearchText(fullName)));
}

/** Locks the records, and those linked to the same leads, whose mobile may have been corrected. */
async function lockLinkedRecords(client, records) {
  const leadIds = records.map(({ leadId }) => leadId).filter(Boolean);
  const ids = records.filter(({ resource }) => resource !== 'leads').map(({ id }) => id);
  const isLinked = sql`id = ANY (${ids}) OR lead_id = ANY (${leadIds}) ORDER BY id FOR UPDATE`;
  return {
    leads: await queryRows(
      client,
      sql`SELECT id, full_name FROM leads WHERE id = ANY (${leadIds}) ORDER BY id FOR UPDATE`,
    ),
    drafts: await queryRows(
      client,
      sql`SELECT id, form_values #>> '{customer,fullName}' AS full_name FROM drafts WHERE ${isLinked}`,
    ),
    accounts: await queryRows(
      client,
      sql`SELECT id, lead_id, status, full_name FROM accounts WHERE ${isLinked}`,
    ),
  };
}

async function eraseRecords(client, { leads, drafts, accounts }, now) {
  const changes = [];
  for (const account of accounts.filter(({ lead_id: leadId }) => leadId)) {
    changes.push(await updateRecord(client, 'accounts', account, { lead_id: null }, now));
  }
  for (const { id } of drafts) changes.push(...(await deleteDraftWithFollowUps(client, id, now)));
  for (const { id } of leads) changes.push(...(await deleteLeadWithDependents(client, id, now)));
  return changes;
}

/**
 * Deletes a customer's leads and drafts, with their events and follow-ups, in every branch.
 * @param options.names Optional. Limits the erasure to the records with these names.
 * @returns `{ counts, erasedNames, retainedAccounts }`
 */
export async function eraseCustomer(context, { mobileText, names, isDryRun }) {
  const { value: mobile } = parseMobile(mobileText);
  if (!mobile) throw new OperatorError(`"${mobileText}" is not a 10-digit mobile number.`);

  return executeOperatorWrite(context, {
    action: 'customer.erase',
    isDryRun,
    async apply(client, now) {
      const records = selectCustomerRecords(await listRecordsWithMobile(client, mobile), names);
      const lockedRecords = await lockLinkedRecords(client, records);
      const changes = await eraseRecords(client, lockedRecords, now);

      const { leads, drafts, followUps } = countOwnedChanges(changes);
      const counts = { leads, drafts, followUps };
      const retainedAccounts = lockedRecords.accounts;
      const erasedRows = [...lockedRecords.leads, ...lockedRecords.drafts];
      const erasedNames = [...new Set(erasedRows.map((row) => row.full_name))];
      const details = { ...counts, retainedAccounts: retainedAccounts.length };
      return {
        changes: [{ resource: 'customers', id: null, details }, ...changes],
        result: { counts, erasedNames, retainedAccounts },
      };
    },
  });
}
