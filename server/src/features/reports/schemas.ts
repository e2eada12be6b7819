import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/schemas.ts';
import { createPeriodSchema } from './period.ts';

const MAX_PERIOD_DAYS = 366;

export const periodQuerySchema = createPeriodSchema(MAX_PERIOD_DAYS);

const dailyTotalSchema = z
  .object({ date: dateSchema, revenueKurus: z.int(), bookingCount: z.int() })
  .meta({ id: 'DailyTotal' });

const topServiceSchema = z
  .object({
    serviceId: idSchema,
    name: z.string(),
    bookingCount: z.int().describe('Completed bookings.'),
    revenueKurus: z.int(),
  })
  .meta({ id: 'TopService' });

export const reportSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    revenueKurus: z.int().describe('The total of the completed bookings.'),
    previousRevenueKurus: z
      .int()
      .describe('Of the equally long period that ends the day before from.'),
    revenueChangePercent: z
      .number()
      .nullable()
      .describe('Null when the previous period had no revenue.'),
    bookingCount: z.int().describe('Bookings that are not cancelled.'),
    noShowCount: z.int(),
    cancelledCount: z.int(),
    occupancyPercent: z
      .number()
      .nullable()
      .describe('Null when the period has no open minute.'),
    dailyTotals: z.array(dailyTotalSchema).describe('One for each date.'),
    topServices: z.array(topServiceSchema).describe('By revenue.'),
  })
  .meta({ id: 'Report' });

export type TopService = z.infer<typeof topServiceSchema>;
export type ReportResponse = z.infer<typeof reportSchema>;
