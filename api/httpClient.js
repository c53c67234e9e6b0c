import axios from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

function createApiError({ response, code }) {
  if (!response) return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error' });
  const { status, data } = response;
  // A proxy's error page has no code.
  return new ApiError({ ...data, code: data?.code ?? 'service_unavailable', status });
}

/**
 * Returns an axios instance that resolves with the response body and rejects with an ApiError.
 * @param {(error: ApiError | null) => void} [options.onSettled] Called after every request.
 */
export function createHttpClient({ apiUrl, token, onSettled }) {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function rejectRequest(axiosError) {
    const error = createApiError(axiosError);
    onSettled?.(error);
    throw error;
  }

  http.interceptors.response.use((response) => {
    // A proxy's page or a truncated body must not pass for the server's confirmation.
    if (response.status !== 204 && typeof response.data !== 'object') return rejectRequest({});
    onSettled?.(null);
    return response.data;
  }, rejectRequest);
  return http;
}

export function createIdempotentConfig(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
