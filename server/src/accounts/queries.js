import { STEPS } from '@swagat/rules';
import { matchScope } from '../auth/scope.js';
import { buildOrderBy, createTimeOrder, queryPage } from '../database/paging.js';
import { queryRows, raw, selectIsoTime, sql } from '../database/sql.js';
import { revealIdNumber } from '../encryption/id-numbers.js';
import { matchRange, matchSearch } from '../records/filters.js';

const ACCOUNT_ORDER = createTimeOrder({
  table: 'accounts',
  column: 'submitted_at',
  field: 'submittedAt',
  direction: 'DESC',
});

/** Selects an Account, without its full ID number, from the accounts table alone. */
export const ACCOUNT_COLUMNS = sql`
  accounts.id, accounts.agent_id AS "agentId", accounts.branch_id AS "branchId",
  (SELECT name FROM agents WHERE id = accounts.agent_id) AS "agentName",
  (SELECT name FROM branches WHERE id = accounts.branch_id) AS "branchName",
  accounts.lead_id AS "leadId", account_type AS "accountType", accounts.status,
  ${raw(String(STEPS.review))} AS "currentStep",
  json_build_object(
    'fullName', full_name, 'dob', dob, 'mobile', mobile, 'email', accounts.email,
    'address', address, 'idType', id_type, 'idNumberLast4', id_number_last4
  ) AS customer,
  products, preferred_product AS "preferredProduct", nominee, occupation,
  income_band AS "incomeBand", initial_deposit::float8 AS "initialDeposit",
  business_name AS "businessName", business_type AS "businessType", notes,
  kyc_ref AS "kycRef", kyc_reason AS "kycReason",
  ${selectIsoTime('kyc_verified_at')} AS "kycVerifiedAt",
  (SELECT id FROM instakits WHERE account_id = accounts.id) AS "instakitId",
  (SELECT kit_number FROM instakits WHERE account_id = accounts.id) AS "kitNumber",
  accounts.version,
  ${selectIsoTime('accounts.created_at')} AS "createdAt",
  ${selectIsoTime('accounts.updated_at')} AS "updatedAt",
  ${selectIsoTime('submitted_at')} AS "submittedAt",
  ${selectIsoTime('activated_at')} AS "activatedAt"`;

export function queryAccountPage(database, caller, query) {
  const { search, accountType, productId, status, submittedRange, activatedRange } = query;
  return queryPage(database, {
    select: sql`SELECT ${ACCOUNT_COLUMNS} FROM accounts`,
    table: 'accounts',
    conditions: [
      matchScope('accounts', caller, query),
      matchSearch('accounts', search),
      accountType && sql`account_type = ${accountType}`,
      productId && sql`${productId} = ANY (products)`,
      status && sql`accounts.status = ${status}`,
      submittedRange && matchRange('submitted_at', submittedRange),
      activatedRange && matchRange('activated_at', activatedRange),
    ],
    isSelective: Boolean(search || status),
    order: ACCOUNT_ORDER,
    limit: query.limit,
    cursor: query.cursor,
  });
}

/**
 * Returns each Account in the caller's scope that matches `condition`, newest first. The caller's
 * own accounts have `customer.idNumber` until KYC is verified.
 */
export async function listAccountDetails(database, keyring, caller, condition) {
  const rows = await queryRows(
    database,
    sql`SELECT ${ACCOUNT_COLUMNS},
          CASE WHEN agent_id = ${caller.id} AND status NOT IN ('kyc_verified', 'active')
            THEN id_number_encrypted END AS "idNumberEncrypted"
        FROM accounts WHERE ${matchScope('accounts', caller)} AND (${condition})
        ORDER BY ${buildOrderBy(ACCOUNT_ORDER)}`,
  );
  return rows.map((row) => revealIdNumber(keyring, row));
}

export async function findAccountDetail(database, keyring, caller, id) {
  const [account] = await listAccountDetails(database, keyring, caller, sql`accounts.id = ${id}`);
  return account;
}
