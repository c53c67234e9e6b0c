import { parseCronItems, run as runWorker } from 'graphile-worker';
import { PURGE_TASK_NAME, purgeExpiredRows } from './auth/purge.js';
import { retryAttempt } from './kyc/attempts.js';
import { RETRY_TASK_NAME } from './kyc/queries.js';
import { createWorkerLogger } from './logging.js';

const JOB_CONCURRENCY = 4;
const HOURLY = '0 * * * *';

/** Starts running background jobs. Returns graphile-worker's runner, which has `stop()`. */
export function startWorker(context) {
  /** The queue logs and stores a task's error message, which can quote row values. */
  function redactError(error) {
    context.logger.error({ err: error }, 'background job failed');
    throw new Error('See "background job failed" in the log');
  }

  return runWorker({
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    concurrency: JOB_CONCURRENCY,
    pollInterval: context.config.jobPollIntervalMs,
    noHandleSignals: true,
    parsedCronItems: parseCronItems([{ task: PURGE_TASK_NAME, match: HOURLY }]),
    taskList: {
      [RETRY_TASK_NAME]: ({ attemptId }) => retryAttempt(context, attemptId).catch(redactError),
      [PURGE_TASK_NAME]: () => purgeExpiredRows(context).catch(redactError),
    },
  });
}
