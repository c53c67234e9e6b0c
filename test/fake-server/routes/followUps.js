import { validateFollowUp, validateFollowUpCompletion } from '@swagat/rules';
import { ApiError, requireValid, requireVersion } from '../errors';
import { findTarget, insertFollowUp } from '../records';
import {
  canRead,
  createPage,
  findOwned,
  findReadable,
  listInScope,
  matchesFields,
  requireOwned,
  requireUnusedId,
  sortAscending,
} from '../scope';
import { formatFollowUp } from '../views';

function listTargetFollowUps({ store, agent, query }) {
  const leadId = findTarget(store, query)?.leadId;
  return store.followUps.filter(
    (followUp) =>
      canRead(agent, followUp) &&
      (followUp.targetId === query.targetId || (followUp.targetId === leadId && !followUp.done)),
  );
}

function completeFollowUp(context, followUp, changes) {
  const { store, agent, body } = context;
  const { outcome, next } = requireValid(validateFollowUpCompletion(body));
  if (next) requireUnusedId(context, 'followUps', body.next.id);
  const doneAt = store.createTimestamp();
  store.update('followUps', followUp.id, { ...changes, done: true, outcome, doneAt });
  const { targetType, targetId } = followUp;
  return next && insertFollowUp(store, agent, { id: body.next.id, targetType, targetId, ...next });
}

export const followUpRoutes = {
  'GET /follow-ups'(context) {
    const { query } = context;
    const candidates = query.targetId
      ? listTargetFollowUps(context)
      : listInScope(context, 'followUps');
    const followUps = candidates.filter((followUp) => matchesFields(followUp, query, ['done']));
    return { body: createPage(context, sortAscending(followUps, 'dueAt'), formatFollowUp) };
  },

  'POST /follow-ups'(context) {
    const { store, agent, body } = context;
    const { id, targetType, targetId } = body;
    const values = requireValid(validateFollowUp(body));
    requireOwned(context, findTarget(store, body), targetId);
    requireUnusedId(context, 'followUps', id);
    const followUp = insertFollowUp(store, agent, { id, targetType, targetId, ...values });
    return { status: 201, body: formatFollowUp(context, followUp) };
  },

  'GET /follow-ups/{id}'(context) {
    return { body: formatFollowUp(context, findReadable(context, 'followUps')) };
  },

  'PATCH /follow-ups/{id}'(context) {
    const { store, body } = context;
    const followUp = findOwned(context, 'followUps');
    if (followUp.done) throw new ApiError('follow_up_already_done');
    requireVersion(followUp, body.version);
    const changes = requireValid(validateFollowUp({ ...followUp, ...body }));
    const next = body.done ? completeFollowUp(context, followUp, changes) : null;
    if (!body.done) store.update('followUps', followUp.id, changes);
    return {
      body: { ...formatFollowUp(context, followUp), next: next && formatFollowUp(context, next) },
    };
  },
};
