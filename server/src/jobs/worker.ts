import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { AppContext } from '../context.ts';
import { createPool } from '../db/database.ts';
import {
  completeWaitingDeliveryJobs,
  DELIVERY_TASK,
} from '../features/notices/delivery-repository.ts';
import { deliverPendingPushes } from '../features/notices/delivery.ts';
import { runSweeps } from './sweeps.ts';

const SWEEP_TASK = 'run_sweeps';
const CONCURRENCY = 4;
const DELIVERY_PAUSE_MS = 100;
const RESTART_DELAY_MS = 2000;

export interface Worker {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

/** Runs push deliveries, and the sweeps at start and each minute. */
export function startWorker(context: AppContext): Worker {
  const controller = new AbortController();
  const finished = runUntilAborted(context, controller.signal);
  return {
    stop() {
      controller.abort();
      return finished;
    },
  };
}

/** Replaces the runner after each failure, as in a database outage. */
async function runUntilAborted(
  context: AppContext,
  signal: AbortSignal,
): Promise<void> {
  const { config, logger } = context;
  // Its own pool, so that the queue's LISTEN and polling never delay a request.
  const pool = createPool(config.databaseUrl, logger);
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await run(createRunnerOptions(context, pool));
      runner
        .addJob(SWEEP_TASK, {}, { jobKey: SWEEP_TASK })
        .catch((err) => logger.warn({ err }, 'First sweep was not enqueued'));
      await Promise.race([aborted, waitForFailure(runner)]);
      // A runner that failed may never finish stopping, so only a shutdown waits for it.
      const stopped = Promise.allSettled([runner.stop()]);
      if (signal.aborted) await stopped;
    } catch (err) {
      logger.error({ err }, 'Job runner failed');
    }
    await Promise.race([sleep(RESTART_DELAY_MS), aborted]);
  }
  await pool.end();
}

/**
 * `runner.promise` alone is not enough: graphile-worker hangs while stopping
 * after two unrecorded results, and caches a failure of its first query.
 */
function waitForFailure({ promise, events }: Runner): Promise<unknown> {
  return Promise.race([
    promise,
    once(events, 'pool:fatalError'),
    once(events, 'worker:getJob:error'),
  ]);
}

/** The pause lets jobs accumulate under load, so that one run delivers the notices of many requests. */
async function runDeliveryJob(context: AppContext): Promise<void> {
  await completeWaitingDeliveryJobs(context.db);
  await deliverPendingPushes(context);
  await sleep(DELIVERY_PAUSE_MS);
}

function createRunnerOptions(context: AppContext, pool: Pool): RunnerOptions {
  const { logger } = context;
  // A failed task is not retried by the queue: the next sweep finds its work.
  const createTask =
    (runTask: (context: AppContext) => Promise<void>): Task =>
    () =>
      runTask(context).catch((err) => logger.error({ err }, 'Task failed'));
  return {
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: {
      [DELIVERY_TASK]: createTask(runDeliveryJob),
      [SWEEP_TASK]: createTask(runSweeps),
    },
    crontab: `* * * * * ${SWEEP_TASK} ?jobKey=${SWEEP_TASK}`,
    // Without batching, a failure to record a result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error' || level === 'warning') logger.warn(message);
    }),
  };
}
