import { ACCOUNT_TYPES, PRODUCT_CATEGORIES } from '@swagat/rules';
import { z } from 'zod';
import { createPageSchema, productIdSchema } from '../http/schemas.js';

export const productSchema = z
  .object({
    id: productIdSchema,
    name: z.string(),
    category: z.enum(PRODUCT_CATEGORIES),
    accountTypes: z.array(z.enum(ACCOUNT_TYPES)).meta({ description: 'Empty when withdrawn.' }),
  })
  .meta({ id: 'Product' });

export const productPageSchema = createPageSchema('ProductPage', productSchema);
