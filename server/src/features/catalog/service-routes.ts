import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { affectedBookingsQuerySchema } from '../bookings/affected-bookings.ts';
import { reorderCatalog } from './reorder.ts';
import {
  createServiceSchema,
  orderSchema,
  serviceParamsSchema,
  serviceSchema,
  updateServiceSchema,
} from './schemas.ts';
import { createService, deleteService, updateService } from './services.ts';

export const serviceRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createService',
      method: 'post',
      path: '/panel/businesses/:businessId/services',
      summary: 'Add a service',
      access: ['catalog'],
      params: businessParamsSchema,
      body: createServiceSchema,
      response: serviceSchema,
      status: 201,
      errorCodes: ['item_limit_reached'],
    },
    ({ context, user, params, body }) =>
      createService(context, { ...params, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'reorderServices',
      method: 'put',
      path: '/panel/businesses/:businessId/service-order',
      summary: 'Set the catalog order of the services',
      access: ['catalog'],
      params: businessParamsSchema,
      body: orderSchema,
    },
    ({ context, user, params, body }) =>
      reorderCatalog(
        context,
        { ...params, userId: user.id },
        'services',
        body.ids,
      ),
  ),
  defineRoute(
    {
      operationId: 'updateService',
      method: 'patch',
      path: '/panel/businesses/:businessId/services/:serviceId',
      summary: 'Edit a service',
      access: ['catalog'],
      params: serviceParamsSchema,
      body: updateServiceSchema,
      response: serviceSchema,
    },
    ({ context, user, params, body }) =>
      updateService(context, { ...params, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'deleteService',
      method: 'delete',
      path: '/panel/businesses/:businessId/services/:serviceId',
      summary: 'Archive a service',
      access: ['catalog'],
      params: serviceParamsSchema,
      query: affectedBookingsQuerySchema,
      errorCodes: ['bookings_affected'],
    },
    ({ context, user, params, query }) =>
      deleteService(context, { ...params, ...query, userId: user.id }),
  ),
];
