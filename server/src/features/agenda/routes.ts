import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { agendaQuerySchema, agendaSchema } from './schemas.ts';
import { getAgenda } from './service.ts';

export const agendaRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getAgenda',
      method: 'get',
      path: '/panel/businesses/:businessId/agenda',
      summary: 'Get the bookings and closed time of inclusive business dates',
      access: ['agenda', 'bookings'],
      params: businessParamsSchema,
      query: agendaQuerySchema,
      response: agendaSchema,
    },
    ({ context, params, query }) =>
      getAgenda(context, params.businessId, query),
  ),
];
