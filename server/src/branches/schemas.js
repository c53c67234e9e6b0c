import { z } from 'zod';
import { createPageSchema, idSchema } from '../http/schemas.js';

export const branchSchema = z
  .object({ id: idSchema, name: z.string(), code: z.string(), city: z.string() })
  .meta({ id: 'Branch' });

export const branchPageSchema = createPageSchema('BranchPage', branchSchema);
