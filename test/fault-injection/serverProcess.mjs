// Runs the real server in its own process, outside Jest's module system and fake timers.
import { createPhotoBase64 } from '../../server/test/support/payloads.js';
import { startTestServer } from '../../server/test/support/test-server.js';

const server = await startTestServer();

const OPERATIONS = {
  createAgent: () => server.factories.createAgent(),
  createSession: (agent) => server.factories.createSession(agent),
  restart: () => server.restart(),
  queryRows: async (text, values) => (await server.pool.query(text, values)).rows,
};

process.on('message', async ({ name, args }) => {
  process.send({ value: await OPERATIONS[name](...args) });
});
process.on('disconnect', () => server.stop());
process.send({ value: { url: server.url, photoBase64: await createPhotoBase64() } });
