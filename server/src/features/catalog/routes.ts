import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import { toCatalogResponse } from './catalog.ts';
import { priceRuleRoutes } from './price-rule-routes.ts';
import { resourceRoutes } from './resource-routes.ts';
import { catalogSchema } from './schemas.ts';
import { serviceRoutes } from './service-routes.ts';

export const catalogRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getCatalog',
      method: 'get',
      path: '/panel/businesses/:businessId/catalog',
      summary: 'Get the weekly hours, resources, services and price rules',
      access: ['catalog', 'hours', 'bookings'],
      params: businessParamsSchema,
      response: catalogSchema,
    },
    async ({ context: { db, clock }, params }) =>
      toCatalogResponse(await getSchedule(db, params.businessId), clock.now()),
  ),
  ...resourceRoutes,
  ...serviceRoutes,
  ...priceRuleRoutes,
];
