import { defineRoute, type Route } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { panelBookingSchema } from '../bookings/panel-schemas.ts';
import { listSuggestions } from './repository.ts';
import {
  customerListQuerySchema,
  customerParamsSchema,
  customerSchema,
  customerSuggestionSchema,
  historyQuerySchema,
  suggestionQuerySchema,
  updateCustomerSchema,
} from './schemas.ts';
import {
  getCustomer,
  listCustomerBookings,
  listCustomers,
  updateCustomer,
} from './service.ts';

export const customerRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listCustomers',
      method: 'get',
      path: '/panel/businesses/:businessId/customers',
      summary: 'List or search the customers, by name',
      access: ['customers'],
      params: businessParamsSchema,
      query: customerListQuerySchema,
      response: createPageSchema(customerSchema),
    },
    ({ context, params, query }) =>
      listCustomers(context.db, params.businessId, query),
  ),
  defineRoute(
    {
      operationId: 'listCustomerSuggestions',
      method: 'get',
      path: '/panel/businesses/:businessId/customer-suggestions',
      summary: 'Suggest known customers for a manual booking',
      access: ['bookings'],
      params: businessParamsSchema,
      query: suggestionQuerySchema,
      response: createPageSchema(customerSuggestionSchema),
    },
    async ({ context, params, query }) => ({
      items: await listSuggestions(context.db, params.businessId, query.search),
      nextCursor: null,
    }),
  ),
  defineRoute(
    {
      operationId: 'getCustomer',
      method: 'get',
      path: '/panel/businesses/:businessId/customers/:customerId',
      summary: 'Get a customer with their totals',
      access: ['customers'],
      params: customerParamsSchema,
      response: customerSchema,
    },
    ({ context, params }) => getCustomer(context.db, params),
  ),
  defineRoute(
    {
      operationId: 'updateCustomer',
      method: 'patch',
      path: '/panel/businesses/:businessId/customers/:customerId',
      summary: "Change a customer's name, note or block",
      access: ['customers'],
      params: customerParamsSchema,
      body: updateCustomerSchema,
      response: customerSchema,
    },
    ({ context, params, body }) => updateCustomer(context.db, params, body),
  ),
  defineRoute(
    {
      operationId: 'listCustomerBookings',
      method: 'get',
      path: '/panel/businesses/:businessId/customers/:customerId/bookings',
      summary: "List a customer's bookings, latest first",
      access: ['customers'],
      params: customerParamsSchema,
      query: historyQuerySchema,
      response: createPageSchema(panelBookingSchema),
    },
    ({ context, params, query }) =>
      listCustomerBookings(context.db, params, query),
  ),
];
