import { INSTAKIT_STATUSES } from '@swagat/rules';
import { z } from 'zod';
import { accountSchema } from '../accounts/schemas.js';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
  timestampSchema,
} from '../http/schemas.js';

const statusSchema = z.enum(INSTAKIT_STATUSES);

const instakitSchema = z
  .object({
    id: idSchema,
    kitNumber: z.string(),
    branchId: idSchema,
    assignedAgentId: idSchema,
    status: statusSchema,
    accountId: idSchema.nullable(),
    issuedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Instakit' });

export const instakitPageSchema = createPageSchema('InstakitPage', instakitSchema);

export const instakitQuerySchema = pageQuerySchema.extend({
  status: statusSchema.optional(),
  kitNumber: searchSchema
    .optional()
    .meta({ description: 'A whole kit number; case, spaces and hyphens are ignored.' }),
});

export const issueRequestSchema = z.object({ accountId: idSchema }).meta({ id: 'InstakitIssue' });

export const issueResultSchema = z
  .object({ instakit: instakitSchema, account: accountSchema })
  .meta({ id: 'InstakitIssueResult' });
