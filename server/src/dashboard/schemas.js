import { z } from 'zod';
import { accountTypeSchema } from '../accounts/schemas.js';
import {
  countSchema,
  idSchema,
  periodSchema,
  productIdSchema,
  scopeSchema,
  timestampSchema,
} from '../http/schemas.js';

const figuresSchema = z.object({
  accountsCreated: countSchema.meta({ description: 'Accounts submitted in the period.' }),
  productsSold: countSchema.meta({ description: 'Products of accounts activated in the period.' }),
  leadsConverted: countSchema,
  leadsCreated: countSchema,
});

const agentFiguresSchema = figuresSchema.extend({
  agentId: idSchema,
  name: z.string(),
  overdueCount: countSchema.meta({ description: 'Pending items due before today.' }),
});

export const dashboardSchema = figuresSchema
  .extend({
    period: periodSchema,
    scope: scopeSchema,
    periodStart: timestampSchema,
    periodEnd: timestampSchema.meta({ description: 'Exclusive.' }),
    conversionRate: z.number().nullable().meta({
      description: 'leadsConverted / leadsCreated. It may exceed 1; null for no divisor.',
    }),
    accountsActivated: countSchema,
    hasRecords: z.boolean().meta({ description: 'The scope has a lead, draft or account.' }),
    accountsByType: z.array(z.object({ accountType: accountTypeSchema, count: countSchema })),
    productsSoldByProduct: z.array(
      z.object({ productId: productIdSchema, name: z.string(), count: countSchema }),
    ),
    agents: z.array(agentFiguresSchema).meta({ description: 'Empty for scope=me.' }),
  })
  .meta({ id: 'Dashboard' });

export const dashboardQuerySchema = z.object({
  period: periodSchema.default('today'),
  scope: scopeSchema.default('me'),
});
