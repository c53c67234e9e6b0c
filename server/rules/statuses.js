import { OPEN_LEAD_STATUSES } from './enums.js';

/** Returns the statuses that an agent may set on a lead. Only Submit sets `converted`. */
export function getNextLeadStatuses(status) {
  if (status === 'converted') return [];
  if (status === 'lost') return ['contacted'];
  return [...OPEN_LEAD_STATUSES, 'lost'].filter((nextStatus) => nextStatus !== status);
}

export function canChangeLeadStatus(from, to) {
  return getNextLeadStatuses(from).includes(to);
}

/** True when the identity details can be edited and a KYC attempt can start. */
export function isAwaitingKyc(accountStatus) {
  return accountStatus === 'pending_kyc' || accountStatus === 'kyc_failed';
}

export function isKycVerified(accountStatus) {
  return accountStatus === 'kyc_verified' || accountStatus === 'active';
}

/** Returns the error code that forbids issuing the kit to the account, or null. */
export function getKitIssueError(kitStatus, accountStatus) {
  if (kitStatus === 'issued') return 'kit_already_issued';
  if (kitStatus === 'void') return 'kit_void';
  if (accountStatus === 'active') return 'account_already_has_kit';
  return accountStatus === 'kyc_verified' ? null : 'kyc_not_verified';
}
