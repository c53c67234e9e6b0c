// "Records" are `{ leads, drafts, accounts, followUps }`, each a Map from id to record.
export const RESOURCES = ['leads', 'drafts', 'accounts', 'followUps'];

function mapResources(createMap) {
  return Object.fromEntries(RESOURCES.map((resource) => [resource, createMap(resource)]));
}

/** @param lists An array of records by resource name; a missing resource is empty. */
export function indexRecords(lists) {
  return mapResources((resource) => new Map(lists[resource]?.map((record) => [record.id, record])));
}

/** Returns a copy of `records` with each record of `lists` that is not older than its own. */
export function mergeRecords(records, lists) {
  return mapResources((resource) => {
    const recordsById = new Map(records[resource]);
    for (const record of lists[resource] ?? []) {
      const isOlder = recordsById.get(record.id)?.version > record.version;
      if (!isOlder) recordsById.set(record.id, record);
    }
    return recordsById;
  });
}

/** Replaces the record with a changed copy, if the record is known. */
export function patchRecord(recordsById, id, changes) {
  const record = recordsById.get(id);
  if (record) recordsById.set(id, { ...record, ...changes });
}

/** Removes a lead or a draft, with what the server removes along with it. */
export function removeRecord(records, id) {
  patchRecord(records.leads, records.drafts.get(id)?.leadId, { draftId: null });
  records.leads.delete(id);
  records.drafts.delete(id);
  for (const draft of records.drafts.values()) {
    if (draft.leadId === id) removeRecord(records, draft.id);
  }
  for (const followUp of records.followUps.values()) {
    if (followUp.targetId === id) records.followUps.delete(followUp.id);
  }
}
