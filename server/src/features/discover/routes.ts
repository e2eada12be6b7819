import { defineRoute, type Route } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { businessCardSchema, discoverQuerySchema } from './schemas.ts';
import { listBusinesses } from './service.ts';

export const discoverRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listBusinesses',
      method: 'get',
      path: '/businesses',
      summary:
        'List businesses, favorites first, by distance from lat and lng or by name',
      access: 'user',
      query: discoverQuerySchema,
      response: createPageSchema(businessCardSchema),
    },
    ({ context, user, query }) => listBusinesses(context, user.id, query),
  ),
];
