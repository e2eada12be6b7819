import { z } from 'zod';
import { createCursorSchema } from '../../http/pagination.ts';
import {
  dateSchema,
  idSchema,
  instantOutputSchema,
} from '../../http/schemas.ts';
import { NOTICE_KINDS } from './notice-params.ts';

const noticeTargetSchema = z
  .union([
    z
      .object({ type: z.literal('booking'), bookingId: idSchema })
      .meta({ id: 'BookingTarget' }),
    z
      .object({
        type: z.literal('agenda'),
        businessId: idSchema,
        date: dateSchema,
        bookingId: idSchema.nullable(),
      })
      .meta({ id: 'AgendaTarget' }),
    z
      .object({
        type: z.literal('slot'),
        businessId: idSchema,
        serviceIds: z.array(idSchema),
        resourceId: idSchema.nullable(),
        start: instantOutputSchema,
        businessDate: dateSchema,
        isFullyFree: z.boolean(),
      })
      .meta({ id: 'SlotTarget' }),
    z
      .object({ type: z.literal('business'), businessId: idSchema })
      .meta({ id: 'BusinessTarget' }),
  ])
  .meta({
    id: 'NoticeTarget',
    description: 'What a tap opens. A push carries { noticeId, target }.',
  });

export const noticeSchema = z
  .object({
    id: idSchema,
    kind: z.enum(NOTICE_KINDS).meta({ id: 'NoticeKind' }),
    title: z.string(),
    body: z.string(),
    businessId: idSchema,
    businessName: z.string(),
    bookingId: idSchema.nullable(),
    target: noticeTargetSchema,
    read: z.boolean(),
    sentAt: instantOutputSchema,
  })
  .meta({ id: 'Notice' });

export const unreadCountSchema = z
  .object({ count: z.int() })
  .meta({ id: 'UnreadNoticeCount' });

const sortKeySchema = z.object({
  sentAt: z.int().min(0).max(Date.UTC(2100, 0)),
  sequenceNumber: z.int(),
});

export const noticeQuerySchema = z.object({
  cursor: createCursorSchema(sortKeySchema),
});

export type NoticeTarget = z.input<typeof noticeTargetSchema>;
export type NoticeResponse = z.input<typeof noticeSchema>;
export type NoticeSortKey = z.output<typeof sortKeySchema>;
