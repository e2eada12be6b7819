import type { AppContext } from '../../context.ts';
import { DAY_MS } from '../../utils/local-time.ts';
import { getBusinessDate } from '../availability/opening-hours.ts';
import { getSchedule } from '../availability/schedule-cache.ts';
import {
  listActiveResources,
  listBookableServices,
  listPricesKurus,
} from '../catalog/catalog.ts';
import { listClosureRanges } from '../hours/repository.ts';
import { getCurrentWeeklyHours } from '../hours/versions.ts';
import type { Origin } from './location.ts';
import { getOpenState } from './open-state.ts';
import { getBusinessRow } from './repository.ts';
import type { BusinessResponse } from './schemas.ts';
import { toBusinessSummary } from './summary.ts';

export async function getBusiness(
  { db, clock }: AppContext,
  businessId: string,
  userId: string,
  origin?: Origin,
): Promise<BusinessResponse> {
  const nowMs = clock.now().getTime();
  const [row, schedule, closures] = await Promise.all([
    getBusinessRow(db, businessId, userId, origin),
    getSchedule(db, businessId),
    // Yesterday's holiday also covers the hours past midnight.
    listClosureRanges(db, businessId, new Date(nowMs - DAY_MS)),
  ]);

  return {
    ...toBusinessSummary(row, nowMs),
    phone: row.phone,
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    slotStepMin: row.slotStepMin,
    cancelCutoffMin: row.cancelCutoffMin,
    createdAt: row.createdAt.toISOString(),
    businessDate: getBusinessDate(schedule, nowMs),
    isListed: row.isListed,
    openState: getOpenState(schedule, closures, nowMs),
    weeklyHours: getCurrentWeeklyHours(schedule),
    resources: listActiveResources(schedule).map(({ id, name, kind }) => ({
      id,
      name,
      kind,
    })),
    services: listBookableServices(schedule).map((service) => ({
      id: service.id,
      name: service.name,
      durationMin: service.durationMin,
      priceKurus: service.priceKurus,
      minPriceKurus: Math.min(...listPricesKurus(service)),
      maxPriceKurus: Math.max(...listPricesKurus(service)),
      resourceIds: service.resourceIds,
    })),
  };
}
