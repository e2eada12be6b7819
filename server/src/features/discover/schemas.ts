import { z } from 'zod';
import { createCursorSchema } from '../../http/pagination.ts';
import {
  idSchema,
  instantOutputSchema,
  nameSchema,
} from '../../http/schemas.ts';
import { businessTypeSchema } from '../businesses/business-type.ts';
import { originQuerySchema } from '../businesses/location.ts';
import { businessSummarySchema } from '../businesses/schemas.ts';
import { searchSchema } from './search-text.ts';

const sortKeySchema = z.object({
  isFavorite: z.boolean(),
  chordLength: z.number().nullable(),
  name: nameSchema,
  id: idSchema,
});

export const discoverQuerySchema = originQuerySchema.safeExtend({
  type: businessTypeSchema.optional(),
  search: searchSchema.optional().describe('Matches name and district.'),
  cursor: createCursorSchema(sortKeySchema),
});

export const businessCardSchema = businessSummarySchema
  .extend({
    lowestPriceKurus: z.int().nullable(),
    nextFreeSlotStart: instantOutputSchema
      .nullable()
      .describe('Null when every bookable date is full or closed.'),
  })
  .meta({ id: 'BusinessCard' });

export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;
export type BusinessCard = z.infer<typeof businessCardSchema>;
