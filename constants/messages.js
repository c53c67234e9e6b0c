import {
  ADDRESS_MAX_LENGTH,
  ADULT_AGE,
  countCharacters,
  countMobileDigits,
  EMAIL_MAX_LENGTH,
  ID_NUMBER_MAX_LENGTH,
  ID_NUMBER_MIN_LENGTH,
  isLikelyIdTypo,
  MAX_AGE,
  MOBILE_LENGTH,
  NAME_MAX_LENGTH,
  normalizeText,
  NOTES_MAX_LENGTH,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '@swagat/rules';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const UNREADABLE_REQUEST_MESSAGE = 'The server could not accept this. Update Swagat and try again.';

const ERROR_MESSAGES = {
  network_error: 'No connection. Check your mobile data or Wi-Fi.',
  offline: 'This needs a connection. Try again when you are back online.',
  timeout: 'The server did not answer in time. Please try again.',
  storage_failed: 'Could not save on this phone. Free some space and try again.',
  photo_unreadable: 'The photo is no longer on this phone. Take it again.',
  unreadable: 'This change was damaged on this phone and cannot be sent. Enter it again.',
  blocked_by_earlier_change:
    'An earlier change for this customer needs attention first. See Unsent changes in Profile.',

  validation_failed: 'Some details need fixing. Check them and try again.',
  malformed_request: UNREADABLE_REQUEST_MESSAGE,
  photo_invalid: 'The photo could not be read. Take it again.',
  invalid_credentials: 'Invalid credentials',
  unauthenticated: 'You have been signed out. Sign in again to continue.',
  forbidden: "You can't do this. Only a customer's own agent can make changes.",
  password_change_required: 'Set a new password to continue.',
  not_found: 'This is no longer available. It may have been deleted or passed to a colleague.',
  payload_too_large: 'This is too large to send. Shorten the text or retake the photo.',
  idempotency_key_reused: 'This change clashes with one already sent. Open it and save it again.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'The server had a problem. Nothing you saved is lost.',
  service_unavailable: 'The server is not available right now. Nothing you saved is lost.',

  version_conflict: 'This was changed on another phone. Check the latest details and try again.',
  id_unavailable: 'This could not be saved. Please add it again.',
  record_deleted: 'This was deleted, so it can no longer be changed.',
  lead_already_linked: 'This lead already has a draft or an account.',
  draft_already_submitted: 'This draft was already submitted. You will find it in Accounts.',
  lead_lost: 'This lead is marked as lost. Reopen it, or submit without it.',
  lead_converted: 'This lead is converted, so it cannot be deleted or change status.',
  status_transition_invalid: "This lead's status has changed meanwhile. Check its status history.",
  account_not_editable:
    'Details cannot be edited while KYC is being checked or once it is verified.',
  kyc_already_verified: 'KYC is already verified for this account.',
  follow_up_already_done: 'This follow-up is already marked done.',
  kit_already_issued: 'Kit already issued',
  kit_void: 'This kit is void. Choose another kit.',
  kit_not_found: 'This is not one of your kits. Check the number, or choose from your list.',
  kyc_not_verified: 'KYC is not verified yet. Complete KYC before issuing a kit.',
  account_already_has_kit: 'This account already has a kit.',
};

const CONNECTION_ERROR_CODES = ['network_error', 'offline', 'timeout'];

/** Returns the user's text for `error.code`. `error.message` is technical and is never shown. */
export function getErrorMessage(error) {
  return ERROR_MESSAGES[error?.code] ?? UNKNOWN_ERROR_MESSAGE;
}

export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(error?.code);
}

/** Keyed by a full path, or else by the last segment of a path. */
const REQUIRED_MESSAGES = {
  'nominee.name': "Enter the nominee's name.",
  'nominee.relation': 'Choose how the nominee is related.',
  'nominee.dob': "Enter the nominee's date of birth.",
  fullName: 'Enter the full name.',
  mobile: `Enter the ${MOBILE_LENGTH}-digit mobile number.`,
  email: 'Enter your e-mail address.',
  dob: 'Enter the date of birth as DD/MM/YYYY.',
  address: 'Enter the address.',
  idType: 'Choose the type of ID.',
  idNumber: 'Enter the number on the ID.',
  accountType: 'Choose Savings or Current.',
  products: 'Choose at least one product.',
  occupation: 'Enter the occupation.',
  incomeBand: 'Choose the monthly income.',
  initialDeposit: 'Enter the initial deposit. It can be 0.',
  businessName: 'Enter the business name for a Current account.',
  kitNumber: 'Scan, enter or choose a kit.',
  dueAt: 'Choose when to follow up.',
  outcome: 'Write what happened, or choose an outcome.',
  note: 'Write a reason, or choose one.',
  to: 'Choose the new status.',
  password: 'Enter your password.',
  currentPassword: 'Enter your current password.',
  newPassword: `Enter a new password of at least ${PASSWORD_MIN_LENGTH} characters.`,
};

/** Fields that are not listed have the limit of a name. */
const MAX_LENGTHS = {
  address: ADDRESS_MAX_LENGTH,
  email: EMAIL_MAX_LENGTH,
  note: NOTES_MAX_LENGTH,
  notes: NOTES_MAX_LENGTH,
  outcome: NOTES_MAX_LENGTH,
  password: PASSWORD_MAX_LENGTH,
  currentPassword: PASSWORD_MAX_LENGTH,
  newPassword: PASSWORD_MAX_LENGTH,
};

const FIELD_ERROR_MESSAGES = {
  invalid_characters: 'This has a character that cannot be saved. Type it again.',
  email_invalid: 'Enter an address like name@example.com.',
  mobile_invalid: `Enter an Indian mobile number: ${MOBILE_LENGTH} digits, with no letters.`,
  date_format: 'Enter the date as DD/MM/YYYY.',
  date_invalid: 'This date does not exist. Check the day and month.',
  date_in_future: 'This date is in the future. Check the year.',
  date_too_old: `This is over ${MAX_AGE} years ago. Check the year.`,
  underage: `The customer must be at least ${ADULT_AGE} years old.`,
  id_number_invalid: `Use ${ID_NUMBER_MIN_LENGTH} to ${ID_NUMBER_MAX_LENGTH} letters and digits, as on the ID.`,
  kit_number_invalid: 'Enter the letters and digits printed under the barcode.',
  amount_invalid: 'Enter an amount like 5,000 or 5,000.50.',
  amount_negative: 'Enter 0 or more.',
  amount_too_precise: 'Use at most 2 digits after the decimal point.',
  amount_too_large: 'This amount is too large. Check the number of digits.',
  products_changed: 'The bank has changed its products. Check them with the customer.',
  preferred_product_not_chosen: 'The preferred product must be one of the chosen ones.',
  password_too_short: `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
  password_unchanged: 'Choose a password that differs from your current one.',
  password_mismatch: 'The passwords do not match. Type the new one again.',
  password_possibly_changed:
    'This is not your current password. Your earlier try may have changed it: sign in with the new one to check.',
  password_incorrect: 'This is not your current password. Type it again.',
};

function describeCount(value, countText) {
  return typeof value === 'string' ? ` This has ${countText(value)}.` : '';
}

/**
 * Returns the user's text for a field's error code.
 *
 * @param {string} path A dotted path, such as `customer.mobile`.
 * @param {string} code A code of the rules, or an API error code.
 * @param {unknown} [value] The value as typed. With it, length errors state the current length.
 */
export function getFieldErrorMessage(path, code, value) {
  const fieldName = path.split('.').pop();

  switch (code) {
    case 'required':
      return REQUIRED_MESSAGES[path] ?? REQUIRED_MESSAGES[fieldName] ?? 'Fill this in to continue.';
    case 'too_long': {
      const maxLength = MAX_LENGTHS[fieldName] ?? NAME_MAX_LENGTH;
      const count = describeCount(value, (text) => countCharacters(normalizeText(text)));
      return `Use at most ${maxLength} characters.${count}`;
    }
    case 'mobile_too_short':
      return `Enter all ${MOBILE_LENGTH} digits.${describeCount(value, countMobileDigits)}`;
    case 'mobile_too_long':
      return `Enter only ${MOBILE_LENGTH} digits.${describeCount(value, countMobileDigits)}`;
    default:
      return FIELD_ERROR_MESSAGES[code] ?? ERROR_MESSAGES[code] ?? 'Check this and enter it again.';
  }
}

const ID_TYPO_HINTS = {
  national_id: 'Check for a typo. This does not look like a valid 12-digit Aadhaar number.',
  tax_id: 'Check for a typo. A PAN has 5 letters, 4 digits and 1 letter.',
  passport:
    'Check for a typo. A passport number has 1 letter and 7 digits, or 2 letters and 6 digits.',
};

/** Returns a non-blocking hint when `idNumber` does not have the format of `idType`, else null. */
export function getIdTypoHint(idType, idNumber) {
  return isLikelyIdTypo(idType, idNumber) ? ID_TYPO_HINTS[idType] : null;
}
