// A second server process, for `fork`. It serves DATABASE_URL and sends its parent its URL.
import { DATABASE_URL } from '../../dev/databases.js';
import { startHttpServer } from '../../dev/http-server.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logging.js';

const host = '127.0.0.1';
const logger = createLogger({ level: 'error' });
const pool = createPool({ databaseUrl: DATABASE_URL, logger });
const server = await startHttpServer({ host, port: 0, pool, logger });

process.once('disconnect', async () => {
  await server.stop();
  await pool.end();
});
process.send(`http://${host}:${server.port}`);
