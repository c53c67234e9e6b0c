import { parseEmail } from '@swagat/rules';
import { findBranch } from '../branches/queries.js';
import { ApiError } from '../errors.js';
import { executeWrite, executeWriteAs } from '../records/write.js';
import { deleteSession, findAgentByEmail, insertSession } from './queries.js';
import { listSignInCounters, verifyPasswordWithinLimits } from './rate-limits.js';
import { generateToken, hashToken } from './tokens.js';

/** Returns `{ agent, branch, timeZone }`. */
export async function getProfile(database, config, caller) {
  const { id, name, email, branchId, role, mustChangePassword, createdAt } = caller;
  return {
    agent: { id, name, email, branchId, role, mustChangePassword, createdAt },
    branch: await findBranch(database, branchId),
    timeZone: config.timeZone,
  };
}

/** A session has no public id, so its change names the agent. */
export function describeSessionChange(agent) {
  return { resource: 'sessions', id: agent.id, agentId: agent.id, branchId: agent.branchId };
}

export async function signIn(context, { body, response }) {
  const { value: email } = parseEmail(body.email);
  const agent = email && (await findAgentByEmail(context.pool, email));
  const passwordHash = agent?.passwordHash;
  const counters = listSignInCounters(context, email, response.req.ip);
  if (!(await verifyPasswordWithinLimits(context, counters, passwordHash, body.password))) {
    throw new ApiError('invalid_credentials');
  }

  const token = generateToken();
  return executeWriteAs(
    context,
    { type: 'agent', id: agent.id },
    {
      action: 'session.create',
      async apply(client, now) {
        const expiresAt = new Date(now.getTime() + context.config.sessionLifetimeMs);
        const session = { tokenHash: hashToken(token), agentId: agent.id, now, expiresAt };
        const isInserted = await insertSession(client, { ...session, passwordHash });
        if (!isInserted) throw new ApiError('invalid_credentials');
        return [describeSessionChange(agent)];
      },
      read: async (database) => ({ token, ...(await getProfile(database, context.config, agent)) }),
    },
  );
}

export function signOut(context, request) {
  return executeWrite(context, request, {
    action: 'session.delete',
    async apply(client) {
      await deleteSession(client, request.caller.tokenHash);
      return [describeSessionChange(request.caller)];
    },
  });
}
