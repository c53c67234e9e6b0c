import { setImmediate as runPendingPromises } from 'node:timers/promises';
import { saveSession } from '../../sync/sessionStore';
import { findProblems } from './findProblems';
import { createNetwork } from './network';
import { createPhone } from './phone';
import { createSimulatedAgent } from './simulatedAgent';

const MAX_STEP_COUNT = 5000;

/**
 * Runs one agent on one phone until the agent has finished and the queue is empty. Each step is the
 * agent's next action, the delivery of one request, or the next timer. Resolves with
 * `{ problems, savedCount }`; each problem starts with its kind, such as `lost:`.
 *
 * @param options.chooseAction See `createSimulatedAgent`.
 * @param options.getWriteFault See `createPhone`.
 * @param options.getRequestFault Returns a key of the network's `faults`, or undefined.
 * @param options.beforeStep Receives `{ phone, agent, isAgentFinished }`, to cause other faults.
 */
export async function runSchedule({
  server,
  random,
  chooseAction,
  getWriteFault,
  getRequestFault = () => undefined,
  beforeStep = () => {},
}) {
  const [{ id: startedAfterId }] = await server.queryRows(
    'SELECT coalesce(max(id), 0) AS id FROM audit_log',
  );
  const agent = await server.createAgent();
  const network = createNetwork(server);
  const phone = createPhone({ apiUrl: server.url, network, getWriteFault });
  const { photoBase64 } = server;
  const simulatedAgent = createSimulatedAgent({ random, photoBase64, chooseAction });
  const { pendingRequests } = network;
  const signingInManagers = new Set();

  async function signIn(manager) {
    if (signingInManagers.has(manager)) return;
    signingInManagers.add(manager);
    // The agent tries again at a later step.
    await manager.signIn({ email: agent.email, password: agent.password }).catch(() => {});
    signingInManagers.delete(manager);
  }

  function deliverRequest() {
    const request = random.pickItem(pendingRequests);
    pendingRequests.splice(pendingRequests.indexOf(request), 1);
    const faultName = phone.isConnected() ? getRequestFault() : 'droppedRequest';
    return (network.faults[faultName] ?? network.deliver)(request);
  }

  async function runStep() {
    const manager = phone.getManager();
    const state = manager?.state.getValue();
    if (!manager) phone.startApp();
    else if (state.status === 'unavailable') manager.restoreSession();
    else if (pendingRequests.length > 0 && random.isHit(0.55)) await deliverRequest();
    else if (state.status === 'signedOut') signIn(manager);
    else if (random.isHit(0.15) || simulatedAgent.isFinished()) jest.advanceTimersToNextTimer();
    else simulatedAgent.act(state);
    await runPendingPromises();
  }

  const listCommands = () =>
    phone.getManager()?.state.getValue().runtime?.queue.commands.getValue();

  /** Waits for the confirmed commands to be pruned too. A refusal never clears by itself. */
  function isSettled() {
    if (listCommands()?.some(({ error }) => error)) return true;
    const isIdle = simulatedAgent.isFinished() && pendingRequests.length === 0;
    return isIdle && listCommands()?.length === 0;
  }

  const { id, name, email, branchId, token } = agent;
  const session = { token, agent: { id, name, email }, branch: { id: branchId } };
  await saveSession(phone.secureStore, session);
  const problems = [];
  for (let stepCount = 0; !isSettled(); stepCount += 1) {
    if (stepCount === MAX_STEP_COUNT) {
      problems.push(`stalled: not finished after ${MAX_STEP_COUNT} steps`);
      break;
    }
    await beforeStep({ phone, agent, isAgentFinished: simulatedAgent.isFinished() });
    await runStep();
  }

  const { changes } = simulatedAgent;
  const refusals = (listCommands() ?? []).filter(({ error }) => error);
  phone.killApp();
  problems.push(
    ...simulatedAgent.problems,
    ...refusals.map(({ type, error }) => `refused: ${type} with ${error.code}`),
    ...phone.unexpectedErrors.map((error) => `error: ${error.stack}`),
  );
  // A refusal ends the schedule early, so the server rightly lacks the changes that follow it.
  if (refusals.length === 0) {
    problems.push(...(await findProblems({ server, agent, changes, startedAfterId })));
  }
  return { problems, savedCount: changes.filter(({ isSaved }) => isSaved).length };
}
