import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Pool } from 'pg';
import { migrations } from '../../migrations/index.ts';
import { createDatabase } from './database.ts';

/** Applies the pending migrations of the application and of the job queue. */
export async function runMigrations(pool: Pool): Promise<void> {
  const { error } = await new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
  await runWorkerMigrations({ pgPool: pool });
}
