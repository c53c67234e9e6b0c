import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { addDays, getBankInstant } from '@swagat/rules';
import { queryRow, runTransaction, sql } from '../database/sql.js';
import { decryptIdNumber } from '../encryption/id-numbers.js';
import { OperatorError } from '../operator-error.js';
import { matchRange } from '../records/filters.js';
import { BYTE_ORDER_MARK, formatCsvRows, withOutputFile } from './csv-output.js';
import { auditCommand } from './operator-write.js';

const BATCH_SIZE = 1000;
const ID_NUMBER_MASK = 'XXXX';

export const DATE_COLUMNS = { activated: 'activated_at', submitted: 'submitted_at' };

/** The SQL expression of each column of the file, in order. */
const EXPORT_COLUMNS = {
  account_id: 'accounts.id',
  status: 'accounts.status',
  account_type: 'account_type',
  branch_code: 'branches.code',
  agent_email: 'agents.email',
  full_name: 'full_name',
  date_of_birth: 'dob',
  mobile: 'mobile',
  email: 'accounts.email',
  address: 'address',
  id_type: 'id_type',
  id_number: `'${ID_NUMBER_MASK}' || id_number_last4`,
  products: "array_to_string(products, ' ')",
  preferred_product: 'preferred_product',
  nominee_name: "nominee ->> 'name'",
  nominee_relation: "nominee ->> 'relation'",
  nominee_date_of_birth: "nominee ->> 'dob'",
  nominee_guardian_name: "nominee ->> 'guardianName'",
  occupation: 'occupation',
  income_band: 'income_band',
  initial_deposit: 'initial_deposit',
  business_name: 'business_name',
  business_type: 'business_type',
  notes: 'notes',
  kyc_reference: 'kyc_ref',
  kyc_verified_at: 'kyc_verified_at',
  kit_number: 'kit_number',
  submitted_at: 'submitted_at',
  activated_at: 'activated_at',
};
const HEADER = Object.keys(EXPORT_COLUMNS);

/** Yields arrays of rows from a cursor, so memory does not grow with the export. */
async function* fetchBatches(client, condition, dateColumn) {
  const selectList = HEADER.map((name) => `${EXPORT_COLUMNS[name]} AS ${name}`).join(', ');
  await client.query(
    `DECLARE exported_accounts NO SCROLL CURSOR FOR
     SELECT ${selectList}, accounts.id, id_number_encrypted
     FROM accounts
       JOIN branches ON branches.id = accounts.branch_id JOIN agents ON agents.id = accounts.agent_id
       LEFT JOIN instakits ON instakits.account_id = accounts.id
     WHERE ${condition.text} ORDER BY accounts.${dateColumn}, accounts.id`,
    condition.values,
  );
  for (;;) {
    const { rows } = await client.query(`FETCH ${BATCH_SIZE} FROM exported_accounts`);
    if (rows.length === 0) return;
    yield rows;
  }
}

async function writeAccounts(context, client, writeText, options) {
  const { firstDate, lastDate, dateKind, hasFullIdNumbers, hasByteOrderMark } = options;
  const [start, end] = [firstDate, addDays(lastDate, 1)].map((date) =>
    getBankInstant({ date }, context.config.timeZone),
  );
  const condition = matchRange(DATE_COLUMNS[dateKind], { start, end });
  const { rowCount } = await queryRow(
    client,
    sql`SELECT count(*)::int AS "rowCount" FROM accounts WHERE ${condition}`,
  );

  await writeText((hasByteOrderMark ? BYTE_ORDER_MARK : '') + formatCsvRows([HEADER]));
  // The audit row is committed before any account is written, so an interrupted export has one too.
  const details = { firstDate, lastDate, dateKind, hasFullIdNumbers, rowCount };
  await auditCommand(context, { action: 'accounts.export', resource: 'exports', details });

  function listCells(row) {
    const idNumber = hasFullIdNumbers ? decryptIdNumber(context.keyring, row) : row.id_number;
    return HEADER.map((name) => (name === 'id_number' ? idNumber : row[name]));
  }
  let writtenCount = 0;
  for await (const rows of fetchBatches(client, condition, DATE_COLUMNS[dateKind])) {
    await writeText(formatCsvRows(rows.map(listCells)));
    writtenCount += rows.length;
    context.reportProgress('Exporting accounts', writtenCount, rowCount);
  }
  return rowCount;
}

/**
 * Writes the accounts of a date range to `outputPath`, which appears only when it is complete.
 * @param options.firstDate YYYY-MM-DD in the bank's time zone, inclusive like `lastDate`.
 * @param options.dateKind A key of DATE_COLUMNS.
 * @returns The number of accounts.
 */
export async function exportAccounts(context, { outputPath, ...options }) {
  if (options.firstDate > options.lastDate) throw new OperatorError('--from is after --to.');
  if (existsSync(outputPath)) throw new OperatorError(`${outputPath} already exists.`);

  const partialPath = `${outputPath}.partial`;
  const rowCount = await withOutputFile(partialPath, (writeText) =>
    runTransaction(
      context.pool,
      (client) => writeAccounts(context, client, writeText, options),
      'ISOLATION LEVEL REPEATABLE READ READ ONLY',
    ),
  );
  await rename(partialPath, outputPath);
  return rowCount;
}
