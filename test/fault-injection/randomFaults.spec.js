// Drives the real session manager, queue and API client against the real server and PostgreSQL.
// jest.config.js supplies the seeds, from SCHEDULE_COUNT and FIRST_SEED.
import { seedRandom } from './random';
import { startRealServer } from './realServer';
import { runSchedule } from './runSchedule';

const SEEDS = globalThis.seeds;
const CHANGES_PER_SCHEDULE = 12;

const REQUEST_FAULTS = [
  'droppedRequest',
  'lostResponse',
  'timeoutAfterCommit',
  'timeoutBeforeArrival',
  'serverError',
  'gatewayErrorAfterCommit',
  'rateLimit',
];
const WRITE_FAULTS = ['killBeforeWrite', 'killAfterWrite', 'storageFull'];
// Repeated names are chosen more often, so that most schedules get as far as KYC.
const FAVORED_ACTIONS = ['convertLead', 'editDraft', 'submitDraft', 'submitDraft', 'runKyc'];

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.stop());

describe('random faults', () => {
  const totals = new Map();

  function addToTotal(name, count = 1) {
    totals.set(name, (totals.get(name) ?? 0) + count);
  }

  afterAll(() => {
    const lines = [...totals].sort().map(([name, count]) => `  ${name}: ${count}\n`);
    process.stdout.write(`Totals of ${SEEDS.length} schedules:\n${lines.join('')}`);
  });

  test.each(SEEDS)('seed %i: every saved change reaches the server exactly once', async (seed) => {
    const random = seedRandom(seed);
    function pickFault(probability, names) {
      if (!random.isHit(probability)) return undefined;
      const name = random.pickItem(names);
      addToTotal(`fault ${name}`);
      return name;
    }

    const { problems, savedCount } = await runSchedule({
      server,
      random,
      chooseAction(names, savedChanges) {
        if (savedChanges.length === CHANGES_PER_SCHEDULE) return undefined;
        const favoredNames = FAVORED_ACTIONS.filter((name) => names.includes(name));
        return random.pickItem([...names, ...favoredNames]);
      },
      getRequestFault: () => pickFault(0.25, REQUEST_FAULTS),
      getWriteFault: () => pickFault(0.06, WRITE_FAULTS),
      async beforeStep({ phone, agent }) {
        if (random.isHit(0.25)) phone.setConnected(true);
        if (pickFault(0.03, ['airplaneMode'])) phone.setConnected(false);
        if (pickFault(0.005, ['killWhileWaiting'])) phone.killApp();
        if (pickFault(0.001, ['serverRestart'])) await server.restart();
        if (pickFault(0.003, ['revokedToken'])) {
          await server.queryRows('DELETE FROM sessions WHERE agent_id = $1', [agent.id]);
        }
      },
    });

    addToTotal('changes saved', savedCount);
    for (const kind of ['lost', 'duplicated', 'refused']) {
      addToTotal(`changes ${kind}`, problems.filter((text) => text.startsWith(kind)).length);
    }
    expect(problems).toEqual([]);
  });
});
