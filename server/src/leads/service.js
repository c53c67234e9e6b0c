import { canChangeLeadStatus, validateLead, validateStatusNote } from '@swagat/rules';
import { createSinglePage } from '../database/paging.js';
import { ApiError, createValidationError, requireValidValues } from '../errors.js';
import { hasUnknownProduct } from '../products/queries.js';
import { getCurrentRange } from '../records/filters.js';
import {
  assertVersion,
  createMissingRecordError,
  createOwnRecord,
  lockOwnRecord,
  updateRecord,
} from '../records/queries.js';
import { executeWrite, withWrittenVersion } from '../records/write.js';
import {
  convertToLeadColumns,
  convertToLeadValues,
  deleteLeadWithDependents,
  findLeadDetail,
  insertStatusEvent,
  queryLeadPage,
} from './queries.js';

async function parseLeadColumns(database, input) {
  const values = requireValidValues(validateLead(input));
  if (await hasUnknownProduct(database, values.productInterest)) {
    throw createValidationError({ productInterest: 'invalid' });
  }
  return convertToLeadColumns(values);
}

/** Returns the `read` function of a write whose result is the lead `id`. */
export function createLeadReader(caller, id) {
  return async (database, changes) => {
    const lead = await findLeadDetail(database, caller, id);
    if (!lead) throw await createMissingRecordError(database, caller, 'leads', id);
    return withWrittenVersion(lead, 'leads', changes);
  };
}

export function listLeads(context, { caller, query }) {
  const convertedRange = getCurrentRange(context, query.convertedIn);
  return queryLeadPage(context.pool, caller, { ...query, convertedRange });
}

export async function getLead({ pool }, { caller, params }) {
  const lead = await findLeadDetail(pool, caller, params.id);
  if (!lead) throw new ApiError('not_found');
  return lead;
}

export async function listStatusEvents(context, request) {
  const { statusEvents } = await getLead(context, request);
  return createSinglePage(statusEvents);
}

export function createLead(context, request) {
  const { caller, body } = request;
  return executeWrite(context, request, {
    action: 'lead.create',
    async apply(client, now) {
      const columns = { id: body.id, ...(await parseLeadColumns(client, body)) };
      const change = await createOwnRecord(client, caller, 'leads', columns, now);
      const event = { leadId: body.id, from: null, to: 'new', agentId: caller.id, now };
      await insertStatusEvent(client, event);
      return [change];
    },
    read: createLeadReader(caller, body.id),
  });
}

export function updateLead(context, request) {
  const { caller, params, body } = request;
  return executeWrite(context, request, {
    action: 'lead.update',
    async apply(client, now) {
      const lead = await lockOwnRecord(client, caller, 'leads', params.id);
      assertVersion(lead, body.version);
      const columns = await parseLeadColumns(client, { ...convertToLeadValues(lead), ...body });
      return [await updateRecord(client, 'leads', lead, columns, now)];
    },
    read: createLeadReader(caller, params.id),
  });
}

export function changeLeadStatus(context, request) {
  const { caller, params, body } = request;
  const { note } = requireValidValues(validateStatusNote(body));
  return executeWrite(context, request, {
    action: 'lead.change_status',
    async apply(client, now) {
      const lead = await lockOwnRecord(client, caller, 'leads', params.id);
      if (lead.status === 'converted') throw new ApiError('lead_converted');
      const transition = { from: lead.status, to: body.to };
      if (!canChangeLeadStatus(transition.from, transition.to)) {
        throw new ApiError('status_transition_invalid');
      }
      const event = { ...transition, leadId: lead.id, agentId: caller.id, note, now };
      await insertStatusEvent(client, event);
      return [await updateRecord(client, 'leads', lead, { status: body.to }, now)];
    },
    read: createLeadReader(caller, params.id),
  });
}

/** Marks the locked `lead` as converted, reopening it first if it is lost. Returns its change. */
export async function convertLead(client, caller, lead, now) {
  const event = { leadId: lead.id, agentId: caller.id, now };
  const isLost = lead.status === 'lost';
  if (isLost) await insertStatusEvent(client, { ...event, from: 'lost', to: 'contacted' });
  const from = isLost ? 'contacted' : lead.status;
  await insertStatusEvent(client, { ...event, from, to: 'converted' });
  return updateRecord(client, 'leads', lead, { status: 'converted', converted_at: now }, now);
}

export function deleteLead(context, request) {
  return executeWrite(context, request, {
    action: 'lead.delete',
    async apply(client, now) {
      const lead = await lockOwnRecord(client, request.caller, 'leads', request.params.id);
      if (lead.status === 'converted') throw new ApiError('lead_converted');
      return deleteLeadWithDependents(client, lead.id, now);
    },
  });
}
