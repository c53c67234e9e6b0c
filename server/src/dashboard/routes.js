import { defineRoute } from '../http/route.js';
import { dashboardQuerySchema, dashboardSchema } from './schemas.js';
import { getDashboard } from './service.js';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/dashboard',
    operationId: 'getDashboard',
    tag: 'Dashboard',
    summary: 'Get the figures of the current day, week or month',
    description: "Periods follow the bank's time zone, and weeks start on Monday.",
    query: dashboardQuerySchema,
    responses: { 200: dashboardSchema },
    handle: getDashboard,
  }),
];
