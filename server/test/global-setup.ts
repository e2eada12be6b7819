import { pino } from 'pino';
import { exitWithError } from '../src/config.ts';
import { createPool } from '../src/db/database.ts';
import { runMigrations } from '../src/db/run-migrations.ts';
import { createTestDatabase } from './databases.ts';

/** Migrates one template database, which each test server clones. */
export default async function setUpTemplateDatabase() {
  const template = await createTestDatabase().catch(exitWithError);
  const pool = createPool(template.url, pino({ level: 'silent' }));
  await runMigrations(pool);
  await pool.end();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
