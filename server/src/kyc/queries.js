import { buildInsert, queryRow, queryRows, sql } from '../database/sql.js';

export const RETRY_TASK_NAME = 'retry_kyc_attempt';

/** The job's key is the attempt's id, so an attempt has at most one scheduled job. */
function buildRetryJob(attemptId, delayMs) {
  return sql`
    SELECT FROM graphile_worker.add_job(
      ${RETRY_TASK_NAME}, ${{ attemptId }}, job_key => ${attemptId},
      run_at => now() + ${delayMs} * interval '1 millisecond'
    )`;
}

export async function scheduleRetry(database, attemptId, delayMs) {
  await queryRows(database, buildRetryJob(attemptId, delayMs));
}

/** Inserts an open attempt, and schedules its retry. */
export async function insertAttempt(client, attempt, retryDelayMs) {
  const insert = buildInsert('kyc_attempts', {
    id: attempt.id,
    account_id: attempt.accountId,
    agent_id: attempt.agentId,
    has_photo: attempt.photoEncrypted !== null,
    photo_encrypted: attempt.photoEncrypted,
    created_at: attempt.createdAt,
  });
  await queryRows(
    client,
    sql`WITH attempt AS (${insert}) ${buildRetryJob(attempt.id, retryDelayMs)}`,
  );
}

export async function findOpenAttemptId(database, accountId) {
  const attempt = await queryRow(
    database,
    sql`SELECT id FROM kyc_attempts WHERE account_id = ${accountId} AND status = 'open'`,
  );
  return attempt?.id;
}

/** Returns `{ id, createdAt, photoEncrypted, account }`, where `account` is a table row. */
export async function findOpenAttempt(database, id) {
  const row = await queryRow(
    database,
    sql`SELECT accounts.*, attempts.created_at AS "createdAt", photo_encrypted AS "photoEncrypted"
        FROM kyc_attempts AS attempts JOIN accounts ON accounts.id = attempts.account_id
        WHERE attempts.id = ${id} AND attempts.status = 'open'`,
  );
  if (!row) return undefined;
  const { createdAt, photoEncrypted, ...account } = row;
  return { id, createdAt, photoEncrypted, account };
}

export function findAttemptOutcome(database, id) {
  return queryRow(database, sql`SELECT status, reason FROM kyc_attempts WHERE id = ${id}`);
}

/** The system actor records a result, so no caller's scope applies. */
export function lockAccount(client, id) {
  return queryRow(client, sql`SELECT * FROM accounts WHERE id = ${id} FOR UPDATE`);
}

/** Stores the outcome, and deletes the photo and the retry job. False if it was closed already. */
export async function closeAttempt(client, id, { status, reference, reason }, now) {
  const rows = await queryRows(
    client,
    sql`UPDATE kyc_attempts SET status = ${status}, reference = ${reference}, reason = ${reason},
          photo_encrypted = NULL, closed_at = ${now}
        WHERE id = ${id} AND status = 'open'
        RETURNING graphile_worker.remove_job(id::text)`,
  );
  return rows.length > 0;
}
