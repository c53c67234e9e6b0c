import { randomUUID } from 'node:crypto';
import {
  createEmptyLeadValues,
  isKycVerified,
  pickDraftValues,
  STEPS,
  validateApplication,
} from '@swagat/rules';
import {
  insertAccount,
  insertDraft,
  insertFollowUp,
  insertLead,
  KYC_REJECTION_REASON,
} from './records';

export const PRODUCTS = [
  ['debit_card', 'Debit card', 'card', ['savings', 'current']],
  ['credit_card', 'Credit card', 'card', ['savings']],
  ['fixed_deposit', 'Fixed deposit', 'deposit', ['savings', 'current']],
  ['life_insurance', 'Life insurance', 'insurance', ['savings']],
  ['business_loan', 'Business loan', 'loan', ['current']],
].map(([id, name, category, accountTypes]) => ({ id, name, category, accountTypes }));

/** Returns application values, as typed, that pass every step. `overrides.customer` is merged. */
export function createApplicationValues(overrides = {}) {
  return pickDraftValues({
    accountType: 'savings',
    products: ['debit_card'],
    occupation: 'Teacher',
    incomeBand: '25to50k',
    initialDeposit: '5000',
    businessName: overrides.accountType === 'current' ? 'Joshi Traders' : '',
    ...overrides,
    customer: {
      fullName: 'Meera Joshi',
      dob: '14/08/1990',
      mobile: '9000012345',
      address: '12 Hill Road, Pune',
      idType: 'national_id',
      idNumber: '234123412346',
      ...overrides.customer,
    },
  });
}

/**
 * Returns the default `branch` and `agent`, and functions that store a record and return it. Each
 * takes the fields to override. `agent` names the owner, and is the default agent when omitted.
 */
export function createFactories(store) {
  function createBranch(fields) {
    const code = `PN${store.branches.length + 1}`;
    const branch = { id: randomUUID(), name: 'Kothrud', code, city: 'Pune', ...fields };
    return store.insert('branches', branch);
  }

  function createAgent(fields) {
    return store.insert('agents', {
      id: randomUUID(),
      name: 'Asha Nair',
      email: `agent${store.agents.length + 1}@bank.example`,
      password: 'fake-server-password',
      branchId: defaultBranch.id,
      role: 'agent',
      mustChangePassword: false,
      createdAt: store.createTimestamp(),
      ...fields,
    });
  }

  function createLead({ agent = defaultAgent, ...fields } = {}) {
    const values = { fullName: 'Meera Joshi', mobile: '9000012345', email: null };
    return insertLead(store, agent, { ...createEmptyLeadValues(), ...values, ...fields });
  }

  /** Complete and at Review by default. */
  function createDraft({ agent = defaultAgent, ...fields } = {}) {
    const values = createApplicationValues(fields);
    return insertDraft(store, agent, { currentStep: STEPS.review, ...fields, ...values });
  }

  /** `status` fills the KYC fields and the kit that it implies. `leadId` converts that lead. */
  function createAccount({ agent = defaultAgent, status = 'pending_kyc', ...fields } = {}) {
    const now = store.createTimestamp();
    const context = { today: now.slice(0, 10), products: store.products };
    const { values, errors } = validateApplication(createApplicationValues(fields), context);
    if (Object.keys(errors).length > 0) {
      throw new Error(`createAccount got invalid fields: ${JSON.stringify(errors)}`);
    }
    const id = fields.id ?? randomUUID();
    const kit =
      status === 'active' && createKit({ agent, status: 'issued', accountId: id, issuedAt: now });
    return insertAccount(store, agent, {
      id,
      status,
      ...(status === 'kyc_failed' && { kycReason: KYC_REJECTION_REASON }),
      ...(isKycVerified(status) && { kycRef: 'KYC-482913', kycVerifiedAt: now }),
      ...(kit && { instakitId: kit.id, activatedAt: now }),
      ...fields,
      ...values,
    });
  }

  function createKit({ agent = defaultAgent, ...fields } = {}) {
    return store.insert('instakits', {
      id: randomUUID(),
      kitNumber: `IK${100001 + store.instakits.length}`,
      branchId: agent.branchId,
      assignedAgentId: agent.id,
      status: 'available',
      accountId: null,
      issuedAt: null,
      ...fields,
    });
  }

  /** `target` is a lead, draft or account, and decides the owner. Due now by default. */
  function createFollowUp({ target = createLead(), ...fields } = {}) {
    return insertFollowUp(store, store.find('agents', target.agentId), {
      targetType: target.customer ? 'account' : 'lead',
      targetId: target.id,
      dueAt: store.createTimestamp(),
      note: 'Call about the documents',
      ...fields,
    });
  }

  PRODUCTS.forEach((product) => store.insert('products', { ...product }));
  const defaultBranch = createBranch();
  const defaultAgent = createAgent();

  return {
    branch: defaultBranch,
    agent: defaultAgent,
    createBranch,
    createAgent,
    createLead,
    createDraft,
    createAccount,
    createKit,
    createFollowUp,
  };
}
