import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { periodQuerySchema } from '../reports/schemas.ts';
import { exportBookings, exportCustomers } from './service.ts';

export const exportRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'exportCustomers',
      method: 'get',
      path: '/panel/businesses/:businessId/exports/customers',
      summary: 'Export every customer as CSV',
      access: ['customers'],
      params: businessParamsSchema,
      rawContentType: 'text/csv',
    },
    async ({ context, user, params, response }) => {
      const csv = await exportCustomers(
        context.db,
        params.businessId,
        user.locale,
      );
      response.attachment('customers.csv').send(csv);
    },
  ),
  defineRoute(
    {
      operationId: 'exportBookings',
      method: 'get',
      path: '/panel/businesses/:businessId/exports/bookings',
      summary: 'Export the bookings of up to 366 business dates as CSV',
      access: ['bookings'],
      params: businessParamsSchema,
      query: periodQuerySchema,
      rawContentType: 'text/csv',
    },
    async ({ context, user, params, query, response }) => {
      const csv = await exportBookings(
        context.db,
        params.businessId,
        query,
        user.locale,
      );
      response.attachment(`bookings-${query.from}-${query.to}.csv`).send(csv);
    },
  ),
];
