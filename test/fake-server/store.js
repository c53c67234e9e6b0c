const BROADCAST_TABLES = [
  'leads',
  'drafts',
  'accounts',
  'instakits',
  'followUps',
  'deletionRequests',
];
const TABLES = [...BROADCAST_TABLES, 'branches', 'agents', 'products', 'statusEvents'];

/** In-memory tables, each an array of records. `onChange` receives each change event. */
export function createStore({ timeZone, onChange }) {
  const tables = Object.fromEntries(TABLES.map((table) => [table, []]));
  const deletedIds = new Set();
  let latestTimestampMs = 0;

  function reportChange(table, { id, agentId, assignedAgentId }) {
    if (!BROADCAST_TABLES.includes(table)) return;
    onChange({ resource: table, id, agentId: agentId ?? assignedAgentId });
  }

  const store = {
    ...tables,
    timeZone,
    deletedIds,
    agentIdByToken: new Map(),

    /** Returns the current time. No two results are equal, so lists have one possible order. */
    createTimestamp() {
      latestTimestampMs = Math.max(Date.now(), latestTimestampMs + 1);
      return new Date(latestTimestampMs).toISOString();
    },

    find: (table, id) => tables[table].find((record) => record.id === id),

    insert(table, record) {
      tables[table].push(record);
      reportChange(table, record);
      return record;
    },

    /** Applies `changes` as one write: `version` rises by 1 and `updatedAt` is renewed. */
    update(table, id, changes) {
      const record = store.find(table, id);
      if ('version' in record) record.version += 1;
      if ('updatedAt' in record) record.updatedAt = store.createTimestamp();
      reportChange(table, Object.assign(record, changes));
      return record;
    },

    remove(table, id) {
      const record = store.find(table, id);
      tables[table].splice(tables[table].indexOf(record), 1);
      deletedIds.add(id);
      reportChange(table, record);
    },
  };
  return store;
}
