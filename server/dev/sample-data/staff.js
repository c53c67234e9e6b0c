import { readFileSync } from 'node:fs';

export const LOGINS = JSON.parse(readFileSync(new URL('../logins.json', import.meta.url), 'utf8'));

/** Fixed ids distinguish sample rows from those of a real installation. */
function createSampleId(index) {
  return `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const JAYANAGAR = { id: createSampleId(101), code: 'BLR014', name: 'Jayanagar', city: 'Bengaluru' };
const KOTHRUD = { id: createSampleId(102), code: 'PNQ007', name: 'Kothrud', city: 'Pune' };

export const SAMPLE_BRANCHES = [JAYANAGAR, KOTHRUD];

/** Each agent has every `caseInterval`-th sample case, or none without that field. */
export const SAMPLE_AGENTS = [
  { ...LOGINS.agent, name: 'Priya Sharma', branch: JAYANAGAR, caseInterval: 1 },
  { ...LOGINS.newAgent, name: 'Arjun Nair', branch: JAYANAGAR },
  {
    ...LOGINS.supervisor,
    name: 'Sunita Iyer',
    role: 'supervisor',
    branch: JAYANAGAR,
    caseInterval: 1,
  },
  { ...LOGINS.otherBranchAgent, name: 'Imran Khan', branch: KOTHRUD, caseInterval: 1 },
  { email: 'rahul.gowda@example.com', name: 'Rahul Gowda', branch: JAYANAGAR, caseInterval: 2 },
  { email: 'neha.pillai@example.com', name: 'Neha Pillai', branch: JAYANAGAR, caseInterval: 3 },
].map((agent, index) => ({ id: createSampleId(index + 1), branchId: agent.branch.id, ...agent }));
