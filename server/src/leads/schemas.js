import { LEAD_PRIORITIES, LEAD_SOURCES, LEAD_STATUSES } from '@swagat/rules';
import { z } from 'zod';
import {
  createPageSchema,
  fieldTextSchema,
  idSchema,
  periodSchema,
  productIdsSchema,
  scopedPageQuerySchema,
  searchSchema,
  timestampSchema,
  versionSchema,
} from '../http/schemas.js';

const sourceSchema = z.enum(LEAD_SOURCES);
const prioritySchema = z.enum(LEAD_PRIORITIES);
const statusSchema = z.enum(LEAD_STATUSES);

const statusEventSchema = z
  .object({
    id: idSchema,
    leadId: idSchema,
    from: statusSchema.nullable(),
    to: statusSchema,
    byAgentId: idSchema,
    byAgentName: z.string(),
    note: z.string(),
    at: timestampSchema,
  })
  .meta({ id: 'LeadStatusEvent' });

const leadSchema = z
  .object({
    id: idSchema,
    agentId: idSchema,
    agentName: z.string(),
    branchId: idSchema,
    fullName: z.string(),
    mobile: z.string(),
    email: z.string().nullable(),
    source: sourceSchema,
    priority: prioritySchema,
    status: statusSchema,
    productInterest: productIdsSchema,
    notes: z.string(),
    convertedAccountId: idSchema.nullable(),
    convertedAt: timestampSchema.nullable(),
    nextFollowUpAt: timestampSchema.nullable(),
    version: versionSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Lead' });

export const leadDetailSchema = leadSchema
  .extend({ draftId: idSchema.nullable(), statusEvents: z.array(statusEventSchema) })
  .meta({ id: 'LeadDetail' });

export const leadPageSchema = createPageSchema('LeadPage', leadSchema);
export const statusEventPageSchema = createPageSchema('LeadStatusEventPage', statusEventSchema);

export const leadQuerySchema = scopedPageQuerySchema.extend({
  search: searchSchema.optional(),
  priority: prioritySchema.optional(),
  status: statusSchema.optional(),
  convertedIn: periodSchema.optional(),
});

const leadValuesSchema = z.object({
  fullName: fieldTextSchema,
  mobile: fieldTextSchema,
  email: fieldTextSchema.nullish(),
  source: sourceSchema.optional(),
  priority: prioritySchema.optional(),
  productInterest: productIdsSchema.optional(),
  notes: fieldTextSchema.nullish(),
});

export const leadCreationSchema = leadValuesSchema
  .extend({ id: idSchema })
  .meta({ id: 'LeadCreation' });

export const leadUpdateSchema = leadValuesSchema
  .partial()
  .extend({ version: versionSchema })
  .meta({ id: 'LeadUpdate' });

export const statusChangeSchema = z
  .object({ to: statusSchema, note: fieldTextSchema.nullish() })
  .meta({ id: 'LeadStatusChange' });
