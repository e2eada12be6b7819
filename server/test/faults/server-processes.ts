import { fork } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { startProviderStub } from '../provider-stub.ts';

/** Starts two server processes on the database of `server`, running until the test ends. */
export async function startServerProcesses(server) {
  const pushStub = await startProviderStub({ status: 200 });
  const env = {
    DATABASE_URL: server.config.databaseUrl,
    PORT: '0',
    LOG_LEVEL: 'silent',
    SIGN_IN_SECRET: server.config.signInSecret,
    CLOCK_OFFSET_MS: String(server.clock.now().getTime() - Date.now()),
    PUSH_STUB_URL: pushStub.url,
  };
  const instances = await Promise.all([
    startServerProcess(env),
    startServerProcess(env),
  ]);
  return { instances, pushStub };
}

async function startServerProcess(env) {
  const child = fork(new URL('server-entry.ts', import.meta.url), {
    env,
    execArgv: ['--import', 'tsx'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [port] = await once(child, 'message');
  return { child, url: `http://127.0.0.1:${port}` };
}

/** Resolves with `{ status, body }`; the status is 0 when the connection failed. */
export async function sendRequest(instance, user, method, path, body, headers) {
  try {
    const response = await fetch(instance.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      body: JSON.parse((await response.text()) || '{}'),
    };
  } catch {
    return { status: 0, body: {} };
  }
}
