// The operator's command line: `npm run admin -- <command>`.
import { userInfo } from 'node:os';
import { createContext } from '../context.js';
import { createPool } from '../database/pool.js';
import { createChangePublisher } from '../events/publisher.js';
import { createLogger } from '../logging.js';
import { exitWithError } from '../operator-error.js';
import { assertDatabaseReady } from '../production/database-checks.js';
import { readAdminSettings } from '../production/settings.js';
import { createProgram } from './program.js';
import { createProgressReporter } from './progress.js';

async function withContext(run) {
  const { databaseUrl, logLevel, config } = readAdminSettings(process.env);
  const logger = createLogger({ level: logLevel, destination: process.stderr });
  const pool = createPool({ databaseUrl, logger });
  const publisher = createChangePublisher({ pool, logger });
  try {
    await assertDatabaseReady(pool, config);
    await run(
      createContext({
        pool,
        logger,
        config,
        publishChanges: publisher.publishChanges,
        operatorName: process.env.OPERATOR_NAME || process.env.SUDO_USER || userInfo().username,
        print: console.log,
        reportProgress: createProgressReporter(console.error),
      }),
    );
  } finally {
    await publisher.stop();
    await pool.end();
  }
}

await createProgram(withContext).parseAsync().catch(exitWithError);
