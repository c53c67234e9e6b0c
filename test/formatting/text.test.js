import {
  formatList,
  formatMobile,
  formatPlural,
  getFirstName,
  getInitials,
  joinDetails,
  maskIdNumber,
  maskMobile,
} from '../../formatting';

test.each([
  ['Ananya Rao', 'AR'],
  ["anil d'souza", 'AD'],
  ['Kavya', 'K'],
  ['K.S. Meera Nair', 'KN'],
  ['मीरा जोशी', 'मज'],
  ['கவிதா ராமன்', 'கர'],
  ['  (Ravi)  Menon 2', 'RM'],
  ['123', ''],
])('getInitials of %p is %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Meera Nair', 'Meera'],
  ['K. S. Meera Nair', 'Meera'],
  ['K', 'K'],
])('getFirstName of %p is %p', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each([
  [0, '0 leads'],
  [1, '1 lead'],
  [120000, '1,20,000 leads'],
])('formatPlural writes %p as %s', (count, expected) => {
  expect(formatPlural(count, 'lead')).toBe(expected);
});

test.each([
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formatList writes %p as %s', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('joinDetails skips empty parts', () => {
  expect(joinDetails('Savings', null, '', 'Jayanagar')).toBe('Savings · Jayanagar');
});

test.each([
  ['9845014821', '98450 14821'],
  ['+91 90000-12345', '90000 12345'],
  ['984501482', '984501482'],
  [null, ''],
])('formatMobile writes %p as %p', (mobile, expected) => {
  expect(formatMobile(mobile)).toBe(expected);
});

test('maskMobile shows only the last 4 digits', () => {
  expect(maskMobile('98450 148 21')).toBe('•••• 4821');
});

test('maskIdNumber shows only the last 4 characters', () => {
  expect(maskIdNumber('ABCPR1234K')).toBe('•••••• 234K');
});
