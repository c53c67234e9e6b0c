import { ApiError } from '../errors.js';

/**
 * Refuses a request unless it came over TLS, or from a trusted proxy with X-Forwarded-Proto: https.
 * A load balancer's health check is exempt, because it carries no data.
 */
export function requireHttps(request, response, next) {
  if (request.secure || request.path === '/health') return next();
  const { remoteAddress } = request.socket;
  request.log.warn(
    { remoteAddress },
    'request lacks X-Forwarded-Proto: https from TRUSTED_PROXIES',
  );
  throw new ApiError('forbidden');
}
