// The recount shares no code with the server: it labels each instant with its day, week and month.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCOUNT_STATUSES, ACCOUNT_TYPES, PERIODS, SCOPES } from '@swagat/rules';
import fc from 'fast-check';
import { SAMPLE_PRODUCTS } from '../dev/products.js';
import { createTestClock, getItemIds, setUpServer } from './support/index.js';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 20, endOnFailure: true };
const DAY_MS = 24 * 60 * 60 * 1000;
const BANK_OFFSET_MS = 5.5 * 60 * 60 * 1000;
const SEARCH_DAY_COUNT = 32;

// A Wednesday, a Monday that starts a month, a Sunday that ends one, a new year and a leap day.
const DATES = ['2027-03-10', '2027-03-01', '2027-02-28', '2027-01-01', '2028-02-29'];
const STAFF_ROLES = ['supervisor', 'agent', 'otherBranchSupervisor'];

const clock = createTestClock(0);
const server = await setUpServer({ clock });
const { factories } = server;

function getPeriodLabel(period, instant) {
  const wallClock = new Date(Number(instant) + BANK_OFFSET_MS);
  if (period === 'week') {
    while (wallClock.getUTCDay() !== 1) wallClock.setUTCDate(wallClock.getUTCDate() - 1);
  }
  return wallClock.toISOString().slice(0, period === 'month' ? 7 : 10);
}

/** Returns the first instant of the period that contains `midnightMs`, and of the next one. */
function findBoundaries(period, midnightMs) {
  const midnights = Array.from(
    { length: 2 * SEARCH_DAY_COUNT },
    (_, index) => midnightMs + (index - SEARCH_DAY_COUNT) * DAY_MS,
  ).filter((instant) => getPeriodLabel(period, instant) === getPeriodLabel(period, midnightMs));
  return [midnights[0], midnights.at(-1) + DAY_MS];
}

function createScenarioArbitrary(date) {
  const midnightMs = Date.parse(`${date}T00:00:00+05:30`);
  const boundaries = PERIODS.flatMap((period) => findBoundaries(period, midnightMs));
  const instant = fc
    .oneof(
      fc.constantFrom(...boundaries.flatMap((boundary) => [boundary - 1, boundary])),
      fc.integer({ min: -40 * DAY_MS, max: 40 * DAY_MS }).map((offset) => midnightMs + offset),
    )
    .map((instantMs) => new Date(instantMs));
  const createRecordsArbitrary = (shape) =>
    fc.array(fc.record({ role: fc.constantFrom(...STAFF_ROLES), ...shape }), {
      maxLength: 30,
      size: 'max',
    });

  return fc.record({
    now: fc.constantFrom(0, DAY_MS / 2, DAY_MS - 1).map((offset) => new Date(midnightMs + offset)),
    leads: createRecordsArbitrary({
      status: fc.constantFrom('new', 'lost', 'converted', 'converted'),
      createdAt: instant,
      convertedAt: instant,
    }),
    accounts: createRecordsArbitrary({
      status: fc.oneof(fc.constant('active'), fc.constantFrom(...ACCOUNT_STATUSES)),
      accountType: fc.constantFrom(...ACCOUNT_TYPES),
      products: fc.subarray(['debit_card', 'fixed_deposit'], { minLength: 1 }),
      submittedAt: instant,
      activatedAt: instant,
    }),
    followUps: createRecordsArbitrary({ dueAt: instant, doneAt: fc.option(instant, { freq: 3 }) }),
  });
}

async function storeScenario(scenario) {
  clock.set(scenario.now);
  const supervisor = await factories.createAgent({ role: 'supervisor' });
  const staff = {
    supervisor,
    agent: await factories.createAgent({ branchId: supervisor.branchId }),
    otherBranchSupervisor: await factories.createAgent({ role: 'supervisor' }),
  };
  const storeAll = (inputs, store) =>
    Promise.all(inputs.map(({ role, ...overrides }) => store(staff[role], overrides)));
  async function storeFollowUp(agent, overrides) {
    const { id: draftId } = await factories.createDraft(agent);
    return factories.createFollowUp(agent, { draftId, ...overrides });
  }
  const records = {
    leads: await storeAll(scenario.leads, factories.createLead),
    accounts: await storeAll(scenario.accounts, factories.createAccount),
    followUps: await storeAll(scenario.followUps, storeFollowUp),
  };
  return { staff, records };
}

/** Returns the records of `agents` that each figure counts. */
function selectCountedRecords(records, agents, period) {
  const now = clock.now();
  const select = (name, isCounted) =>
    records[name].filter((row) => agents.some(({ id }) => id === row.agentId) && isCounted(row));
  const isInPeriod = (instant) =>
    instant && getPeriodLabel(period, instant) === getPeriodLabel(period, now);
  const isOverdue = (instant) => getPeriodLabel('today', instant) < getPeriodLabel('today', now);
  return {
    submitted: select('accounts', (account) => isInPeriod(account.submittedAt)),
    activated: select('accounts', (account) => isInPeriod(account.activatedAt)),
    created: select('leads', (lead) => isInPeriod(lead.createdAt)),
    converted: select('leads', (lead) => isInPeriod(lead.convertedAt)),
    overdue: [
      ...select('accounts', (row) => row.status !== 'active' && isOverdue(row.submittedAt)),
      ...select('followUps', (row) => !row.doneAt && isOverdue(row.dueAt)),
    ],
  };
}

function recountTiles({ submitted, activated, created, converted }) {
  return {
    accountsCreated: submitted.length,
    productsSold: activated.flatMap(({ products }) => products).length,
    leadsConverted: converted.length,
    leadsCreated: created.length,
  };
}

function recountFigures(counted) {
  const { submitted, activated, created, converted } = counted;
  return {
    ...recountTiles(counted),
    conversionRate: created.length === 0 ? null : converted.length / created.length,
    accountsActivated: activated.length,
    accountsByType: ACCOUNT_TYPES.map((accountType) => ({
      accountType,
      count: submitted.filter((account) => account.accountType === accountType).length,
    })),
    productsSoldByProduct: SAMPLE_PRODUCTS.map(({ id, name }) => ({
      productId: id,
      name,
      count: activated.filter(({ products }) => products.includes(id)).length,
    }))
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count || first.name.localeCompare(second.name)),
  };
}

function recountAgentRow(records, agent, period) {
  const counted = selectCountedRecords(records, [agent], period);
  const overdueCount = counted.overdue.length;
  return { agentId: agent.id, name: agent.name, ...recountTiles(counted), overdueCount };
}

/** Calls `check` for each period and scope of each generated scenario. */
function checkScenarios(check) {
  const scenarioArbitrary = fc.constantFrom(...DATES).chain(createScenarioArbitrary);
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { staff, records } = await storeScenario(scenario);
    const client = server.createClient(staff.supervisor);
    for (const period of PERIODS) {
      for (const scope of SCOPES) {
        const agents = scope === 'me' ? [staff.supervisor] : [staff.supervisor, staff.agent];
        const { body: dashboard } = await client.get('/dashboard', { period, scope });
        const counted = selectCountedRecords(records, agents, period);
        await check({ dashboard, counted, client, records, agents, period, scope });
      }
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

test('every figure equals a recount, for each period and scope', () =>
  checkScenarios(({ dashboard, counted, records, agents, period, scope }) => {
    for (const [name, expectedValue] of Object.entries(recountFigures(counted))) {
      assert.deepEqual({ [name]: dashboard[name] }, { [name]: expectedValue });
    }
    const listedAgents = scope === 'branch' ? agents : [];
    const expectedRows = listedAgents.map((agent) => recountAgentRow(records, agent, period));
    assert.deepEqual(new Set(dashboard.agents), new Set(expectedRows));
  }));

test("each tile's list holds exactly the records that its figure counts", () =>
  checkScenarios(async ({ dashboard, counted, client, period, scope }) => {
    for (const [path, filter, expectedRecords, figure] of [
      ['/accounts', 'submittedIn', counted.submitted, dashboard.accountsCreated],
      ['/accounts', 'activatedIn', counted.activated, dashboard.accountsActivated],
      ['/leads', 'convertedIn', counted.converted, dashboard.leadsConverted],
    ]) {
      const response = await client.get(path, { [filter]: period, scope, limit: 100 });
      const expectedIds = expectedRecords.map(({ id }) => id);
      assert.deepEqual(getItemIds(response).toSorted(), expectedIds.toSorted());
      assert.equal(response.body.totalCount, figure);
    }
  }));
