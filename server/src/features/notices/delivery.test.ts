import { expect, vi } from 'vitest';
import { createTestBusiness } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createTestNotices,
  listNoticesOfKind,
} from '../../../test/notice-factories.ts';

async function createPendingNotices(server, noticeCount = 1) {
  const business = await createTestBusiness(server);
  await createTestNotices(
    server,
    Array(noticeCount).fill(business.owner),
    business,
  );
  return business.owner;
}

async function getDeliveryState(server) {
  const notice = await server.db
    .selectFrom('notices')
    .select('deliveryState')
    .executeTakeFirstOrThrow();
  return notice.deliveryState;
}

function deliverAfter(server, seconds) {
  server.clock.advanceSeconds(seconds);
  return server.deliverPushes();
}

test('a delivered notice is not pushed again', async ({ server }) => {
  await createPendingNotices(server);

  await server.deliverPushes();
  await deliverAfter(server, 3600);

  expect(server.pushGateway.sends).toHaveLength(1);
  expect(await getDeliveryState(server)).toBe('delivered');
});

test('two instances push each of 250 notices once', async ({
  server,
  startInstance,
}) => {
  const otherServer = await startInstance();
  await createPendingNotices(server, 250);

  await Promise.all([server.deliverPushes(), otherServer.deliverPushes()]);

  const sends = [...server.pushGateway.sends, ...otherServer.pushGateway.sends];
  expect(sends).toHaveLength(250);
  expect(new Set(sends.map(({ notice }) => notice.id)).size).toBe(250);
});

test('turning notifications off stops the push and keeps the inbox', async ({
  server,
}) => {
  const user = await createPendingNotices(server);
  await user.api.patch('/me').send({ notificationsEnabled: false });

  await server.deliverPushes();

  expect(server.pushGateway.sends).toEqual([]);
  expect(await listNoticesOfKind(user, 'confirm')).toHaveLength(1);
});

test.for([
  [undefined, 60],
  [300, 300],
])(
  'with Retry-After %s, the retry comes after %i seconds',
  async ([retryAfterSec, delaySec], { server }) => {
    await createPendingNotices(server);
    vi.spyOn(server.pushGateway, 'send').mockResolvedValueOnce({
      status: 'retry',
      reason: 'busy',
      retryAfterSec,
    });
    await server.deliverPushes();

    await deliverAfter(server, delaySec - 1);
    const earlyState = await getDeliveryState(server);
    await deliverAfter(server, 1);

    expect(earlyState).toBe('pending');
    expect(await getDeliveryState(server)).toBe('delivered');
  },
);

test.for([
  ['retry', 8],
  ['failed', 1],
])(
  'a gateway that always answers %s is called %i times',
  async ([status, expectedCount], { server }) => {
    await createPendingNotices(server);
    const send = vi
      .spyOn(server.pushGateway, 'send')
      .mockResolvedValue({ status, reason: 'refused' });

    for (let round = 0; round < 10; round += 1)
      await deliverAfter(server, 7200);

    expect(send).toHaveBeenCalledTimes(expectedCount);
    expect(await getDeliveryState(server)).toBe('failed');
  },
);

test('a broadcast waits behind a later booking notice', async ({ server }) => {
  const business = await createTestBusiness(server);
  await createTestNotices(server, Array(100).fill(business.owner), business, {
    event: 'broadcast',
    title: 'İndirim',
    body: 'Bugün',
  });
  await createTestNotices(server, [business.owner], business);

  await server.deliverPushes();

  expect(server.pushGateway.sends.at(-1).notice.title).toBe(
    'Usta Makas: İndirim',
  );
});
