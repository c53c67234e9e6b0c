import { validateFollowUp } from '@swagat/rules';

import { createInput, createOwnedFields } from './shared';

const OPEN_FIELDS = { done: false, outcome: null, doneAt: null };

export const saveFollowUp = {
  resource: 'followUps',
  isFullState: true,
  /** @param values The `values` of `validateFollowUp`. */
  create: (followUp, values) =>
    createInput('saveFollowUp', followUp, {
      values,
      targetType: followUp.targetType,
      customerMobile: followUp.customerMobile,
    }),
  async send({ recordId, parentId, baseVersion, payload, idempotencyKey }, { api }) {
    const { values, targetType } = payload;
    const request =
      baseVersion === 0
        ? api.createFollowUp(
            { id: recordId, targetType, targetId: parentId, ...values },
            idempotencyKey,
          )
        : api.updateFollowUp(recordId, { version: baseVersion, ...values }, idempotencyKey);
    return { followUps: [await request] };
  },
  apply({ followUps }, command, context) {
    const { values, targetType, customerMobile } = command.payload;
    const followUp = followUps.get(command.recordId) ?? {
      ...createOwnedFields(command, context),
      ...OPEN_FIELDS,
      targetType,
      targetId: command.parentId,
      customerName: command.customerName,
      customerMobile,
    };
    followUps.set(followUp.id, { ...followUp, ...values });
  },
  fetchRecord: (api, id) => api.getFollowUp(id),
  pickValues: (followUp) => validateFollowUp(followUp).values,
};

export const completeFollowUp = {
  resource: 'followUps',
  /** @param options.next The next follow-up's `{ id, dueAt, note }`, or null. */
  create: (followUp, { outcome, next }) =>
    createInput('completeFollowUp', followUp, {
      outcome,
      next: next ?? undefined,
      targetType: followUp.targetType,
    }),
  async send({ recordId, baseVersion, payload, idempotencyKey }, { api }) {
    const body = { version: baseVersion, done: true, outcome: payload.outcome, next: payload.next };
    const { next, ...followUp } = await api.updateFollowUp(recordId, body, idempotencyKey);
    return { followUps: next ? [followUp, next] : [followUp] };
  },
  apply({ followUps }, { recordId, savedAt, payload: { outcome, next } }) {
    const followUp = followUps.get(recordId);
    if (!followUp || followUp.done) return;
    followUps.set(recordId, { ...followUp, done: true, outcome, doneAt: savedAt });
    if (next) followUps.set(next.id, { ...followUp, ...next, version: 0, syncState: 'unsent' });
  },
};
