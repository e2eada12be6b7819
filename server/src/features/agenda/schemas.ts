import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantOutputSchema,
} from '../../http/schemas.ts';
import { panelBookingSchema } from '../bookings/panel-schemas.ts';
import { resourceKindSchema } from '../businesses/business-type.ts';
import { createPeriodSchema } from '../reports/period.ts';

const MAX_AGENDA_DAYS = 31;

export const agendaQuerySchema = createPeriodSchema(MAX_AGENDA_DAYS);

const timeRangeSchema = z
  .object({ start: instantOutputSchema, end: instantOutputSchema })
  .meta({ id: 'TimeRange' });

const closedRangeSchema = z
  .object({
    ...timeRangeSchema.shape,
    kind: z.enum(['closure', 'break', 'off_shift']),
    label: z
      .string()
      .describe("The closure's reason or the break's label; may be empty."),
  })
  .meta({ id: 'ClosedRange' });

const agendaResourceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: resourceKindSchema,
    isActive: z
      .boolean()
      .describe('False when it is listed only because it has bookings.'),
    closedRanges: z
      .array(closedRangeSchema)
      .describe('Within the opening, in order, without overlaps.'),
  })
  .meta({ id: 'AgendaResource' });

const agendaDaySchema = z
  .object({
    date: dateSchema,
    opening: z
      .union([timeRangeSchema, z.null()])
      .describe('Null on a closed weekday. Bookings may lie outside it.'),
    isClosed: z.boolean().describe('No resource has an open minute.'),
    resources: z.array(agendaResourceSchema),
    bookings: z
      .array(panelBookingSchema)
      .describe('In order of start, without cancelled bookings.'),
  })
  .meta({ id: 'AgendaDay' });

export const agendaSchema = z
  .object({
    days: z.array(agendaDaySchema),
    currentDate: dateSchema.describe(
      'Today, or yesterday while its opening runs past midnight.',
    ),
    slotStepMin: z.int(),
    utcOffsetMin: z.int(),
  })
  .meta({ id: 'Agenda' });

export type AgendaQuery = z.infer<typeof agendaQuerySchema>;
export type ClosedRangeKind = z.infer<typeof closedRangeSchema>['kind'];
export type AgendaDay = z.infer<typeof agendaDaySchema>;
export type AgendaResponse = z.infer<typeof agendaSchema>;
