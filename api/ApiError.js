/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ code, status, fieldErrors, existing }) {
    // The message is the code alone, so that a crash report can hold no customer data.
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.existing = existing;
  }
}

// Each of these says nothing about the request's content. `service_unavailable` includes a proxy's
// own error page, whatever its status.
const TEMPORARY_STATUSES = [401, 408, 429];
const TEMPORARY_CODES = ['password_change_required', 'service_unavailable'];

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal({ status, code }) {
  const isClientError = status >= 400 && status < 500;
  const isTemporary = TEMPORARY_STATUSES.includes(status) || TEMPORARY_CODES.includes(code);
  return isClientError && !isTemporary;
}
