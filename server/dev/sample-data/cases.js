// One agent's month of work. `ageDays` is the age of the lead. `submittedDaysAgo` and
// `activatedDaysAgo` date its account. A follow-up is due in `dueInDays`; with an outcome it is done.
export const SAMPLE_CASES = [
  {
    ageDays: 0,
    lead: {
      priority: 'high',
      source: 'walk_in',
      notes: 'Moving a salary account from another bank.',
    },
    followUp: { dueInDays: 0, note: 'Call after 5 pm about the documents' },
  },
  { ageDays: 0, lead: { priority: 'medium', source: 'campaign' } },
  {
    ageDays: 0,
    lead: { priority: 'high', source: 'referral' },
    account: { status: 'active', submittedDaysAgo: 0, activatedDaysAgo: 0 },
  },
  {
    ageDays: 0,
    lead: { priority: 'medium', source: 'walk_in' },
    account: { status: 'pending_kyc', submittedDaysAgo: 0 },
  },
  {
    ageDays: 0,
    lead: { priority: 'low', source: 'call', status: 'contacted' },
    followUp: { dueInDays: 2, note: 'Share the fixed deposit rates' },
  },
  {
    ageDays: 1,
    lead: {
      priority: 'high',
      source: 'referral',
      status: 'interested',
      notes: 'Prefers calls after 5 pm.',
    },
    draft: { currentStep: 3 },
  },
  {
    ageDays: 1,
    lead: { priority: 'high', source: 'walk_in' },
    account: { status: 'kyc_verified', accountType: 'current', submittedDaysAgo: 0 },
  },
  {
    ageDays: 2,
    lead: { priority: 'medium', source: 'campaign' },
    account: { status: 'pending_verification', submittedDaysAgo: 1 },
  },
  {
    ageDays: 2,
    lead: { priority: 'medium', source: 'call', status: 'contacted' },
    followUp: { dueInDays: -1, note: 'Asked for a call back about a debit card' },
  },
  {
    ageDays: 3,
    lead: { priority: 'high', source: 'referral' },
    account: { status: 'kyc_failed', submittedDaysAgo: 2 },
    followUp: { dueInDays: 1, note: 'Visit to check the ID number' },
  },
  { ageDays: 4, lead: { priority: 'low', source: 'other' } },
  {
    ageDays: 4,
    lead: { priority: 'high', source: 'walk_in' },
    account: { status: 'active', accountType: 'current', submittedDaysAgo: 3, activatedDaysAgo: 1 },
    followUp: { dueInDays: 6, note: 'Check that the card works' },
  },
  {
    ageDays: 5,
    lead: {
      priority: 'medium',
      source: 'campaign',
      status: 'lost',
      statusNote: 'Chose another bank',
    },
  },
  {
    ageDays: 6,
    lead: { priority: 'medium', source: 'referral' },
    account: { status: 'active', submittedDaysAgo: 4, activatedDaysAgo: 3 },
  },
  {
    ageDays: 6,
    lead: {
      priority: 'high',
      source: 'call',
      status: 'interested',
      notes: 'Runs a shop; free only before 11 am.',
    },
    draft: { currentStep: 4, accountType: 'current' },
  },
  {
    ageDays: 8,
    lead: { priority: 'medium', source: 'walk_in' },
    account: { status: 'active', submittedDaysAgo: 6, activatedDaysAgo: 6 },
  },
  {
    ageDays: 9,
    lead: { priority: 'medium', source: 'campaign', status: 'interested' },
    followUp: {
      dueInDays: -7,
      note: 'Explain the accident cover',
      outcome: 'Will decide after payday',
    },
  },
  { ageDays: 10, account: { status: 'active', submittedDaysAgo: 9, activatedDaysAgo: 8 } },
  {
    ageDays: 12,
    lead: { priority: 'low', source: 'campaign', status: 'contacted' },
    followUp: { dueInDays: -3, note: 'Back from travel; try again' },
  },
  {
    ageDays: 14,
    lead: { priority: 'high', source: 'referral' },
    account: {
      status: 'active',
      accountType: 'current',
      submittedDaysAgo: 12,
      activatedDaysAgo: 11,
    },
  },
  {
    ageDays: 17,
    lead: { priority: 'low', source: 'call', status: 'lost', statusNote: 'Not reachable' },
  },
  {
    ageDays: 20,
    lead: { priority: 'medium', source: 'walk_in' },
    account: { status: 'active', submittedDaysAgo: 18, activatedDaysAgo: 16 },
  },
  {
    ageDays: 23,
    lead: {
      priority: 'medium',
      source: 'referral',
      status: 'interested',
      notes: 'Wants a joint visit with family.',
    },
    followUp: { dueInDays: 4, note: 'Home visit with the forms' },
  },
  {
    ageDays: 27,
    lead: { priority: 'high', source: 'campaign' },
    account: { status: 'active', submittedDaysAgo: 25, activatedDaysAgo: 24 },
  },
];
