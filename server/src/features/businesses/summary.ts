import { sql } from 'kysely';
import type { BusinessType } from '../../db/tables/businesses.ts';
import { getUtcOffsetMin } from '../../utils/local-time.ts';
import { toDistanceM } from './location.ts';
import { getPhotoUrl } from './photo-url.ts';
import type { BusinessSummary } from './schemas.ts';

export interface BusinessSummaryRow {
  id: string;
  type: BusinessType;
  name: string;
  district: string;
  photoId: string | null;
  isFavorite: boolean;
  chordLength: number | null;
}

/** True for a row of `businesses` that has an open day and a service that an active resource performs. */
export const isListedExpression = sql<boolean>`coalesce((
  select h.weekly_hours <> '[]' and exists (
    select from services s, unnest(s.resource_ids) as performer_id
    where s.business_id = h.business_id and s.archived_at is null and (
      select v.active from resource_versions v
      where v.resource_id = performer_id
      order by v.effective_date desc limit 1
    )
  )
  from hours_versions h where h.business_id = businesses.id
  order by h.effective_date desc limit 1
), false)`;

export function toBusinessSummary(
  row: BusinessSummaryRow,
  nowMs: number,
): BusinessSummary {
  return {
    id: row.id,
    type: row.type,
    name: row.name,
    district: row.district,
    photoUrl: getPhotoUrl(row.photoId),
    isFavorite: row.isFavorite,
    distanceM: toDistanceM(row.chordLength),
    utcOffsetMin: getUtcOffsetMin(nowMs),
  };
}
