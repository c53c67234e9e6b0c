import { run as runWorker } from 'graphile-worker';
import { retryAttempt } from './kyc/attempts.js';
import { RETRY_TASK_NAME } from './kyc/queries.js';
import { createWorkerLogger } from './logging.js';

const JOB_CONCURRENCY = 4;

/** Starts running background jobs. Returns graphile-worker's runner, which has `stop()`. */
export function startWorker(context) {
  return runWorker({
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    concurrency: JOB_CONCURRENCY,
    pollInterval: context.config.jobPollIntervalMs,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: {
      [RETRY_TASK_NAME]: ({ attemptId }) => retryAttempt(context, attemptId),
    },
  });
}
