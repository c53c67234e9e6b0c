import { Logger as WorkerLogger } from 'graphile-worker';
import pg from 'pg';
import pino from 'pino';
import pinoHttp from 'pino-http';

/** Logs only known properties: a database error's message and detail can quote row values. */
function serializeError(error) {
  const { name, code } = error;
  if (error instanceof pg.DatabaseError) {
    const { table, column, constraint, routine } = error;
    return { name: 'DatabaseError', code, table, column, constraint, routine };
  }
  return { name, code, message: error.message, stack: error.stack };
}

/** @param options.destination A writable stream. The default is standard output. */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs one line per request, with its route's template in place of anything that a client typed. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: ({ id, method }) => ({ id, method }),
      res: ({ req, statusCode, locals }) => ({
        route: req.route?.path,
        statusCode,
        agentId: locals.caller?.id,
        errorCode: locals.errorCode,
      }),
    },
    customLogLevel: (request, { statusCode }) => (statusCode >= 500 ? 'error' : 'info'),
  });
}

const LEVELS_BY_WORKER_LEVEL = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

/** Adapts `logger` to graphile-worker. */
export function createWorkerLogger(logger) {
  return new WorkerLogger(() => (level, message) => logger[LEVELS_BY_WORKER_LEVEL[level]](message));
}
