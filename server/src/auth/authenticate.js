import { ApiError } from '../errors.js';
import { findSessionAgent } from './queries.js';
import { hashToken } from './tokens.js';

/**
 * Returns the caller: the token's Agent, with `tokenHash`.
 * @param access As in `defineRoute`.
 */
export async function authenticateRequest({ pool, clock }, authorization, access) {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new ApiError('unauthenticated');

  const tokenHash = hashToken(token);
  const agent = await findSessionAgent(pool, tokenHash, clock.now());
  if (!agent) throw new ApiError('unauthenticated');
  if (agent.mustChangePassword && access !== 'session') {
    throw new ApiError('password_change_required');
  }
  if (access === 'supervisor' && agent.role !== 'supervisor') throw new ApiError('forbidden');
  return { ...agent, tokenHash };
}
