import { createStandIn } from '../src';
import { createSimulatedClock } from '../src/node';

/** A stand-in with one namespace, and a bare client for it. A path without a slash is the namespace's. */
export function setUp(options = {}) {
  const clock = createSimulatedClock();
  const standIn = createStandIn({ clock, ...options });
  const namespace = standIn.main.addNamespace('TEST');
  const namespaces = `/accounts/${standIn.main.id}/storage/kv/namespaces`;

  async function send(url, init) {
    const response = await standIn.fetch(url, init);
    const reader = response.body.getReader();
    const pieces = [];
    for (let next = await reader.read(); !next.done; next = await reader.read())
      pieces.push(next.value);
    const bytes = Buffer.concat(pieces);
    const text = bytes.toString();
    const json = response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : null;
    return { ...response, bytes, text, json, outcome: [response.status, json?.errors?.[0]?.code] };
  }

  function call(
    method,
    path,
    body?,
    { token = standIn.tokens.readWrite, type = '', signal }: any = {},
  ) {
    const inAccount = path.startsWith('/') ? path : `${namespaces}/${namespace.id}/${path}`;
    const raw =
      typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body);
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': type };
    const init = { method, headers, body: Buffer.from(raw ?? ''), signal };
    return clock.run(send(standIn.apiBaseUrl + inAccount, init));
  }

  async function listAll(query = '') {
    const pages = [];
    let cursor = '';
    do {
      const { json } = await call('GET', `keys?${query}&cursor=${encodeURIComponent(cursor)}`);
      pages.push(json.result.map(({ name }) => name));
      cursor = json.result_info.cursor;
    } while (cursor);
    return pages;
  }

  return { clock, standIn, namespace, namespaces, send, call, listAll, now: clock.now() / 1000 };
}

export const OK = [200, undefined];
