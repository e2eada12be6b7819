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
