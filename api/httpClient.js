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
  http.interceptors.response.use(
    (response) => {
      onSettled?.(null);
      return response.data;
    },
    (axiosError) => {
      const error = createApiError(axiosError);
      onSettled?.(error);
      throw error;
    },
  );
  return http;
}

export function createIdempotentConfig(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
