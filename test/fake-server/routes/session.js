import { randomUUID } from 'node:crypto';
import { validatePasswordChange } from '@swagat/rules';
import { ApiError, requireValid } from '../errors';
import { createPage, createSinglePage, listInScope, sortDescending } from '../scope';
import { formatSession } from '../views';

export function createSession(store, agent) {
  const token = randomUUID();
  store.agentIdByToken.set(token, agent.id);
  return { token, ...formatSession({ store, agent }) };
}

export const sessionRoutes = {
  'GET /health': () => ({ body: { status: 'ok' } }),

  'POST /auth/login'({ store, body }) {
    const agent = store.agents.find(({ email }) => email === body.email.trim().toLowerCase());
    if (!agent || agent.password !== body.password) throw new ApiError('invalid_credentials');
    return { body: createSession(store, agent) };
  },

  'POST /auth/logout'({ store, token }) {
    store.agentIdByToken.delete(token);
    return { status: 204 };
  },

  'POST /auth/password'({ store, agent, body }) {
    const { currentPassword, newPassword } = requireValid(validatePasswordChange(body));
    if (currentPassword !== agent.password) {
      const fieldErrors = { currentPassword: 'password_incorrect' };
      throw new ApiError('validation_failed', { fieldErrors });
    }
    store.update('agents', agent.id, { password: newPassword, mustChangePassword: false });
    return { status: 204 };
  },

  'GET /me': (context) => ({ body: formatSession(context) }),
  'GET /products': ({ store }) => ({ body: createSinglePage(store.products) }),
  'GET /branches': ({ store }) => ({ body: createSinglePage(store.branches) }),

  'GET /agents'({ store, agent }) {
    if (agent.role !== 'supervisor') throw new ApiError('forbidden');
    const colleagues = store.agents.filter(({ branchId }) => branchId === agent.branchId);
    return { body: createSinglePage(colleagues.map(({ id, name }) => ({ id, name }))) };
  },

  'GET /deletion-requests'(context) {
    const requests = sortDescending(listInScope(context, 'deletionRequests'), 'requestedAt');
    return { body: createPage(context, requests) };
  },

  'POST /deletion-requests'(context) {
    const { store, agent } = context;
    const openRequest = listInScope(context, 'deletionRequests').find(
      ({ status }) => status === 'open',
    );
    if (openRequest) return { body: openRequest };
    const requestedAt = store.createTimestamp();
    const request = { id: randomUUID(), agentId: agent.id, requestedAt, status: 'open' };
    return { status: 201, body: store.insert('deletionRequests', request) };
  },
};
