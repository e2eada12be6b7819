import { createNotices } from '../src/features/notices/create-notices.ts';
import { MONDAY, toInstant } from './time.ts';

export const PUSH_NOTICE = {
  id: '0b8f6c1e-52a4-4c0f-9d53-1f6f5a7c2e11',
  title: 'Randevun onaylandı',
  body: 'Usta Makas',
  target: { type: 'booking', bookingId: 'booking-id' },
  expiresAt: new Date(toInstant(MONDAY, '09:00')),
};

/** Writes a notice for each user, by default a confirmation for Monday 19:00. */
export function createTestNotices(server, users, business, params = {}) {
  const drafts = users.map((user) => ({
    userId: user.id,
    businessId: business.id,
    bookingId: null,
    params: {
      event: 'booking_confirmed',
      businessName: business.name,
      start: toInstant(MONDAY, '19:00'),
      businessDate: MONDAY,
      ...params,
    },
  }));
  return server.db
    .transaction()
    .execute((transaction) =>
      createNotices(transaction, drafts, server.clock.now()),
    );
}

export async function listNoticesOfKind(user, kind) {
  const { body } = await user.api.get('/notices').expect(200);
  return body.items.filter((notice) => notice.kind === kind);
}
