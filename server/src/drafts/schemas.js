import { STEPS } from '@swagat/rules';
import { z } from 'zod';
import {
  accountSchema,
  accountTypeSchema,
  applicationSchema,
  idNumberSchema,
  idTypeSchema,
  incomeBandSchema,
} from '../accounts/schemas.js';
import {
  createPageSchema,
  fieldTextSchema,
  idSchema,
  productIdSchema,
  productIdsSchema,
  versionSchema,
} from '../http/schemas.js';
import { leadDetailSchema } from '../leads/schemas.js';

const stepSchema = z.int().min(STEPS.accountType).max(STEPS.review);
const typedTextSchema = fieldTextSchema.nullish();

function createTextShape(fields, schema) {
  return Object.fromEntries(fields.map((field) => [field, schema]));
}

const CUSTOMER_TEXT_FIELDS = ['fullName', 'dob', 'mobile', 'email', 'address'];
const NOMINEE_TEXT_FIELDS = ['name', 'relation', 'dob', 'guardianName'];

export const draftSchema = applicationSchema
  .extend({
    status: z.literal('draft'),
    currentStep: stepSchema,
    accountType: accountTypeSchema.nullable(),
    customer: z.object({
      ...createTextShape(CUSTOMER_TEXT_FIELDS, z.string()),
      idType: idTypeSchema.nullable(),
      idNumberLast4: z.string(),
      idNumber: idNumberSchema,
    }),
    nominee: z.object(createTextShape(NOMINEE_TEXT_FIELDS, z.string())).nullable(),
    incomeBand: incomeBandSchema.nullable(),
    ...createTextShape(['initialDeposit', 'businessName', 'businessType'], z.string()),
  })
  .meta({ id: 'Draft', description: 'Text fields are exactly as typed.' });

export const draftPageSchema = createPageSchema('DraftPage', draftSchema);

export const draftSaveSchema = z
  .object({
    version: versionSchema.meta({ description: '0 creates the draft.' }),
    leadId: idSchema.nullish().meta({ description: 'Read only when the draft is created.' }),
    currentStep: stepSchema.default(STEPS.accountType),
    accountType: accountTypeSchema.nullish(),
    customer: z
      .object({
        ...createTextShape([...CUSTOMER_TEXT_FIELDS, 'idNumber'], typedTextSchema),
        idType: idTypeSchema.nullish(),
      })
      .optional(),
    products: productIdsSchema.optional(),
    preferredProduct: productIdSchema.nullish(),
    nominee: z.object(createTextShape(NOMINEE_TEXT_FIELDS, typedTextSchema)).nullish(),
    incomeBand: incomeBandSchema.nullish(),
    initialDeposit: z.union([typedTextSchema, z.number()]).optional(),
    ...createTextShape(['occupation', 'businessName', 'businessType', 'notes'], typedTextSchema),
  })
  .meta({ id: 'DraftSave' });

export const submissionSchema = z
  .object({
    version: versionSchema,
    leadAction: z
      .enum(['reopen', 'detach'])
      .optional()
      .meta({ description: 'For a lost lead: convert it anyway, or submit without it.' }),
    reviewedProducts: productIdsSchema.optional().meta({
      description:
        'The products shown on Review. If the account would get others, `products` has the field error `products_changed`.',
    }),
  })
  .meta({ id: 'DraftSubmission' });

export const submittedAccountSchema = accountSchema
  .extend({ lead: z.union([leadDetailSchema, z.null()]) })
  .meta({ id: 'SubmittedAccount' });
