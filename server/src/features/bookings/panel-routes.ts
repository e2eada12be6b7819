import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema } from '../../http/schemas.ts';
import {
  createPanelBookingSchema,
  panelBookingDetailSchema,
  panelBookingParamsSchema,
  quoteQuerySchema,
  quoteSchema,
  updatePanelBookingSchema,
} from './panel-schemas.ts';
import {
  createPanelBooking,
  getPanelBooking,
  getPanelQuote,
} from './panel-service.ts';
import { updatePanelBooking } from './update-panel-booking.ts';

export const panelBookingRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'getPanelQuote',
      method: 'get',
      path: '/panel/businesses/:businessId/quote',
      summary: 'Get the end, total and warnings of a booking at any start',
      access: ['bookings'],
      params: businessParamsSchema,
      query: quoteQuerySchema,
      response: quoteSchema,
      errorCodes: ['booking_too_far_ahead'],
    },
    ({ context, params, query }) =>
      getPanelQuote(context, params.businessId, query),
  ),
  defineRoute(
    {
      operationId: 'createPanelBooking',
      method: 'post',
      path: '/panel/businesses/:businessId/bookings',
      summary: 'Add a manual booking',
      access: ['bookings'],
      params: businessParamsSchema,
      body: createPanelBookingSchema,
      response: panelBookingDetailSchema,
      status: 201,
      errorCodes: [
        'slot_taken',
        'booking_has_warnings',
        'booking_too_far_ahead',
      ],
    },
    async ({ context, user, member, params, body }) => {
      const origin = { ...params, createdBy: user.id };
      const bookingId = await createPanelBooking(context, origin, body);
      return getPanelBooking(context, { ...params, bookingId }, member);
    },
  ),
  defineRoute(
    {
      operationId: 'getPanelBooking',
      method: 'get',
      path: '/panel/businesses/:businessId/bookings/:bookingId',
      summary: "Get a booking with its customer's counts and allowed changes",
      access: ['agenda', 'bookings'],
      params: panelBookingParamsSchema,
      response: panelBookingDetailSchema,
    },
    ({ context, member, params }) => getPanelBooking(context, params, member),
  ),
  defineRoute(
    {
      operationId: 'updatePanelBooking',
      method: 'patch',
      path: '/panel/businesses/:businessId/bookings/:bookingId',
      summary: 'Mark, cancel, move or correct a booking',
      access: ['bookings'],
      params: panelBookingParamsSchema,
      body: updatePanelBookingSchema,
      response: panelBookingDetailSchema,
      errorCodes: [
        'slot_taken',
        'price_changed',
        'booking_has_warnings',
        'booking_too_far_ahead',
        'booking_not_active',
        'status_too_early',
      ],
    },
    async ({ context, user, member, params, body }) => {
      await updatePanelBooking(context, params, user.id, body);
      return getPanelBooking(context, params, member);
    },
  ),
];
