import type { AppContext } from '../../context.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { toIsoInstant } from '../../utils/local-time.ts';
import { resolveSchedules } from '../availability/schedule-cache.ts';
import type { Schedule } from '../availability/schedule.ts';
import { toBusinessSummary } from '../businesses/summary.ts';
import { listBookableServices, listPricesKurus } from '../catalog/catalog.ts';
import { findNextFreeStarts } from './next-free-slots.ts';
import { findListedBusinesses } from './repository.ts';
import type { BusinessCard, DiscoverQuery } from './schemas.ts';

export async function listBusinesses(
  { db, clock }: AppContext,
  userId: string,
  query: DiscoverQuery,
): Promise<Page<BusinessCard>> {
  const nowMs = clock.now().getTime();
  const page = createPage(
    await findListedBusinesses(db, userId, query),
    (row) => row,
    ({ isFavorite, chordLength, name, id }) => ({
      isFavorite,
      chordLength,
      name,
      id,
    }),
  );
  const schedules = await resolveSchedules(
    db,
    page.items.map(({ id, scheduleVersion }) => ({
      businessId: id,
      scheduleVersion,
    })),
  );
  const startMsByBusinessId = await findNextFreeStarts(db, schedules, nowMs);

  const items = page.items.map((row) => {
    const schedule = schedules.find(({ businessId }) => businessId === row.id);
    const startMs = startMsByBusinessId.get(row.id);
    return {
      ...toBusinessSummary(row, nowMs),
      lowestPriceKurus: schedule ? getLowestPriceKurus(schedule) : null,
      nextFreeSlotStart: startMs ? toIsoInstant(startMs) : null,
    };
  });
  return { items, nextCursor: page.nextCursor };
}

function getLowestPriceKurus(schedule: Schedule): number | null {
  const prices = listBookableServices(schedule).flatMap(listPricesKurus);
  return prices.length > 0 ? Math.min(...prices) : null;
}
