import { FOLLOW_UP_TARGET_TYPES } from '@swagat/rules';
import { z } from 'zod';
import {
  createPageSchema,
  fieldTextSchema,
  idSchema,
  scopedPageQuerySchema,
  timestampSchema,
  versionSchema,
} from '../http/schemas.js';

const targetTypeSchema = z
  .enum(FOLLOW_UP_TARGET_TYPES)
  .meta({ description: 'account also stands for a draft, whose account keeps its id.' });

export const followUpSchema = z
  .object({
    id: idSchema,
    agentId: idSchema,
    agentName: z.string(),
    targetType: targetTypeSchema,
    targetId: idSchema,
    customerName: z.string(),
    customerMobile: z.string(),
    dueAt: timestampSchema,
    note: z.string(),
    done: z.boolean(),
    outcome: z.string().nullable(),
    doneAt: timestampSchema.nullable(),
    version: versionSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'FollowUp' });

export const followUpPageSchema = createPageSchema('FollowUpPage', followUpSchema);

export const followUpQuerySchema = scopedPageQuerySchema.extend({
  targetType: targetTypeSchema.optional(),
  targetId: idSchema.optional().meta({ description: 'Requires targetType.' }),
  done: z.enum(['true', 'false']).optional(),
});

const followUpValuesSchema = z.object({
  dueAt: z.iso.datetime({ offset: true }).meta({ description: 'May be in the past.' }),
  note: fieldTextSchema.nullish(),
});

export const followUpCreationSchema = followUpValuesSchema
  .extend({ id: idSchema, targetType: targetTypeSchema, targetId: idSchema })
  .meta({ id: 'FollowUpCreation' });

export const followUpUpdateSchema = followUpValuesSchema
  .partial()
  .extend({
    version: versionSchema,
    done: z.literal(true).optional(),
    outcome: fieldTextSchema.optional().meta({ description: 'Required with done.' }),
    next: followUpValuesSchema
      .extend({ id: idSchema })
      .nullish()
      .meta({ description: 'With done: a new follow-up on the same target.' }),
  })
  .meta({ id: 'FollowUpUpdate' });

export const updatedFollowUpSchema = followUpSchema
  .extend({ next: z.union([followUpSchema, z.null()]) })
  .meta({ id: 'UpdatedFollowUp' });
