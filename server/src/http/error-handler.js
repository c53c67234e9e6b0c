import { isDatabaseUnavailableError } from '../database/pool.js';
import { ApiError } from '../errors.js';

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parser set a 4xx status on the errors that a request causes.
  if (error.status === 413) return new ApiError('payload_too_large');
  if (error.status >= 400 && error.status < 500) return new ApiError('malformed_request');
  return new ApiError(isDatabaseUnavailableError(error) ? 'service_unavailable' : 'internal_error');
}

export function rejectUnknownRoute() {
  throw new ApiError('not_found');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);

  const apiError = convertToApiError(error);
  response.locals.errorCode = apiError.code;
  // pino-http adds response.err to the request's log line.
  if (apiError.status >= 500) response.err = error;
  if (apiError.status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (apiError.status === 429) response.set('Retry-After', String(apiError.retryAfterSeconds));
  response.status(apiError.status).json(apiError);
}
