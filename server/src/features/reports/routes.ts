import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { periodQuerySchema, reportSchema } from './schemas.ts';
import { getReport } from './service.ts';

export const reportRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getReport',
      method: 'get',
      path: '/panel/businesses/:businessId/reports',
      summary: 'Get the revenue and occupancy of up to 366 business dates',
      access: ['reports'],
      params: businessParamsSchema,
      query: periodQuerySchema,
      response: reportSchema,
    },
    ({ context, params, query }) =>
      getReport(context.db, params.businessId, query),
  ),
];
