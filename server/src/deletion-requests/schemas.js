import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../http/schemas.js';

export const deletionRequestSchema = z
  .object({
    id: idSchema,
    agentId: idSchema,
    requestedAt: timestampSchema,
    status: z.enum(['open', 'done']),
  })
  .meta({ id: 'DeletionRequest' });

export const deletionRequestPageSchema = createPageSchema(
  'DeletionRequestPage',
  deletionRequestSchema,
);
