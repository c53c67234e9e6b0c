// Each validator returns `{ values, errors }`: the cleaned values, and an error code by field.
import { LEAD_PRIORITIES, LEAD_SOURCES } from './enums.js';
import {
  combineResults,
  parseChoice,
  parseEmail,
  parseMobile,
  parseName,
  parseNewPassword,
  parseNotes,
  parseOptional,
} from './fields.js';

const EARLIEST_DUE_MS = Date.UTC(2000, 0, 1);
const LATEST_DUE_MS = Date.UTC(2100, 0, 1);

export function createEmptyLeadValues() {
  return {
    fullName: '',
    mobile: '',
    email: '',
    source: 'walk_in',
    priority: 'medium',
    productInterest: [],
    notes: '',
  };
}

export function validateLead(input) {
  const defaults = createEmptyLeadValues();
  return combineResults({
    fullName: parseName(input.fullName),
    mobile: parseMobile(input.mobile),
    email: parseOptional(parseEmail, input.email),
    priority: parseChoice(input.priority ?? defaults.priority, LEAD_PRIORITIES),
    source: parseChoice(input.source ?? defaults.source, LEAD_SOURCES),
    productInterest: { value: [...new Set(input.productInterest)] },
    notes: parseOptional(parseNotes, input.notes, ''),
  });
}

export function validateStatusNote(input) {
  return combineResults({ note: parseOptional(parseNotes, input.note, '') });
}

/** A past time is valid, because a follow-up may reach the server long after it was saved. */
function parseDueTime(text) {
  if (!text) return { error: 'required' };
  const dueDate = new Date(text);
  const isInRange = dueDate >= EARLIEST_DUE_MS && dueDate < LATEST_DUE_MS;
  return isInRange ? { value: dueDate.toISOString() } : { error: 'date_invalid' };
}

export function validateFollowUp(input) {
  return combineResults({
    dueAt: parseDueTime(input.dueAt),
    note: parseOptional(parseNotes, input.note, ''),
  });
}

/** @param input `{ outcome, next }`, where `next` is the next follow-up's `{ dueAt, note }` or null. */
export function validateFollowUpCompletion(input) {
  return combineResults({
    outcome: parseNotes(input.outcome),
    next: input.next ? validateFollowUp(input.next) : { value: null },
  });
}

export function validatePasswordChange({ currentPassword, newPassword }) {
  const isUnchanged = Boolean(newPassword) && newPassword === currentPassword;
  return combineResults({
    currentPassword: currentPassword ? { value: currentPassword } : { error: 'required' },
    newPassword: isUnchanged ? { error: 'password_unchanged' } : parseNewPassword(newPassword),
  });
}
