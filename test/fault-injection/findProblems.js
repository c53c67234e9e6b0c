import { indexRecords } from '../../sync/records';

/** Returns a Map from '<action> <resource> <id>' to the number of the agent's audit rows. */
async function countWrites(server, agent, startedAfterId) {
  const rows = await server.queryRows(
    `SELECT concat_ws(' ', regexp_replace(action, '^draft.(create|update)$', 'draft.save'),
                      resource, record_id) AS key, count(*)::int AS count
     FROM audit_log WHERE id > $1 AND actor_id = $2 GROUP BY 1`,
    [startedAfterId, agent.id],
  );
  return new Map(rows.map(({ key, count }) => [key, count]));
}

/** The agent's confirmed discard of a draft may drop its earlier saves, even if interrupted. */
function listRequiredChanges(changes) {
  return changes.filter(
    (change, index) =>
      change.isSaved &&
      !changes.slice(index + 1).some(({ isDiscard, slot }) => isDiscard && slot === change.slot),
  );
}

function findCountProblems(changes, writeCounts) {
  const requiredChanges = listRequiredChanges(changes);
  return [...new Set(changes.flatMap(({ auditKeys }) => auditKeys))].flatMap((key) => {
    const hasKey = ({ auditKeys }) => auditKeys.includes(key);
    const required = requiredChanges.filter(hasKey).filter(({ isDiscard }) => !isDiscard);
    const minCount = required[0]?.isMergeable ? 1 : required.length;
    const maxCount = changes.filter(hasKey).filter(({ isSaved }) => isSaved).length;
    const count = writeCounts.get(key) ?? 0;
    if (count < minCount) return [`lost: ${count} writes of ${key}; expected ${minCount}`];
    return count > maxCount ? [`duplicated: ${count} writes of ${key}; expected ${maxCount}`] : [];
  });
}

function findValueProblems(changes, serverRecords) {
  const lastChangesBySlot = new Map(listRequiredChanges(changes).map((last) => [last.slot, last]));
  return [...lastChangesBySlot.values()]
    .filter(({ isVisible }) => !isVisible(serverRecords))
    .map(({ name }) => `lost: the server does not show ${name}`);
}

/**
 * Compares the changes that the app reported as saved with the server's audit log and records.
 * @param options.startedAfterId The last id in the audit log before the schedule.
 */
export async function findProblems({ server, agent, changes, startedAfterId }) {
  const writeCounts = await countWrites(server, agent, startedAfterId);
  const headers = { Authorization: `Bearer ${await server.createSession(agent)}` };
  const { data } = await server.sendRequest({ method: 'get', path: '/offline-snapshot', headers });
  const attemptsWithoutPhoto = await server.queryRows(
    'SELECT id FROM kyc_attempts WHERE agent_id = $1 AND NOT has_photo',
    [agent.id],
  );
  return [
    ...findCountProblems(changes, writeCounts),
    ...findValueProblems(changes, indexRecords(JSON.parse(data))),
    ...attemptsWithoutPhoto.map(({ id }) => `lost: the photo of KYC attempt ${id}`),
  ];
}
