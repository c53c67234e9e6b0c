const DECIMAL_DIGIT = /\p{Nd}/u;
const DECIMAL_DIGITS = /\p{Nd}/gu;
// Phones add these to copied text. The zero-width joiners are excluded: Indic scripts need them.
const INVISIBLE_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const ONLY_JOINERS = /^(?:\s|\u200c|\u200d)*$/;
const SPACES_AND_HYPHENS = /[\s\u2010-\u2015\u2212-]/g;
// Control characters other than tab and line breaks, and lone surrogates.
const UNSTORABLE_CHARACTER = /(?![\t\n\r])\p{Cc}|[\ud800-\udfff]/u;

/** Unicode encodes each script's digits as a contiguous run from 0 to 9. */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

export function convertDigitsToAscii(text) {
  return text.replace(DECIMAL_DIGITS, getDigitValue);
}

/** Returns `text` trimmed, in NFC and without invisible marks; '' if nothing visible is left. */
export function normalizeText(text) {
  const normalizedText = (text ?? '').replace(INVISIBLE_MARKS, '').normalize('NFC').trim();
  return ONLY_JOINERS.test(normalizedText) ? '' : normalizedText;
}

/** As `normalizeText`, with each run of white space replaced by one space. */
export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Returns the upper-case form of an identifier, with ASCII digits and no spaces or hyphens. */
export function normalizeIdentifier(text) {
  return convertDigitsToAscii(normalizeText(text)).replace(SPACES_AND_HYPHENS, '').toUpperCase();
}

export function countCharacters(text) {
  return Array.from(text).length;
}

export function hasUnstorableCharacter(text) {
  return UNSTORABLE_CHARACTER.test(text);
}

export function isBlank(text) {
  return normalizeText(text) === '';
}
