import { z } from 'zod';
import {
  businessParamsSchema,
  hasUniqueItems,
  idSchema,
  kurusSchema,
  nameSchema,
  timeOfDaySchema,
} from '../../http/schemas.ts';
import { dayHoursSchema } from '../availability/schemas.ts';
import {
  businessTypeSchema,
  resourceKindSchema,
} from '../businesses/business-type.ts';
import { resourceHoursSchema, weekdaysSchema } from '../hours/schemas.ts';

export const MAX_RESOURCE_COUNT = 30;
export const MAX_SERVICE_COUNT = 100;
export const MAX_PRICE_RULES_PER_SERVICE = 20;

const idListSchema = z
  .array(idSchema)
  .max(MAX_SERVICE_COUNT)
  .refine(hasUniqueItems, 'must not repeat an id');

export const resourceParamsSchema = businessParamsSchema.extend({
  resourceId: idSchema,
});
export const serviceParamsSchema = businessParamsSchema.extend({
  serviceId: idSchema,
});
export const priceRuleParamsSchema = businessParamsSchema.extend({
  priceRuleId: idSchema,
});

export const orderSchema = z.object({
  ids: idListSchema.describe('Every id of the list, in the new order.'),
});

export const createResourceSchema = z.object({
  name: nameSchema,
  kind: resourceKindSchema.optional(),
  active: z.boolean().optional().describe('Defaults to true.'),
  serviceIds: idListSchema
    .optional()
    .describe('The services that the resource performs.'),
});
export const updateResourceSchema = createResourceSchema
  .omit({ kind: true })
  .partial();

export const createServiceSchema = z.object({
  name: nameSchema,
  durationMin: z.int().min(5).max(480),
  priceKurus: kurusSchema,
  resourceIds: idListSchema
    .optional()
    .describe('Who performs it. On creation, defaults to every resource.'),
});
export const updateServiceSchema = createServiceSchema.partial();

export const updatePriceRuleSchema = z.object({
  weekdays: weekdaysSchema.describe('The days on which the period starts.'),
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema.describe('At or before startTime is the next day.'),
  priceKurus: kurusSchema,
});
export const createPriceRuleSchema = updatePriceRuleSchema.extend({
  serviceId: idSchema,
});

export const priceRuleSchema = createPriceRuleSchema
  .extend({ id: idSchema })
  .meta({ id: 'PriceRule' });

export const resourceSchema = resourceHoursSchema
  .extend({
    id: idSchema,
    businessId: idSchema,
    name: z.string(),
    kind: resourceKindSchema,
    active: z.boolean(),
    serviceIds: z.array(idSchema),
  })
  .meta({ id: 'Resource' });

export const serviceSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    name: z.string(),
    durationMin: z.int(),
    priceKurus: z.int(),
    resourceIds: z.array(idSchema),
    priceRules: z.array(priceRuleSchema),
  })
  .meta({ id: 'Service' });

export const catalogSchema = z
  .object({
    businessType: businessTypeSchema,
    slotStepMin: z.int(),
    utcOffsetMin: z.int(),
    weeklyHours: z.array(dayHoursSchema),
    resources: z.array(resourceSchema),
    services: z.array(serviceSchema),
  })
  .meta({ id: 'Catalog' });

export type CreateResourceInput = z.infer<typeof createResourceSchema>;
export type UpdateResourceInput = z.infer<typeof updateResourceSchema>;
export type CreateServiceInput = z.infer<typeof createServiceSchema>;
export type UpdateServiceInput = z.infer<typeof updateServiceSchema>;
export type CreatePriceRuleInput = z.infer<typeof createPriceRuleSchema>;
export type UpdatePriceRuleInput = z.infer<typeof updatePriceRuleSchema>;
export type PriceRuleResponse = z.infer<typeof priceRuleSchema>;
export type ResourceResponse = z.infer<typeof resourceSchema>;
export type ServiceResponse = z.infer<typeof serviceSchema>;
export type CatalogResponse = z.infer<typeof catalogSchema>;
