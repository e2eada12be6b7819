import type { AppContext } from '../../context.ts';
import { getUtcOffsetMin, listDates } from '../../utils/local-time.ts';
import { toIsoRange } from '../../utils/time-range.ts';
import {
  getBusinessDate,
  getOpeningRange,
  getResourceVersion,
  isBusinessClosed,
} from '../availability/opening-hours.ts';
import { resolveSchedule } from '../availability/schedule-cache.ts';
import type { Closure, Schedule } from '../availability/schedule.ts';
import { toPanelBookingResponse } from '../bookings/panel-schemas.ts';
import type { PanelBookingRow } from '../bookings/repository.ts';
import { listClosedRanges } from './closed-ranges.ts';
import { getAgendaData } from './repository.ts';
import type { AgendaDay, AgendaQuery, AgendaResponse } from './schemas.ts';

export async function getAgenda(
  { db, clock }: AppContext,
  businessId: string,
  query: AgendaQuery,
): Promise<AgendaResponse> {
  const nowMs = clock.now().getTime();
  const { closures, bookings, ...scheduleKey } = await getAgendaData(
    db,
    businessId,
    query,
  );
  const schedule = await resolveSchedule(db, scheduleKey);
  return {
    days: listDates(query.from, query.to).map((date) =>
      createAgendaDay(
        schedule,
        date,
        closures,
        bookings.filter(({ businessDate }) => businessDate === date),
      ),
    ),
    currentDate: getBusinessDate(schedule, nowMs),
    slotStepMin: schedule.slotStepMin,
    utcOffsetMin: getUtcOffsetMin(nowMs),
  };
}

function createAgendaDay(
  schedule: Schedule,
  date: string,
  closures: Closure[],
  bookings: PanelBookingRow[],
): AgendaDay {
  const opening = getOpeningRange(schedule, date);
  const bookedResourceIds = new Set(bookings.map((row) => row.resourceId));
  const resources = schedule.resources
    .map((resource) => ({
      id: resource.id,
      name: resource.name,
      kind: resource.kind,
      isActive: getResourceVersion(resource, date)?.active ?? false,
      closedRanges: listClosedRanges(schedule, resource, date, closures).map(
        (range) => ({ ...range, ...toIsoRange(range) }),
      ),
    }))
    .filter(({ id, isActive }) => isActive || bookedResourceIds.has(id));
  return {
    date,
    opening: opening && toIsoRange(opening),
    isClosed: isBusinessClosed(schedule, date, closures),
    resources,
    bookings: bookings.map(toPanelBookingResponse),
  };
}
