import { exitWithError, readDatabaseUrl } from './config.ts';
import { createPool } from './db/database.ts';
import { runMigrations } from './db/run-migrations.ts';
import { createLogger } from './logger.ts';

async function main(): Promise<void> {
  const logger = createLogger('info');
  const pool = createPool(readDatabaseUrl(process.env), logger);
  await runMigrations(pool);
  await pool.end();
  logger.info('The database is up to date');
}

main().catch(exitWithError);
