/** Returns the input of `queue.enqueue` for a write to `record`, as the form opened with it. */
export function createInput(type, record, payload, customerName) {
  return {
    type,
    recordId: record.id,
    parentId: record.leadId ?? record.targetId ?? null,
    baseVersion: record.version,
    customerName:
      customerName ?? record.fullName ?? record.customerName ?? record.customer.fullName,
    payload,
  };
}

/** Returns the fields that the server sets on a record that `command` creates. */
export function createOwnedFields({ recordId, savedAt }, { agent, branch }) {
  return {
    id: recordId,
    agentId: agent.id,
    agentName: agent.name,
    branchId: branch.id,
    branchName: branch.name,
    version: 0,
    createdAt: savedAt,
    updatedAt: savedAt,
  };
}

/** Treats `not_found` and `record_deleted` as a successful deletion. */
export async function awaitDeletion(request, id) {
  try {
    await request;
  } catch (error) {
    if (error.code !== 'not_found' && error.code !== 'record_deleted') throw error;
  }
  return { removedIds: [id] };
}

export function appendStatusEvent(lead, { id, savedAt }, { to, note = '' }, { agent }) {
  const event = {
    id,
    leadId: lead.id,
    from: lead.status ?? null,
    to,
    note,
    byAgentId: agent.id,
    byAgentName: agent.name,
    at: savedAt,
  };
  return { ...lead, status: to, statusEvents: [event, ...(lead.statusEvents ?? [])] };
}
