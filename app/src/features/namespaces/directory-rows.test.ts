import type { AccountOverview } from '@cloud-kv/core';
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
    problem: null,
    quotaResetsAt: null,
    ...traits,
  };
}

const accounts = [account('Shop', ['CONFIG', 'USERS']), account('Blog', ['config'])];

const outline = (...input: Parameters<typeof directoryRows>) =>
  directoryRows(...input).map((row) =>
    row.kind === 'namespace' ? row.namespace.title : `${row.kind} ${row.account.name}`,
  );

test('a collapsed account hides its namespaces, unless the filter finds one', () => {
  expect(outline(accounts, '', ['Shop'])).toEqual(['account Shop', 'account Blog', 'config']);
  expect(outline(accounts, ' Conf ', ['Shop'])).toEqual([
    'account Shop',
    'CONFIG',
    'account Blog',
    'config',
  ]);
});

test("an account's name finds all of its namespaces", () => {
  expect(outline(accounts, 'shop')).toEqual(['account Shop', 'CONFIG', 'USERS']);
});

test('the start of an ID finds its namespace, and a short word does not', () => {
  expect(outline(accounts, 'cafe1000')).toEqual(['account Shop', 'USERS']);
  expect(outline(accounts, 'cafe')).toEqual([]);
});

test('a problem is shown above the namespaces that were loaded before it', () => {
  const failing = account('Shop', ['CONFIG'], { problem: 'Cloudflare cannot be reached.' });
  expect(outline([failing], '')).toEqual(['account Shop', 'status Shop', 'CONFIG']);
});
