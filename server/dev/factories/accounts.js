import { randomInt, randomUUID } from 'node:crypto';
import {
  getBankDate,
  isKycVerified,
  normalizeIdentifier,
  STEPS,
  validateApplication,
} from '@swagat/rules';
import { convertToAccountColumns } from '../../src/accounts/columns.js';
import { DEFAULT_CONFIG } from '../../src/context.js';
import { convertToDraftColumns } from '../../src/drafts/columns.js';
import { requireValidValues } from '../../src/errors.js';
import { insertAttempt } from '../../src/kyc/queries.js';
import { convertLead } from '../../src/leads/service.js';
import { listProducts } from '../../src/products/queries.js';
import { lockOwnRecord } from '../../src/records/queries.js';
import { FAKE_REJECTION_REASON } from '../fake-kyc-verifier.js';
import { createApplicationValues } from './application-values.js';
import { convertToRecordColumns, createRecordDefaults, insertRow } from './rows.js';

// Long enough for an account created in pending_verification to be seen in that status.
const KYC_RETRY_DELAY_MS = 60 * 60 * 1000;

/** By default the draft is complete and at Review. */
export async function createDraft({ database, keyring, clock }, agent, overrides = {}) {
  const draft = {
    ...createRecordDefaults(clock, agent),
    leadId: null,
    currentStep: STEPS.review,
    ...overrides,
    ...createApplicationValues(overrides),
  };
  await insertRow(database, 'drafts', {
    ...convertToRecordColumns(draft),
    ...convertToDraftColumns(keyring, { id: draft.id }, draft),
    lead_id: draft.leadId,
  });
  return draft;
}

export async function createKit({ database }, agent, overrides) {
  const kit = {
    id: randomUUID(),
    kitNumber: `IK-${randomInt(1e9, 1e10)}`,
    branchId: agent.branchId,
    status: 'available',
    accountId: null,
    issuedAt: null,
    ...overrides,
  };
  await insertRow(database, 'instakits', {
    id: kit.id,
    kit_number: kit.kitNumber,
    normalized_kit_number: normalizeIdentifier(kit.kitNumber),
    branch_id: kit.branchId,
    agent_id: agent.id,
    status: kit.status,
    account_id: kit.accountId,
    issued_at: kit.issuedAt,
  });
  return kit;
}

function getKycColumns({ id, status, submittedAt }) {
  const reference = `KYC-${id.slice(0, 8).toUpperCase()}`;
  if (isKycVerified(status)) return { kyc_ref: reference, kyc_verified_at: submittedAt };
  return status === 'kyc_failed' ? { kyc_ref: reference, kyc_reason: FAKE_REJECTION_REASON } : {};
}

/**
 * Also creates what the account's state implies: the conversion of `leadId` at `submittedAt`, an
 * open KYC attempt for pending_verification, and an issued kit (`kitNumber`) for active.
 */
export async function createAccount(context, agent, overrides = {}) {
  const { database, keyring, clock } = context;
  const { status = 'pending_kyc', submittedAt = clock.now(), leadId = null, kitNumber } = overrides;
  const values = validateApplication(createApplicationValues(overrides), {
    today: getBankDate(clock.now(), DEFAULT_CONFIG.timeZone),
    products: await listProducts(database),
  });
  const account = {
    ...createRecordDefaults(clock, agent),
    createdAt: submittedAt,
    ...overrides,
    ...requireValidValues(values),
    status,
    leadId,
    submittedAt,
    activatedAt: status === 'active' ? (overrides.activatedAt ?? submittedAt) : null,
  };
  await insertRow(database, 'accounts', {
    ...convertToRecordColumns(account),
    ...convertToAccountColumns(keyring, account.id, account),
    ...getKycColumns(account),
    lead_id: leadId,
    status,
    submitted_at: submittedAt,
    activated_at: account.activatedAt,
  });

  if (leadId) {
    const lead = await lockOwnRecord(database, agent, 'leads', leadId);
    if (lead.status !== 'converted') await convertLead(database, agent, lead, submittedAt);
  }
  if (status === 'pending_verification') {
    const attempt = { id: randomUUID(), accountId: account.id, agentId: agent.id };
    const state = { photoEncrypted: null, createdAt: clock.now() };
    await insertAttempt(database, { ...attempt, ...state }, KYC_RETRY_DELAY_MS);
  }
  if (status === 'active') {
    const issue = { status: 'issued', accountId: account.id, issuedAt: account.activatedAt };
    await createKit(context, agent, { ...issue, ...(kitNumber && { kitNumber }) });
  }
  return account;
}
