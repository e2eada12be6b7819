import { expect, onTestFinished, test, vi } from 'vitest';
import { runMigrations } from '../../src/db/run-migrations.ts';
import { startTestServer } from '../test-server.ts';
import {
  expectFullRecovery,
  RECOVERY_TIMEOUT_MS,
  runBookingLoad,
} from './booking-load.ts';
import { startPostgresCluster } from './postgres-cluster.ts';
import { startServerProcesses } from './server-processes.ts';

test(
  'service resumes unaided after PostgreSQL restarts under load',
  { timeout: 2 * RECOVERY_TIMEOUT_MS },
  async () => {
    const cluster = await startPostgresCluster();
    const server = await startTestServer(cluster.url);
    onTestFinished(server.stop);
    await runMigrations(server.pool);
    const { instances, pushStub } = await startServerProcesses(server);

    const attempts = await runBookingLoad(
      server,
      instances,
      cluster.crashAndRestart,
    );

    expect(new Set(attempts.map(({ response }) => response.status))).toEqual(
      new Set([201, 503]),
    );
    for (const { url } of instances) {
      await vi.waitUntil(async () => (await fetch(`${url}/health`)).ok, 30_000);
    }
    await expectFullRecovery(server, instances[0], pushStub, attempts);
  },
);
