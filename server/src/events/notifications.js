// The NOTIFY messages between processes. A payload is JSON: `{ changes }` or `{ resync: true }`.

export const CHANNEL_NAME = 'swagat_changes';
export const RESYNC_PAYLOAD = JSON.stringify({ resync: true });

/** Changes to these reach the record's owner and the supervisors of its branch. */
export const BRANCH_RESOURCES = ['leads', 'drafts', 'accounts', 'followUps'];
/** Changes to these reach only the owner, as no route shows them to a supervisor. */
const OWNER_RESOURCES = ['instakits', 'deletionRequests'];
/** Changes to these may revoke a stream. Their `id` is the agent's. They reach no client. */
export const ACCESS_RESOURCES = ['sessions', 'agents'];
/** Every client shows these, so a change to one is a resync. */
const REFERENCE_RESOURCES = ['products', 'branches'];

const NOTIFIED_RESOURCES = [
  ...BRANCH_RESOURCES,
  ...OWNER_RESOURCES,
  ...ACCESS_RESOURCES,
  ...REFERENCE_RESOURCES,
];

// PostgreSQL limits a payload to 7,999 bytes, and a change takes at most 173.
const MAX_CHANGES_PER_PAYLOAD = 40;

export function isNotified({ resource }) {
  return NOTIFIED_RESOURCES.includes(resource);
}

/** A change without an `id` stands for many records. */
export function requiresResync({ resource, id }) {
  return !id || REFERENCE_RESOURCES.includes(resource);
}

export function encodePayloads(changes) {
  const payloads = [];
  for (let index = 0; index < changes.length; index += MAX_CHANGES_PER_PAYLOAD) {
    const payloadChanges = changes
      .slice(index, index + MAX_CHANGES_PER_PAYLOAD)
      .map(({ resource, id, agentId, branchId }) => ({ resource, id, agentId, branchId }));
    payloads.push(JSON.stringify({ changes: payloadChanges }));
  }
  return payloads;
}
