import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { MINUTE_MS } from '../utils/local-time.ts';

const MIN_YEAR = 2017;
const MAX_YEAR = 2099;
const YEAR_RANGE_MESSAGE = `must be in the years ${MIN_YEAR} to ${MAX_YEAR}`;
const MAX_PRICE_KURUS = 100_000_000;
const MAX_SERVICES_PER_BOOKING = 10;

function isSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export function hasUniqueItems(items: unknown[]): boolean {
  return new Set(items).size === items.length;
}

export const idSchema = z.uuid().toLowerCase();

export const dateSchema = z.iso
  .date()
  .refine(isSupportedYear, YEAR_RANGE_MESSAGE);

/** An ISO 8601 instant, parsed to a Date. */
export const exactInstantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, YEAR_RANGE_MESSAGE)
  .transform((text) => new Date(text));

export function floorToMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS);
}

export function ceilToMinute(instant: Date): Date {
  return new Date(Math.ceil(instant.getTime() / MINUTE_MS) * MINUTE_MS);
}

/** An ISO 8601 instant, parsed to a Date without its seconds. */
export const instantInputSchema =
  exactInstantInputSchema.transform(floorToMinute);

export const instantOutputSchema = z.iso.datetime();

export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time as HH:mm');

export const weekdaySchema = z.int().min(0).max(6).describe('0 is Sunday.');

export const kurusSchema = z.int().min(0).max(MAX_PRICE_KURUS);

export const serviceIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_SERVICES_PER_BOOKING)
  .refine(hasUniqueItems, 'must not repeat an id');

/** `serviceIds=a,b` in a query string. */
export const serviceIdsQuerySchema = z
  .string()
  .describe('Comma-separated service ids.')
  .transform((text) => text.split(','))
  .pipe(serviceIdsSchema);

/** Any common spelling, parsed to E.164. A number without a country code is Turkish. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    // Numbers copied from a contacts app carry invisible direction marks.
    const visibleText = text.replace(/\p{Cf}/gu, '').trim();
    const phone = parsePhoneNumberFromString(visibleText, {
      defaultCountry: 'TR',
      extract: false,
    });
    if (phone?.isValid()) return phone.number as string;
    context.addIssue('must be a valid phone number');
    return z.NEVER;
  });

interface TextLimits {
  min?: number;
  max: number;
}

/** Trimmed text that may contain line breaks. */
export function createMultilineTextSchema(limits: TextLimits): z.ZodString {
  return limitText(z.string(), limits);
}

/** Trimmed text on one line, with each run of whitespace collapsed. */
export function createTextSchema(limits: TextLimits): z.ZodString {
  return limitText(
    z.string().overwrite((text) => text.replace(/\s+/g, ' ')),
    limits,
  );
}

function limitText(
  schema: z.ZodString,
  { min = 1, max }: TextLimits,
): z.ZodString {
  return schema
    .normalize('NFC')
    .trim()
    .min(min)
    .max(max)
    .refine(
      (text) => text.isWellFormed() && !/[^\P{Cc}\t\r\n]/u.test(text),
      'must not contain control characters',
    );
}

export const nameSchema = createTextSchema({ max: 60 });

export const businessParamsSchema = z.object({ businessId: idSchema });
