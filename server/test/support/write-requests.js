import { randomUUID } from 'node:crypto';
import { createCompletionBody, createFollowUpBody, createLeadBody } from './payloads.js';

/**
 * For each write to an existing record, a function `(factories, owner, caller)` that creates a
 * record of `owner` and returns `{ path, body }` of a request that succeeds when they are the same.
 */
export const RECORD_WRITES = {
  'patch /leads/{id}': async (factories, owner) => ({
    path: `/leads/${(await factories.createLead(owner)).id}`,
    body: { version: 1, notes: 'Edited' },
  }),
  'delete /leads/{id}': async (factories, owner) => ({
    path: `/leads/${(await factories.createLead(owner)).id}`,
  }),
  'post /leads/{id}/status-events': async (factories, owner) => ({
    path: `/leads/${(await factories.createLead(owner)).id}/status-events`,
    body: { to: 'contacted' },
  }),
  'put /drafts/{id}': async (factories, owner) => ({
    path: `/drafts/${(await factories.createDraft(owner)).id}`,
    body: { version: 1, notes: 'Edited' },
  }),
  'put /drafts/{id} with leadId': async (factories, owner) => ({
    path: `/drafts/${randomUUID()}`,
    body: { version: 0, leadId: (await factories.createLead(owner)).id },
  }),
  'delete /drafts/{id}': async (factories, owner) => ({
    path: `/drafts/${(await factories.createDraft(owner)).id}`,
  }),
  'post /drafts/{id}/submit': async (factories, owner) => {
    const { id: leadId } = await factories.createLead(owner);
    const { id } = await factories.createDraft(owner, { leadId });
    return { path: `/drafts/${id}/submit`, body: { version: 1 } };
  },
  'patch /accounts/{id}': async (factories, owner) => ({
    path: `/accounts/${(await factories.createAccount(owner)).id}`,
    body: { version: 1, customer: { fullName: 'Kavya' } },
  }),
  'post /accounts/{id}/kyc': async (factories, owner) => ({
    path: `/accounts/${(await factories.createAccount(owner)).id}/kyc`,
    body: { version: 1 },
  }),
  'post /instakits/{id}/issue': async (factories, owner, caller) => ({
    path: `/instakits/${(await factories.createKit(caller)).id}/issue`,
    body: { accountId: (await factories.createAccount(owner, { status: 'kyc_verified' })).id },
  }),
  'post /follow-ups on a lead': async (factories, owner) => ({
    path: '/follow-ups',
    body: createFollowUpBody('lead', await factories.createLead(owner)),
  }),
  'post /follow-ups on a draft': async (factories, owner) => ({
    path: '/follow-ups',
    body: createFollowUpBody('account', await factories.createDraft(owner)),
  }),
  'post /follow-ups on an account': async (factories, owner) => ({
    path: '/follow-ups',
    body: createFollowUpBody('account', await factories.createAccount(owner)),
  }),
  'patch /follow-ups/{id}': async (factories, owner) => ({
    path: `/follow-ups/${(await factories.createLeadFollowUp(owner)).id}`,
    body: { version: 1, done: true, outcome: 'Visited' },
  }),
  'patch /follow-ups/{id} with next': async (factories, owner) => ({
    path: `/follow-ups/${(await factories.createLeadFollowUp(owner)).id}`,
    body: createCompletionBody(),
  }),
};

export const ALL_WRITES = {
  'post /leads': () => ({ path: '/leads', body: createLeadBody() }),
  'post /deletion-requests': () => ({ path: '/deletion-requests' }),
  ...RECORD_WRITES,
};

/** Prepares the write `name` of `ALL_WRITES`, and returns a function that sends it. */
export async function prepareWrite(server, name, { owner, caller = owner, key }) {
  const { path, body } = await ALL_WRITES[name](server.factories, owner, caller);
  const [method] = name.split(' ');
  return () => server.createClient(caller).send(method, path, { body, key });
}
