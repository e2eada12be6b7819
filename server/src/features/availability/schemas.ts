import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantOutputSchema,
  serviceIdsQuerySchema,
  timeOfDaySchema,
  weekdaySchema,
} from '../../http/schemas.ts';
import { toIsoInstant } from '../../utils/local-time.ts';
import type { Slot } from './slots.ts';

export const dayHoursSchema = z
  .object({ day: weekdaySchema, open: timeOfDaySchema, close: timeOfDaySchema })
  .meta({ id: 'DayHours' });

export const selectionQuerySchema = z.object({
  serviceIds: serviceIdsQuerySchema,
  resourceId: idSchema.optional(),
  bookingId: idSchema
    .optional()
    .describe('The booking that is being moved; its own time counts as free.'),
});

const slotSchema = z
  .object({
    start: instantOutputSchema,
    end: instantOutputSchema,
    status: z.enum(['free', 'taken']),
    totalKurus: z.int(),
    servicePricesKurus: z
      .array(z.int())
      .describe('The price of each service, in the order of serviceIds.'),
  })
  .meta({ id: 'Slot' });

const daySlotsSchema = z
  .object({
    date: dateSchema,
    isClosed: z.boolean(),
    slots: z.array(slotSchema),
  })
  .meta({ id: 'DaySlots' });

const gridSettingsShape = {
  cancelCutoffMin: z
    .int()
    .describe(
      "A booking's cancellation deadline is this long before its start.",
    ),
  utcOffsetMin: z.int(),
};

export const slotGridSchema = z
  .object({ ...daySlotsSchema.shape, ...gridSettingsShape })
  .meta({ id: 'SlotGrid' });

export const availabilitySchema = z
  .object({
    items: z.array(daySlotsSchema),
    nextCursor: z.null(),
    ...gridSettingsShape,
  })
  .meta({ id: 'Availability' });

const panelSlotSchema = z
  .object({
    ...slotSchema.shape,
    resourceId: idSchema
      .nullable()
      .describe('The first free qualified resource; null when taken.'),
    isPast: z.boolean(),
  })
  .meta({ id: 'PanelSlot' });

export const panelSlotGridSchema = z
  .object({
    ...daySlotsSchema.shape,
    slots: z.array(panelSlotSchema),
    utcOffsetMin: z.int(),
    horizonDate: dateSchema.describe('The last date that staff can book.'),
  })
  .meta({ id: 'PanelSlotGrid' });

export type SelectionQuery = z.infer<typeof selectionQuerySchema>;
export type SlotGridResponse = z.infer<typeof slotGridSchema>;
export type AvailabilityResponse = z.infer<typeof availabilitySchema>;
export type PanelSlotGridResponse = z.infer<typeof panelSlotGridSchema>;

export function toSlotResponse(slot: Slot): z.infer<typeof slotSchema> {
  return {
    start: toIsoInstant(slot.start),
    end: toIsoInstant(slot.end),
    status: slot.freeResourceId ? 'free' : 'taken',
    totalKurus: slot.totalKurus,
    servicePricesKurus: slot.services.map(({ priceKurus }) => priceKurus),
  };
}
