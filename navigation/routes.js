/** Route names, each with its parameters. */
export const ROUTES = {
  tabs: 'Tabs',
  dashboard: 'Dashboard',
  /** `{ convertedIn? }`, a period. */
  leads: 'Leads',
  /** `{ submittedIn?, activatedIn? }`, each a period. */
  accounts: 'Accounts',
  pending: 'Pending',
  profile: 'Profile',

  /** `{ leadId? }`; without it, a new lead. */
  leadForm: 'LeadForm',
  /** `{ leadId }` */
  leadDetail: 'LeadDetail',
  /** `{ draftId }` resumes, `{ leadId }` converts, and neither starts an empty application. */
  wizard: 'Wizard',
  /** `{ accountId, isJustSubmitted? }` or `{ draftId }` */
  accountDetail: 'AccountDetail',
  /** `{ accountId }` */
  kyc: 'Kyc',
  /** `{ accountId }` */
  editIdentity: 'EditIdentity',
  /** `{ accountId }` */
  issueKit: 'IssueKit',
  unsentChanges: 'UnsentChanges',
  changePassword: 'ChangePassword',
  dataDeletion: 'DataDeletion',
};
