import { hasErrors } from '@swagat/rules';

/** Every error that the API returns: code -> [HTTP status, message]. */
export const ERROR_CATALOGUE = {
  validation_failed: [400, 'One or more fields are invalid; see fieldErrors'],
  malformed_request: [400, 'The request URL or JSON body cannot be parsed'],
  photo_invalid: [400, 'photoBase64 is not a complete JPEG or PNG image within the pixel limit'],
  invalid_credentials: [401, 'Invalid credentials'],
  unauthenticated: [401, 'The bearer token is missing, expired or revoked'],
  forbidden: [403, 'The caller is not permitted to perform this operation'],
  password_change_required: [403, 'The one-time password must be changed first'],
  not_found: [404, 'No such route, or no such record in the scope of the caller'],
  version_conflict: [409, 'version differs from the current version of the record'],
  id_unavailable: [409, 'id belongs to a record of another agent'],
  record_deleted: [409, 'The record was deleted'],
  lead_already_linked: [409, 'The lead already has a draft or an account; see existing'],
  draft_already_submitted: [409, 'The draft was already submitted'],
  lead_lost: [409, 'The lead has status lost; set leadAction to reopen or detach'],
  lead_converted: [409, 'A converted lead cannot be deleted or change status'],
  status_transition_invalid: [409, 'The lead cannot move from its current status to that status'],
  account_not_editable: [409, 'Customer details are editable only in pending_kyc and kyc_failed'],
  kyc_already_verified: [409, 'KYC is already verified for the account'],
  follow_up_already_done: [409, 'The follow-up is already done'],
  kit_already_issued: [409, 'Kit already issued'],
  kit_void: [409, 'The kit is void'],
  kyc_not_verified: [409, 'KYC is not verified for the account'],
  account_already_has_kit: [409, 'The account already has a kit'],
  payload_too_large: [413, 'The request body exceeds the size limit'],
  idempotency_key_reused: [422, 'Idempotency-Key was already used with another route or body'],
  rate_limited: [429, 'Too many requests; retry after the Retry-After interval'],
  internal_error: [500, 'Internal server error'],
  service_unavailable: [503, 'The database is unavailable'],
};

export class ApiError extends Error {
  /** @param details Further properties of the response body: `fieldErrors` or `existing`. */
  constructor(code, details = {}) {
    const [status, message] = ERROR_CATALOGUE[code];
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** @param fieldErrors An error code by dotted field path. */
export function createValidationError(fieldErrors) {
  return new ApiError('validation_failed', { fieldErrors });
}

/** Returns the `values` of a validator of @swagat/rules, or throws its `errors` as a 400. */
export function requireValidValues({ values, errors }) {
  if (hasErrors(errors)) throw createValidationError(errors);
  return values;
}
