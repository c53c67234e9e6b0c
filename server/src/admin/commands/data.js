import { isCalendarDate } from '@swagat/rules';
import { Option } from 'commander';
import { OperatorError } from '../../operator-error.js';
import { DATE_COLUMNS, exportAccounts } from '../export-accounts.js';
import { reencryptValues } from '../reencrypt.js';
import { voidKits } from '../void-kits.js';

/** Only YYYY-MM-DD is accepted, because 01/02/2027 has two readings. */
function parseDateOption(text) {
  if (/^2\d{3}-\d{2}-\d{2}$/.test(text) && isCalendarDate(text)) return text;
  throw new OperatorError(`"${text}" is not a date in the form YYYY-MM-DD.`);
}

async function runVoidKit(context, kitNumbers) {
  await voidKits(context, kitNumbers);
  context.print(`Void: ${kitNumbers.join(', ')}.`);
}

async function runExportAccounts(context, options) {
  const rowCount = await exportAccounts(context, {
    firstDate: options.from,
    lastDate: options.to,
    dateKind: options.by,
    outputPath: options.output,
    hasFullIdNumbers: options.fullIdNumbers,
    hasByteOrderMark: options.bom,
  });
  context.print(`Accounts exported to ${options.output}: ${rowCount}.`);
}

async function runReencrypt(context) {
  const { keyId, valueCount } = await reencryptValues(context);
  context.print(`Values re-encrypted with the key "${keyId}": ${valueCount}.`);
}

export function addDataCommands(program, createAction) {
  program
    .command('void-kit <kit-numbers...>')
    .description('mark lost or damaged kits as void')
    .action(createAction(runVoidKit));

  program
    .command('export-accounts')
    .description('write the accounts of a date range to a CSV file')
    .requiredOption(
      '--from <date>',
      "the first day, YYYY-MM-DD in the bank's time",
      parseDateOption,
    )
    .requiredOption('--to <date>', 'the last day, included', parseDateOption)
    .requiredOption('--output <file>', 'a new file')
    .addOption(
      new Option('--by <event>', 'the date that selects accounts')
        .choices(Object.keys(DATE_COLUMNS))
        .default('activated'),
    )
    .option('--full-id-numbers', 'write ID numbers in full', false)
    .option('--bom', 'start with a byte order mark, which Excel needs to read UTF-8')
    .action(createAction(runExportAccounts));

  program
    .command('reencrypt')
    .description('re-encrypt stored values with the first key of ENCRYPTION_KEYS')
    .action(createAction(runReencrypt));
}
