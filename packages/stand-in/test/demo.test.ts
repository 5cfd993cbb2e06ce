import { isDeepStrictEqual } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createDemo } from '../src/demo';

const demo = createDemo();
const open = (title) => demo.main.findNamespace(title);

test.each([
  ['CATALOG', '', 100_000],
  ['USERS', '', 10_000],
  ['PAGE_CACHE', 'cache:', 5000],
  ['SESSIONS', '', 2500],
  ['REDIRECTS', '', 12],
  ['PLAYGROUND', 'user', 3],
  ['SCRATCH', '', 0],
])('%s under "%s" holds %i keys', (title, prefix, count) => {
  expect(open(title).names(prefix)).toHaveLength(count);
});

test('staging differs from production in three keys', () => {
  const [staging, production] = [open('CONFIG_STAGING'), open('CONFIG')];
  const names = new Set([...staging.names(), ...production.names()]);
  expect(
    [...names].filter((name) => !isDeepStrictEqual(staging.get(name), production.get(name))),
  ).toEqual(['checkout:gift-wrap', 'checkout:payments', 'checkout:shipping']);
});

test('its gzip is real', () => {
  const { bytes } = open('ASSETS').get('cache/best-sellers.json.gz');
  expect(JSON.parse(gunzipSync(bytes).toString()).products).toHaveLength(12);
});

test('its analytics agree with what each namespace holds', () => {
  for (const { namespaces, usage } of [demo.main, demo.second]) {
    for (const namespace of namespaces.values()) {
      const today = usage.days().find(({ namespaceId }) => namespaceId === namespace.id);
      expect(today?.size.keys ?? 0, namespace.title).toBe(namespace.names().length);
    }
  }
});

test('its second account has 300 Workers', () => {
  expect(demo.second.workers.size).toBe(300);
});
