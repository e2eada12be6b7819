import type { AppContext } from '../../context.ts';
import type { PushNotice } from '../../gateways/PushGateway.ts';
import { DAY_MS } from '../../utils/local-time.ts';
import {
  claimDueNotices,
  enqueueDeliveryJob,
  hasDueNotices,
  saveDeliveryOutcomes,
  type ClaimedNotice,
  type DeliveryOutcome,
} from './delivery-repository.ts';
import { getNoticeTarget } from './target.ts';
import { renderNoticeText } from './text/render.ts';

const BATCH_SIZE = 100;
const MAX_ATTEMPT_COUNT = 8;

/** Pushes every pending notice that is due. Safe to run on several instances at once. */
export async function deliverPendingPushes(context: AppContext): Promise<void> {
  const { db, clock } = context;
  let notices: ClaimedNotice[];
  do {
    notices = await claimDueNotices(db, clock.now(), BATCH_SIZE);
    if (notices.length === 0) return;
    const outcomes = await Promise.all(
      notices.map((notice) => deliverNotice(context, notice)),
    );
    await saveDeliveryOutcomes(db, outcomes);
  } while (notices.length === BATCH_SIZE);
}

/** Enqueues a job for retries that are due and for notices whose worker died. */
export async function enqueueStalledDeliveries({
  db,
  clock,
}: AppContext): Promise<void> {
  if (await hasDueNotices(db, clock.now())) await enqueueDeliveryJob(db);
}

async function deliverNotice(
  { pushGateway, clock, logger }: AppContext,
  notice: ClaimedNotice,
): Promise<DeliveryOutcome> {
  const { id } = notice;
  if (!shouldPush(notice, clock.now())) return { id, state: 'skipped' };

  const retryState =
    notice.deliveryAttemptCount < MAX_ATTEMPT_COUNT ? 'pending' : 'failed';
  try {
    const result = await pushGateway.send(notice.userId, toPushNotice(notice));
    if ('reason' in result) {
      logger.warn({ noticeId: id, ...result }, 'Push was not accepted');
    }
    if (result.status !== 'retry') return { id, state: result.status };

    const delayMs = Math.min((result.retryAfterSec ?? 0) * 1000, DAY_MS);
    const notBefore = new Date(clock.now().getTime() + delayMs);
    return { id, state: retryState, notBefore };
  } catch (err) {
    logger.error({ err, noticeId: id }, 'Push gateway failed');
    return { id, state: retryState };
  }
}

function shouldPush(notice: ClaimedNotice, now: Date): boolean {
  const { params } = notice;
  if (!notice.notificationsEnabled || getExpiry(notice) <= now) return false;
  if (params.event === 'broadcast') return notice.broadcastsEnabled;
  if (params.event === 'booking_reminder') {
    return notice.confirmedBookingStart?.getTime() === Date.parse(params.start);
  }
  return true;
}

/** A reminder or a freed slot is useless once its time has begun. */
function getExpiry({ params, sentAt }: ClaimedNotice): Date {
  const latestMs = sentAt.getTime() + DAY_MS;
  return params.event === 'booking_reminder' || params.event === 'slot_freed'
    ? new Date(Math.min(Date.parse(params.start), latestMs))
    : new Date(latestMs);
}

function toPushNotice(notice: ClaimedNotice): PushNotice {
  const { params } = notice;
  const { title, body } = renderNoticeText(params, notice.locale);
  return {
    id: notice.id,
    // A broadcast's own text need not say who sent it.
    title:
      params.event === 'broadcast' ? `${params.businessName}: ${title}` : title,
    body,
    target: getNoticeTarget(notice),
    expiresAt: getExpiry(notice),
  };
}
