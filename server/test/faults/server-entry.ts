// A server process for the fault tests: the production composition, with a
// shifted clock and a push gateway that posts to a loopback stub.
import { createApp } from '../../src/app.ts';
import { readConfig } from '../../src/config.ts';
import { createConnections } from '../../src/context.ts';
import { createLogger } from '../../src/logger.ts';
import { serve } from '../../src/serve.ts';

const config = readConfig(process.env);
const logger = createLogger(config.logLevel);
const context = {
  ...createConnections(config.databaseUrl, logger),
  config,
  logger,
  clock: {
    now: () => new Date(Date.now() + Number(process.env.CLOCK_OFFSET_MS)),
  },
  pushGateway: {
    async send(_userId, { id }) {
      await fetch(process.env.PUSH_STUB_URL, {
        method: 'POST',
        body: JSON.stringify({ id }),
      });
      return { status: 'delivered' };
    },
  },
};
process.send(await serve(context, createApp(context)));
