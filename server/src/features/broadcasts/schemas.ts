import { z } from 'zod';
import {
  createMultilineTextSchema,
  createTextSchema,
  idSchema,
  instantOutputSchema,
} from '../../http/schemas.ts';

export const broadcastInputSchema = z.object({
  title: createTextSchema({ max: 60 }),
  body: createMultilineTextSchema({ max: 200 }),
});

export const broadcastSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    recipientCount: z.int(),
    sentAt: instantOutputSchema,
  })
  .meta({ id: 'Broadcast' });

export const broadcastStatusSchema = z
  .object({
    recipientCount: z.int(),
    nextAllowedAt: instantOutputSchema
      .nullable()
      .describe('Null when a broadcast can be sent now.'),
    lastBroadcast: z.union([broadcastSchema, z.null()]),
  })
  .meta({ id: 'BroadcastStatus' });

export type BroadcastInput = z.output<typeof broadcastInputSchema>;
export type BroadcastResponse = z.input<typeof broadcastSchema>;
export type BroadcastStatusResponse = z.input<typeof broadcastStatusSchema>;
