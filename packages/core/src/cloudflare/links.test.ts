import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keyNameProblem } from '../model/limits';
import { splitKey } from '../model/key-scope';
import { linkPath, readLink, wranglerCommand } from './links';

const namespaceId = '0123456789abcdef'.repeat(2);
const accountId = 'f'.repeat(32);
const namespace: any = { id: namespaceId, account: { id: accountId } };

const AWKWARD = [' a ', 'a+b', '%41', 'a&key=b#c?d', '../..', "it's", '$(id) `id` !! \\', 'end.'];
const anyName = fc
  .oneof(fc.constantFrom(...AWKWARD), fc.string(), fc.string({ unit: 'binary' }))
  .filter((name) => !keyNameProblem(name));

test('any key or branch survives a link of either form, which a chat leaves whole', () => {
  const survives = (name: string) => {
    for (const place of [
      { namespaceId, name },
      { namespaceId, segments: splitKey(name) },
    ]) {
      for (const start of ['cloudkv://', 'http://127.0.0.1:8080/#']) {
        expect(readLink(` ${new URL(start + linkPath(place)).href}\n`)).toEqual(place);
      }
      expect(linkPath(place)).toMatch(/^[a-z\d/?=%.-]*[a-z\d=]$/i);
    }
  };
  fc.assert(fc.property(anyName, survives), { seed: 1, numRuns: 500 });
});

test.each([
  `cloudkv://kv/${namespaceId}`,
  `https://dash.cloudflare.com/${accountId}/workers/kv/namespaces/${namespaceId}`,
  `dash.cloudflare.com/${accountId}/workers/kv/namespaces/${namespaceId}/metrics?x=1`,
])('%s leads to the namespace', (link) => {
  expect(readLink(link)).toEqual({ namespaceId, segments: [] });
});

test.each([
  'cloudkv://kv/0123',
  `cloudkv://kv/${namespaceId}?key=`,
  `cloudkv://kv/${namespaceId}?key=%E2%8`,
  `cloudkv://kv/${namespaceId}?branch=${'a:'.repeat(300)}`,
  `cloudkv://kv/${namespaceId}/edit?value=1`,
])('%s is damaged', (link) => expect(readLink(link)).toBe('damaged'));

test.each(['cloudkv://oauth?code=a', 'https://shop.example.com/a', 'kv/1', 'flags'])(
  '%s is not a link of the app',
  (text) => expect(readLink(text)).toBeNull(),
);

/** What bash hands to `npx` for each command: its third word on, then its input. */
function throughBash(commands: string[]): string[][] {
  const npx = `npx() { printf '%s\\0' "\${@:3}" "$(cat)"; printf '\\0\\0END'; }`;
  const printed = execFileSync('bash', ['-c', [npx, ...commands].join('\n')], { input: '' });
  return printed
    .toString()
    .split('\0\0\0END')
    .slice(0, -1)
    .map((words) => words.split('\0'));
}

test('a shell hands wrangler any name exactly, from a command of one line', () => {
  const names = [...AWKWARD, 'a\nb\x1b[2J\u202e', ...fc.sample(anyName, { seed: 1, numRuns: 60 })];
  const usable = names.filter((name) => !/^-|\0/.test(name));
  const commands = usable.map((name) => wranglerCommand(namespace, { name }));
  expect(commands.join('')).not.toMatch(/\p{Cc}/u);
  expect(throughBash(commands)).toEqual(
    usable.map((name) => ['key', 'get', name, `--namespace-id=${namespaceId}`, '--remote', '']),
  );
});

test('a name that cannot be an argument is piped in, and a prefix is joined to its option', () => {
  const [dash, nul, prefix, all] = throughBash(
    [{ name: "--it's" }, { name: 'a\0b' }, { prefix: '-a b' }, { prefix: '' }].map((target) =>
      wranglerCommand(namespace, target),
    ),
  );
  expect(dash.slice(0, 3)).toEqual(['bulk', 'get', '/dev/stdin']);
  expect([dash, nul].map((words) => JSON.parse(words.at(-1)!))).toEqual([["--it's"], ['a\0b']]);
  expect(prefix.slice(0, 3)).toEqual(['key', 'list', '--prefix=-a b']);
  expect(all.slice(0, 3)).toEqual(['key', 'list', `--namespace-id=${namespaceId}`]);
});
