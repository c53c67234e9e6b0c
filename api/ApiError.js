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

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal({ status, code }) {
  const isClientError = status >= 400 && status < 500;
  const isTemporary = [401, 408, 429].includes(status) || code === 'password_change_required';
  return isClientError && !isTemporary;
}
