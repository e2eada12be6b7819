import { z } from 'zod';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from './errors.ts';
import { idSchema, instantOutputSchema } from './schemas.ts';

const errorCodes = Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[];

const affectedBookingSchema = z
  .object({
    id: idSchema,
    start: instantOutputSchema,
    end: instantOutputSchema,
    customerName: z.string(),
    resourceName: z.string(),
  })
  .meta({ id: 'AffectedBooking' });

export const bookingWarningSchema = z
  .enum(['outside_hours', 'in_closure', 'over_customer_limit'])
  .meta({ id: 'BookingWarning' });

export const errorSchema = z
  .object({
    code: z.enum(errorCodes).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fieldErrors: z
      .record(z.string(), z.string())
      .optional()
      .describe('With validation_failed: the reason per field.'),
    retryAfterSec: z.int().optional().describe('With every 429.'),
    remainingAttemptCount: z.int().optional().describe('With invalid_code.'),
    totalKurus: z.int().optional().describe('With price_changed.'),
    warnings: z
      .array(bookingWarningSchema)
      .optional()
      .describe('With booking_has_warnings.'),
    affectedBookings: z
      .array(affectedBookingSchema)
      .optional()
      .describe('With bookings_affected.'),
  })
  .meta({ id: 'ErrorBody' });
