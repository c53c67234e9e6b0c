import { LEAD_STATUS_LABELS } from '../../constants/labels';
import { ROUTES } from '../../navigation/routes';

const getLeadRoute = ({ recordId }) => [ROUTES.leadDetail, { leadId: recordId }];
const getWizardRoute = ({ recordId }) => [ROUTES.wizard, { draftId: recordId }];

function getFollowUpTargetRoute({ parentId, payload }) {
  return payload.targetType === 'lead'
    ? [ROUTES.leadDetail, { leadId: parentId }]
    : [ROUTES.accountDetail, { accountId: parentId }];
}

/** By command type: its icon, its name, and the route on which the agent can correct it. */
const DETAILS = {
  saveLead: {
    icon: 'user-plus',
    getTitle: ({ baseVersion }) => (baseVersion === 0 ? 'New lead' : 'Lead details'),
    getFixRoute: ({ recordId }) => [ROUTES.leadForm, { leadId: recordId }],
  },
  changeLeadStatus: {
    icon: 'flag',
    getTitle: ({ payload }) => `Status: ${LEAD_STATUS_LABELS[payload.to].label}`,
    getFixRoute: getLeadRoute,
  },
  deleteLead: { icon: 'trash-2', getTitle: () => 'Delete lead' },
  saveDraft: { icon: 'edit-3', getTitle: () => 'Draft', getFixRoute: getWizardRoute },
  submitDraft: { icon: 'send', getTitle: () => 'Submit account', getFixRoute: getWizardRoute },
  discardDraft: { icon: 'trash-2', getTitle: () => 'Discard draft' },
  updateIdentity: {
    icon: 'user',
    getTitle: () => 'ID details',
    getFixRoute: ({ recordId }) => [ROUTES.editIdentity, { accountId: recordId }],
  },
  runKyc: {
    icon: 'shield',
    getTitle: () => 'KYC',
    getFixRoute: ({ recordId }) => [ROUTES.kyc, { accountId: recordId }],
  },
  saveFollowUp: {
    icon: 'calendar',
    getTitle: () => 'Follow-up',
    getFixRoute: getFollowUpTargetRoute,
  },
  completeFollowUp: {
    icon: 'check-circle',
    getTitle: () => 'Follow-up outcome',
    getFixRoute: getFollowUpTargetRoute,
  },
  unreadable: { icon: 'alert-triangle', getTitle: () => 'Damaged change' },
};

// After these refusals there is no longer a record that an edit could correct.
const FINAL_ERROR_CODES = [
  'account_not_editable',
  'draft_already_submitted',
  'follow_up_already_done',
  'kyc_already_verified',
  'lead_converted',
  'not_found',
  'record_deleted',
];

/** Returns `{ icon, title, customerName, fixRoute }`; `fixRoute` is `[name, params]` or undefined. */
export function getCommandDetails(command) {
  const { icon, getTitle, getFixRoute } = DETAILS[command.type];
  const isFixable = command.error && !FINAL_ERROR_CODES.includes(command.error.code);
  return {
    icon,
    title: getTitle(command),
    customerName: command.customerName || 'Unnamed customer',
    fixRoute: isFixable ? getFixRoute?.(command) : undefined,
  };
}
