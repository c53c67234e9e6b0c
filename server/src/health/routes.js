import { z } from 'zod';
import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    tag: 'Health',
    summary: 'Check that the server reaches its database',
    description: 'HEAD is accepted too.',
    access: 'public',
    responses: { 200: z.object({ status: z.literal('ok') }) },
    async handle({ pool }) {
      await pool.query('SELECT 1');
      return { status: 'ok' };
    },
  }),
];
