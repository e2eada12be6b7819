import type { AppContext } from '../../context.ts';
import { withBusinessLock } from '../../db/business-lock.ts';
import { ApiError } from '../../http/errors.ts';
import {
  addDays,
  getDayStartMs,
  getLocalDate,
} from '../../utils/local-time.ts';
import { createNotices } from '../notices/create-notices.ts';
import {
  findLastBroadcast,
  insertBroadcast,
  listRecipients,
  type BroadcastRow,
} from './repository.ts';
import type {
  BroadcastInput,
  BroadcastResponse,
  BroadcastStatusResponse,
} from './schemas.ts';

export async function getBroadcastStatus(
  { db, clock }: AppContext,
  businessId: string,
): Promise<BroadcastStatusResponse> {
  const [recipients, lastBroadcast] = await Promise.all([
    listRecipients(db, businessId),
    findLastBroadcast(db, businessId),
  ]);
  const today = getLocalDate(clock.now().getTime());
  return {
    recipientCount: recipients.length,
    nextAllowedAt:
      lastBroadcast?.sentDate === today
        ? new Date(getDayStartMs(addDays(today, 1))).toISOString()
        : null,
    lastBroadcast: lastBroadcast ? toBroadcastResponse(lastBroadcast) : null,
  };
}

export function sendBroadcast(
  { db, clock }: AppContext,
  businessId: string,
  input: BroadcastInput,
): Promise<BroadcastResponse> {
  return withBusinessLock(db, businessId, async (transaction) => {
    const sentAt = clock.now();
    const sentDate = getLocalDate(sentAt.getTime());
    const recipients = await listRecipients(transaction, businessId);
    const broadcast = await insertBroadcast(transaction, {
      ...input,
      businessId,
      sentDate,
      sentAt,
      recipientCount: recipients.length,
    });
    if (!broadcast) {
      throw new ApiError(
        'broadcast_limit_reached',
        `businessId ${businessId} already sent a broadcast on ${sentDate}`,
      );
    }
    if (recipients.length === 0) {
      throw new ApiError(
        'no_recipients',
        `businessId ${businessId} has no customer who accepts broadcasts`,
      );
    }

    await createNotices(
      transaction,
      recipients.map(({ userId, businessName }) => ({
        userId,
        businessId,
        bookingId: null,
        params: { event: 'broadcast', businessName, ...input },
      })),
      sentAt,
    );
    return toBroadcastResponse(broadcast);
  });
}

function toBroadcastResponse(row: BroadcastRow): BroadcastResponse {
  return {
    id: row.id,
    title: row.title,
    body: row.body,
    recipientCount: row.recipientCount,
    sentAt: row.sentAt.toISOString(),
  };
}
