import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantOutputSchema,
  nameSchema,
  phoneSchema,
} from '../../http/schemas.ts';
import { DAY_MIN } from '../../utils/local-time.ts';
import { dayHoursSchema } from '../availability/schemas.ts';
import {
  createResourceSchema,
  createServiceSchema,
  MAX_RESOURCE_COUNT,
  MAX_SERVICE_COUNT,
} from '../catalog/schemas.ts';
import { weeklyHoursInputSchema } from '../hours/schemas.ts';
import { businessTypeSchema, resourceKindSchema } from './business-type.ts';
import { latitudeSchema, longitudeSchema } from './location.ts';

const MAX_CANCEL_CUTOFF_MIN = 7 * DAY_MIN;

const slotStepSchema = z
  .union([z.literal(15), z.literal(30), z.literal(60)], 'must be 15, 30 or 60')
  .meta({ id: 'SlotStepMin' });

const settingsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  address: createTextSchema({ max: 200 }),
  district: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  slotStepMin: slotStepSchema,
  cancelCutoffMin: z.int().min(0).max(MAX_CANCEL_CUTOFF_MIN).optional(),
});

export const updateBusinessSchema = settingsSchema.partial();

export const createBusinessSchema = settingsSchema.extend({
  type: businessTypeSchema,
  weeklyHours: weeklyHoursInputSchema.optional(),
  resources: z
    .array(createResourceSchema.pick({ name: true }))
    .max(MAX_RESOURCE_COUNT)
    .optional(),
  services: z
    .array(createServiceSchema.omit({ resourceIds: true }))
    .max(MAX_SERVICE_COUNT)
    .optional()
    .describe('Every resource performs each of them.'),
});

const openStateSchema = z
  .object({
    isOpen: z.boolean(),
    closesAt: instantOutputSchema
      .nullable()
      .describe('Null while closed, and when open around the clock.'),
    opensAt: instantOutputSchema
      .nullable()
      .describe('Null while open, and when closed on every bookable date.'),
  })
  .meta({ id: 'OpenState' });

const bookableResourceSchema = z
  .object({ id: idSchema, name: z.string(), kind: resourceKindSchema })
  .meta({ id: 'BookableResource' });

const bookableServiceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    durationMin: z.int(),
    priceKurus: z.int().describe('The price outside every price rule.'),
    minPriceKurus: z.int(),
    maxPriceKurus: z.int(),
    resourceIds: z.array(idSchema),
  })
  .meta({ id: 'BookableService' });

/** The fields that a Discover card shares with the detail. */
export const businessSummarySchema = z.object({
  id: idSchema,
  type: businessTypeSchema,
  name: z.string(),
  district: z.string(),
  photoUrl: z.string().nullable().describe("Relative to the API's base URL."),
  isFavorite: z.boolean(),
  distanceM: z.int().nullable().describe('Null without lat and lng.'),
  utcOffsetMin: z.int(),
});

export const businessSchema = businessSummarySchema
  .extend({
    phone: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    slotStepMin: slotStepSchema,
    cancelCutoffMin: z.int(),
    createdAt: instantOutputSchema,
    businessDate: dateSchema.describe('The current business date.'),
    isListed: z.boolean().describe('True once it appears in Discover.'),
    openState: openStateSchema,
    weeklyHours: z.array(dayHoursSchema),
    resources: z.array(bookableResourceSchema),
    services: z.array(bookableServiceSchema),
  })
  .meta({ id: 'Business' });

export const photoUploadSchema = z.object({
  imageBase64: z
    .string()
    .min(1)
    .describe('A JPEG, PNG or WebP file of at most 9 MB and 50 megapixels.'),
});

export type CreateBusinessInput = z.infer<typeof createBusinessSchema>;
export type UpdateBusinessInput = z.infer<typeof updateBusinessSchema>;
export type BusinessSummary = z.infer<typeof businessSummarySchema>;
export type BusinessResponse = z.infer<typeof businessSchema>;
export type OpenState = z.infer<typeof openStateSchema>;
