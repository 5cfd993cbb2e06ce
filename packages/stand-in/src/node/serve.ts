import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type { StandIn } from '../stand-in';

/** Serves a stand-in over HTTP on loopback. Port 0 takes any free one. */
export async function serve({ handle }: StandIn, { port = 0 } = {}) {
  async function answer(request: IncomingMessage, response: ServerResponse) {
    const reply = await handle({
      method: request.method ?? 'GET',
      target: request.url ?? '/',
      headers: Object.fromEntries(
        Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
      ),
      body: Buffer.concat(await request.toArray()),
    });
    response.writeHead(reply.status, reply.headers);
    await pipeline(async function* () {
      for (let piece = await reply.read(); piece; piece = await reply.read()) yield piece;
    }, response);
  }

  const server = createServer({ keepAliveTimeout: 600_000 }, (request, response) => {
    answer(request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    apiBaseUrl: `${origin}/client/v4`,
    oauthBaseUrl: origin,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
