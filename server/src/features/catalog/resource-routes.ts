import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { affectedBookingsQuerySchema } from '../bookings/affected-bookings.ts';
import { reorderCatalog } from './reorder.ts';
import { createResource, deleteResource, updateResource } from './resources.ts';
import {
  createResourceSchema,
  orderSchema,
  resourceParamsSchema,
  resourceSchema,
  updateResourceSchema,
} from './schemas.ts';

export const resourceRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createResource',
      method: 'post',
      path: '/panel/businesses/:businessId/resources',
      summary: 'Add a staff member or a pitch',
      access: ['catalog'],
      params: businessParamsSchema,
      body: createResourceSchema,
      response: resourceSchema,
      status: 201,
      errorCodes: ['item_limit_reached'],
    },
    ({ context, user, params, body }) =>
      createResource(context, { ...params, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'reorderResources',
      method: 'put',
      path: '/panel/businesses/:businessId/resource-order',
      summary: 'Set the catalog order of the resources',
      access: ['catalog'],
      params: businessParamsSchema,
      body: orderSchema,
    },
    ({ context, user, params, body }) =>
      reorderCatalog(
        context,
        { ...params, userId: user.id },
        'resources',
        body.ids,
      ),
  ),
  defineRoute(
    {
      operationId: 'updateResource',
      method: 'patch',
      path: '/panel/businesses/:businessId/resources/:resourceId',
      summary: 'Rename, activate or deactivate a resource, or set its services',
      access: ['catalog'],
      params: resourceParamsSchema,
      query: affectedBookingsQuerySchema,
      body: updateResourceSchema,
      response: resourceSchema,
      errorCodes: ['bookings_affected'],
    },
    ({ context, user, params, query, body }) =>
      updateResource(context, { ...params, ...query, userId: user.id }, body),
  ),
  defineRoute(
    {
      operationId: 'deleteResource',
      method: 'delete',
      path: '/panel/businesses/:businessId/resources/:resourceId',
      summary: 'Archive a resource',
      access: ['catalog'],
      params: resourceParamsSchema,
      query: affectedBookingsQuerySchema,
      errorCodes: ['bookings_affected'],
    },
    ({ context, user, params, query }) =>
      deleteResource(context, { ...params, ...query, userId: user.id }),
  ),
];
