import type { IncomingMessage } from 'node:http';

/** The origin that the request was sent to, or null if it came by another name (DNS rebinding). */
export function ownOrigin({ headers, socket }: IncomingMessage): string | null {
  const origins = ['127.0.0.1', 'localhost'].map(
    (name) => new URL(`http://${name}:${socket.localPort}`),
  );
  return origins.find(({ host }) => host === headers.host)?.origin ?? null;
}

/** Browsers send no Origin with a plain GET, but they do say where it came from. */
export function isFromOtherSite({ headers }: IncomingMessage, origin: string): boolean {
  return (
    (headers.origin ?? origin) !== origin ||
    (headers['sec-fetch-site'] ?? 'same-origin') !== 'same-origin'
  );
}
