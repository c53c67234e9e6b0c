import { deactivateAgent, reassignRecords, resetPassword } from '../agents/service.js';
import { CHANGE_BRANCH_OPTION, DRY_RUN_OPTION, formatCounts, printOutcome } from './common.js';

async function runResetPassword(context, email, { reactivate }) {
  const password = await resetPassword(context, { email, shouldReactivate: reactivate });
  context.print(`One-time password for ${email}: ${password}`);
}

async function runDeactivateAgent(context, email) {
  const { hasRecords } = await deactivateAgent(context, { email });
  context.print(`${email} is deactivated and signed out.`);
  if (hasRecords) context.print('The agent still owns records or kits: run reassign-records.');
}

async function runReassignRecords(context, { from, to, changeBranch, dryRun }) {
  const counts = await reassignRecords(context, {
    sourceEmail: from,
    targetEmail: to,
    canChangeBranch: changeBranch,
    isDryRun: dryRun,
  });
  printOutcome(context, dryRun, `Reassigned: ${formatCounts(counts)}.`);
}

export function addAgentCommands(program, createAction) {
  program
    .command('reset-password <email>')
    .description('sign an agent out, and print a one-time password')
    .option('--reactivate', 'also undo a deactivation')
    .action(createAction(runResetPassword));

  program
    .command('deactivate-agent <email>')
    .description("end an agent's access at once")
    .action(createAction(runDeactivateAgent));

  program
    .command('reassign-records')
    .description("give all of an agent's records and kits to a colleague")
    .requiredOption('--from <email>', 'the current owner')
    .requiredOption('--to <email>', 'the new owner')
    .option(...CHANGE_BRANCH_OPTION)
    .option(...DRY_RUN_OPTION)
    .action(createAction(runReassignRecords));
}
