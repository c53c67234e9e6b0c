import * as accountFactories from './accounts.js';
import * as agentFactories from './agents.js';
import * as leadFactories from './leads.js';

export { createApplicationValues } from './application-values.js';

/**
 * Returns functions that insert records directly, for sample data and tests. Each takes overrides
 * in the API's field names and returns the values that it stored, with `id` and `version`:
 *
 *   createBranch(), createProduct(product), createAgent({ branchId, role, ... }),
 *   createLead(agent, { status, createdAt, ... }), createDraft(agent, { leadId, customer, ... }),
 *   createAccount(agent, { status, leadId, submittedAt, activatedAt, customer, ... }),
 *   createKit(agent, { kitNumber, status }), createFollowUp(agent, { leadId, dueAt, doneAt, ... }),
 *   createLeadFollowUp(agent, { dueAt, doneAt, ... })
 *
 * @param context `{ database, keyring, clock }`
 */
export function createFactories(context) {
  const factories = { ...agentFactories, ...leadFactories, ...accountFactories };
  return Object.fromEntries(
    Object.entries(factories).map(([name, factory]) => [name, factory.bind(null, context)]),
  );
}
