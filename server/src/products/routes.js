import { createSinglePage } from '../database/paging.js';
import { defineRoute } from '../http/route.js';
import { listProducts } from './queries.js';
import { productPageSchema } from './schemas.js';

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    tag: 'Reference data',
    summary: 'List all products, including withdrawn ones',
    responses: { 200: productPageSchema },
    handle: async ({ pool }) => createSinglePage(await listProducts(pool)),
  }),
];
