const BOTH_TYPES = ['savings', 'current'];

export const SAMPLE_PRODUCTS = [
  { id: 'debit_card', name: 'Debit card', category: 'card', accountTypes: BOTH_TYPES },
  { id: 'fixed_deposit', name: 'Fixed deposit', category: 'deposit', accountTypes: BOTH_TYPES },
  {
    id: 'accident_cover',
    name: 'Accident cover',
    category: 'insurance',
    accountTypes: ['savings'],
  },
  { id: 'personal_loan', name: 'Personal loan', category: 'loan', accountTypes: ['savings'] },
  { id: 'business_loan', name: 'Business loan', category: 'loan', accountTypes: ['current'] },
];
