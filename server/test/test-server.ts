import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import supertest from 'supertest';
import { FakePushGateway } from '../dev/FakePushGateway.ts';
import { FakeSmsGateway } from '../dev/FakeSmsGateway.ts';
import { createApp } from '../src/app.ts';
import { createDatabase, createPool } from '../src/db/database.ts';
import { FixedClock } from './time.ts';

/** Serves the API on a free loopback port, with the clock fixed at Monday 08:00. */
export async function startTestServer(databaseUrl) {
  const logger = pino({ level: 'error' });
  const pool = createPool(databaseUrl, logger);
  const context = {
    config: { databaseUrl },
    pool,
    db: createDatabase(pool),
    clock: new FixedClock(),
    logger,
    smsGateway: new FakeSmsGateway(),
    pushGateway: new FakePushGateway(),
  };
  const httpServer = express()
    .use(cors(), createApp(context))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    ...context,
    context,
    url,
    /** A client without a token. */
    api: supertest(url),
    async stop() {
      httpServer.closeAllConnections();
      httpServer.close();
      await pool.end();
    },
  };
}
