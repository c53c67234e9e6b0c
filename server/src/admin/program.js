import { Command } from 'commander';
import { addAgentCommands } from './commands/agents.js';
import { addDataCommands } from './commands/data.js';
import { addErasureCommands } from './commands/erasure.js';
import { addImportCommands } from './commands/imports.js';

/**
 * @param withContext Calls its argument with a context that also has `operatorName`, `print` and
 *   `reportProgress`. It is not called for --help or a usage error, which need no database.
 */
export function createProgram(withContext) {
  const program = new Command('npm run admin --')
    .description('Operator commands of Swagat')
    .showHelpAfterError();

  /** Turns `run(context, ...arguments, options)` into a commander action. */
  function createAction(run) {
    return (...parameters) => withContext((context) => run(context, ...parameters));
  }

  addImportCommands(program, createAction);
  addAgentCommands(program, createAction);
  addErasureCommands(program, createAction);
  addDataCommands(program, createAction);
  return program;
}
