import { expect, test } from 'vitest';
import { branchStack, browsingPart, reusing } from './stack';

const mounted = (routes) => routes.map((route, index) => ({ ...route, key: `screen-${index}` }));

test('moving to a sibling branch keeps the screens above it mounted', () => {
  const current = mounted(branchStack('ns', ['user', '42']));
  const keys = reusing(current, branchStack('ns', ['user', '7'])).map((route) => route.key);
  expect(keys).toEqual(['screen-0', 'screen-1', 'screen-2', undefined]);
});

test('the same branch of another namespace shares only the Sidebar', () => {
  const current = mounted(branchStack('staging', ['user']));
  const keys = reusing(current, branchStack('production', ['user'])).map((route) => route.key);
  expect(keys).toEqual(['screen-0', undefined, undefined]);
});

test('the panes follow the tree whatever is open above it', () => {
  const tree = branchStack('ns', ['']);
  expect(browsingPart([...tree, { name: 'KeyDetail' }, { name: 'KeyEditor' }])).toEqual(tree);
  expect(browsingPart([{ name: 'Welcome' }])).toEqual([]);
});
