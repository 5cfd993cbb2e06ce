import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runWrangler, serve } from '@cloud-kv/stand-in/node';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { planExport, planImport } from '../src';
import { signedInApp } from './support/app';
import { anyKeys } from './support/arbitraries';
import { pairsIn, read } from './support/files';
import { confirm, EVERYTHING, fileOf, memoryFile } from './support/runs';

/** Runs one of real wrangler's bulk commands on a file with this text, and gives what it prints. */
async function runBulkCommand({ standIn, store }, command, text) {
  const server = await serve(standIn);
  const folder = await mkdtemp(join(tmpdir(), 'parity-'));
  onTestFinished(() => server.close());
  onTestFinished(() => rm(folder, { recursive: true }));

  const path = join(folder, 'keys.json');
  await writeFile(path, text);
  const target = { ...server, token: standIn.tokens.readWrite, accountId: standIn.main.id };
  return runWrangler(target, ['kv', 'bulk', command, path, '--remote', '--namespace-id', store.id]);
}

/** What real wrangler and the app each make of one file, at the same moment. */
async function loadBothWays(text) {
  const app = await signedInApp({ latency: { perRequestMs: 0 } });
  const { store, otherStore } = app;
  await runBulkCommand(app, 'put', text);
  await confirm(app, planImport(app.api, { namespace: app.other, file: fileOf(text) }));
  return { byWrangler: store.snapshot(), byApp: otherStore.snapshot() };
}

test('wrangler loads an export with the same result as an import', async () => {
  // wrangler refuses scalar metadata, and rounds long integers.
  const keys = fc
    .sample(anyKeys, { seed: 1, numRuns: 15 })
    .flat()
    .map(([name, bytes, { expiration }], i) => [
      name,
      bytes,
      { expiration, metadata: [null, { i, é: ['\n'] }, [i]][i % 3] },
    ]);
  const app = await signedInApp({ keys });
  const file = memoryFile();
  await confirm(app, planExport(app.api, { namespace: app.namespace, scope: EVERYTHING }), {
    file: file.writer,
  });

  const { byWrangler, byApp } = await loadBothWays(file.text());
  expect(byWrangler).toEqual(app.store.snapshot());
  expect(byApp).toEqual(byWrangler);
});

test('a file written for wrangler imports with the same result', async () => {
  const records = [
    { key: 'text', value: 'one\r\ntwo', comment: 'an unknown field' },
    { key: 'bytes', value: '//4AgA==', base64: true, metadata: { type: 'binary' } },
    { key: 'plain', value: '//4AgA==', base64: false, metadata: null },
    { key: 'ttl wins', value: '', expiration: 2e9, expiration_ttl: 600 },
    { key: '名前/😀', value: '\ufeff値', expiration: 2e9, metadata: [1, 'é'] },
  ];
  const { byWrangler, byApp } = await loadBothWays(
    `\ufeff${JSON.stringify(records, null, 2).replace(/\n/g, '\r\n')}`,
  );
  expect(byWrangler.size).toBe(records.length);
  expect(byApp).toEqual(byWrangler);
});

test('what `wrangler kv bulk get` prints is read as it stands', async () => {
  const keys = [
    ['a', '{"on":true}'],
    ['é', 'two\nlines'],
  ];
  const app = await signedInApp({ keys, latency: { perRequestMs: 0 } });
  const printed = await runBulkCommand(app, 'get', '["a","é","gone"]');
  expect(pairsIn(await read(printed))).toEqual([
    ...keys,
    ['gone', expect.stringContaining('null')],
  ]);
});
