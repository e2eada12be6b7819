import { exitWithError } from '../src/config.ts';
import { createConnections, type AppContext } from '../src/context.ts';
import { runMigrations } from '../src/db/run-migrations.ts';
import { createLogger } from '../src/logger.ts';
import { serve } from '../src/serve.ts';
import { systemClock } from '../src/utils/clock.ts';
import { createDatabaseIfMissing } from './admin-database.ts';
import { readDevConfig } from './config.ts';
import { DEMO_LOGINS, seedDemoData } from './demo/seed.ts';
import { createDevApp } from './dev-app.ts';
import { FakePushGateway } from './FakePushGateway.ts';
import { FakeSmsGateway } from './FakeSmsGateway.ts';

async function main(): Promise<void> {
  const config = readDevConfig(process.env);
  await createDatabaseIfMissing(config.databaseUrl);
  const logger = createLogger(config.logLevel);
  const context = {
    ...createConnections(config.databaseUrl, logger),
    config,
    logger,
    clock: systemClock,
    smsGateway: new FakeSmsGateway(({ phone, text }) =>
      console.log(`SMS to ${phone}: ${text}`),
    ),
    pushGateway: new FakePushGateway(),
  };
  await runMigrations(context.pool);
  if (process.env.DEV_SEED !== 'false') await seedEmptyDatabase(context);

  const port = await serve(context, createDevApp(context));
  console.log(`API ready at http://localhost:${port}`);
  await printDemoLogins(context);
}

async function seedEmptyDatabase(context: AppContext): Promise<void> {
  const user = await context.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!user) await seedDemoData(context);
}

/** Prints only the logins that exist, since the database may not hold the demo data. */
async function printDemoLogins({ db }: AppContext): Promise<void> {
  for (const { role, phone } of DEMO_LOGINS) {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('phone', '=', phone)
      .executeTakeFirst();
    if (user) console.log(`Test login: ${phone}  ${role}`);
  }
}

main().catch(exitWithError);
