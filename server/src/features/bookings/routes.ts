import { defineRoute, type Route } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createBooking } from './create-booking.ts';
import { panelBookingRoutes } from './panel-routes.ts';
import {
  bookingParamsSchema,
  bookingSchema,
  bookingsQuerySchema,
  createBookingSchema,
  idempotencyHeadersSchema,
  rescheduleBookingSchema,
} from './schemas.ts';
import {
  cancelBooking,
  getBooking,
  listBookings,
  rescheduleBooking,
} from './user-service.ts';

export const bookingRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createBooking',
      method: 'post',
      path: '/bookings',
      summary: 'Book a slot',
      access: 'user',
      headers: idempotencyHeadersSchema,
      body: createBookingSchema,
      response: bookingSchema,
      status: 201,
      errorCodes: [
        'not_found',
        'slot_taken',
        'slot_unavailable',
        'price_changed',
        'booking_limit_reached',
        'customer_blocked',
        'idempotency_key_reused',
      ],
    },
    ({ context, user, headers, body }) =>
      createBooking(context, {
        ...body,
        user,
        idempotencyKey: headers['idempotency-key'],
      }),
  ),
  defineRoute(
    {
      operationId: 'listBookings',
      method: 'get',
      path: '/bookings',
      summary: "List the caller's upcoming or past bookings",
      access: 'user',
      query: bookingsQuerySchema,
      response: createPageSchema(bookingSchema),
    },
    ({ context, user, query }) => listBookings(context, user.id, query),
  ),
  defineRoute(
    {
      operationId: 'getBooking',
      method: 'get',
      path: '/bookings/:bookingId',
      summary: "Get one of the caller's bookings",
      access: 'user',
      params: bookingParamsSchema,
      response: bookingSchema,
    },
    ({ context, user, params }) =>
      getBooking(context, user.id, params.bookingId),
  ),
  defineRoute(
    {
      operationId: 'rescheduleBooking',
      method: 'patch',
      path: '/bookings/:bookingId',
      summary: 'Move a booking to another slot',
      access: 'user',
      params: bookingParamsSchema,
      body: rescheduleBookingSchema,
      response: bookingSchema,
      errorCodes: [
        'slot_taken',
        'slot_unavailable',
        'price_changed',
        'cancel_cutoff_passed',
        'booking_not_active',
        'customer_blocked',
      ],
    },
    ({ context, user, params, body }) =>
      rescheduleBooking(context, user.id, params.bookingId, body),
  ),
  defineRoute(
    {
      operationId: 'cancelBooking',
      method: 'delete',
      path: '/bookings/:bookingId',
      summary: 'Cancel a booking',
      access: 'user',
      params: bookingParamsSchema,
      errorCodes: ['cancel_cutoff_passed', 'booking_not_active'],
    },
    ({ context, user, params }) =>
      cancelBooking(context, user.id, params.bookingId),
  ),
  ...panelBookingRoutes,
];
