import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import {
  broadcastInputSchema,
  broadcastSchema,
  broadcastStatusSchema,
} from './schemas.ts';
import { getBroadcastStatus, sendBroadcast } from './service.ts';

export const broadcastRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getBroadcastStatus',
      method: 'get',
      path: '/panel/businesses/:businessId/broadcasts/status',
      summary: 'Get the recipient count and the next possible send time',
      access: ['notify'],
      params: businessParamsSchema,
      response: broadcastStatusSchema,
    },
    ({ context, params }) => getBroadcastStatus(context, params.businessId),
  ),
  defineRoute(
    {
      operationId: 'sendBroadcast',
      method: 'post',
      path: '/panel/businesses/:businessId/broadcasts',
      summary: "Send a notice to the business's customers, once a day",
      access: ['notify'],
      params: businessParamsSchema,
      body: broadcastInputSchema,
      response: broadcastSchema,
      status: 201,
      errorCodes: ['broadcast_limit_reached', 'no_recipients'],
    },
    ({ context, params, body }) =>
      sendBroadcast(context, params.businessId, body),
  ),
];
