import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  combineResults,
  countMobileDigits,
  parseAddress,
  parseAdultBirthDate,
  parseBirthDate,
  parseDate,
  parseDeposit,
  parseEmail,
  parseIdNumber,
  parseKitNumber,
  parseMobile,
  parseName,
  parseNewPassword,
  parseNotes,
} from '@swagat/rules';
import fc from 'fast-check';
import { assertProperty, createDigitsArbitrary, dateArbitrary } from '../support/properties.js';

const TODAY = '2027-03-01';
const PARSERS = {
  mobile: parseMobile,
  name: parseName,
  address: parseAddress,
  notes: parseNotes,
  email: parseEmail,
  date: parseDate,
  birthDate: (text) => parseBirthDate(text, TODAY),
  adultBirthDate: (text) => parseAdultBirthDate(text, TODAY),
  deposit: parseDeposit,
  idNumber: parseIdNumber,
  kitNumber: parseKitNumber,
  password: parseNewPassword,
};

const ACCEPTED_INPUTS = [
  ['mobile', '+91 90000-12345', '9000012345'],
  ['mobile', '090000 12345', '9000012345'],
  ['mobile', '9100012345', '9100012345'],
  ['mobile', '(+91) ९०००० १२३४५', '9000012345'],
  ['mobile', '\u202a+91\u00a090000\u201112345\u202c', '9000012345'],
  ['name', '  मीरा   जोशी ', 'मीरा जोशी'],
  ['name', "Anil D'Souza", "Anil D'Souza"],
  ['name', 'Jose\u0301', 'Jos\u00e9'],
  ['name', 'र्\u200dया', 'र्\u200dया'],
  ['address', ' 12, 4th Cross\nJayanagar ', '12, 4th Cross\nJayanagar'],
  ['email', ' Ananya.Rao+bank@Example.co.in ', 'ananya.rao+bank@example.co.in'],
  ['date', '1/3/1990', '1990-03-01'],
  ['date', '01031990', '1990-03-01'],
  ['date', '२९/०२/२०००', '2000-02-29'],
  ['birthDate', '01/03/2027', '2027-03-01'],
  ['birthDate', '01/03/1907', '1907-03-01'],
  ['adultBirthDate', '2009-03-01', '2009-03-01'],
  ['deposit', '₹1,25,000.50', '125000.50'],
  ['deposit', 'Rs. 5,000/-', '5000.00'],
  ['deposit', '.5', '0.50'],
  ['deposit', 0, '0.00'],
  ['deposit', '999999999999.99', '999999999999.99'],
  ['idNumber', '2341 2341-2346', '234123412346'],
  ['idNumber', 'abcpv1234d', 'ABCPV1234D'],
  ['kitNumber', ' ik-2401 1001', 'IK24011001'],
  ['password', ' 12345678 ', ' 12345678 '],
];

const REFUSED_INPUTS = [
  ['mobile', '900001234', 'mobile_too_short'],
  ['mobile', '+91 90000 123', 'mobile_too_short'],
  ['mobile', '90000123456', 'mobile_too_long'],
  ['mobile', '+44 9000012345', 'mobile_invalid'],
  ['mobile', '90000O2345', 'mobile_invalid'],
  ['name', '\u200b \u200e', 'required'],
  ['name', '\u200d', 'required'],
  ['name', 'a\0', 'invalid_characters'],
  ['notes', 'a\ud83d', 'invalid_characters'],
  ['email', 'ananya@example', 'email_invalid'],
  ['email', 'a@example.com, b@example.com', 'email_invalid'],
  ['date', '31/02/1990', 'date_invalid'],
  ['date', '29/02/1900', 'date_invalid'],
  ['date', '03/14/1994', 'date_invalid'],
  ['date', '0000-01-01', 'date_invalid'],
  ['date', '14/03/94', 'date_format'],
  ['date', '1994-03-14T00:00:00Z', 'date_format'],
  ['birthDate', '02/03/2027', 'date_in_future'],
  ['birthDate', '28/02/1907', 'date_too_old'],
  ['adultBirthDate', '2009-03-02', 'underage'],
  ['deposit', '-1', 'amount_negative'],
  ['deposit', '500,50', 'amount_invalid'],
  ['deposit', '1e5', 'amount_invalid'],
  ['deposit', '.', 'amount_invalid'],
  ['deposit', '1.005', 'amount_too_precise'],
  ['deposit', '1000000000000', 'amount_too_large'],
  ['idNumber', 'A-1 2', 'id_number_invalid'],
  ['idNumber', 'A'.repeat(21), 'id_number_invalid'],
  ['idNumber', 'AB/1234', 'id_number_invalid'],
  ['kitNumber', '1.2E+11', 'kit_number_invalid'],
  ['password', '123456789', 'password_too_short'],
];

for (const [field, input, value] of ACCEPTED_INPUTS) {
  test(`${field} ${JSON.stringify(input)} parses to ${JSON.stringify(value)}`, () => {
    assert.deepEqual(PARSERS[field](input), { value });
  });
}

for (const [field, input, error] of REFUSED_INPUTS) {
  test(`${field} ${JSON.stringify(input)} is ${error}`, () => {
    assert.deepEqual(PARSERS[field](input), { error });
  });
}

for (const [field, maxLength] of Object.entries({ name: 100, address: 300, notes: 2000 })) {
  test(`${field} is limited to ${maxLength} code points`, () => {
    assert.equal(PARSERS[field]('🙏'.repeat(maxLength)).error, undefined);
    assert.equal(PARSERS[field]('a'.repeat(maxLength + 1)).error, 'too_long');
  });
}

for (const [field, parse] of Object.entries(PARSERS)) {
  test(`${field} is required when empty, null or undefined`, () => {
    for (const input of ['', null, undefined])
      assert.deepEqual(parse(input), { error: 'required' });
  });

  test(`${field} refuses any text or returns a value that parses to itself`, () => {
    const unit = fc.oneof(
      fc.constantFrom(...'0123456789 ,.-/+@\u0301\u200b\u200d'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    assertProperty([fc.string({ unit })], (text) => {
      const result = parse(text);
      if (!result.error) assert.deepEqual(parse(result.value), result);
    });
  });
}

test('any mobile survives any prefix, separator and script', () => {
  const prefixes = fc.constantFrom('', '0', '91', '+91', '+91 ', '(+91) ', '0091');
  const separators = fc.constantFrom('', ' ', '-', '\u00a0');
  const numberingSystems = fc.constantFrom(
    'latn',
    'deva',
    'beng',
    'tamldec',
    'arab',
    'fullwide',
    'mathmono',
  );
  assertProperty(
    [createDigitsArbitrary(10), prefixes, separators, numberingSystems],
    (digits, prefix, separator, numberingSystem) => {
      const { format } = new Intl.NumberFormat('en', { numberingSystem });
      const text = prefix + Array.from(digits, (digit) => format(digit)).join(separator);
      assert.deepEqual(parseMobile(text), { value: digits });
    },
  );
});

test('a mobile with too many digits is never truncated', () => {
  assertProperty([createDigitsArbitrary(13)], (digits) => {
    assert.deepEqual(parseMobile(digits), { error: 'mobile_too_long' });
  });
});

test('the digit count of a mobile excludes +91', () => {
  assert.equal(countMobileDigits('+91 90000-1234'), 9);
});

test('any amount in Indian or international grouping parses exactly', () => {
  const rupeeAmounts = fc.bigInt(0n, 10n ** 12n - 1n);
  const locales = fc.constantFrom('en-IN', 'en-US');
  assertProperty([rupeeAmounts, createDigitsArbitrary(2), locales], (rupees, paise, locale) => {
    const text = `₹${rupees.toLocaleString(locale)}.${paise}`;
    assert.deepEqual(parseDeposit(text), { value: `${rupees}.${paise}` });
  });
});

test('any date typed day first parses to that date', () => {
  assertProperty([dateArbitrary, fc.constantFrom('/', '-', '.', '')], (date, separator) => {
    assert.deepEqual(parseDate(date.split('-').reverse().join(separator)), { value: date });
  });
});

test('nested results give dotted error paths', () => {
  const customer = combineResults({ mobile: { error: 'required' } });
  const { errors } = combineResults({ customer, notes: { value: '' } });
  assert.deepEqual(errors, { 'customer.mobile': 'required' });
});
