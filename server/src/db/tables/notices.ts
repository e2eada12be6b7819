import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type {
  NoticeKind,
  NoticeParams,
} from '../../features/notices/notice-params.ts';

export type DeliveryState = 'pending' | 'delivered' | 'skipped' | 'failed';

export interface NoticeTables {
  notices: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    businessId: string;
    bookingId: string | null;
    kind: NoticeKind;
    params: JSONColumnType<NoticeParams>;
    read: Generated<boolean>;
    deliveryState: DeliveryState;
    deliveryAttemptCount: Generated<number>;
    deliveryDueAt: Date | null;
    sentAt: Date;
  };
  broadcasts: {
    id: Generated<string>;
    businessId: string;
    sentDate: string;
    title: string;
    body: string;
    recipientCount: number;
    sentAt: Date;
  };
}
