import { hasErrors } from '@swagat/rules';

// Every other code is a 409.
const STATUS_BY_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  photo_invalid: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  forbidden: 403,
  password_change_required: 403,
  not_found: 404,
  payload_too_large: 413,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

const MESSAGE_BY_CODE = {
  invalid_credentials: 'Invalid credentials',
  kit_already_issued: 'Kit already issued',
};

export class ApiError extends Error {
  /** @param details More properties of the response body: `fieldErrors` or `existing`. */
  constructor(code, details = {}) {
    super(MESSAGE_BY_CODE[code] ?? `Request refused with ${code}`);
    this.response = {
      status: STATUS_BY_CODE[code] ?? 409,
      body: { code, message: this.message, ...details },
    };
  }
}

/** Returns the values of a rules validator's result, or throws its errors as a 400. */
export function requireValid({ values, errors }) {
  if (hasErrors(errors)) throw new ApiError('validation_failed', { fieldErrors: errors });
  return values;
}

export function requireVersion(record, version) {
  if ((record?.version ?? 0) !== version) throw new ApiError('version_conflict');
}
