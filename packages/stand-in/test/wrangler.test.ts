import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createStandIn } from '../src';
import { runWrangler, serve } from '../src/node';

test(
  'real wrangler manages a namespace and its keys, singly and in bulk',
  { timeout: 300_000 },
  async () => {
    const standIn = createStandIn();
    const server = await serve(standIn);
    const folder = await mkdtemp(join(tmpdir(), 'stand-in-'));
    onTestFinished(() => server.close());
    onTestFinished(() => rm(folder, { recursive: true }));
    const target = { ...server, token: standIn.tokens.readWrite, accountId: standIn.main.id };
    const kv = (...args) => runWrangler(target, ['kv', ...args]);
    async function file(name, content) {
      await writeFile(join(folder, name), content);
      return join(folder, name);
    }

    await kv('namespace', 'create', 'PROOF');
    const [{ id, title }] = JSON.parse(String(await kv('namespace', 'list')));
    expect(title).toBe('PROOF');
    const namespace = standIn.main.namespaces.get(id);
    const remote = (...args) => kv(...args, '--remote', '--namespace-id', id);

    const name = 'a/b:c %é+';
    const bytes = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
    await remote(
      'key',
      'put',
      name,
      '--path',
      await file('value', bytes),
      '--metadata',
      '{"v":1}',
      '--ttl',
      '3600',
    );
    expect(await remote('key', 'get', name)).toEqual(bytes);

    const names = Array.from({ length: 2500 }, (_, i) => `bulk:${1000 + i}`);
    await remote(
      'bulk',
      'put',
      await file('put.json', JSON.stringify(names.map((key) => ({ key, value: `${key}!` })))),
    );
    standIn.inject({ kind: 'short-page', size: 0 }, { on: 'list-keys', skip: 1 });
    expect(JSON.parse(String(await remote('key', 'list')))).toEqual([
      { name, metadata: { v: 1 }, expiration: namespace.get(name).expiration },
      ...names.map((it) => ({ name: it })),
    ]);
    expect(String(await remote('bulk', 'get', await file('get.json', '["bulk:1000"]')))).toContain(
      'bulk:1000!',
    );

    await remote(
      'bulk',
      'delete',
      await file('delete.json', JSON.stringify(names.slice(1))),
      '--force',
    );
    await remote('key', 'delete', name);
    expect(namespace.names()).toEqual(['bulk:1000']);
    expect(standIn.requests(({ status }) => status !== 200)).toEqual([]);
  },
);
