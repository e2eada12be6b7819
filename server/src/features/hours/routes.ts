import { defineRoute, type Route } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { affectedBookingsQuerySchema } from '../bookings/affected-bookings.ts';
import { resourceParamsSchema, resourceSchema } from '../catalog/schemas.ts';
import { createClosure, deleteClosure, listClosures } from './closures.ts';
import {
  businessHoursInputSchema,
  businessHoursSchema,
  closureParamsSchema,
  closureSchema,
  createClosureSchema,
  resourceHoursInputSchema,
} from './schemas.ts';
import { setBusinessHours, setResourceHours } from './weekly-hours.ts';

export const hoursRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'setBusinessHours',
      method: 'put',
      path: '/panel/businesses/:businessId/hours',
      summary: 'Replace the weekly hours from the current business date on',
      access: ['hours'],
      params: businessParamsSchema,
      query: affectedBookingsQuerySchema,
      body: businessHoursInputSchema,
      response: businessHoursSchema,
      errorCodes: ['bookings_affected'],
    },
    async ({ context, user, params, query, body }) => {
      const request = { ...params, ...query, userId: user.id };
      await setBusinessHours(context, request, body.weeklyHours);
      return body;
    },
  ),
  defineRoute(
    {
      operationId: 'setResourceHours',
      method: 'put',
      path: '/panel/businesses/:businessId/resources/:resourceId/hours',
      summary: "Replace a resource's own hours and recurring breaks",
      access: ['hours'],
      params: resourceParamsSchema,
      query: affectedBookingsQuerySchema,
      body: resourceHoursInputSchema,
      response: resourceSchema,
      errorCodes: ['bookings_affected'],
    },
    ({ context, user, params, query, body }) =>
      setResourceHours(context, { ...params, ...query, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'listClosures',
      method: 'get',
      path: '/panel/businesses/:businessId/closures',
      summary: 'List the current and upcoming holidays and closed blocks',
      access: ['hours'],
      params: businessParamsSchema,
      response: createPageSchema(closureSchema),
    },
    async ({ context, params }) => ({
      items: await listClosures(context, params.businessId),
      nextCursor: null,
    }),
  ),
  defineRoute(
    {
      operationId: 'createClosure',
      method: 'post',
      path: '/panel/businesses/:businessId/closures',
      summary: 'Add a holiday or a closed block',
      access: ['hours'],
      params: businessParamsSchema,
      query: affectedBookingsQuerySchema,
      body: createClosureSchema,
      response: closureSchema,
      status: 201,
      errorCodes: ['bookings_affected', 'item_limit_reached'],
    },
    ({ context, user, params, query, body }) =>
      createClosure(context, { ...params, ...query, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'deleteClosure',
      method: 'delete',
      path: '/panel/businesses/:businessId/closures/:closureId',
      summary: 'Delete a holiday or a closed block',
      access: ['hours'],
      params: closureParamsSchema,
    },
    ({ context, user, params }) =>
      deleteClosure(context, { ...params, userId: user.id }),
  ),
];
