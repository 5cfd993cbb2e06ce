import { guessEnvironment, type AccountOverview } from '@cloud-kv/core';
import { expect, test } from 'vitest';
import { directoryRows } from './directory-rows';

function account(name: string, titles: string[], traits = {}): AccountOverview {
  const owner = { id: name, name };
  const namespaces = titles.map((title, index) => ({
    id: `cafe${index}`.padEnd(32, '0'),
    title,
    account: owner,
    jurisdiction: null,
    instant: false,
    decodesPaths: true,
  }));
  return {
    ...owner,
    namespaces,
    access: 'write',
    obstacles: { read: null, write: null, manage: null },
    writeAssumed: false,
    remembered: [],
    onlyRemembered: false,
    checking: false,
    credentialId: 'token',
    problem: null,
    quotaResetsAt: null,
    ...traits,
  };
}

const accounts = [account('Shop', ['CONFIG', 'USERS']), account('Blog', ['config'])];

const marks = ({ title }) => ({
  environment: guessEnvironment(title),
  hidden: title === 'OLD',
  bindings: title === 'USERS' ? [{ owner: 'login-api', name: 'PROFILES' }] : [],
});

const outline = (listed, filter, view = {}) =>
  directoryRows(listed, { filter, marks, ...view }).map((row) =>
    row.kind === 'namespace' ? row.namespace.title : `${row.kind} ${row.account.name}`,
  );

test('a collapsed account hides its namespaces, unless the filter finds one', () => {
  expect(outline(accounts, '', { collapsed: { Shop: true } })).toEqual([
    'account Shop',
    'account Blog',
    'config',
  ]);
  expect(outline(accounts, ' Conf ', { collapsed: { Shop: true } })).toEqual([
    'account Shop',
    'CONFIG',
    'account Blog',
    'config',
  ]);
});

test("an account's name finds all of its namespaces", () => {
  expect(outline(accounts, 'shop')).toEqual(['account Shop', 'CONFIG', 'USERS']);
});

test.each(['login', 'profiles'])('%s finds the namespace of that Worker or binding', (filter) => {
  expect(outline(accounts, filter)).toEqual(['account Shop', 'USERS']);
});

test('the start of an ID finds its namespace, and a short word does not', () => {
  expect(outline(accounts, 'cafe1000')).toEqual(['account Shop', 'USERS']);
  expect(outline(accounts, 'cafe')).toEqual([]);
});

test('a problem is shown above the namespaces that were loaded before it', () => {
  const failing = account('Shop', ['CONFIG'], { problem: 'Cloudflare cannot be reached.' });
  expect(outline([failing], '')).toEqual(['account Shop', 'status Shop', 'CONFIG']);
});

const TITLES = [
  'flags-worker-prod-FLAGS',
  'flags-worker-prod-FLAGS_preview',
  'flags-worker-staging-FLAGS',
  'shop-prod-CACHE',
];

test('words match in any order, in a title, a label or the name of the account', () => {
  const found = (filter) => outline([account('Acme', TITLES)], filter).slice(1);
  expect(found('prod flags')).toEqual(TITLES.slice(0, 2));
  expect(found('flags production')).toEqual([TITLES[0]]);
  expect(found('cache acme')).toEqual([TITLES[3]]);
});

test('a title sets apart the whole words that it shares with a neighbour', () => {
  const rows = directoryRows([account('Acme', TITLES)], { filter: '', marks });
  expect(
    rows.flatMap((row) => (row.kind === 'namespace' ? row.namespace.title.slice(row.stem) : [])),
  ).toEqual(['FLAGS', 'FLAGS_preview', 'staging-FLAGS', 'shop-prod-CACHE']);
});

test('a hidden namespace is counted, and shown when asked for or looked for', () => {
  const shop = [account('Shop', ['CONFIG', 'OLD'])];
  expect(outline(shop, '')).toEqual(['account Shop', 'CONFIG', 'hidden Shop']);
  expect(outline(shop, '', { showsHidden: true })).toContain('OLD');
  expect(outline(shop, 'old')).toEqual(['account Shop', 'OLD']);
});
