import type { AgendaDay, AgendaResource } from '@/services/api/generated';

/** Every resource that appears on at least one of the days. */
export function listResources(days: AgendaDay[]): AgendaResource[] {
  const resources = days.flatMap((day) => day.resources);
  return [...new Map(resources.map((item) => [item.id, item])).values()];
}

export function filterDayByResource(
  day: AgendaDay,
  resourceId: string,
): AgendaDay {
  return {
    ...day,
    resources: day.resources.filter(({ id }) => id === resourceId),
    bookings: day.bookings.filter((item) => item.resourceId === resourceId),
  };
}

export function countBookings(days: AgendaDay[]): number {
  return days.reduce((count, day) => count + day.bookings.length, 0);
}
