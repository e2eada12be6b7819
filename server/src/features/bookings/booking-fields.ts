import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantOutputSchema,
} from '../../http/schemas.ts';
import { getUtcOffsetMin, toIsoInstant } from '../../utils/local-time.ts';
import type { BookingRow } from './booking-columns.ts';

export const bookingStatusSchema = z
  .enum(['confirmed', 'cancelled', 'completed', 'noshow'])
  .meta({ id: 'BookingStatus' });

export const bookedServiceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    durationMin: z.int(),
    priceKurus: z.int(),
  })
  .meta({ id: 'BookedService' });

/** The fields that the customer's and the panel's view of a booking share. */
export const bookingFieldsSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  resourceId: idSchema,
  resourceName: z.string(),
  customerId: idSchema,
  customerName: z.string().describe('Empty when no name was given.'),
  customerPhone: z.string().nullable(),
  serviceIds: z.array(idSchema),
  services: z.array(bookedServiceSchema),
  start: instantOutputSchema,
  end: instantOutputSchema,
  businessDate: dateSchema,
  utcOffsetMin: z.int(),
  totalKurus: z
    .int()
    .describe('Differs from the sum of the services when staff set a price.'),
  status: bookingStatusSchema,
  source: z.enum(['app', 'manual']).meta({ id: 'BookingSource' }),
  seriesId: idSchema.nullable(),
  createdBy: idSchema.nullable(),
  cancelledBy: idSchema.nullable(),
  createdAt: instantOutputSchema,
});

export interface BookingFieldsRow extends BookingRow {
  resourceName: string;
  customerName: string;
  customerPhone: string | null;
}

export function toBookingFields(
  row: BookingFieldsRow,
): z.infer<typeof bookingFieldsSchema> {
  return {
    id: row.id,
    businessId: row.businessId,
    resourceId: row.resourceId,
    resourceName: row.resourceName,
    customerId: row.customerId,
    customerName: row.customerName,
    customerPhone: row.customerPhone,
    serviceIds: row.services.map(({ id }) => id),
    services: row.services,
    start: toIsoInstant(row.startAt.getTime()),
    end: toIsoInstant(row.endAt.getTime()),
    businessDate: row.businessDate,
    utcOffsetMin: getUtcOffsetMin(row.startAt.getTime()),
    totalKurus: row.totalKurus,
    status: row.status,
    source: row.source,
    seriesId: row.seriesId,
    createdBy: row.createdBy,
    cancelledBy: row.cancelledBy,
    createdAt: toIsoInstant(row.createdAt.getTime()),
  };
}
