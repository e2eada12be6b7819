import { z } from 'zod';
import {
  businessParamsSchema,
  dateSchema,
  idSchema,
  instantOutputSchema,
  kurusSchema,
  serviceIdsSchema,
  timeOfDaySchema,
  weekdaySchema,
} from '../../http/schemas.ts';
import {
  customerInputSchema,
  panelBookingSchema,
} from '../bookings/panel-schemas.ts';
import type { SeriesListRow } from './repository.ts';

export const seriesParamsSchema = businessParamsSchema.extend({
  seriesId: idSchema,
});

export const seriesPatternSchema = z.object({
  resourceId: idSchema,
  serviceIds: serviceIdsSchema,
  weekday: weekdaySchema,
  startTime: timeOfDaySchema.describe(
    "On the weekday's opening, so 00:30 on a Friday that closes at 02:00 is Saturday 00:30.",
  ),
  startDate: dateSchema.optional().describe('Defaults to today.'),
  endDate: dateSchema.nullish().describe('When omitted, open-ended.'),
  agreedPriceKurus: kurusSchema
    .nullish()
    .describe('The total of each week; when omitted, the catalog price.'),
});

export const createSeriesSchema = z
  .object({
    ...seriesPatternSchema.shape,
    ...customerInputSchema.shape,
    skipConflicts: z
      .boolean()
      .optional()
      .describe('Books the free weeks instead of answering series_conflict.'),
  })
  .refine(
    (input) => input.customerId ?? input.customerName ?? input.customerPhone,
    {
      path: ['customerName'],
      error: 'is required without customerId and customerPhone',
    },
  );

const seriesConflictSchema = z
  .enum(['slot_taken', 'outside_hours', 'in_closure'])
  .meta({ id: 'SeriesConflict' });

export const seriesPreviewSchema = z
  .object({
    occurrences: z
      .array(
        z
          .object({
            date: dateSchema,
            start: instantOutputSchema,
            end: instantOutputSchema,
            totalKurus: z.int(),
            conflict: z.union([seriesConflictSchema, z.null()]),
          })
          .meta({ id: 'SeriesOccurrence' }),
      )
      .describe('The weeks up to the horizon.'),
    conflictCount: z.int(),
  })
  .meta({ id: 'SeriesPreview' });

export const seriesSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    resourceId: idSchema,
    resourceName: z.string(),
    customerId: idSchema,
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    serviceIds: z.array(idSchema),
    serviceNames: z.array(z.string()),
    weekday: weekdaySchema,
    startTime: timeOfDaySchema,
    agreedPriceKurus: z.int().nullable(),
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    nextStart: instantOutputSchema.nullable(),
    endedAt: instantOutputSchema.nullable(),
  })
  .meta({ id: 'Series' });

export const seriesDetailSchema = z
  .object({
    ...seriesSchema.shape,
    bookings: z
      .array(panelBookingSchema)
      .describe(
        'The occurrences that have not started, skipped ones included. Cancel one to skip its week.',
      ),
  })
  .meta({ id: 'SeriesDetail' });

export type SeriesKey = z.infer<typeof seriesParamsSchema>;
export type SeriesPattern = z.infer<typeof seriesPatternSchema>;
export type SeriesInput = z.infer<typeof createSeriesSchema>;
export type SeriesConflict = z.infer<typeof seriesConflictSchema>;
export type SeriesPreview = z.infer<typeof seriesPreviewSchema>;
export type SeriesResponse = z.infer<typeof seriesSchema>;
export type SeriesDetail = z.infer<typeof seriesDetailSchema>;

export function toSeriesResponse(row: SeriesListRow): SeriesResponse {
  return {
    id: row.id,
    businessId: row.businessId,
    resourceId: row.resourceId,
    resourceName: row.resourceName,
    customerId: row.customerId,
    customerName: row.customerName,
    customerPhone: row.customerPhone,
    serviceIds: row.serviceIds,
    serviceNames: row.serviceNames,
    weekday: row.weekday,
    startTime: row.startTime,
    agreedPriceKurus: row.agreedPriceKurus,
    startDate: row.startDate,
    endDate: row.endDate,
    nextStart: row.nextStartAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
  };
}
