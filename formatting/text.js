import { formatCount } from './numbers';

const LETTER = /\p{L}/u;

/**
 * Returns the first letters of the first and last words of `name`, or '' when it has no letter.
 * Combining marks are dropped, so "मीरा जोशी" gives "मज" and never half of a syllable.
 */
export function getInitials(name) {
  const letters = name
    .normalize('NFC')
    .split(/[\s.]+/)
    .flatMap((word) => word.match(LETTER) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters;
  return initials.join('').toUpperCase();
}

/** Returns the first word of `name` that is not an initial: "K. S. Meera Nair" gives "Meera". */
export function getFirstName(name) {
  const words = name.trim().split(/\s+/);
  return words.find((word) => word.length > 1 && !word.endsWith('.')) ?? words[0];
}

/** Returns "1 lead" or "1,200 leads". */
export function formatPlural(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Joins the non-empty `parts` with a middle dot: "Savings · Jayanagar". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
