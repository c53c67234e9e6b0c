import { ACCOUNT_STATUSES, ACCOUNT_TYPES, ID_TYPES, INCOME_BANDS, STEPS } from '@swagat/rules';
import { z } from 'zod';
import {
  createPageSchema,
  fieldTextSchema,
  idSchema,
  periodSchema,
  productIdSchema,
  productIdsSchema,
  scopedPageQuerySchema,
  searchSchema,
  timestampSchema,
  versionSchema,
} from '../http/schemas.js';

export const accountTypeSchema = z.enum(ACCOUNT_TYPES);
export const idTypeSchema = z.enum(ID_TYPES);
export const incomeBandSchema = z.enum(INCOME_BANDS);
const statusSchema = z.enum(ACCOUNT_STATUSES);

/** The fields that a draft and an account have in the same form. */
export const applicationSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  agentName: z.string(),
  branchId: idSchema,
  branchName: z.string(),
  leadId: idSchema.nullable(),
  products: productIdsSchema,
  preferredProduct: productIdSchema.nullable(),
  occupation: z.string(),
  notes: z.string(),
  version: versionSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const idNumberSchema = z
  .string()
  .optional()
  .meta({ description: 'Only for the owner, never in a list, and only until KYC is verified.' });

export const accountSchema = applicationSchema
  .extend({
    accountType: accountTypeSchema,
    status: statusSchema,
    currentStep: z.literal(STEPS.review),
    customer: z.object({
      fullName: z.string(),
      dob: z.iso.date(),
      mobile: z.string(),
      email: z.string().nullable(),
      address: z.string(),
      idType: idTypeSchema,
      idNumberLast4: z.string(),
      idNumber: idNumberSchema,
    }),
    nominee: z
      .object({
        name: z.string(),
        relation: z.string(),
        dob: z.iso.date(),
        guardianName: z.string().nullable(),
      })
      .nullable(),
    incomeBand: incomeBandSchema,
    initialDeposit: z.number(),
    businessName: z.string().nullable(),
    businessType: z.string().nullable(),
    kycRef: z.string().nullable(),
    kycReason: z.string().nullable(),
    kycVerifiedAt: timestampSchema.nullable(),
    instakitId: idSchema.nullable(),
    kitNumber: z.string().nullable(),
    submittedAt: timestampSchema,
    activatedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Account' });

export const accountPageSchema = createPageSchema('AccountPage', accountSchema);

export const applicationQuerySchema = scopedPageQuerySchema.extend({
  search: searchSchema.optional(),
  accountType: accountTypeSchema.optional(),
  productId: productIdSchema.optional(),
});

export const accountQuerySchema = applicationQuerySchema.extend({
  status: statusSchema.optional(),
  submittedIn: periodSchema.optional(),
  activatedIn: periodSchema.optional(),
});

export const accountUpdateSchema = z
  .object({
    version: versionSchema,
    customer: z
      .object({
        fullName: fieldTextSchema,
        dob: fieldTextSchema,
        mobile: fieldTextSchema,
        email: fieldTextSchema.nullable(),
        address: fieldTextSchema,
        idType: idTypeSchema,
        idNumber: fieldTextSchema,
      })
      .partial(),
  })
  .meta({ id: 'AccountUpdate' });
