import { expect, test } from 'vitest';
import { PLAIN_VARIABLE } from '../src';
import { OK, setUp } from './set-up';

const dateOf = (time) => new Date(time).toISOString().slice(0, 10);

function setUpExtras(options = {}) {
  const { standIn, namespace, clock, call } = setUp(options);
  const account = `/accounts/${standIn.main.id}`;
  const get = (path, token = standIn.tokens.withExtras) =>
    call('GET', account + path, undefined, { token });
  const query = (selection, { token = standIn.tokens.withExtras, daysAgo = 30 } = {}) =>
    call(
      'POST',
      '/graphql',
      {
        query: `query ($tag: string!, $since: Date!) { viewer { accounts(filter: { accountTag: $tag }) { rows: ${selection} } } }`,
        variables: { tag: standIn.main.id, since: dateOf(clock.now() - daysAgo * 86_400_000) },
      },
      { token },
    );
  return { standIn, namespace, clock, call, get, query };
}

const READS =
  'kvOperationsAdaptiveGroups(limit: 10, filter: { date_geq: $since }) { sum { requests } }';
const rowsOf = ({ json }) => json.data.viewer.accounts[0].rows;

test("a Worker's settings hold its KV bindings among others", async () => {
  const { standIn, namespace, get } = setUpExtras();
  standIn.main.workers.set('api', { CONFIG: namespace });
  expect((await get('/workers/scripts')).json.result).toMatchObject([{ id: 'api' }]);

  const { json, text } = await get('/workers/scripts/api/settings');
  expect(json.result.bindings).toContainEqual({
    type: 'kv_namespace',
    name: 'CONFIG',
    namespace_id: namespace.id,
  });
  expect(text).toContain(PLAIN_VARIABLE);
  expect((await get('/workers/scripts/gone/settings')).outcome).toEqual([404, 10007]);
});

test('Pages projects come ten at a time', async () => {
  const { standIn, namespace, get } = setUpExtras();
  for (let n = 0; n < 11; n++) {
    standIn.main.pagesProjects.set(`site-${n}`, { preview: { KV: namespace } });
  }
  const [{ deployment_configs }, ...others] = (await get('/pages/projects?page=2')).json.result;
  expect(others).toEqual([]);
  expect(deployment_configs.preview.kv_namespaces).toEqual({ KV: { namespace_id: namespace.id } });
  expect(deployment_configs.production.kv_namespaces).toBeUndefined();
  expect((await get('/pages/projects?per_page=11')).status).toBe(400);
});

test('each call needs its own permission, which KV does not bring', async () => {
  const { standIn, get, query } = setUpExtras();
  const pagesOnly = standIn.addToken([[standIn.main, 'write']], { extras: ['pages'] });
  expect((await get('/pages/projects', pagesOnly)).outcome).toEqual(OK);
  expect((await get('/workers/scripts', pagesOnly)).outcome).toEqual([403, 10000]);
  expect((await get('/pages/projects', standIn.tokens.readWrite)).outcome).toEqual([403, 10000]);
  expect(await query(READS, { token: pagesOnly })).toMatchObject({
    status: 200,
    json: { data: null, errors: [{ message: 'not authorized for that account' }] },
  });
});

test('analytics group by the dimensions that are asked for, and count calls to the API', async () => {
  const { standIn, namespace, clock, call, query } = setUpExtras();
  const other = standIn.main.addNamespace('OTHER');
  standIn.main.usage.record(namespace, { reads: 5, size: { keys: 2, bytes: 90 } }, 1);
  standIn.main.usage.record(other, { reads: 7, size: { keys: 3, bytes: 40 } }, 1);
  await call('PUT', 'values/a', 'x');

  const byAction = await query(
    'kvOperationsAdaptiveGroups(limit: 9, filter: { date_geq: $since }, orderBy: [sum_requests_DESC]) { sum { requests } dimensions { actionType } }',
  );
  expect(rowsOf(byAction)).toEqual([
    { sum: { requests: 12 }, dimensions: { actionType: 'read' } },
    { sum: { requests: 1 }, dimensions: { actionType: 'write' } },
  ]);
  const size = await query(
    `kvStorageAdaptiveGroups(limit: 9, filter: { date_geq: $since, namespaceId: "${other.id}" }) { max { byteCount } dimensions { date } }`,
  );
  expect(rowsOf(size)).toEqual([
    { max: { byteCount: 40 }, dimensions: { date: dateOf(clock.now() - 86_400_000) } },
  ]);
});

test.each([
  [READS, 32, 'cannot request data older than 2678400s'],
  [READS.replace('requests', 'bytes'), 1, 'unknown field "bytes"'],
  [READS.replace('10', '10001'), 1, 'limit must be positive'],
  ['{', 1, 'failed to parse query'],
])('the query %s from %i days ago fails inside a 200', async (selection, daysAgo, message) => {
  const { status, json } = await setUpExtras().query(selection, { daysAgo });
  expect([status, json.data]).toEqual([200, null]);
  expect(json.errors[0].message).toContain(message);
});
