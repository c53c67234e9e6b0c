import { AGENT_ROLES } from '@swagat/rules';
import { z } from 'zod';
import { branchSchema } from '../branches/schemas.js';
import { idSchema, timestampSchema } from '../http/schemas.js';

const agentSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    branchId: idSchema,
    role: z.enum(AGENT_ROLES),
    mustChangePassword: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Agent' });

export const profileSchema = z
  .object({
    agent: agentSchema,
    branch: branchSchema,
    timeZone: z.string().meta({ description: "The bank's IANA time zone." }),
  })
  .meta({ id: 'Profile' });

export const credentialsSchema = z
  .object({ email: z.string(), password: z.string() })
  .meta({ id: 'Credentials' });

export const passwordChangeSchema = z
  .object({ currentPassword: z.string(), newPassword: z.string() })
  .meta({ id: 'PasswordChange' });

export const sessionSchema = profileSchema.extend({ token: z.string() }).meta({ id: 'Session' });
