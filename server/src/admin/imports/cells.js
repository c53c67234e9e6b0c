// Each parser takes the text of a non-blank cell and returns `{ value }` or `{ error }`, a sentence
// fragment for the operator.
import { NAME_MAX_LENGTH, normalizeLine, parseEmail, parseName } from '@swagat/rules';

const BRANCH_CODE = /^[A-Z0-9][A-Z0-9_-]{0,19}$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;
const FORMATTED_NUMBER = /^\d+([.,]\d+)+$/;
const SPREADSHEET_ERROR = /^#([A-Z0-9/]+[!?]|N\/A|#+)$/;
// A legacy code page writes "?" for each character that it lacks, such as all of Devanagari.
const LOST_CHARACTERS = /\?\?|\ufffd/;

/** Returns the error for an invalid identifier: the damage that a spreadsheet did, or `rule`. */
export function describeIdentifierError(text, rule) {
  const remedy = 'Format the column as Text, and enter the values again from their source';
  if (SCIENTIFIC_NOTATION.test(text)) {
    return `was turned into scientific notation by a spreadsheet, which loses digits. ${remedy}`;
  }
  return FORMATTED_NUMBER.test(text) ? `was formatted as a number. ${remedy}` : rule;
}

export function parseNameCell(text) {
  if (SPREADSHEET_ERROR.test(text)) return { error: "is a spreadsheet's error value" };
  if (LOST_CHARACTERS.test(text)) {
    return { error: 'has lost characters. Save the original as "CSV UTF-8"' };
  }
  const { value } = parseName(text);
  const error = `must have at most ${NAME_MAX_LENGTH} characters, and no control characters`;
  return value ? { value } : { error };
}

export function parseEmailCell(text) {
  const { value } = parseEmail(text);
  return value ? { value } : { error: 'is not an e-mail address' };
}

export function parseBranchCodeCell(text) {
  const value = text.toUpperCase();
  if (BRANCH_CODE.test(value)) return { value };
  return { error: describeIdentifierError(text, 'must be 1 to 20 letters, digits, "-" or "_"') };
}

export function createChoiceParser(choices) {
  return (text) => {
    const value = normalizeLine(text).toLowerCase();
    return choices.includes(value) ? { value } : { error: `must be one of ${choices.join(', ')}` };
  };
}
