import * as rules from '@swagat/rules';

import * as labels from '../../constants/labels';
import { getErrorMessage, getFieldErrorMessage, getIdTypoHint } from '../../constants/messages';

test.each([
  ['ROLE_LABELS', rules.AGENT_ROLES],
  ['PRIORITY_LABELS', rules.LEAD_PRIORITIES],
  ['LEAD_SOURCE_LABELS', rules.LEAD_SOURCES],
  ['LEAD_STATUS_LABELS', rules.LEAD_STATUSES],
  ['ACCOUNT_TYPE_LABELS', rules.ACCOUNT_TYPES],
  ['ACCOUNT_STATUS_LABELS', ['draft', ...rules.ACCOUNT_STATUSES]],
  ['PRODUCT_CATEGORY_LABELS', rules.PRODUCT_CATEGORIES],
  ['ID_TYPE_LABELS', rules.ID_TYPES],
  ['INCOME_BAND_LABELS', rules.INCOME_BANDS],
  ['INSTAKIT_STATUS_LABELS', rules.INSTAKIT_STATUSES],
  ['PERIOD_LABELS', rules.PERIODS],
  ['SCOPE_LABELS', rules.SCOPES],
])('%s covers its enum', (exportName, values) => {
  expect(Object.keys(labels[exportName])).toEqual(values);
});

test('an error without a known code never shows its technical message', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});

test.each([
  ['mobile', 'mobile_too_short', '+91 98450 1482', 'Enter all 10 digits. This has 9.'],
  ['mobile', 'mobile_too_short', undefined, 'Enter all 10 digits.'],
  ['customer.address', 'too_long', 'a'.repeat(301), 'Use at most 300 characters. This has 301.'],
  ['customer.dob', 'required', '', 'Enter the date of birth as DD/MM/YYYY.'],
  ['nominee.dob', 'required', '', "Enter the nominee's date of birth."],
])('the error of %s with %s says how to fix it', (path, code, value, expected) => {
  expect(getFieldErrorMessage(path, code, value)).toBe(expected);
});

test('a national ID with a wrong check digit gets a typo hint', () => {
  expect(getIdTypoHint('national_id', '234123412347')).toMatch(/Check for a typo/);
});

test('a valid national ID gets no typo hint', () => {
  expect(getIdTypoHint('national_id', '2341 2341 2346')).toBeNull();
});
