const MAX_LISTED_PROBLEM_COUNT = 50;

/** A failure that the operator can correct. The entry points print it without a stack trace. */
export class OperatorError extends Error {
  /** @param {string[]} problems Listed below `summary`, one a line. */
  constructor(summary, problems = []) {
    const lines = problems.slice(0, MAX_LISTED_PROBLEM_COUNT);
    if (problems.length > lines.length)
      lines.push(`... and ${problems.length - lines.length} more`);
    super([summary, ...lines].join('\n  '));
    this.name = 'OperatorError';
  }
}

/** Prints `error` and ends the process. A database error's `detail` can hold row values. */
export function exitWithError(error) {
  console.error(error instanceof OperatorError ? error.message : error.stack);
  process.exit(1);
}
