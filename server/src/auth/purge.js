import { queryRows, sql } from '../database/sql.js';

export const PURGE_TASK_NAME = 'purge_expired_rows';

/** The background job that deletes expired sessions and rate limit counters. */
export async function purgeExpiredRows({ pool, clock }) {
  const now = clock.now();
  await queryRows(pool, sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
  await queryRows(pool, sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`);
}
