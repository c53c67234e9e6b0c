import { STEPS } from '@swagat/rules';

import { PRIORITY_COLORS } from './theme';

// Each map goes from an enum value to `{ label, tone, icon }`, in display order. `tone` is a key
// of TONES, and `icon` a Feather name.

export const ROLE_LABELS = {
  agent: { label: 'Agent', tone: 'info', icon: 'user' },
  supervisor: { label: 'Supervisor', tone: 'violet', icon: 'users' },
};

export const PRIORITY_LABELS = {
  high: { label: 'High', tone: 'danger', icon: 'arrow-up', dotColor: PRIORITY_COLORS.high },
  medium: { label: 'Medium', tone: 'warning', icon: 'minus', dotColor: PRIORITY_COLORS.medium },
  low: { label: 'Low', tone: 'success', icon: 'arrow-down', dotColor: PRIORITY_COLORS.low },
};

export const LEAD_SOURCE_LABELS = {
  walk_in: { label: 'Walk-in', tone: 'neutral', icon: 'map-pin' },
  referral: { label: 'Referral', tone: 'neutral', icon: 'users' },
  campaign: { label: 'Campaign', tone: 'neutral', icon: 'flag' },
  call: { label: 'Call', tone: 'neutral', icon: 'phone' },
  other: { label: 'Other', tone: 'neutral', icon: 'more-horizontal' },
};

export const LEAD_STATUS_LABELS = {
  new: { label: 'New', tone: 'info', icon: 'user-plus' },
  contacted: { label: 'Contacted', tone: 'warning', icon: 'phone' },
  interested: { label: 'Interested', tone: 'violet', icon: 'star' },
  converted: { label: 'Converted', tone: 'success', icon: 'user-check' },
  lost: { label: 'Lost', tone: 'neutral', icon: 'user-x' },
};

export const ACCOUNT_TYPE_LABELS = {
  savings: { label: 'Savings', tone: 'info', icon: 'user', description: 'For a person' },
  current: {
    label: 'Current',
    tone: 'warning',
    icon: 'briefcase',
    description: 'For a shop or business',
  },
};

export const ACCOUNT_STATUS_LABELS = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'edit-3' },
  pending_kyc: { label: 'Pending KYC', tone: 'warning', icon: 'shield' },
  pending_verification: { label: 'Pending verification', tone: 'violet', icon: 'upload-cloud' },
  kyc_failed: { label: 'KYC failed', tone: 'danger', icon: 'x-circle' },
  kyc_verified: { label: 'KYC verified', tone: 'info', icon: 'check-circle' },
  active: { label: 'Active', tone: 'success', icon: 'check-circle' },
};

export const PRODUCT_CATEGORY_LABELS = {
  deposit: { label: 'Deposit', tone: 'success', icon: 'trending-up' },
  card: { label: 'Card', tone: 'info', icon: 'credit-card' },
  loan: { label: 'Loan', tone: 'warning', icon: 'percent' },
  insurance: { label: 'Insurance', tone: 'violet', icon: 'shield' },
};

export const ID_TYPE_LABELS = {
  national_id: { label: 'National ID', tone: 'neutral', icon: 'user', description: 'Aadhaar' },
  passport: { label: 'Passport', tone: 'neutral', icon: 'globe' },
  tax_id: { label: 'Tax ID', tone: 'neutral', icon: 'file-text', description: 'PAN' },
};

export const INCOME_BAND_LABELS = {
  lt25k: { label: 'Under ₹25k', tone: 'neutral', icon: 'bar-chart' },
  '25to50k': { label: '₹25k–50k', tone: 'neutral', icon: 'bar-chart' },
  '50to100k': { label: '₹50k–1 lakh', tone: 'neutral', icon: 'bar-chart' },
  gt100k: { label: 'Over ₹1 lakh', tone: 'neutral', icon: 'bar-chart' },
};

export const INSTAKIT_STATUS_LABELS = {
  available: { label: 'Available', tone: 'info', icon: 'package' },
  issued: { label: 'Issued', tone: 'success', icon: 'check-circle' },
  void: { label: 'Void', tone: 'neutral', icon: 'slash' },
};

export const DUE_SECTION_LABELS = {
  overdue: { label: 'Overdue', tone: 'danger', icon: 'alert-circle' },
  today: { label: 'Today', tone: 'info', icon: 'clock' },
  upcoming: { label: 'Upcoming', tone: 'neutral', icon: 'calendar' },
};

export const DELETION_STATUS_LABELS = {
  open: { label: 'Requested', tone: 'warning', icon: 'clock' },
  done: { label: 'Completed', tone: 'success', icon: 'check-circle' },
};

export const SYNC_STATE_LABELS = {
  queued: { label: 'Not sent yet', tone: 'warning', icon: 'upload-cloud' },
  in_flight: { label: 'Sending', tone: 'info', icon: 'upload-cloud' },
  failed: { label: 'Needs attention', tone: 'danger', icon: 'alert-circle' },
  blocked: { label: 'Waiting', tone: 'neutral', icon: 'pause-circle' },
};

export const PERIOD_LABELS = {
  today: { label: 'Today', tone: 'neutral', icon: 'calendar' },
  week: { label: 'This week', tone: 'neutral', icon: 'calendar' },
  month: { label: 'This month', tone: 'neutral', icon: 'calendar' },
};

export const SCOPE_LABELS = {
  me: { label: 'Me', tone: 'neutral', icon: 'user' },
  branch: { label: 'Branch', tone: 'neutral', icon: 'users' },
};

/** Keyed by the one-based step number. */
export const STEP_TITLES = {
  [STEPS.accountType]: 'Account Type',
  [STEPS.leadDetails]: 'Lead Details',
  [STEPS.products]: 'Product Interest',
  [STEPS.qualification]: 'Qualification',
  [STEPS.review]: 'Review',
};

/**
 * Returns the `options` of a chip group, sheet or segmented control for one of the maps above.
 *
 * @param {string[]} [values] The values to include, in order. Defaults to all.
 */
export function createOptions(labels, values = Object.keys(labels)) {
  return values.map((value) => ({ value, ...labels[value] }));
}

/** Returns "today", "this week" or "this month", for the end of a sentence. */
export function getPeriodText(period) {
  return PERIOD_LABELS[period].label.toLowerCase();
}
