import type { Coordinates } from '@/hooks/use-device-location';

type LocationError =
  'empty' | 'invalid' | 'outOfRange' | 'shortLink' | 'unreadableLink';

const LINK = /https?:\/\/|\w\.[a-z]{2,}\//i;
const SHORT_LINK =
  /goo\.gl\/|g\.co\/|g\.page\/|share\.google\/|maps\.apple(\.com)?\/p\//i;
// Other providers are refused because some, such as Yandex, put the longitude first.
const MAP_LINK = /google\.[a-z.]+\/|maps\.apple\.com/i;

const LINK_PAIR = String.raw`(-?\d+\.\d+), *(-?\d+\.\d+)`;
// The pin comes first; "ll" and "@" can be only the center of the view.
const LINK_PATTERNS = [
  String.raw`.*!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)`,
  `[?&](?:q|query|destination|daddr|coordinate)=${LINK_PAIR}`,
  `/(?:search|place)/${LINK_PAIR}`,
  `[?&]ll=${LINK_PAIR}`,
  `/@${LINK_PAIR}`,
].map((pattern) => new RegExp(pattern));

// Hemispheres are N, S, E, W in English and K, G, D, B in Turkish.
const TEXT_PAIR =
  /^\(?\s*(-?\d+[.,]\d+)°?\s*([NSKG])?[\s,;]+(-?\d+[.,]\d+)°?\s*([EWDB])?\s*\)?$/i;
const NEGATIVE_HEMISPHERE = /[SGWB]/i;
const DEGREES_MINUTES_SECONDS = /(\d+)°\s*(\d+)['′’]\s*(\d+(?:[.,]\d+)?)["″”]/g;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseDegrees(text = '', hemisphere = ''): number {
  const sign = NEGATIVE_HEMISPHERE.test(hemisphere) ? -1 : 1;
  return sign * parseDecimal(text);
}

function parseLink(text: string): Coordinates | LocationError {
  if (SHORT_LINK.test(text)) return 'shortLink';
  const link = text.replace(/%2C/gi, ',').replace(/%20|\+/g, ' ');
  const match = LINK_PATTERNS.map((pattern) => link.match(pattern)).find(
    Boolean,
  );
  if (!match || !MAP_LINK.test(link)) return 'unreadableLink';
  return { lat: Number(match[1]), lng: Number(match[2]) };
}

function parsePair(text: string): Coordinates | LocationError {
  const match = text
    .replace(DEGREES_MINUTES_SECONDS, (_, degrees, minutes, seconds) =>
      (Number(degrees) + minutes / 60 + parseDecimal(seconds) / 3600).toFixed(
        6,
      ),
    )
    .match(TEXT_PAIR);
  if (!match) return 'invalid';
  const [, lat, latHemisphere, lng, lngHemisphere] = match;
  return {
    lat: parseDegrees(lat, latHemisphere),
    lng: parseDegrees(lng, lngHemisphere),
  };
}

/** Reads pasted coordinates or a Google or Apple Maps link, or names why it cannot. */
export function parseLocation(input: string): Coordinates | LocationError {
  const text = input.trim();
  if (!text) return 'empty';
  const result = LINK.test(text) ? parseLink(text) : parsePair(text);
  if (typeof result === 'string') return result;
  const isInRange = Math.abs(result.lat) <= 90 && Math.abs(result.lng) <= 180;
  return isInRange ? result : 'outOfRange';
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
