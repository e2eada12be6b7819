import { expect, vi } from 'vitest';
import { createTestBusiness } from '../../test/factories.ts';
import { test as baseTest } from '../../test/fixtures.ts';
import { createTestNotices } from '../../test/notice-factories.ts';
import { claimDueNotices } from '../features/notices/delivery-repository.ts';
import { runSweeps } from './sweeps.ts';
import { startWorker } from './worker.ts';

const test = baseTest.extend({
  /** An instance with a running worker. */
  instance: async ({ startInstance }, use) => {
    const instance = await startInstance({
      environment: { LOG_LEVEL: 'silent' },
    });
    const worker = startWorker(instance.context);
    await use(instance);
    await worker.stop();
  },
});

function waitForPushCount(instance, expectedCount) {
  return expect
    .poll(() => instance.pushGateway.sends.length, { timeout: 20_000 })
    .toBe(expectedCount);
}

test('the worker pushes a committed notice', async ({ instance }) => {
  const business = await createTestBusiness(instance);

  await createTestNotices(instance, [business.owner], business);

  await waitForPushCount(instance, 1);
});

test('the sweep recovers a notice whose worker died a minute ago', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  await createTestNotices(server, [business.owner], business);
  await server.pool.query(
    "update graphile_worker._private_jobs set locked_at = now(), locked_by = 'dead'",
  );
  await claimDueNotices(server.db, server.clock.now(), 1);
  server.clock.advanceSeconds(60);

  const worker = startWorker(server.context);

  await waitForPushCount(server, 1).finally(() => worker.stop());
});

test('delivery resumes after a database outage in the middle of a job', async ({
  instance,
  database,
}) => {
  const business = await createTestBusiness(instance);
  const send = vi
    .spyOn(instance.pushGateway, 'send')
    .mockImplementationOnce(async () => {
      await database.startOutage();
      return { status: 'retry', reason: 'timeout' };
    });
  const warn = vi.spyOn(instance.logger, 'warn');
  await createTestNotices(instance, [business.owner], business);
  await vi.waitUntil(
    () =>
      warn.mock.calls.some(([message]) =>
        /Failed to complete jobs/.test(message),
      ),
    { timeout: 20_000 },
  );

  await database.endOutage();
  instance.clock.advanceSeconds(60);
  await runSweeps(instance.context);

  await waitForPushCount(instance, 1);
  expect(send).toHaveBeenCalledTimes(2);
});
