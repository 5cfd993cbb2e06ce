import { describe, expect, test } from 'vitest';
import { VPN_ADDRESS } from '../src';
import { OK, setUp } from './set-up';

describe.each([401, 403])('with refusals as %i', (refusalStatus) => {
  const no = (code) => `${refusalStatus}/${code}`;

  test.each([
    ['readWrite', ['active', no(1000), 1, 'ok', 'ok']],
    ['readOnly', ['active', no(1000), 1, 'ok', no(10000)]],
    ['editor', ['active', no(1000), 1, 'ok', 'ok']],
    ['metadataOnly', ['active', no(1000), 1, no(10000), no(10000)]],
    ['vpnOnly', ['active', no(1000), '403/9109', '403/9109', '403/9109']],
    ['accountOwned', [no(1000), 'active', 1, 'ok', 'ok']],
    ['noAccounts', ['active', no(1000), 0, 'ok', 'ok']],
    ['accountsRefused', ['active', no(1000), no(9109), 'ok', 'ok']],
    ['secondAccount', ['active', no(1000), 1, no(10000), no(10000)]],
    ['disabled', ['disabled', no(1000), no(10000), no(10000), no(10000)]],
    ['expired', ['expired', no(1000), no(10000), no(10000), no(10000)]],
    ['revoked', [no(1000), no(1000), no(10000), no(10000), no(10000)]],
  ])('%s at both verifies, the account list, a read and the probe', async (kind, expected) => {
    const { standIn, call } = setUp({ switches: { refusalStatus } });
    async function ask(method, path, summarise = (_): unknown => 'ok', body?) {
      const { json, outcome } = await call(method, path, body, { token: standIn.tokens[kind] });
      return json.success ? summarise(json.result) : outcome.join('/');
    }
    expect([
      await ask('GET', '/user/tokens/verify', ({ status }) => status),
      await ask('GET', `/accounts/${standIn.main.id}/tokens/verify`, ({ status }) => status),
      await ask('GET', '/accounts', ({ length }) => length),
      await ask('GET', 'keys'),
      await ask('PUT', 'bulk', undefined, []),
    ]).toEqual(expected);
    expect(standIn.requests('write')).toEqual([]);
  });
});

test('namespaces are paged, with an empty page past the last', async () => {
  const { standIn, namespaces, call } = setUp();
  for (const title of 'CBA') standIn.main.addNamespace(title);
  const page = async (n) =>
    (await call('GET', `${namespaces}?order=title&per_page=3&page=${n}`)).json;
  expect((await page(1)).result.map(({ title }) => title)).toEqual(['A', 'B', 'C']);
  expect((await page(2)).result_info).toEqual({ page: 2, per_page: 3, count: 1, total_count: 4 });
  expect((await page(3)).result).toEqual([]);
});

test('namespace calls fail with their own codes', async () => {
  const { standIn, namespace, namespaces, clock, call } = setUp({
    switches: { newNamespaceLagMs: 1000 },
  });
  standIn.main.workers.set('storefront', { KV: namespace });
  expect((await call('POST', namespaces, { title: 'TEST' })).outcome).toEqual([400, 10014]);
  expect((await call('POST', namespaces, { title: '' })).outcome).toEqual([400, 10019]);
  expect((await call('DELETE', `${namespaces}/${namespace.id}`)).outcome).toEqual([400, 10052]);
  expect((await call('GET', '/accounts/x/storage/kv/namespaces')).outcome).toEqual([404, 7003]);

  const { id } = (await call('POST', namespaces, { title: 'NEW' })).json.result;
  expect((await call('GET', `${namespaces}/${id}`)).outcome).toEqual([404, 10013]);
  await clock.advance(1000);
  expect((await call('GET', `${namespaces}/${id}`)).outcome).toEqual(OK);
});

test('a token that is limited to addresses names the one that it refuses', async () => {
  const { standIn, call } = setUp();
  const list = () => call('GET', 'keys', undefined, { token: standIn.tokens.vpnOnly });
  expect((await list()).text).toContain('Cannot use the access token from location: 198.51.100.23');
  standIn.device.address = VPN_ADDRESS;
  expect((await list()).outcome).toEqual(OK);
});

test.each(['editor', 'metadataOnly'])('%s lists namespaces, and changes none', async (kind) => {
  const { standIn, namespace, namespaces, call } = setUp();
  const ask = async (method, path) =>
    (await call(method, path, { title: 'NEW' }, { token: standIn.tokens[kind] })).status;
  const one = `${namespaces}/${namespace.id}`;
  expect([await ask('GET', namespaces), await ask('GET', one)]).toEqual([200, 200]);
  expect([await ask('POST', namespaces), await ask('PUT', one), await ask('DELETE', one)]).toEqual([
    403, 403, 403,
  ]);
});

test('a namespace that a Worker binds can be switched to go all the same', async () => {
  const { standIn, namespace, namespaces, call } = setUp({
    switches: { boundNamespaceDelete: 'deleted' },
  });
  standIn.main.workers.set('storefront', { KV: namespace });
  expect((await call('DELETE', `${namespaces}/${namespace.id}`)).outcome).toEqual(OK);
  expect(standIn.main.namespaces.size).toBe(0);
});
