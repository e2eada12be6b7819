import { once } from 'node:events';
import { expect, vi } from 'vitest';
import { createTestBusiness, createTestUser } from '../factories.ts';
import { test } from '../fixtures.ts';
import { toInstant, TUESDAY } from '../time.ts';
import {
  expectFullRecovery,
  RECOVERY_TIMEOUT_MS,
  runBookingLoad,
} from './booking-load.ts';
import { sendRequest, startServerProcesses } from './server-processes.ts';

test(
  'a server killed under load loses no booking and no push',
  { timeout: 2 * RECOVERY_TIMEOUT_MS },
  async ({ server }) => {
    const { instances, pushStub } = await startServerProcesses(server);

    const attempts = await runBookingLoad(server, instances, () =>
      instances[0].child.kill('SIGKILL'),
    );

    expect(attempts.some(({ response }) => response.status === 0)).toBe(true);
    await expectFullRecovery(server, instances[1], pushStub, attempts);
  },
);

test(
  'SIGTERM finishes a request in flight',
  { timeout: 120_000 },
  async ({ server }) => {
    const business = await createTestBusiness(server);
    const user = await createTestUser(server);
    const {
      instances: [instance],
    } = await startServerProcesses(server);
    const lockHolder = await server.pool.connect();
    await lockHolder.query('begin; select from businesses for update');
    const response = sendRequest(instance, user, 'POST', '/bookings', {
      businessId: business.id,
      serviceIds: [business.services[0].id],
      start: toInstant(TUESDAY, '10:00'),
    });
    await vi.waitUntil(async () => {
      const { rowCount } = await server.pool.query(
        "select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'",
      );
      return rowCount > 0;
    }, 30_000);

    const exit = once(instance.child, 'exit');
    instance.child.kill('SIGTERM');
    await vi.waitUntil(
      async () =>
        (await sendRequest(instance, user, 'GET', '/health')).status === 0,
      10_000,
    );
    await lockHolder.query('rollback');
    lockHolder.release();

    expect((await response).status).toBe(201);
    expect(await exit).toEqual([0, null]);
  },
);
