import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { PushGateway } from './gateways/PushGateway.ts';
import type { SmsGateway } from './gateways/SmsGateway.ts';
import type { Clock } from './utils/clock.ts';

/** The dependencies that an entry point hands to routes and jobs. */
export interface AppContext {
  config: Config;
  db: Database;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  smsGateway: SmsGateway;
  pushGateway: PushGateway;
}
