import { z } from 'zod';
import { createCursorSchema } from '../../http/pagination.ts';
import {
  idSchema,
  instantInputSchema,
  instantOutputSchema,
  kurusSchema,
  serviceIdsSchema,
} from '../../http/schemas.ts';
import { businessTypeSchema } from '../businesses/business-type.ts';
import { getPhotoUrl } from '../businesses/photo-url.ts';
import { bookingFieldsSchema, toBookingFields } from './booking-fields.ts';
import { getCancelDeadline } from './booking-values.ts';
import type { UserBookingRow } from './user-repository.ts';

export const bookingParamsSchema = z.object({ bookingId: idSchema });

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(200)
    .optional()
    .describe('A repeat of a successful request returns the same booking.'),
});

const expectedTotalSchema = kurusSchema
  .optional()
  .describe('The total that the user saw; any other total gets price_changed.');

export const slotInputSchema = z.object({
  businessId: idSchema,
  serviceIds: serviceIdsSchema,
  resourceId: idSchema.nullish().describe('When omitted, any resource.'),
  start: instantInputSchema,
});

export const createBookingSchema = slotInputSchema.extend({
  expectedTotalKurus: expectedTotalSchema,
});

export const rescheduleBookingSchema = z.object({
  start: instantInputSchema,
  resourceId: idSchema
    .nullish()
    .describe('When omitted, the current resource if it is free, else any.'),
  expectedTotalKurus: expectedTotalSchema,
});

export const bookingsQuerySchema = z.object({
  period: z
    .enum(['upcoming', 'past'])
    .meta({ id: 'BookingPeriod' })
    .default('upcoming'),
  cursor: createCursorSchema(z.tuple([instantInputSchema, idSchema])),
});

export const bookingSchema = bookingFieldsSchema
  .extend({
    cancelDeadline: instantOutputSchema.describe(
      'The last instant at which the customer can cancel or reschedule.',
    ),
    business: z
      .object({
        id: idSchema,
        name: z.string(),
        type: businessTypeSchema,
        phone: z.string(),
        address: z.string(),
        district: z.string(),
        lat: z.number(),
        lng: z.number(),
        photoUrl: z.string().nullable(),
      })
      .meta({ id: 'BookingBusiness' }),
  })
  .meta({ id: 'Booking' });

export type SlotInput = z.infer<typeof slotInputSchema>;
export type BookingInput = z.infer<typeof createBookingSchema>;
export type RescheduleInput = z.infer<typeof rescheduleBookingSchema>;
export type BookingsQuery = z.infer<typeof bookingsQuerySchema>;
export type BookingResponse = z.infer<typeof bookingSchema>;

export function toBookingResponse(row: UserBookingRow): BookingResponse {
  return Object.assign(toBookingFields(row), {
    cancelDeadline: getCancelDeadline(
      row.startAt,
      row.cancelCutoffMin,
    ).toISOString(),
    business: {
      id: row.businessId,
      name: row.businessName,
      type: row.businessType,
      phone: row.businessPhone,
      address: row.address,
      district: row.district,
      lat: row.lat,
      lng: row.lng,
      photoUrl: getPhotoUrl(row.photoId),
    },
  });
}
