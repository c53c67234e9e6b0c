/**
 * What the simulated agent can do. Each action has `listTargets(records)`, the records that the
 * screens offer it for, and `plan(target, context)`, which returns a change:
 * - `perform(app)` resolves once the app has reported the change as saved;
 * - `isVisible(records)` tells whether `records` include it;
 * - `slot` names what it sets, so that a later change to the same slot supersedes it;
 * - `auditKeys` are the audit rows that one write of it adds on the server.
 * `context.marker` is a text that no other change uses.
 */
import { randomUUID } from 'node:crypto';
import {
  createEmptyDraftValues,
  getNextLeadStatuses,
  isAwaitingKyc,
  validateApplication,
  validateLead,
} from '@swagat/rules';
import { discardDraft, runKyc } from '../../sync/actions';
import { COMMAND_TYPES } from '../../sync/commands';
import { createApplicationValues, PRODUCTS } from '../fake-server/factories';

const DUE_AT = '2030-01-15T09:00:00.000Z';
const RULE_CONTEXT = { today: '2030-01-01', products: PRODUCTS };
// The development verifier rejects the second number.
const ID_NUMBERS = ['234123412346', '234123410000'];

const listRecords = (recordsById, predicate = () => true) =>
  [...recordsById.values()].filter(predicate);
const listOpenLeads = ({ leads }) => listRecords(leads, ({ status }) => status !== 'converted');
const listOpenFollowUps = ({ followUps }) => listRecords(followUps, ({ done }) => !done);

function submitForm(type, record, options) {
  return (app) => app.submitForm(COMMAND_TYPES[type].create(record, options));
}

function planLeadSave(lead, auditAction, notes) {
  const { values } = validateLead({ fullName: 'Meera Joshi', mobile: '9000012345', notes });
  return {
    perform: submitForm('saveLead', lead, values),
    isVisible: ({ leads }) => leads.get(lead.id)?.notes === notes,
    slot: lead.id,
    auditKeys: [`${auditAction} leads ${lead.id}`],
  };
}

function planFollowUpSave(followUp, auditAction, note) {
  return {
    perform: submitForm('saveFollowUp', followUp, { dueAt: DUE_AT, note }),
    isVisible: ({ followUps }) => followUps.get(followUp.id)?.note === note,
    slot: followUp.id,
    auditKeys: [`${auditAction} followUps ${followUp.id}`],
  };
}

function planDraftSave(draft, { marker, random }) {
  const customer = { idNumber: random.pickItem(ID_NUMBERS) };
  const content = { values: createApplicationValues({ customer, notes: marker }), currentStep: 5 };
  return {
    perform: (app) =>
      app.runtime.queue.enqueue(COMMAND_TYPES.saveDraft.create(app.openWizard(draft), content)),
    isVisible: ({ drafts, accounts }) =>
      (accounts.get(draft.id) ?? drafts.get(draft.id))?.notes === marker,
    slot: draft.id,
    auditKeys: [`draft.save drafts ${draft.id}`],
    isMergeable: true,
  };
}

export const ACTIONS = {
  addLead: {
    listTargets: () => [null],
    plan: (_, { marker }) => planLeadSave({ id: randomUUID(), version: 0 }, 'lead.create', marker),
  },

  editLead: {
    listTargets: ({ leads }) => listRecords(leads),
    plan: (lead, { marker }) => planLeadSave(lead, 'lead.update', marker),
  },

  changeLeadStatus: {
    listTargets: listOpenLeads,
    plan: (lead, { marker, random }) => ({
      perform: submitForm('changeLeadStatus', lead, {
        to: random.pickItem(getNextLeadStatuses(lead.status)),
        note: marker,
      }),
      isVisible: ({ leads }) =>
        Boolean(leads.get(lead.id)?.statusEvents.some(({ note }) => note === marker)),
      slot: marker,
      auditKeys: [`lead.change_status leads ${lead.id}`],
    }),
  },

  addFollowUp: {
    listTargets: (records) => [...listOpenLeads(records), ...listRecords(records.accounts)],
    plan(target, { marker }) {
      const targetType = target.customer ? 'account' : 'lead';
      const followUp = { id: randomUUID(), version: 0, targetType, targetId: target.id };
      return planFollowUpSave({ ...followUp, customerName: 'Meera' }, 'follow_up.create', marker);
    },
  },

  rescheduleFollowUp: {
    listTargets: listOpenFollowUps,
    plan: (followUp, { marker }) => planFollowUpSave(followUp, 'follow_up.update', marker),
  },

  completeFollowUp: {
    listTargets: listOpenFollowUps,
    plan(followUp, { marker }) {
      const next = { id: randomUUID(), dueAt: DUE_AT, note: marker };
      return {
        perform: submitForm('completeFollowUp', followUp, { outcome: marker, next }),
        // The snapshot leaves out follow-ups that are done.
        isVisible: ({ followUps }) => followUps.get(followUp.id)?.done !== false,
        slot: followUp.id,
        auditKeys: [followUp, next].map(({ id }) => `follow_up.complete followUps ${id}`),
      };
    },
  },

  convertLead: {
    listTargets: (records) => listOpenLeads(records).filter(({ draftId }) => !draftId),
    plan(lead, context) {
      const draft = { ...createEmptyDraftValues(), id: randomUUID(), leadId: lead.id, version: 0 };
      return planDraftSave(draft, context);
    },
  },

  editDraft: { listTargets: ({ drafts }) => listRecords(drafts), plan: planDraftSave },

  discardDraft: {
    listTargets: ({ drafts }) => listRecords(drafts),
    plan: (draft) => ({
      perform: (app) => discardDraft(app.runtime, draft),
      isVisible: ({ drafts }) => !drafts.has(draft.id),
      slot: draft.id,
      auditKeys: [`draft.delete drafts ${draft.id}`],
      isDiscard: true,
    }),
  },

  submitDraft: {
    listTargets: ({ drafts }) => listRecords(drafts),
    plan(draft, { records }) {
      const options = {
        values: draft,
        accountValues: validateApplication(draft, RULE_CONTEXT).values,
        leadAction: records.leads.get(draft.leadId).status === 'lost' ? 'reopen' : undefined,
      };
      return {
        perform: (app) => submitForm('submitDraft', app.openWizard(draft), options)(app),
        isVisible: ({ accounts, leads }) =>
          accounts.has(draft.id) && leads.get(draft.leadId).status === 'converted',
        slot: `${draft.id} submission`,
        auditKeys: [`draft.submit accounts ${draft.id}`],
      };
    },
  },

  updateIdentity: {
    listTargets: ({ accounts }) => listRecords(accounts, ({ status }) => isAwaitingKyc(status)),
    plan(account, { marker }) {
      const { customer } = COMMAND_TYPES.updateIdentity.pickValues(account);
      return {
        perform: submitForm('updateIdentity', account, { ...customer, address: marker }),
        isVisible: ({ accounts }) => accounts.get(account.id)?.customer.address === marker,
        slot: `${account.id} KYC`,
        auditKeys: [`account.update accounts ${account.id}`],
      };
    },
  },

  runKyc: {
    listTargets: ({ accounts }) => listRecords(accounts, ({ status }) => status === 'pending_kyc'),
    plan: (account, { photoBase64 }) => ({
      async perform({ runtime }) {
        const { name } = await runtime.photoStore.savePhoto(account.id, photoBase64);
        await runKyc(runtime, account, { photoName: name });
      },
      isVisible: ({ accounts }) => accounts.get(account.id)?.status !== 'pending_kyc',
      slot: `${account.id} KYC`,
      auditKeys: [`kyc.request accounts ${account.id}`],
    }),
  },
};
