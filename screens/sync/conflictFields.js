import {
  ACCOUNT_TYPE_LABELS,
  ID_TYPE_LABELS,
  INCOME_BAND_LABELS,
  LEAD_SOURCE_LABELS,
  PRIORITY_LABELS,
} from '../../constants/labels';
import {
  formatCalendarDate,
  formatDateTime,
  formatMobile,
  formatMoney,
  joinDetails,
} from '../../formatting';

function createEnumFormatter(labels) {
  return (value) => labels[value].label;
}

function formatProducts(productIds, { getProductName }) {
  return productIds.map(getProductName).join(', ');
}

function formatNominee({ name, relation, dob, guardianName }) {
  return joinDetails(
    name,
    relation,
    formatCalendarDate(dob),
    guardianName && `Guardian: ${guardianName}`,
  );
}

/** Keyed by the last segment of a field's path. */
const FIELDS = {
  fullName: { label: 'Full name' },
  mobile: { label: 'Mobile', format: formatMobile },
  email: { label: 'E-mail' },
  source: { label: 'Source', format: createEnumFormatter(LEAD_SOURCE_LABELS) },
  priority: { label: 'Priority', format: createEnumFormatter(PRIORITY_LABELS) },
  productInterest: { label: 'Interested in', format: formatProducts },
  notes: { label: 'Notes' },
  accountType: { label: 'Account type', format: createEnumFormatter(ACCOUNT_TYPE_LABELS) },
  dob: { label: 'Date of birth', format: formatCalendarDate },
  address: { label: 'Address' },
  idType: { label: 'ID type', format: createEnumFormatter(ID_TYPE_LABELS) },
  idNumber: { label: 'ID number' },
  products: { label: 'Products', format: formatProducts },
  preferredProduct: {
    label: 'Preferred product',
    format: (id, { getProductName }) => getProductName(id),
  },
  nominee: { label: 'Nominee', format: formatNominee },
  occupation: { label: 'Occupation' },
  incomeBand: { label: 'Monthly income', format: createEnumFormatter(INCOME_BAND_LABELS) },
  initialDeposit: { label: 'Initial deposit', format: formatMoney },
  businessName: { label: 'Business name' },
  businessType: { label: 'Business type' },
  dueAt: { label: 'Due', format: (dueAt, { timeZone }) => formatDateTime(dueAt, timeZone) },
  note: { label: 'Note' },
};

function getField(path) {
  return FIELDS[path.split('.').pop()];
}

export function getFieldLabel(path) {
  return getField(path)?.label;
}

/**
 * Returns a field's value in the agent's words, or '' when it is empty.
 * @param context `{ getProductName, timeZone }`
 */
export function formatFieldValue(path, value, context) {
  if (!value) return '';
  const { format } = getField(path);
  return format ? format(value, context) : value;
}
