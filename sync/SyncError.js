/** A failure on the phone, with a `code` like that of an ApiError. */
export class SyncError extends Error {
  constructor(code, options) {
    super(code, options);
    this.name = 'SyncError';
    this.code = code;
  }
}
