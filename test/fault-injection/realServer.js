import { fork } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** Starts the real server on a temporary database. Its operations must be called one at a time. */
export async function startRealServer() {
  const child = fork(require.resolve('./serverProcess.mjs'));
  const exited = once(child, 'exit');
  const httpAgent = new http.Agent({ keepAlive: true });
  let rejectReply;
  exited.then(([code]) => rejectReply(new Error(`The server exited with code ${code}`)));

  function receiveReply() {
    return new Promise((resolve, reject) => {
      rejectReply = reject;
      child.once('message', ({ value }) => resolve(value));
    });
  }

  function runOperation(name, ...args) {
    child.send({ name, args });
    return receiveReply();
  }

  const { url, photoBase64 } = await receiveReply();
  return {
    url,
    photoBase64,
    createAgent: () => runOperation('createAgent'),
    createSession: (agent) => runOperation('createSession', agent),
    queryRows: (text, values) => runOperation('queryRows', text, values),

    restart() {
      httpAgent.destroy();
      return runOperation('restart');
    },

    /** Resolves with `{ status, data }`, where `data` is the body's text. */
    async sendRequest({ method, path, headers, body }) {
      const request = http.request(url + path, { method, headers, agent: httpAgent }).end(body);
      const [response] = await once(request, 'response');
      return { status: response.statusCode, data: await readText(response) };
    },

    async stop() {
      httpAgent.destroy();
      child.disconnect();
      await exited;
    },
  };
}
