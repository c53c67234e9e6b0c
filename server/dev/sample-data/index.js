import { addDays, getBankDate, getBankInstant } from '@swagat/rules';
import { queryRow, runTransaction, sql } from '../../src/database/sql.js';
import { createFactories } from '../factories/index.js';
import { SAMPLE_PRODUCTS } from '../products.js';
import { SAMPLE_CASES } from './cases.js';
import { createSampleApplication } from './customers.js';
import { SAMPLE_AGENTS, SAMPLE_BRANCHES } from './staff.js';

const AVAILABLE_KIT_COUNT = 24;
const HOUR_MS = 60 * 60 * 1000;
const STATUS_PATHS = {
  new: [],
  contacted: ['contacted'],
  interested: ['contacted', 'interested'],
  lost: ['contacted', 'lost'],
};

/** Returns functions that place the events of one case in working hours, relative to today. */
function createSchedule({ clock, config: { timeZone } }, caseIndex) {
  const now = clock.now();
  const today = getBankDate(now, timeZone);
  const getTime = (dayOffset, hour, minute) =>
    getBankInstant({ date: addDays(today, dayOffset), hour, minute }, timeZone);
  const elapsedTodayMs = now - getTime(0, 0, 0);

  return {
    getDueTime: (dayOffset) => getTime(dayOffset, 17 - (caseIndex % 7), 30),
    /** @param stage 0 to 4: the order of the event among those of its case on one day. */
    getPastTime(daysAgo, stage) {
      const time = getTime(-daysAgo, 10 + stage, 59 - caseIndex);
      if (daysAgo > 0) return time;
      // Today's events are spread over the last three hours, or over the day so far.
      const windowMs = Math.min(3 * HOUR_MS, elapsedTodayMs);
      return new Date(now - (windowMs * (5 - stage + caseIndex / SAMPLE_CASES.length)) / 6);
    },
  };
}

function insertLead(factories, agent, { sampleCase, application, schedule }) {
  const { ageDays, account, lead } = sampleCase;
  const { status = account ? 'interested' : 'new', statusNote, ...values } = lead;
  const { fullName, mobile, email } = application.customer;
  return factories.createLead(agent, {
    ...values,
    fullName,
    mobile,
    email,
    productInterest: application.products,
    createdAt: schedule.getPastTime(ageDays, 0),
    statusChanges: STATUS_PATHS[status].map((to, index) => ({
      to,
      at: schedule.getPastTime(ageDays, index + 1),
      note: to === status ? statusNote : '',
    })),
  });
}

async function insertCase(factories, agent, { sampleCase, application, schedule, kitNumber }) {
  const { ageDays, draft, account, followUp } = sampleCase;
  const lead =
    sampleCase.lead && (await insertLead(factories, agent, { sampleCase, application, schedule }));
  const values = { ...application, leadId: lead?.id, notes: lead?.notes };
  let target = { leadId: lead?.id };

  if (draft) {
    const unansweredValues = { occupation: '', incomeBand: null, initialDeposit: '' };
    const createdAt = schedule.getPastTime(ageDays, 3);
    await factories.createDraft(agent, { ...values, ...unansweredValues, ...draft, createdAt });
  }
  if (account) {
    const { id } = await factories.createAccount(agent, {
      ...values,
      status: account.status,
      kitNumber,
      submittedAt: schedule.getPastTime(account.submittedDaysAgo, 3),
      activatedAt:
        account.status === 'active' ? schedule.getPastTime(account.activatedDaysAgo, 4) : null,
    });
    target = { accountId: id };
  }
  if (followUp) {
    const { dueInDays, note, outcome = null } = followUp;
    const dueAt = schedule.getDueTime(dueInDays);
    const times = { dueAt, doneAt: outcome && dueAt, createdAt: schedule.getPastTime(ageDays, 4) };
    await factories.createFollowUp(agent, { ...target, ...times, note, outcome });
  }
}

async function insertAgentWithWork(factories, context, agentIndex) {
  const { branch, caseInterval, ...fields } = SAMPLE_AGENTS[agentIndex];
  const agent = await factories.createAgent(fields);
  const formatKitNumber = (index) => `IK-${2401 + agentIndex}-${1001 + index}`;

  for (let index = 0; index < AVAILABLE_KIT_COUNT; index += 1) {
    await factories.createKit(agent, { kitNumber: formatKitNumber(100 + index) });
  }
  if (!caseInterval) return;

  await factories.createKit(agent, { kitNumber: formatKitNumber(99), status: 'void' });
  for (const [caseIndex, sampleCase] of SAMPLE_CASES.entries()) {
    if (caseIndex % caseInterval !== caseInterval - 1) continue;
    const { accountType } = sampleCase.account ?? sampleCase.draft ?? {};
    const customerIndex = agentIndex * SAMPLE_CASES.length + caseIndex;
    await insertCase(factories, agent, {
      sampleCase,
      application: createSampleApplication(customerIndex, { accountType, city: branch.city }),
      schedule: createSchedule(context, caseIndex),
      kitNumber: formatKitNumber(caseIndex),
    });
  }
}

/** True if the database, migrated or not, holds an agent that is not a sample agent. */
export async function hasForeignAgents(pool) {
  const { hasTable } = await queryRow(
    pool,
    sql`SELECT to_regclass('agents') IS NOT NULL AS "hasTable"`,
  );
  if (!hasTable) return false;
  const sampleIds = SAMPLE_AGENTS.map(({ id }) => id);
  return Boolean(
    await queryRow(pool, sql`SELECT id FROM agents WHERE id <> ALL (${sampleIds}) LIMIT 1`),
  );
}

/** Inserts the sample data, dated relative to today, unless the database has an agent. */
export function insertSampleDataOnce(context) {
  return runTransaction(context.pool, async (client) => {
    if (await queryRow(client, sql`SELECT id FROM agents LIMIT 1`)) return;
    const factories = createFactories({ ...context, database: client });
    for (const product of SAMPLE_PRODUCTS) await factories.createProduct(product);
    for (const branch of SAMPLE_BRANCHES) await factories.createBranch(branch);
    for (const index of SAMPLE_AGENTS.keys()) await insertAgentWithWork(factories, context, index);
  });
}
