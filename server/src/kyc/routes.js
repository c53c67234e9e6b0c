import { z } from 'zod';
import { accountSchema } from '../accounts/schemas.js';
import { defineRoute } from '../http/route.js';
import { fieldTextSchema, idParamsSchema, versionSchema } from '../http/schemas.js';
import { PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS } from './photo.js';
import { requestVerification } from './service.js';

// Base64 takes 4 bytes for every 3; the remainder holds the other fields.
const BODY_LIMIT_BYTES = PHOTO_MAX_BYTES * 1.5;

const kycRequestSchema = z
  .object({
    version: versionSchema,
    idNumber: fieldTextSchema.nullish().meta({ description: 'Replaces the stored ID number.' }),
    photoBase64: z
      .string()
      .nullish()
      .meta({
        description: `A JPEG or PNG of at most ${PHOTO_MAX_BYTES} bytes and ${PHOTO_MAX_PIXELS} pixels.`,
      }),
  })
  .meta({ id: 'KycRequest' });

const kycResultSchema = z
  .object({
    result: z.enum(['verified', 'rejected', 'pending']),
    reason: z.string().nullable(),
    account: accountSchema,
  })
  .meta({ id: 'KycResult' });

export const kycRoutes = [
  defineRoute({
    method: 'post',
    path: '/accounts/{id}/kyc',
    operationId: 'requestKyc',
    tag: 'Accounts',
    summary: "Verify the customer's identity",
    description: 'Without a result in time, the answer is 202 and the server keeps retrying.',
    params: idParamsSchema,
    body: kycRequestSchema,
    bodyLimitBytes: BODY_LIMIT_BYTES,
    isIdempotent: true,
    responses: { 200: kycResultSchema, 202: kycResultSchema },
    errors: ['photo_invalid', 'forbidden', 'version_conflict', 'kyc_already_verified'],
    async handle(context, request) {
      const verification = await requestVerification(context, request);
      if (verification.result === 'pending') request.response.status(202);
      return verification;
    },
  }),
];
