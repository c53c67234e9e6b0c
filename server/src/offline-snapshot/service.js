import { listAccountDetails } from '../accounts/queries.js';
import { getProfile } from '../auth/service.js';
import { runTransaction } from '../database/sql.js';
import { listDraftDetails } from '../drafts/queries.js';
import { listFollowUpDetails } from '../follow-ups/queries.js';
import { listLeadDetails } from '../leads/queries.js';
import { listProducts } from '../products/queries.js';
import {
  matchSnapshotAccounts,
  matchSnapshotDrafts,
  matchSnapshotFollowUps,
  matchSnapshotLeads,
} from './queries.js';

function listTargetIds(followUps, type) {
  return followUps.filter(({ targetType }) => targetType === type).map(({ targetId }) => targetId);
}

async function readOwnRecords(client, keyring, caller) {
  const followUps = await listFollowUpDetails(client, caller, matchSnapshotFollowUps(caller));
  const drafts = await listDraftDetails(client, keyring, caller, matchSnapshotDrafts(caller));

  const accountCondition = matchSnapshotAccounts(caller, listTargetIds(followUps, 'account'));
  const accounts = await listAccountDetails(client, keyring, caller, accountCondition);

  const applications = [...drafts, ...accounts.filter(({ status }) => status !== 'active')];
  const leadIds = [
    ...applications.map(({ leadId }) => leadId).filter(Boolean),
    ...listTargetIds(followUps, 'lead'),
  ];
  const leads = await listLeadDetails(client, caller, matchSnapshotLeads(caller, leadIds));
  return { leads, drafts, accounts, followUps };
}

/** Reads in one transaction, so that a concurrent Submit shows as either a draft or an account. */
export function getOfflineSnapshot({ pool, keyring, config, clock }, { caller }) {
  return runTransaction(
    pool,
    async (client) => ({
      generatedAt: clock.now(),
      ...(await getProfile(client, config, caller)),
      products: await listProducts(client),
      ...(await readOwnRecords(client, keyring, caller)),
    }),
    'ISOLATION LEVEL REPEATABLE READ READ ONLY',
  );
}
