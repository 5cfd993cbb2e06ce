import http, {
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';
import type { Upstream } from './find-upstream';

const REQUEST_HEADERS =
  /^(accept|accept-encoding|authorization|content-length|content-type|transfer-encoding)$/;

// No cookie, redirect or CORS header gets through.
const REPLY_HEADERS =
  /^(cf-mitigated|cf-ray|content-encoding|content-length|content-type|date|expiration|ratelimit|ratelimit-policy|retry-after)$/;

/** Streams one request to Cloudflare and its reply back, with path and bodies untouched. */
export function relay(request: IncomingMessage, response: ServerResponse, upstream: Upstream) {
  const client = upstream.origin.startsWith('https:') ? https : http;
  const outgoing = client.request(upstream.origin, {
    method: request.method,
    path: upstream.path,
    headers: { ...pick(request.headers, REQUEST_HEADERS), 'user-agent': 'cloud-kv-editor' },
  });

  outgoing.on('response', (reply) => {
    response.writeHead(reply.statusCode ?? 502, {
      ...pick(reply.headers, REPLY_HEADERS),
      // A stored value is data, whatever type it claims to be.
      'content-security-policy': "sandbox; default-src 'none'",
    });
    pipeline(reply, response, (error) => {
      if (error) outgoing.destroy();
    });
  });

  // The page sees what a phone would: a failed connection, not an error reply made up here.
  outgoing.on('error', () => {
    if (!response.headersSent) response.destroy();
  });
  response.on('close', () => {
    if (!response.writableFinished) outgoing.destroy();
  });
  request.pipe(outgoing);
}

function pick(headers: IncomingHttpHeaders, names: RegExp) {
  return Object.fromEntries(Object.entries(headers).filter(([name]) => names.test(name)));
}
