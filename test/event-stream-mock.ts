import { ReadableStream } from 'node:stream/web';

/**
 * Makes the mocked `fetch` answer with a stream that the test writes to.
 * Returns the list of connections, each with its URL and abort signal.
 */
export function mockEventStreams(fetch) {
  const connections = [];
  fetch.mockReset().mockImplementation(async (url, { signal }) => {
    const body = new ReadableStream({
      start(controller) {
        signal.addEventListener('abort', () =>
          controller.error(new Error('Aborted')),
        );
        connections.push({
          url,
          signal,
          write: (text) => controller.enqueue(new TextEncoder().encode(text)),
          end: () => controller.close(),
        });
      },
    });
    return { ok: true, body };
  });
  return connections;
}
