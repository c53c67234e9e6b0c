import { convertDigitsToAscii, normalizeText, parseDate } from '@swagat/rules';

import { formatMobile } from './identifiers';
import { groupDigits } from './numbers';

// A mask takes the input's new text and returns the text to store. None drops a letter or a digit:
// text that a mask cannot interpret is returned unchanged, for the field's error to explain.

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const DATE_CHARACTERS = /^[\d/.\- ]*$/;
const DATE_SEPARATORS = /[/.\- ]+/;
const DATE_GROUP_COUNT = 3;
const TYPED_AMOUNT = /^([\d,]*)(\.\d*)?$/;

/**
 * Inserts the slashes of DD/MM/YYYY. A slash is added only with the digit after it, so backspace
 * never has to skip one, and an edit to the day or month does not shift the later digits.
 */
export function applyDateMask(text) {
  const dateText = convertDigitsToAscii(normalizeText(text)).replace(ISO_DATE, '$3/$2/$1');
  if (!DATE_CHARACTERS.test(dateText)) return text;

  const groups = dateText.split(DATE_SEPARATORS);
  for (let index = 0; index < groups.length && groups.length < DATE_GROUP_COUNT; index += 1) {
    const group = groups[index];
    if (group.length > 2) groups.splice(index, 1, group.slice(0, 2), group.slice(2));
  }
  return groups.join('/');
}

/** Returns DD/MM/YYYY for a typed or YYYY-MM-DD date. Other text is unchanged. */
export function formatDateInput(text) {
  return parseDate(text).value?.replace(ISO_DATE, '$3/$2/$1') ?? text ?? '';
}

/** True when the two texts differ by one inserted or deleted character. */
function isKeystroke(text, previousText) {
  const [shorter, longer] = [text, previousText].sort((left, right) => left.length - right.length);
  if (longer.length !== shorter.length + 1) return false;
  const index = longer.split('').findIndex((character, offset) => character !== shorter[offset]);
  return longer.slice(index + 1) === shorter.slice(index);
}

/**
 * Regroups the digits after each keystroke. A paste is unchanged, so that the decimal comma of
 * "500,50" is refused rather than read as 50,050.
 */
export function applyAmountMask(text, previousText) {
  const match = isKeystroke(text, previousText) && TYPED_AMOUNT.exec(text);
  return match ? `${groupDigits(match[1].replace(/,/g, ''))}${match[2] ?? ''}` : text;
}

/** Removes the "+91" of a complete number, because the field already shows that prefix. */
export function applyMobileMask(text) {
  return text.includes('+') ? formatMobile(text) : text;
}
