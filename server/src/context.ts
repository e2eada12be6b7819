import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, createPool, type Database } from './db/database.ts';
import { EventHub } from './features/events/EventHub.ts';
import type { PushGateway } from './gateways/PushGateway.ts';
import type { SmsGateway } from './gateways/SmsGateway.ts';
import type { Clock } from './utils/clock.ts';

interface Connections {
  db: Database;
  pool: Pool;
  eventHub: EventHub;
}

/** The dependencies that an entry point hands to routes and jobs. */
export interface AppContext extends Connections {
  config: Config;
  clock: Clock;
  logger: Logger;
  smsGateway: SmsGateway;
  pushGateway: PushGateway;
}

/** Nothing connects to PostgreSQL until its first use. */
export function createConnections(
  databaseUrl: string,
  logger: Logger,
): Connections {
  const pool = createPool(databaseUrl, logger);
  return {
    pool,
    db: createDatabase(pool),
    eventHub: new EventHub(databaseUrl, logger),
  };
}
