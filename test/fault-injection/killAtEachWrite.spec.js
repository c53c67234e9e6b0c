import { seedRandom } from './random';
import { startRealServer } from './realServer';
import { runSchedule } from './runSchedule';

const JOURNEY = [
  'addLead',
  'changeLeadStatus',
  'addFollowUp',
  'convertLead',
  'editDraft',
  'submitDraft',
  'runKyc',
  'completeFollowUp',
];

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.stop());

describe.each(['online', 'offline'])('the journey from lead to KYC, done %s', (mode) => {
  function runJourney(getWriteFault) {
    let hasStarted = false;
    return runSchedule({
      server,
      random: seedRandom(mode),
      getWriteFault,
      chooseAction(names, savedChanges) {
        hasStarted = true;
        return JOURNEY[savedChanges.length];
      },
      beforeStep: ({ phone, isAgentFinished }) =>
        phone.setConnected(mode === 'online' || !hasStarted || isAgentFinished),
    });
  }

  test.each(['killBeforeWrite', 'killAfterWrite'])(
    'arrives exactly once with %s at each storage write',
    async (fault) => {
      let totalWriteCount = 0;
      await runJourney(() => void (totalWriteCount += 1));
      expect(totalWriteCount).toBeGreaterThan(JOURNEY.length);

      for (let faultIndex = 0; faultIndex < totalWriteCount; faultIndex += 1) {
        let writeCount = 0;
        const outcome = await runJourney(() => (writeCount++ === faultIndex ? fault : undefined));
        expect({ faultIndex, ...outcome }).toEqual({
          faultIndex,
          problems: [],
          savedCount: JOURNEY.length,
        });
      }
    },
  );
});
