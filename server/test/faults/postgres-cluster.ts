import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

function readCommandOutput(command, ...args) {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

/** A throwaway cluster, so that a test can restart PostgreSQL without touching the one in DATABASE_URL. */
export async function startPostgresCluster() {
  const binDirectory = readCommandOutput('pg_config', '--bindir');
  const dataDirectory = join(
    tmpdir(),
    `sirasende-${randomBytes(4).toString('hex')}`,
  );
  // PostgreSQL refuses to run as root.
  const uid =
    process.getuid() === 0
      ? Number(readCommandOutput('id', '-u', 'postgres'))
      : undefined;
  const runProgram = (name, ...args) =>
    promisify(execFile)(
      join(binDirectory, name),
      ['--pgdata', dataDirectory, ...args],
      { uid, cwd: tmpdir() },
    );
  const controlCluster = (...args) =>
    runProgram(
      'pg_ctl',
      '--wait',
      '--log',
      join(dataDirectory, 'server.log'),
      '--options',
      // A Unix socket, because another process can take a TCP port during the restart.
      `-h '' -k ${dataDirectory}`,
      ...args,
    );

  await runProgram(
    'initdb',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  await controlCluster('start');
  onTestFinished(async () => {
    await controlCluster('stop', '--mode=immediate');
    rmSync(dataDirectory, { recursive: true });
  });
  return {
    url: `postgres://postgres@localhost/postgres?host=${dataDirectory}`,
    /** Stops without a checkpoint, as a crash does, and recovers from the WAL. */
    crashAndRestart: () => controlCluster('restart', '--mode=immediate'),
  };
}
