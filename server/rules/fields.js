// Each parser takes a value as typed and returns `{ value }` or `{ error }`, an error code.
import { getAge, isCalendarDate } from './calendar.js';
import {
  ADDRESS_MAX_LENGTH,
  ADULT_AGE,
  DEPOSIT_MAX_INTEGER_DIGITS,
  EMAIL_MAX_LENGTH,
  MAX_AGE,
  MOBILE_LENGTH,
  NAME_MAX_LENGTH,
  NOTES_MAX_LENGTH,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from './limits.js';
import {
  convertDigitsToAscii,
  countCharacters,
  hasUnstorableCharacter,
  isBlank,
  normalizeIdentifier,
  normalizeLine,
  normalizeText,
} from './text.js';

const EMAIL = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;
const PREFIXED_MOBILE = /^(?:\+910?|0091|91|0)?(\d{10})$/;
const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;
const SEPARATED_DATE = /^(\d{1,2}) ?[/.\- ] ?(\d{1,2}) ?[/.\- ] ?(\d{4})$/;
const COMPACT_DATE = /^(\d{2})(\d{2})(\d{4})$/;
const CURRENCY_MARKS = /^(?:₹|rs\.?|inr)|\/-$/gi;
// A comma must group digits, so that the decimal comma of "500,50" is not read as 50050.
const AMOUNT = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

function parseBoundedText(text, maxLength) {
  if (text === '') return { error: 'required' };
  if (countCharacters(text) > maxLength) return { error: 'too_long' };
  if (hasUnstorableCharacter(text)) return { error: 'invalid_characters' };
  return { value: text };
}

/** Returns `emptyValue` for blank `text`, and the result of `parse` otherwise. */
export function parseOptional(parse, text, emptyValue = null) {
  return isBlank(text) ? { value: emptyValue } : parse(text);
}

export function parseChoice(value, choices) {
  if (!value) return { error: 'required' };
  return choices.includes(value) ? { value } : { error: 'invalid' };
}

/** Parses a name or another short single-line text, such as an occupation. */
export function parseName(text) {
  return parseBoundedText(normalizeLine(text), NAME_MAX_LENGTH);
}

export function parseAddress(text) {
  return parseBoundedText(normalizeText(text), ADDRESS_MAX_LENGTH);
}

export function parseNotes(text) {
  return parseBoundedText(normalizeText(text), NOTES_MAX_LENGTH);
}

/** The value is in lower case. */
export function parseEmail(text) {
  const result = parseBoundedText(normalizeText(text).toLowerCase(), EMAIL_MAX_LENGTH);
  return result.error || EMAIL.test(result.value) ? result : { error: 'email_invalid' };
}

/** Returns `text` with ASCII digits and without the punctuation of phone numbers, except "+". */
export function normalizePhoneText(text) {
  return normalizeIdentifier(text).replace(/[()[\].]/g, '');
}

/** The value is 10 ASCII digits. */
export function parseMobile(text) {
  const phoneText = normalizePhoneText(text);
  if (phoneText === '') return { error: 'required' };
  const match = PREFIXED_MOBILE.exec(phoneText);
  if (match) return { value: match[1] };
  if (!/^(?:\+91)?\d*$/.test(phoneText)) return { error: 'mobile_invalid' };
  return {
    error: countMobileDigits(text) < MOBILE_LENGTH ? 'mobile_too_short' : 'mobile_too_long',
  };
}

/** Counts the digits of a typed mobile number, apart from a "+91" prefix. */
export function countMobileDigits(text) {
  return normalizePhoneText(text).replace(/^\+91|\D/g, '').length;
}

function convertToIsoDate(text) {
  if (ISO_DATE.test(text)) return text;
  const match = SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (!match) return null;
  const [, day, month, year] = match;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Accepts a day-first date or YYYY-MM-DD. The value is YYYY-MM-DD. */
export function parseDate(text) {
  if (isBlank(text)) return { error: 'required' };
  const date = convertToIsoDate(convertDigitsToAscii(normalizeLine(text)));
  if (!date) return { error: 'date_format' };
  return isCalendarDate(date) ? { value: date } : { error: 'date_invalid' };
}

/** @param {string} today The bank's current date, YYYY-MM-DD. */
export function parseBirthDate(text, today) {
  const result = parseDate(text);
  if (result.error) return result;
  if (result.value > today) return { error: 'date_in_future' };
  const earliestDate = `${Number(today.slice(0, 4)) - MAX_AGE}${today.slice(4)}`;
  return result.value < earliestDate ? { error: 'date_too_old' } : result;
}

export function parseAdultBirthDate(text, today) {
  const result = parseBirthDate(text, today);
  return result.error || getAge(result.value, today) >= ADULT_AGE ? result : { error: 'underage' };
}

/** The value is an exact decimal string with two fraction digits, such as "125000.50". */
export function parseDeposit(text) {
  const amountText = convertDigitsToAscii(normalizeText(String(text ?? '')))
    .replace(/\s/g, '')
    .replace(CURRENCY_MARKS, '');
  if (amountText === '') return { error: 'required' };
  if (/^[-\u2212]/.test(amountText)) return { error: 'amount_negative' };
  const match = AMOUNT.exec(amountText);
  if (!match || amountText === '.') return { error: 'amount_invalid' };

  const rupees = match[1].replace(/,/g, '').replace(/^0+/, '') || '0';
  const paise = match[2] ?? '';
  if (paise.length > 2) return { error: 'amount_too_precise' };
  if (rupees.length > DEPOSIT_MAX_INTEGER_DIGITS) return { error: 'amount_too_large' };
  return { value: `${rupees}.${paise.padEnd(2, '0')}` };
}

/** A password is never trimmed. */
export function parseNewPassword(text) {
  const result = parseBoundedText(text ?? '', PASSWORD_MAX_LENGTH);
  if (result.error || countCharacters(text) >= PASSWORD_MIN_LENGTH) return result;
  return { error: 'password_too_short' };
}

/**
 * Combines parser results, keyed by field name, into `{ values, errors }`. A result may itself be
 * `{ values, errors }`; its error keys then become dotted paths, such as `customer.mobile`.
 */
export function combineResults(resultsByField) {
  const values = {};
  const errors = {};
  for (const [field, result] of Object.entries(resultsByField)) {
    values[field] = result.errors ? result.values : result.value;
    if (result.error) errors[field] = result.error;
    for (const [path, error] of Object.entries(result.errors ?? {})) {
      errors[`${field}.${path}`] = error;
    }
  }
  return { values, errors };
}

export function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}
