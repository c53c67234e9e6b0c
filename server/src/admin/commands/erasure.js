import { getBankDate } from '@swagat/rules';
import { completeDeletionRequest, listDeletionRequests } from '../deletion-requests.js';
import { eraseCustomer } from '../erase-customer.js';
import {
  CHANGE_BRANCH_OPTION,
  DRY_RUN_OPTION,
  formatCounts,
  formatTable,
  printOutcome,
} from './common.js';

async function runListDeletionRequests(context, { all }) {
  const requests = await listDeletionRequests(context, { includesCompleted: all });
  const rows = requests.map(({ id, status, requestedAt, branchCode, email, name }) => [
    id,
    status,
    getBankDate(requestedAt, context.config.timeZone),
    branchCode,
    email ?? '',
    name,
  ]);
  const headings = ['id', 'status', 'requested', 'branch', 'email', 'name'];
  context.print(rows.length > 0 ? formatTable([headings, ...rows]) : 'No deletion requests.');
}

async function runCompleteDeletionRequest(context, id, { to, changeBranch, dryRun }) {
  const counts = await completeDeletionRequest(context, {
    id,
    targetEmail: to,
    canChangeBranch: changeBranch,
    isDryRun: dryRun,
  });
  const text = `Erased: the agent's name, e-mail and password. Reassigned: ${formatCounts(counts)}.`;
  printOutcome(context, dryRun, text);
}

async function runEraseCustomer(context, mobileText, { name: names, dryRun }) {
  const erasure = await eraseCustomer(context, { mobileText, names, isDryRun: dryRun });
  printOutcome(context, dryRun, `Erased: ${formatCounts(erasure.counts)}.`);
  if (dryRun && erasure.erasedNames.length > 0) {
    const quotedNames = erasure.erasedNames.map((name) => JSON.stringify(name));
    context.print(`Names on those leads and drafts: ${quotedNames.join(', ')}.`);
  }
  const rows = erasure.retainedAccounts.map((row) => [row.id, row.status, row.full_name]);
  if (rows.length === 0) return;
  context.print('The bank retains these opened accounts:');
  context.print(formatTable([['id', 'status', 'name'], ...rows]));
}

export function addErasureCommands(program, createAction) {
  program
    .command('list-deletion-requests')
    .description("list agents' open requests for deletion of their data")
    .option('--all', 'include completed requests')
    .action(createAction(runListDeletionRequests));

  program
    .command('complete-deletion-request <id>')
    .description("disable the agent's sign-in, and erase their name and e-mail address")
    .option('--to <email>', "the colleague who takes the agent's records and kits")
    .option(...CHANGE_BRANCH_OPTION)
    .option(...DRY_RUN_OPTION)
    .action(createAction(runCompleteDeletionRequest));

  program
    .command('erase-customer <mobile>')
    .description("erase a customer's leads and drafts, and list the accounts that remain")
    .option('--name <names...>', 'only the records with these names')
    .option(...DRY_RUN_OPTION)
    .action(createAction(runEraseCustomer));
}
