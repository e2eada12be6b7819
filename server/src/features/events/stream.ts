import type { Response } from 'express';
import type { EventHub } from './EventHub.ts';
import type { ChangeEvent } from './publish-events.ts';

const HEARTBEAT_INTERVAL_MS = 15_000;

/** Sends the headers only once subscribed, so a refetch on open misses nothing. */
export async function streamEvents(
  eventHub: EventHub,
  events: ChangeEvent[],
  response: Response,
): Promise<void> {
  const writeMessage = (message: string): void => {
    if (response.writableEnded) return;
    const hasBufferSpace = response.write(`${message}\n\n`);
    // A client that stopped reading would otherwise grow the buffer without bound.
    if (!hasBufferSpace) response.destroy();
  };
  const unsubscribe = await eventHub.subscribe(events, {
    onEvent: (payload) => writeMessage(`data: ${payload}`),
    onDisconnect: () => response.end(),
  });
  if (response.destroyed) return unsubscribe();

  response.writeHead(200, {
    'Content-Type': 'text/event-stream',
    'X-Accel-Buffering': 'no',
  });
  writeMessage(': connected');
  const heartbeatTimer = setInterval(
    () => writeMessage(': heartbeat'),
    HEARTBEAT_INTERVAL_MS,
  );
  response.on('close', () => {
    clearInterval(heartbeatTimer);
    unsubscribe();
  });
}
