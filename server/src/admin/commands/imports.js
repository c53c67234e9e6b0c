import { BYTE_ORDER_MARK, formatCsvRows, withOutputFile } from '../csv-output.js';
import { agentImporter } from '../imports/agents.js';
import { branchImporter } from '../imports/branches.js';
import { kitImporter } from '../imports/kits.js';
import { productImporter } from '../imports/products.js';
import { runImport } from '../imports/run-import.js';
import { DRY_RUN_OPTION, formatCounts, formatTable, printOutcome } from './common.js';

const MAX_LISTED_ROW_COUNT = 50;

function printRows({ print }, importer, rows) {
  if (rows.length === 0) return;
  const columnNames = Object.keys(importer.columns);
  const listedRows = rows
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map(({ values, action, note }) => [
      ...columnNames.map((name) => String(values[name])),
      note ? `${action} (${note})` : action,
    ]);
  print(formatTable([[...columnNames, 'action'], ...listedRows]));
  if (rows.length > listedRows.length) print(`... and ${rows.length - listedRows.length} more`);
}

/** A dry run lists every row that differs from the database; a real run, only those with a note. */
async function importFile(context, importer, filePath, { dryRun: isDryRun, savePasswords }) {
  const { rows, counts } = await runImport(context, importer, filePath, {
    isDryRun,
    savePasswords,
  });
  const isListed = ({ action, note }) => note || (isDryRun && action !== 'unchanged');
  printRows(context, importer, rows.filter(isListed));
  printOutcome(context, isDryRun, `Rows: ${formatCounts(counts)}.`);
  return counts;
}

function formatPasswordFile(agents) {
  const rows = agents.map(({ email, name, password }) => [email, name, password]);
  return BYTE_ORDER_MARK + formatCsvRows([['email', 'name', 'one_time_password'], ...rows]);
}

async function importAgents(context, filePath, { dryRun, passwordsFile }) {
  const counts = await withOutputFile(passwordsFile, (writeText) => {
    const savePasswords = passwordsFile && ((agents) => writeText(formatPasswordFile(agents)));
    return importFile(context, agentImporter, filePath, { dryRun, savePasswords });
  });
  if (dryRun || counts.create === 0) return;
  context.print(`One-time passwords are in ${passwordsFile}. Hand them out, then delete the file.`);
}

export function addImportCommands(program, createAction) {
  function addCommand(name, importer, run) {
    const runDefault = (context, file, options) => importFile(context, importer, file, options);
    return program
      .command(`import-${name}`)
      .description(`create or update ${name}`)
      .argument('<file>', `a CSV file with the columns ${Object.keys(importer.columns).join(', ')}`)
      .option(...DRY_RUN_OPTION)
      .action(createAction(run ?? runDefault));
  }

  addCommand('branches', branchImporter);
  addCommand('products', productImporter);
  addCommand('agents', agentImporter, importAgents).option(
    '--passwords-file <file>',
    "a new CSV file for the new agents' one-time passwords",
  );
  addCommand('kits', kitImporter);
}
