import { z } from 'zod';
import {
  businessParamsSchema,
  createTextSchema,
  dateSchema,
  exactInstantInputSchema,
  hasUniqueItems,
  idSchema,
  instantOutputSchema,
  timeOfDaySchema,
  weekdaySchema,
} from '../../http/schemas.ts';
import { DAY_MIN, getSpanMin, parseTimeOfDay } from '../../utils/local-time.ts';
import type { DayHours } from '../availability/schedule.ts';
import { dayHoursSchema } from '../availability/schemas.ts';

const MAX_BREAK_COUNT = 14;

const dayHoursInputSchema = z
  .object({
    day: weekdaySchema,
    open: timeOfDaySchema.nullish(),
    close: timeOfDaySchema.nullish(),
  })
  .refine(({ open, close }) => open || !close, {
    path: ['open'],
    error: 'is required with close',
  })
  .refine(({ open, close }) => close || !open, {
    path: ['close'],
    error: 'is required with open',
  })
  .meta({ id: 'DayHoursInput' });

type DayHoursInput = z.infer<typeof dayHoursInputSchema>;

function isOpenDay(hours: DayHoursInput): hours is DayHours {
  return Boolean(hours.open && hours.close);
}

function runsIntoNextOpening(hours: DayHours, week: DayHours[]): boolean {
  const next = week.find(({ day }) => day === (hours.day + 1) % 7);
  const closeMin =
    parseTimeOfDay(hours.open) + getSpanMin(hours.open, hours.close);
  return !!next && closeMin > DAY_MIN + parseTimeOfDay(next.open);
}

/** Parsed to the open days, in order. */
export const weeklyHoursInputSchema = z
  .array(dayHoursInputSchema)
  .max(7)
  .refine(
    (week) => hasUniqueItems(week.map(({ day }) => day)),
    'must not repeat a day',
  )
  .superRefine((week, context) => {
    const openDays = week.filter(isOpenDay);
    for (const hours of openDays) {
      if (!runsIntoNextOpening(hours, openDays)) continue;
      context.addIssue({
        code: 'custom',
        path: [week.indexOf(hours), 'close'],
        message: "must not be after the next day's open",
      });
    }
  })
  .describe(
    'A day that is absent, or has no open and close, is closed. A close at or before open is on the next day.',
  )
  .transform((week) =>
    week.filter(isOpenDay).toSorted((left, right) => left.day - right.day),
  );

export const businessHoursInputSchema = z.object({
  weeklyHours: weeklyHoursInputSchema,
});

export const businessHoursSchema = z
  .object({ weeklyHours: z.array(dayHoursSchema) })
  .meta({ id: 'BusinessHours' });

export const weekdaysSchema = z
  .array(weekdaySchema)
  .min(1)
  .refine(hasUniqueItems, 'must not repeat a day');

const recurringBreakSchema = z
  .object({
    weekdays: weekdaysSchema,
    startTime: timeOfDaySchema,
    endTime: timeOfDaySchema,
    label: createTextSchema({ min: 0, max: 40 }),
  })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'must differ from startTime',
  })
  .meta({ id: 'RecurringBreak' });

export const resourceHoursSchema = z.object({
  weeklyHours: z
    .union([z.array(dayHoursSchema), z.null()])
    .describe("Null follows the business's hours."),
  breaks: z.array(recurringBreakSchema).max(MAX_BREAK_COUNT),
});

export const resourceHoursInputSchema = resourceHoursSchema.extend({
  weeklyHours: z
    .union([weeklyHoursInputSchema, z.null()])
    .describe("Null follows the business's hours."),
});

export type ResourceHours = z.infer<typeof resourceHoursSchema>;

export const closureParamsSchema = businessParamsSchema.extend({
  closureId: idSchema,
});

export const createClosureSchema = z
  .object({
    resourceId: idSchema
      .nullish()
      .describe('Absent closes the whole business.'),
    reason: createTextSchema({ min: 0, max: 100 }).optional(),
    start: exactInstantInputSchema.optional(),
    end: exactInstantInputSchema.optional(),
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
  })
  .describe(
    'Either start and end, or startDate and endDate for whole business dates.',
  );

export type CreateClosureInput = z.infer<typeof createClosureSchema>;

export const closureSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    resourceId: idSchema.nullable(),
    resourceName: z.string().nullable(),
    start: instantOutputSchema,
    end: instantOutputSchema,
    startDate: dateSchema.nullable().describe('Set for a holiday.'),
    endDate: dateSchema.nullable().describe('Inclusive.'),
    reason: z.string(),
    utcOffsetMin: z.int(),
  })
  .meta({ id: 'Closure' });

export type ClosureResponse = z.infer<typeof closureSchema>;
