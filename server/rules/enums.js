export const AGENT_ROLES = ['agent', 'supervisor'];
export const LEAD_SOURCES = ['walk_in', 'referral', 'campaign', 'call', 'other'];
export const LEAD_PRIORITIES = ['high', 'medium', 'low'];
export const OPEN_LEAD_STATUSES = ['new', 'contacted', 'interested'];
export const LEAD_STATUSES = [...OPEN_LEAD_STATUSES, 'converted', 'lost'];
export const PRODUCT_CATEGORIES = ['deposit', 'card', 'loan', 'insurance'];
export const ACCOUNT_TYPES = ['savings', 'current'];
export const PENDING_ACCOUNT_STATUSES = [
  'pending_kyc',
  'pending_verification',
  'kyc_failed',
  'kyc_verified',
];
/** Statuses of a submitted account. A draft has the status `draft`. */
export const ACCOUNT_STATUSES = [...PENDING_ACCOUNT_STATUSES, 'active'];
export const ID_TYPES = ['national_id', 'passport', 'tax_id'];
export const INCOME_BANDS = ['lt25k', '25to50k', '50to100k', 'gt100k'];
export const INSTAKIT_STATUSES = ['available', 'issued', 'void'];
export const FOLLOW_UP_TARGET_TYPES = ['lead', 'account'];
export const PERIODS = ['today', 'week', 'month'];
export const SCOPES = ['me', 'branch'];
