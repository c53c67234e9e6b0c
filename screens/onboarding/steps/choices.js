// Common answers to free-text fields. The account stores the text itself.
export const RELATIONS = [
  'Spouse',
  'Mother',
  'Father',
  'Daughter',
  'Son',
  'Sister',
  'Brother',
  'Other relative',
  'Friend',
];

export const OCCUPATIONS = [
  'Salaried',
  'Self-employed',
  'Shopkeeper',
  'Farmer',
  'Homemaker',
  'Student',
  'Retired',
];

export const BUSINESS_TYPES = [
  'Sole proprietorship',
  'Partnership',
  'Limited liability partnership',
  'Private limited company',
  'Trust or society',
  'Other',
];

export const DEPOSIT_AMOUNTS = ['0', '1,000', '5,000', '10,000', '25,000', '50,000'];

export function createTextOptions(texts, formatLabel = String) {
  return texts.map((text) => ({ value: text, label: formatLabel(text) }));
}
