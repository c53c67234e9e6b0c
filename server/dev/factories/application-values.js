import { pickDraftValues } from '@swagat/rules';

/** Returns wizard values that pass Submit. `overrides.customer` is merged into the default. */
export function createApplicationValues(overrides = {}) {
  return pickDraftValues({
    accountType: 'savings',
    products: ['debit_card'],
    occupation: 'Teacher',
    incomeBand: '25to50k',
    initialDeposit: '5000',
    businessName: overrides.accountType === 'current' ? 'Rao Textiles' : '',
    ...overrides,
    customer: {
      fullName: 'Ananya Rao',
      dob: '14/03/1994',
      mobile: '9000012345',
      address: '12, 4th Cross, Jayanagar, Bengaluru',
      idType: 'tax_id',
      idNumber: 'ABCPR1234K',
      ...overrides.customer,
    },
  });
}
