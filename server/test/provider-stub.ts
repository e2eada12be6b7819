import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * Serves `reply` (`{ status, headers, body }`) on loopback until the test ends,
 * and records the requests. A null `reply` never answers.
 */
export async function startProviderStub(reply, httpServer = createServer()) {
  const requests = [];
  const sockets = [];
  httpServer.on('connection', (socket) => sockets.push(socket));
  httpServer.on('request', async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: JSON.parse(await text(request)) });
    if (!reply) return;
    const { status = 200, body = '' } = reply;
    response.writeHead(status, reply.headers);
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    httpServer.close();
    for (const socket of sockets) socket.destroy();
  });
  const { port } = httpServer.address();
  return { url: `http://127.0.0.1:${port}`, port, requests };
}
