import { z } from 'zod';
import { createCursorSchema } from '../../http/pagination.ts';
import {
  businessParamsSchema,
  createMultilineTextSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantOutputSchema,
  nameSchema,
} from '../../http/schemas.ts';
import { searchSchema } from '../discover/search-text.ts';

export const customerParamsSchema = businessParamsSchema.extend({
  customerId: idSchema,
});

export const customerListQuerySchema = z.object({
  search: searchSchema
    .optional()
    .describe('Part of a name, or of a phone number in any spelling.'),
  cursor: createCursorSchema(
    z.object({ name: createTextSchema({ min: 0, max: 100 }), id: idSchema }),
  ),
});

export const suggestionQuerySchema = z.object({ search: searchSchema.min(2) });

export const historyQuerySchema = z.object({
  cursor: createCursorSchema(
    z.object({ start: instantInputSchema, id: idSchema }),
  ),
});

export const updateCustomerSchema = z
  .object({
    name: nameSchema,
    note: createMultilineTextSchema({ min: 0, max: 1000 }),
    isBlocked: z.boolean().describe('Stops bookings from the app.'),
  })
  .partial();

const customerFieldsSchema = z.object({
  id: idSchema,
  name: z.string().describe('Empty when no name was given.'),
  phone: z.string().nullable(),
  isBlocked: z.boolean(),
});

export const customerSchema = customerFieldsSchema
  .extend({
    note: z.string(),
    visitCount: z.int().describe('Completed bookings.'),
    noShowCount: z.int(),
    totalSpentKurus: z.int(),
    lastVisitDate: z.iso.date().nullable(),
    createdAt: instantOutputSchema,
  })
  .meta({ id: 'Customer' });

export const customerSuggestionSchema = customerFieldsSchema
  .extend({
    lastServiceIds: z
      .array(idSchema)
      .describe('Of the latest booking; some may have left the catalog since.'),
    lastResourceId: idSchema.nullable(),
  })
  .meta({ id: 'CustomerSuggestion' });

export type CustomerListQuery = z.infer<typeof customerListQuerySchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type UpdateCustomerInput = z.infer<typeof updateCustomerSchema>;
export type CustomerResponse = z.infer<typeof customerSchema>;
export type CustomerSuggestion = z.infer<typeof customerSuggestionSchema>;
