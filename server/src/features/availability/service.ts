import type { AppContext } from '../../context.ts';
import { getOccupancy, getSchedule } from './repository.ts';
import { toDaySlotsResponse, type DaySlotsResponse } from './schemas.ts';
import { resolveSelection } from './selection.ts';
import { generateSlots, listBookableDates } from './slots.ts';

interface AvailabilityRequest {
  businessId: string;
  serviceIds: string[];
  resourceId?: string;
  /** Limits the result to one date; otherwise it covers every bookable date. */
  date?: string;
}

export async function listDaySlots(
  { db, clock }: AppContext,
  { businessId, serviceIds, resourceId, date }: AvailabilityRequest,
): Promise<DaySlotsResponse[]> {
  const nowMs = clock.now().getTime();
  const schedule = await getSchedule(db, businessId);
  const selection = resolveSelection(schedule, serviceIds, resourceId);
  const dates = date ? [date] : listBookableDates(schedule, nowMs);
  const occupancy = await getOccupancy(db, {
    businessId,
    from: dates[0] as string,
    to: dates.at(-1) as string,
  });
  const query = { schedule, selection, occupancy, earliestStartMs: nowMs };
  return dates.map((day) => toDaySlotsResponse(day, generateSlots(query, day)));
}
