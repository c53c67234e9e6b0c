import { normalizePhoneText, parseMobile } from '@swagat/rules';

/** Returns "98450 14821". Text that is not a valid mobile is unchanged. */
export function formatMobile(mobile) {
  const { value } = parseMobile(mobile);
  return value ? `${value.slice(0, 5)} ${value.slice(5)}` : (mobile ?? '');
}

/** Returns "•••• 4821", or '' without a mobile. */
export function maskMobile(mobile) {
  const lastDigits = normalizePhoneText(mobile).slice(-4);
  return lastDigits ? `•••• ${lastDigits}` : '';
}

/** Returns "•••••• 234K" for an ID number or its last 4 characters, or '' without one. */
export function maskIdNumber(idNumber) {
  return idNumber ? `•••••• ${idNumber.slice(-4)}` : '';
}
