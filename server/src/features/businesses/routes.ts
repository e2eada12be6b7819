import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { affectedBookingsQuerySchema } from '../bookings/affected-bookings.ts';
import { getBusiness } from './detail.ts';
import { originQuerySchema } from './location.ts';
import { photoRoutes } from './photo-routes.ts';
import { deleteFavorite } from './repository.ts';
import {
  businessSchema,
  createBusinessSchema,
  updateBusinessSchema,
} from './schemas.ts';
import {
  addFavorite,
  closeBusiness,
  createBusiness,
  updateBusiness,
} from './service.ts';

export const businessRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createBusiness',
      method: 'post',
      path: '/businesses',
      summary: 'Create a business that the caller owns',
      access: 'user',
      body: createBusinessSchema,
      response: businessSchema,
      status: 201,
      errorCodes: ['item_limit_reached'],
    },
    async ({ context, user, body }) => {
      const businessId = await createBusiness(context, user, body);
      return getBusiness(context, businessId, user.id);
    },
  ),
  defineRoute(
    {
      operationId: 'getBusiness',
      method: 'get',
      path: '/businesses/:businessId',
      summary: 'Get a business with its hours, resources and services',
      access: 'user',
      params: businessParamsSchema,
      query: originQuerySchema,
      response: businessSchema,
    },
    ({ context, user, params, query }) =>
      getBusiness(context, params.businessId, user.id, query),
  ),
  defineRoute(
    {
      operationId: 'addFavorite',
      method: 'put',
      path: '/businesses/:businessId/favorite',
      summary: "Add a business to the caller's favorites",
      access: 'user',
      params: businessParamsSchema,
    },
    ({ context, user, params }) =>
      addFavorite(context.db, user.id, params.businessId),
  ),
  defineRoute(
    {
      operationId: 'removeFavorite',
      method: 'delete',
      path: '/businesses/:businessId/favorite',
      summary: "Remove a business from the caller's favorites",
      access: 'user',
      params: businessParamsSchema,
    },
    ({ context, user, params }) =>
      deleteFavorite(context.db, user.id, params.businessId),
  ),
  defineRoute(
    {
      operationId: 'updateBusiness',
      method: 'patch',
      path: '/panel/businesses/:businessId',
      summary: 'Change the details and settings',
      access: 'owner',
      params: businessParamsSchema,
      body: updateBusinessSchema,
      response: businessSchema,
    },
    async ({ context, user, params, body }) => {
      await updateBusiness(context.db, params.businessId, body);
      return getBusiness(context, params.businessId, user.id);
    },
  ),
  defineRoute(
    {
      operationId: 'closeBusiness',
      method: 'delete',
      path: '/panel/businesses/:businessId',
      summary:
        'Close the business for good; its future bookings need onAffected=cancel',
      access: 'owner',
      params: businessParamsSchema,
      query: affectedBookingsQuerySchema,
      errorCodes: ['bookings_affected'],
    },
    ({ context, user, params, query }) =>
      closeBusiness(context, { ...params, ...query, userId: user.id }),
  ),
  ...photoRoutes,
];
