import {
  ID_NUMBER_MAX_LENGTH,
  ID_NUMBER_MIN_LENGTH,
  KIT_NUMBER_MAX_LENGTH,
  KIT_NUMBER_MIN_LENGTH,
} from './limits.js';
import { normalizeIdentifier } from './text.js';

const VERHOEFF_PERMUTATION = [1, 5, 7, 6, 2, 8, 3, 0, 9, 4];

/** Multiplies two elements of the dihedral group D5: 0-4 are rotations and 5-9 reflections. */
function multiplyDihedral(left, right) {
  const rotation = (left < 5 ? left + right : left - right + 10) % 5;
  const isReflection = left < 5 !== right < 5;
  return isReflection ? rotation + 5 : rotation;
}

function permuteDigit(digit, count) {
  return count === 0 ? digit : permuteDigit(VERHOEFF_PERMUTATION[digit], count - 1);
}

function hasVerhoeffChecksum(digits) {
  const checksum = Array.from(digits, Number)
    .reverse()
    .reduce((product, digit, index) => multiplyDihedral(product, permuteDigit(digit, index)), 0);
  return checksum === 0;
}

const ID_FORMAT_CHECKS = {
  national_id: (idNumber) => /^[2-9]\d{11}$/.test(idNumber) && hasVerhoeffChecksum(idNumber),
  tax_id: (idNumber) => /^[A-Z]{5}\d{4}[A-Z]$/.test(idNumber),
  passport: (idNumber) => /^(?:[A-Z]\d{7}|[A-Z]{2}\d{6})$/.test(idNumber),
};

function parseIdentifier(text, minLength, maxLength, error) {
  const value = normalizeIdentifier(text);
  if (value === '') return { error: 'required' };
  const isValid =
    /^[A-Z0-9]+$/.test(value) && value.length >= minLength && value.length <= maxLength;
  return isValid ? { value } : { error };
}

export function parseIdNumber(text) {
  return parseIdentifier(text, ID_NUMBER_MIN_LENGTH, ID_NUMBER_MAX_LENGTH, 'id_number_invalid');
}

/** The value is the form in which kit numbers are compared, not the printed form. */
export function parseKitNumber(text) {
  return parseIdentifier(text, KIT_NUMBER_MIN_LENGTH, KIT_NUMBER_MAX_LENGTH, 'kit_number_invalid');
}

/**
 * True when `text` is an acceptable ID number that does not have the format of `idType`.
 * This never blocks: the verification service decides validity.
 */
export function isLikelyIdTypo(idType, text) {
  const { value } = parseIdNumber(text);
  return Boolean(idType && value) && !ID_FORMAT_CHECKS[idType](value);
}

export function getIdNumberLast4(text) {
  return Array.from(normalizeIdentifier(text)).slice(-4).join('');
}
