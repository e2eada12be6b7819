import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema, dateSchema } from '../../http/schemas.ts';
import {
  availabilitySchema,
  panelSlotGridSchema,
  selectionQuerySchema,
  slotGridSchema,
} from './schemas.ts';
import { getAvailability, getPanelSlotGrid, getSlotGrid } from './service.ts';

const dayQuerySchema = selectionQuerySchema.extend({ date: dateSchema });

export const availabilityRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getSlots',
      method: 'get',
      path: '/businesses/:businessId/slots',
      summary: 'Get the slot grid of one business date',
      access: 'user',
      params: businessParamsSchema,
      query: dayQuerySchema,
      response: slotGridSchema,
    },
    ({ context, user, params, query }) =>
      getSlotGrid(context, { ...params, ...query, userId: user.id }),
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
      response: availabilitySchema,
    },
    ({ context, user, params, query }) =>
      getAvailability(context, { ...params, ...query, userId: user.id }),
  ),
  defineRoute(
    {
      operationId: 'getPanelSlots',
      method: 'get',
      path: '/panel/businesses/:businessId/slots',
      summary: 'Get the slot grid of any date up to the horizon',
      access: ['bookings'],
      params: businessParamsSchema,
      query: dayQuerySchema,
      response: panelSlotGridSchema,
      errorCodes: ['booking_too_far_ahead'],
    },
    ({ context, params, query }) =>
      getPanelSlotGrid(context, { ...params, ...query }),
  ),
];
