import { z } from 'zod';
import { accountSchema } from '../accounts/schemas.js';
import { followUpSchema } from '../follow-ups/schemas.js';
import {
  countSchema,
  createPageSchema,
  idSchema,
  scopedPageQuerySchema,
  timestampSchema,
} from '../http/schemas.js';

const kindSchema = z.enum(['account', 'follow_up']);

const pendingItemSchema = z
  .object({
    id: idSchema,
    kind: kindSchema,
    dueAt: timestampSchema.meta({ description: 'For an account, its submittedAt.' }),
    account: z.union([accountSchema, z.null()]),
    followUp: z.union([followUpSchema, z.null()]),
  })
  .meta({ id: 'PendingItem' });

const countsSchema = z.object({
  accounts: countSchema,
  followUps: countSchema,
  due: countSchema.meta({ description: "Items overdue or due today in the bank's time zone." }),
});

export const pendingItemPageSchema = createPageSchema('PendingItemPage', pendingItemSchema, {
  counts: countsSchema.optional().meta({ description: 'On the first page only. Ignores kind.' }),
});

export const pendingItemQuerySchema = scopedPageQuerySchema.extend({ kind: kindSchema.optional() });
