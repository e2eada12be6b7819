import { createInterface } from 'node:readline';
import { get } from 'node:http';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import {
  createTestBusiness,
  createTestUser,
  postBooking,
  postManualBooking,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { MONDAY, toInstant } from '../../../test/time.ts';

const START = toInstant(MONDAY, '10:00');

/** Returns a function that reads the next line after the greeting, or null at the end of the stream. */
async function openStream(server, user, businessIds = []) {
  const request = get(`${server.url}/events?businessIds=${businessIds}`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  const [response] = await once(request, 'response');
  const lines = createInterface(response)[Symbol.asyncIterator]();
  const readLine = async () => {
    const { value = null } = await lines.next();
    return value === '' ? readLine() : value;
  };
  expect(await readLine()).toBe(': connected');
  return readLine;
}

test('a booking on one instance reaches a stream on another', async ({
  server,
  startInstance,
}) => {
  const business = await createTestBusiness(server);
  const readLine = await openStream(
    await startInstance(),
    await createTestUser(server),
    [business.id],
  );

  await postManualBooking(business, START);

  expect(await readLine()).toBe(
    `data: {"topic":"business","id":"${business.id}"}`,
  );
});

test("a stream carries its user's events and nobody else's", async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const readLine = await openStream(server, user);

  await postBooking(await createTestUser(server), business, START);
  await postBooking(user, business, toInstant(MONDAY, '11:00'));

  expect(await readLine()).toBe(`data: {"topic":"user","id":"${user.id}"}`);
});

test('an idle stream gets a heartbeat after 15 seconds', async ({ server }) => {
  const user = await createTestUser(server);
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const readLine = await openStream(server, user);

  vi.advanceTimersByTime(15_000);

  expect(await readLine()).toBe(': heartbeat');
});

test('a database outage ends the stream, and a new stream works', async ({
  server,
  database,
}) => {
  const user = await createTestUser(server);
  const readOldLine = await openStream(server, user);

  await database.startOutage();
  await database.endOutage();
  const readNewLine = await openStream(server, user);
  await user.api.post('/notices/read');

  expect(await readOldLine()).toBeNull();
  expect(await readNewLine()).toContain(user.id);
});

test('a malformed business id is refused', async ({ server }) => {
  const user = await createTestUser(server);

  const response = await user.api.get('/events?businessIds=abc');

  expect(response.body.code).toBe('validation_failed');
});
