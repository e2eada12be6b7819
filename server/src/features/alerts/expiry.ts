import type { AppContext } from '../../context.ts';
import { publishEvents } from '../events/publish-events.ts';

/** Expires the active alerts whose start has passed. */
export async function expireAlerts({ db, clock }: AppContext): Promise<void> {
  const alerts = await db
    .updateTable('slotAlerts')
    .set({ status: 'expired' })
    .where('status', '=', 'active')
    .where('startAt', '<=', clock.now())
    .returning('userId')
    .execute();
  await publishEvents(
    db,
    alerts.map(({ userId }) => ({ topic: 'user', id: userId })),
  );
}
