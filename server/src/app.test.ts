import { expect, vi } from 'vitest';
import { createTestUser } from '../test/factories.ts';
import { test } from '../test/fixtures.ts';
import { LogRecorder } from '../test/LogRecorder.ts';
import { PHONE, receiveCode, verifyCode } from '../test/sign-in.ts';

test('requests get 503 during a database outage and succeed after it', async ({
  database,
  startInstance,
}) => {
  const server = await startInstance({ environment: { LOG_LEVEL: 'silent' } });
  const user = await createTestUser(server);

  await database.startOutage();
  const responses = [
    await server.api.get('/health'),
    await user.api.get('/me'),
  ];
  await database.endOutage();

  expect(responses.map(({ status }) => status)).toEqual([503, 503]);
  expect((await server.api.get('/health')).status).toBe(200);
});

test('the log has request ids and no phone, code, token or query string', async ({
  startInstance,
}) => {
  const log = new LogRecorder();
  const server = await startInstance({
    environment: { LOG_LEVEL: 'info' },
    logDestination: log,
  });
  const code = await receiveCode(server);
  const { token } = (await verifyCode(server, code)).body;

  const response = await server.api
    .get('/businesses?search=makas')
    .auth(token, { type: 'bearer' });

  await vi.waitUntil(() => log.lines.length === 3);
  expect(JSON.parse(log.lines[2]).req).toEqual({
    id: response.headers['x-request-id'],
    method: 'GET',
    path: '/businesses',
  });
  expect(log.lines.join('')).not.toMatch(
    new RegExp(`${PHONE.slice(3)}|\\b${code}\\b|${token}|makas`),
  );
});

test('a database error is logged by its code, without the values that it quotes', async ({
  startInstance,
}) => {
  const log = new LogRecorder();
  const server = await startInstance({ logDestination: log });
  const user = await createTestUser(server);
  server.pushGateway.registerToken = () =>
    server.pool.query('select $1::uuid', [user.phone]);

  await user.api
    .put('/me/push-token')
    .send({ token: 'abc', platform: 'ios' })
    .expect(500);

  await vi.waitUntil(() => log.lines.length === 1);
  expect(JSON.parse(log.lines[0]).err.code).toBe('22P02');
  expect(log.lines[0]).not.toContain(user.phone);
});
