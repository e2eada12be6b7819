import { defineRoute, type Route } from '../../http/define-route.ts';
import { slotInputSchema } from '../bookings/schemas.ts';
import { alertListSchema, alertParamsSchema, alertSchema } from './schemas.ts';
import { createAlert, deleteAlert, listAlerts } from './service.ts';

export const alertRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createAlert',
      method: 'post',
      path: '/alerts',
      summary: 'Set an alert on a taken slot',
      access: 'user',
      body: slotInputSchema,
      response: alertSchema,
      status: 201,
      errorCodes: [
        'not_found',
        'slot_free',
        'slot_unavailable',
        'slot_already_held',
        'alert_exists',
        'alert_limit_reached',
      ],
    },
    ({ context, user, body }) => createAlert(context, user.id, body),
  ),
  defineRoute(
    {
      operationId: 'listAlerts',
      method: 'get',
      path: '/alerts',
      summary: "List the caller's active alerts",
      access: 'user',
      response: alertListSchema,
    },
    ({ context, user }) => listAlerts(context, user.id),
  ),
  defineRoute(
    {
      operationId: 'deleteAlert',
      method: 'delete',
      path: '/alerts/:alertId',
      summary: 'Delete an alert',
      access: 'user',
      params: alertParamsSchema,
    },
    ({ context, user, params }) =>
      deleteAlert(context, user.id, params.alertId),
  ),
];
