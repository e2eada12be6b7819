import { once } from 'node:events';
import supertest from 'supertest';
import { readDevConfig } from '../dev/config.ts';
import { createDevApp } from '../dev/dev-app.ts';
import { FakePushGateway } from '../dev/FakePushGateway.ts';
import { FakeSmsGateway } from '../dev/FakeSmsGateway.ts';
import { createConnections } from '../src/context.ts';
import { deliverPendingPushes } from '../src/features/notices/delivery.ts';
import { createLogger } from '../src/logger.ts';
import { FixedClock } from './time.ts';

/**
 * Serves the API on a free loopback port, with the clock fixed at Monday 08:00.
 * No worker runs: tests call `deliverPushes` and the sweeps themselves.
 */
export async function startTestServer(databaseUrl, options = {}) {
  const { environment, logDestination } = options;
  const config = readDevConfig({
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'error',
    ...environment,
  });
  const logger = createLogger(config.logLevel, logDestination);
  const context = {
    ...createConnections(databaseUrl, logger),
    config,
    logger,
    clock: new FixedClock(),
    smsGateway: new FakeSmsGateway(),
    pushGateway: new FakePushGateway(),
  };
  const httpServer = createDevApp(context).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    ...context,
    context,
    url,
    /** A client without a token. */
    api: supertest(url),
    deliverPushes: () => deliverPendingPushes(context),
    async stop() {
      httpServer.closeAllConnections();
      httpServer.close();
      await context.eventHub.close();
      await context.pool.end();
    },
  };
}
