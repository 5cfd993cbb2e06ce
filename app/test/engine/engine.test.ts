// Metro resolves and compiles for a phone differently than for the web, Jest or Node, and Hermes
// has fewer built-ins. Only running Metro's own bundle shows the faults that follow from that.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as core from '@cloud-kv/core';
import { execaNode } from 'execa';
import { beforeAll, expect, test } from 'vitest';
import { CACHE_DIR } from '../../../scripts/paths';
import { runInApp } from '../../../scripts/run';
import signedByGo from '../../../server/token/testdata/licence.json';
import { RELEASE_SETTINGS } from '../release-settings';

const runAsHermes = (input) => execaNode(join(import.meta.dirname, 'run-as-hermes.cjs'), { input });

let seen;

beforeAll(async () => {
  const entry = join(import.meta.dirname, 'entry.ts');
  const bundle = join(CACHE_DIR, 'engine.ios.js');
  const metro = runInApp({ stdio: 'pipe', env: RELEASE_SETTINGS });
  await metro`expo export:embed --platform ios --dev false --minify false --entry-file ${entry} --bundle-output ${bundle}`;
  seen = JSON.parse((await runAsHermes(await readFile(bundle))).stdout);
}, 600_000);

test("every one of core's exports loads", () => {
  expect(seen.exports.sort()).toEqual(Object.keys(core).sort());
});

test('an edit is stored as it was typed', () => {
  expect(seen.edited).toEqual({
    value: '{"greeting":"héllo 😀"}',
    metadata: '{"id":18446744073709551557}',
  });
});

test('an export imports to the same keys and bytes', () => {
  expect(seen.exported.length).toBeGreaterThan(5);
  expect(seen.imported).toEqual(seen.exported);
});

test('a workbook and a CSV file are read', () => {
  expect(seen.tables).toEqual([['é', '=1']]);
});

test('values are recognised, decoded and compared', () => {
  expect(seen.types).toEqual(expect.arrayContaining(['png', 'jpeg', 'gif', 'webp', 'binary']));
  expect(seen.layers).toEqual(expect.arrayContaining(['gzip', 'MessagePack', 'JWT']));
  expect(seen.diff).toMatch(/false.*true/);
});

test('a licence verifies', () => {
  expect(seen.licenceCode).toBe(signedByGo.code);
});

test.each([
  'Buffer.from("a")',
  'crypto.randomUUID()',
  '[].toSorted()',
  'process.nextTick(() => {})',
])('the check itself fails on %s', (script) =>
  expect(runAsHermes(script)).rejects.toThrow(/is not (defined|a function)/),
);
