import { expect, vi } from 'vitest';
import { createTestUser } from '../../test/factories.ts';
import { test } from '../../test/fixtures.ts';
import { PUSH_NOTICE } from '../../test/notice-factories.ts';
import { signIn } from '../../test/sign-in.ts';
import { DevicePushGateway } from './DevicePushGateway.ts';

/** Installs a gateway that has only an Android transport, and registers one device. */
async function createUserWithDevice(server) {
  const transport = {
    send: vi.fn().mockResolvedValue({ status: 'delivered' }),
  };
  const gateway = new DevicePushGateway(server.db, { android: transport });
  server.context.pushGateway = gateway;
  const user = await createTestUser(server);
  await registerToken(server, user, 'first');
  return {
    user,
    transport,
    sendPush: ({ id }) => gateway.send(id, PUSH_NOTICE),
  };
}

function registerToken(server, session, token, platform = 'android') {
  return server.api
    .put('/me/push-token')
    .auth(session.token, { type: 'bearer' })
    .send({ token, platform })
    .expect(204);
}

test('a token belongs to the last user who registered it', async ({
  server,
}) => {
  const { user, sendPush } = await createUserWithDevice(server);
  const nextUser = await createTestUser(server);

  await registerToken(server, nextUser, 'first');

  expect(await sendPush(user)).toEqual({ status: 'skipped' });
  expect(await sendPush(nextUser)).toEqual({ status: 'delivered' });
});

test("a device's new token replaces its previous one", async ({ server }) => {
  const { user, transport, sendPush } = await createUserWithDevice(server);
  await registerToken(server, user, 'second');

  await sendPush(user);

  expect(transport.send).toHaveBeenCalledExactlyOnceWith('second', PUSH_NOTICE);
});

test('sign-out removes the token', async ({ server }) => {
  const { user, sendPush } = await createUserWithDevice(server);

  await user.api.delete('/auth/session');

  expect(await sendPush(user)).toEqual({ status: 'skipped' });
});

test.for([
  ['unregistered', 'skipped'],
  ['failed', 'delivered'],
])(
  'after a result of %s, the next push is %s',
  async ([status, expectedStatus], { server }) => {
    const { user, transport, sendPush } = await createUserWithDevice(server);
    transport.send.mockResolvedValueOnce({ status });
    await sendPush(user);

    expect(await sendPush(user)).toEqual({ status: expectedStatus });
  },
);

test('a push is retried when one of two devices needs it', async ({
  server,
}) => {
  const { user, transport, sendPush } = await createUserWithDevice(server);
  await registerToken(server, await signIn(server, user.phone), 'second');
  transport.send.mockResolvedValueOnce({ status: 'retry', reason: 'busy' });

  expect((await sendPush(user)).status).toBe('retry');
});

test('a platform without credentials is skipped', async ({ server }) => {
  const { user, sendPush } = await createUserWithDevice(server);

  await registerToken(server, user, 'a1b2', 'ios');

  expect(await sendPush(user)).toEqual({ status: 'skipped' });
});
