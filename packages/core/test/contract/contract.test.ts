// What the app relies on is asserted. What it works either way with is printed as a finding.
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  createConnection,
  createSession,
  listKeys,
  planWrite,
  readKey,
  startRun,
  systemClock,
} from '../../src';
import { queryAccount, queryNamespace } from '../../src/cloudflare/analytics';
import { listWorkers, pagesBindings, workerBindings } from '../../src/cloudflare/deployments';
import { memorySecrets } from '../support/app';
import { EVERYTHING } from '../support/runs';
import { bareClient, isLive, openTarget } from './target';

vi.setConfig({ testTimeout: 300_000, hookTimeout: 300_000 });
/** Polling is slow enough that the whole suite stays far below 1,000 listings. */
const PATIENCE = { timeout: 120_000, interval: isLive ? 3000 : 50 };

const title = `cloud-kv-editor-contract-${Date.now()}`;
const expiration = Math.floor(Date.now() / 1000) + 3600;
const ODD_NAME = 'a/b:c %2F+?#é';
const SEEDS = `[
  {"key":"bom","value":"77u/aGk=","base64":true},
  {"key":"invalid","value":"/w==","base64":true,"expiration":${expiration}},
  {"key":"text","value":"é\\r\\n\\u0000","metadata":{"id":9007199254740993}},
  {"key":"__proto__","value":"1"},
  {"key":"${ODD_NAME}","value":"odd","metadata":0},
  {"key":"order:😀","value":""},
  {"key":"order:～","value":""},
  ${Array.from({ length: 11 }, (_, i) => `{"key":"page:${10 + i}","value":""}`).join()}
]`;

const findings = new Map();
let target, call, namespaces, scratch, listLagMs;

const names = async (query = '') =>
  (await call('GET', `${scratch}/keys?${query}`)).json.result?.map(({ name }) => name);
const bulkGet = (keys, options?) =>
  call('POST', `${scratch}/bulk/get`, { keys, type: 'text', withMetadata: true }, options);

beforeAll(async () => {
  target = await openTarget();
  call = bareClient(target);
  namespaces = `/accounts/${target.accountId}/storage/kv/namespaces`;
  const created = await call('POST', namespaces, { title });
  expect(created.verdict, 'creating the scratch namespace').toBe('200');
  scratch = `${namespaces}/${created.json.result.id}`;

  await vi.waitUntil(
    async () => (await call('PUT', `${scratch}/bulk`, SEEDS)).status === 200,
    PATIENCE,
  );
  const writtenAt = Date.now();
  await vi.waitUntil(async () => (await names())?.length === JSON.parse(SEEDS).length, PATIENCE);
  listLagMs = Date.now() - writtenAt;
});

afterAll(async () => {
  if (isLive) {
    findings.set('Listing showed a bulk write after', `${listLagMs} ms`);
    console.log([...findings].map(([question, answer]) => `${question}: ${answer}`).join('\n'));
  }
  const removed = scratch && (await call('DELETE', scratch));
  await target.close();
  if (removed) expect(removed.verdict, `removing the namespace ${title}`).toBe('200');
});

describe('bulk reads', () => {
  test('text comes back whole, or damaged in a way that the fast reader knows', async () => {
    const { values } = (await bulkGet(['bom', 'invalid', 'text', '__proto__', 'absent'])).json
      .result;
    findings.set('bulk/get keeps a leading byte-order mark', values.bom.value === '\ufeffhi');
    findings.set('bulk/get gives the byte FF as', JSON.stringify(values.invalid?.value));
    findings.set('bulk/get gives expirations', values.invalid?.expiration === expiration);
    findings.set('bulk/get gives the key __proto__', Object.hasOwn(values, '__proto__'));

    expect(['hi', '\ufeffhi']).toContain(values.bom.value);
    expect([undefined, '\ufffd']).toContain(values.invalid?.value);
    expect(values.text.value).toBe('é\r\n\0');
    expect(values.absent ?? null).toBeNull();
  });

  test('100 keys are taken, and 101 refused', async () => {
    const keys = Array.from({ length: 101 }, (_, i) => `absent:${i}`);
    const callsLeft = ({ headers }) => Number(/\br=(\d+)/.exec(headers.get('ratelimit'))?.[1]);
    const tooMany = await bulkGet(keys);
    const most = await bulkGet(keys.slice(1));
    findings.set(
      'A bulk read of 100 keys uses up this many calls',
      callsLeft(tooMany) - callsLeft(most),
    );
    expect([tooMany.json.success, most.json.success]).toEqual([false, true]);
  });
});

describe('single reads', () => {
  test('a value is its bytes, with its expiration in a header', async () => {
    const path = `${scratch}/values/bom`;
    const { bytes, headers } = await call('GET', path);
    findings.set('Content-Length of a 5-byte value', headers.get('content-length'));
    findings.set('HEAD on a value', (await call('HEAD', path)).verdict);
    findings.set(
      'Range on a value',
      (await call('GET', path, undefined, { headers: { Range: 'bytes=0-1' } })).verdict,
    );

    expect(bytes.toString('hex')).toBe('efbbbf6869');
    expect(Date.parse(headers.get('date'))).not.toBeNaN();
    expect((await call('GET', `${scratch}/values/invalid`)).headers.get('expiration')).toBe(
      String(expiration),
    );
  });

  test('a name is decoded once, and metadata can be a scalar or absent', async () => {
    const long = (await call('GET', `${scratch}/metadata/text`)).bytes.includes('9007199254740993');
    findings.set('Metadata keeps integers above 2^53', long);
    expect(
      (await call('GET', `${scratch}/metadata/${encodeURIComponent(ODD_NAME)}`)).json.result,
    ).toBe(0);
    expect((await call('GET', `${scratch}/metadata/bom`)).json.result ?? null).toBeNull();
  });

  test('a missing key is a 404, and deleting one is no error', async () => {
    const read = await call('GET', `${scratch}/values/absent`);
    findings.set('Reading a missing key', read.verdict);
    expect(read.status).toBe(404);
    expect((await call('POST', `${scratch}/bulk/delete`, ['absent'])).status).toBe(200);
  });
});

test('listings are in UTF-8 order, and a cursor leads to the rest', async () => {
  expect(await names('prefix=order:')).toEqual(['order:～', 'order:😀']);
  const { result, result_info } = (await call('GET', `${scratch}/keys?prefix=page:&limit=10`)).json;
  const rest = await names(`prefix=page:&cursor=${encodeURIComponent(result_info.cursor)}`);
  expect(result.length + rest.length).toBe(11);
});

describe('refusals', () => {
  test.each([
    ['a TTL under 60', { expiration_ttl: 59 }],
    ['a past expiration', { expiration: 1 }],
    ['metadata over 1,024 bytes', { metadata: 'm'.repeat(1023) }],
    ['a name over 512 bytes', { key: 'k'.repeat(513) }],
    ['bad base64', { value: '*', base64: true }],
  ])('a bulk write with %s is not taken for a success', async (what, fields) => {
    const good = `beside ${what}`;
    const reply = await call('PUT', `${scratch}/bulk`, [
      { key: good, value: '' },
      { key: 'bad', value: '', ...fields },
    ]);
    const written =
      (await call('GET', `${scratch}/values/${encodeURIComponent(good)}`)).status === 200;
    findings.set(
      `A bulk write with ${what}`,
      `${reply.verdict}; its good record was ${written ? '' : 'not '}written`,
    );
    expect(!reply.json.success || reply.json.result.unsuccessful_keys.length > 0).toBe(true);
  });

  test('a title in use, and a namespace that does not exist, have their own codes', async () => {
    expect((await call('POST', namespaces, { title })).code).toBe(10014);
    expect((await call('GET', `${namespaces}/${'0'.repeat(32)}/keys`)).code).toBe(10013);
  });

  test('a read-only token cannot write', async ({ skip }) => {
    skip(!target.readOnlyToken, 'CLOUDFLARE_READ_ONLY_TOKEN is not set');
    const as = { token: target.readOnlyToken };
    const write = await call('PUT', `${scratch}/bulk`, [{ key: 'refused', value: '' }], as);
    findings.set('A write by a read-only token', write.verdict);
    findings.set(
      'The empty write by a read-only token',
      (await call('PUT', `${scratch}/bulk`, [], as)).verdict,
    );
    findings.set('bulk/get by a read-only token', (await bulkGet(['text'], as)).verdict);
    expect([401, 403]).toContain(write.status);
  });
});

test('a binary value of 25 MiB is taken whole in a bulk write, or refused', async () => {
  const value = Buffer.alloc(25 * 1024 * 1024, 0xff);
  const reply = await call('PUT', `${scratch}/bulk`, [
    { key: 'large', value: value.toString('base64'), base64: true },
  ]);
  const isTaken = reply.json?.success === true && !reply.json.result?.unsuccessful_keys?.length;
  findings.set('A bulk write takes a binary value of 25 MiB', `${isTaken} (${reply.verdict})`);

  const read = () => call('GET', `${scratch}/values/large`);
  if (isTaken) await vi.waitUntil(async () => (await read()).bytes.equals(value), PATIENCE);
  expect((await read()).status).toBe(isTaken ? 200 : 404);
});

// These read the whole account, with the app's own calls. Each is skipped without its permission.
describe('beyond KV', () => {
  const DAY_MS = 86_400_000;
  const WORKERS_TO_READ = 10;
  const last = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  const period = { first: last - 30 * DAY_MS, recent: last - 6 * DAY_MS, last };
  let connection;
  const as = (token) => (request) => connection.send(request, async () => token);
  const orSkip = (skip, permission) => (error) => {
    skip(isLive && error.kind === 'refused', `the token lacks ${permission}`);
    throw error;
  };
  const expectIds = (ids) => expect(ids.filter((id) => !/^[0-9a-f]{32}$/.test(id))).toEqual([]);

  beforeAll(() => {
    connection = createConnection({ fetch, clock: systemClock, apiBaseUrl: target.apiBaseUrl });
    return connection.close;
  });

  test('Workers are listed, and their settings name namespaces by ID', async ({ skip }) => {
    const send = as(target.token);
    const workers = await listWorkers(send, target.accountId).catch(
      orSkip(skip, 'Workers Scripts Read'),
    );
    const some = workers.slice(0, WORKERS_TO_READ);
    const bindings = (
      await Promise.all(some.map((name) => workerBindings(send, target.accountId, name)))
    ).flat();
    findings.set(`KV bindings in ${some.length} of ${workers.length} Workers`, bindings.length);
    expectIds(bindings.map(({ namespaceId }) => namespaceId));
  });

  test('Pages projects name namespaces by ID', async ({ skip }) => {
    const bindings = await pagesBindings(as(target.token), target.accountId).catch(
      orSkip(skip, 'Pages Read'),
    );
    findings.set('KV bindings in Pages projects', bindings.length);
    expectIds(bindings.map(({ namespaceId }) => namespaceId));
  });

  test('analytics answer both queries, and find a namespace by the ID that they gave', async ({
    skip,
  }) => {
    const send = as(target.token);
    const { totals, sizes } = await queryAccount(send, target.accountId, period).catch(
      orSkip(skip, 'Account Analytics Read'),
    );
    const scratchId = scratch.slice(-32);
    const actions = new Set(totals.map(({ dimensions }) => dimensions.actionType));
    findings.set('Analytics name these operations', [...actions].join());
    findings.set(
      'The latest size is of',
      sizes[0] && new Date(sizes[0].dimensions.date).toISOString(),
    );
    findings.set(
      'Analytics already show this run',
      totals.some(({ dimensions }) => dimensions.namespaceId === scratchId),
    );

    const busiest = totals[0]?.dimensions.namespaceId;
    const { daily } = await queryNamespace(send, target.accountId, busiest ?? scratchId, period);
    expect(daily.length).toBeGreaterThanOrEqual(busiest ? 1 : 0);
  });

  test('a token for KV alone is refused in a way that the app knows', async ({ skip }) => {
    skip(!target.readOnlyToken, 'CLOUDFLARE_READ_ONLY_TOKEN is not set');
    const send = as(target.readOnlyToken);
    const outcomes = await Promise.all(
      [
        listWorkers(send, target.accountId),
        pagesBindings(send, target.accountId),
        queryAccount(send, target.accountId, period),
      ].map((answer) =>
        answer.then(
          () => 'served',
          ({ kind }) => kind,
        ),
      ),
    );
    findings.set('Workers, Pages and analytics for the read-only token', outcomes.join());
    expect(outcomes.filter((it) => it !== 'refused' && !(isLive && it === 'served'))).toEqual([]);
  });
});

test('the empty write is accepted, and the app signs in, writes and reads', async () => {
  const { json, verdict } = await call('GET', '/accounts');
  findings.set('The token lists this many accounts', json.result?.length ?? verdict);

  const connection = createConnection({ fetch, clock: systemClock, apiBaseUrl: target.apiBaseUrl });
  const { api, state, signInWithToken } = createSession({
    connection,
    secrets: memorySecrets(),
    newId: () => 'contract',
  });
  // Read-only, since the write probe at sign-in would go to a namespace other than the scratch one.
  await signInWithToken({ token: target.token, accountId: target.accountId, readOnly: true });
  const namespace = state.accounts
    .flatMap((account) => account.namespaces ?? [])
    .find((it) => it.title === title);
  expect((await call('PUT', `${scratch}/bulk`, [])).verdict).toBe('200');

  const writer = {
    ...api,
    send: (_, request) => connection.send(request, async () => target.token),
  };
  const value = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const run = startRun(
    writer,
    await planWrite(api, { namespace, name: 'every byte', basis: null, value }),
  );
  await run.rested();
  expect(run.state).toMatchObject({ status: 'done', error: null });
  await vi.waitUntil(
    async () => (await call('GET', `${scratch}/values/every%20byte`)).bytes.equals(value),
    PATIENCE,
  );

  expect(await readKey(api, namespace, { name: ODD_NAME }, { purpose: 'show' })).toMatchObject({
    record: { value: 'odd', metadata: '0' },
  });
  expect(await listKeys(api, namespace, EVERYTHING)).toContainEqual({
    name: 'invalid',
    expiration,
    metadata: null,
  });
  connection.close();
});
