import { sql } from 'kysely';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/define-route.ts';

export const healthRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getHealth',
      method: 'get',
      path: '/health',
      summary: 'Check that the database answers',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
      errorCodes: ['service_unavailable'],
    },
    async ({ context }) => {
      await sql`select 1`.execute(context.db);
      return { status: 'ok' as const };
    },
  ),
];
