import {
  KIT_NUMBER_MAX_LENGTH,
  KIT_NUMBER_MIN_LENGTH,
  normalizeIdentifier,
  normalizeLine,
  parseKitNumber,
} from '@swagat/rules';
import { sql } from '../../database/sql.js';
import { OperatorError } from '../../operator-error.js';
import { describeOwnerChange, getAgentsByEmail } from '../agents/queries.js';
import { splitIntoBatches } from '../batches.js';
import { describeIdentifierError, parseEmailCell } from './cells.js';
import { queryRowsByKey, upsertRecords } from './queries.js';
import { chooseAction } from './run-import.js';

const BATCH_SIZE = 5000;
// A spreadsheet keeps 15 digits of a number, and replaces the rest with zeros.
const LONG_NUMBER = /^\d{16,}$/;
const MIN_ROUNDED_NUMBER_COUNT = 5;

/** The value is the printed form. */
function parseKitNumberCell(text) {
  if (/[\n\t]/.test(text)) return { error: 'has a line break or a tab. Give each kit its own row' };
  if (parseKitNumber(text).value) return { value: normalizeLine(text) };
  const rule = `must be ${KIT_NUMBER_MIN_LENGTH} to ${KIT_NUMBER_MAX_LENGTH} letters and digits`;
  return { error: describeIdentifierError(text, rule) };
}

function getKey(values) {
  return normalizeIdentifier(values.kit_number);
}

/** One long number that ends in 0 may be real; a file of nothing else was rounded. */
function assertNotRounded(rows) {
  const longRows = rows.filter(({ values }) => LONG_NUMBER.test(values.kit_number));
  if (longRows.length < MIN_ROUNDED_NUMBER_COUNT) return;
  if (!longRows.every(({ values }) => /^\d{15}0+$/.test(values.kit_number))) return;
  const [{ rowNumber, values }] = longRows;
  throw new OperatorError(
    `Row ${rowNumber}, column kit_number: "${values.kit_number}" and every other long number ` +
      'were rounded to 15 digits by a spreadsheet. Format the column as Text, and enter them again.',
  );
}

function planKit(kitNumber, existing, agent) {
  if (existing && existing.status !== 'available') {
    return { action: 'skip', note: `the kit is ${existing.status}` };
  }
  if (!agent) return { column: 'agent_email', error: 'is not an agent. Import the agent first' };
  if (agent.isDeactivated) return { column: 'agent_email', error: 'is a deactivated agent' };
  const isEqual = (kit) => kit.agentId === agent.id && kit.kitNumber === kitNumber;
  return { action: chooseAction(existing, isEqual), existing, agent };
}

/** A kit that changes agent gets an audit row of its own. New kits are only counted. */
function listKitMoves(rows) {
  return rows
    .filter(({ existing, agent }) => existing && existing.agentId !== agent.id)
    .map(({ existing: { id, agentId, branchId }, agent }) =>
      describeOwnerChange('instakits', id, { id: agentId, branchId }, agent),
    );
}

export const kitImporter = {
  resource: 'instakits',
  columns: { kit_number: parseKitNumberCell, agent_email: parseEmailCell },
  getKey,

  async plan(client, rows) {
    assertNotRounded(rows);
    const keys = rows.map(({ values }) => getKey(values));
    const emails = [...new Set(rows.map(({ values }) => values.agent_email))];
    const agentsByEmail = await getAgentsByEmail(client, emails);
    const kitsByKey = await queryRowsByKey(
      client,
      'key',
      sql`SELECT id, normalized_kit_number AS key, kit_number AS "kitNumber", status,
            agent_id AS "agentId", branch_id AS "branchId"
          FROM instakits WHERE normalized_kit_number = ANY (${keys})`,
    );
    return rows.map(({ values }, index) =>
      planKit(values.kit_number, kitsByKey.get(keys[index]), agentsByEmail.get(values.agent_email)),
    );
  },

  async write(client, rows, { reportProgress }) {
    let writtenCount = 0;
    for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
      const records = batch.map(({ values, agent }) => ({
        normalized_kit_number: getKey(values),
        kit_number: values.kit_number,
        agent_id: agent.id,
        branch_id: agent.branchId,
      }));
      const writtenKits = await upsertRecords(client, 'instakits', records, {
        keyColumn: 'normalized_kit_number',
        condition: sql`instakits.status = 'available'`,
      });
      if (writtenKits.length < batch.length) {
        throw new OperatorError('Nothing was imported: a kit was issued meanwhile. Import again.');
      }
      writtenCount += batch.length;
      reportProgress('Writing kits', writtenCount, rows.length);
    }
    return listKitMoves(rows);
  },
};
