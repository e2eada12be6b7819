import { fetch } from 'expo/fetch';
import { mockEventStreams } from '@test/event-stream-mock';
import { openEventStream } from './event-stream';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

let connections;
let options;
let closeStream;

beforeEach(async () => {
  jest.useFakeTimers();
  // The longest delay that the jitter allows.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  connections = mockEventStreams(fetch);
  options = {
    token: 'token',
    businessIds: [],
    onOpen: jest.fn(),
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
  };
  closeStream = openEventStream(options);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  closeStream();
  jest.restoreAllMocks();
});

test('reports an event that arrives in two chunks', async () => {
  connections[0].write('data: {"topic":"user",');
  connections[0].write('"id":"user-1"}\n\n');
  await jest.advanceTimersByTimeAsync(0);

  expect(options.onEvent.mock.calls).toEqual([
    [{ topic: 'user', id: 'user-1' }],
  ]);
});

test('reconnects after the server ends the stream', async () => {
  connections[0].end();
  await jest.advanceTimersByTimeAsync(1000);

  expect(options.onDisconnect).toHaveBeenCalledTimes(1);
  expect(options.onOpen).toHaveBeenCalledTimes(2);
});

test('replaces a connection that is silent for 35 seconds', async () => {
  await jest.advanceTimersByTimeAsync(36_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([
    true,
    false,
  ]);
});

test('a heartbeat restarts the idle timeout', async () => {
  await jest.advanceTimersByTimeAsync(30_000);
  connections[0].write(': heartbeat\n\n');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(connections[0].signal.aborted).toBe(false);
});

test('doubles the delay after each refusal, up to 30 seconds', async () => {
  const startMs = Date.now();
  const attemptTimesSec = [];
  fetch.mockImplementation(async () => {
    attemptTimesSec.push((Date.now() - startMs) / 1000);
    return { ok: false, status: 503 };
  });

  connections[0].end();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptTimesSec).toEqual([1, 3, 7, 15, 31, 61, 91]);
});

test('does not reconnect once closed', async () => {
  closeStream();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
