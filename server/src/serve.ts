import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ConfigError } from './config.ts';
import type { AppContext } from './context.ts';
import { startWorker, type Worker } from './jobs/worker.ts';

/** Longer than a proxy's usual 60 seconds, so that the proxy closes idle connections first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Serves `app` and runs the jobs until SIGTERM or SIGINT. Resolves with the bound port. */
export async function serve(
  context: AppContext,
  app: RequestListener,
): Promise<number> {
  const { config, logger } = context;
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  ).listen(config.port);
  await once(httpServer, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `PORT: cannot listen on ${config.port} (${error.code})`,
    );
  });
  const worker = startWorker(context);

  const handleSignal = async (signal: NodeJS.Signals): Promise<void> => {
    if (!httpServer.listening) return;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await shutDown(context, httpServer, worker);
    process.exit(0);
  };
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);

  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'Listening');
  return port;
}

async function shutDown(
  { eventHub, pool }: AppContext,
  httpServer: Server,
  worker: Worker,
): Promise<void> {
  await Promise.all([
    drainRequests(httpServer),
    eventHub.close(),
    worker.stop(),
  ]);
  await pool.end();
}

/** Finishes the requests in flight; `close` alone would wait for their keep-alive connections. */
async function drainRequests(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
}
