// The client of the bank's verification service. docs/verification-service.md has the contract.
import { NOTES_MAX_LENGTH } from '@swagat/rules';
import { Agent, request } from 'undici';
import { z } from 'zod';
import { textSchema } from '../http/schemas.js';

const REPLY_MAX_BYTES = 64 * 1024;
const REFERENCE_MAX_LENGTH = 200;

const commonReplySchema = z.object({
  attemptId: z.string(),
  reference: textSchema.trim().min(1).max(REFERENCE_MAX_LENGTH),
});

const replySchema = z.discriminatedUnion('result', [
  commonReplySchema.extend({ result: z.literal('verified') }),
  commonReplySchema.extend({
    result: z.literal('rejected'),
    reason: textSchema.trim().min(1).max(NOTES_MAX_LENGTH),
  }),
]);

/** `description` is logged, so it never quotes the request or the reply. */
function createServiceError(description) {
  return new Error(`The verification service ${description}`);
}

function buildRequestBody({ attemptId, customer, photo }) {
  const { fullName, dob, mobile, address, idType, idNumber } = customer;
  return JSON.stringify({
    attemptId,
    customer: { fullName, dob, mobile, address, idType, idNumber },
    photoBase64: photo ? photo.toString('base64') : null,
  });
}

async function readJsonReply(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > REPLY_MAX_BYTES) throw createServiceError(`sent over ${REPLY_MAX_BYTES} bytes`);
    chunks.push(chunk);
  }
  try {
    return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
  } catch {
    throw createServiceError('sent a reply that is not JSON');
  }
}

function parseReply(json, expectedAttemptId) {
  const { data, error } = replySchema.safeParse(json);
  if (error) {
    const fields = error.issues.map(({ path }) => path.join('.') || 'body');
    throw createServiceError(`sent a reply with an invalid ${fields.join(', ')}`);
  }
  const { attemptId, ...answer } = data;
  if (attemptId !== expectedAttemptId) throw createServiceError('answered for another attemptId');
  return answer;
}

/** Returns a `kycVerifier`, as described in attempts.js. */
export function createKycServiceClient({ url, token }) {
  const dispatcher = new Agent();

  async function verifyIdentity(verification, { signal }) {
    // undici follows no redirect, which would send the customer's data to another address.
    const response = await request(url, {
      method: 'POST',
      headers: {
        Accept: 'application/json',
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': verification.attemptId,
      },
      body: buildRequestBody(verification),
      dispatcher,
      signal,
    }).catch((error) => {
      throw createServiceError(`did not answer: ${signal.aborted ? error.name : error.code}`);
    });
    if (response.statusCode !== 200) {
      await response.body.dump();
      throw createServiceError(`answered with status ${response.statusCode}`);
    }
    return parseReply(await readJsonReply(response), verification.attemptId);
  }

  return { verifyIdentity };
}
