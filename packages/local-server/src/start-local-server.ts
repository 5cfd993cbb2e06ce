import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { AppConfig } from '@cloud-kv/settings';
import sirv from 'sirv';
import { findUpstream, RELAY_PATH } from './find-upstream';
import { relay } from './relay';
import { isFromOtherSite, ownOrigin } from './request-guards';
import { sendPage } from './send-page';

const COMMON_HEADERS = new Map([
  ['cache-control', 'no-store'],
  ['x-content-type-options', 'nosniff'],
  ['referrer-policy', 'no-referrer'],
  ['cross-origin-resource-policy', 'same-origin'],
  // A browser silently sends a request again when a reused connection drops, writes included.
  ['connection', 'close'],
]);

export type LocalServer = { url: string; close(): Promise<void> };

type Options = {
  /** The folder that holds the app's web build. */
  webDir: string;
  /** Its OAuth redirect may be a bare path, which then means a page on this server. */
  config: AppConfig;
  port: number;
};

/** Serves the app on loopback, and relays its calls to Cloudflare, which sends no CORS headers. */
export async function startLocalServer({ webDir, config, port }: Options): Promise<LocalServer> {
  const html = await readFile(join(webDir, 'index.html'), 'utf8');
  const serveFile = sirv(webDir, { extensions: [] });

  // No time limit on a request: the app gives up on one that stops moving.
  const server = createServer({ requestTimeout: 0 }, (request, response) => {
    const { method = 'GET', url: target = '/' } = request;
    response.setHeaders(COMMON_HEADERS);

    const origin = ownOrigin(request);
    if (!origin) return refuse(response, 403, 'Open this app at 127.0.0.1 or localhost.');

    if (target.startsWith(`${RELAY_PATH}/`)) {
      if (isFromOtherSite(request, origin))
        return refuse(response, 403, 'Only the app may use the relay.');
      const upstream = findUpstream(config, method, target);
      return upstream ? relay(request, response, upstream) : refuse(response, 404, 'Not relayed.');
    }

    if (!['GET', 'HEAD'].includes(method) || !target.startsWith('/'))
      return refuse(response, 404, 'Not found.');
    const page = () => sendPage(response, html, config, origin);
    return target.startsWith('/index.html') ? page() : serveFile(request, response, page);
  });

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function refuse(response: ServerResponse, status: number, reason: string) {
  response.writeHead(status, { 'content-type': 'text/plain; charset=utf-8' }).end(reason);
}
