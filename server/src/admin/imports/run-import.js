// An "importer" describes one kind of file:
//   resource  The table's name in the audit log.
//   columns   A cell parser by column name. Every column is required, in every row.
//   getKey    `(values)`: identifies a row. It derives from the first column.
//   plan      `(client, rows)`: one step for each row, in order. It writes nothing.
//   write     `(client, rows, options)`: stores the rows to create or update, and returns changes.
// A row is `{ rowNumber, cells, values }`. A step is `{ action, ...anything that write needs }`, with
// an action of ACTIONS and an optional `note`, or `{ column, error }`.
import { OperatorError } from '../../operator-error.js';
import { executeOperatorWrite } from '../operator-write.js';
import { readTable } from './read-table.js';

const ACTIONS = ['create', 'update', 'unchanged', 'skip'];

function describeProblem({ rowNumber, cells }, column, error) {
  return `Row ${rowNumber}, column ${column}: ${JSON.stringify(cells[column])} ${error}.`;
}

function assertNoProblems(problems) {
  if (problems.length === 0) return;
  throw new OperatorError(`Nothing was imported. Problems found: ${problems.length}.`, problems);
}

function parseRows({ columns, getKey }, tableRows) {
  const [keyColumn] = Object.keys(columns);
  const problems = [];
  const rowNumbersByKey = new Map();
  const rows = tableRows.map((row) => {
    const values = {};
    for (const [column, parseCell] of Object.entries(columns)) {
      const text = row.cells[column];
      const { value, error } = text ? parseCell(text) : { error: 'is blank, but is required' };
      if (error) problems.push(describeProblem(row, column, error));
      values[column] = value;
    }
    const key = values[keyColumn] && getKey(values);
    if (rowNumbersByKey.has(key)) {
      problems.push(describeProblem(row, keyColumn, `repeats row ${rowNumbersByKey.get(key)}`));
    } else if (key) {
      rowNumbersByKey.set(key, row.rowNumber);
    }
    return { ...row, values };
  });
  assertNoProblems(problems);
  return rows;
}

async function planRows(client, importer, rows) {
  const steps = await importer.plan(client, rows);
  const plannedRows = rows.map((row, index) => ({ ...row, ...steps[index] }));
  const refusedRows = plannedRows.filter(({ error }) => error);
  assertNoProblems(refusedRows.map((row) => describeProblem(row, row.column, row.error)));
  return plannedRows;
}

function countActions(rows) {
  const countRows = (action) => rows.filter((row) => row.action === action).length;
  return Object.fromEntries(ACTIONS.map((action) => [action, countRows(action)]));
}

/** Returns the step's action for a row whose stored record is `existing`, if it has one. */
export function chooseAction(existing, isEqual) {
  if (!existing) return 'create';
  return isEqual(existing) ? 'unchanged' : 'update';
}

/**
 * Imports a file in one transaction.
 * @param options `isDryRun`, and whatever `importer.write` takes.
 * @returns `{ rows, counts }`: the rows with their steps, and their number by action.
 */
export async function runImport(context, importer, filePath, options) {
  const { resource, columns } = importer;
  const rows = parseRows(importer, await readTable(filePath, Object.keys(columns)));
  return executeOperatorWrite(context, {
    action: `${resource}.import`,
    isDryRun: options.isDryRun,
    async apply(client) {
      const plannedRows = await planRows(client, importer, rows);
      const counts = countActions(plannedRows);
      const changedRows = plannedRows.filter(({ action }) => ['create', 'update'].includes(action));
      const writeOptions = { ...options, reportProgress: context.reportProgress };
      const changes = options.isDryRun
        ? []
        : await importer.write(client, changedRows, writeOptions);
      return {
        changes: [...changes, { resource, id: null, details: counts }],
        result: { rows: plannedRows, counts },
      };
    },
  });
}
