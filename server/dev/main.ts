import { exitWithError } from '../src/config.ts';
import { createConnections } from '../src/context.ts';
import { runMigrations } from '../src/db/run-migrations.ts';
import { createLogger } from '../src/logger.ts';
import { serve } from '../src/serve.ts';
import { systemClock } from '../src/utils/clock.ts';
import { createDatabaseIfMissing } from './admin-database.ts';
import { readDevConfig } from './config.ts';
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

  const port = await serve(context, createDevApp(context));
  console.log(`API ready at http://localhost:${port}`);
}

main().catch(exitWithError);
