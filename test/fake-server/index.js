/**
 * An in-memory HTTP server with the real server's routes, rules and errors. An exchange that
 * differs from server/openapi.yaml fails the test. The server closes when the test ends.
 *
 *   const server = await startFakeServer();
 *   const lead = server.createLead({ priority: 'high' });      // see factories.js
 *   const supervisor = server.createAgent({ role: 'supervisor' });
 *   const stopFailing = server.failRequests('POST /leads');    // see faults.js
 *   server.dropResponses('POST /drafts/{id}/submit', { count: 1 });
 *   server.store.update('leads', lead.id, { notes: 'Edited on another phone' });
 *   expect(server.store.leads).toHaveLength(1);                // see store.js
 *   expect(server.getRequests('POST /leads')[0].body).toMatchObject({ priority: 'high' });
 *
 * Every stored change, a factory's too, reaches the open event streams. KYC rejects an ID number
 * that ends in 0000, stays pending until `finishKyc` for one that ends in 1111, and verifies the
 * rest.
 */
import { once } from 'node:events';
import http from 'node:http';
import { registerCleanup } from '../support/cleanup';
import { findContractViolations } from './contract';
import { authenticate, createDispatcher, EVENTS_ROUTE, parseRequest } from './dispatch';
import { ApiError } from './errors';
import { createFactories } from './factories';
import { createFaults, DroppedConnection } from './faults';
import { applyKycResult } from './records';
import { createSession } from './routes/session';
import { canRead } from './scope';
import { createStore } from './store';

export { createApplicationValues, PRODUCTS } from './factories';
export { KYC_REJECTION_REASON } from './records';

const formatEvent = (name, data = {}) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

function sendJson(reply, { status, body }) {
  reply.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export async function startFakeServer({ timeZone = 'Asia/Kolkata' } = {}) {
  const store = createStore({ timeZone, onChange: broadcastChange });
  const agentsByStream = new Map();
  const requests = [];
  const dispatch = createDispatcher(store);
  const { applyFaults, switches } = createFaults();

  function broadcastChange(change) {
    for (const [stream, agent] of agentsByStream) {
      if (!canRead(agent, { ...store.find('agents', change.agentId), ...change })) continue;
      stream.write(formatEvent('change', { changes: [change] }));
    }
  }

  function openEventStream(request, reply) {
    agentsByStream.set(reply, authenticate(store, request));
    reply.on('close', () => agentsByStream.delete(reply));
    reply.writeHead(200, { 'Content-Type': 'text/event-stream' }).write(formatEvent('ready'));
  }

  function closeEventStreams() {
    [...agentsByStream.keys()].forEach((stream) => stream.destroy());
    agentsByStream.clear();
  }

  async function serveRequest(request, reply) {
    requests.push(request);
    await applyFaults('request', request);
    if (request.route === EVENTS_ROUTE) return openEventStream(request, reply);

    const response = dispatch(request);
    const violations = findContractViolations(request, response);
    if (violations.length > 0) {
      console.error(`${request.route} differs from openapi.yaml: ${violations.join('; ')}`);
    }
    await applyFaults('response', request);
    return sendJson(reply, response);
  }

  const httpServer = http.createServer(async (message, reply) => {
    try {
      await serveRequest(await parseRequest(message), reply);
    } catch (error) {
      if (error instanceof ApiError) return sendJson(reply, error.response);
      if (!(error instanceof DroppedConnection) && message.complete) console.error(error);
      reply.destroy();
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  registerCleanup(async () => {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  });

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    store,
    ...createFactories(store),
    ...switches,
    closeEventStreams,
    countEventStreams: () => agentsByStream.size,

    /** Returns the body of a successful sign-in: `{ token, agent, branch, timeZone }`. */
    createSession: (agent) => createSession(store, agent),

    /** Makes every signed-in client get a 401 from now on. */
    revokeTokens() {
      store.agentIdByToken.clear();
      closeEventStreams();
    },

    /** @param {'verified' | 'rejected'} result */
    finishKyc: (accountId, result) => applyKycResult(store, accountId, result),

    /** Returns the requests received for `route`, dropped and refused ones included. */
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
