// Invented people. The list lengths are coprime, so that combinations seldom repeat.
const GIVEN_NAMES = [
  'Ananya',
  'Rohit',
  'Meera',
  'Farhan',
  'Lakshmi',
  'Karthik',
  'Divya',
  'Suresh',
  'Pooja',
  'Manoj',
  'Shreya',
  'Vivek',
  'Nisha',
  'Harish',
  'Deepa',
  'Sanjay',
  'Ritu',
  'Naveen',
  'Asha',
  'Gaurav',
  'Swati',
  'Prakash',
  'Tara',
  'Ajay',
  'Bhavana',
];
const FAMILY_NAMES = [
  'Rao',
  'Verma',
  'Joshi',
  'Sheikh',
  'Menon',
  'Reddy',
  'Hegde',
  'Patil',
  'Kulkarni',
  'Desai',
  'Shetty',
  'Bhat',
  'Thomas',
  'Mehta',
  'Naidu',
  'Kapoor',
  'Das',
];
const STREETS = ['4th Cross', 'Temple Road', 'Market Street', '9th Main', 'Station Road'];
const OCCUPATIONS = [
  'Teacher',
  'Software engineer',
  'Nurse',
  'Driver',
  'Accountant',
  'Tailor',
  'Electrician',
];
const TRADES = ['Textiles', 'Traders', 'Medicals', 'Hardware', 'Sweets'];
const DEPOSITS = ['5000', '25000', '2000', '125000', '10000', '50000', '1500'];
const INCOME_BANDS = ['25to50k', 'lt25k', '50to100k', '25to50k', 'gt100k'];
const PRODUCT_SETS = {
  savings: [
    ['debit_card', 'fixed_deposit'],
    ['debit_card'],
    ['debit_card', 'accident_cover'],
    ['debit_card', 'personal_loan'],
    ['debit_card', 'fixed_deposit', 'accident_cover'],
  ],
  current: [
    ['debit_card', 'business_loan'],
    ['debit_card', 'fixed_deposit'],
  ],
};

function pickItem(items, index) {
  return items[index % items.length];
}

function formatDigits(number, digitCount) {
  return String(number % 10 ** digitCount).padStart(digitCount, '0');
}

/** Returns complete wizard values for the `index`-th customer. */
export function createSampleApplication(index, { accountType = 'savings', city }) {
  const givenName = pickItem(GIVEN_NAMES, index);
  const familyName = pickItem(FAMILY_NAMES, index);
  const products = pickItem(PRODUCT_SETS[accountType], index);
  const isCurrent = accountType === 'current';
  const birthYear = 1968 + ((index * 7) % 33);
  const nomineeName = `${pickItem(GIVEN_NAMES, index + 11)} ${familyName}`;
  const nominee = { name: nomineeName, relation: 'Spouse', dob: `02/08/${birthYear + 2}` };
  return {
    accountType,
    customer: {
      fullName: `${givenName} ${familyName}`,
      dob: `${formatDigits(1 + ((index * 5) % 28), 2)}/${formatDigits(1 + (index % 12), 2)}/${birthYear}`,
      mobile: `90000${formatDigits(14821 + index * 3719, 5)}`,
      email: index % 3 === 1 ? '' : `${givenName}.${familyName}@example.com`.toLowerCase(),
      address: `${12 + index}, ${pickItem(STREETS, index)}, ${city}`,
      idType: 'tax_id',
      idNumber: `ABCP${familyName[0]}${formatDigits(1234 + index * 377, 4)}K`,
    },
    products,
    preferredProduct: products.length > 1 ? products[1] : null,
    nominee: index % 4 === 3 ? null : nominee,
    occupation: isCurrent ? 'Shop owner' : pickItem(OCCUPATIONS, index),
    incomeBand: pickItem(INCOME_BANDS, index),
    initialDeposit: pickItem(DEPOSITS, index),
    businessName: isCurrent ? `${familyName} ${pickItem(TRADES, index)}` : '',
    businessType: isCurrent ? 'Sole proprietorship' : '',
  };
}
