import { z } from 'zod';
import { idSchema, instantOutputSchema } from '../../http/schemas.ts';
import { getUtcOffsetMin } from '../../utils/local-time.ts';
import { businessTypeSchema } from '../businesses/business-type.ts';
import type { AlertListRow } from './repository.ts';

export const alertParamsSchema = z.object({ alertId: idSchema });

export const alertSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    businessId: idSchema,
    businessName: z.string(),
    businessType: businessTypeSchema,
    resourceId: idSchema.nullable().describe('Null for any resource.'),
    resourceName: z.string().nullable(),
    serviceIds: z.array(idSchema),
    start: instantOutputSchema,
    durationMin: z.int(),
    utcOffsetMin: z.int(),
    status: z.enum(['active', 'notified', 'expired']),
    createdAt: instantOutputSchema,
  })
  .meta({ id: 'SlotAlert' });

export const alertListSchema = z
  .object({
    items: z.array(alertSchema),
    nextCursor: z.null(),
    maxAlertCount: z.int(),
  })
  .meta({ id: 'SlotAlertList' });

export type AlertResponse = z.infer<typeof alertSchema>;
export type AlertListResponse = z.infer<typeof alertListSchema>;

export function toAlertResponse(row: AlertListRow): AlertResponse {
  return {
    id: row.id,
    userId: row.userId,
    businessId: row.businessId,
    businessName: row.businessName,
    businessType: row.businessType,
    resourceId: row.resourceId,
    resourceName: row.resourceName,
    serviceIds: row.serviceIds,
    start: row.startAt.toISOString(),
    durationMin: row.durationMin,
    utcOffsetMin: getUtcOffsetMin(row.startAt.getTime()),
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}
