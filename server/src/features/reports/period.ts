import { z } from 'zod';
import { dateSchema } from '../../http/schemas.ts';
import { countDates } from '../../utils/local-time.ts';

/** Inclusive business dates. */
export interface Period {
  from: string;
  to: string;
}

export function createPeriodSchema(
  maxDayCount: number,
): z.ZodObject<Record<keyof Period, typeof dateSchema>> {
  return z
    .object({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => from <= to, {
      path: ['to'],
      error: 'must not be before from',
    })
    .refine(({ from, to }) => countDates(from, to) <= maxDayCount, {
      path: ['to'],
      error: `must give a period of at most ${maxDayCount} days`,
    });
}
