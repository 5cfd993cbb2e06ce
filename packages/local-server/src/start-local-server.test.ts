import { once } from 'node:events';
import { mkdtemp, rm, writeFile, mkdir } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readBrowserConfig, startLocalServer } from '.';

/** A loopback server that records what reaches it. */
async function listen(answer = (_request, response) => void response.end('ok')) {
  const seen = [];
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    seen.push({ method, url, headers, body: Buffer.concat(await incoming.toArray()) });
    answer(incoming, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  const host = `127.0.0.1:${server.address().port}`;
  return { host, url: `http://${host}`, seen, close };
}

async function setUp({ answer, env } = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'cloud-kv-web-'));
  const webDir = join(dir, 'web');
  await mkdir(webDir);
  await writeFile(join(webDir, 'index.html'), '<head></head>');
  await writeFile(join(webDir, 'app.js'), 'the app');
  await writeFile(join(dir, 'private.txt'), 'private');

  const upstream = await listen(answer);
  const config = readBrowserConfig({
    CLOUDFLARE_API_BASE_URL: `${upstream.url}/client/v4`,
    CLOUDFLARE_OAUTH_BASE_URL: upstream.url,
    ...env,
  });
  const server = await startLocalServer({ webDir, config, port: 0 });
  onTestFinished(() => Promise.all([server.close(), rm(dir, { recursive: true })]));

  // Not fetch, which tidies paths and forbids some headers.
  const open = (path, options) => request(server.url, { path, ...options });
  async function send(path, { body, ...options } = {}) {
    const [reply] = await once(open(path, options).end(body), 'response');
    const bytes = Buffer.concat(await reply.toArray());
    return { status: reply.statusCode, headers: reply.headers, bytes, text: String(bytes) };
  }
  return { url: server.url, upstream, open, send };
}

const pageConfig = (html) => JSON.parse(/id="app-config">(.*?)<\/script>/.exec(html)[1]);

describe('the relay', () => {
  test('leaves the path, the query and both bodies untouched', async () => {
    const everyByte = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
    const { upstream, send } = await setUp({ answer: (_, response) => response.end(everyByte) });
    const path = "/values/a%2F..%2Fb+'%25%c3%a9...?prefix=/../a+b";

    const reply = await send(`/relay/api${path}`, { method: 'PUT', body: everyByte });

    expect(upstream.seen).toMatchObject([
      { method: 'PUT', url: `/client/v4${path}`, body: everyByte },
    ]);
    expect(reply.bytes).toEqual(everyByte);
  });

  test('passes on the token, and nothing that identifies the browser', async () => {
    const { url, upstream, send } = await setUp();
    const headers = { authorization: 'Bearer t', cookie: 'a=b', origin: url, referer: url };

    await send('/relay/api/accounts', { headers });

    expect(upstream.seen[0].headers).toEqual({
      authorization: 'Bearer t',
      connection: 'keep-alive',
      host: upstream.host,
      'user-agent': 'cloud-kv-editor',
    });
  });

  test('returns the headers that the app reads, and none that would store or share a reply', async () => {
    const needed = {
      date: 'Thu, 01 Jan 2026 00:00:00 GMT',
      expiration: '1800000000',
      ratelimit: '"default";r=0;t=30',
      'ratelimit-policy': '"default";q=1200;w=300',
      'retry-after': '30',
      'cf-mitigated': 'challenge',
    };
    const unwanted = {
      'set-cookie': 'a=b',
      'access-control-allow-origin': '*',
      'cache-control': 'max-age=60',
    };
    const { send } = await setUp({
      answer: (_, response) => response.writeHead(429, { ...needed, ...unwanted }).end(),
    });

    const { status, headers } = await send('/relay/api/accounts');

    expect(status).toBe(429);
    expect(headers).toMatchObject({ ...needed, 'cache-control': 'no-store' });
    expect(headers['content-security-policy']).toContain('sandbox');
    expect(headers).not.toHaveProperty('set-cookie');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  test('follows no redirect, and gives the browser none to follow', async () => {
    const other = await listen();
    const { send } = await setUp({
      answer: (_, response) => response.writeHead(307, { location: other.url }).end(),
    });

    const reply = await send('/relay/api/accounts');

    expect(reply.status).toBe(307);
    expect(reply.headers).not.toHaveProperty('location');
    expect(other.seen).toEqual([]);
  });

  test('streams a reply, and hangs up on Cloudflare when the page does', async () => {
    let upstreamClosed;
    const { open } = await setUp({
      answer(_, response) {
        upstreamClosed = once(response, 'close');
        response.write('first part');
      },
    });

    const [reply] = await once(open('/relay/api/values/big').end(), 'response');
    expect(String(await once(reply, 'data'))).toBe('first part');
    reply.destroy();

    await upstreamClosed;
  });

  test('drops the connection when Cloudflare cannot be reached', async () => {
    const { upstream, send } = await setUp();
    upstream.close();
    await expect(send('/relay/api/accounts')).rejects.toThrow('socket hang up');
  });

  test('never passes off a cut reply as a whole one', async () => {
    const { send } = await setUp({
      answer: (_, response) => response.write('half', () => response.destroy()),
    });
    await expect(send('/relay/api/values/a')).rejects.toThrow(/aborted|socket hang up/);
  });

  test('forwards the OAuth token and revoke calls', async () => {
    const { upstream, send } = await setUp();
    await send('/relay/oauth2/token', { method: 'POST' });
    await send('/relay/oauth2/revoke', { method: 'POST' });
    expect(upstream.seen.map(({ url }) => url)).toEqual(['/oauth2/token', '/oauth2/revoke']);
  });
});

describe('the relay refuses', () => {
  test.each([
    { origin: 'https://other.example' },
    { origin: 'http://127.0.0.1:1' },
    { origin: 'null' },
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
    { 'sec-fetch-site': 'none' },
    { host: 'other.example' },
    { host: '127.0.0.1.other.example' },
    { host: 'localhost:1' },
  ])('a request with %o', async (headers) => {
    const { upstream, send } = await setUp();
    expect(await send('/relay/api/accounts', { headers })).toMatchObject({ status: 403 });
    expect(upstream.seen).toEqual([]);
  });

  test.each([
    ['GET', '/relay/api/../../oauth2/auth'],
    ['GET', '/relay/api/%2E%2e/x'],
    ['GET', '/relay/api/a\\..\\x'],
    ['DELETE', '/relay/api/namespaces/1/values/.'],
    ['DELETE', '/relay/api/namespaces/1/values/..?a'],
    ['GET', '/relay/apis/x'],
    ['GET', '/relay/oauth2/token'],
    ['POST', '/relay/oauth2/auth'],
    ['POST', '/relay/oauth2/token/x'],
  ])('%s %s', async (method, path) => {
    const { upstream, send } = await setUp();
    expect(await send(path, { method })).toMatchObject({ status: 404 });
    expect(upstream.seen).toEqual([]);
  });

  test('to be steered to another server', async () => {
    const other = await listen();
    const { upstream, send } = await setUp();

    await send(`${other.url}/relay/api/accounts`);
    await send(`/relay/${other.url}/`);
    await send(`/relay/api@${other.host}/`);
    await send(`/relay/api//${other.host}/`, { headers: { 'x-forwarded-host': other.host } });

    expect(other.seen).toEqual([]);
    expect(upstream.seen.map(({ url }) => url)).toEqual([`/client/v4//${other.host}/`]);
  });

  test('OAuth calls when only the API is overridden', async () => {
    const env = { CLOUDFLARE_OAUTH_BASE_URL: '', CLOUDFLARE_OAUTH_CLIENT_ID: 'client' };
    const { send } = await setUp({ env });
    // First, so that a fault here cannot send the next call off this machine.
    expect(pageConfig((await send('/')).text).oauth).toBeNull();
    expect(await send('/relay/oauth2/token', { method: 'POST' })).toMatchObject({ status: 404 });
  });
});

describe('the page', () => {
  test.each(['/', '/index.html', '/oauth/callback?code=1'])(
    'at %s has its settings',
    async (path) => {
      const { url, upstream, send } = await setUp();
      expect(pageConfig((await send(path)).text)).toMatchObject({
        apiBaseUrl: `${url}/relay/api`,
        oauth: {
          authorizeBaseUrl: upstream.url,
          baseUrl: `${url}/relay`,
          redirectUri: `${url}/oauth/callback`,
        },
      });
    },
  );

  test('keeps markup in a setting as text', async () => {
    const clientId = "</script><script>$&$'";
    const { send } = await setUp({ env: { CLOUDFLARE_OAUTH_CLIENT_ID: clientId } });
    expect(pageConfig((await send('/')).text).oauth.clientId).toBe(clientId);
  });

  test('may connect only to its own server and the licence server', async () => {
    const env = {
      LICENCE_SERVER_URL: 'https://pro.example/kv',
      LICENCE_PUBLIC_KEY: 'a'.repeat(64),
    };
    const { send } = await setUp({ env });
    const policy = (await send('/')).headers['content-security-policy'].split('; ');
    expect(policy).toContain("default-src 'none'");
    expect(policy).toContain("connect-src 'self' blob: https://pro.example");
  });

  test('is refused under another host name', async () => {
    const { send } = await setUp();
    expect(await send('/', { headers: { host: 'other.example' } })).toMatchObject({ status: 403 });
  });

  test('comes with its files, and no file from outside its folder', async () => {
    const { send } = await setUp();
    expect(await send('/app.js')).toMatchObject({
      text: 'the app',
      headers: { 'cache-control': 'no-store' },
    });
    for (const path of ['/../private.txt', '/%2e%2e%2fprivate.txt', '/%', '//', '/%00']) {
      expect((await send(path)).text).toContain('app-config');
    }
  });
});
