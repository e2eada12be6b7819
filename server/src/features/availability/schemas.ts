import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantOutputSchema,
  serviceIdsQuerySchema,
  timeOfDaySchema,
  weekdaySchema,
} from '../../http/schemas.ts';
import type { DaySlots } from './slots.ts';

export const dayHoursSchema = z
  .object({ day: weekdaySchema, open: timeOfDaySchema, close: timeOfDaySchema })
  .meta({ id: 'DayHours' });

export const selectionQuerySchema = z.object({
  serviceIds: serviceIdsQuerySchema,
  resourceId: idSchema.optional(),
  bookingId: idSchema
    .optional()
    .describe(
      "The caller's booking that is being moved; its own time counts as free.",
    ),
});

const slotSchema = z
  .object({
    start: instantOutputSchema,
    end: instantOutputSchema,
    status: z.enum(['free', 'taken']),
    totalKurus: z.int(),
  })
  .meta({ id: 'Slot' });

export const daySlotsSchema = z
  .object({
    date: dateSchema,
    isClosed: z.boolean(),
    slots: z.array(slotSchema),
  })
  .meta({ id: 'DaySlots' });

export type DaySlotsResponse = z.infer<typeof daySlotsSchema>;

export function toDaySlotsResponse(
  date: string,
  { isClosed, slots }: DaySlots,
): DaySlotsResponse {
  return {
    date,
    isClosed,
    slots: slots.map(({ start, end, freeResourceId, totalKurus }) => ({
      start: new Date(start).toISOString(),
      end: new Date(end).toISOString(),
      status: freeResourceId ? 'free' : 'taken',
      totalKurus,
    })),
  };
}
