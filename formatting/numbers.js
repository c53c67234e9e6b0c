import { parseDeposit } from '@swagat/rules';

/** Groups a string of digits the Indian way: "12500000" becomes "1,25,00,000". */
export function groupDigits(digits) {
  if (digits.length <= 3) return digits;
  return `${digits.slice(0, -3).replace(/\B(?=(\d{2})+$)/g, ',')},${digits.slice(-3)}`;
}

export function formatCount(count) {
  return groupDigits(String(count));
}

/** Returns "1,25,000.50" or "25,000" for a number or typed amount; invalid text is unchanged. */
export function formatAmount(amount) {
  const { value } = parseDeposit(amount);
  if (!value) return String(amount ?? '');
  const [rupees, paise] = value.split('.');
  return paise === '00' ? groupDigits(rupees) : `${groupDigits(rupees)}.${paise}`;
}

/** As `formatAmount`, with "₹" before a valid amount. */
export function formatMoney(amount) {
  return `${parseDeposit(amount).error ? '' : '₹'}${formatAmount(amount)}`;
}

/** Returns "43%" for a `ratio` of 0.43, and "—" for null. */
export function formatPercent(ratio) {
  return typeof ratio === 'number' ? `${Math.round(ratio * 100)}%` : '—';
}
