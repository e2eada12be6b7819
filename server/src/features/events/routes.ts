import { z } from 'zod';
import { defineRoute, type Route } from '../../http/define-route.ts';
import { idSchema } from '../../http/schemas.ts';
import { streamEvents } from './stream.ts';

const MAX_BUSINESS_COUNT = 50;

const eventQuerySchema = z.object({
  businessIds: z
    .string()
    .describe('Comma-separated ids of the businesses to watch.')
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(MAX_BUSINESS_COUNT))
    .optional(),
});

export const eventRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'streamEvents',
      method: 'get',
      path: '/events',
      summary: 'Stream { topic, id } events that say what to refetch',
      access: 'user',
      query: eventQuerySchema,
      rawContentType: 'text/event-stream',
      errorCodes: ['service_unavailable'],
    },
    ({ context, user, query: { businessIds = [] }, response }) =>
      streamEvents(
        context.eventHub,
        [
          { topic: 'user', id: user.id },
          ...businessIds.map((id) => ({ topic: 'business' as const, id })),
        ],
        response,
      ),
  ),
];
