import { z } from 'zod';
import { bookingWarningSchema } from '../../http/error-schema.ts';
import {
  businessParamsSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  instantOutputSchema,
  kurusSchema,
  nameSchema,
  phoneSchema,
  serviceIdsQuerySchema,
  serviceIdsSchema,
} from '../../http/schemas.ts';
import {
  bookedServiceSchema,
  bookingFieldsSchema,
  bookingStatusSchema,
  toBookingFields,
} from './booking-fields.ts';
import type { PanelBookingRow } from './repository.ts';

export const panelBookingParamsSchema = businessParamsSchema.extend({
  bookingId: idSchema,
});

/** Names a known customer by id or phone, or a new one. With no id and no phone, a walk-in. */
export const customerInputSchema = z.object({
  customerId: idSchema
    .optional()
    .describe('Takes precedence over customerName and customerPhone.'),
  customerName: nameSchema.optional(),
  customerPhone: phoneSchema.optional(),
});

const ignoreWarningsSchema = z
  .boolean()
  .optional()
  .describe('Saves despite the warnings of booking_has_warnings.');

export const createPanelBookingSchema = customerInputSchema.extend({
  serviceIds: serviceIdsSchema,
  resourceId: idSchema,
  start: instantInputSchema,
  ignoreWarnings: ignoreWarningsSchema,
});

export const updatePanelBookingSchema = z
  .object({
    status: bookingStatusSchema.optional(),
    start: instantInputSchema.optional(),
    resourceId: idSchema.optional(),
    serviceIds: serviceIdsSchema.optional(),
    totalKurus: kurusSchema.optional().describe('Sets the final price.'),
    expectedTotalKurus: kurusSchema
      .optional()
      .describe('A change that results in another total gets price_changed.'),
    ignoreWarnings: ignoreWarningsSchema,
  })
  .refine(
    ({ status, start, resourceId, serviceIds, totalKurus }) =>
      status !== 'cancelled' ||
      (start ?? resourceId ?? serviceIds ?? totalKurus) === undefined,
    { path: ['status'], error: 'cancelled must be the only change' },
  );

export const quoteQuerySchema = z.object({
  serviceIds: serviceIdsQuerySchema,
  resourceId: idSchema,
  start: instantInputSchema,
  bookingId: idSchema.optional().describe('The booking that is being changed.'),
  customerId: idSchema
    .optional()
    .describe("Checks a new booking against this customer's limit."),
});

export const quoteSchema = z
  .object({
    start: instantOutputSchema,
    end: instantOutputSchema,
    businessDate: dateSchema,
    services: z.array(bookedServiceSchema),
    totalKurus: z.int(),
    isTaken: z.boolean(),
    warnings: z.array(bookingWarningSchema),
  })
  .meta({ id: 'Quote' });

export const panelBookingSchema = bookingFieldsSchema
  .extend({ isCustomerBlocked: z.boolean() })
  .meta({ id: 'PanelBooking' });

export const panelBookingDetailSchema = z
  .object({
    ...panelBookingSchema.shape,
    visitCount: z.int().describe("The customer's completed bookings."),
    noShowCount: z.int(),
    allowedStatuses: z
      .array(bookingStatusSchema)
      .describe('The other statuses that the caller can set now.'),
    isEditable: z
      .boolean()
      .describe('Whether the caller can change time, services and price.'),
  })
  .meta({ id: 'PanelBookingDetail' });

export type CustomerInput = z.infer<typeof customerInputSchema>;
export type PanelBookingInput = z.infer<typeof createPanelBookingSchema>;
export type PanelBookingUpdate = z.infer<typeof updatePanelBookingSchema>;
export type QuoteInput = z.infer<typeof quoteQuerySchema>;
export type QuoteResponse = z.infer<typeof quoteSchema>;
export type PanelBookingResponse = z.infer<typeof panelBookingSchema>;
export type PanelBookingDetail = z.infer<typeof panelBookingDetailSchema>;

export function toPanelBookingResponse(
  row: PanelBookingRow,
): PanelBookingResponse {
  // A spread would copy every field of each booking of an agenda.
  return Object.assign(toBookingFields(row), {
    isCustomerBlocked: row.isCustomerBlocked,
  });
}
