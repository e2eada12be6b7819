import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_000;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

function parseQueryNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() ? Number(value) : value;
}

/** The caller's position in a query string. */
export const originQuerySchema = z
  .object({
    lat: z.preprocess(parseQueryNumber, latitudeSchema).optional(),
    lng: z.preprocess(parseQueryNumber, longitudeSchema).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'must be given together with lat',
  });

export type Origin = z.infer<typeof originQuerySchema>;

/** The chord from the origin to a row of `businesses` on the unit sphere; null without an origin. */
export function selectChordLength({
  lat,
  lng,
}: Origin): RawBuilder<number | null> {
  // The subquery makes a prepared statement compute the origin once, not for each row.
  return sql`(location <-> (select to_unit_vector(${lat ?? null}, ${lng ?? null})))`;
}

/** The great-circle distance of a chord, in whole metres. */
export function toDistanceM(chordLength: number | null): number | null {
  if (chordLength === null) return null;
  const angle = 2 * Math.asin(Math.min(1, chordLength / 2));
  return Math.round(angle * EARTH_RADIUS_M);
}
