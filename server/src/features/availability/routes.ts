import { defineRoute, type Route } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { businessParamsSchema, dateSchema } from '../../http/schemas.ts';
import {
  daySlotsSchema,
  selectionQuerySchema,
  type DaySlotsResponse,
} from './schemas.ts';
import { listDaySlots } from './service.ts';

export const availabilityRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getSlots',
      method: 'get',
      path: '/businesses/:businessId/slots',
      summary: 'Get the slot grid of one business date',
      access: 'user',
      params: businessParamsSchema,
      query: selectionQuerySchema.extend({ date: dateSchema }),
      response: daySlotsSchema,
    },
    async ({ context, params, query }) => {
      const [day] = await listDaySlots(context, { ...params, ...query });
      return day as DaySlotsResponse;
    },
  ),
  defineRoute(
    {
      operationId: 'getAvailability',
      method: 'get',
      path: '/businesses/:businessId/availability',
      summary: 'Get the slot grid of every bookable date',
      access: 'user',
      params: businessParamsSchema,
      query: selectionQuerySchema,
      response: createPageSchema(daySlotsSchema),
    },
    async ({ context, params, query }) => ({
      items: await listDaySlots(context, { ...params, ...query }),
      nextCursor: null,
    }),
  ),
];
