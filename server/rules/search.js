import { normalizePhoneText, parseMobile } from './fields.js';
import { normalizeLine } from './text.js';

/** Returns the form in which names and search text are compared. */
export function normalizeSearchText(text) {
  return normalizeLine(text)
    .toLowerCase()
    .replace(/[\u2018\u2019]/g, "'");
}

/**
 * Returns null for blank `text`, otherwise `{ nameText, digits }`. A record matches when its
 * normalized name contains `nameText` or its mobile contains `digits`, which is null unless `text`
 * is part of a phone number.
 */
export function parseSearch(text) {
  const nameText = normalizeSearchText(text);
  if (nameText === '') return null;
  const digits = parseMobile(text).value ?? normalizePhoneText(text).replace(/^\+91/, '');
  return { nameText, digits: /^\d+$/.test(digits) ? digits : null };
}

/** @param search The result of `parseSearch`. */
export function matchesSearch({ fullName, mobile }, search) {
  if (!search || normalizeSearchText(fullName).includes(search.nameText)) return true;
  return search.digits !== null && normalizePhoneText(mobile).includes(search.digits);
}
