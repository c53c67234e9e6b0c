// Request schemas check types. Field rules, such as the length of a name, are in @swagat/rules.
import {
  DRAFT_TEXT_MAX_LENGTH,
  PERIODS,
  PRODUCT_MAX_COUNT,
  SCOPES,
  SEARCH_MAX_LENGTH,
} from '@swagat/rules';
import { z } from 'zod';
import { ERROR_CATALOGUE } from '../errors.js';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 100;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
export const PRODUCT_ID_MAX_LENGTH = 64;

export const idSchema = z.guid().toLowerCase().meta({ format: 'uuid' });
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();
export const countSchema = z.int().min(0);
export const versionSchema = z.int().min(0).max(MAX_POSTGRES_INTEGER);
export const periodSchema = z.enum(PERIODS).meta({ id: 'Period' });

// NFC normalization takes quadratic time on a run of combining marks. No language needs over 30.
const LONG_MARK_RUN = /[\p{M}\p{Cf}]{31}/u;

/** PostgreSQL cannot store a NUL character or a lone surrogate. */
function isAcceptableText(text) {
  return text.isWellFormed() && !text.includes('\0') && !LONG_MARK_RUN.test(text);
}

export const textSchema = z.string().refine(isAcceptableText, 'invalid_characters');

/** A field as typed. The bound keeps oversized text from the rules, which apply the exact limits. */
export const fieldTextSchema = textSchema.max(DRAFT_TEXT_MAX_LENGTH);

export const productIdSchema = textSchema.min(1).max(PRODUCT_ID_MAX_LENGTH);
export const productIdsSchema = z.array(productIdSchema).max(PRODUCT_MAX_COUNT);

export const searchSchema = textSchema
  .max(SEARCH_MAX_LENGTH)
  .meta({ description: "Part of the customer's name or mobile." });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().optional().meta({ description: 'nextCursor of the previous page.' }),
});

export const scopeSchema = z.enum(SCOPES).meta({ id: 'Scope' });

export const scopedPageQuerySchema = pageQuerySchema.extend({
  scope: scopeSchema.default('me'),
  agentId: idSchema.optional().meta({ description: 'Narrows scope=branch to one agent.' }),
});

/** @param name The name of the schema in the OpenAPI file. */
export function createPageSchema(name, itemSchema, extraShape = {}) {
  return z
    .object({
      items: z.array(itemSchema),
      nextCursor: z.string().nullable(),
      totalCount: countSchema.optional().meta({ description: 'On the first page only.' }),
      ...extraShape,
    })
    .meta({ id: name });
}

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_CATALOGUE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fieldErrors: z
      .record(z.string(), z.string())
      .optional()
      .meta({ description: 'An error code by dotted field path.' }),
    existing: z.object({ type: z.enum(['draft', 'account']), id: idSchema }).optional(),
  })
  .meta({ id: 'Error' });
