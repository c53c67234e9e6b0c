// Texts for a draft or an account. A draft may lack any of its values.
import { ACCOUNT_TYPE_LABELS, ID_TYPE_LABELS, STEP_TITLES } from '../../constants/labels';
import { joinDetails, maskIdNumber } from '../../formatting';

export const STEP_COUNT = Object.keys(STEP_TITLES).length;

export function getCustomerName({ customer }) {
  return customer.fullName.trim() || 'Unnamed draft';
}

export function getAccountTypeLabel({ accountType }) {
  return ACCOUNT_TYPE_LABELS[accountType]?.label;
}

export function getIdTypeLabel({ idType }) {
  return ID_TYPE_LABELS[idType]?.label ?? 'ID number';
}

/** The server sends the whole number only to the owner, and only until KYC is verified. */
export function formatIdNumber({ idNumber, idNumberLast4 }) {
  return idNumber || maskIdNumber(idNumberLast4);
}

export function formatDraftStep({ currentStep }) {
  return joinDetails(`Step ${currentStep} of ${STEP_COUNT}`, STEP_TITLES[currentStep]);
}

/** Returns "Ananya Rao · Savings". */
export function formatAccountSubtitle(account) {
  return joinDetails(getCustomerName(account), getAccountTypeLabel(account));
}
